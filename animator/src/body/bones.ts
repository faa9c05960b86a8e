import { createRotation, toVector, transformPoint, type Transform, type Triple } from '../math/vector';
import type { Body } from './bodies';
import { SIDE_SIGNS, SIDES, type Side } from './sides';

const TRUNK_BONES = ['pelvis', 'lumbar', 'chest', 'neck', 'head'] as const;
const ARM_BONES = [
  'clavicle',
  'deltoid',
  'upperArmTwist',
  'upperArm',
  'forearm',
  'forearmTwist',
  'wrist',
  'hand',
] as const;
const LEG_BONES = ['thigh', 'shin', 'foot', 'toes'] as const;
const BONE_NAMES = [...TRUNK_BONES, ...ARM_BONES, ...LEG_BONES];
const LIMB_BONE_COUNT = ARM_BONES.length + LEG_BONES.length;

/** With identity rotations the figure stands upright, its arms at its sides and its palms inward. */
export type BoneName = (typeof BONE_NAMES)[number];
export const BONE_COUNT = TRUNK_BONES.length + 2 * LIMB_BONE_COUNT;

export function getBoneIndex(name: BoneName, side: Side = 'left'): number {
  const index = BONE_NAMES.indexOf(name);
  return side === 'right' && index >= TRUNK_BONES.length ? index + LIMB_BONE_COUNT : index;
}

/** A parent always has a lower index than its child; the pelvis is its own parent. */
export function getParentIndex(boneIndex: number): number {
  if (SIDES.some((side) => boneIndex === getBoneIndex('clavicle', side))) return getBoneIndex('chest');
  if (SIDES.some((side) => boneIndex === getBoneIndex('thigh', side))) return getBoneIndex('pelvis');
  return Math.max(0, boneIndex - 1);
}

/** Converts a point given for the left side to `side`. */
export function mirrorToSide(point: Triple, side: Side): Triple {
  return side === 'left' ? point : [-point[0], point[1], point[2]];
}

/** Each joint in the space of its parent bone. */
export const JOINT_OFFSETS = {
  lumbar: [0, 0.13, -0.02],
  chest: [0, 0.15, -0.01],
  neck: [0, 0.29, 0],
  head: [0, 0.07, 0.025],
  clavicle: [0.02, 0.24, 0.04],
  toes: [0, -0.0694, 0.125],
} as const;

export function getShoulderOffset(body: Body): Triple {
  return [body.shoulderHalfWidth - JOINT_OFFSETS.clavicle[0], -0.03, -0.028];
}

/** The mesh is sculpted in an A-pose with these heights and abduction angles. */
export const BIND_POSE = {
  hipHeight: 0.94,
  ankleHeight: 0.0914,
  shoulderHeight: 1.43,
  shoulderZ: -0.018,
  armAbduction: 45,
  legAbduction: 7,
};

export function createBindPose(body: Body): Transform[] {
  const bones: Transform[] = [{ position: toVector([0, BIND_POSE.hipHeight, 0]), rotation: createRotation('z', 0) }];
  for (const side of SIDES) {
    const addBone = (name: BoneName, offset: Triple, abduction = 0): void => {
      const index = getBoneIndex(name, side);
      const position = transformPoint(mirrorToSide(offset, side), bones[getParentIndex(index)]!);
      bones[index] = { position, rotation: createRotation('z', abduction * SIDE_SIGNS[side]) };
    };
    for (const name of ['lumbar', 'chest', 'neck', 'head', 'clavicle'] as const) addBone(name, JOINT_OFFSETS[name]);
    const armOffsets: Partial<Record<BoneName, Triple>> = {
      deltoid: getShoulderOffset(body),
      forearm: [0, -body.upperArmLength, 0],
      hand: [0, -body.forearmLength, 0],
    };
    for (const name of ARM_BONES.slice(1)) addBone(name, armOffsets[name] ?? [0, 0, 0], BIND_POSE.armAbduction);
    addBone('thigh', [body.hipHalfWidth, 0, 0], BIND_POSE.legAbduction);
    addBone('shin', [0, -body.thighLength, 0], BIND_POSE.legAbduction);
    addBone('foot', [0, -body.shinLength, 0]);
    addBone('toes', JOINT_OFFSETS.toes);
  }
  return bones;
}
