import {
  bendElbows,
  bendKnees,
  buildSphere,
  createMovingGear,
  createSequence,
  createWall,
  defineMotion,
  derivePose,
  getLandmark,
  keepWithin,
  MEDICINE_BALL_RADIUS,
  STANDING,
  straightenElbows,
  type Part,
  type Skeleton,
  type Triple,
} from '../../authoring';
import { clamp, lerp } from '../../math/scalar';
import { SHOULDER_ABOVE_ELBOW } from './shared/measures';

const WALL_Z = 1.4;
/** How far each palm moves outward between the release and the ball's impact. */
const FOLLOW_THROUGH_SPREAD = 0.06;
const FLIGHT_RISE = 0.12;

const ready = derivePose(STANDING, {
  pelvis: { pitch: 9 },
  neck: { flexion: -5 },
  arms: {
    anchor: 'shoulder',
    target: [MEDICINE_BALL_RADIUS, -0.1, 0.28],
    palm: [-1, 0, 0.2],
    fingers: [0.1, 0.8, 0.7],
    hand: 'relaxed',
    elbowDirection: [0.7, -1, -0.3],
    retraction: 5,
  },
  legs: { target: [0.2, 0, 0.075], toeOut: 10 },
  goals: { 'pelvis.y': bendKnees(30) },
});

const release = derivePose(ready, {
  arms: { target: [MEDICINE_BALL_RADIUS, -0.06, 0.58], palm: [-1, 0, 0.2], fingers: [0.2, 0.4, 1], retraction: -5 },
  goals: { 'pelvis.y': bendKnees(18), 'arms.z': bendElbows(35) },
});

const followThrough = derivePose(release, {
  arms: {
    target: [MEDICINE_BALL_RADIUS + FOLLOW_THROUGH_SPREAD, -0.02, 0.6],
    palm: [-0.5, -0.5, 0.7],
    fingers: [0.2, 0.8, 0.7],
    retraction: -10,
  },
  goals: { 'pelvis.y': bendKnees(16), 'arms.z': straightenElbows() },
});

/** Gear sees only the skeleton, so the spread of the palms stands for the time since the release. */
function buildThrownBall(skeleton: Skeleton): Part[] {
  const { x, y, z } = getLandmark(skeleton, 'leftPalm');
  const flightProgress = clamp((x - MEDICINE_BALL_RADIUS) / FOLLOW_THROUGH_SPREAD);
  // The apex of the parabola is at the wall, so the rebound retraces it.
  const center: Triple = [
    0,
    y + FLIGHT_RISE * (1 - (1 - flightProgress) ** 2),
    lerp(z, WALL_Z - MEDICINE_BALL_RADIUS, flightProgress),
  ];
  const isHeld = flightProgress < 0.01;
  return [
    buildSphere(center, MEDICINE_BALL_RADIUS, { name: 'medicine ball', material: 'upholstery', mass: isHeld ? 4 : 0 }),
  ];
}

export default defineMotion({
  timeline: createSequence(ready, [
    { to: release, seconds: 0.27, easing: 'accelerate', breath: 'exhale' },
    { to: followThrough, seconds: 0.27, easing: 'linear', isPeak: true },
    { to: release, seconds: 0.37, easing: 'linear' },
    { to: ready, seconds: 0.5, pauseSeconds: 1.1, easing: 'decelerate', breath: 'inhale' },
  ]),
  gear: [createWall({ x: 0.2, z: WALL_Z, yaw: 180 }), createMovingGear(buildThrownBall)],
  primaryMuscles: ['chest'],
  secondaryMuscles: ['triceps', 'frontDelts', 'abs'],
  cameras: [
    { azimuth: 122, elevation: 8 },
    { azimuth: -76, elevation: 8 },
  ],
  contacts: ['foot'],
  isBallistic: true,
  rules: [keepWithin('kneeFlexion', [10, 40]), keepWithin(SHOULDER_ABOVE_ELBOW, [0, 0.3])],
  thumbnail: { pose: 'middle', cameraIndex: 1 },
});
