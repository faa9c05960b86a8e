import {
  alternateSides,
  createRotation,
  createSequence,
  defineMotion,
  derivePose,
  rotateVector,
  STANDING,
  type Triple,
} from '../../authoring';
import { mirrorToSide } from '../../body/bones';
import type { Side } from '../../body/sides';
import { ONE_LEG_STRAIGHT } from '../lunge/shared/lunges';
import { ARMS_FORWARD } from './shared/arm-poses';
import { SQUAT_DEFAULTS, THIGHS_LEVEL } from './shared/squats';

const HEEL_HALF_WIDTH = 0.5;
const HEEL_TO_BALL_LENGTH = 0.161;

/** A leg's target is under the ball of the foot, so it must move for the foot to turn on its heel. */
function computeFootTarget(side: Side, toeOut: number): Triple {
  const { x, z } = rotateVector([0, 0, HEEL_TO_BALL_LENGTH], createRotation('y', toeOut));
  return mirrorToSide([HEEL_HALF_WIDTH + x, 0, z], side);
}

const middle = derivePose(STANDING, {
  pelvis: { z: 0.04, pitch: 4 },
  arms: ARMS_FORWARD,
  legs: { target: computeFootTarget('left', 22), toeOut: 22, isSliding: true },
});

const bottom = derivePose(middle, {
  pelvis: { x: 0.385, z: -0.19, yaw: -10, pitch: 36 },
  neck: { flexion: -16 },
  rightLeg: { target: computeFootTarget('right', 55), toeOut: 55, heelRaise: -68 },
});

export default defineMotion({
  ...SQUAT_DEFAULTS,
  timeline: alternateSides(
    createSequence(middle, [
      { to: bottom, seconds: 1.5, pauseSeconds: 0.2, breath: 'inhale' },
      { to: middle, seconds: 1.5, breath: 'exhale' },
    ]),
  ),
  cameras: [
    { azimuth: -12, elevation: 10 },
    { azimuth: 48, elevation: 12 },
  ],
  rules: [THIGHS_LEVEL, ONE_LEG_STRAIGHT],
});
