import {
  bendKnees,
  createSequence,
  defineMotion,
  derivePose,
  keepWithin,
  limitTravel,
  mirrorPose,
  STANDING,
} from '../../authoring';

const centered = derivePose(STANDING, {
  arms: {
    anchor: 'sternum',
    axes: 'chest',
    target: [0.08, 0.04, 0.2],
    palm: 'down',
    hand: 'fist',
    elbowDirection: [1, -0.45, 0],
  },
  legs: { target: [0.22, 0, 0.075] },
  goals: { 'pelvis.y': bendKnees(12) },
});

const turnedLeft = derivePose(centered, {
  pelvis: { x: 0.05, yaw: 30 },
  spine: { twist: 40 },
  neck: { twist: 14 },
  rightLeg: { toeOut: -32, heelRaise: 32 },
});

export default defineMotion({
  timeline: createSequence(turnedLeft, [
    { to: mirrorPose(turnedLeft), via: [centered], seconds: 1.5, breath: 'exhale' },
    { to: turnedLeft, via: [centered], seconds: 1.5, breath: 'inhale' },
  ]),
  primaryMuscles: ['obliques'],
  secondaryMuscles: ['abs', 'lowerBack'],
  cameras: [
    { azimuth: -12, elevation: 8 },
    { azimuth: 55, elevation: 20 },
  ],
  contacts: ['foot'],
  rules: [limitTravel('spineTwist', [70, 100]), keepWithin('trunkLean', [0, 6])],
  thumbnail: { cameraIndex: 0 },
});
