import type { Body } from '../body/bodies';
import { BIND_POSE } from '../body/bones';
import type { BodyField } from './body-field';
import { toArmSpace, toLegSpace } from './limb-space';

/** A vertex of the smooth body, folded onto the left half, in every space that the sculptor uses. */
export interface SurfacePoint {
  x: number;
  y: number;
  z: number;
  isRightSide: boolean;
  armAffinity: number;
  armAlong: number;
  armOutward: number;
  armFront: number;
  legAlong: number;
  legOutward: number;
}

export function createSurfacePoints(body: Body, field: BodyField, positions: Float32Array): SurfacePoint[] {
  return Array.from({ length: positions.length / 3 }, (_, vertex) => {
    const x = Math.abs(positions[vertex * 3]!);
    const y = positions[vertex * 3 + 1]!;
    const z = positions[vertex * 3 + 2]!;
    const arm = toArmSpace(body, x, y);
    const leg = toLegSpace(body, x, y);
    return {
      x,
      y,
      z,
      isRightSide: positions[vertex * 3]! < 0,
      armAffinity: field.measureArmAffinity(x, y, z),
      armAlong: arm.along,
      armOutward: arm.outward,
      armFront: z - BIND_POSE.shoulderZ,
      legAlong: leg.along,
      legOutward: leg.outward,
    };
  });
}
