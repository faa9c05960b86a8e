import {
  alternateSides,
  bendElbows,
  createMat,
  createSequence,
  defineMotion,
  derivePose,
  HIGH_PLANK,
  limitTravel,
  reachRange,
  straightenElbows,
  straightenKnees,
} from '../../authoring';

const plank = derivePose(HIGH_PLANK, {
  pelvis: { y: 0.44, z: -0.05 },
  arms: { target: [0.18, 0, 0.43], elbowDirection: [0.5, -1, -0.2] },
  legs: { target: [0.1, 0, -0.94], heelRaise: 70 },
  goals: { 'pelvis.z': straightenKnees(), 'pelvis.pitch': straightenElbows() },
});

// The hips rise to make room for the knee.
const stepping = derivePose(plank, {
  pelvis: { x: 0.03, y: 0.54, roll: -12, twist: 17 },
  spine: { flexion: 27, sideBend: 7, twist: -22 },
  arms: { retraction: -14 },
  leftLeg: { target: [0.3, 0.08, -0.4], heelRaise: 68, toeOut: 15 },
});

const lunge = derivePose(plank, {
  pelvis: { y: 0.5, x: 0.05, roll: -15, twist: 20 },
  spine: { flexion: 33, sideBend: 10, twist: -28 },
  neck: { flexion: -15 },
  arms: { retraction: -14 },
  leftLeg: { target: [0.38, 0, 0.42], heelRaise: 0, toeOut: 20 },
});

const elbowLowered = derivePose(lunge, {
  spine: { flexion: 40, twist: -38 },
  leftArm: { flexion: 112, abduction: 20, rotation: -65, elbow: 88, hand: 'flat', retraction: -14 },
  goals: { 'pelvis.pitch': bendElbows(44) },
});

// The elbow passes in front of the knee.
const opening = derivePose(lunge, {
  spine: { twist: 12 },
  neck: { twist: 15 },
  leftArm: { flexion: 125, abduction: 15, rotation: -70, elbow: 95, hand: 'flat' },
});

const rotated = derivePose(opening, {
  spine: { flexion: 14, twist: 58 },
  neck: { flexion: 0, twist: 50 },
  leftArm: { abduction: 90, elbow: 5, supination: 60, retraction: 8 },
  rightArm: { retraction: 0 },
});

const lowering = derivePose(opening, {
  spine: { twist: -21 },
  neck: { twist: 3 },
  leftArm: { flexion: 85, abduction: 6, rotation: -40, elbow: 45, supination: -50, wrist: -55, retraction: -10 },
});

export default defineMotion({
  timeline: alternateSides(
    createSequence(plank, [
      { to: lunge, via: [stepping], seconds: 1 },
      { to: elbowLowered, seconds: 0.7, pauseSeconds: 0.3, breath: 'inhale' },
      { to: rotated, via: [opening], seconds: 1.3, pauseSeconds: 0.5, breath: 'exhale', isPeak: true },
      { to: lunge, via: [opening, lowering], seconds: 1.3, breath: 'inhale' },
      { to: plank, via: [stepping], seconds: 1 },
    ]),
  ),
  gear: [createMat()],
  primaryMuscles: ['glutes', 'hipFlexors', 'midBack'],
  secondaryMuscles: ['hamstrings', 'quads', 'obliques', 'frontDelts'],
  cameras: [
    { azimuth: 66, elevation: 12 },
    { azimuth: -55, elevation: 20 },
  ],
  contacts: [],
  rules: [limitTravel('spineTwist', [90, 130]), reachRange('hipFlexion', [120, 140])],
  thumbnail: { cameraIndex: 0 },
});
