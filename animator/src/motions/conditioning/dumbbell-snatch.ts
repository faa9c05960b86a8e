import {
  bendKnees,
  createDumbbells,
  createSequence,
  defineMotion,
  derivePose,
  placeLandmark,
  reachRange,
  STANDING,
  straightenElbows,
} from '../../authoring';
import { EXPLOSIVE_LIFT_RULES } from '../hinge/shared/explosive-lift';
import { OVERHAND_GRIP } from '../hinge/shared/pull';

const DUMBBELL_FLOOR_HEIGHT = 0.058;

const upright = derivePose(STANDING, {
  leftArm: { ...OVERHAND_GRIP, target: [0.13, 0.8, 0.15] },
  rightArm: { axes: 'world', abduction: 28, elbow: 12 },
  legs: { target: [0.28, 0, 0.075], toeOut: 26 },
  goals: { 'leftArm.y': straightenElbows('left') },
});

const onFloor = derivePose(upright, {
  pelvis: { y: 0.52, z: -0.205, pitch: 60 },
  spine: { flexion: 5, twist: -21 },
  neck: { flexion: -20, twist: 14 },
  leftArm: { target: [0.02, DUMBBELL_FLOOR_HEIGHT, 0.1], retraction: -20 },
  rightArm: { flexion: -25, abduction: 45 },
  goals: {
    'pelvis.y': bendKnees(110),
    'leftArm.y': straightenElbows('left'),
    'pelvis.pitch': placeLandmark('leftGrip', 'y', DUMBBELL_FLOOR_HEIGHT),
  },
});

const extension = derivePose(upright, { pelvis: { pitch: -2 }, leftArm: { shrug: 12 }, legs: { heelRaise: 22 } });

const pastKnees = derivePose(upright, {
  pelvis: { pitch: 42 },
  spine: { twist: -8 },
  neck: { flexion: -12, twist: 6 },
  leftArm: { target: [0.05, 0.5, 0.18], retraction: -8 },
  rightArm: { flexion: -12, abduction: 36 },
  goals: { 'pelvis.y': bendKnees(58), 'leftArm.y': straightenElbows('left') },
});

// Angles keep the wrist straight while the elbow turns under the dumbbell.
const highPull = derivePose(extension, {
  leftArm: { flexion: 30, abduction: 70, rotation: -70, elbow: 108, shrug: 8 },
  goals: { 'pelvis.y': bendKnees(14) },
});

const turnover = derivePose(upright, {
  pelvis: { pitch: 6 },
  leftArm: { abduction: 115, rotation: 25, elbow: 92 },
  goals: { 'pelvis.y': bendKnees(36) },
});

const overhead = derivePose(upright, { leftArm: { abduction: 174, rotation: 65, elbow: 5, supination: -25 } });

const caught = derivePose(overhead, {
  pelvis: { pitch: 14 },
  spine: { flexion: -6 },
  leftArm: { flexion: 7 },
  goals: { 'pelvis.y': bendKnees(54) },
});

const atShoulder = derivePose(upright, {
  leftArm: { target: [0.25, 1.48, 0.17], thumb: [-1, 0, -0.6], elbowDirection: [0.4, -1, 0.4] },
});
const atWaist = derivePose(upright, { leftArm: { target: [0.2, 1.12, 0.27], elbowDirection: [0.4, -0.7, -0.6] } });

export default defineMotion({
  timeline: createSequence(onFloor, [
    { to: extension, via: [pastKnees], seconds: 0.8, easing: 'accelerate', breath: 'exhale' },
    { to: caught, via: [highPull, turnover], seconds: 0.65, pauseSeconds: 0.15, easing: 'decelerate', isPeak: true },
    { to: overhead, seconds: 0.55, pauseSeconds: 0.35 },
    { to: atShoulder, seconds: 0.7, pauseSeconds: 0.1 },
    { to: onFloor, via: [atWaist, upright, pastKnees], seconds: 1.5, pauseSeconds: 0.35, breath: 'inhale' },
  ]),
  gear: [createDumbbells('left')],
  primaryMuscles: ['quads', 'glutes', 'hamstrings', 'leftFrontDelts', 'leftSideDelts'],
  secondaryMuscles: ['lowerBack', 'traps'],
  cameras: [
    { azimuth: 14, elevation: 6 },
    { azimuth: 68, elevation: 8 },
  ],
  contacts: ['foot'],
  isBallistic: true,
  rules: [...EXPLOSIVE_LIFT_RULES, reachRange('armElevation', [160, 180], 'left')],
});
