import { createDumbbells, createFlatBench, defineMotion, keepWithin } from '../../authoring';
import { CHEST_PRESS_MUSCLES, createDumbbellPressRep } from './shared/chest-press';
import { ON_FLAT_BENCH } from './shared/postures';

export default defineMotion({
  ...CHEST_PRESS_MUSCLES,
  timeline: createDumbbellPressRep(ON_FLAT_BENCH, [0.7, -0.55, -0.9]),
  gear: [createFlatBench({ z: -0.35 }), createDumbbells()],
  cameras: [
    { azimuth: 66, elevation: 24 },
    { azimuth: -22, elevation: 38 },
  ],
  contacts: ['foot', 'pelvis', 'chest', 'head'],
  rules: [keepWithin('forearmTilt', [0, 25])],
  thumbnail: { pose: 'middle' },
});
