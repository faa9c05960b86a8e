import {
  bendKnees,
  createHinge,
  createSequence,
  defineMotion,
  derivePose,
  keepWithin,
  reachRange,
} from '../../authoring';

const upright = derivePose(createHinge(1, 10), {
  legs: { target: [0.11, 0, 0.075], toeOut: 0 },
  arms: { flexion: 5, abduction: 4, rotation: -35, elbow: 16, supination: -45 },
});

const halfway = derivePose(upright, {
  pelvis: { pitch: 55 },
  spine: { flexion: 10 },
  arms: { flexion: -20 },
  goals: { 'pelvis.y': bendKnees(14) },
});

const folded = derivePose(halfway, {
  pelvis: { pitch: 88 },
  spine: { flexion: 42 },
  neck: { flexion: 22 },
  arms: { flexion: -8, elbow: 24 },
});

const rollingUp = derivePose(halfway, {
  pelvis: { pitch: 38 },
  spine: { flexion: 42 },
  neck: { flexion: 22 },
  arms: { flexion: -6 },
  goals: { 'pelvis.y': bendKnees(36) },
});

export default defineMotion({
  timeline: createSequence(upright, [
    { to: folded, via: [halfway], seconds: 1.7, pauseSeconds: 2.4, breath: 'exhale' },
    { to: upright, via: [rollingUp], seconds: 2, pauseSeconds: 0.4, breath: 'inhale' },
  ]),
  primaryMuscles: ['hamstrings'],
  secondaryMuscles: ['lowerBack', 'calves'],
  cameras: [
    { azimuth: 88, elevation: 6 },
    { azimuth: -128, elevation: 10 },
  ],
  contacts: ['foot'],
  rules: [reachRange('hipFlexion', [90, 130]), keepWithin('kneeFlexion', [8, 40])],
  thumbnail: { cameraIndex: 0 },
});
