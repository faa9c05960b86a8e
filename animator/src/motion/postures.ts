import { BENCH_HEIGHT, PULL_UP_BAR_HEIGHT } from '../gear/supports';
import { createPose, derivePose, type ArmChanges } from '../rig/derive-pose';
import {
  alignLandmark,
  bendKnees,
  keepOverMidFoot,
  placeLandmark,
  restPart,
  straightenElbows,
  straightenKnees,
} from '../rig/goals';
import type { Pose } from '../rig/pose';

export const HANDS_ON_HIPS: ArmChanges = {
  anchor: 'leftWaist',
  axes: 'pelvis',
  target: [0.012, 0, 0.01],
  palm: [-1, -0.45, 0],
  fingers: [-0.1, -0.55, 0.8],
  elbowDirection: [1, 0, -0.5],
  hand: 'relaxed',
};

export const HANDS_BEHIND_HEAD: ArmChanges = {
  anchor: 'backOfHead',
  axes: 'head',
  target: [0.075, -0.01, 0.012],
  palm: [-0.6, 0, 1],
  elbowDirection: [1, 0.3, 0.35],
  hand: 'relaxed',
};

/** Add a `target` on the floor or a bench. */
export const PALMS_DOWN = {
  anchor: 'origin',
  axes: 'world',
  palm: 'down',
  fingers: [0.12, 0, 1],
  hand: 'flat',
} as const;

/** Feet hip-width apart, with the middle of each foot at z = 0. */
export const STANDING = createPose({
  pelvis: { pitch: 1 },
  legs: { target: [0.135, 0, 0.075], toeOut: 8 },
  goals: { 'pelvis.y': straightenKnees(), 'pelvis.z': keepOverMidFoot('centerOfMass', -0.015) },
});

/** `STANDING` with a flat back tipped forward by `pitch`, the hips back for balance and the arms hanging. */
export function createHinge(pitch: number, kneeFlexion = 22): Pose {
  return derivePose(STANDING, {
    pelvis: { pitch },
    spine: { flexion: -3 },
    neck: { flexion: -pitch / 6 },
    arms: { axes: 'world', abduction: 5, elbow: 6 },
    goals: { 'pelvis.y': bendKnees(kneeFlexion) },
  });
}

/** The left foot is where it is in `STANDING`, and the right foot is on its toes `stride` behind it. */
export function createSplitStance(stride = 0.85): Pose {
  return derivePose(STANDING, {
    pelvis: { z: -stride * 0.42, pitch: 5 },
    rightLeg: { target: [-0.135, 0, 0.075 - stride], toeOut: 0, heelRaise: 45 },
    goals: { 'pelvis.y': bendKnees(18) },
  });
}

/** The hips are above the origin, the trunk leans back by `recline`, and the feet are flat on the floor. */
export function createSeated({ seatHeight = BENCH_HEIGHT, recline = 0 } = {}): Pose {
  return createPose({
    pelvis: { y: seatHeight + 0.1, pitch: -recline },
    arms: { axes: 'world', abduction: 14 },
    legs: { target: [0.21, 0, 0.57], toeOut: 10 },
    goals: { 'pelvis.y': restPart('pelvis', seatHeight) },
  });
}

/** Upright on the floor, with straight legs along +Z. */
export const SEATED_ON_FLOOR = createPose({
  pelvis: { y: 0.1, pitch: -8 },
  spine: { flexion: 10 },
  arms: { anchor: 'leftThigh', target: [0.01, 0.005, -0.03], palm: 'down', wrist: -25 },
  legs: { axes: 'world', flexion: 88, abduction: 2, knee: 4, ankle: -10 },
  goals: { 'pelvis.y': restPart('pelvis'), 'legs.flexion': restPart('foot') },
});

function createSupine(height: number): Pose {
  return createPose({
    pelvis: { y: height + 0.115, pitch: -90 },
    goals: {
      'pelvis.y': restPart('pelvis', height),
      'pelvis.pitch': restPart('chest', height),
      'neck.flexion': restPart('head', height),
    },
  });
}

/** On the back, with the hips above the origin, the head toward -Z and the palms down beside the hips. */
export const SUPINE = derivePose(createSupine(0), {
  arms: { axes: 'world', flexion: 78, abduction: 14, elbow: 3, supination: -88, hand: 'flat', retraction: 8 },
  legs: { axes: 'world', flexion: 88, abduction: 2, knee: 4, ankle: -20 },
  goals: { 'legs.flexion': restPart('foot'), 'arms.flexion': restPart('hand') },
});

export const SUPINE_KNEES_BENT = derivePose(SUPINE, { legs: { target: [0.13, 0, 0.6], toeOut: 5 } });

/** Fits `createFlatBench({ z: -0.35 })`. */
export const SUPINE_ON_BENCH = derivePose(createSupine(BENCH_HEIGHT), { legs: { target: [0.3, 0, 0.5], toeOut: 18 } });

/** Head down, with the legs hooked. Fits `createDeclineBench()`. */
export const DECLINE_SUPINE = createPose({
  pelvis: { y: 0.74, pitch: -108 },
  neck: { flexion: -6 },
  legs: { flexion: 22, abduction: 3, knee: 85 },
});

/** Face down, with the hips above the origin, the head toward +Z and the arms beside the body. */
export const PRONE = createPose({
  pelvis: { y: 0.09, pitch: 87 },
  neck: { flexion: -8 },
  arms: { axes: 'world', flexion: -78, abduction: 12, elbow: 4, supination: -70 },
  legs: { axes: 'world', flexion: -86, abduction: 2, knee: 8, ankle: -55 },
  goals: {
    'pelvis.y': restPart('pelvis'),
    'pelvis.pitch': restPart('chest'),
    'legs.knee': restPart('foot'),
    'arms.flexion': restPart('hand'),
  },
});

/** On the right side and facing +Z, with the head toward -X on the outstretched right arm. */
export const SIDE_LYING = createPose({
  pelvis: { y: 0.165, roll: -86 },
  neck: { sideBend: -10 },
  leftArm: HANDS_ON_HIPS,
  rightArm: { flexion: 160, abduction: 12, elbow: 10, shrug: 8 },
  leftLeg: { abduction: -6, knee: 4, ankle: -10 },
  rightLeg: { abduction: -1, knee: 4, ankle: -10 },
  goals: {
    'pelvis.y': restPart('pelvis'),
    'pelvis.roll': restPart('rightShoulder'),
    'rightLeg.abduction': restPart('rightFoot'),
    'leftLeg.abduction': alignLandmark('leftAnkle', 'y', 'rightAnkle', 0.098),
    'rightArm.abduction': restPart('rightHand'),
  },
});

/** Upright on both knees, which are at z = 0, with the insteps on the floor. Leg angles are from the vertical. */
export const KNEELING = createPose({
  pelvis: { y: 0.49 },
  legs: { axes: 'world', flexion: 0, abduction: 3, knee: 94, ankle: -58 },
  goals: { 'pelvis.y': restPart('knee'), 'pelvis.z': placeLandmark('knee', 'z', 0), 'legs.knee': restPart('foot') },
});

/** On the right knee, with the left foot flat in front. */
export const HALF_KNEELING = derivePose(KNEELING, {
  leftLeg: { target: [0.135, 0, 0.57], toeOut: 5 },
  goals: { 'pelvis.z': placeLandmark('rightKnee', 'z', 0) },
});

/** On hands and knees, with the hips above the origin and the head toward +Z. */
export const QUADRUPED = derivePose(KNEELING, {
  pelvis: { z: 0, pitch: 80 },
  arms: { ...PALMS_DOWN, target: [0.19, 0, 0.54], retraction: -4 },
  goals: { 'pelvis.pitch': straightenElbows() },
});

/** A straight body on its toes, which are at z = -0.9. */
const PLANK_BODY = createPose({
  pelvis: { y: 0.4, pitch: 74 },
  neck: { flexion: -8 },
  legs: { flexion: 3, knee: 2, ankle: 4, toeBend: 50 },
  goals: { 'pelvis.y': restPart('foot'), 'pelvis.z': placeLandmark('toes', 'z', -0.9) },
});

export const HIGH_PLANK = derivePose(PLANK_BODY, {
  arms: { ...PALMS_DOWN, target: [0.22, 0, 0.43], retraction: -6 },
  goals: { 'pelvis.pitch': straightenElbows() },
});

export const FOREARM_PLANK = derivePose(PLANK_BODY, {
  pelvis: { pitch: 84 },
  arms: { axes: 'world', flexion: 0, abduction: 0, rotation: -12, elbow: 90, hand: 'fist', retraction: -5 },
  goals: {
    'pelvis.pitch': restPart('elbow'),
    'arms.flexion': placeLandmark('elbow', 'z', 0.44),
    'arms.elbow': restPart('hand'),
  },
});

/** From `createPullUpBar()`, with an overhand grip and straight arms. */
export const HANGING = createPose({
  pelvis: { y: 1.1 },
  arms: { target: [0.3, PULL_UP_BAR_HEIGHT, 0], thumb: 'inward', hand: 'grip', elbowDirection: [1, -0.3, 0.6] },
  legs: { flexion: 5, knee: 10, ankle: -25 },
  goals: { 'pelvis.y': straightenElbows(), 'pelvis.z': alignLandmark('centerOfMass', 'z', 'origin') },
});
