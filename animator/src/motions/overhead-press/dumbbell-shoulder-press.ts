import { createDumbbells, defineMotion, STANDING } from '../../authoring';
import { createShoulderPressRep, STANDING_PRESS } from './shared/shoulder-press';

export default defineMotion({
  ...STANDING_PRESS,
  timeline: createShoulderPressRep(STANDING),
  gear: [createDumbbells()],
});
