import { createDumbbells, defineMotion, derivePose, keepWithin, STANDING } from '../../authoring';
import { DUMBBELLS_AT_SIDES } from './shared/arm-poses';
import { createSquatBottom, createSquatRep, SQUAT_DEFAULTS, THIGHS_LEVEL } from './shared/squats';

const top = derivePose(STANDING, { arms: DUMBBELLS_AT_SIDES, legs: { target: [0.17, 0, 0.075], toeOut: 12 } });

const bottom = derivePose(createSquatBottom(top, { pitch: 38, kneeFlexion: 121 }), { arms: { abduction: 15 } });

export default defineMotion({
  ...SQUAT_DEFAULTS,
  timeline: createSquatRep(top, bottom),
  gear: [createDumbbells()],
  rules: [THIGHS_LEVEL, keepWithin('elbowFlexion', [0, 10]), keepWithin('gripAheadOfMidFoot', [-0.08, 0.08])],
});
