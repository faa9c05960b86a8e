import {
  bendElbows,
  createHold,
  createMat,
  defineMotion,
  derivePose,
  placeLandmark,
  QUADRUPED,
  reachRange,
  restPart,
} from '../../authoring';

const kneeling = derivePose(QUADRUPED, {
  legs: { abduction: 14, rotation: 16 },
  arms: { isSliding: true, elbowDirection: [1, -0.5, 0.3] },
  goals: { 'pelvis.z': placeLandmark('knee', 'z', 0), 'legs.rotation': placeLandmark('leftAnkle', 'x', 0.085) },
});

const folded = derivePose(kneeling, {
  pelvis: { pitch: 75 },
  spine: { flexion: 36 },
  neck: { flexion: 0 },
  legs: { flexion: 61, knee: 154 },
  arms: { target: [0.19, 0, 0.68] },
  goals: { 'legs.knee': restPart('foot'), 'spine.flexion': restPart('head'), 'arms.z': bendElbows(14) },
});

export default defineMotion({
  timeline: createHold(kneeling, folded, { transitionSeconds: 1.5, holdSeconds: 2.8 }),
  gear: [createMat()],
  primaryMuscles: ['lats', 'lowerBack'],
  secondaryMuscles: ['rearDelts'],
  cameras: [
    { azimuth: 88, elevation: 12 },
    { azimuth: -52, elevation: 30 },
  ],
  contacts: ['knee', 'foot', 'hand'],
  slidingParts: ['hand'],
  rules: [reachRange('kneeFlexion', [145, 158]), reachRange('armElevation', [150, 180])],
  thumbnail: { cameraIndex: 0 },
});
