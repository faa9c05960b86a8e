import { offsetPoint, type Triple } from '../math/vector';
import { createFixedGear, type Gear } from './gear';
import { buildHandle, buildTube } from './primitives';

const HALF_LENGTH = 0.09;

/** A vertical handle for the supporting hand. `uprightOffset` leads from `center` to the tower's upright. */
export function createTowerHandle(center: Triple, uprightOffset: Triple): Gear {
  const top = offsetPoint(center, [0, HALF_LENGTH, 0]);
  const bottom = offsetPoint(center, [0, -HALF_LENGTH, 0]);
  const bracketPoints = [offsetPoint(top, uprightOffset), top, bottom, offsetPoint(bottom, uprightOffset)];
  return createFixedGear([
    ...buildTube(bracketPoints, 0.011, { name: 'handle', material: 'steel', isHandle: true }),
    buildHandle(center, [0, 1, 0]),
  ]);
}
