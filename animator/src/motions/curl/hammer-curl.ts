import { createDumbbells, createRep, defineMotion, derivePose, STANDING } from '../../authoring';
import { NEUTRAL_GRIP } from './shared/grip-rules';
import { ELBOWS_AT_SIDES } from './shared/standing-curl';

const bottom = derivePose(STANDING, { arms: { flexion: 1, abduction: 11, elbow: 10, hand: 'grip', retraction: 3 } });

const top = derivePose(bottom, { arms: { flexion: 7, abduction: 8, elbow: 128 } });

export default defineMotion({
  timeline: createRep(bottom, top, { firstPhase: 'concentric' }),
  gear: [createDumbbells()],
  primaryMuscles: ['biceps', 'brachialis'],
  secondaryMuscles: ['forearms'],
  cameras: [
    { azimuth: -35, elevation: 5 },
    { azimuth: 75, elevation: 5 },
  ],
  contacts: ['foot'],
  rules: [ELBOWS_AT_SIDES, NEUTRAL_GRIP],
  thumbnail: { pose: 'middle' },
});
