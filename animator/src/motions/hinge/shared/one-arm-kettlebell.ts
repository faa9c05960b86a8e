import {
  bendKnees,
  createKettlebells,
  derivePose,
  keepOverMidFoot,
  type MotionDefinition,
  type Phase,
  STANDING,
  straightenElbows,
  straightenKnees,
} from '../../../authoring';

/** The hips are almost open and the left arm still hangs straight. */
export const HIP_DRIVE = derivePose(STANDING, {
  pelvis: { pitch: 16 },
  leftArm: {
    anchor: 'leftShoulder',
    target: [-0.14, -0.6, 0.16],
    palm: [-0.3, -0.2, -1],
    hand: 'grip',
    elbowDirection: [0.6, -0.4, -0.8],
    retraction: -8,
  },
  rightArm: { axes: 'world', abduction: 24, elbow: 14 },
  legs: { target: [0.27, 0, 0.075], toeOut: 16 },
  goals: { 'leftArm.reach': straightenElbows('left'), 'pelvis.y': bendKnees(20) },
});

export const BACKSWING = derivePose(HIP_DRIVE, {
  pelvis: { pitch: 66 },
  neck: { flexion: -18 },
  leftArm: { target: [-0.16, -0.52, -0.33], palm: [0, 0.5, -1], elbowDirection: [1, -0.5, -0.4], retraction: -14 },
  rightArm: { flexion: -50 },
  goals: {
    'leftArm.reach': straightenElbows('left'),
    'pelvis.y': bendKnees(44),
    'pelvis.z': keepOverMidFoot('centerOfMass', 0.02),
  },
});

/** The elbow is at the ribs and the forearm is level. */
export const BELL_AT_WAIST = derivePose(HIP_DRIVE, {
  pelvis: { pitch: 0 },
  leftArm: { target: [-0.04, -0.3, 0.36], palm: [-1, -0.4, -0.2], elbowDirection: [0.25, -1, -0.5], retraction: 0 },
  goals: { 'pelvis.y': straightenKnees() },
});

export const BELL_RACKED = derivePose(BELL_AT_WAIST, {
  leftArm: { target: [-0.11, 0, 0.19], palm: [-1, 0, 0.1], elbowDirection: [0.15, -1, 0.2] },
});

export const DROP_TO_BACKSWING: Phase = {
  to: BACKSWING,
  via: [BELL_AT_WAIST, HIP_DRIVE],
  seconds: 1,
  breath: 'inhale',
};

export const ONE_ARM_KETTLEBELL_LIFT = {
  gear: [createKettlebells('left')],
  secondaryMuscles: ['lowerBack', 'traps'],
  cameras: [
    { azimuth: 26, elevation: 6 },
    { azimuth: 112, elevation: 6 },
  ],
  contacts: ['foot'],
  isBallistic: true,
} satisfies Partial<MotionDefinition>;
