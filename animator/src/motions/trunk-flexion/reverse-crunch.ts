import {
  createMat,
  createRep,
  defineMotion,
  derivePose,
  limitTravel,
  placeLandmark,
  reachRange,
  restPart,
} from '../../authoring';
import { createClearanceMeasure } from '../plank/shared/measures';
import { SUPINE_KNEES_OVER_HIPS } from './shared/supine';

// The shoulders stay in place, so the pelvis travels toward them as it rises.
const hipsDown = derivePose(SUPINE_KNEES_OVER_HIPS, {
  legs: { abduction: -1, knee: 100 },
  goals: {
    'pelvis.y': restPart('chest'),
    'pelvis.pitch': restPart('pelvis'),
    'pelvis.z': placeLandmark('shoulder', 'z', -0.49),
  },
});

const curled = derivePose(hipsDown, { pelvis: { pitch: -142 }, spine: { flexion: 46 }, legs: { flexion: 244 } });

export default defineMotion({
  timeline: createRep(hipsDown, curled, { firstPhase: 'concentric' }),
  gear: [createMat()],
  primaryMuscles: ['abs'],
  secondaryMuscles: ['obliques'],
  cameras: [
    { azimuth: 88, elevation: 10 },
    { azimuth: -122, elevation: 26 },
  ],
  contacts: ['chest', 'head', 'hand'],
  rules: [limitTravel('kneeFlexion', [0, 5]), reachRange(createClearanceMeasure('pelvis'), [0.08, 0.25])],
});
