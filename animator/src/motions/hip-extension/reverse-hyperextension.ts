import {
  BENCH_HEIGHT,
  createFlatBench,
  createRep,
  defineMotion,
  derivePose,
  keepWithin,
  limitTravel,
  PRONE,
  restPart,
} from '../../authoring';

const bottom = derivePose(PRONE, {
  pelvis: { y: BENCH_HEIGHT + 0.09 },
  arms: { target: [0.148, BENCH_HEIGHT - 0.03, 0.8], palm: 'inward', elbowDirection: [1, -0.5, 0.5] },
  legs: { flexion: -18, abduction: 0, knee: 82, ankle: -20 },
  goals: { 'pelvis.y': restPart('pelvis', BENCH_HEIGHT), 'pelvis.pitch': restPart('chest', BENCH_HEIGHT) },
});

const top = derivePose(bottom, { legs: { flexion: -88, knee: 3 } });

export default defineMotion({
  timeline: createRep(bottom, top, { firstPhase: 'concentric', concentricSeconds: 1.1 }),
  gear: [createFlatBench({ z: 0.64 })],
  primaryMuscles: ['glutes'],
  secondaryMuscles: ['hamstrings', 'lowerBack'],
  cameras: [
    { azimuth: 88, elevation: 10 },
    { azimuth: -130, elevation: 24 },
  ],
  contacts: ['abdomen', 'chest', 'hand'],
  rules: [limitTravel('trunkLean', [0, 2]), keepWithin('hipFlexion', [-6, 90])],
});
