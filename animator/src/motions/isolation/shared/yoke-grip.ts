import type { ArmChanges } from '../../../authoring';

/** Holds the handles in front of a machine's shoulder pads. */
export const YOKE_GRIP: ArmChanges = {
  anchor: 'shoulder',
  axes: 'chest',
  target: [0.25, 0.06, 0.24],
  thumb: [0, 0.45, -1],
  hand: 'grip',
  elbowDirection: [0.2, -1, 0.2],
};
