import { type ArmChanges, buildCylinder, createBarbell, type Gear, holdInBothHands } from '../../../authoring';

/** An overhand grip on a bar that lies in the crease of the hips. */
export const BAR_ON_HIPS: ArmChanges = {
  anchor: 'lap',
  axes: 'pelvis',
  target: [0.32, -0.02, 0.03],
  thumb: 'inward',
  hand: 'grip',
  elbowDirection: [1, 0, -0.4],
};

export const PADDED_BARBELL: Gear[] = [
  createBarbell('heavy'),
  holdInBothHands(
    [buildCylinder([-0.2, 0, 0], [0.2, 0, 0], 0.04, { name: 'bar pad', material: 'upholstery' })],
    'grip',
    'world',
  ),
];
