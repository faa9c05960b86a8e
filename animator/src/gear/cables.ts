import type { Vector3 } from 'three';
import { SIDES, type Side } from '../body/sides';
import { RADIANS_PER_DEGREE } from '../math/scalar';
import { getDirection, offsetPoint, toVector, transformPoint, type Point, type Triple } from '../math/vector';
import { getBone, getLandmark, type Skeleton } from '../rig/skeleton';
import { combineAssemblies, moveParts, transformParts, type Gear, type Part } from './gear';
import { getGripTransform, getTwoHandTransform } from './grips';
import { buildFrame } from './machine-parts';
import { buildCylinder, buildHandle, buildSphere, buildTube } from './primitives';
import { assembleWeightStack } from './weight-stack';

/** `handle` and `ankleStrap` take one `side`; the others take both hands, and fit their spacing. */
type AttachmentName = 'handle' | 'doubleHandle' | 'rope' | 'invertedRope' | 'bar' | 'ankleStrap';

interface Attachment {
  parts: Part[];
  /** Where the cable clips on. */
  hook: Vector3;
}

interface CableStationOptions {
  /** Where the cable leaves the station. */
  pulley: Triple;
  attachment: AttachmentName;
  side?: Side;
  /** From the pulley to the tower, horizontally. Default: 0.16 directly away from the figure. */
  towerOffset?: Triple;
}

const PULLEY_RADIUS = 0.045;
const MIN_TOWER_HEIGHT = 2.1;

function attachHandles(skeleton: Skeleton, pulley: Point, sides: readonly Side[]): Attachment {
  const grips = sides.map((side) => getGripTransform(skeleton, side));
  const center = sides.length === 1 ? grips[0]!.position : getLandmark(skeleton, 'grip');
  const hook = offsetPoint(center, getDirection(center, pulley), 0.14);
  const parts = grips.flatMap((grip) => [
    ...transformParts([buildHandle([0, 0, 0], [0, 0, 1])], grip),
    ...buildTube([transformPoint([0, 0, 0.062], grip), hook, transformPoint([0, 0, -0.062], grip)], 0.006, {
      name: 'strap',
      material: 'rope',
    }),
  ]);
  return { parts, hook };
}

/** The rope runs through each fist and ends in a knob at `knobSide`. */
function attachRope(skeleton: Skeleton, pulley: Point, knobSide: 'littleFinger' | 'thumb'): Attachment {
  const knobSign = knobSide === 'thumb' ? 1 : -1;
  const center = getLandmark(skeleton, 'grip');
  const halfSpread = center.distanceTo(getLandmark(skeleton, 'leftGrip'));
  const hook = offsetPoint(center, getDirection(center, pulley), Math.sqrt(Math.max(0.3 ** 2 - halfSpread ** 2, 0.01)));
  const parts = SIDES.flatMap((side) => {
    const grip = getGripTransform(skeleton, side);
    const knob = transformPoint([0, 0, knobSign * 0.062], grip);
    return [
      ...buildTube([hook, transformPoint([0, 0, -knobSign * 0.05], grip), knob], 0.013, {
        name: 'rope',
        material: 'rope',
        isHandle: true,
      }),
      buildSphere(knob, 0.024, { name: 'rope', material: 'rope' }),
    ];
  });
  return { parts, hook };
}

function attachBar(skeleton: Skeleton): Attachment {
  const transform = getTwoHandTransform(skeleton);
  const halfLength = transform.position.distanceTo(getLandmark(skeleton, 'leftGrip')) + 0.11;
  const parts = [
    buildCylinder([-halfLength, 0, 0], [halfLength, 0, 0], 0.014, { name: 'bar', material: 'steel', isHandle: true }),
    ...[-halfLength, 0, halfLength].map((x) =>
      buildCylinder([x - 0.015, 0, 0], [x + 0.015, 0, 0], 0.019, { name: 'bar', material: 'rubber' }),
    ),
  ];
  return { parts: transformParts(parts, transform), hook: transform.position };
}

function attachAnkleStrap(skeleton: Skeleton, pulley: Point, side: Side): Attachment {
  const shin = getBone(skeleton, 'shin', side);
  const strap = buildCylinder(
    transformPoint([0, -0.32, -0.003], shin),
    transformPoint([0, -0.38, -0.003], shin),
    0.042,
    { name: 'strap', material: 'rope' },
  );
  return { parts: [strap], hook: offsetPoint(strap.position, getDirection(strap.position, pulley), 0.042) };
}

function buildAttachment(skeleton: Skeleton, { attachment, pulley, side = 'left' }: CableStationOptions): Attachment {
  switch (attachment) {
    case 'handle':
      return attachHandles(skeleton, pulley, [side]);
    case 'doubleHandle':
      return attachHandles(skeleton, pulley, SIDES);
    case 'rope':
      return attachRope(skeleton, pulley, 'littleFinger');
    case 'invertedRope':
      return attachRope(skeleton, pulley, 'thumb');
    case 'bar':
      return attachBar(skeleton);
    case 'ankleStrap':
      return attachAnkleStrap(skeleton, pulley, side);
  }
}

/** At the origin, with the tower `reach` away along +Z. */
function buildPulleyArm(reach: number): Part[] {
  return [
    buildCylinder([-0.014, 0, 0.02], [0.014, 0, 0.02], PULLEY_RADIUS, { name: 'pulley', material: 'rubber' }),
    ...buildFrame([
      [0, 0, 0.05],
      [0, 0, reach - 0.09],
    ]),
    ...buildFrame([
      [0.18, 0, reach],
      [0.18, 0, reach - 0.09],
      [-0.18, 0, reach - 0.09],
      [-0.18, 0, reach],
    ]),
  ];
}

/** One tower with its pulley, cable and attachment. A crossover is two of them. */
export function createCableStation(options: CableStationOptions): Gear {
  return ({ start, peak }) => {
    const pulley = toVector(options.pulley);
    const towerOffset = toVector(
      options.towerOffset ?? offsetPoint(pulley, getLandmark(start, 'pelvis'), -1).setY(0).setLength(0.16),
    );
    const yaw = Math.atan2(towerOffset.x, towerOffset.z) / RADIANS_PER_DEGREE;
    const measureCableLength = (skeleton: Skeleton): number =>
      buildAttachment(skeleton, options).hook.distanceTo(pulley);
    const shortestLength = Math.min(measureCableLength(start), measureCableLength(peak));
    const stack = assembleWeightStack({
      position: offsetPoint(pulley, towerOffset).setY(0),
      yaw,
      height: Math.max(MIN_TOWER_HEIGHT, pulley.y),
      measureLift: (skeleton) => (measureCableLength(skeleton) - shortestLength) * 0.6,
    });
    return combineAssemblies(stack, {
      fixedParts: moveParts(buildPulleyArm(towerOffset.length()), pulley, yaw),
      getMovingParts: (skeleton) => {
        const { parts, hook } = buildAttachment(skeleton, options);
        return [...parts, buildCylinder(pulley, hook, 0.004, { name: 'cable', material: 'rubber' })];
      },
    });
  };
}
