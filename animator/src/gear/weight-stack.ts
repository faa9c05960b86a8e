import { clamp } from '../math/scalar';
import { offsetPoint, type Point } from '../math/vector';
import type { Skeleton } from '../rig/skeleton';
import { moveParts, type Assembly, type Part } from './gear';
import { buildFrame } from './machine-parts';
import { buildBox, buildCylinder } from './primitives';

const PLATE_PITCH = 0.034;
const RESTING_PLATE_COUNT = 6;
const LIFTED_PLATE_COUNT = 5;
const BASE_HEIGHT = 0.08;
const STACK_TOP = BASE_HEIGHT + (RESTING_PLATE_COUNT + LIFTED_PLATE_COUNT) * PLATE_PITCH;

interface WeightStackOptions {
  /** On the floor. The tower is 0.41 wide along X before `yaw`. */
  position: Point;
  yaw?: number;
  height?: number;
  /** How far the selected plates are raised. */
  measureLift: (skeleton: Skeleton) => number;
}

function buildPlates(firstIndex: number, count: number): Part[] {
  return Array.from({ length: count }, (_, index) =>
    buildBox([0, BASE_HEIGHT + (firstIndex + index + 0.5) * PLATE_PITCH, 0], [0.25, PLATE_PITCH - 0.003, 0.11], {
      name: 'weight stack',
      material: 'rubber',
    }),
  );
}

export function assembleWeightStack({ position, yaw = 0, height = 1.35, measureLift }: WeightStackOptions): Assembly {
  const tower = [
    ...buildFrame([
      [0.18, 0.05, 0],
      [0.18, height, 0],
      [-0.18, height, 0],
      [-0.18, 0.05, 0],
      [0.18, 0.05, 0],
    ]),
    ...[1, -1].flatMap((sign) => [
      buildBox([sign * 0.18, 0.02, 0], [0.07, 0.04, 0.4], { name: 'frame' }),
      buildCylinder([sign * 0.08, 0.05, 0], [sign * 0.08, height, 0], 0.008, { name: 'guide rod', material: 'steel' }),
    ]),
    ...buildPlates(0, RESTING_PLATE_COUNT),
  ];
  const liftedPlates = buildPlates(RESTING_PLATE_COUNT, LIFTED_PLATE_COUNT);
  return {
    fixedParts: moveParts(tower, position, yaw),
    getMovingParts: (skeleton) => {
      // The plates never touch down, so the cable stays under tension.
      const lift = clamp(measureLift(skeleton), 0, height - STACK_TOP - 0.1) + 0.02;
      const cable = buildCylinder(
        offsetPoint(position, [0, STACK_TOP + lift, 0]),
        offsetPoint(position, [0, height, 0]),
        0.004,
        { name: 'cable', material: 'rubber' },
      );
      return [...moveParts(liftedPlates, offsetPoint(position, [0, lift, 0]), yaw), cable];
    },
  };
}
