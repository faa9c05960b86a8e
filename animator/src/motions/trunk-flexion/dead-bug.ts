import { alternateSides, createHold, defineMotion, derivePose, limitTravel, reachRange } from '../../authoring';
import {
  createSupineMat,
  HEELS_OFF_FLOOR,
  LOWER_BACK_DOWN,
  SUPINE_CAMERAS,
  SUPINE_KNEES_OVER_HIPS,
} from './shared/supine';

const start = derivePose(SUPINE_KNEES_OVER_HIPS, {
  arms: { flexion: 180, abduction: 3, supination: 0, retraction: 0 },
});
const extended = derivePose(start, { leftArm: { flexion: 262 }, rightLeg: { flexion: 98, knee: 4 } });

export default defineMotion({
  timeline: alternateSides(createHold(start, extended, { holdSeconds: 0.3 })),
  gear: [createSupineMat()],
  primaryMuscles: ['abs'],
  secondaryMuscles: ['obliques'],
  cameras: SUPINE_CAMERAS,
  contacts: ['pelvis', 'chest', 'head'],
  rules: [LOWER_BACK_DOWN, HEELS_OFF_FLOOR, limitTravel('trunkLean', [0, 2]), reachRange('armElevation', [160, 180])],
});
