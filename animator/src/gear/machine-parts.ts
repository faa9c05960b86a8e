import { Quaternion, Vector3 } from 'three';
import type { Landmark } from '../body/landmarks';
import type { BodyPart } from '../body/volumes';
import { createBasisRotation, getMidpoint, offsetPoint, rotateVector, toVector, type Point } from '../math/vector';
import { getBoneDirection, getLandmark, getSpheres, measureClearance, type Skeleton } from '../rig/skeleton';
import { transformParts, type Assembly, type Part } from './gear';
import { buildBox, buildCylinder, buildPad } from './primitives';

const BEAM_WIDTH = 0.05;
const PAD_THICKNESS = 0.06;
export const ROLLER_RADIUS = 0.05;

/** Square steel beams through `points`. */
export function buildFrame(points: Point[]): Part[] {
  return points.slice(1).map((point, index) => {
    const axis = offsetPoint(point, points[index]!, -1);
    const rotation = createBasisRotation(axis, [0, 1, 0]);
    return buildBox(getMidpoint(points[index]!, point), [BEAM_WIDTH, axis.length() + 0.03, BEAM_WIDTH], {
      name: 'frame',
      rotation,
    });
  });
}

/** A vertical beam from `top` to the floor, on a foot that runs along X. */
export function buildPost(top: Point, footWidth = 0.36): Part[] {
  const { x, y, z } = toVector(top);
  return [
    ...buildFrame([
      [x, y - 0.02, z],
      [x, 0.03, z],
    ]),
    buildBox([x, 0.02, z], [footWidth, 0.04, 0.07], { name: 'frame' }),
  ];
}

/** A padded roller along X. */
export function buildRoller(center: Point, width = 0.42): Part {
  return buildCylinder(offsetPoint(center, [-width / 2, 0, 0]), offsetPoint(center, [width / 2, 0, 0]), ROLLER_RADIUS, {
    name: 'roller',
    material: 'upholstery',
  });
}

/** How far `bodyParts` extend along the unit vector `direction`. */
function measureExtent(skeleton: Skeleton, bodyParts: BodyPart[], direction: Vector3): number {
  return Math.max(
    ...bodyParts
      .flatMap((part) => getSpheres(skeleton, part))
      .map(({ center, radius }) => center.dot(direction) + radius),
  );
}

/** A pad that touches `bodyParts` on the side that `direction` points to. Its width runs along X. */
export function buildPadAgainst(
  skeleton: Skeleton,
  bodyParts: BodyPart[],
  direction: Point,
  [width, length]: [number, number],
): Part {
  const normal = toVector(direction).normalize();
  const spheres = bodyParts.flatMap((part) => getSpheres(skeleton, part));
  const center = spheres.reduce((sum, sphere) => sum.addScaledVector(sphere.center, 1 / spheres.length), new Vector3());
  center.addScaledVector(normal, measureExtent(skeleton, bodyParts, normal) + PAD_THICKNESS / 2 - center.dot(normal));
  return buildPad(center, [width, PAD_THICKNESS, length], {
    rotation: createBasisRotation(normal, toVector([1, 0, 0]).cross(normal)),
  });
}

/** A level seat on a post, under a figure that faces +Z. It reaches `depth` in front of the hips. */
export function buildSeat(skeleton: Skeleton, depth = 0.2): Part[] {
  const { x, z } = getLandmark(skeleton, 'pelvis');
  const center = toVector([x, measureClearance(skeleton, 'pelvis') - PAD_THICKNESS / 2, z + (depth - 0.14) / 2]);
  return [buildPad(center, [0.32, PAD_THICKNESS, depth + 0.14], { name: 'seat' }), ...buildPost(center)];
}

/** A pad on a post that touches both the glutes and the upper back, at any incline. */
export function buildBackrest(skeleton: Skeleton, length = 0.86): Part[] {
  const backward = getBoneDirection(skeleton, 'pelvis', [0, 0, -1]);
  const upperBackGap = measureExtent(skeleton, ['pelvis'], backward) - measureExtent(skeleton, ['chest'], backward);
  const glutesToUpperBack = 0.43;
  const headward = getBoneDirection(skeleton, 'pelvis', [0, 1, 0]);
  const normal = backward.addScaledVector(headward, upperBackGap / glutesToUpperBack).normalize();
  const pad = buildPadAgainst(skeleton, ['pelvis'], normal, [0.27, length]);
  const position = offsetPoint(pad.position, headward.projectOnPlane(normal), length / 2 - 0.05);
  return [{ ...pad, name: 'backrest', position }, ...buildPost(offsetPoint(position, normal, 0.035))];
}

interface LeverOptions {
  /** In their position at `start`. */
  parts: Part[];
  pivot: Point;
  axis?: Point;
  /** The lever turns through the same angle about its pivot as this landmark. */
  follows: Landmark;
}

export function assembleLever(start: Skeleton, { parts, pivot, axis = [1, 0, 0], follows }: LeverOptions): Assembly {
  const getArmDirection = (skeleton: Skeleton): Vector3 =>
    offsetPoint(getLandmark(skeleton, follows), pivot, -1).projectOnPlane(toVector(axis)).normalize();
  const startDirection = getArmDirection(start);
  return {
    getMovingParts: (skeleton) => {
      const rotation = new Quaternion().setFromUnitVectors(startDirection, getArmDirection(skeleton));
      return transformParts(parts, { rotation, position: offsetPoint(pivot, rotateVector(pivot, rotation), -1) });
    },
  };
}
