import { bendKnees, createDumbbells, createRep, defineMotion } from '../../authoring';
import { createLockout, createPullPosition, OVERHAND_GRIP, SOFT_KNEES_RULE, STRAIGHT_ARMS_RULE } from './shared/pull';

const top = createLockout({
  arms: { ...OVERHAND_GRIP, target: [0.18, 0.8, 0.135] },
  goals: { 'pelvis.y': bendKnees(8) },
});
const midway = createPullPosition(top, { grip: [0.18, 0.66, 0.09], hipZ: -0.16, kneeFlexion: 20 });
const bottom = createPullPosition(top, { grip: [0.18, 0.42, 0.075], hipZ: -0.26, kneeFlexion: 25 });

export default defineMotion({
  timeline: createRep(top, bottom, { firstPhase: 'eccentric', via: [midway], concentricSeconds: 1.2 }),
  gear: [createDumbbells()],
  primaryMuscles: ['hamstrings', 'glutes'],
  secondaryMuscles: ['lowerBack'],
  cameras: [
    { azimuth: 72, elevation: 6 },
    { azimuth: 132, elevation: 10 },
  ],
  contacts: ['foot'],
  rules: [STRAIGHT_ARMS_RULE, SOFT_KNEES_RULE],
});
