import {
  bendElbows,
  createPose,
  createSequence,
  defineMotion,
  derivePose,
  keepWithin,
  reachRange,
  type ArmChanges,
} from '../../authoring';

const guard = createPose({
  pelvis: { y: 0.89, yaw: -30, pitch: 6 },
  spine: { flexion: 8, twist: 4 },
  neck: { flexion: -2, twist: 24 },
  arms: { anchor: 'chin', target: [0.09, -0.01, 0.09], hand: 'fist', supination: 15, elbowDirection: [0.2, -1, 0.1] },
  leftArm: { target: [0.1, 0, 0.18] },
  leftLeg: { target: [0.11, 0, 0.34], toeOut: -14 },
  rightLeg: { target: [-0.22, 0, -0.18], toeOut: 42, heelRaise: 14 },
});

const PUNCHING_ARM: ArmChanges = { supination: -55, retraction: -14, shrug: 6, elbowDirection: [0.7, -1, -0.3] };

const jab = derivePose(
  guard,
  { leftArm: PUNCHING_ARM },
  {
    pelvis: { z: 0.03, yaw: -36 },
    spine: { twist: -12 },
    neck: { twist: 46 },
    leftArm: { target: [0.06, -0.02, 0.6] },
    goals: { 'leftArm.z': bendElbows(20, 'left') },
  },
);

const cross = derivePose(
  guard,
  { rightArm: PUNCHING_ARM },
  {
    pelvis: { z: 0.07, yaw: 6 },
    spine: { twist: 26 },
    neck: { twist: -30 },
    leftArm: { target: [0.1, -0.02, 0.12] },
    rightArm: { target: [-0.04, -0.02, 0.6] },
    rightLeg: { toeOut: 0, heelRaise: 42 },
    goals: { 'rightArm.z': bendElbows(20, 'right') },
  },
);

export default defineMotion({
  timeline: createSequence(guard, [
    { to: jab, seconds: 0.27, pauseSeconds: 0.04, breath: 'exhale' },
    { to: guard, seconds: 0.37, pauseSeconds: 0.15 },
    { to: cross, seconds: 0.33, pauseSeconds: 0.04, breath: 'exhale', isPeak: true },
    { to: guard, seconds: 0.47, pauseSeconds: 0.35, breath: 'inhale' },
  ]),
  primaryMuscles: ['frontDelts', 'triceps'],
  secondaryMuscles: ['obliques', 'abs', 'calves'],
  cameras: [
    { azimuth: -58, elevation: 8 },
    { azimuth: 50, elevation: 8 },
  ],
  contacts: ['foot'],
  isBallistic: true,
  rules: [
    keepWithin('elbowFlexion', [12, 155]),
    reachRange('elbowFlexion', [12, 25], 'left'),
    reachRange('elbowFlexion', [12, 25], 'right'),
  ],
  thumbnail: { cameraIndex: 0 },
});
