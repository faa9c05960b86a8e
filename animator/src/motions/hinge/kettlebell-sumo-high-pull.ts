import { createSequence, defineMotion, derivePose, reachRange } from '../../authoring';
import { LATE_ARM_PULL_RULE } from './shared/explosive-lift';
import {
  createKettlebellLockout,
  HANDLE_FLOOR_HEIGHT,
  HANDLE_GRIP_X,
  HANGING_KETTLEBELL,
} from './shared/kettlebell-pull';
import { createPullPosition } from './shared/pull';

const lockout = createKettlebellLockout({ target: [0.38, 0, 0.065], toeOut: 32 });
const bellOnFloor = createPullPosition(lockout, {
  grip: [HANDLE_GRIP_X, HANDLE_FLOOR_HEIGHT, 0.05],
  hipZ: -0.26,
  kneeFlexion: 100,
});
const bellAtChest = derivePose(lockout, {
  arms: {
    target: [HANDLE_GRIP_X, 1.27, 0.21],
    thumb: [-1, 0.35, 0.3],
    elbowDirection: [1, 0.65, -0.05],
    retraction: 0,
    shrug: 6,
  },
});

export default defineMotion({
  timeline: createSequence(bellOnFloor, [
    { to: bellAtChest, via: [lockout], seconds: 1.2, pauseSeconds: 0.1, breath: 'exhale' },
    { to: bellOnFloor, via: [lockout], seconds: 1.8, pauseSeconds: 0.25, breath: 'inhale' },
  ]),
  gear: [HANGING_KETTLEBELL],
  primaryMuscles: ['quads', 'glutes', 'sideDelts', 'traps'],
  secondaryMuscles: ['hamstrings', 'lowerBack'],
  cameras: [
    { azimuth: 16, elevation: 8 },
    { azimuth: -62, elevation: 8 },
  ],
  contacts: ['foot'],
  isBallistic: true,
  rules: [reachRange('armElevation', [75, 110]), reachRange('hipAbduction', [25, 55]), LATE_ARM_PULL_RULE],
  thumbnail: { cameraIndex: 0 },
});
