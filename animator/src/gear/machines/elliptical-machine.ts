import type { Vector3 } from 'three';
import { addSide, SIDE_SIGNS, SIDES, type Side } from '../../body/sides';
import { RADIANS_PER_DEGREE } from '../../math/scalar';
import {
  createBasisRotation,
  createRotation,
  getDirection,
  offsetPoint,
  rotateVector,
  toVector,
  transformPoint,
  type Triple,
} from '../../math/vector';
import { getBone, getLandmark, type Skeleton } from '../../rig/skeleton';
import { transformParts, type Gear, type Part } from '../gear';
import { buildFrame, buildPost } from '../machine-parts';
import { buildBox, buildCylinder, buildHandle, buildTube } from '../primitives';
import { buildConsole, buildFlywheel } from './cardio-parts';
import { addMirroredParts, buildFloorFrame, buildHub, HANDLE_TUBE_RADIUS, TOE_JOINT_HEIGHT } from './station-parts';

// Each side is a four-bar linkage: a rear crank, a link that carries the pedal, and a swing arm that ends in the handle.
const CRANK_CENTER: Triple = [0, 0.29, -0.85];
const CRANK_RADIUS = 0.22;
const LINK_LENGTH = 1.38;
const SWING_PIVOT: Triple = [0, 1.08, 0.54];
const SWING_LENGTH = 0.88;
/** The ball of the foot, relative to the crank pin in the link's axes. */
const PEDAL_OFFSET: Triple = [0, 0.045, 1];
/** Relative to the pivot, in the swing arm's axes. */
const HANDLE_OFFSET: Triple = [0, 0.36, -0.1];
const PEDAL_X = 0.115;
const SWING_X = 0.27;
const MAST_FOOT: Triple = [0, 0.07, 0.82];

interface EllipticalPlacement {
  pedal: Triple;
  pedalSlope: number;
  grip: Triple;
  handleAxis: Triple;
}

/** Where the link meets the swing arm, by the law of cosines. */
function findSwingJoint(crankPin: Vector3): Vector3 {
  const distance = crankPin.distanceTo(toVector(SWING_PIVOT));
  const cosine = (distance ** 2 + LINK_LENGTH ** 2 - SWING_LENGTH ** 2) / (2 * distance * LINK_LENGTH);
  const rotation = createRotation('x', Math.acos(cosine) / RADIANS_PER_DEGREE);
  return offsetPoint(crankPin, rotateVector(getDirection(crankPin, SWING_PIVOT), rotation), LINK_LENGTH);
}

/** The pedal and the handle of `side` when its crank has turned `crankAngle` degrees forward from the top. */
export function solveEllipticalLinkage(crankAngle: number, side: Side): EllipticalPlacement {
  const crankPin = offsetPoint(CRANK_CENTER, rotateVector([0, CRANK_RADIUS, 0], createRotation('x', crankAngle)));
  const swingJoint = findSwingJoint(crankPin);
  const pedalSlope = Math.asin(getDirection(crankPin, swingJoint).y) / RADIANS_PER_DEGREE;
  const handleAxis = getDirection(swingJoint, SWING_PIVOT);
  const pedal = offsetPoint(crankPin, rotateVector(PEDAL_OFFSET, createRotation('x', -pedalSlope)));
  const grip = offsetPoint(SWING_PIVOT, rotateVector(HANDLE_OFFSET, createBasisRotation(handleAxis)));
  return {
    pedal: pedal.setX(SIDE_SIGNS[side] * PEDAL_X).toArray(),
    pedalSlope,
    grip: grip.setX(SIDE_SIGNS[side] * SWING_X).toArray(),
    handleAxis: handleAxis.toArray(),
  };
}

/** The foot is flat on its pedal, so its transform determines the whole linkage. */
function buildLinkage(skeleton: Skeleton, side: Side): Part[] {
  const toes = getBone(skeleton, 'toes', side);
  const pedal = { position: transformPoint([0, -TOE_JOINT_HEIGHT, 0], toes), rotation: toes.rotation };
  const crankPin = transformPoint(toVector(PEDAL_OFFSET).negate(), pedal);
  const swingJoint = offsetPoint(crankPin, rotateVector([0, 0, LINK_LENGTH], pedal.rotation));
  const grip = getLandmark(skeleton, addSide(side, 'grip'));
  const pivot = toVector(SWING_PIVOT).setX(grip.x);
  const swingEnd = swingJoint.clone().setX(grip.x);
  const handleAxis = getDirection(swingEnd, pivot);
  const crankX = SIDE_SIGNS[side] * 0.07;
  return [
    ...transformParts([buildBox([0, -0.01, -0.05], [0.15, 0.02, 0.36], { name: 'pedal' })], pedal),
    ...buildTube([CRANK_CENTER, toVector(CRANK_CENTER).setX(crankX), crankPin.clone().setX(crankX), crankPin], 0.015, {
      name: 'crank',
      material: 'steel',
    }),
    ...buildFrame([crankPin, swingJoint]),
    ...buildTube([swingJoint, swingEnd, pivot, offsetPoint(grip, handleAxis, -0.14)], 0.018, { name: 'swing arm' }),
    buildHandle(grip, handleAxis, 0.3),
  ];
}

export function createEllipticalMachine(): Gear {
  const swingHub = toVector(SWING_PIVOT).setX(SWING_X);
  const fixedGrip = buildTube(
    [
      [0, 1.2, 0.56],
      [0.12, 1.2, 0.48],
      [0.12, 1.33, 0.46],
    ],
    HANDLE_TUBE_RADIUS,
    { material: 'rubber' },
  );
  const fixedParts = [
    ...buildFlywheel(CRANK_CENTER, 0.245, 0.09),
    ...[CRANK_CENTER, MAST_FOOT].flatMap((top) => buildPost(top, 0.58)),
    ...buildFloorFrame([CRANK_CENTER, MAST_FOOT]),
    ...buildFrame([MAST_FOOT, SWING_PIVOT, [0, 1.38, 0.6]]),
    ...buildConsole([0, 1.44, 0.6]),
    ...addMirroredParts([buildCylinder(SWING_PIVOT, swingHub, 0.018), buildHub(swingHub), ...fixedGrip]),
  ];
  return () => ({ fixedParts, getMovingParts: (skeleton) => SIDES.flatMap((side) => buildLinkage(skeleton, side)) });
}
