import { defineMotion, HANDS_ON_HIPS } from '../../authoring';
import { createStepBox, createStepUp, STEP_UP_DEFAULTS } from './shared/step-ups';

const BOX_HEIGHT = 0.4;

export default defineMotion({
  ...STEP_UP_DEFAULTS,
  timeline: createStepUp(HANDS_ON_HIPS, BOX_HEIGHT),
  gear: [createStepBox(BOX_HEIGHT)],
});
