import { createTwoHandKettlebell, defineMotion, derivePose, keepWithin, KETTLEBELL_HORN_OFFSET } from '../../authoring';
import { KETTLEBELL_AT_CHEST } from './shared/arm-poses';
import {
  createFrontLoadedBottom,
  createSquatRep,
  HIPS_BELOW_KNEES,
  SQUAT_DEFAULTS,
  SQUAT_STANCE,
} from './shared/squats';

const top = derivePose(SQUAT_STANCE, { arms: KETTLEBELL_AT_CHEST });

const bottom = derivePose(createFrontLoadedBottom(top), { arms: { target: [KETTLEBELL_HORN_OFFSET, 0.05, 0.16] } });

export default defineMotion({
  ...SQUAT_DEFAULTS,
  timeline: createSquatRep(top, bottom),
  gear: [createTwoHandKettlebell('horns')],
  secondaryMuscles: ['abs', 'adductors'],
  rules: [HIPS_BELOW_KNEES, keepWithin('trunkLean', [0, 30])],
});
