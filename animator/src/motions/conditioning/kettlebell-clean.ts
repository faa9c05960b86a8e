import { createSequence, defineMotion, keepWithin, reachRange } from '../../authoring';
import { EXPLOSIVE_LIFT_RULES } from '../hinge/shared/explosive-lift';
import {
  BACKSWING,
  BELL_AT_WAIST,
  BELL_RACKED,
  DROP_TO_BACKSWING,
  HIP_DRIVE,
  ONE_ARM_KETTLEBELL_LIFT,
} from '../hinge/shared/one-arm-kettlebell';

export default defineMotion({
  ...ONE_ARM_KETTLEBELL_LIFT,
  timeline: createSequence(BACKSWING, [
    { to: BELL_RACKED, via: [HIP_DRIVE, BELL_AT_WAIST], seconds: 1, pauseSeconds: 0.8, breath: 'exhale' },
    DROP_TO_BACKSWING,
  ]),
  primaryMuscles: ['glutes', 'hamstrings', 'leftFrontDelts'],
  rules: [
    ...EXPLOSIVE_LIFT_RULES,
    reachRange('elbowFlexion', [125, 155], 'left'),
    keepWithin('armElevation', [0, 55], 'left'),
  ],
  thumbnail: { cameraIndex: 1 },
});
