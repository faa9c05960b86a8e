import { createCableStation, defineMotion } from '../../authoring';
import { UNDERHAND_GRIP } from './shared/grip-rules';
import { ELBOWS_AT_SIDES } from './shared/standing-curl';
import { createTwoHandCurl } from './shared/two-hand-curl';

export default defineMotion({
  timeline: createTwoHandCurl({ gripHalfWidth: 0.22, grip: 'underhand', upperArmAngles: [4, 8] }),
  gear: [createCableStation({ pulley: [0, 0.18, 0.8], attachment: 'bar' })],
  primaryMuscles: ['biceps'],
  secondaryMuscles: ['brachialis', 'forearms'],
  cameras: [
    { azimuth: -48, elevation: 6 },
    { azimuth: 74, elevation: 5 },
  ],
  contacts: ['foot'],
  rules: [ELBOWS_AT_SIDES, UNDERHAND_GRIP],
  thumbnail: { pose: 'middle' },
});
