import {
  bendKnees,
  buildSphere,
  createMovingGear,
  createSequence,
  defineMotion,
  derivePose,
  getBoneDirection,
  getLandmark,
  keepOverMidFoot,
  keepWithin,
  MEDICINE_BALL_RADIUS,
  offsetPoint,
  placeLandmark,
  reachRange,
  STANDING,
  toVector,
  type Part,
  type Skeleton,
  type Triple,
} from '../../authoring';
import { clamp } from '../../math/scalar';

const BALL_ON_FLOOR: Triple = [0, MEDICINE_BALL_RADIUS, 0.28];
/** The ball's centre lies this far beyond the palms, under the fingers. */
const BALL_OFFSET = 0.04;
const PALM_X = Math.sqrt(MEDICINE_BALL_RADIUS ** 2 - BALL_OFFSET ** 2);
/** The share of the follow-through after which the ball is on the floor. */
const IMPACT_WEIGHT = 0.65;

const atChest = derivePose(STANDING, {
  arms: { anchor: 'shoulder', target: [PALM_X, -0.22, 0.38], palm: 'inward', elbowDirection: [0.25, -1, 0] },
  legs: { target: [0.28, 0, 0.075], toeOut: 22 },
  goals: { 'pelvis.y': bendKnees(16) },
});

const atForehead = derivePose(atChest, {
  arms: { target: [PALM_X, 0.3, 0.42], elbowDirection: [0.7, -0.6, 0.4] },
  legs: { heelRaise: 8 },
});

const overhead = derivePose(atChest, {
  pelvis: { pitch: 0 },
  spine: { flexion: -4 },
  arms: { target: [PALM_X, 0.62, 0.06], elbowDirection: [0.8, 0, 0.8] },
  legs: { heelRaise: 28 },
  goals: { 'pelvis.y': bendKnees(8), 'pelvis.z': keepOverMidFoot('centerOfMass', 0.05) },
});

const throwing = derivePose(atChest, {
  pelvis: { pitch: 20 },
  spine: { flexion: 8 },
  arms: { target: [PALM_X, -0.03, 0.58] },
  goals: { 'pelvis.y': bendKnees(36) },
});

const release = derivePose(throwing, {
  pelvis: { pitch: 38 },
  spine: { flexion: 10 },
  arms: { target: [PALM_X, -0.48, 0.3], elbowDirection: [0.2, -1, -0.4] },
  goals: { 'pelvis.y': bendKnees(60) },
});

const followThrough = derivePose(release, {
  pelvis: { y: 0.7, pitch: 52 },
  neck: { flexion: -8 },
  arms: { target: [0.13, -0.58, 0], hand: 'flat' },
  goals: { 'pelvis.y': bendKnees(78) },
});

const pickUp = derivePose(release, {
  pelvis: { y: 0.56, pitch: 53 },
  spine: { flexion: 12 },
  neck: { flexion: -14 },
  arms: { target: [PALM_X, -0.61, 0.05], retraction: -16 },
  goals: {
    'pelvis.y': placeLandmark('palm', 'y', MEDICINE_BALL_RADIUS + BALL_OFFSET),
    'arms.z': placeLandmark('palm', 'z', BALL_ON_FLOOR[2] - 0.01),
  },
});

/** The hands' shape times the throw: the ball falls while they open, and lies still until they have closed again. */
function buildBall(skeleton: Skeleton): Part[] {
  const { from, to, weight } = skeleton.arms.left.hand;
  const options = { name: 'medicine ball', material: 'upholstery' } as const;
  if (from === 'flat') return [buildSphere(BALL_ON_FLOOR, MEDICINE_BALL_RADIUS, options)];
  const fingerDirection = getBoneDirection(skeleton, 'hand', [0, -1, 0]).setX(0).normalize();
  const heldCenter = offsetPoint(getLandmark(skeleton, 'palm'), fingerDirection, BALL_OFFSET);
  if (to === 'flat') {
    const center = heldCenter.lerp(toVector(BALL_ON_FLOOR), clamp(weight / IMPACT_WEIGHT));
    return [buildSphere(center, MEDICINE_BALL_RADIUS, options)];
  }
  return [buildSphere(heldCenter, MEDICINE_BALL_RADIUS, { ...options, mass: 4 })];
}

export default defineMotion({
  timeline: createSequence(atChest, [
    { to: overhead, via: [atForehead], seconds: 0.75, pauseSeconds: 0.07, breath: 'inhale' },
    { to: release, via: [atForehead, throwing], seconds: 0.5, easing: 'accelerate', breath: 'exhale' },
    { to: followThrough, seconds: 0.2, pauseSeconds: 0.2, easing: 'decelerate' },
    { to: pickUp, seconds: 0.5, pauseSeconds: 0.1 },
    { to: atChest, seconds: 1, pauseSeconds: 0.15 },
  ]),
  gear: [createMovingGear(buildBall)],
  primaryMuscles: ['abs', 'lats'],
  secondaryMuscles: ['frontDelts', 'quads'],
  cameras: [
    { azimuth: 30, elevation: 8 },
    { azimuth: 96, elevation: 6 },
  ],
  contacts: ['foot'],
  isBallistic: true,
  rules: [
    reachRange('armElevation', [150, 180]),
    reachRange('kneeFlexion', [85, 130]),
    keepWithin('spineFlexion', [-8, 12]),
  ],
  thumbnail: { cameraIndex: 0 },
});
