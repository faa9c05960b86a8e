import { createBarbell, createRep, defineMotion } from '../../authoring';
import { BAR_AT_KNEES, BAR_ON_FLOOR, BARBELL_LOCKOUT } from './shared/barbell-pull';
import { LOAD_OVER_FEET_RULE, STRAIGHT_ARMS_RULE } from './shared/pull';

export default defineMotion({
  timeline: createRep(BAR_ON_FLOOR, BARBELL_LOCKOUT, {
    firstPhase: 'concentric',
    via: [BAR_AT_KNEES],
    concentricSeconds: 1.3,
  }),
  gear: [createBarbell('heavy')],
  primaryMuscles: ['hamstrings', 'glutes'],
  secondaryMuscles: ['lowerBack', 'quads', 'traps', 'lats', 'abs'],
  cameras: [
    { azimuth: 42, elevation: 10 },
    { azimuth: 128, elevation: 12 },
  ],
  contacts: ['foot'],
  rules: [STRAIGHT_ARMS_RULE, LOAD_OVER_FEET_RULE],
  thumbnail: { pose: 'start' },
});
