import { Box3 } from 'three';
import { PART_NAMES, type BodyPart } from '../body/volumes';
import { createRotation, toVector, transformPoint, type Triple } from '../math/vector';
import { restOnSphere } from '../rig/goals';
import type { Goal } from '../rig/pose';
import { getBone, getSpheres } from '../rig/skeleton';
import { createFixedGear, moveParts, type Gear, type Part } from './gear';
import { buildBackrest, buildFrame, buildPost, buildRoller, buildSeat } from './machine-parts';
import { buildBox, buildCylinder, buildPad, buildSphere } from './primitives';

export const BENCH_HEIGHT = 0.43;
export const STABILITY_BALL_RADIUS = 0.3;
/** The bar runs along X at z = 0. */
export const PULL_UP_BAR_HEIGHT = 2.3;
/** The bars run along Z. */
export const DIP_BARS = { height: 1.2, halfWidth: 0.28 };

/** The centre of an object on the floor, and its turn about the vertical. */
interface FloorPlacement {
  x?: number;
  z?: number;
  yaw?: number;
}

/** 1.2 long along Z and 0.28 wide, before `yaw`. */
export function createFlatBench({ x = 0, z = 0, yaw = 0 }: FloorPlacement = {}): Gear {
  const frameHeight = BENCH_HEIGHT - 0.085;
  const parts = [
    buildPad([0, BENCH_HEIGHT - 0.03, 0], [0.28, 0.06, 1.2], { name: 'bench' }),
    ...buildFrame([
      [0, frameHeight, -0.47],
      [0, frameHeight, 0.47],
    ]),
    ...buildPost([0, frameHeight, -0.46]),
    ...buildPost([0, frameHeight, 0.46]),
  ];
  return createFixedGear(moveParts(parts, [x, 0, z], yaw));
}

/** A seat and a backrest, set to the recline of the start pose. */
export function createAdjustableBench(): Gear {
  return ({ start }) => ({ fixedParts: [...buildSeat(start), ...buildBackrest(start)] });
}

/** A sloping pad, with rollers behind the knees and over the ankles, fitted to `DECLINE_SUPINE`. */
export function createDeclineBench(): Gear {
  return ({ start }) => {
    const shin = getBone(start, 'shin');
    const kneeRoller = transformPoint([0, -0.1, -0.11], shin).setX(0);
    const ankleRoller = transformPoint([0, -0.33, 0.08], shin).setX(0);
    const padEnd = transformPoint([0, 0, -0.18], getBone(start, 'pelvis'));
    return {
      fixedParts: [
        ...buildBackrest(start, 0.95),
        ...buildFrame([padEnd, kneeRoller, ankleRoller]),
        ...buildPost(kneeRoller),
        buildRoller(kneeRoller),
        buildRoller(ankleRoller),
      ],
    };
  };
}

/** A plyometric box or a low step. */
export function createBox(size: Triple, { x = 0, z = 0, yaw = 0 }: FloorPlacement = {}): Gear {
  return createFixedGear([
    buildBox([x, size[1] / 2, z], size, { material: 'wood', cornerRadius: 0.012, rotation: createRotation('y', yaw) }),
  ]);
}

/** Lies under the figure, along its longer extent. Its top is level with the floor. */
export function createMat(): Gear {
  return ({ start, peak }) => {
    const centers = [start, peak]
      .flatMap((skeleton) => PART_NAMES.flatMap((part) => getSpheres(skeleton, part)))
      .map(({ center }) => center);
    const bounds = new Box3().setFromPoints(centers.filter(({ y }) => y < 0.25));
    const size = bounds.getSize(toVector([0, 0, 0]));
    const matSize: Triple =
      size.x > size.z ? [Math.max(size.x + 0.32, 1.5), 0.008, 0.7] : [0.7, 0.008, Math.max(size.z + 0.32, 1.5)];
    return {
      fixedParts: [
        buildBox(bounds.getCenter(size).setY(-0.004), matSize, { name: 'mat', material: 'mat', cornerRadius: 0.003 }),
      ],
    };
  };
}

/** Its face passes through the given point and looks along +Z before `yaw`. Keep both cameras on that side. */
export function createWall({ x = 0, z = 0, yaw = 0 }: FloorPlacement): Gear {
  return createFixedGear(
    moveParts([buildBox([0, 1.05, -0.03], [1.1, 2.1, 0.06], { name: 'wall', material: 'wall' })], [x, 0, z], yaw),
  );
}

export function createStabilityBall({ x = 0, z = 0 }: FloorPlacement = {}): Gear {
  return createFixedGear([buildStabilityBall(x, z)]);
}

/** `part` presses 0.03 into the stability ball at the given position. */
export function restOnBall(part: BodyPart, { x = 0, z = 0 }: FloorPlacement = {}): Goal {
  return restOnSphere(part, [x, STABILITY_BALL_RADIUS, z], STABILITY_BALL_RADIUS - 0.03);
}

/** For a ball that rolls: call it from `createMovingGear`. */
export function buildStabilityBall(x: number, z: number): Part {
  return buildSphere([x, STABILITY_BALL_RADIUS, z], STABILITY_BALL_RADIUS, {
    name: 'stability ball',
    material: 'ball',
  });
}

function buildUprights(halfWidth: number, height: number, z: number): Part[] {
  return [halfWidth, -halfWidth].flatMap((x) => moveParts(buildPost([0, height, 0], 0.6), [x, 0, z], 90));
}

/** Two uprights at `z`. With `barHeight`, a fixed bar runs between them; with `pinHeight`, pins reach along +Z. */
export function createRack({
  z = 0,
  barHeight,
  pinHeight,
}: {
  z?: number;
  barHeight?: number;
  pinHeight?: number;
}): Gear {
  const halfWidth = 0.6;
  const parts = buildUprights(halfWidth, Math.max(barHeight ?? 0, pinHeight ?? 0, 1.2) + 0.08, z);
  if (barHeight !== undefined) {
    parts.push(
      buildCylinder([-halfWidth, barHeight, z], [halfWidth, barHeight, z], 0.015, {
        name: 'bar',
        material: 'steel',
        isHandle: true,
      }),
    );
  }
  if (pinHeight !== undefined) {
    parts.push(
      ...[halfWidth, -halfWidth].map((x) =>
        buildCylinder([x, pinHeight, z], [x, pinHeight, z + 0.55], 0.014, { name: 'pin', material: 'steel' }),
      ),
    );
  }
  return createFixedGear(parts);
}

export function createPullUpBar(): Gear {
  return createRack({ barHeight: PULL_UP_BAR_HEIGHT });
}

export function createDipBars(): Gear {
  const { height, halfWidth } = DIP_BARS;
  return createFixedGear(
    [halfWidth, -halfWidth].flatMap((x) => [
      buildCylinder([x, height, -0.25], [x, height, 0.55], 0.018, {
        name: 'dip bar',
        material: 'steel',
        isHandle: true,
      }),
      ...buildFrame([
        [x, height + 0.01, 0.55],
        [x, 0.025, 0.55],
        [x, 0.025, -0.3],
      ]),
    ]),
  );
}
