import { createBarbell, createDeclineBench, DECLINE_SUPINE, defineMotion, keepWithin } from '../../authoring';
import { createPressRack } from '../../gear/press-rack';
import { CHEST_PRESS_MUSCLES, createBarbellPressRep } from './shared/chest-press';

export default defineMotion({
  ...CHEST_PRESS_MUSCLES,
  timeline: createBarbellPressRep(DECLINE_SUPINE, { y: 0.035, z: 0.06 }, [0.6, -0.2, -1]),
  gear: [createDeclineBench(), createPressRack(), createBarbell('light')],
  cameras: [
    { azimuth: 58, elevation: 14 },
    { azimuth: -42, elevation: 46 },
  ],
  contacts: ['pelvis', 'chest', 'shin'],
  rules: [keepWithin('forearmTilt', [0, 25]), keepWithin('trunkLean', [102, 120])],
  thumbnail: { pose: 'start', cameraIndex: 0 },
});
