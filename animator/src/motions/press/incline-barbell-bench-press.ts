import { createAdjustableBench, createBarbell, defineMotion, keepWithin } from '../../authoring';
import { createPressRack } from '../../gear/press-rack';
import { CHEST_PRESS_MUSCLES, createBarbellPressRep } from './shared/chest-press';
import { ON_INCLINE_BENCH } from './shared/postures';

export default defineMotion({
  ...CHEST_PRESS_MUSCLES,
  timeline: createBarbellPressRep(ON_INCLINE_BENCH, { y: 0.055, z: -0.055 }, [0.6, -0.9, -0.7]),
  gear: [createAdjustableBench(), createPressRack(), createBarbell()],
  cameras: [
    { azimuth: 47, elevation: 14 },
    { azimuth: -20, elevation: 22 },
  ],
  contacts: ['foot', 'pelvis', 'chest'],
  rules: [keepWithin('forearmTilt', [0, 25]), keepWithin('trunkLean', [52, 65])],
  thumbnail: { pose: 'start', cameraIndex: 0 },
});
