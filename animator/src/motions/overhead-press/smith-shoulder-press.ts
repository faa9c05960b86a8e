import { createAdjustableBench, createSeated, defineMotion, derivePose, keepWithin } from '../../authoring';
import { createSmithMachine } from '../../gear/machines/smith-machine';
import { createSmithPressRep, VERTICAL_BAR_PATH } from '../press/shared/smith-press';

export default defineMotion({
  timeline: createSmithPressRep(derivePose(createSeated({ recline: 10 }), { neck: { flexion: -4 } }), {
    anchor: 'chin',
    bottomTarget: [0.34, -0.01, 0.06],
    elbowDirections: { top: [1, -0.2, 0.6], bottom: [0.5, -1, 0.45] },
    retraction: 2,
  }),
  gear: [createAdjustableBench(), createSmithMachine()],
  primaryMuscles: ['frontDelts', 'sideDelts'],
  secondaryMuscles: ['triceps'],
  cameras: [
    { azimuth: 48, elevation: 8 },
    { azimuth: -16, elevation: 8 },
  ],
  contacts: ['foot', 'pelvis', 'chest'],
  rules: [VERTICAL_BAR_PATH, keepWithin('forearmTilt', [0, 25])],
});
