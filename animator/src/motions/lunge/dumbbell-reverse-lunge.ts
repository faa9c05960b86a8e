import { createDumbbells, defineMotion } from '../../authoring';
import { DUMBBELLS_AT_SIDES } from '../squat/shared/arm-poses';
import { createReverseLunge, LUNGE_DEFAULTS } from './shared/lunges';

export default defineMotion({
  ...LUNGE_DEFAULTS,
  timeline: createReverseLunge(DUMBBELLS_AT_SIDES),
  gear: [createDumbbells()],
});
