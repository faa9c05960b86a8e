import type { Triple } from '../math/vector';
import { getBoneDirection } from '../rig/skeleton';
import { createMovingGear, transformParts, type Gear, type Part } from './gear';
import { getTwoHandTransform } from './grips';
import { buildCylinder, buildTube } from './primitives';

/** The height of the bar when a `heavy` barbell lies on the floor. */
export const BARBELL_FLOOR_HEIGHT = 0.225;

const LOADS = {
  empty: { mass: 15, plateRadii: [] },
  light: { mass: 25, plateRadii: [0.13] },
  medium: { mass: 40, plateRadii: [0.17, 0.13] },
  heavy: { mass: 60, plateRadii: [BARBELL_FLOOR_HEIGHT] },
};
const PLATE_THICKNESS = 0.044;
const STEEL = { name: 'barbell', material: 'steel' } as const;

function buildLoadedSleeves(start: number, end: number, plateRadii: number[]): Part[] {
  return [1, -1].flatMap((sign) => {
    const toPoint = (x: number): Triple => [sign * x, 0, 0];
    const getPlateStart = (index: number): number => start + 0.03 + index * (PLATE_THICKNESS + 0.002);
    const collarStart = getPlateStart(plateRadii.length);
    return [
      buildCylinder(toPoint(start), toPoint(start + 0.03), 0.036, STEEL),
      buildCylinder(toPoint(start), toPoint(end), 0.025, STEEL),
      buildCylinder(toPoint(collarStart), toPoint(collarStart + 0.026), 0.042, STEEL),
      ...plateRadii.map((radius, index) =>
        buildCylinder(toPoint(getPlateStart(index)), toPoint(getPlateStart(index) + PLATE_THICKNESS), radius, {
          name: 'plate',
          material: 'rubber',
          profile: 'plate',
        }),
      ),
    ];
  });
}

/** Along X, centred on the origin. Smaller plates hide less of the body. */
export function buildBarbell(load: keyof typeof LOADS = 'medium'): Part[] {
  const { mass, plateRadii } = LOADS[load];
  return [
    buildCylinder([-0.66, 0, 0], [0.66, 0, 0], 0.014, { ...STEEL, isHandle: true, mass }),
    ...buildLoadedSleeves(0.655, 0.96, plateRadii),
  ];
}

/** Runs through both grips. */
export function createBarbell(load?: keyof typeof LOADS): Gear {
  const parts = buildBarbell(load);
  return createMovingGear((skeleton) => transformParts(parts, getTwoHandTransform(skeleton)));
}

/** Its angled sections are centred 0.1 and 0.2 from the middle: grip it there. */
export function createEzBar(): Gear {
  const leftHalf: Triple[] = [
    [0.05, 0.016, 0],
    [0.15, -0.016, 0],
    [0.25, 0.016, 0],
    [0.31, 0, 0],
    [0.41, 0, 0],
  ];
  const points = [...leftHalf.map(([x, y, z]): Triple => [-x, y, z]).reverse(), ...leftHalf];
  const parts = [
    ...buildTube(points, 0.013, { ...STEEL, name: 'EZ bar', isHandle: true, mass: 1 }),
    ...buildLoadedSleeves(0.4, 0.6, [0.12]),
  ];
  return createMovingGear((skeleton) =>
    transformParts(parts, getTwoHandTransform(skeleton, getBoneDirection(skeleton, 'hand', [0, 1, 0]))),
  );
}
