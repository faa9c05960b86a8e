import { createAdjustableBench, defineMotion, keepWithin } from '../../authoring';
import { createSmithMachine } from '../../gear/machines/smith-machine';
import { ON_INCLINE_BENCH } from './shared/postures';
import { createSmithPressRep, VERTICAL_BAR_PATH } from './shared/smith-press';

export default defineMotion({
  timeline: createSmithPressRep(ON_INCLINE_BENCH, {
    anchor: 'sternum',
    bottomTarget: [0.35, 0.075, -0.06],
    elbowDirections: { top: [1, -0.6, -0.1], bottom: [0.6, -0.9, -0.6] },
    retraction: 8,
  }),
  gear: [createAdjustableBench(), createSmithMachine()],
  primaryMuscles: ['chest'],
  secondaryMuscles: ['frontDelts', 'triceps'],
  cameras: [
    { azimuth: 48, elevation: 14 },
    { azimuth: -22, elevation: 22 },
  ],
  contacts: ['foot', 'pelvis', 'chest', 'head'],
  rules: [VERTICAL_BAR_PATH, keepWithin('forearmTilt', [0, 25]), keepWithin('trunkLean', [50, 65])],
  thumbnail: { pose: 'middle' },
});
