import { createCableStation, defineMotion } from '../../authoring';
import { NEUTRAL_GRIP } from './shared/grip-rules';
import { ELBOWS_AT_SIDES } from './shared/standing-curl';
import { createTwoHandCurl } from './shared/two-hand-curl';

export default defineMotion({
  timeline: createTwoHandCurl({
    gripHalfWidth: 0.12,
    grip: 'neutral',
    upperArmAngles: [9, 10],
    elbowAngles: [16, 128],
  }),
  gear: [createCableStation({ pulley: [0, 0.18, 0.8], attachment: 'invertedRope' })],
  primaryMuscles: ['biceps', 'brachialis'],
  secondaryMuscles: ['forearms'],
  cameras: [
    { azimuth: 50, elevation: 6 },
    { azimuth: -74, elevation: 5 },
  ],
  contacts: ['foot'],
  rules: [ELBOWS_AT_SIDES, NEUTRAL_GRIP],
});
