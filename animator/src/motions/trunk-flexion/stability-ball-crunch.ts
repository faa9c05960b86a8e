import {
  createPose,
  createRep,
  createStabilityBall,
  defineMotion,
  derivePose,
  HANDS_BEHIND_HEAD,
  limitTravel,
  restOnBall,
} from '../../authoring';

const stretched = createPose({
  pelvis: { y: 0.6, z: 0.19, pitch: -68 },
  spine: { flexion: -22 },
  neck: { flexion: 8 },
  arms: HANDS_BEHIND_HEAD,
  legs: { target: [0.22, 0, 0.82], toeOut: 10 },
  goals: { 'pelvis.y': restOnBall('pelvis') },
});

const curled = derivePose(stretched, { spine: { flexion: 30 }, neck: { flexion: 14 } });

export default defineMotion({
  timeline: createRep(stretched, curled, { firstPhase: 'concentric' }),
  gear: [createStabilityBall()],
  primaryMuscles: ['abs'],
  secondaryMuscles: ['obliques'],
  cameras: [
    { azimuth: 82, elevation: 12 },
    { azimuth: -40, elevation: 26 },
  ],
  contacts: ['foot', 'pelvis'],
  rules: [limitTravel('hipFlexion', [0, 5])],
});
