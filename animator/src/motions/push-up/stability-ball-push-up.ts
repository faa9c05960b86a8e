import {
  createStabilityBall,
  defineMotion,
  derivePose,
  restOnSphere,
  restPart,
  STABILITY_BALL_RADIUS,
  straightenElbows,
} from '../../authoring';
import { createPushUpRep, PUSH_UP, PUSH_UP_TOP, STRAIGHT_HIPS } from './shared/push-up-form';

const BALL_Z = 0.09;

const top = derivePose(PUSH_UP_TOP, {
  pelvis: { y: 0.7, pitch: 48 },
  arms: {
    target: [0.195, 0.52, BALL_Z],
    palm: [-0.66, -0.75, 0],
    fingers: [0.6, -0.53, 0.6],
    elbowDirection: [0.3, -0.8, -0.6],
  },
  legs: { abduction: 7 },
  goals: { 'pelvis.y': restPart('foot'), 'pelvis.pitch': straightenElbows() },
});

export default defineMotion({
  ...PUSH_UP,
  timeline: createPushUpRep(
    top,
    restOnSphere('chest', [0, STABILITY_BALL_RADIUS, BALL_Z], STABILITY_BALL_RADIUS + 0.035),
  ),
  gear: [createStabilityBall({ z: BALL_Z })],
  rules: [STRAIGHT_HIPS],
});
