import { Quaternion, type Vector3 } from 'three';
import { BIND_POSE, getBoneIndex, getShoulderOffset, JOINT_OFFSETS, mirrorToSide } from '../body/bones';
import { GRIP_OFFSET, PALM_OFFSET } from '../body/landmarks';
import { SIDE_SIGNS, type Side } from '../body/sides';
import { smoothstep } from '../math/scalar';
import {
  createBasisRotation,
  createRotation,
  getRelativeRotation,
  measureAngle,
  measureTwist,
  rotateJoint,
  rotateLocally,
  rotateVector,
  toVector,
  transformPoint,
  type Transform,
} from '../math/vector';
import type { AngleArm, ArmDetails, ArmPose, LimbBlend, TargetArm } from './pose';
import { getAxesRotation, getBone, getBoneDirection, getLandmark, type ArmState, type PosedBones } from './skeleton';
import { blendChains, solveTwoBoneIk, type TwoBoneSolution } from './two-bone-ik';

/** The clavicle rises by this angle as the arm goes overhead. */
const OVERHEAD_SHRUG = 19;
/** The hand's rotation and the elbow's position depend on each other, so the IK is repeated. */
const IK_ITERATION_COUNT = 3;

interface HandPlacement {
  clavicle: Transform;
  target: Vector3;
  /** The point of the hand that meets the target, in hand space. */
  contactOffset: Vector3;
  elbowPole: Vector3;
  /** Set when the hand's rotation does not depend on the forearm. */
  fixedRotation?: Quaternion;
  getHandRotation: (forearmRotation: Quaternion) => Quaternion;
}

interface ArmSolution {
  clavicle: Transform;
  chain: TwoBoneSolution;
  /** The hand relative to the forearm. */
  wristRotation: Quaternion;
  placement?: HandPlacement;
}

function poseClavicle(skeleton: PosedBones, arm: ArmDetails, side: Side, overheadWeight: number): Transform {
  const chest = getBone(skeleton, 'chest');
  const retracted = rotateLocally(chest.rotation, 'y', SIDE_SIGNS[side] * arm.retraction);
  return {
    position: transformPoint(mirrorToSide(JOINT_OFFSETS.clavicle, side), chest),
    rotation: rotateLocally(retracted, 'z', SIDE_SIGNS[side] * (arm.shrug + OVERHEAD_SHRUG * overheadWeight)),
  };
}

function getShoulder({ body }: PosedBones, clavicle: Transform, side: Side): Vector3 {
  return transformPoint(mirrorToSide(getShoulderOffset(body), side), clavicle);
}

function createWristRotation(arm: ArmDetails, side: Side): Quaternion {
  return rotateLocally(createRotation('y', SIDE_SIGNS[side] * arm.supination), 'z', -SIDE_SIGNS[side] * arm.wrist);
}

/** Points the elbow back when the arm hangs, down when it reaches forward or sideways, and forward overhead. */
function computeNaturalPole(reach: Vector3, chestRotation: Quaternion, side: Side): Vector3 {
  const { x, y, z } = rotateVector(reach, chestRotation.clone().invert()).normalize();
  return rotateVector([0.5 * SIDE_SIGNS[side], -z - Math.abs(x), y - 0.3 * Math.abs(x)], chestRotation);
}

function orientHand(
  arm: TargetArm,
  axes: Quaternion,
  side: Side,
): Pick<HandPlacement, 'fixedRotation' | 'getHandRotation'> {
  const sign = SIDE_SIGNS[side];
  const thumb = arm.thumb && rotateVector(arm.thumb, axes).normalize();
  const handX = arm.palm && rotateVector(arm.palm, axes).multiplyScalar(-sign);
  const alignHand = (handY: Vector3): Quaternion =>
    thumb
      ? createBasisRotation(handY.projectOnPlane(thumb), thumb)
      : createBasisRotation(handY, handX?.clone().cross(handY));
  if (!thumb && !handX) return { getHandRotation: (forearm) => createWristRotation(arm, side).premultiply(forearm) };
  if (!arm.fingers)
    return {
      getHandRotation: (forearm) => rotateLocally(alignHand(rotateVector([0, 1, 0], forearm)), 'z', -sign * arm.wrist),
    };
  const fixedRotation = alignHand(rotateVector(arm.fingers, axes).negate());
  return { fixedRotation, getHandRotation: () => fixedRotation.clone() };
}

function placeHand(skeleton: PosedBones, arm: TargetArm, side: Side): HandPlacement {
  const axes = getAxesRotation(skeleton, arm.axes);
  const target = getLandmark(skeleton, arm.anchor).add(rotateVector(arm.target, axes));
  const reach = target.clone().sub(getLandmark(skeleton, side === 'left' ? 'leftShoulder' : 'rightShoulder'));
  const overheadWeight = smoothstep(-0.05, 0.68, reach.dot(getBoneDirection(skeleton, 'chest', [0, 1, 0])));
  const elbowPole = arm.elbowDirection
    ? getBoneDirection(skeleton, 'chest', arm.elbowDirection, side)
    : computeNaturalPole(reach, getBone(skeleton, 'chest').rotation, side);
  const { fixedRotation, getHandRotation } = orientHand(arm, axes, side);
  return {
    clavicle: poseClavicle(skeleton, arm, side, overheadWeight),
    target,
    contactOffset: toVector(mirrorToSide(arm.hand === 'grip' || arm.hand === 'fist' ? GRIP_OFFSET : PALM_OFFSET, side)),
    elbowPole: elbowPole.normalize(),
    fixedRotation,
    getHandRotation,
  };
}

function blendClavicles(from: Transform, to: Transform, weight: number): Transform {
  return { position: from.position, rotation: from.rotation.clone().slerp(to.rotation, weight) };
}

function blendPlacements(from: HandPlacement, to: HandPlacement, weight: number): HandPlacement {
  return {
    clavicle: blendClavicles(from.clavicle, to.clavicle, weight),
    target: from.target.lerp(to.target, weight),
    contactOffset: from.contactOffset.lerp(to.contactOffset, weight),
    elbowPole: from.elbowPole.lerp(to.elbowPole, weight),
    fixedRotation: to.fixedRotation && from.fixedRotation?.clone().slerp(to.fixedRotation, weight),
    getHandRotation: (forearm) => from.getHandRotation(forearm).slerp(to.getHandRotation(forearm), weight),
  };
}

function reachPlacement(skeleton: PosedBones, placement: HandPlacement, side: Side): ArmSolution {
  const { body } = skeleton;
  const { clavicle, contactOffset, fixedRotation } = placement;
  const reach = placement.target.clone().sub(getShoulder(skeleton, clavicle, side));
  // The part of the hand that continues the forearm lengthens it; the rest shifts the target.
  const solveChain = (extension: number, shift: Vector3): TwoBoneSolution =>
    solveTwoBoneIk({
      reach: shift.negate().add(reach),
      pole: placement.elbowPole,
      upperLength: body.upperArmLength,
      lowerLength: body.forearmLength + extension,
      flexionSign: -1,
    });
  let chain = fixedRotation
    ? solveChain(0, rotateVector(contactOffset, fixedRotation))
    : solveChain(-contactOffset.y, toVector([0, 0, 0]));
  for (let iteration = 0; ; iteration++) {
    const forearmRotation = rotateLocally(chain.upperRotation, 'x', -chain.flexion);
    const handRotation = placement.getHandRotation(forearmRotation);
    if (fixedRotation || iteration === IK_ITERATION_COUNT) {
      return { clavicle, chain, wristRotation: getRelativeRotation(forearmRotation, handRotation), placement };
    }
    const offset = rotateVector(contactOffset, handRotation);
    const forearmDirection = rotateVector([0, -1, 0], forearmRotation);
    const extension = offset.dot(forearmDirection);
    chain = solveChain(extension, offset.addScaledVector(forearmDirection, -extension));
  }
}

function applyAngles(skeleton: PosedBones, arm: AngleArm, side: Side): ArmSolution {
  const sign = SIDE_SIGNS[side];
  const upperRotation = rotateJoint(
    getAxesRotation(skeleton, arm.axes),
    -arm.flexion,
    sign * arm.abduction,
    sign * arm.rotation,
  );
  const elevation = measureAngle(
    rotateVector([0, 1, 0], upperRotation),
    getBoneDirection(skeleton, 'chest', [0, 1, 0]),
  );
  return {
    clavicle: poseClavicle(skeleton, arm, side, smoothstep(45, 180, elevation)),
    chain: { upperRotation, flexion: arm.elbow },
    wristRotation: createWristRotation(arm, side),
  };
}

function solveArm(skeleton: PosedBones, arm: ArmPose | LimbBlend<ArmPose>, side: Side): ArmSolution {
  if (arm.mode === 'angles') return applyAngles(skeleton, arm, side);
  if (arm.mode === 'target') return reachPlacement(skeleton, placeHand(skeleton, arm, side), side);
  if (arm.from.mode === 'target' && arm.to.mode === 'target') {
    const placement = blendPlacements(
      placeHand(skeleton, arm.from, side),
      placeHand(skeleton, arm.to, side),
      arm.weight,
    );
    return reachPlacement(skeleton, placement, side);
  }
  const from = solveArm(skeleton, arm.from, side);
  const to = solveArm(skeleton, arm.to, side);
  return {
    clavicle: blendClavicles(from.clavicle, to.clavicle, arm.weight),
    chain: blendChains(from.chain, to.chain, arm.weight),
    wristRotation: from.wristRotation.slerp(to.wristRotation, arm.weight),
  };
}

/** Adds the bones of one arm to `bones`. Anchors are looked up in `anchorBones`. */
export function poseArm(
  bones: Transform[],
  anchorBones: PosedBones,
  arm: ArmPose | LimbBlend<ArmPose>,
  side: Side,
): ArmState {
  const { body } = anchorBones;
  const sign = SIDE_SIGNS[side];
  const { clavicle, chain, wristRotation, placement } = solveArm(anchorBones, arm, side);
  const upperArm = { position: getShoulder(anchorBones, clavicle, side), rotation: chain.upperRotation };
  const forearm = {
    position: transformPoint([0, -body.upperArmLength, 0], upperArm),
    rotation: rotateLocally(upperArm.rotation, 'x', -chain.flexion),
  };
  const hand = {
    position: transformPoint([0, -body.forearmLength, 0], forearm),
    rotation: forearm.rotation.clone().multiply(wristRotation),
  };

  // Twist bones spread each long-axis rotation along the limb, so that the skin does not pinch at the joint.
  const bindRotation = rotateLocally(clavicle.rotation, 'z', sign * BIND_POSE.armAbduction);
  const shoulderTwist = measureTwist(getRelativeRotation(bindRotation, upperArm.rotation), sign * 50);
  const forearmTwist = measureTwist(wristRotation);
  const twistBone = ({ position, rotation }: Transform, degrees: number): Transform => ({
    position,
    rotation: rotateLocally(rotation, 'y', degrees),
  });
  const armBones = [
    clavicle,
    twistBone(upperArm, -0.8 * shoulderTwist),
    twistBone(upperArm, -0.45 * shoulderTwist),
    upperArm,
    forearm,
    twistBone(forearm, forearmTwist / 2),
    twistBone(forearm, forearmTwist),
    hand,
  ];
  const firstIndex = getBoneIndex('clavicle', side);
  armBones.forEach((bone, index) => (bones[firstIndex + index] = bone));

  return {
    flexion: chain.flexion,
    requiredCosine: chain.requiredCosine,
    targetError: placement ? transformPoint(placement.contactOffset, hand).distanceTo(placement.target) : 0,
    supination: sign * forearmTwist,
    shoulderTwist: sign * shoulderTwist,
    hand:
      arm.mode === 'blend'
        ? { from: arm.from.hand, to: arm.to.hand, weight: arm.weight }
        : { from: arm.hand, to: arm.hand, weight: 0 },
  };
}
