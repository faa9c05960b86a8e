import { createDumbbells, createFlatBench, defineMotion } from '../../authoring';
import { ON_FLAT_BENCH } from '../press/shared/postures';
import { CHEST_FLY, createDumbbellFlyRep } from './shared/chest-flies';

export default defineMotion({
  ...CHEST_FLY,
  timeline: createDumbbellFlyRep(ON_FLAT_BENCH),
  gear: [createFlatBench({ z: -0.35 }), createDumbbells()],
  cameras: [
    { azimuth: 52, elevation: 26 },
    { azimuth: -14, elevation: 36 },
  ],
  contacts: ['foot', 'pelvis', 'chest', 'head'],
});
