import { createDeclineBench, createDumbbells, DECLINE_SUPINE, defineMotion, keepWithin } from '../../authoring';
import { CHEST_PRESS_MUSCLES, createDumbbellPressRep } from './shared/chest-press';

export default defineMotion({
  ...CHEST_PRESS_MUSCLES,
  timeline: createDumbbellPressRep(DECLINE_SUPINE, [0.7, -0.3, -1]),
  gear: [createDeclineBench(), createDumbbells()],
  cameras: [
    { azimuth: 76, elevation: 22 },
    { azimuth: -135, elevation: 34 },
  ],
  contacts: ['pelvis', 'chest', 'shin'],
  rules: [keepWithin('forearmTilt', [0, 25]), keepWithin('trunkLean', [102, 120])],
  thumbnail: { pose: 'middle', cameraIndex: 0 },
});
