import {
  alternateSides,
  bendKnees,
  createSequence,
  defineMotion,
  derivePose,
  HANDS_BEHIND_HEAD,
  limitTravel,
  reachRange,
  STANDING,
} from '../../authoring';

const standing = derivePose(STANDING, {
  arms: HANDS_BEHIND_HEAD,
  legs: { target: [0.115, 0, 0.075] },
  goals: { 'pelvis.y': bendKnees(8) },
});

const crunched = derivePose(standing, {
  pelvis: { x: -0.09, pitch: 12 },
  spine: { flexion: 44, twist: 50 },
  leftLeg: { target: [0.03, 0.58, 0.28], heelRaise: 35, toeOut: -10, kneeDirection: [-0.3, 0.6, 1] },
  goals: { 'pelvis.y': bendKnees(16) },
});

export default defineMotion({
  timeline: alternateSides(
    createSequence(standing, [
      { to: crunched, seconds: 0.9, pauseSeconds: 0.2, breath: 'exhale' },
      { to: standing, seconds: 0.9, pauseSeconds: 0.2, breath: 'inhale' },
    ]),
  ),
  primaryMuscles: ['obliques', 'abs'],
  secondaryMuscles: ['hipFlexors', 'quads'],
  cameras: [
    { azimuth: 8, elevation: 6 },
    { azimuth: -55, elevation: 6 },
  ],
  contacts: [],
  rules: [reachRange('hipAboveKnee', [-0.25, -0.05]), limitTravel('spineTwist', [80, 110])],
  thumbnail: { cameraIndex: 1 },
});
