import type { Landmark } from '../body/landmarks';
import { getLandmark } from '../rig/skeleton';
import type { Gear, Part } from './gear';
import { buildFrame } from './machine-parts';
import { buildTube } from './primitives';

const HALF_WIDTH = 0.6;
const UPRIGHT_Z = 0.42;
const UPRIGHT_HEIGHT = 1.6;
const SAFETY_END_Z = -0.24;
const MAX_SAFETY_HEIGHT = 1.15;
/** How far the hooks are below the standing bar height, and the safety bars below the lowest one. */
const BAR_CLEARANCE = 0.1;

/** A steel arm from the upright at `x` to `endZ`, with a lip that stops the bar from rolling off. */
function buildArm(x: number, height: number, endZ: number): Part[] {
  return buildTube(
    [
      [x, height, UPRIGHT_Z],
      [x, height, endZ],
      [x, height + 0.04, endZ - 0.015],
    ],
    0.017,
    { name: 'rack arm' },
  );
}

/** Stands in front of the figure, with hooks and safety bars set for a barbell carried at `barLandmark`. */
export function createSquatRack(barLandmark: Landmark): Gear {
  return ({ start, peak }) => {
    const hookHeight = getLandmark(start, barLandmark).y - BAR_CLEARANCE;
    const safetyHeight = Math.min(getLandmark(peak, barLandmark).y - BAR_CLEARANCE, MAX_SAFETY_HEIGHT);
    return {
      fixedParts: [HALF_WIDTH, -HALF_WIDTH].flatMap((x) => [
        ...buildFrame([
          [x, UPRIGHT_HEIGHT, UPRIGHT_Z],
          [x, 0.03, UPRIGHT_Z],
        ]),
        ...buildFrame([
          [x, 0.025, UPRIGHT_Z + 0.15],
          [x, 0.025, SAFETY_END_Z - 0.05],
        ]),
        ...buildArm(x, hookHeight, UPRIGHT_Z - 0.1),
        ...buildArm(x, safetyHeight, SAFETY_END_Z),
      ]),
    };
  };
}
