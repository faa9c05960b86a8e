import { type ArmChanges, type PoseChanges, reachRange, straightenElbows } from '../../../authoring';

/** A neutral grip, with the hand hanging below its shoulder and the shoulder blade spread. */
export const HANGING_ROW_ARM = {
  anchor: 'leftShoulder',
  target: [0.05, -0.63, 0],
  elbowDirection: [0.22, -1, -0.65],
  hand: 'grip',
  retraction: -10,
} satisfies ArmChanges;

export const BOTH_ARMS_HANGING: PoseChanges = { arms: HANGING_ROW_ARM, goals: { 'arms.y': straightenElbows() } };

export const ELBOW_PASSES_BACK = reachRange('shoulderExtension', [15, 65]);
