import type { Vector3 } from 'three';
import type { Landmark } from '../body/landmarks';
import { SIDES } from '../body/sides';
import { clamp } from '../math/scalar';
import { getDirection, toVector, transformPoint, type Point, type Triple } from '../math/vector';
import { getBone, getBoneDirection, getLandmark, type Skeleton } from '../rig/skeleton';
import { createFixedGear, type Gear } from './gear';
import { buildPost } from './machine-parts';
import { buildCylinder, buildTube } from './primitives';

/** A landmark, a fixed point, or a point computed from the skeleton. */
type BandPoint = Landmark | Triple | ((skeleton: Skeleton) => Point);

const RELAXED_RADIUS = 0.011;
const THINNEST_RADIUS = 0.005;

const LOOP_POSITIONS = {
  thighs: { bone: 'thigh', height: -0.35, radius: 0.066 },
  ankles: { bone: 'shin', height: -0.33, radius: 0.038 },
} as const;

function measurePathLength(points: Vector3[]): number {
  return points.slice(1).reduce((sum, point, index) => sum + point.distanceTo(points[index]!), 0);
}

function createStretchingBand(getPath: (skeleton: Skeleton) => Vector3[]): Gear {
  return ({ start, peak }) => {
    const relaxedLength = Math.min(measurePathLength(getPath(start)), measurePathLength(getPath(peak)));
    return {
      getMovingParts: (skeleton) => {
        const path = getPath(skeleton);
        // Rubber keeps its volume as it stretches.
        const radius = clamp(
          RELAXED_RADIUS * Math.sqrt(relaxedLength / measurePathLength(path)),
          THINNEST_RADIUS,
          RELAXED_RADIUS,
        );
        return buildTube(path, radius, { name: 'band', material: 'band', isHandle: true });
      },
    };
  };
}

/** A band through `points`, such as `['leftGrip', 'leftMidFoot', 'rightMidFoot', 'rightGrip']`. */
export function createBand(points: BandPoint[]): Gear {
  return createStretchingBand((skeleton) =>
    points.map((point) =>
      typeof point === 'string'
        ? getLandmark(skeleton, point)
        : toVector(typeof point === 'function' ? point(skeleton) : point),
    ),
  );
}

/** A closed band around both legs. */
export function createLoopBand(position: keyof typeof LOOP_POSITIONS): Gear {
  const { bone, height, radius } = LOOP_POSITIONS[position];
  return createStretchingBand((skeleton) => {
    const centers = SIDES.map((side) => transformPoint([0, height, 0], getBone(skeleton, bone, side)));
    const path = SIDES.flatMap((side, index) => {
      const legAxis = getBoneDirection(skeleton, bone, [0, 1, 0], side);
      const outward = getDirection(centers[1 - index]!, centers[index]!)
        .projectOnPlane(legAxis)
        .setLength(radius);
      return [-2, -1, 0, 1, 2].map((step) =>
        outward
          .clone()
          .applyAxisAngle(legAxis, (step * Math.PI) / 4)
          .add(centers[index]!),
      );
    });
    return [...path, ...path.slice(0, 1)];
  });
}

/** A post to which a band is tied at `point`. */
export function createBandAnchor([x, y, z]: Triple): Gear {
  const knot = buildCylinder([x, y - 0.015, z], [x, y + 0.015, z], 0.04, { name: 'band', material: 'band' });
  return createFixedGear([...buildPost([x, Math.max(y + 0.2, 0.6), z]), knot]);
}
