import type { Vector3 } from 'three';
import { SIDES } from '../body/sides';
import {
  getDirection,
  offsetPoint,
  type Point,
  rotateVector,
  toVector,
  transformPoint,
  type Triple,
} from '../math/vector';
import { getLandmark, type Skeleton } from '../rig/skeleton';
import type { Gear, Part } from './gear';
import { getGripTransform } from './grips';
import { buildBox, buildCylinder, buildHandle, buildSphere, buildTube } from './primitives';

const BAR_LENGTH = 2.15;
const SLEEVE_START = 1.74;
const STEEL = { name: 'landmine bar', material: 'steel' } as const;

export const LANDMINE_PIVOT_HEIGHT = 0.07;
/** From the pivot to where the hands hold the free end. */
export const LANDMINE_GRIP_DISTANCE = 2.05;
/** From the pivot to where the row handle hooks under the bar. */
const HOOK_DISTANCE = 1.62;
/** From the grips of the row handle to its hook. */
const HOOK_OFFSET: Triple = [0, -0.11, 0.025];

/** Runs from `pivot` through `point`. */
function buildBar(pivot: Point, point: Point): Part[] {
  const direction = getDirection(pivot, point);
  const getPointAt = (distance: number): Point => offsetPoint(pivot, direction, distance);
  return [
    buildCylinder(pivot, getPointAt(0.28), 0.034, { name: 'landmine socket' }),
    // Polished steel at this slope reflects the white backdrop and disappears.
    buildCylinder(pivot, getPointAt(SLEEVE_START), 0.015, { ...STEEL, material: 'frame' }),
    buildCylinder(getPointAt(SLEEVE_START), getPointAt(SLEEVE_START + 0.1), 0.038, STEEL),
    buildCylinder(getPointAt(SLEEVE_START), getPointAt(BAR_LENGTH), 0.022, { ...STEEL, isHandle: true }),
    buildCylinder(getPointAt(SLEEVE_START + 0.03), getPointAt(SLEEVE_START + 0.074), 0.14, {
      name: 'plate',
      material: 'rubber',
      profile: 'plate',
    }),
  ];
}

function buildBase(pivot: Point): Part[] {
  return [
    buildBox(toVector(pivot).setY(0.012), [0.3, 0.024, 0.3], { name: 'landmine base' }),
    buildSphere(pivot, 0.05, { name: 'landmine pivot', material: 'rubber' }),
  ];
}

/** The bar points at `grip`, which must stay about `LANDMINE_GRIP_DISTANCE` from `pivot`. */
export function createLandmine(pivot: Triple, grip: 'grip' | 'leftGrip'): Gear {
  return () => ({
    fixedParts: buildBase(pivot),
    getMovingParts: (skeleton) => buildBar(pivot, getLandmark(skeleton, grip)),
  });
}

function getHookPosition(skeleton: Skeleton): Vector3 {
  return offsetPoint(getLandmark(skeleton, 'grip'), HOOK_OFFSET);
}

function buildRowHandle(skeleton: Skeleton): Part[] {
  return SIDES.flatMap((side) => {
    const grip = getGripTransform(skeleton, side);
    const bracket = [
      transformPoint([0, 0, 0.062], grip),
      getHookPosition(skeleton),
      transformPoint([0, 0, -0.062], grip),
    ];
    return [buildHandle(grip.position, rotateVector([0, 0, 1], grip.rotation)), ...buildTube(bracket, 0.007)];
  });
}

/** Anchored behind the figure, with a close-grip handle hooked under the bar just behind the plate. */
export function createLandmineWithRowHandle(): Gear {
  return ({ start }) => {
    const { y, z } = getHookPosition(start);
    const pivot: Triple = [
      0,
      LANDMINE_PIVOT_HEIGHT,
      z - Math.sqrt(HOOK_DISTANCE ** 2 - (y - LANDMINE_PIVOT_HEIGHT) ** 2),
    ];
    return {
      fixedParts: buildBase(pivot),
      getMovingParts: (skeleton) => [...buildBar(pivot, getHookPosition(skeleton)), ...buildRowHandle(skeleton)],
    };
  };
}
