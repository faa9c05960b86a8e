import {
  createHold,
  createMat,
  createPose,
  defineMotion,
  derivePose,
  keepWithin,
  PALMS_DOWN,
  placeLandmark,
  restPart,
  straightenElbows,
} from '../../authoring';
import { REACHES_STRAIGHT_BODY } from './shared/rules';

const lifted = createPose({
  pelvis: { y: 0.39, pitch: -69 },
  neck: { flexion: 4 },
  arms: { ...PALMS_DOWN, target: [0.24, 0, -0.27], retraction: 8, elbowDirection: [0.3, 0.5, -1] },
  legs: { flexion: 1, abduction: -1, knee: 2, ankle: -35 },
  goals: {
    'pelvis.y': restPart('foot'),
    'pelvis.z': placeLandmark('heel', 'z', 0.9),
    'pelvis.pitch': straightenElbows(),
  },
});

const seated = derivePose(lifted, {
  pelvis: { y: 0.11, pitch: -28 },
  neck: { flexion: 12 },
  legs: { flexion: 60, ankle: -15 },
  goals: { ...lifted.goals, 'legs.flexion': restPart('pelvis') },
});

export default defineMotion({
  timeline: createHold(seated, lifted),
  gear: [createMat()],
  primaryMuscles: ['glutes'],
  secondaryMuscles: ['hamstrings', 'rearDelts', 'triceps', 'lowerBack'],
  cameras: [
    { azimuth: 90, elevation: 3 },
    { azimuth: -122, elevation: 7 },
  ],
  contacts: ['foot', 'hand'],
  rules: [REACHES_STRAIGHT_BODY, keepWithin('elbowFlexion', [0, 15])],
});
