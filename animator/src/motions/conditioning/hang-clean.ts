import { createBarbell, createSequence, defineMotion, reachRange } from '../../authoring';
import { GRIP_HALF_WIDTH } from '../hinge/shared/barbell-pull';
import { CLEAN, CLEAN_LOCKOUT, createCleanPhases } from '../hinge/shared/clean';
import { EXPLOSIVE_LIFT_RULES } from '../hinge/shared/explosive-lift';
import { createPullPosition } from '../hinge/shared/pull';

const hang = createPullPosition(CLEAN_LOCKOUT, { grip: [GRIP_HALF_WIDTH, 0.57, 0.055], hipZ: -0.23, kneeFlexion: 36 });

export default defineMotion({
  ...CLEAN,
  timeline: createSequence(CLEAN_LOCKOUT, [
    { to: hang, seconds: 0.8, pauseSeconds: 0.15, breath: 'inhale' },
    ...createCleanPhases({ firstPull: [], pullSeconds: 0.5, catchKneeFlexion: 122 }),
    { to: CLEAN_LOCKOUT, seconds: 0.5, pauseSeconds: 0.3 },
  ]),
  gear: [createBarbell('medium')],
  cameras: [
    { azimuth: 50, elevation: 8 },
    { azimuth: -30, elevation: 6 },
  ],
  rules: [...EXPLOSIVE_LIFT_RULES, reachRange('kneeFlexion', [110, 135]), reachRange('armElevation', [65, 110])],
});
