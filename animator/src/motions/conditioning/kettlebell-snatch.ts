import { createSequence, defineMotion, derivePose, reachRange, straightenElbows } from '../../authoring';
import { EXPLOSIVE_LIFT_RULES } from '../hinge/shared/explosive-lift';
import {
  BACKSWING,
  BELL_AT_WAIST,
  BELL_RACKED,
  DROP_TO_BACKSWING,
  HIP_DRIVE,
  ONE_ARM_KETTLEBELL_LIFT,
} from '../hinge/shared/one-arm-kettlebell';

const highPull = derivePose(BELL_AT_WAIST, {
  pelvis: { pitch: -3 },
  leftArm: { target: [-0.02, -0.08, 0.42], palm: [-0.2, -1, -0.2], elbowDirection: [1, -0.1, -0.3] },
});

const pastHead = derivePose(highPull, {
  leftArm: { target: [0, 0.38, 0.32], palm: [-0.3, -0.7, 0.7], elbowDirection: [1, -0.5, 0.2] },
});

const overhead = derivePose(BELL_AT_WAIST, {
  leftArm: { target: [0.01, 0.68, 0.01], palm: [-0.6, 0, 1], elbowDirection: [0.8, -0.2, 0.8] },
  goals: { 'leftArm.reach': straightenElbows('left') },
});

export default defineMotion({
  ...ONE_ARM_KETTLEBELL_LIFT,
  timeline: createSequence(BACKSWING, [
    { to: overhead, via: [HIP_DRIVE, highPull, pastHead], seconds: 1.2, pauseSeconds: 0.7, breath: 'exhale' },
    { to: BELL_RACKED, seconds: 0.9, pauseSeconds: 0.15 },
    DROP_TO_BACKSWING,
  ]),
  primaryMuscles: ['glutes', 'hamstrings', 'leftFrontDelts', 'leftSideDelts'],
  rules: [...EXPLOSIVE_LIFT_RULES, reachRange('armElevation', [160, 180], 'left')],
  thumbnail: { cameraIndex: 0 },
});
