import { createBarbell, createFlatBench, defineMotion, keepWithin } from '../../authoring';
import { createPressRack } from '../../gear/press-rack';
import { CHEST_PRESS_MUSCLES, createBarbellPressRep } from './shared/chest-press';
import { ON_FLAT_BENCH } from './shared/postures';

export default defineMotion({
  ...CHEST_PRESS_MUSCLES,
  timeline: createBarbellPressRep(ON_FLAT_BENCH, { y: 0.02, z: 0.02 }, [0.6, -0.5, -1]),
  gear: [createFlatBench({ z: -0.35 }), createPressRack(), createBarbell()],
  cameras: [
    { azimuth: 42, elevation: 22 },
    { azimuth: -22, elevation: 38 },
  ],
  contacts: ['foot', 'pelvis', 'chest', 'head'],
  rules: [keepWithin('forearmTilt', [0, 25])],
  thumbnail: { pose: 'start', cameraIndex: 0 },
});
