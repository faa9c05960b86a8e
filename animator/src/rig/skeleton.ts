import { Vector3, type Quaternion } from 'three';
import type { Body } from '../body/bodies';
import { getBoneIndex, mirrorToSide, type BoneName } from '../body/bones';
import type { HandShape } from '../body/hand-shapes';
import { LANDMARK_POINTS, type Landmark } from '../body/landmarks';
import { SIDES, type Side } from '../body/sides';
import { BODY_SPHERES, type BodyPart, type PartName } from '../body/volumes';
import { createRotation, rotateVector, transformPoint, type Transform, type Triple } from '../math/vector';
import type { Axes, SpinePose } from './pose';

/** The world transform of each bone, at its `getBoneIndex`. */
export interface PosedBones {
  body: Body;
  bones: Transform[];
}

export interface LimbState {
  /** Flexion of the elbow or the knee. */
  flexion: number;
  /** Cosine of the flexion that the target asks for; above 1 when out of reach. Absent without a target. */
  requiredCosine?: number;
  /** Distance by which the hand or foot misses its target. */
  targetError: number;
}

export interface ArmState extends LimbState {
  supination: number;
  /** External rotation of the upper arm, relative to the shortest swing from the bind pose. */
  shoulderTwist: number;
  hand: { from: HandShape; to: HandShape; weight: number };
}

export interface Skeleton extends PosedBones {
  spine: SpinePose;
  neck: SpinePose;
  arms: Record<Side, ArmState>;
  legs: Record<Side, LimbState>;
}

export interface PosedSphere {
  part: PartName;
  side: Side;
  center: Vector3;
  radius: number;
}

/** The centre of each segment of one side and its share of the body's mass. */
// prettier-ignore
const SEGMENT_MASSES: [BoneName, Triple, number][] = [
  ['pelvis', [0, 0.02, -0.01], 0.07], ['lumbar', [0, 0.06, 0.03], 0.07], ['chest', [0, 0.12, 0.03], 0.1085],
  ['head', [0, 0.07, 0.01], 0.0405], ['upperArm', [0, -0.13, 0], 0.028], ['forearm', [0, -0.17, 0], 0.022],
  ['thigh', [0, -0.19, 0], 0.1], ['shin', [0, -0.18, 0], 0.0465], ['foot', [0, -0.05, 0.05], 0.0145],
];

export function getBone({ bones }: PosedBones, name: BoneName, side?: Side): Transform {
  return bones[getBoneIndex(name, side)]!;
}

/** Converts a direction in the space of the left bone to world space, on `side`. */
export function getBoneDirection(
  skeleton: PosedBones,
  name: BoneName,
  direction: Triple,
  side: Side = 'left',
): Vector3 {
  return rotateVector(mirrorToSide(direction, side), getBone(skeleton, name, side).rotation);
}

export function getAxesRotation(skeleton: PosedBones, axes: Axes): Quaternion {
  return axes === 'world' ? createRotation('y', 0) : getBone(skeleton, axes).rotation;
}

function computeCenterOfMass(skeleton: PosedBones): Vector3 {
  const center = new Vector3();
  for (const side of SIDES) {
    for (const [bone, offset, share] of SEGMENT_MASSES)
      center.addScaledVector(transformPoint(offset, getBone(skeleton, bone, side)), share);
  }
  return center;
}

export function getLandmark(skeleton: PosedBones, landmark: Landmark): Vector3 {
  if (landmark === 'centerOfMass') return computeCenterOfMass(skeleton);
  const position = new Vector3();
  if (landmark === 'origin') return position;
  const points = LANDMARK_POINTS[landmark];
  for (const { boneIndex, offsets } of points) {
    const bone = skeleton.bones.at(boneIndex);
    if (!bone) throw new Error(`Anchor "${landmark}" is on a limb that is posed after the limb that uses it`);
    position.addScaledVector(transformPoint(offsets[skeleton.body.name], bone), 1 / points.length);
  }
  return position;
}

export function getSpheres({ body, bones }: PosedBones, bodyPart: BodyPart): PosedSphere[] {
  return BODY_SPHERES[body.name][bodyPart].map(({ part, side, boneIndex, offset, radius }) => ({
    part,
    side,
    center: transformPoint(offset, bones[boneIndex]!),
    radius,
  }));
}

/** The height of the lowest point of `bodyPart`. */
export function measureClearance(skeleton: PosedBones, bodyPart: BodyPart): number {
  return Math.min(...getSpheres(skeleton, bodyPart).map(({ center, radius }) => center.y - radius));
}
