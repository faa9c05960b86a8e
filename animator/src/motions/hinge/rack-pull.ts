import { createBarbell, createRack, createRep, defineMotion, keepWithin } from '../../authoring';
import { BARBELL_LOCKOUT, GRIP_HALF_WIDTH } from './shared/barbell-pull';
import { createPullPosition, LOAD_OVER_FEET_RULE, STRAIGHT_ARMS_RULE } from './shared/pull';

const BAR_HEIGHT = 0.45;
/** The radii of the bar and of a pin. */
const BAR_ABOVE_PINS = 0.028;

const barOnPins = createPullPosition(BARBELL_LOCKOUT, {
  grip: [GRIP_HALF_WIDTH, BAR_HEIGHT, 0.035],
  hipZ: -0.28,
  kneeFlexion: 42,
});
const barAtThighs = createPullPosition(BARBELL_LOCKOUT, {
  grip: [GRIP_HALF_WIDTH, 0.66, 0.05],
  hipZ: -0.17,
  kneeFlexion: 27,
});

export default defineMotion({
  timeline: createRep(barOnPins, BARBELL_LOCKOUT, { firstPhase: 'concentric', via: [barAtThighs] }),
  gear: [createBarbell('heavy'), createRack({ z: -0.22, pinHeight: BAR_HEIGHT - BAR_ABOVE_PINS })],
  primaryMuscles: ['lowerBack', 'traps', 'midBack', 'glutes'],
  secondaryMuscles: ['lats', 'hamstrings'],
  cameras: [
    { azimuth: 42, elevation: 12 },
    { azimuth: 152, elevation: 18 },
  ],
  contacts: ['foot'],
  rules: [STRAIGHT_ARMS_RULE, LOAD_OVER_FEET_RULE, keepWithin('kneeFlexion', [0, 50])],
  thumbnail: { pose: 'start' },
});
