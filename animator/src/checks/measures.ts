import type { Vector3 } from 'three';
import type { BoneName } from '../body/bones';
import { addSide, SIDE_SIGNS, type Side } from '../body/sides';
import { RADIANS_PER_DEGREE } from '../math/scalar';
import { getDirection, measureAngle, type Triple } from '../math/vector';
import { getBone, getBoneDirection, getLandmark, type Skeleton } from '../rig/skeleton';
import type { Unit } from './results';

export interface Measure {
  name: string;
  unit: Unit;
  evaluate: (skeleton: Skeleton, side: Side) => number;
}

const UP: Triple = [0, 1, 0];
const DOWN: Triple = [0, -1, 0];

function measureBoneAngle(skeleton: Skeleton, first: BoneName, second: BoneName, side: Side): number {
  return measureAngle(getBoneDirection(skeleton, first, UP, side), getBoneDirection(skeleton, second, UP, side));
}

/** The direction of a limb bone in the space of a trunk bone, with X outward. */
function getLimbDirection(skeleton: Skeleton, limb: BoneName, trunk: BoneName, side: Side): Vector3 {
  const direction = getBoneDirection(skeleton, limb, DOWN, side).applyQuaternion(
    getBone(skeleton, trunk).rotation.clone().invert(),
  );
  return direction.setX(direction.x * SIDE_SIGNS[side]);
}

function getJoint(skeleton: Skeleton, bone: BoneName, side?: Side): Vector3 {
  return getBone(skeleton, bone, side).position;
}

const ANGLES = {
  elbowFlexion: (skeleton, side) => skeleton.arms[side].flexion,
  supination: (skeleton, side) => skeleton.arms[side].supination,
  wristBend: (skeleton, side) => measureBoneAngle(skeleton, 'forearm', 'hand', side),
  shoulderTwist: (skeleton, side) => skeleton.arms[side].shoulderTwist,
  /** Between the upper arm and the trunk: 0 at the side, 180 overhead. */
  armElevation: (skeleton, side) => measureBoneAngle(skeleton, 'upperArm', 'chest', side),
  /** How far the upper arm points behind the plane of the back. */
  shoulderExtension: (skeleton, side) =>
    measureAngle(getLimbDirection(skeleton, 'upperArm', 'chest', side), [0, 0, 1]) - 90,
  /** From the vertical, whether the hand is above or below the elbow. */
  forearmTilt: (skeleton, side) =>
    90 - Math.abs(90 - measureAngle(getBoneDirection(skeleton, 'forearm', UP, side), UP)),
  hipFlexion: (skeleton, side) => {
    const { y, z } = getLimbDirection(skeleton, 'thigh', 'pelvis', side);
    return Math.atan2(z, -y) / RADIANS_PER_DEGREE;
  },
  hipAbduction: (skeleton, side) => 90 - measureAngle(getLimbDirection(skeleton, 'thigh', 'pelvis', side), [1, 0, 0]),
  kneeFlexion: (skeleton, side) => skeleton.legs[side].flexion,
  /** Positive when the foot is pulled toward the shin. */
  ankleFlexion: (skeleton, side) =>
    90 -
    measureAngle(getBoneDirection(skeleton, 'shin', UP, side), getBoneDirection(skeleton, 'foot', [0, 0, 1], side)),
  spineFlexion: ({ spine }) => spine.flexion,
  spineSideBend: ({ spine }) => spine.sideBend,
  spineTwist: ({ spine }) => spine.twist,
  neckFlexion: ({ neck }) => neck.flexion,
  neckSideBend: ({ neck }) => neck.sideBend,
  neckTwist: ({ neck }) => neck.twist,
  /** From upright: 90 is horizontal. */
  trunkLean: (skeleton) => measureAngle(getDirection(getJoint(skeleton, 'pelvis'), getJoint(skeleton, 'head')), UP),
} satisfies Record<string, Measure['evaluate']>;

const DISTANCES = {
  /** How far the knee is outside the plane of the hip, the ankle and the toes: negative when it caves in. */
  kneeTracking: (skeleton, side) => {
    const legCenter = getJoint(skeleton, 'thigh', side)
      .clone()
      .lerp(getJoint(skeleton, 'foot', side), 0.5);
    return -legCenter.sub(getJoint(skeleton, 'shin', side)).dot(getBoneDirection(skeleton, 'foot', [1, 0, 0], side));
  },
  hipAboveKnee: (skeleton, side) => getJoint(skeleton, 'thigh', side).y - getJoint(skeleton, 'shin', side).y,
  kneeHeight: (skeleton, side) => getJoint(skeleton, 'shin', side).y,
  gripAheadOfMidFoot: (skeleton, side) =>
    getLandmark(skeleton, addSide(side, 'grip')).z - getLandmark(skeleton, 'midFoot').z,
} satisfies Record<string, Measure['evaluate']>;

export type MeasureName = keyof typeof ANGLES | keyof typeof DISTANCES;

export const MEASURES = Object.fromEntries([
  ...Object.entries(ANGLES).map(([name, evaluate]) => [name, { name, unit: '°', evaluate }]),
  ...Object.entries(DISTANCES).map(([name, evaluate]) => [name, { name, unit: 'm', evaluate }]),
]) as Record<MeasureName, Measure>;
