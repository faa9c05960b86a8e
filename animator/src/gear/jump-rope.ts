import { SIDES } from '../body/sides';
import { getDirection, offsetPoint, transformPoint, type Triple } from '../math/vector';
import { getLandmark } from '../rig/skeleton';
import { createMovingGear, transformParts, type Gear } from './gear';
import { getGripTransform } from './grips';
import { buildHandle, buildTube } from './primitives';

const ROPE_RADIUS = 0.006;
/** From the handles to the middle of the rope. */
const LOOP_DEPTH = 1.08;
const SEGMENT_COUNT = 32;
const HANDLE_TIP: Triple = [0, 0, 0.11];

/** The hands circle around `turnCenter`, an offset from the pelvis, and the rope points where they are on that circle. */
export function createJumpRope(turnCenter: Triple): Gear {
  const handle = buildHandle([0, 0, 0.025], [0, 0, 1], 0.17);
  return createMovingGear((skeleton) => {
    const center = offsetPoint(getLandmark(skeleton, 'pelvis'), turnCenter);
    const direction = getDirection(center, getLandmark(skeleton, 'grip'));
    const leftTip = transformPoint(HANDLE_TIP, getGripTransform(skeleton, 'left'));
    const rightTip = transformPoint(HANDLE_TIP, getGripTransform(skeleton, 'right'));
    const points = Array.from({ length: SEGMENT_COUNT + 1 }, (_, index) => {
      const angle = (Math.PI * index) / SEGMENT_COUNT;
      const point = leftTip.clone().lerp(rightTip, (1 - Math.cos(angle)) / 2);
      point.addScaledVector(direction, LOOP_DEPTH * Math.sin(angle));
      return point.setY(Math.max(point.y, ROPE_RADIUS));
    });
    return [
      ...SIDES.flatMap((side) => transformParts([handle], getGripTransform(skeleton, side))),
      ...buildTube(points, ROPE_RADIUS, { name: 'jump rope', material: 'rope' }),
    ];
  });
}
