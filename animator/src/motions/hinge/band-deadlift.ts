import { createBand, createRep, defineMotion } from '../../authoring';
import {
  createLockout,
  createPullPosition,
  LOAD_OVER_FEET_RULE,
  NEUTRAL_GRIP,
  STRAIGHT_ARMS_RULE,
} from './shared/pull';

const lockout = createLockout({ arms: { ...NEUTRAL_GRIP, target: [0.26, 0.8, 0.02] } });
const midway = createPullPosition(lockout, { grip: [0.255, 0.6, 0.05], hipZ: -0.2, kneeFlexion: 36 });
const bottom = createPullPosition(lockout, { grip: [0.25, 0.34, 0.07], hipZ: -0.29, kneeFlexion: 62 });

export default defineMotion({
  timeline: createRep(bottom, lockout, { firstPhase: 'concentric', via: [midway], concentricSeconds: 1.1 }),
  gear: [createBand(['leftGrip', [0.19, 0.01, 0], [-0.19, 0.01, 0], 'rightGrip'])],
  primaryMuscles: ['hamstrings', 'glutes'],
  secondaryMuscles: ['lowerBack'],
  cameras: [
    { azimuth: 50, elevation: 10 },
    { azimuth: 122, elevation: 8 },
  ],
  contacts: ['foot'],
  rules: [STRAIGHT_ARMS_RULE, LOAD_OVER_FEET_RULE],
  thumbnail: { pose: 'middle' },
});
