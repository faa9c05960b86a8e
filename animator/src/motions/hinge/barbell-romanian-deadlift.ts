import { bendKnees, createBarbell, createRep, defineMotion, derivePose } from '../../authoring';
import { BARBELL_LOCKOUT, GRIP_HALF_WIDTH } from './shared/barbell-pull';
import { createPullPosition, LOAD_OVER_FEET_RULE, SOFT_KNEES_RULE, STRAIGHT_ARMS_RULE } from './shared/pull';

const top = derivePose(BARBELL_LOCKOUT, { goals: { 'pelvis.y': bendKnees(10) } });
const barAtThighs = createPullPosition(top, { grip: [GRIP_HALF_WIDTH, 0.66, 0.04], hipZ: -0.16, kneeFlexion: 20 });
const bottom = createPullPosition(top, { grip: [GRIP_HALF_WIDTH, 0.43, 0.025], hipZ: -0.26, kneeFlexion: 25 });

export default defineMotion({
  timeline: createRep(top, bottom, { firstPhase: 'eccentric', via: [barAtThighs], concentricSeconds: 1.2 }),
  gear: [createBarbell()],
  primaryMuscles: ['hamstrings', 'glutes'],
  secondaryMuscles: ['lowerBack'],
  cameras: [
    { azimuth: 55, elevation: 8 },
    { azimuth: 125, elevation: 10 },
  ],
  contacts: ['foot'],
  rules: [STRAIGHT_ARMS_RULE, SOFT_KNEES_RULE, LOAD_OVER_FEET_RULE],
});
