import { defineMotion } from '../../authoring';
import { createLatPulldownMachine } from '../../gear/machines/lat-pulldown-machine';
import { NEUTRAL_GRIP } from '../curl/shared/grip-rules';
import { createPulldown, SLIGHT_RECLINE } from './shared/pulldown';

export default defineMotion({
  timeline: createPulldown({
    gripHalfWidth: 0.085,
    handOrientation: { palm: 'inward' },
    elbowDirections: [
      [0.3, -0.4, 1],
      [0.3, -1, -0.1],
    ],
    bottomOffset: { y: 0, z: 0.22 },
  }),
  gear: [createLatPulldownMachine('doubleHandle')],
  primaryMuscles: ['lats'],
  secondaryMuscles: ['biceps', 'midBack'],
  cameras: [
    { azimuth: -55, elevation: 6 },
    { azimuth: 125, elevation: 8 },
  ],
  contacts: ['foot', 'pelvis'],
  rules: [SLIGHT_RECLINE, NEUTRAL_GRIP],
  thumbnail: { pose: 'middle' },
});
