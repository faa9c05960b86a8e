import { bendKnees, derivePose, keepWithin, STANDING, straightenElbows } from '../../../authoring';

export const FACE_PULL_START = derivePose(STANDING, {
  arms: { anchor: 'shoulder', target: [0.1, 0.16, 0.6], elbowDirection: [1, -0.5, 0], hand: 'grip', retraction: -8 },
  legs: { target: [0.17, 0, 0.075] },
  goals: { 'pelvis.y': bendKnees(14), 'arms.reach': straightenElbows() },
});

/** The elbows are at shoulder height, and the fists above them beside the ears. */
export const FACE_PULL_END = derivePose(FACE_PULL_START, {
  spine: { flexion: -3 },
  arms: { target: [0.29, 0.27, 0.07], elbowDirection: [1, -0.3, -0.15], retraction: 12, shrug: -4 },
});

export const HIGH_ELBOWS = keepWithin('armElevation', [75, 115]);
