import { createBand, createRep, defineMotion, derivePose } from '../../authoring';
import { UNDERHAND_GRIP } from './shared/grip-rules';
import { ELBOWS_AT_SIDES, UNDERHAND_CURL_BOTTOM, UNDERHAND_CURL_TOP } from './shared/standing-curl';

const bottom = derivePose(UNDERHAND_CURL_BOTTOM, { arms: { flexion: 3, abduction: 10 } });

export default defineMotion({
  timeline: createRep(bottom, UNDERHAND_CURL_TOP, { firstPhase: 'concentric', concentricSeconds: 1.2 }),
  gear: [createBand(['leftGrip', [0.195, 0.008, 0.01], [-0.195, 0.008, 0.01], 'rightGrip'])],
  primaryMuscles: ['biceps'],
  secondaryMuscles: ['brachialis', 'forearms'],
  cameras: [
    { azimuth: -30, elevation: 6 },
    { azimuth: 68, elevation: 6 },
  ],
  contacts: ['foot'],
  rules: [ELBOWS_AT_SIDES, UNDERHAND_GRIP],
  thumbnail: { pose: 'middle' },
});
