import { createEzBar, defineMotion, keepWithin } from '../../authoring';
import { ELBOWS_AT_SIDES } from './shared/standing-curl';
import { createTwoHandCurl } from './shared/two-hand-curl';

export default defineMotion({
  timeline: createTwoHandCurl({ gripHalfWidth: 0.2, grip: 'angled' }),
  gear: [createEzBar()],
  primaryMuscles: ['biceps'],
  secondaryMuscles: ['brachialis', 'forearms'],
  cameras: [
    { azimuth: -18, elevation: 8 },
    { azimuth: 55, elevation: 8 },
  ],
  contacts: ['foot'],
  rules: [ELBOWS_AT_SIDES, keepWithin('supination', [55, 80])],
  thumbnail: { cameraIndex: 0 },
});
