import type { Vector3 } from 'three';
import { BIND_POSE, JOINT_OFFSETS } from '../../body/bones';
import type { Landmark } from '../../body/landmarks';
import { offsetPoint, toVector, transformPoint, type Point } from '../../math/vector';
import { getLandmark, type Skeleton } from '../../rig/skeleton';
import { moveParts, type Assembly, type Part } from '../gear';
import { getGripTransform } from '../grips';
import { buildFrame, buildPadAgainst } from '../machine-parts';
import { buildCylinder, buildHandle, buildTube } from '../primitives';
import { assembleWeightStack } from '../weight-stack';

export const HANDLE_TUBE_RADIUS = 0.014;
/** From the sole to the origin of the `toes` bone. */
export const TOE_JOINT_HEIGHT = BIND_POSE.ankleHeight + JOINT_OFFSETS.toes[1];

/** Returns `leftParts` and their reflections in the plane x = 0. */
export function addMirroredParts(leftParts: Part[]): Part[] {
  return leftParts.flatMap((part) => {
    const { x, y, z, w } = part.rotation;
    const position = part.position.clone().setX(-part.position.x);
    return [part, { ...part, position, rotation: part.rotation.clone().set(x, -y, -z, w) }];
  });
}

/** For a movement in which the right side mirrors the left in every frame. */
export function addMirroredAssembly({ fixedParts = [], getMovingParts }: Assembly): Assembly {
  return {
    fixedParts: addMirroredParts(fixedParts),
    getMovingParts: (skeleton) => addMirroredParts(getMovingParts?.(skeleton) ?? []),
  };
}

/** `parts`, given in their position at `start`, translate with the landmark `follows`. */
export function assembleCarriage(start: Skeleton, parts: Part[], follows: Landmark): Assembly {
  const startPosition = getLandmark(start, follows);
  return { getMovingParts: (skeleton) => moveParts(parts, getLandmark(skeleton, follows).sub(startPosition)) };
}

/** Beams on the floor, below `points`. */
export function buildFloorFrame(points: Point[]): Part[] {
  return buildFrame(points.map((point) => toVector(point).setY(0.025)));
}

/** The housing of a bearing. */
export function buildHub(center: Point, axis: Point = [1, 0, 0]): Part {
  return buildCylinder(offsetPoint(center, axis, -0.04), offsetPoint(center, axis, 0.04), 0.05, {
    name: 'hub',
    material: 'rubber',
  });
}

/** A sleeve that extends along +X from `base` and carries one plate. */
export function buildLoadedSleeve(base: Point, plateRadius: number): Part[] {
  return [
    buildCylinder(base, offsetPoint(base, [0.2, 0, 0]), 0.025, { name: 'sleeve', material: 'steel' }),
    buildCylinder(offsetPoint(base, [0.07, 0, 0]), offsetPoint(base, [0.115, 0, 0]), plateRadius, {
      name: 'plate',
      material: 'rubber',
      profile: 'plate',
    }),
  ];
}

/** The point on the axis of the left grip at `thumbOffset`; negative is beyond the little finger. */
export function getHandlePoint(skeleton: Skeleton, thumbOffset: number): Vector3 {
  return transformPoint([0, 0, thumbOffset], getGripTransform(skeleton, 'left'));
}

/** A handle in the left hand, on a tube that continues through `mountPoints`. */
export function buildMountedHandle(skeleton: Skeleton, mountPoints: Point[]): Part[] {
  const grip = getLandmark(skeleton, 'leftGrip');
  return [
    buildHandle(grip, getHandlePoint(skeleton, 1).sub(grip)),
    ...buildTube([grip, ...mountPoints], HANDLE_TUBE_RADIUS),
  ];
}

/** A handle beside each hip, mounted under the seat. */
export function buildSeatHandles(skeleton: Skeleton): Part[] {
  const handleEnd = getHandlePoint(skeleton, -0.1);
  const mount = offsetPoint(getLandmark(skeleton, 'pelvis'), [0, -0.19, 0.02]);
  return addMirroredParts(buildMountedHandle(skeleton, [handleEnd, handleEnd.clone().setY(mount.y), mount]));
}

/** A pad against the sternum of a seated figure, on a post between its knees. */
export function buildChestSupport(skeleton: Skeleton): Part[] {
  const pad = buildPadAgainst(skeleton, ['chest'], [0, 0, 1], [0.2, 0.28]);
  const { y, z } = pad.position;
  return [
    pad,
    ...buildFrame([
      [0, y, z + 0.04],
      [0, y, z + 0.16],
      [0, 0.03, z + 0.16],
    ]),
  ];
}

interface LinkedStackOptions {
  position: Point;
  yaw?: number;
  height?: number;
  /** The plates rise with this landmark's distance from its position at `start`. */
  follows: Landmark;
}

const STACK_LIFT_RATIO = 0.6;

/** A weight stack with a floor beam to the origin, where the seat is. */
export function assembleLinkedStack(start: Skeleton, { follows, ...placement }: LinkedStackOptions): Assembly {
  const startPosition = getLandmark(start, follows);
  const { fixedParts = [], getMovingParts } = assembleWeightStack({
    ...placement,
    measureLift: (skeleton) => STACK_LIFT_RATIO * getLandmark(skeleton, follows).distanceTo(startPosition),
  });
  return { fixedParts: [...fixedParts, ...buildFloorFrame([placement.position, [0, 0, 0]])], getMovingParts };
}
