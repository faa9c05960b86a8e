import {
  bendKnees,
  createPose,
  createRep,
  createStabilityBall,
  createWall,
  defineMotion,
  derivePose,
  HANDS_BEHIND_HEAD,
  keepWithin,
  limitTravel,
  restOnBall,
} from '../../authoring';

const top = createPose({
  pelvis: { y: 0.62, z: -0.17, pitch: 55 },
  arms: HANDS_BEHIND_HEAD,
  legs: { target: [0.28, 0, -0.83], heelRaise: 62 },
  goals: { 'pelvis.y': restOnBall('pelvis'), 'pelvis.z': bendKnees(10) },
});

const draped = derivePose(top, { pelvis: { pitch: 78 }, spine: { flexion: 24 }, neck: { flexion: 10 } });

export default defineMotion({
  timeline: createRep(draped, top, { firstPhase: 'concentric', concentricSeconds: 1.1 }),
  gear: [createStabilityBall(), createWall({ z: -0.925 })],
  primaryMuscles: ['lowerBack', 'glutes'],
  secondaryMuscles: ['hamstrings'],
  cameras: [
    { azimuth: 86, elevation: 12 },
    { azimuth: -78, elevation: 32 },
  ],
  contacts: ['foot', 'pelvis'],
  rules: [keepWithin('spineFlexion', [-3, 25]), limitTravel('trunkLean', [30, 60])],
});
