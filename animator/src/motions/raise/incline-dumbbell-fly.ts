import { createAdjustableBench, createDumbbells, defineMotion } from '../../authoring';
import { ON_INCLINE_BENCH } from '../press/shared/postures';
import { CHEST_FLY, createDumbbellFlyRep } from './shared/chest-flies';

export default defineMotion({
  ...CHEST_FLY,
  timeline: createDumbbellFlyRep(ON_INCLINE_BENCH),
  gear: [createAdjustableBench(), createDumbbells()],
  cameras: [
    { azimuth: 54, elevation: 16 },
    { azimuth: -18, elevation: 20 },
  ],
  contacts: ['foot', 'pelvis', 'chest'],
});
