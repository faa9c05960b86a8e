import { defineMotion, derivePose, keepWithin, reachRange, restPart } from '../../authoring';
import { HAND_SPACING, SHOULDER_ABOVE_ELBOW } from '../press/shared/measures';
import { createPushUpRep, PUSH_UP, PUSH_UP_TOP, STRAIGHT_HIPS } from './shared/push-up-form';

const top = derivePose(PUSH_UP_TOP, {
  arms: { target: [0.43, 0, 0.38], palm: 'down', fingers: [0.5, 0, 1], elbowDirection: [0.8, -0.45, -0.7] },
});

export default defineMotion({
  ...PUSH_UP,
  timeline: createPushUpRep(top, restPart('chest', 0.1)),
  cameras: [
    { azimuth: 68, elevation: 10 },
    { azimuth: -20, elevation: 8 },
  ],
  rules: [STRAIGHT_HIPS, keepWithin(HAND_SPACING, [0.8, 1]), reachRange(SHOULDER_ABOVE_ELBOW, [-0.02, 0.02])],
});
