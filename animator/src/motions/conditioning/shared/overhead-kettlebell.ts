import { keepWithin, straightenElbows, type PoseChanges, type Rule } from '../../../authoring';

/** Keeps the right arm vertical whatever the trunk does. */
export const RIGHT_ARM_VERTICAL: PoseChanges = {
  rightArm: { anchor: 'rightShoulder', target: [0, 0.64, 0], hand: 'grip', supination: -35 },
  goals: { 'rightArm.y': straightenElbows('right') },
};

export const VERTICAL_ARM_RULES: Rule[] = [
  keepWithin('elbowFlexion', [0, 12], 'right'),
  keepWithin('forearmTilt', [0, 12], 'right'),
];
