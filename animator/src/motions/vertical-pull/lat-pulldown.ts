import { defineMotion } from '../../authoring';
import { createLatPulldownMachine } from '../../gear/machines/lat-pulldown-machine';
import { createPulldown, SLIGHT_RECLINE } from './shared/pulldown';

export default defineMotion({
  timeline: createPulldown({
    gripHalfWidth: 0.37,
    handOrientation: { thumb: 'inward' },
    elbowDirections: [
      [1, -0.4, 0.5],
      [0.5, -1, -0.25],
    ],
    bottomOffset: { y: 0.03, z: 0.145 },
  }),
  gear: [createLatPulldownMachine()],
  primaryMuscles: ['lats'],
  secondaryMuscles: ['biceps', 'midBack', 'rearDelts'],
  cameras: [
    { azimuth: 62, elevation: 6 },
    { azimuth: 146, elevation: 4 },
  ],
  contacts: ['foot', 'pelvis'],
  rules: [SLIGHT_RECLINE],
  thumbnail: { pose: 'middle' },
});
