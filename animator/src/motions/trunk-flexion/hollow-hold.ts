import { createHold, defineMotion, derivePose, reachRange } from '../../authoring';
import {
  createSupineMat,
  curlTrunk,
  HEELS_OFF_FLOOR,
  LOWER_BACK_DOWN,
  SUPINE_CAMERAS,
  SUPINE_KNEES_OVER_HIPS,
} from './shared/supine';

const tucked = derivePose(SUPINE_KNEES_OVER_HIPS, {
  arms: { flexion: 125, abduction: 8, supination: 0, retraction: 0 },
  legs: { flexion: 195, abduction: -1, knee: 115 },
});

const hollow = derivePose(tucked, curlTrunk(37), {
  arms: { flexion: 246 },
  legs: { flexion: 108, abduction: -2, knee: 2, ankle: -40 },
});

export default defineMotion({
  timeline: createHold(tucked, hollow, { transitionSeconds: 1.4, holdSeconds: 3 }),
  gear: [createSupineMat()],
  primaryMuscles: ['abs'],
  secondaryMuscles: ['obliques', 'hipFlexors', 'quads'],
  cameras: SUPINE_CAMERAS,
  contacts: ['pelvis'],
  rules: [LOWER_BACK_DOWN, HEELS_OFF_FLOOR, reachRange('armElevation', [160, 180])],
});
