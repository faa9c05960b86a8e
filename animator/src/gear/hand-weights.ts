import { SIDE_SIGNS, SIDES, type Side } from '../body/sides';
import { smoothstep } from '../math/scalar';
import { createRotation, rotateJoint, toVector, type Transform, type Triple } from '../math/vector';
import { getBoneDirection, getLandmark, type Skeleton } from '../rig/skeleton';
import { createMovingGear, moveParts, transformParts, type Gear, type Part } from './gear';
import { getGripTransform, getTwoHandTransform } from './grips';
import { buildCylinder, buildSphere, buildTube } from './primitives';

/** Half the distance between the palms that hold each object. */
export const MEDICINE_BALL_RADIUS = 0.115;
export const PLATE_RADIUS = 0.16;
/** Half the distance between the grips on a kettlebell's horns. */
export const KETTLEBELL_HORN_OFFSET = 0.09;

/** What the Y axis of an object in both hands follows: the vertical, the spine or the line back to the wrists. */
type UpReference = 'world' | 'chest' | 'hands';

/** Along Z, centred on the origin. */
export function buildDumbbell(): Part[] {
  const name = 'dumbbell';
  return [
    buildCylinder([0, 0, -0.07], [0, 0, 0.07], 0.015, { name, material: 'steel', isHandle: true, mass: 8 }),
    ...[1, -1].flatMap((sign) => [
      buildCylinder([0, 0, sign * 0.06], [0, 0, sign * 0.07], 0.024, { name, material: 'steel' }),
      buildCylinder([0, 0, sign * 0.068], [0, 0, sign * 0.142], 0.058, {
        name,
        material: 'rubber',
        profile: 'hexagon',
      }),
    ]),
  ];
}

/** The handle runs along X through the origin, and the bell hangs below it, down to y = -0.255. */
export function buildKettlebell(): Part[] {
  const leftHorn: Triple[] = [
    [0.068, 0, 0],
    [0.094, -0.026, 0],
    [0.088, -0.09, 0],
    [0.055, -0.135, 0],
  ];
  const points = [...leftHorn.map(([x, y, z]): Triple => [-x, y, z]).reverse(), ...leftHorn];
  const options = { name: 'kettlebell', material: 'rubber' } as const;
  return [
    ...buildTube(points, 0.015, { ...options, isHandle: true }),
    buildSphere([0, -0.163, 0], 0.092, { ...options, mass: 12 }),
  ];
}

/** One in each hand, or only in the hand on `side`. */
export function createDumbbells(side?: Side): Gear {
  const parts = buildDumbbell();
  return createMovingGear((skeleton) =>
    (side ? [side] : SIDES).flatMap((hand) => transformParts(parts, getGripTransform(skeleton, hand))),
  );
}

/** One in each hand, or only on `side`. The bell continues the arm, and rolls onto the forearm as that points up. */
export function createKettlebells(side?: Side): Gear {
  const parts = buildKettlebell();
  return createMovingGear((skeleton) =>
    (side ? [side] : SIDES).flatMap((hand) => {
      const { position, rotation } = getGripTransform(skeleton, hand);
      const rollAngle = 130 * smoothstep(0, 0.7, getBoneDirection(skeleton, 'forearm', [0, -1, 0], hand).y);
      return transformParts(parts, { position, rotation: rotateJoint(rotation, 0, SIDE_SIGNS[hand] * rollAngle, 90) });
    }),
  );
}

function getHeldTransform(skeleton: Skeleton, upReference: UpReference): Transform {
  if (upReference === 'world') return getTwoHandTransform(skeleton);
  const bone = upReference === 'chest' ? 'chest' : 'hand';
  return getTwoHandTransform(
    skeleton,
    getBoneDirection(skeleton, bone, [0, 1, 0], 'left').add(getBoneDirection(skeleton, bone, [0, 1, 0], 'right')),
  );
}

/** Carries `parts` with their origin midway between the grips or the palms. */
export function holdInBothHands(parts: Part[], landmark: 'grip' | 'palm', upReference: UpReference): Gear {
  return createMovingGear((skeleton) =>
    transformParts(parts, { ...getHeldTransform(skeleton, upReference), position: getLandmark(skeleton, landmark) }),
  );
}

/** By the `handle` (grips 0.045 from the middle) the bell continues the arms; by the `horns` it hangs upright. */
export function createTwoHandKettlebell(hold: 'handle' | 'horns'): Gear {
  if (hold === 'handle') return holdInBothHands(buildKettlebell(), 'grip', 'hands');
  return holdInBothHands(moveParts(buildKettlebell(), [0, 0.055, 0]), 'grip', 'world');
}

/** Upright, with its top head resting on both palms, as in a goblet squat or an overhead extension. */
export function createTwoHandDumbbell(upReference: UpReference = 'world'): Gear {
  return holdInBothHands(
    transformParts(buildDumbbell(), { position: toVector([0, -0.085, 0]), rotation: createRotation('x', 90) }),
    'palm',
    upReference,
  );
}

/** Held by its rim between the palms. */
export function createPlate(upReference: UpReference = 'chest'): Gear {
  const plate = buildCylinder([0, 0, -0.018], [0, 0, 0.018], PLATE_RADIUS, {
    name: 'plate',
    material: 'rubber',
    profile: 'plate',
    mass: 10,
  });
  return holdInBothHands([plate], 'palm', upReference);
}

export function createMedicineBall(): Gear {
  return holdInBothHands(
    [buildSphere([0, 0, 0], MEDICINE_BALL_RADIUS, { name: 'medicine ball', material: 'upholstery', mass: 4 })],
    'palm',
    'hands',
  );
}
