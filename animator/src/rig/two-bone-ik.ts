import type { Quaternion, Vector3 } from 'three';
import { clamp, lerp, RADIANS_PER_DEGREE } from '../math/scalar';
import { createBasisRotation, rotateLocally } from '../math/vector';

interface TwoBoneChain {
  /** From the root joint to the target. */
  reach: Vector3;
  /** The direction in which the middle joint points. */
  pole: Vector3;
  upperLength: number;
  lowerLength: number;
  /** The sign of flexion about the upper bone's X axis: 1 for a knee, -1 for an elbow. */
  flexionSign: 1 | -1;
}

export interface TwoBoneSolution {
  upperRotation: Quaternion;
  flexion: number;
  requiredCosine?: number;
}

/** Bones point along their -Y axis. A target out of reach gives a straight limb that points at it. */
export function solveTwoBoneIk({ reach, pole, upperLength, lowerLength, flexionSign }: TwoBoneChain): TwoBoneSolution {
  const requiredCosine = (reach.lengthSq() - upperLength ** 2 - lowerLength ** 2) / (2 * upperLength * lowerLength);
  const flexion = Math.acos(clamp(requiredCosine, -1, 1));
  const rootAngle = Math.atan2(lowerLength * Math.sin(flexion), upperLength + lowerLength * Math.cos(flexion));
  const straightRotation = createBasisRotation(reach.clone().negate(), pole.clone().multiplyScalar(flexionSign));
  return {
    upperRotation: rotateLocally(straightRotation, 'x', (-flexionSign * rootAngle) / RADIANS_PER_DEGREE),
    flexion: flexion / RADIANS_PER_DEGREE,
    requiredCosine,
  };
}

export function blendChains(from: TwoBoneSolution, to: TwoBoneSolution, weight: number): TwoBoneSolution {
  return {
    upperRotation: from.upperRotation.clone().slerp(to.upperRotation, weight),
    flexion: lerp(from.flexion, to.flexion, weight),
  };
}
