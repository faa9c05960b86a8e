import { createDumbbells, createSequence, defineMotion, derivePose, limitTravel } from '../../authoring';
import { ELBOWS_AT_SIDES, UNDERHAND_CURL_BOTTOM, UNDERHAND_CURL_TOP } from './shared/standing-curl';

const overhandTop = derivePose(UNDERHAND_CURL_TOP, { arms: { supination: -80 } });

const overhandBottom = derivePose(UNDERHAND_CURL_BOTTOM, {
  arms: { flexion: 8, rotation: 0, elbow: 14, supination: -80 },
});

export default defineMotion({
  timeline: createSequence(UNDERHAND_CURL_BOTTOM, [
    { to: UNDERHAND_CURL_TOP, seconds: 1, pauseSeconds: 0.1, breath: 'exhale' },
    { to: overhandTop, seconds: 0.7, pauseSeconds: 0.1, isPeak: true },
    { to: overhandBottom, seconds: 1.9, breath: 'inhale' },
    { to: UNDERHAND_CURL_BOTTOM, seconds: 0.7, pauseSeconds: 0.15 },
  ]),
  gear: [createDumbbells()],
  primaryMuscles: ['biceps', 'forearms'],
  secondaryMuscles: ['brachialis'],
  cameras: [
    { azimuth: 22, elevation: 5 },
    { azimuth: -58, elevation: 5 },
  ],
  contacts: ['foot'],
  rules: [ELBOWS_AT_SIDES, limitTravel('supination', [150, 190])],
});
