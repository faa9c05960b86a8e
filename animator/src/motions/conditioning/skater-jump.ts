import {
  alternateSides,
  bendKnees,
  createPose,
  createSequence,
  defineMotion,
  derivePose,
  keepWithin,
  mirrorPose,
  reachRange,
} from '../../authoring';

const landed = createPose({
  pelvis: { x: 0.47, y: 0.76, z: -0.16, pitch: 42, yaw: 8 },
  spine: { twist: 18 },
  neck: { flexion: -22, twist: -16 },
  leftArm: { flexion: -30, abduction: 35, elbow: 25 },
  rightArm: { flexion: 58, abduction: -18, rotation: -45, elbow: 50 },
  leftLeg: { target: [0.55, 0, 0.075], toeOut: 8 },
  rightLeg: { target: [0.7, 0.1, -0.62], heelRaise: 70, toeOut: 10 },
  goals: { 'pelvis.y': bendKnees(66, 'left') },
});

const pushOff = derivePose(landed, {
  pelvis: { x: 0.22, y: 0.92, z: -0.08, pitch: 26, yaw: 0 },
  spine: { twist: 6 },
  neck: { flexion: -14, twist: -5 },
  leftArm: { flexion: 5, abduction: 28, elbow: 35 },
  rightArm: { flexion: 36, abduction: 12, rotation: -20, elbow: 45 },
  leftLeg: { heelRaise: 22 },
  rightLeg: { target: [0, 0.16, -0.2], heelRaise: 42 },
  goals: { 'pelvis.y': bendKnees(22, 'left') },
});

export default defineMotion({
  timeline: alternateSides(
    createSequence(landed, [
      { to: pushOff, seconds: 0.33, easing: 'accelerate', breath: 'exhale' },
      { to: mirrorPose(pushOff), seconds: 0.27, easing: 'linear', jumpHeight: 0.09 },
      { to: mirrorPose(landed), seconds: 0.4, pauseSeconds: 0.2, easing: 'decelerate', breath: 'inhale', isPeak: true },
    ]),
  ),
  primaryMuscles: ['glutes', 'abductors'],
  secondaryMuscles: ['quads', 'hamstrings', 'calves'],
  cameras: [
    { azimuth: -18, elevation: 8 },
    { azimuth: -150, elevation: 10 },
  ],
  contacts: [],
  isBallistic: true,
  rules: [keepWithin('trunkLean', [20, 50]), reachRange('hipAbduction', [15, 40])],
  thumbnail: { cameraIndex: 0 },
});
