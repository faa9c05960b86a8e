import { defineMotion, HANDS_ON_HIPS } from '../../authoring';
import { createForwardLunge, LUNGE_DEFAULTS } from './shared/lunges';

export default defineMotion({
  ...LUNGE_DEFAULTS,
  timeline: createForwardLunge(HANDS_ON_HIPS),
  secondaryMuscles: ['hamstrings', 'calves'],
  thumbnail: { cameraIndex: 0 },
});
