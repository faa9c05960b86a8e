import { createDumbbells, defineMotion } from '../../authoring';
import { DUMBBELLS_AT_SIDES } from '../squat/shared/arm-poses';
import { createForwardLunge, LUNGE_DEFAULTS } from './shared/lunges';

export default defineMotion({
  ...LUNGE_DEFAULTS,
  timeline: createForwardLunge(DUMBBELLS_AT_SIDES),
  gear: [createDumbbells()],
  thumbnail: { cameraIndex: 0 },
});
