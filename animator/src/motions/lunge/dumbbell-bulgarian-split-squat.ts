import { createDumbbells, defineMotion } from '../../authoring';
import { DUMBBELLS_AT_SIDES } from '../squat/shared/arm-poses';
import {
  BULGARIAN_SPLIT_SQUAT_DEFAULTS,
  createBulgarianSplitSquat,
  REAR_FOOT_BENCH,
} from './shared/bulgarian-split-squats';

export default defineMotion({
  ...BULGARIAN_SPLIT_SQUAT_DEFAULTS,
  timeline: createBulgarianSplitSquat(DUMBBELLS_AT_SIDES, 22),
  gear: [REAR_FOOT_BENCH, createDumbbells()],
});
