import { defineMotion, derivePose, keepWithin } from '../../authoring';
import { ARMS_FORWARD } from './shared/arm-poses';
import { createSeatedOnBox, SQUAT_BOX } from './shared/box-squats';
import { createSquatRep, SQUAT_DEFAULTS, SQUAT_STANCE, THIGHS_LEVEL } from './shared/squats';

const top = derivePose(SQUAT_STANCE, { arms: { axes: 'world' } });

export default defineMotion({
  ...SQUAT_DEFAULTS,
  timeline: createSquatRep(top, derivePose(createSeatedOnBox(top, 34), { arms: ARMS_FORWARD })),
  gear: [SQUAT_BOX],
  cameras: [
    { azimuth: 40, elevation: 10 },
    { azimuth: 96, elevation: 6 },
  ],
  rules: [THIGHS_LEVEL, keepWithin('kneeFlexion', [0, 110])],
});
