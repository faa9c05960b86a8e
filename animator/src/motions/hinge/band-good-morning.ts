import {
  type ArmChanges,
  createBand,
  defineMotion,
  getBone,
  type Point,
  type Skeleton,
  transformPoint,
  type Triple,
} from '../../authoring';
import { mirrorToSide } from '../../body/bones';
import { createGoodMorning, GOOD_MORNING } from './shared/good-morning';

const arms: ArmChanges = {
  anchor: 'shoulder',
  axes: 'chest',
  target: [0.14, -0.04, 0.2],
  palm: 'inward',
  hand: 'grip',
  elbowDirection: [0.4, -1, 0],
};

function attachToChest(offset: Triple): (skeleton: Skeleton) => Point {
  return (skeleton) => transformPoint(offset, getBone(skeleton, 'chest'));
}

/** From the front of the left shoulder, over it, to the top of the shoulder blade. */
const leftShoulderPath: Triple[] = [
  [0.125, 0.258, 0.06],
  [0.12, 0.274, 0],
  [0.11, 0.256, -0.052],
  [0.06, 0.22, -0.085],
];
const rightShoulderPath = leftShoulderPath.map((point) => mirrorToSide(point, 'right')).reverse();

export default defineMotion({
  ...GOOD_MORNING,
  timeline: createGoodMorning(arms, 72),
  gear: [
    createBand([
      [0.185, 0.01, 0.02],
      'leftGrip',
      ...[...leftShoulderPath, ...rightShoulderPath].map(attachToChest),
      'rightGrip',
      [-0.185, 0.01, 0.02],
      [0.185, 0.01, 0.02],
    ]),
  ],
  cameras: [
    { azimuth: 58, elevation: 10 },
    { azimuth: 120, elevation: 12 },
  ],
});
