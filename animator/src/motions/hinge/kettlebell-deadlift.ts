import { createRep, defineMotion, reachRange } from '../../authoring';
import {
  createKettlebellLockout,
  HANDLE_FLOOR_HEIGHT,
  HANDLE_GRIP_X,
  HANGING_KETTLEBELL,
} from './shared/kettlebell-pull';
import { createPullPosition, STRAIGHT_ARMS_RULE } from './shared/pull';

const lockout = createKettlebellLockout({ target: [0.25, 0, 0.075], toeOut: 16 });
const midway = createPullPosition(lockout, {
  grip: [HANDLE_GRIP_X, 0.58, 0.07],
  hipZ: -0.21,
  kneeFlexion: 40,
  pitch: 48,
});
const bellOnFloor = createPullPosition(lockout, {
  grip: [HANDLE_GRIP_X, HANDLE_FLOOR_HEIGHT, 0],
  hipZ: -0.32,
  kneeFlexion: 76,
});

export default defineMotion({
  timeline: createRep(bellOnFloor, lockout, { firstPhase: 'concentric', via: [midway], concentricSeconds: 1.2 }),
  gear: [HANGING_KETTLEBELL],
  primaryMuscles: ['hamstrings', 'glutes'],
  secondaryMuscles: ['lowerBack', 'quads'],
  cameras: [
    { azimuth: 36, elevation: 10 },
    { azimuth: 125, elevation: 6 },
  ],
  contacts: ['foot'],
  rules: [STRAIGHT_ARMS_RULE, reachRange('gripAheadOfMidFoot', [-0.06, 0.02])],
  thumbnail: { pose: 'start' },
});
