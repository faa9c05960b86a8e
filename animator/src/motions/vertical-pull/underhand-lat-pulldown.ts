import { defineMotion } from '../../authoring';
import { createLatPulldownMachine } from '../../gear/machines/lat-pulldown-machine';
import { UNDERHAND_GRIP } from '../curl/shared/grip-rules';
import { createPulldown, SLIGHT_RECLINE } from './shared/pulldown';

export default defineMotion({
  timeline: createPulldown({
    gripHalfWidth: 0.22,
    handOrientation: { thumb: 'outward' },
    elbowDirections: [
      [0.15, -0.4, 1],
      [0.2, -1, -0.1],
    ],
    bottomOffset: { y: 0, z: 0.19 },
  }),
  gear: [createLatPulldownMachine()],
  primaryMuscles: ['lats'],
  secondaryMuscles: ['biceps', 'midBack'],
  cameras: [
    { azimuth: 52, elevation: 6 },
    { azimuth: -132, elevation: 8 },
  ],
  contacts: ['foot', 'pelvis'],
  rules: [SLIGHT_RECLINE, UNDERHAND_GRIP],
  thumbnail: { pose: 'middle' },
});
