import { createAdjustableBench, createDumbbells, defineMotion, keepWithin } from '../../authoring';
import { CHEST_PRESS_MUSCLES, createDumbbellPressRep } from './shared/chest-press';
import { ON_INCLINE_BENCH } from './shared/postures';

export default defineMotion({
  ...CHEST_PRESS_MUSCLES,
  timeline: createDumbbellPressRep(ON_INCLINE_BENCH, [0.6, -0.9, -0.6]),
  gear: [createAdjustableBench(), createDumbbells()],
  cameras: [
    { azimuth: 66, elevation: 14 },
    { azimuth: -25, elevation: 20 },
  ],
  contacts: ['foot', 'pelvis', 'chest'],
  rules: [keepWithin('forearmTilt', [0, 25]), keepWithin('trunkLean', [52, 65])],
  thumbnail: { pose: 'middle' },
});
