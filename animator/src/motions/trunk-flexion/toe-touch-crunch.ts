import { createMat, createRep, defineMotion, derivePose, keepWithin, reachRange, SUPINE } from '../../authoring';
import { createOffsetMeasure } from '../plank/shared/measures';
import { curlTrunk, LOWER_BACK_DOWN, STRAIGHT_KNEES, SUPINE_CAMERAS } from './shared/supine';

const lying = derivePose(SUPINE, {
  arms: { flexion: 160, abduction: -3, supination: -80, retraction: 0 },
  legs: { flexion: 182, abduction: -2, ankle: 0 },
});

const curled = derivePose(lying, curlTrunk(54), {
  neck: { flexion: 2 },
  arms: { flexion: 162, abduction: -6, retraction: -14 },
});

export default defineMotion({
  timeline: createRep(lying, curled, { firstPhase: 'concentric' }),
  gear: [createMat()],
  primaryMuscles: ['abs'],
  secondaryMuscles: ['obliques'],
  cameras: SUPINE_CAMERAS,
  contacts: ['pelvis'],
  rules: [
    STRAIGHT_KNEES,
    LOWER_BACK_DOWN,
    keepWithin(createOffsetMeasure('ankle', 'z', 'hip'), [-0.05, 0.05]),
    reachRange('spineFlexion', [45, 60]),
  ],
  thumbnail: { cameraIndex: 0 },
});
