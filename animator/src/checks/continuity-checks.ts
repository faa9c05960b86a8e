import { getBoneIndex } from '../body/bones';
import { SIDES } from '../body/sides';
import { RADIANS_PER_DEGREE } from '../math/scalar';
import type { Animation } from '../motion/animate';
import type { Motion } from '../motion/motion';
import { measureSkeletonDistance } from '../motion/sample-timeline';
import { summarizeReadings, type CheckResult, type Reading } from './results';

const MAX_TARGET_ERROR = 0.005;
const MAX_GOAL_ERROR = 0.003;
const MAX_SEAM_DISTANCE = 0.002;
/** Per frame: a joint's change of velocity in metres, and a bone's turn in degrees. */
const FRAME_LIMITS = { controlled: { acceleration: 0.03, turn: 22 }, ballistic: { acceleration: 0.1, turn: 45 } };

const TRACKED_BONES = SIDES.flatMap((side) =>
  (['upperArm', 'forearm', 'hand', 'thigh', 'shin', 'foot'] as const).map((name) => ({
    subject: `${side} ${name}`,
    boneIndex: getBoneIndex(name, side),
  })),
);

export function checkReach({ frames }: Animation): CheckResult[] {
  const targetErrors = SIDES.flatMap((side) =>
    (['arms', 'legs'] as const).flatMap((limbs) => {
      const subject = `${side} ${limbs === 'arms' ? 'hand' : 'foot'}`;
      return frames.map(({ skeleton }, frameIndex) => ({
        value: skeleton[limbs][side].targetError,
        frameIndex,
        subject,
      }));
    }),
  );
  const goalErrors = frames.map(({ worstGoal }, frameIndex) => ({
    value: worstGoal?.error ?? 0,
    frameIndex,
    subject: worstGoal?.description,
  }));
  return [
    ...summarizeReadings('unreachable target', 'm', [-Infinity, MAX_TARGET_ERROR], targetErrors),
    ...summarizeReadings('unmet goal', 'm', [-Infinity, MAX_GOAL_ERROR], goalErrors),
  ];
}

export function checkFrameJumps({ isBallistic }: Motion, { frames }: Animation): CheckResult[] {
  const accelerations: Reading[] = [];
  const turns: Reading[] = [];
  frames.forEach(({ skeleton }, frameIndex) => {
    const previousBones = frames[(frameIndex + frames.length - 1) % frames.length]!.skeleton.bones;
    const nextBones = frames[(frameIndex + 1) % frames.length]!.skeleton.bones;
    for (const { subject, boneIndex } of TRACKED_BONES) {
      const { position, rotation } = skeleton.bones[boneIndex]!;
      const next = nextBones[boneIndex]!;
      const acceleration = next.position.clone().add(previousBones[boneIndex]!.position).addScaledVector(position, -2);
      accelerations.push({ value: acceleration.length(), frameIndex, subject });
      turns.push({ value: rotation.angleTo(next.rotation) / RADIANS_PER_DEGREE, frameIndex, subject });
    }
  });
  const limits = FRAME_LIMITS[isBallistic ? 'ballistic' : 'controlled'];
  return [
    ...summarizeReadings('position jump', 'm', [-Infinity, limits.acceleration], accelerations),
    ...summarizeReadings('rotation jump', '°', [-Infinity, limits.turn], turns),
  ];
}

export function checkLoop({ frames, finalSample }: Animation): CheckResult[] {
  const value = measureSkeletonDistance(finalSample.skeleton, frames[0]!.skeleton);
  return summarizeReadings('loop seam', 'm', [-Infinity, MAX_SEAM_DISTANCE], [{ value, frameIndex: frames.length }]);
}
