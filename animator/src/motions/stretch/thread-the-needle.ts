import {
  createHold,
  createMat,
  defineMotion,
  derivePose,
  keepWithin,
  QUADRUPED,
  reachRange,
  restPart,
  straightenElbows,
} from '../../authoring';

const allFours = derivePose(QUADRUPED, {
  arms: { target: [0.27, 0, 0.62], elbowDirection: [1, -0.7, -0.2] },
  goals: { 'pelvis.pitch': straightenElbows('right') },
});

const handLifted = derivePose(allFours, {
  pelvis: { pitch: 88 },
  spine: { twist: -10 },
  leftArm: { target: [0.08, 0.12, 0.42], palm: [0, -0.3, -1], fingers: [-1, -0.5, 0.2] },
});

const threading = derivePose(handLifted, {
  pelvis: { pitch: 102 },
  spine: { twist: -36 },
  neck: { twist: -15 },
  leftArm: {
    target: [-0.22, 0.055, 0.38],
    elbowDirection: [0.3, -1, -0.5],
    palm: 'up',
    fingers: 'inward',
    isSliding: true,
  },
});

const held = derivePose(threading, {
  pelvis: { pitch: 118 },
  spine: { sideBend: -6, twist: -62 },
  neck: { flexion: -8, sideBend: -15, twist: -25 },
  leftArm: { target: [-0.49, 0.042, 0.36] },
  rightArm: { elbowDirection: [0.6, -1, 0] },
  goals: { 'pelvis.pitch': restPart('leftShoulder', 0.01), 'neck.sideBend': restPart('head') },
});

export default defineMotion({
  timeline: createHold(allFours, held, { via: [handLifted, threading], transitionSeconds: 1.7, holdSeconds: 2.6 }),
  gear: [createMat()],
  primaryMuscles: ['midBack', 'leftLats'],
  secondaryMuscles: ['leftRearDelts', 'leftRotatorCuff'],
  cameras: [
    { azimuth: -66, elevation: 14 },
    { azimuth: 10, elevation: 24 },
  ],
  contacts: ['knee', 'foot', 'rightHand'],
  slidingParts: ['leftHand', 'leftElbow'],
  rules: [reachRange('spineTwist', [-65, -50]), keepWithin('hipAboveKnee', [0.41, 0.45])],
});
