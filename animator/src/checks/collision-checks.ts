import type { PartName } from '../body/volumes';
import type { Material, Part } from '../gear/gear';
import { measurePartDistance } from '../gear/part-distance';
import { rotateVector } from '../math/vector';
import type { PosedSphere } from '../rig/skeleton';
import { summarizeReadings, type CheckResult, type Reading } from './results';
import type { Snapshot } from './snapshots';

const MAX_FLOOR_DEPTH = 0.015;
const MAX_SELF_DEPTH = 0.035;
const MAX_WEIGHT_DEPTH = 0.01;
/** Flesh yields a little to hard gear; pads, balls and bands yield themselves as well. */
const GEAR_DEPTH_LIMITS: { check: string; materials: Material[]; depth: number }[] = [
  { check: 'gear in body', materials: ['rubber', 'steel', 'frame', 'wood', 'wall'], depth: 0.02 },
  { check: 'soft gear in body', materials: ['upholstery', 'band', 'rope'], depth: 0.04 },
  { check: 'ball in body', materials: ['ball'], depth: 0.06 },
];

const TRUNK_PARTS: PartName[] = ['pelvis', 'abdomen', 'chest'];
const ARM_PARTS: PartName[] = ['shoulder', 'upperArm', 'elbow', 'forearm', 'hand'];
const LEG_PARTS: PartName[] = ['thigh', 'knee', 'shin', 'foot'];

export function checkSinking(snapshots: Snapshot[]): CheckResult[] {
  const readings = snapshots.map(({ spheres, frameIndex }) => {
    const lowest = spheres.reduce((first, second) =>
      second.center.y - second.radius < first.center.y - first.radius ? second : first,
    );
    return { value: lowest.radius - lowest.center.y, frameIndex, subject: `${lowest.side} ${lowest.part}` };
  });
  return summarizeReadings('sinking', 'm', [-Infinity, MAX_FLOOR_DEPTH], readings);
}

/** Hands close around handles, and bands and straps wrap around hands, ankles and feet. */
function isWrapping(sphere: PosedSphere, part: Part): boolean {
  if (part.material === 'band' || part.material === 'rope') return ['hand', 'shin', 'foot'].includes(sphere.part);
  return sphere.part === 'hand' && part.isHandle === true;
}

export function checkGearInBody(snapshots: Snapshot[]): CheckResult[] {
  return GEAR_DEPTH_LIMITS.flatMap(({ check, materials, depth }) => {
    const readings = snapshots.flatMap(({ proximities, frameIndex }) =>
      proximities
        .filter(({ sphere, part, gap }) => gap < 0 && materials.includes(part.material) && !isWrapping(sphere, part))
        .map(({ sphere, part, gap }) => ({
          value: -gap,
          frameIndex,
          subject: `${part.name} in ${sphere.side} ${sphere.part}`,
        })),
    );
    return summarizeReadings(check, 'm', [-Infinity, depth], readings);
  });
}

/** False for spheres that overlap by construction, or that a joint's own range keeps apart. */
function canCollide(first: PosedSphere, second: PosedSphere): boolean {
  const isWithin = (parts: PartName[]): boolean => parts.includes(first.part) && parts.includes(second.part);
  if (isWithin(ARM_PARTS) || isWithin(LEG_PARTS)) return first.side !== second.side && !isWithin(['thigh']);
  return (
    !isWithin([...TRUNK_PARTS, 'head']) &&
    !isWithin([...TRUNK_PARTS, 'shoulder', 'upperArm']) &&
    !isWithin(['pelvis', 'abdomen', 'thigh'])
  );
}

/** Every skeleton lists its spheres in the same order, so the pairs are found once. */
let collidingPairs: { firstIndex: number; secondIndex: number }[] | undefined;

export function checkBodyInBody(snapshots: Snapshot[]): CheckResult[] {
  const readings: Reading[] = [];
  for (const { spheres, frameIndex } of snapshots) {
    collidingPairs ??= spheres.flatMap((first, firstIndex) =>
      spheres.flatMap((second, secondIndex) =>
        secondIndex > firstIndex && canCollide(first, second) ? { firstIndex, secondIndex } : [],
      ),
    );
    for (const { firstIndex, secondIndex } of collidingPairs) {
      const first = spheres[firstIndex]!;
      const second = spheres[secondIndex]!;
      const value = first.radius + second.radius - first.center.distanceTo(second.center);
      if (value > 0)
        readings.push({ value, frameIndex, subject: `${second.side} ${second.part} in ${first.side} ${first.part}` });
    }
  }
  return summarizeReadings('body in body', 'm', [-Infinity, MAX_SELF_DEPTH], readings);
}

/** The lowest point of a plate, a dumbbell's head or a bell, and the largest sphere within it. */
function describeWeight(part: Part): { part: Part; bottom: number; innerRadius: number } | undefined {
  const { shape, position, rotation } = part;
  if (shape.kind === 'sphere' && part.mass)
    return { part, bottom: position.y - shape.radius, innerRadius: shape.radius };
  if (shape.kind !== 'cylinder' || shape.profile === 'plain') return undefined;
  const { x, y, z } = rotateVector([0, 1, 0], rotation);
  const bottom = position.y - (Math.abs(y) * shape.length) / 2 - Math.hypot(x, z) * shape.radius;
  return { part, bottom, innerRadius: Math.min(shape.radius, shape.length / 2) };
}

export function checkWeightCollisions(snapshots: Snapshot[]): CheckResult[] {
  const readings = snapshots.flatMap(({ frame, frameIndex }) => {
    const weights = frame.parts.filter((part) => !part.isFixed).flatMap((part) => describeWeight(part) ?? []);
    const obstacles = [...weights.map(({ part }) => part), ...frame.parts.filter((part) => part.isFixed)];
    return weights.flatMap(({ part, bottom, innerRadius }) => [
      { value: -bottom, frameIndex, subject: 'floor' },
      ...obstacles
        .filter((obstacle) => obstacle !== part)
        .map((obstacle) => ({
          value: innerRadius - measurePartDistance(obstacle, part.position),
          frameIndex,
          subject: obstacle.name,
        })),
    ]);
  });
  return summarizeReadings('weight in obstacle', 'm', [-Infinity, MAX_WEIGHT_DEPTH], readings);
}
