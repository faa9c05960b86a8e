import { defineMotion, derivePose, keepWithin, restPart } from '../../authoring';
import { HAND_SPACING } from '../press/shared/measures';
import { createPushUpRep, PUSH_UP, PUSH_UP_TOP, STRAIGHT_HIPS } from './shared/push-up-form';

const top = derivePose(PUSH_UP_TOP, {
  arms: { target: [0.09, 0, 0.32], palm: 'down', fingers: [-0.29, 0, 1], elbowDirection: [0.36, -1, -0.5] },
  legs: { abduction: 2 },
});

export default defineMotion({
  ...PUSH_UP,
  timeline: createPushUpRep(top, restPart('chest', 0.12)),
  primaryMuscles: ['triceps'],
  secondaryMuscles: ['chest', 'frontDelts', 'abs'],
  cameras: [
    { azimuth: 90, elevation: 10 },
    { azimuth: 34, elevation: 16 },
  ],
  rules: [STRAIGHT_HIPS, keepWithin(HAND_SPACING, [0.08, 0.2])],
});
