import { getBoneIndex, mirrorToSide } from '../body/bones';
import { GRIP_OFFSET } from '../body/landmarks';
import { SIDES } from '../body/sides';
import { offsetPoint, rotateLocally, rotateVector } from '../math/vector';
import type { Skeleton } from '../rig/skeleton';
import type { Gear } from './gear';
import { getGripTransform } from './grips';

function reverseHands(skeleton: Skeleton): Skeleton {
  const bones = [...skeleton.bones];
  for (const side of SIDES) {
    const grip = getGripTransform(skeleton, side);
    const rotation = rotateLocally(grip.rotation, 'y', 180);
    const position = offsetPoint(grip.position, rotateVector(mirrorToSide(GRIP_OFFSET, side), rotation), -1);
    bones[getBoneIndex('hand', side)] = { position, rotation };
  }
  return { ...skeleton, bones };
}

/** Turns `gear` end for end in each fist, so that a rope enters at the little finger instead of the thumb. */
export function reverseGrips(gear: Gear): Gear {
  return ({ start, peak }) => {
    const { fixedParts, getMovingParts } = gear({ start: reverseHands(start), peak: reverseHands(peak) });
    return { fixedParts, getMovingParts: (skeleton) => getMovingParts?.(reverseHands(skeleton)) ?? [] };
  };
}
