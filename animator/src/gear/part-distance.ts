import { Quaternion, Vector3 } from 'three';
import { hypot } from '../math/scalar';
import type { Triple } from '../math/vector';
import type { Part, Shape } from './gear';

const localPoint = new Vector3();
const inverseRotation = new Quaternion();

export function getHalfSize(shape: Shape): Triple {
  if (shape.kind === 'box') return [shape.size[0] / 2, shape.size[1] / 2, shape.size[2] / 2];
  return [shape.radius, shape.kind === 'cylinder' ? shape.length / 2 : shape.radius, shape.radius];
}

function measureBoxDistance(excessX: number, excessY: number, excessZ: number): number {
  return (
    hypot(Math.max(excessX, 0), Math.max(excessY, 0), Math.max(excessZ, 0)) +
    Math.min(Math.max(excessX, excessY, excessZ), 0)
  );
}

/** Signed distance from `point` to the surface of `part`: negative inside. */
export function measurePartDistance({ shape, position, rotation }: Part, point: Vector3): number {
  const { x, y, z } = localPoint.subVectors(point, position).applyQuaternion(inverseRotation.copy(rotation).invert());
  switch (shape.kind) {
    case 'sphere':
      return hypot(x, y, z) - shape.radius;
    case 'cylinder':
      return measureBoxDistance(hypot(x, z) - shape.radius, Math.abs(y) - shape.length / 2, -Infinity);
    case 'box': {
      const { size, cornerRadius } = shape;
      return (
        measureBoxDistance(
          Math.abs(x) - size[0] / 2 + cornerRadius,
          Math.abs(y) - size[1] / 2 + cornerRadius,
          Math.abs(z) - size[2] / 2 + cornerRadius,
        ) - cornerRadius
      );
    }
  }
}
