import { getMidpoint, offsetPoint, createRotation, type Triple } from '../../math/vector';
import { getLandmark, type Skeleton } from '../../rig/skeleton';
import type { Gear, Part } from '../gear';
import { buildFrame } from '../machine-parts';
import { buildBox, buildCylinder, buildTube } from '../primitives';

export const TREADMILL_BELT_HEIGHT = 0.15;
const SAFETY_KEY_POSITION: Triple = [0, 1.14, 0.66];

function buildSide(x: number): Part[] {
  return [
    buildBox([x, 0.08, -0.1], [0.1, 0.16, 1.7], { name: 'side rail', cornerRadius: 0.02 }),
    ...buildFrame([
      [x, 0.15, 0.86],
      [x, 1.16, 0.72],
    ]),
    buildCylinder([x, 1.1, 0.73], [1.25 * x, 1.02, 0.25], 0.02, { name: 'handrail', material: 'rubber' }),
  ];
}

function buildConsole(): Part[] {
  const rotation = createRotation('x', 40);
  return [
    buildBox([0, 1.23, 0.77], [0.7, 0.28, 0.06], { name: 'console', rotation, cornerRadius: 0.02 }),
    buildBox([0, 1.255, 0.755], [0.42, 0.18, 0.012], { name: 'display', material: 'rubber', rotation }),
  ];
}

function buildSafetyCord(skeleton: Skeleton): Part[] {
  const clip = offsetPoint(getLandmark(skeleton, 'lap'), [0, 0.07, 0.015]);
  const sag = offsetPoint(getMidpoint(clip, SAFETY_KEY_POSITION), [0, -0.04, 0]);
  return buildTube([clip, sag, SAFETY_KEY_POSITION], 0.003, { name: 'safety cord', material: 'band' });
}

/** The belt runs along Z, with the console toward +Z and the safety key clipped to the waistband. */
export function createTreadmill(): Gear {
  const fixedParts = [
    buildBox([0, TREADMILL_BELT_HEIGHT - 0.05, -0.1], [0.56, 0.1, 1.68], {
      name: 'belt',
      material: 'rubber',
      cornerRadius: 0.03,
    }),
    buildBox([0, 0.11, 0.85], [0.76, 0.22, 0.3], { name: 'motor cover', material: 'upholstery', cornerRadius: 0.04 }),
    ...buildSide(0.32),
    ...buildSide(-0.32),
    ...buildConsole(),
  ];
  return () => ({ fixedParts, getMovingParts: buildSafetyCord });
}
