import {
  buildSphere,
  createRotation,
  type Part,
  type PoseChanges,
  rotateVector,
  type Triple,
} from '../../../authoring';

/** A small ball keeps the bridge low enough for the neck. */
export const BALL_RADIUS = 0.25;
/** From the centre of the ball to the centre of a heel that presses into it. */
const HEEL_DISTANCE = BALL_RADIUS + 0.015;
/** From the centre of the heel to the leg's target. */
const TARGET_OFFSET = { y: -0.03, z: 0.161 };

export function buildBall(z: number): Part {
  return buildSphere([0, BALL_RADIUS, z], BALL_RADIUS, { name: 'stability ball', material: 'ball' });
}

/** Places both heels on the ball at `ballZ`, `angle` from its top toward +Z. */
export function placeHeelsOnBall(ballZ: number, angle: number, heelRaise: number): PoseChanges {
  const { y, z } = rotateVector([0, HEEL_DISTANCE, 0], createRotation('x', angle));
  const target: Triple = [0.07, BALL_RADIUS + y + TARGET_OFFSET.y, ballZ + z + TARGET_OFFSET.z];
  return { legs: { target, toeOut: 0, heelRaise } };
}
