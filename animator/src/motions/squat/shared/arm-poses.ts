import { KETTLEBELL_HORN_OFFSET, type ArmChanges } from '../../../authoring';

export const ARMS_FORWARD = {
  axes: 'world',
  flexion: 86,
  abduction: 3,
  elbow: 6,
  supination: -75,
} satisfies ArmChanges;

/** The backswing before a jump. */
export const ARMS_BACK = { axes: 'world', flexion: -68, abduction: 12, elbow: 14 } satisfies ArmChanges;

export const HANDS_CLASPED = {
  anchor: 'sternum',
  axes: 'chest',
  target: [0.008, 0.02, 0.16],
  palm: 'inward',
  fingers: [-0.1, 0.8, 0.6],
  elbowDirection: [0.5, -1, 0],
  hand: 'fist',
} satisfies ArmChanges;

export const DUMBBELLS_AT_SIDES = { axes: 'world', abduction: 13, elbow: 5, hand: 'grip' } satisfies ArmChanges;

/** Fits `createTwoHandKettlebell('horns')`. */
export const KETTLEBELL_AT_CHEST = {
  anchor: 'sternum',
  axes: 'world',
  target: [KETTLEBELL_HORN_OFFSET, 0.05, 0.125],
  thumb: [0, 1, -0.45],
  hand: 'grip',
  elbowDirection: [0.25, -1, 0],
} satisfies ArmChanges;

export const BARBELL_ON_BACK = {
  anchor: 'backRack',
  axes: 'chest',
  target: [0.42, 0, 0],
  thumb: 'inward',
  hand: 'grip',
  elbowDirection: [0.25, -1, -0.4],
  retraction: 12,
} satisfies ArmChanges;

export const BARBELL_ON_SHOULDERS = {
  anchor: 'frontRack',
  axes: 'chest',
  target: [0.31, 0, 0],
  thumb: 'inward',
  fingers: [0, 0, -1],
  hand: 'grip',
  elbowDirection: [0, -0.35, 1],
  retraction: -16,
} satisfies ArmChanges;

/** The shoulders reach forward and the wrists extend, which lifts the elbows to shoulder height. */
export const HIGH_ELBOW_RACK = {
  ...BARBELL_ON_SHOULDERS,
  thumb: [-1, 0.25, 0.2],
  fingers: [0, -1.5, -1],
  elbowDirection: [0, -0.2, 1],
  retraction: -26,
} satisfies ArmChanges;
