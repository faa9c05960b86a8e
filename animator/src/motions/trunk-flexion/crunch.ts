import {
  type ArmChanges,
  createMat,
  createRep,
  defineMotion,
  derivePose,
  reachRange,
  SUPINE_KNEES_BENT,
} from '../../authoring';
import { curlTrunk, LOWER_BACK_DOWN, SUPINE_CAMERAS } from './shared/supine';

const FINGERTIPS_BEHIND_EARS: ArmChanges = {
  anchor: 'head',
  axes: 'head',
  target: [0.125, -0.04, 0.03],
  palm: [-1, 0, 0.3],
  fingers: [-0.45, 0.45, -0.75],
  elbowDirection: [1, 0, 0.25],
  hand: 'relaxed',
};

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
