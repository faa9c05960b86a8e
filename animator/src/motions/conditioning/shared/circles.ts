import { createCycle, type Pose, type Timeline } from '../../../authoring';
import { lerp, smoothstep } from '../../../math/scalar';

const POSES_PER_CIRCLE = 12;

interface CircleOptions {
  /** In each direction. */
  circleCount: number;
  secondsPerCircle: number;
  /** Receives a point within the unit circle. The first direction turns from +`first` to +`second`. */
  createPoseAt: (first: number, second: number) => Pose;
}

/** Circles that grow from the centre and return to it, in one direction and then in the other. */
export function createGrowingCircles({ circleCount, secondsPerCircle, createPoseAt }: CircleOptions): Timeline {
  const poses = [1, -1].flatMap((directionSign) =>
    Array.from({ length: circleCount * POSES_PER_CIRCLE }, (_, index) => {
      const turns = index / POSES_PER_CIRCLE;
      const envelope = smoothstep(0, 0.35, Math.min(turns, circleCount - turns));
      const radius = envelope * lerp(0.45, 1, smoothstep(0, circleCount - 1, turns));
      const angle = 2 * Math.PI * turns * directionSign;
      return createPoseAt(radius * Math.cos(angle), radius * Math.sin(angle));
    }),
  );
  return createCycle(poses, 2 * circleCount * secondsPerCircle);
}
