import { createBarbell, defineMotion } from '../../authoring';
import { UNDERHAND_GRIP } from './shared/grip-rules';
import { ELBOWS_AT_SIDES } from './shared/standing-curl';
import { createTwoHandCurl } from './shared/two-hand-curl';

export default defineMotion({
  timeline: createTwoHandCurl({ gripHalfWidth: 0.225, grip: 'underhand' }),
  gear: [createBarbell('light')],
  primaryMuscles: ['biceps'],
  secondaryMuscles: ['brachialis', 'forearms'],
  cameras: [
    { azimuth: -22, elevation: 5 },
    { azimuth: 56, elevation: 8 },
  ],
  contacts: ['foot'],
  rules: [ELBOWS_AT_SIDES, UNDERHAND_GRIP],
  thumbnail: { pose: 'middle' },
});
