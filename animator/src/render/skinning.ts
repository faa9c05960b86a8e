import { Quaternion } from 'three';
import { getParentIndex } from '../body/bones';
import { rotateVector, type Transform } from '../math/vector';
import { BONES_PER_VERTEX, type FigureMesh } from '../sculpt/figure-mesh';

export interface VertexArrays {
  positions: Float32Array;
  normals: Float32Array;
}

/** Dual-quaternion skinning bulges at a bent joint and linear skinning collapses; this mix does neither. */
const DUAL_QUATERNION_SHARE = 0.75;
/** Per bone: the rotation (4), the dual part (4) and the translation (3). */
const BONE_STRIDE = 11;

function packBoneTransforms(bindPose: Transform[], bones: Transform[]): Float64Array {
  const packed = new Float64Array(bones.length * BONE_STRIDE);
  bones.forEach((bone, index) => {
    const bind = bindPose[index]!;
    const rotation = bone.rotation.clone().multiply(bind.rotation.clone().invert());
    // Quaternions blend correctly only within one hemisphere: that of the parent bone.
    const parentRotation = new Quaternion().fromArray(packed, getParentIndex(index) * BONE_STRIDE);
    if (rotation.dot(parentRotation) < 0) rotation.set(-rotation.x, -rotation.y, -rotation.z, -rotation.w);
    const translation = bone.position.clone().sub(rotateVector(bind.position, rotation));
    const dual = new Quaternion(translation.x / 2, translation.y / 2, translation.z / 2, 0).multiply(rotation);
    packed.set([...rotation, ...dual, ...translation], index * BONE_STRIDE);
  });
  return packed;
}

/** Moves `source` from the bind pose to `bones` and writes it to `output`. Scalar arithmetic avoids allocation. */
export function skinVertices(
  { boneIndices, boneWeights }: FigureMesh,
  bindPose: Transform[],
  bones: Transform[],
  source: VertexArrays,
  output: VertexArrays,
): void {
  const packed = packBoneTransforms(bindPose, bones);
  const linearShare = 1 - DUAL_QUATERNION_SHARE;
  for (let vertex = 0, offset = 0; offset < source.positions.length; vertex++, offset += 3) {
    const x = source.positions[offset]!;
    const y = source.positions[offset + 1]!;
    const z = source.positions[offset + 2]!;
    // prettier-ignore
    let realX = 0, realY = 0, realZ = 0, realW = 0, dualX = 0, dualY = 0, dualZ = 0, dualW = 0;
    // prettier-ignore
    let linearX = 0, linearY = 0, linearZ = 0;
    for (let slot = vertex * BONES_PER_VERTEX; slot < (vertex + 1) * BONES_PER_VERTEX; slot++) {
      const weight = boneWeights[slot]!;
      if (weight === 0) break;
      const bone = boneIndices[slot]! * BONE_STRIDE;
      const boneX = packed[bone]!;
      const boneY = packed[bone + 1]!;
      const boneZ = packed[bone + 2]!;
      const boneW = packed[bone + 3]!;
      const crossX = 2 * (boneY * z - boneZ * y);
      const crossY = 2 * (boneZ * x - boneX * z);
      const crossZ = 2 * (boneX * y - boneY * x);
      linearX += weight * (x + boneW * crossX + boneY * crossZ - boneZ * crossY + packed[bone + 8]!);
      linearY += weight * (y + boneW * crossY + boneZ * crossX - boneX * crossZ + packed[bone + 9]!);
      linearZ += weight * (z + boneW * crossZ + boneX * crossY - boneY * crossX + packed[bone + 10]!);
      realX += weight * boneX;
      realY += weight * boneY;
      realZ += weight * boneZ;
      realW += weight * boneW;
      dualX += weight * packed[bone + 4]!;
      dualY += weight * packed[bone + 5]!;
      dualZ += weight * packed[bone + 6]!;
      dualW += weight * packed[bone + 7]!;
    }

    const scale = 2 / (realX * realX + realY * realY + realZ * realZ + realW * realW);
    const termX = realY * z - realZ * y + realW * x + dualX;
    const termY = realZ * x - realX * z + realW * y + dualY;
    const termZ = realX * y - realY * x + realW * z + dualZ;
    const skinnedX = x + scale * (realY * termZ - realZ * termY + realW * dualX - dualW * realX);
    const skinnedY = y + scale * (realZ * termX - realX * termZ + realW * dualY - dualW * realY);
    const skinnedZ = z + scale * (realX * termY - realY * termX + realW * dualZ - dualW * realZ);
    output.positions[offset] = linearShare * linearX + DUAL_QUATERNION_SHARE * skinnedX;
    output.positions[offset + 1] = linearShare * linearY + DUAL_QUATERNION_SHARE * skinnedY;
    output.positions[offset + 2] = linearShare * linearZ + DUAL_QUATERNION_SHARE * skinnedZ;

    const normalX = source.normals[offset]!;
    const normalY = source.normals[offset + 1]!;
    const normalZ = source.normals[offset + 2]!;
    const normalTermX = realY * normalZ - realZ * normalY + realW * normalX;
    const normalTermY = realZ * normalX - realX * normalZ + realW * normalY;
    const normalTermZ = realX * normalY - realY * normalX + realW * normalZ;
    output.normals[offset] = normalX + scale * (realY * normalTermZ - realZ * normalTermY);
    output.normals[offset + 1] = normalY + scale * (realZ * normalTermX - realX * normalTermZ);
    output.normals[offset + 2] = normalZ + scale * (realX * normalTermY - realY * normalTermX);
  }
}
