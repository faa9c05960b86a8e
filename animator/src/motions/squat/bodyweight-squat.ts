import { defineMotion, derivePose } from '../../authoring';
import { ARMS_FORWARD } from './shared/arm-poses';
import { createSquatBottom, createSquatRep, SQUAT_DEFAULTS, SQUAT_STANCE, THIGHS_LEVEL } from './shared/squats';

const top = derivePose(SQUAT_STANCE, { arms: { axes: 'world' } });

const bottom = derivePose(createSquatBottom(top, { pitch: 36, kneeFlexion: 116 }), { arms: ARMS_FORWARD });

export default defineMotion({
  ...SQUAT_DEFAULTS,
  timeline: createSquatRep(top, bottom),
  cameras: [
    { azimuth: 38, elevation: 8 },
    { azimuth: 100, elevation: 6 },
  ],
  rules: [THIGHS_LEVEL],
});
