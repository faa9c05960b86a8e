import { keepWithin, limitTravel, reachRange, type Rule } from '../../../authoring';

/** A nearly straight arm rises to shoulder height and no further. */
export const SHOULDER_HEIGHT_RULES: Rule[] = [
  reachRange('armElevation', [80, 98], 'left'),
  keepWithin('armElevation', [0, 98], 'left'),
  keepWithin('elbowFlexion', [5, 25], 'left'),
];

/** Nearly straight arms open until they line up with the shoulders. */
export const REVERSE_FLY_RULES: Rule[] = [
  reachRange('shoulderExtension', [-8, 15]),
  keepWithin('elbowFlexion', [5, 25]),
];

/** The left arm turns about an elbow that stays at the waist and at a right angle. */
export const EXTERNAL_ROTATION_RULES: Rule[] = [
  keepWithin('armElevation', [0, 20], 'left'),
  keepWithin('elbowFlexion', [85, 95], 'left'),
  limitTravel('shoulderTwist', [85, 130], 'left'),
];
