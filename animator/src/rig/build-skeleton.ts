import type { Body } from '../body/bodies';
import { BONE_COUNT, getBoneIndex, getShoulderOffset, JOINT_OFFSETS, mirrorToSide } from '../body/bones';
import { SIDES, type Side } from '../body/sides';
import { createRotation, offsetPoint, rotateJoint, toVector, transformPoint, type Transform } from '../math/vector';
import type { BlendedPose, SpinePose } from './pose';
import { poseArm } from './pose-arm';
import { poseLeg } from './pose-leg';
import type { ArmState, PosedBones, Skeleton } from './skeleton';

/** The share of the flexion, side bend and twist that each joint takes. */
const JOINT_SHARES = {
  lumbar: { flexion: 0.5, sideBend: 0.5, twist: 0.35 },
  chest: { flexion: 0.5, sideBend: 0.5, twist: 0.65 },
  neck: { flexion: 0.55, sideBend: 0.55, twist: 0.45 },
  head: { flexion: 0.45, sideBend: 0.45, twist: 0.55 },
};

function poseTrunkJoint(parent: Transform, name: keyof typeof JOINT_SHARES, angles: SpinePose): Transform {
  const { flexion, sideBend, twist } = JOINT_SHARES[name];
  return {
    position: transformPoint(JOINT_OFFSETS[name], parent),
    rotation: rotateJoint(parent.rotation, angles.flexion * flexion, -angles.sideBend * sideBend, angles.twist * twist),
  };
}

function poseTrunk(pose: BlendedPose, body: Body): Transform[] {
  const { x, y, z, yaw, pitch, roll, twist } = pose.pelvis;
  const pelvis = {
    position: toVector([x, y, z]),
    rotation: rotateJoint(createRotation('y', yaw), pitch, -roll, twist),
  };
  const lumbar = poseTrunkJoint(pelvis, 'lumbar', pose.spine);
  const chest = poseTrunkJoint(lumbar, 'chest', pose.spine);
  const neck = poseTrunkJoint(chest, 'neck', pose.neck);
  const bones = [pelvis, lumbar, chest, neck, poseTrunkJoint(neck, 'head', pose.neck)];
  bones.length = BONE_COUNT;
  // As an anchor, a shoulder is at its rest position, because its final position depends on the hand's target.
  for (const side of SIDES) {
    const offset = offsetPoint(mirrorToSide(JOINT_OFFSETS.clavicle, side), mirrorToSide(getShoulderOffset(body), side));
    bones[getBoneIndex('upperArm', side)] = { position: transformPoint(offset, chest), rotation: chest.rotation };
  }
  return bones;
}

function isAnchoredToRight(limb: BlendedPose['leftArm' | 'leftLeg']): boolean {
  if (limb.mode === 'blend') return isAnchoredToRight(limb.from) || isAnchoredToRight(limb.to);
  return limb.mode === 'target' && limb.anchor.startsWith('right');
}

/** Poses the right limb first if the left one may be anchored to it. */
function poseBothSides<State>(
  leftLimb: BlendedPose['leftArm' | 'leftLeg'],
  poseSide: (side: Side) => State,
): Record<Side, State> {
  const right = isAnchoredToRight(leftLimb) ? poseSide('right') : undefined;
  return { left: poseSide('left'), right: right ?? poseSide('right') };
}

/** Forward and inverse kinematics for `pose` as it stands; its goals are ignored. */
export function buildSkeleton(pose: BlendedPose, body: Body): Skeleton {
  const bones = poseTrunk(pose, body);
  const legs = poseBothSides(pose.leftLeg, (side) =>
    poseLeg({ body, bones }, side === 'left' ? pose.leftLeg : pose.rightLeg, side),
  );
  const anchorBones: PosedBones = { body, bones: bones.slice() };
  const arms = poseBothSides(pose.leftArm, (side): ArmState => {
    const state = poseArm(bones, anchorBones, side === 'left' ? pose.leftArm : pose.rightArm, side);
    for (const index of [getBoneIndex('forearm', side), getBoneIndex('hand', side)])
      anchorBones.bones[index] = bones[index]!;
    return state;
  });
  return { body, bones, spine: pose.spine, neck: pose.neck, arms, legs };
}
