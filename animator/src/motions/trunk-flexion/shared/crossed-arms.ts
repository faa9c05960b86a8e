import type { PoseChanges } from '../../../authoring';

/** The right forearm lies over the left one. */
export const ARMS_CROSSED_ON_CHEST: PoseChanges = {
  leftArm: {
    anchor: 'sternum',
    axes: 'chest',
    target: [-0.085, 0.085, -0.005],
    palm: 'backward',
    elbowDirection: [0.6, -1, 0.55],
    hand: 'relaxed',
  },
  rightArm: {
    anchor: 'sternum',
    axes: 'chest',
    target: [0.085, 0.085, 0.025],
    palm: 'backward',
    elbowDirection: [0.5, -0.8, 1],
    hand: 'relaxed',
    wrist: 25,
  },
};
