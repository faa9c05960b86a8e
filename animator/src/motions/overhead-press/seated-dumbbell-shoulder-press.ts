import { createAdjustableBench, createDumbbells, defineMotion } from '../../authoring';
import { createShoulderPressRep, SEATED_PRESS, SEATED_UPRIGHT } from './shared/shoulder-press';

export default defineMotion({
  ...SEATED_PRESS,
  timeline: createShoulderPressRep(SEATED_UPRIGHT),
  gear: [createAdjustableBench(), createDumbbells()],
});
