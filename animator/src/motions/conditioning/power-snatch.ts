import {
  BARBELL_FLOOR_HEIGHT,
  bendKnees,
  createBarbell,
  createSequence,
  defineMotion,
  derivePose,
  keepWithin,
  reachRange,
  straightenElbows,
} from '../../authoring';
import { createFullExtension, EXPLOSIVE_LIFT_RULES } from '../hinge/shared/explosive-lift';
import { createLockout, createPullPosition, OVERHAND_GRIP } from '../hinge/shared/pull';

const GRIP_X = 0.41;

const lockout = createLockout({
  arms: { ...OVERHAND_GRIP, target: [GRIP_X, 0.85, 0.09] },
  legs: { target: [0.21, 0, 0.075], toeOut: 25 },
});
const barOnFloor = createPullPosition(lockout, {
  grip: [GRIP_X, BARBELL_FLOOR_HEIGHT, 0.09],
  hipZ: -0.245,
  kneeFlexion: 98,
});
const barAtKnees = createPullPosition(lockout, { grip: [GRIP_X, 0.5, 0.075], hipZ: -0.29, kneeFlexion: 50, pitch: 60 });
const barAtHips = createPullPosition(lockout, { grip: [GRIP_X, 0.77, 0.08], hipZ: -0.12, kneeFlexion: 34 });
const extension = createFullExtension(lockout);

const highPull = derivePose(extension, {
  arms: { target: [GRIP_X, 1.32, 0.16], elbowDirection: [1, 0.45, -0.6] },
  legs: { heelRaise: 18 },
  goals: { 'pelvis.y': bendKnees(10) },
});

const turnover = derivePose(lockout, {
  pelvis: { z: -0.07, pitch: 2 },
  arms: { target: [GRIP_X, 1.7, 0.17], elbowDirection: [1, -0.4, -0.2] },
  goals: { 'pelvis.y': bendKnees(30) },
});

const overhead = derivePose(lockout, {
  arms: { target: [GRIP_X, 2.05, -0.04], elbowDirection: [1, -0.3, 0.3], wrist: -12 },
  goals: { 'arms.y': straightenElbows() },
});

const caught = derivePose(overhead, {
  pelvis: { z: -0.15, pitch: 20 },
  spine: { flexion: -8 },
  neck: { flexion: -6 },
  goals: { 'pelvis.y': bendKnees(72) },
});

const pastFace = derivePose(turnover, { pelvis: { z: -0.04, pitch: 0 }, goals: { 'pelvis.y': bendKnees(8) } });
const pastChest = derivePose(pastFace, { arms: { target: [GRIP_X, 1.2, 0.18], elbowDirection: [1, 0.2, -0.7] } });

export default defineMotion({
  timeline: createSequence(barOnFloor, [
    { to: extension, via: [barAtKnees, barAtHips], seconds: 1, easing: 'accelerate' },
    { to: caught, via: [highPull, turnover], seconds: 0.6, pauseSeconds: 0.35, easing: 'decelerate', isPeak: true },
    { to: overhead, seconds: 0.7, pauseSeconds: 0.35, breath: 'exhale' },
    { to: barAtHips, via: [pastFace, pastChest, lockout], seconds: 1.2, pauseSeconds: 0.1 },
    { to: barOnFloor, via: [barAtKnees], seconds: 0.9, pauseSeconds: 0.4, breath: 'inhale' },
  ]),
  gear: [createBarbell('heavy')],
  primaryMuscles: ['quads', 'glutes', 'hamstrings', 'traps'],
  secondaryMuscles: ['lowerBack', 'frontDelts', 'sideDelts'],
  cameras: [
    { azimuth: 20, elevation: 6 },
    { azimuth: -50, elevation: 8 },
  ],
  contacts: ['foot'],
  isBallistic: true,
  rules: [...EXPLOSIVE_LIFT_RULES, reachRange('armElevation', [140, 180]), keepWithin('hipAboveKnee', [0.04, 1])],
});
