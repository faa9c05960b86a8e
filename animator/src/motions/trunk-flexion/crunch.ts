import { createMat, createRep, defineMotion, derivePose, reachRange, SUPINE_KNEES_BENT } from '../../authoring';
import { curlTrunk, FINGERTIPS_BEHIND_EARS, LOWER_BACK_DOWN, SUPINE_CAMERAS } from './shared/supine';

const lying = derivePose(SUPINE_KNEES_BENT, { arms: FINGERTIPS_BEHIND_EARS });
const curled = derivePose(lying, curlTrunk(52));

export default defineMotion({
  timeline: createRep(lying, curled, { firstPhase: 'concentric' }),
  gear: [createMat()],
  primaryMuscles: ['abs'],
  secondaryMuscles: ['obliques'],
  cameras: SUPINE_CAMERAS,
  contacts: ['pelvis', 'foot'],
  rules: [LOWER_BACK_DOWN, reachRange('spineFlexion', [45, 60])],
});
