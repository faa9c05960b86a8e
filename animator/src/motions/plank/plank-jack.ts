import { createSequence, defineMotion, derivePose, limitTravel, restPart } from '../../authoring';
import { createClearanceMeasure } from './shared/measures';
import { STACKED_HIGH_PLANK } from './shared/poses';
import { SHOULDERS_OVER_WRISTS } from './shared/rules';

const together = derivePose(STACKED_HIGH_PLANK, { legs: { flexion: 8, abduction: -2, knee: 9 } });
const apart = derivePose(together, { legs: { abduction: 20 } });

const hopping = derivePose(together, {
  legs: { flexion: 6, abduction: 9, knee: 12, ankle: -8, toeBend: 25 },
  goals: { 'pelvis.y': restPart('foot', 0.06) },
});

const HOP = { via: [hopping], seconds: 0.4, pauseSeconds: 0.1 };

export default defineMotion({
  timeline: createSequence(together, [
    { ...HOP, to: apart, breath: 'exhale' },
    { ...HOP, to: together },
    { ...HOP, to: apart, breath: 'inhale' },
    { ...HOP, to: together },
  ]),
  primaryMuscles: ['obliques', 'abs', 'abductors'],
  secondaryMuscles: ['frontDelts', 'calves'],
  cameras: [
    { azimuth: 108, elevation: 16 },
    { azimuth: -42, elevation: 34 },
  ],
  contacts: ['hand'],
  isBallistic: true,
  rules: [
    SHOULDERS_OVER_WRISTS,
    limitTravel('hipAbduction', [18, 30]),
    limitTravel(createClearanceMeasure('pelvis'), [0, 0.05]),
  ],
  thumbnail: { cameraIndex: 1 },
});
