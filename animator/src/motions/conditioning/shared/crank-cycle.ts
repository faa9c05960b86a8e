import { createCycle, type Pose, type Timeline } from '../../../authoring';

const POSES_PER_REVOLUTION = 24;
/** Several revolutions share the loop's one breath. An odd count makes the peak the mirror image of the start. */
const REVOLUTION_COUNT = 3;

/** `createCrankPose` receives the left crank's angle, in degrees forward from the top. */
export function createCrankCycle(createCrankPose: (crankAngle: number) => Pose, revolutionSeconds: number): Timeline {
  const startAngle = 120;
  const revolution = Array.from({ length: POSES_PER_REVOLUTION }, (_, index) =>
    createCrankPose(startAngle + (360 * index) / POSES_PER_REVOLUTION),
  );
  return createCycle(
    Array.from({ length: REVOLUTION_COUNT }, () => revolution).flat(),
    REVOLUTION_COUNT * revolutionSeconds,
  );
}
