import {
  bendKnees,
  derivePose,
  keepOverMidFoot,
  keepWithin,
  placeLandmark,
  type Pose,
  type PoseChanges,
  STANDING,
  straightenElbows,
  type Triple,
} from '../../../authoring';
import { clamp } from '../../../math/scalar';

export const OVERHAND_GRIP = { thumb: 'inward', hand: 'grip', elbowDirection: [1, 0, -0.6] } as const;
export const NEUTRAL_GRIP = { thumb: 'forward', hand: 'grip', elbowDirection: [0.4, -0.4, -1] } as const;

export const STRAIGHT_ARMS_RULE = keepWithin('elbowFlexion', [0, 15]);
export const SOFT_KNEES_RULE = keepWithin('kneeFlexion', [4, 32]);
export const LOAD_OVER_FEET_RULE = keepWithin('gripAheadOfMidFoot', [-0.02, 0.1]);

interface PullPosition {
  /** The left grip, in world coordinates. */
  grip: Triple;
  hipZ: number;
  kneeFlexion: number;
  /** Fixes the trunk's pitch in a `via` pose, so that the height of `grip` is only a first guess. */
  pitch?: number;
}

/** Upright, with a load at arm's length. The height of the arms' target in `changes` is only a first guess. */
export function createLockout(changes: PoseChanges): Pose {
  return derivePose(STANDING, changes, {
    goals: { 'arms.y': straightenElbows(), 'pelvis.z': keepOverMidFoot('pelvis', -0.025) },
  });
}

/** Tips the flat back of `lockout` forward until its straight arms reach `grip`. */
export function createPullPosition(lockout: Pose, { grip, hipZ, kneeFlexion, pitch }: PullPosition): Pose {
  const depth = clamp((0.8 - grip[1]) / 0.6);
  return derivePose(lockout, {
    pelvis: { y: 0.8, z: hipZ, pitch: pitch ?? 50 },
    spine: { flexion: -3 },
    neck: { flexion: -16 * depth },
    arms: { target: grip, retraction: -8 * depth ** 2 },
    goals: {
      'pelvis.y': bendKnees(kneeFlexion),
      'arms.y': straightenElbows(),
      'pelvis.pitch': pitch === undefined ? placeLandmark('grip', 'y', grip[1]) : undefined,
    },
  });
}
