import { defineMotion, HANDS_ON_HIPS } from '../../authoring';
import {
  BULGARIAN_SPLIT_SQUAT_DEFAULTS,
  createBulgarianSplitSquat,
  REAR_FOOT_BENCH,
} from './shared/bulgarian-split-squats';

export default defineMotion({
  ...BULGARIAN_SPLIT_SQUAT_DEFAULTS,
  timeline: createBulgarianSplitSquat(HANDS_ON_HIPS, 14),
  gear: [REAR_FOOT_BENCH],
});
