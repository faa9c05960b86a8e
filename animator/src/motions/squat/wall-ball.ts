import {
  bendElbows,
  buildBox,
  buildSphere,
  createFixedGear,
  createMovingGear,
  createSequence,
  defineMotion,
  derivePose,
  getLandmark,
  MEDICINE_BALL_RADIUS,
  type Part,
  type Skeleton,
  type Triple,
} from '../../authoring';
import { clamp, lerp } from '../../math/scalar';
import { createFrontLoadedBottom, SQUAT_STANCE } from './shared/squats';
import { THRUSTER_DEFAULTS } from './shared/thrusters';

const WALL_Z = 0.75;
const WALL_HEIGHT = 2.85;
const IMPACT_HEIGHT = 2.6;
const NECK_FLEXION = { release: -18, impact: -36 };

const wall = buildBox([0, WALL_HEIGHT / 2, WALL_Z + 0.03], [1.1, WALL_HEIGHT, 0.06], {
  name: 'wall',
  material: 'wall',
});

/** Gear sees only the skeleton. The eyes track the ball, so the neck's extension gives the ball's rise, from 0 to 1. */
function buildBall(skeleton: Skeleton): Part[] {
  const rise = clamp((skeleton.neck.flexion - NECK_FLEXION.release) / (NECK_FLEXION.impact - NECK_FLEXION.release));
  // The inverse of the `decelerate` easing, so that the horizontal speed is constant.
  const flightProgress = Math.asin(rise) / (Math.PI / 2);
  const { y, z } = getLandmark(skeleton, 'palm');
  const center: Triple = [0, lerp(y, IMPACT_HEIGHT, rise), lerp(z, WALL_Z - MEDICINE_BALL_RADIUS, flightProgress)];
  const carriedMass = rise > 0 ? 0 : 4;
  return [
    buildSphere(center, MEDICINE_BALL_RADIUS, { name: 'medicine ball', material: 'upholstery', mass: carriedMass }),
  ];
}

const standing = derivePose(SQUAT_STANCE, {
  neck: { flexion: -8 },
  arms: {
    anchor: 'shoulder',
    axes: 'chest',
    target: [MEDICINE_BALL_RADIUS, 0.01, 0.26],
    palm: 'inward',
    elbowDirection: [0.25, -1, 0.3],
  },
});

const bottom = derivePose(createFrontLoadedBottom(standing), { arms: { target: [MEDICINE_BALL_RADIUS, 0.11, 0.235] } });

const drive = derivePose(standing, {
  pelvis: { y: 0.86, pitch: 8 },
  arms: { target: [MEDICINE_BALL_RADIUS, 0.13, 0.27] },
});

const release = derivePose(standing, {
  neck: { flexion: NECK_FLEXION.release },
  arms: { target: [MEDICINE_BALL_RADIUS, 0.48, 0.29], elbowDirection: [0.4, -0.6, 1] },
  legs: { heelRaise: 12 },
});

const followThrough = derivePose(release, {
  neck: { flexion: NECK_FLEXION.impact },
  legs: { heelRaise: 22 },
  goals: { 'arms.y': bendElbows(15) },
});

export default defineMotion({
  ...THRUSTER_DEFAULTS,
  timeline: createSequence(bottom, [
    { to: release, via: [drive], seconds: 0.7, easing: 'accelerate', breath: 'exhale' },
    { to: followThrough, seconds: 0.37, easing: 'decelerate', isPeak: true },
    { to: release, seconds: 0.37, easing: 'accelerate' },
    { to: bottom, via: [drive], seconds: 1, pauseSeconds: 0.2, easing: 'decelerate', breath: 'inhale' },
  ]),
  gear: [createMovingGear(buildBall), createFixedGear([wall])],
  cameras: [
    { azimuth: 88, elevation: 4 },
    { azimuth: -128, elevation: 6 },
  ],
  thumbnail: { pose: 'start', cameraIndex: 0 },
});
