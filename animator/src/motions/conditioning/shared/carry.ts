import {
  buildCylinder,
  createMovingGear,
  createSequence,
  derivePose,
  getLandmark,
  measureClearance,
  type Gear,
  type LegTarget,
  type Part,
  type Pose,
  type Skeleton,
  type Timeline,
} from '../../../authoring';
import { addSide, SIDE_SIGNS, type Side } from '../../../body/sides';
import { clamp, lerp, smoothstep } from '../../../math/scalar';
import { createFramePhases, markPeak } from './timing';

// The camera travels with the walker: the hips stay at the origin, and the floor and the planted foot move backward.
// Time is counted in steps.

const STEP_LENGTH = 0.45;
const STEP_SECONDS = 0.6;
/** The first step leaves the standing position, and the last one closes it. */
const STEP_COUNT = 5;
const HEEL_TO_TOES = 0.223;
const LANE_HALF_LENGTH = 0.8;
const LANE_HALF_WIDTH = 0.5;

function computeDistanceWalked(time: number): number {
  if (time < 1) return (STEP_LENGTH * time ** 2) / 2;
  if (time < STEP_COUNT - 1) return STEP_LENGTH * (time - 0.5);
  return STEP_LENGTH * (STEP_COUNT - 1 - (STEP_COUNT - time) ** 2 / 2);
}

/** Rises from 0 at `start` to 1 at `peak`, and falls to 0 at `end`. */
function computePulse(start: number, peak: number, end: number, time: number): number {
  return smoothstep(start, peak, time) - smoothstep(peak, end, time);
}

function placeFoot(side: Side, time: number, speed: number): Partial<LegTarget> {
  const firstStepIndex = side === 'left' ? 0 : 1;
  const stepIndex = firstStepIndex + 2 * Math.floor((time - firstStepIndex + 0.5) / 2);
  const stepTime = time - stepIndex;
  const fromZ = STEP_LENGTH * clamp(stepIndex - 1, 0, STEP_COUNT - 1);
  const toZ = STEP_LENGTH * clamp(stepIndex + 1, 0, STEP_COUNT - 1);
  const z = lerp(fromZ, toZ, smoothstep(0.15, 1, stepTime)) - computeDistanceWalked(time);
  return {
    target: [0.11 * SIDE_SIGNS[side], 0.045 * computePulse(0.1, 0.4, 1, stepTime), 0.075 + z],
    heelRaise: speed * (38 * computePulse(-0.45, 0.3, 0.85, stepTime) - 13 * computePulse(0.6, 1, 1.25, stepTime)),
    toeOut: 4,
  };
}

function createWalkingPose(standing: Pose, time: number, freeSide?: Side): Pose {
  const speed = smoothstep(0, 1, Math.min(time, STEP_COUNT - time));
  const strideAngle = Math.PI * time;
  const pose = derivePose(standing, {
    pelvis: {
      x: -0.02 * speed * Math.sin(strideAngle),
      y: 0.942 - 0.03 * speed * Math.cos(strideAngle) ** 2,
      z: -0.03,
    },
    leftLeg: placeFoot('left', time, speed),
    rightLeg: placeFoot('right', time, speed),
  });
  if (!freeSide) return pose;
  return derivePose(pose, {
    [addSide(freeSide, 'arm')]: { flexion: 14 * SIDE_SIGNS[freeSide] * speed * Math.cos(strideAngle) },
  });
}

/** Lifts the load from the floor, walks and sets it down. The arm on `freeSide` swings. */
export function createCarry(squatting: Pose, standing: Pose, freeSide?: Side): Timeline {
  const start = derivePose(squatting, { legs: placeFoot('left', 0, 0) });
  const walkingPhases = createFramePhases(STEP_COUNT * STEP_SECONDS, (progress) =>
    createWalkingPose(standing, progress * STEP_COUNT, freeSide),
  );
  return createSequence(start, [
    { to: createWalkingPose(standing, 0, freeSide), seconds: 1.2, pauseSeconds: 0.2, breath: 'exhale' },
    ...markPeak(walkingPhases, 2 / STEP_COUNT),
    { to: start, seconds: 1.2, pauseSeconds: 0.3, breath: 'inhale' },
  ]);
}

/** Where the toes of the planted foot lie, or will lie once it has rolled down from its heel. */
function findFootprintZ(skeleton: Skeleton): number {
  const side = measureClearance(skeleton, 'leftFoot') < measureClearance(skeleton, 'rightFoot') ? 'left' : 'right';
  const heel = getLandmark(skeleton, addSide(side, 'heel'));
  const toes = getLandmark(skeleton, addSide(side, 'toes'));
  return heel.y < toes.y ? heel.z + HEEL_TO_TOES : toes.z;
}

/** Markers shrink toward the ends of the lane, so that none appears suddenly. */
function buildMarkerPair(z: number): Part[] {
  const scale = smoothstep(LANE_HALF_LENGTH, LANE_HALF_LENGTH - 0.2, Math.abs(z));
  if (scale < 0.1) return [];
  return [LANE_HALF_WIDTH, -LANE_HALF_WIDTH].map((x) =>
    buildCylinder([x, 0, z], [x, 0.015 * scale, z], 0.05 * scale, { name: 'floor marker', material: 'ball' }),
  );
}

/** Floor markers one step apart. They move with the planted foot, which shows that the walker advances. */
export function createWalkingLane(): Gear {
  return createMovingGear((skeleton) => {
    const footprintZ = findFootprintZ(skeleton);
    return [-3, -2, -1, 0, 1, 2].flatMap((index) => buildMarkerPair(footprintZ + index * STEP_LENGTH));
  });
}
