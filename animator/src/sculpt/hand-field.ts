import { createDigits } from '../body/hand-shapes';
import { hypot, smoothstep } from '../math/scalar';
import { measureCapsule, measureEllipsoid, smoothMin } from './distance-fields';

const DIGITS = createDigits('bind');
const FINGERS = DIGITS.slice(0, 4);
const THUMB = DIGITS[4]!;

/** The open hand, in hand space. The other shapes are deformations of it. */
export function measureHand(along: number, outward: number, front: number): number {
  const halfWidth = 0.014 + 0.012 * smoothstep(0, 0.07, along);
  const palm =
    hypot(Math.max(Math.abs(along - 0.052) - 0.03, 0), outward + 0.002, Math.max(Math.abs(front) - halfWidth, 0)) -
    0.0145;
  const heel = measureEllipsoid(along - 0.04, outward + 0.007, front + 0.02, 0.036, 0.013, 0.016);
  let fingers = 1;
  for (const joints of FINGERS) {
    for (let index = 0; index < 3; index++) {
      fingers = smoothMin(fingers, measureCapsule(along, outward, front, joints[index]!, joints[index + 1]!), 0.002);
    }
  }
  let distance = smoothMin(smoothMin(palm, heel, 0.01), fingers, 0.008);
  for (let index = 0; index < 3; index++) {
    const phalanx = measureCapsule(along, outward, front, THUMB[index]!, THUMB[index + 1]!);
    distance = smoothMin(distance, phalanx, index === 0 ? 0.016 : 0.004);
  }
  return distance;
}
