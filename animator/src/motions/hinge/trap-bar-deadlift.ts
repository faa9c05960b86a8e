import { createRep, defineMotion, reachRange } from '../../authoring';
import { createTrapBar, TRAP_BAR_HANDLES } from '../../gear/trap-bar';
import {
  createLockout,
  createPullPosition,
  LOAD_OVER_FEET_RULE,
  NEUTRAL_GRIP,
  STRAIGHT_ARMS_RULE,
} from './shared/pull';

const { halfWidth, floorHeight } = TRAP_BAR_HANDLES;

const lockout = createLockout({
  arms: { ...NEUTRAL_GRIP, target: [halfWidth, 0.8, -0.01] },
  legs: { target: [0.16, 0, 0.075], toeOut: 10 },
});
const midway = createPullPosition(lockout, { grip: [halfWidth, 0.6, 0], hipZ: -0.2, kneeFlexion: 54, pitch: 36 });
const barOnFloor = createPullPosition(lockout, { grip: [halfWidth, floorHeight, 0], hipZ: -0.3, kneeFlexion: 94 });

export default defineMotion({
  timeline: createRep(barOnFloor, lockout, { firstPhase: 'concentric', via: [midway], concentricSeconds: 1.2 }),
  gear: [createTrapBar()],
  primaryMuscles: ['quads', 'glutes'],
  secondaryMuscles: ['hamstrings', 'lowerBack', 'traps'],
  cameras: [
    { azimuth: 25, elevation: 16 },
    { azimuth: -62, elevation: 22 },
  ],
  contacts: ['foot'],
  rules: [STRAIGHT_ARMS_RULE, LOAD_OVER_FEET_RULE, reachRange('kneeFlexion', [85, 110])],
  thumbnail: { pose: 'start', cameraIndex: 0 },
});
