import { defineMotion, keepWithin, restPart } from '../../authoring';
import { createPushUpRep, PUSH_UP, PUSH_UP_TOP, STRAIGHT_HIPS } from './shared/push-up-form';

export default defineMotion({
  ...PUSH_UP,
  timeline: createPushUpRep(PUSH_UP_TOP, restPart('chest', 0.08)),
  rules: [STRAIGHT_HIPS, keepWithin('forearmTilt', [0, 35])],
});
