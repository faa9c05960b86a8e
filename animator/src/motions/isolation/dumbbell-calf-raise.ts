import { createDumbbells, defineMotion } from '../../authoring';
import { DUMBBELLS_AT_SIDES } from '../squat/shared/arm-poses';
import { createStandingCalfRaise, FLOOR_CALF_RAISE_DEFAULTS } from './shared/floor-calf-raises';

export default defineMotion({
  ...FLOOR_CALF_RAISE_DEFAULTS,
  timeline: createStandingCalfRaise({ arms: DUMBBELLS_AT_SIDES }),
  gear: [createDumbbells()],
});
