import { BONE_COUNT, getBoneIndex, type BoneName } from '../body/bones';
import { smoothstep } from '../math/scalar';
import { BONES_PER_VERTEX } from './figure-mesh';
import { ELBOW_ALONG, KNEE_ALONG } from './limb-space';
import type { SurfacePoint } from './surface-point';

export function computeArmShare({ armAffinity, armAlong }: SurfacePoint): number {
  return smoothstep(-0.035, 0.035, armAffinity) * smoothstep(-0.065, 0.035, armAlong);
}

export function computeLegShare({ x, y, z, armAffinity }: SurfacePoint): number {
  if (armAffinity > 0) return 0;
  // The hip folds sharply in front and stretches over a wide band behind.
  const rear = smoothstep(0.03, -0.07, z);
  const share = smoothstep(
    -0.035 - 0.065 * rear,
    0.035 + 0.075 * rear,
    0.885 + 0.66 * Math.min(x, 0.14) - 0.025 * rear - y,
  );
  return y > 0.8 ? share * smoothstep(-0.03, 0.05, x + Math.max(0, 0.86 - y)) : share;
}

/** The strongest bones of a vertex, strongest first, with weights that sum to 1. */
export function computeSkinWeights(
  point: SurfacePoint,
  armShare: number,
  legShare: number,
): { boneIndex: number; weight: number }[] {
  const { x, y, z, armAlong, legAlong } = point;
  const [side, otherSide] = point.isRightSide ? (['right', 'left'] as const) : (['left', 'right'] as const);
  const weights = new Float64Array(BONE_COUNT);
  /** Each link takes the given fraction of what its predecessor received. */
  const distributeShare = (share: number, root: BoneName, links: [BoneName, number][]): void => {
    let bone = root;
    let remainder = share;
    for (const [nextBone, fraction] of links) {
      weights[getBoneIndex(bone, side)]! += remainder * (1 - fraction);
      remainder *= fraction;
      bone = nextBone;
    }
    weights[getBoneIndex(bone, side)]! += remainder;
  };

  const trunkShare = Math.max(0, 1 - armShare - legShare);
  const clavicleFraction = smoothstep(0.04, 0.17, x) * smoothstep(1.27, 1.43, y) * smoothstep(1.58, 1.53, y);
  distributeShare(trunkShare * clavicleFraction, 'clavicle', []);
  distributeShare(trunkShare * (1 - clavicleFraction), 'pelvis', [
    ['lumbar', smoothstep(0.98, 1.13, y)],
    ['chest', smoothstep(1.12, 1.3, y)],
    ['neck', smoothstep(1.47, 1.56, y + z * 0.3)],
    ['head', smoothstep(1.565, 1.625, y + z * 0.55)],
  ]);

  // A narrow blend on the inside of a hinge gives a crease instead of a rubbery curve.
  const elbowBlend = 0.012 + 0.018 * smoothstep(0.02, -0.03, point.armFront);
  const kneeBlend = 0.014 + 0.036 * smoothstep(-0.03, 0.045, z);
  distributeShare(armShare, 'deltoid', [
    ['upperArmTwist', smoothstep(-0.01, 0.13, armAlong)],
    ['upperArm', smoothstep(0.1, 0.24, armAlong)],
    ['forearm', smoothstep(-elbowBlend, elbowBlend, armAlong - ELBOW_ALONG)],
    ['forearmTwist', smoothstep(0.33, 0.46, armAlong)],
    ['wrist', smoothstep(0.44, 0.55, armAlong)],
    ['hand', smoothstep(0.54, 0.58, armAlong)],
  ]);

  const crotchFraction = y > 0.82 ? smoothstep(0.02, -0.02, x) : 0;
  weights[getBoneIndex('thigh', otherSide)]! += legShare * crotchFraction;
  distributeShare(legShare * (1 - crotchFraction), 'thigh', [
    ['shin', smoothstep(-kneeBlend, kneeBlend, legAlong - KNEE_ALONG)],
    ['foot', smoothstep(0.135, 0.08, y - Math.max(0, z - 0.03) * 0.8)],
    ['toes', smoothstep(0.1, 0.15, z)],
  ]);

  const strongest = Array.from(weights, (weight, boneIndex) => ({ boneIndex, weight }))
    .sort((first, second) => second.weight - first.weight)
    .slice(0, BONES_PER_VERTEX);
  const total = strongest.reduce((sum, { weight }) => sum + weight, 0);
  return strongest.map(({ boneIndex, weight }) => ({ boneIndex, weight: weight / total }));
}
