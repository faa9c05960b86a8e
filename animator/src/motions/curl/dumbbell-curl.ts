import { createDumbbells, createRep, defineMotion } from '../../authoring';
import { UNDERHAND_GRIP } from './shared/grip-rules';
import { ELBOWS_AT_SIDES, UNDERHAND_CURL_BOTTOM, UNDERHAND_CURL_TOP } from './shared/standing-curl';

export default defineMotion({
  timeline: createRep(UNDERHAND_CURL_BOTTOM, UNDERHAND_CURL_TOP, { firstPhase: 'concentric' }),
  gear: [createDumbbells()],
  primaryMuscles: ['biceps'],
  secondaryMuscles: ['brachialis', 'forearms'],
  cameras: [
    { azimuth: -38, elevation: 5 },
    { azimuth: 72, elevation: 5 },
  ],
  contacts: ['foot'],
  rules: [ELBOWS_AT_SIDES, UNDERHAND_GRIP],
  thumbnail: { pose: 'middle' },
});
