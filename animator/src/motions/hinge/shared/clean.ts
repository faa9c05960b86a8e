import {
  bendKnees,
  createBarbell,
  derivePose,
  keepOverMidFoot,
  type MotionDefinition,
  type Phase,
  type Pose,
  type PoseChanges,
  STANDING,
} from '../../../authoring';
import { BARBELL_ON_SHOULDERS, HIGH_ELBOW_RACK } from '../../squat/shared/arm-poses';
import { BARBELL_LOCKOUT, GRIP_HALF_WIDTH } from './barbell-pull';
import { createFullExtension } from './explosive-lift';
import { createPullPosition } from './pull';

/** Wider than a deadlift's, to leave room for the squat in the catch. */
export const CLEAN_STANCE: PoseChanges = { legs: { target: [0.19, 0, 0.075], toeOut: 16 } };
export const CLEAN_LOCKOUT = derivePose(BARBELL_LOCKOUT, CLEAN_STANCE);

const barAtThighs = createPullPosition(CLEAN_LOCKOUT, {
  grip: [GRIP_HALF_WIDTH, 0.7, 0.085],
  hipZ: -0.14,
  kneeFlexion: 34,
});
const extension = createFullExtension(CLEAN_LOCKOUT);

const highPull = derivePose(extension, {
  arms: { target: [GRIP_HALF_WIDTH, 1.15, 0.15], elbowDirection: [1, 0.3, -0.6] },
  legs: { heelRaise: 16 },
  goals: { 'pelvis.y': bendKnees(18) },
});

const turnover = derivePose(CLEAN_LOCKOUT, {
  pelvis: { z: -0.11, pitch: 4 },
  arms: { target: [GRIP_HALF_WIDTH, 1.3, 0.15], elbowDirection: [0.9, -1, 0], wrist: -15 },
  goals: { 'pelvis.y': bendKnees(48) },
});

const elbowsLowered = derivePose(
  STANDING,
  CLEAN_STANCE,
  { arms: BARBELL_ON_SHOULDERS },
  {
    spine: { flexion: -4 },
    arms: { target: [GRIP_HALF_WIDTH, 0, 0] },
    goals: { 'pelvis.z': keepOverMidFoot('frontRack', 0.04) },
  },
);

const racked = derivePose(elbowsLowered, {
  arms: { ...HIGH_ELBOW_RACK, target: [GRIP_HALF_WIDTH, 0, 0] },
});

const unracking = derivePose(CLEAN_LOCKOUT, {
  arms: { target: [GRIP_HALF_WIDTH, 1.3, 0.22], elbowDirection: [0.85, -0.9, -0.2] },
  goals: { 'pelvis.y': bendKnees(10) },
});

interface CleanOptions {
  /** The poses that the bar passes before it reaches mid-thigh. */
  firstPull: Pose[];
  pullSeconds: number;
  catchKneeFlexion: number;
}

/** The pull, the catch, the stand, and the return of the bar to mid-thigh. */
export function createCleanPhases({ firstPull, pullSeconds, catchKneeFlexion }: CleanOptions): Phase[] {
  const receiving = derivePose(elbowsLowered, {
    pelvis: { y: 0.8, pitch: 9 },
    goals: { 'pelvis.y': bendKnees(35 + catchKneeFlexion / 3) },
  });
  const caught = derivePose(racked, {
    pelvis: { y: 0.7, pitch: catchKneeFlexion / 4.2 },
    spine: { flexion: -14 },
    arms: { elbowDirection: [0, 0, 1] },
    goals: { 'pelvis.y': bendKnees(catchKneeFlexion) },
  });
  const catchSeconds = 0.66 + catchKneeFlexion / 450;
  return [
    { to: extension, via: [...firstPull, barAtThighs], seconds: pullSeconds, easing: 'accelerate' },
    {
      to: caught,
      via: [highPull, turnover, receiving],
      seconds: catchSeconds,
      pauseSeconds: 0.15,
      easing: 'decelerate',
      isPeak: true,
    },
    { to: racked, seconds: catchSeconds + 0.15, pauseSeconds: 0.25, breath: 'exhale' },
    { to: elbowsLowered, seconds: 0.3 },
    { to: unracking, seconds: 0.45, easing: 'accelerate' },
    { to: barAtThighs, via: [CLEAN_LOCKOUT], seconds: 0.75, pauseSeconds: 0.1, easing: 'decelerate' },
  ];
}

export const CLEAN = {
  gear: [createBarbell('heavy')],
  primaryMuscles: ['quads', 'glutes', 'hamstrings', 'traps'],
  secondaryMuscles: ['lowerBack', 'frontDelts', 'sideDelts'],
  contacts: ['foot'],
  isBallistic: true,
  thumbnail: { cameraIndex: 1 },
} satisfies Partial<MotionDefinition>;
