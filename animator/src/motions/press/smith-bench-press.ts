import { createFlatBench, defineMotion, keepWithin } from '../../authoring';
import { createSmithMachine } from '../../gear/machines/smith-machine';
import { ON_FLAT_BENCH } from './shared/postures';
import { createSmithPressRep, VERTICAL_BAR_PATH } from './shared/smith-press';

export default defineMotion({
  timeline: createSmithPressRep(ON_FLAT_BENCH, {
    anchor: 'sternum',
    bottomTarget: [0.36, 0.04, 0],
    elbowDirections: { top: [1, -0.7, -0.6], bottom: [0.6, -0.5, -1] },
    retraction: 8,
  }),
  gear: [createFlatBench({ z: -0.35 }), createSmithMachine()],
  primaryMuscles: ['chest'],
  secondaryMuscles: ['triceps', 'frontDelts'],
  cameras: [
    { azimuth: 48, elevation: 20 },
    { azimuth: -22, elevation: 32 },
  ],
  contacts: ['foot', 'pelvis', 'chest', 'head'],
  rules: [VERTICAL_BAR_PATH, keepWithin('forearmTilt', [0, 25])],
  thumbnail: { pose: 'middle' },
});
