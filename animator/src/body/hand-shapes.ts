import { RADIANS_PER_DEGREE } from '../math/scalar';

/** `grip` closes around a handle, and the checks require one; `fist` is closed and empty. */
export type HandShape = 'relaxed' | 'flat' | 'grip' | 'fist';

/** In hand space: `along` to the fingertips, `outward` from the back of the hand, `front` to the thumb. */
export type DigitJoint = readonly [along: number, outward: number, front: number, radius: number];

const FINGERS = [
  { front: 0.03, along: 0.094, lengthScale: 1, radius: 0.0102 },
  { front: 0.01, along: 0.097, lengthScale: 1.07, radius: 0.0102 },
  { front: -0.01, along: 0.094, lengthScale: 1, radius: 0.0102 },
  { front: -0.029, along: 0.087, lengthScale: 0.82, radius: 0.0092 },
];
const PHALANX_LENGTHS = [0.043, 0.027, 0.022];

const SHAPES: Record<HandShape | 'bind', { curls: number[]; spread: number; thumb: DigitJoint[] }> = {
  bind: {
    curls: [9, 0, -6],
    spread: 7,
    thumb: [
      [0.044, -0.006, 0.052, 0.0125],
      [0.066, -0.008, 0.075, 0.0105],
      [0.086, -0.009, 0.092, 0.009],
    ],
  },
  flat: {
    curls: [9, 0, -6],
    spread: 3,
    thumb: [
      [0.047, -0.006, 0.049, 0.0125],
      [0.074, -0.008, 0.066, 0.0105],
      [0.098, -0.009, 0.077, 0.009],
    ],
  },
  relaxed: {
    curls: [20, 28, 16],
    spread: 0.5,
    thumb: [
      [0.049, -0.018, 0.043, 0.0125],
      [0.078, -0.03, 0.049, 0.0105],
      [0.102, -0.039, 0.047, 0.009],
    ],
  },
  grip: {
    curls: [58, 78, 52],
    spread: -0.5,
    thumb: [
      [0.044, -0.028, 0.042, 0.013],
      [0.064, -0.052, 0.042, 0.011],
      [0.086, -0.062, 0.028, 0.009],
    ],
  },
  fist: {
    curls: [78, 95, 55],
    spread: -0.5,
    thumb: [
      [0.044, -0.028, 0.042, 0.013],
      [0.066, -0.05, 0.036, 0.011],
      [0.08, -0.058, 0.015, 0.009],
    ],
  },
};
const THUMB_BASE: DigitJoint = [0.015, -0.004, 0.018, 0.016];

/** The four joints of each finger, then those of the thumb. */
export function createDigits(shape: HandShape | 'bind'): DigitJoint[][] {
  const { curls, spread, thumb } = SHAPES[shape];
  const fingers = FINGERS.map((finger) => {
    const joints: DigitJoint[] = [[finger.along, 0, finger.front, finger.radius]];
    let angle = 0;
    PHALANX_LENGTHS.forEach((baseLength, index) => {
      const [along, outward, front, radius] = joints[index]!;
      const length = baseLength * finger.lengthScale;
      angle += curls[index]! * RADIANS_PER_DEGREE;
      joints.push([
        along + length * Math.cos(angle),
        outward - length * Math.sin(angle),
        front * (1 + baseLength * spread),
        radius * 0.91,
      ]);
    });
    return joints;
  });
  return [...fingers, [THUMB_BASE, ...thumb]];
}
