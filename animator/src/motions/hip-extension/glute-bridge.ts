import {
  createMat,
  createRep,
  defineMotion,
  derivePose,
  placeLandmark,
  restPart,
  SUPINE_KNEES_BENT,
} from '../../authoring';

// The shoulders stay in place, so the pelvis travels toward them as it rises.
const bottom = derivePose(SUPINE_KNEES_BENT, {
  legs: { target: [0.13, 0, 0.54] },
  goals: {
    'pelvis.y': restPart('chest'),
    'pelvis.pitch': restPart('pelvis'),
    'pelvis.z': placeLandmark('shoulder', 'z', -0.49),
  },
});

const top = derivePose(bottom, {
  pelvis: { pitch: -123 },
  spine: { flexion: 6 },
  neck: { flexion: 40 },
  goals: { 'neck.flexion': restPart('head') },
});

export default defineMotion({
  timeline: createRep(bottom, top, { firstPhase: 'concentric' }),
  gear: [createMat()],
  primaryMuscles: ['glutes'],
  secondaryMuscles: ['hamstrings', 'lowerBack'],
  cameras: [
    { azimuth: 90, elevation: 6 },
    { azimuth: -58, elevation: 10 },
  ],
  contacts: ['foot', 'chest', 'head', 'hand'],
});
