import { createTwoHandKettlebell, defineMotion } from '../../authoring';
import { KETTLEBELL_AT_CHEST } from '../squat/shared/arm-poses';
import { createReverseLunge, LUNGE_DEFAULTS } from './shared/lunges';

export default defineMotion({
  ...LUNGE_DEFAULTS,
  timeline: createReverseLunge(KETTLEBELL_AT_CHEST),
  gear: [createTwoHandKettlebell('horns')],
  secondaryMuscles: ['hamstrings', 'abs'],
});
