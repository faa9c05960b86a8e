import { defineMotion, HANDS_ON_HIPS } from '../../authoring';
import { createStandingCalfRaise, FLOOR_CALF_RAISE_DEFAULTS } from './shared/floor-calf-raises';

export default defineMotion({
  ...FLOOR_CALF_RAISE_DEFAULTS,
  timeline: createStandingCalfRaise({ arms: HANDS_ON_HIPS }),
});
