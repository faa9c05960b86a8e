import { hypot } from '../math/scalar';
import type { Surface } from './surface-nets';

/** Returns per-vertex `values` after `iterationCount` rounds of Laplacian smoothing. */
export function smoothAttribute(
  { positions, indices }: Surface,
  values: ArrayLike<number>,
  iterationCount: number,
): Float32Array {
  const vertexCount = positions.length / 3;
  const width = values.length / vertexCount;
  const result = Float32Array.from(values);
  const sums = new Float32Array(values.length);
  const neighborCounts = new Uint8Array(vertexCount);
  for (const vertex of indices) neighborCounts[vertex]! += 1;
  const neighbors = indices.map((_, corner) => indices[corner % 3 === 2 ? corner - 2 : corner + 1]!);
  for (let iteration = 0; iteration < iterationCount; iteration++) {
    sums.fill(0);
    for (let component = 0; component < width; component++) {
      for (let corner = 0; corner < indices.length; corner++) {
        sums[indices[corner]! * width + component]! += result[neighbors[corner]! * width + component]!;
      }
      for (let vertex = 0; vertex < vertexCount; vertex++) {
        const offset = vertex * width + component;
        if (neighborCounts[vertex]! > 0)
          result[offset] = 0.3 * result[offset]! + (0.7 * sums[offset]!) / neighborCounts[vertex]!;
      }
    }
  }
  return result;
}

export function computeNormals(surface: Surface, smoothingIterationCount: number): Float32Array {
  const { positions, indices } = surface;
  const sums = new Float32Array(positions.length);
  for (let corner = 0; corner < indices.length; corner += 3) {
    const first = indices[corner]! * 3;
    const second = indices[corner + 1]! * 3;
    const third = indices[corner + 2]! * 3;
    for (let axis = 0; axis < 3; axis++) {
      const u = (axis + 1) % 3;
      const v = (axis + 2) % 3;
      const crossProduct =
        (positions[second + u]! - positions[first + u]!) * (positions[third + v]! - positions[first + v]!) -
        (positions[second + v]! - positions[first + v]!) * (positions[third + u]! - positions[first + u]!);
      sums[first + axis]! += crossProduct;
      sums[second + axis]! += crossProduct;
      sums[third + axis]! += crossProduct;
    }
  }
  const normals = smoothAttribute(surface, sums, smoothingIterationCount);
  for (let offset = 0; offset < normals.length; offset += 3) {
    const length = hypot(normals[offset]!, normals[offset + 1]!, normals[offset + 2]) || 1;
    for (let axis = 0; axis < 3; axis++) normals[offset + axis]! /= length;
  }
  return normals;
}
