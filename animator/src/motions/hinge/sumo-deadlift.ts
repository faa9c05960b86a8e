import { BARBELL_FLOOR_HEIGHT, createBarbell, createRep, defineMotion, reachRange } from '../../authoring';
import { createLockout, createPullPosition, OVERHAND_GRIP, STRAIGHT_ARMS_RULE } from './shared/pull';

const lockout = createLockout({
  arms: { ...OVERHAND_GRIP, target: [0.18, 0.8, 0.1] },
  legs: { target: [0.47, 0, 0.06], toeOut: 38 },
});
const barAtKnees = createPullPosition(lockout, { grip: [0.18, 0.5, 0.055], hipZ: -0.2, kneeFlexion: 48, pitch: 44 });
const barOnFloor = createPullPosition(lockout, {
  grip: [0.18, BARBELL_FLOOR_HEIGHT, 0.045],
  hipZ: -0.28,
  kneeFlexion: 88,
});

export default defineMotion({
  timeline: createRep(barOnFloor, lockout, { firstPhase: 'concentric', via: [barAtKnees], concentricSeconds: 1.2 }),
  gear: [createBarbell('heavy')],
  primaryMuscles: ['glutes'],
  secondaryMuscles: ['quads', 'hamstrings', 'adductors', 'lowerBack'],
  cameras: [
    { azimuth: 24, elevation: 8 },
    { azimuth: 135, elevation: 12 },
  ],
  contacts: ['foot'],
  rules: [STRAIGHT_ARMS_RULE, reachRange('hipAbduction', [30, 55])],
  thumbnail: { pose: 'start', cameraIndex: 0 },
});
