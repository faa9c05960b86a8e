import { createMat, createRep, defineMotion, derivePose, reachRange, SUPINE } from '../../authoring';
import { STRAIGHT_KNEES, SUPINE_CAMERAS } from './shared/supine';

const lying = derivePose(SUPINE, {
  arms: { flexion: 272, abduction: 6, supination: -50, retraction: 0 },
  legs: { abduction: -2, ankle: -30 },
});

const folded = derivePose(lying, {
  pelvis: { pitch: -54 },
  spine: { flexion: 30 },
  neck: { flexion: 4 },
  arms: { flexion: 122, abduction: -3, retraction: -14 },
  legs: { flexion: 150 },
});

export default defineMotion({
  timeline: createRep(lying, folded, { firstPhase: 'concentric', concentricSeconds: 1.1 }),
  gear: [createMat()],
  primaryMuscles: ['abs'],
  secondaryMuscles: ['obliques', 'hipFlexors', 'quads'],
  cameras: SUPINE_CAMERAS,
  contacts: ['pelvis'],
  rules: [STRAIGHT_KNEES, reachRange('trunkLean', [20, 45]), reachRange('hipFlexion', [85, 120])],
  thumbnail: { cameraIndex: 0 },
});
