import type { Quaternion, Vector3 } from 'three';
import { BIND_POSE, getBoneIndex, JOINT_OFFSETS, mirrorToSide } from '../body/bones';
import { HEEL_OFFSET, TOE_TIP_OFFSET } from '../body/landmarks';
import { SIDE_SIGNS, type Side } from '../body/sides';
import { clamp, lerp, smoothstep } from '../math/scalar';
import {
  createRotation,
  getRelativeRotation,
  rotateJoint,
  rotateLocally,
  rotateVector,
  toVector,
  transformPoint,
} from '../math/vector';
import type { AngleLeg, LegPose, LimbBlend, TargetLeg } from './pose';
import { getAxesRotation, getBone, getBoneDirection, getLandmark, type LimbState, type PosedBones } from './skeleton';
import { blendChains, solveTwoBoneIk, type TwoBoneSolution } from './two-bone-ik';

const MAX_TOE_BEND = 55;

interface FootPlacement {
  ankle: Vector3;
  rotation: Quaternion;
  toeBend: number;
  kneePole: Vector3;
}

interface LegSolution {
  chain: TwoBoneSolution;
  /** The foot relative to the shin. */
  ankleRotation: Quaternion;
  toeBend: number;
  ankleTarget?: Vector3;
}

/** The ankle relative to the target, when the foot pivots on its heel or its toes without sliding. */
function computeAnkleOffset(heelRaise: number, toeBend: number): Vector3 {
  const flatAnkle = toVector([0, BIND_POSE.ankleHeight, -JOINT_OFFSETS.toes[2]]);
  const footPivot = heelRaise < 0 ? HEEL_OFFSET : JOINT_OFFSETS.toes;
  const offset = flatAnkle.add(toVector(footPivot)).sub(rotateVector(footPivot, createRotation('x', heelRaise)));
  if (heelRaise <= toeBend) return offset;
  return offset
    .add(toVector(TOE_TIP_OFFSET))
    .sub(rotateVector(TOE_TIP_OFFSET, createRotation('x', heelRaise - toeBend)));
}

function placeFoot(skeleton: PosedBones, leg: TargetLeg, side: Side, hip: Vector3): FootPlacement {
  const surfaceRotation = rotateJoint(
    getAxesRotation(skeleton, leg.axes),
    -leg.slope,
    0,
    SIDE_SIGNS[side] * leg.toeOut,
  );
  const toeBend = clamp(leg.heelRaise, 0, MAX_TOE_BEND) * smoothstep(150, 110, leg.heelRaise);
  const ankle = getLandmark(skeleton, leg.anchor)
    .add(rotateVector(leg.target, getAxesRotation(skeleton, leg.axes)))
    .add(computeAnkleOffset(leg.heelRaise, toeBend).applyQuaternion(surfaceRotation));
  const kneePole = leg.kneeDirection
    ? getBoneDirection(skeleton, 'pelvis', leg.kneeDirection, side)
    : ankle
        .clone()
        .sub(hip)
        .cross(rotateVector([1, 0, 0], surfaceRotation));
  return {
    ankle,
    rotation: rotateLocally(surfaceRotation, 'x', leg.heelRaise),
    toeBend,
    kneePole: kneePole.normalize(),
  };
}

function reachPlacement({ body }: PosedBones, placement: FootPlacement, hip: Vector3): LegSolution {
  const chain = solveTwoBoneIk({
    reach: placement.ankle.clone().sub(hip),
    pole: placement.kneePole,
    upperLength: body.thighLength,
    lowerLength: body.shinLength,
    flexionSign: 1,
  });
  const ankleRotation = getRelativeRotation(rotateLocally(chain.upperRotation, 'x', chain.flexion), placement.rotation);
  return { chain, ankleRotation, toeBend: placement.toeBend, ankleTarget: placement.ankle };
}

function applyAngles(skeleton: PosedBones, leg: AngleLeg, side: Side): LegSolution {
  const sign = SIDE_SIGNS[side];
  const upperRotation = rotateJoint(
    getAxesRotation(skeleton, leg.axes),
    -leg.flexion,
    sign * leg.abduction,
    sign * leg.rotation,
  );
  return {
    chain: { upperRotation, flexion: leg.knee },
    ankleRotation: createRotation('x', -leg.ankle),
    toeBend: leg.toeBend,
  };
}

function solveLeg(skeleton: PosedBones, leg: LegPose | LimbBlend<LegPose>, side: Side, hip: Vector3): LegSolution {
  if (leg.mode === 'angles') return applyAngles(skeleton, leg, side);
  if (leg.mode === 'target') return reachPlacement(skeleton, placeFoot(skeleton, leg, side, hip), hip);
  const { weight } = leg;
  if (leg.from.mode === 'target' && leg.to.mode === 'target') {
    const from = placeFoot(skeleton, leg.from, side, hip);
    const to = placeFoot(skeleton, leg.to, side, hip);
    const placement = {
      ankle: from.ankle.lerp(to.ankle, weight),
      rotation: from.rotation.slerp(to.rotation, weight),
      toeBend: lerp(from.toeBend, to.toeBend, weight),
      kneePole: from.kneePole.lerp(to.kneePole, weight),
    };
    return reachPlacement(skeleton, placement, hip);
  }
  const from = solveLeg(skeleton, leg.from, side, hip);
  const to = solveLeg(skeleton, leg.to, side, hip);
  return {
    chain: blendChains(from.chain, to.chain, weight),
    ankleRotation: from.ankleRotation.slerp(to.ankleRotation, weight),
    toeBend: lerp(from.toeBend, to.toeBend, weight),
  };
}

/** Adds the bones of one leg to `skeleton`. */
export function poseLeg(skeleton: PosedBones, leg: LegPose | LimbBlend<LegPose>, side: Side): LimbState {
  const { body, bones } = skeleton;
  const hip = transformPoint(mirrorToSide([body.hipHalfWidth, 0, 0], side), getBone(skeleton, 'pelvis'));
  const { chain, ankleRotation, toeBend, ankleTarget } = solveLeg(skeleton, leg, side, hip);
  const thigh = { position: hip, rotation: chain.upperRotation };
  const shin = {
    position: transformPoint([0, -body.thighLength, 0], thigh),
    rotation: rotateLocally(thigh.rotation, 'x', chain.flexion),
  };
  const foot = {
    position: transformPoint([0, -body.shinLength, 0], shin),
    rotation: ankleRotation.premultiply(shin.rotation),
  };
  const toes = {
    position: transformPoint(JOINT_OFFSETS.toes, foot),
    rotation: rotateLocally(foot.rotation, 'x', -toeBend),
  };
  const firstIndex = getBoneIndex('thigh', side);
  [thigh, shin, foot, toes].forEach((bone, index) => (bones[firstIndex + index] = bone));
  return {
    flexion: chain.flexion,
    requiredCosine: chain.requiredCosine,
    targetError: ankleTarget?.distanceTo(foot.position) ?? 0,
  };
}
