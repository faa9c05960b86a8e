/** A depth buffer in which a greater value is nearer and 0 is empty. */
export interface RasterTarget {
  width: number;
  height: number;
  /** The x offset of each sample within its pixel. Sample `n` of `N` lies at a y offset of `(n + 0.5) / N`. */
  sampleOffsets: Float64Array;
  depths: Float32Array;
  /** The offset in the index buffer of the triangle that each sample shows. */
  triangleOffsets: Int32Array;
  /** The first and last column that each row has written, so that empty pixels can be skipped. */
  rowStarts: Int32Array;
  rowEnds: Int32Array;
}

export const VERTEX_STRIDE = 10;

/** `sampleOffsets` must have a power of two as its length. */
export function createRasterTarget(width: number, height: number, sampleOffsets: number[]): RasterTarget {
  const sampleCount = width * height * sampleOffsets.length;
  return {
    width,
    height,
    sampleOffsets: Float64Array.from(sampleOffsets),
    depths: new Float32Array(sampleCount),
    triangleOffsets: new Int32Array(sampleCount),
    rowStarts: new Int32Array(height).fill(width),
    rowEnds: new Int32Array(height).fill(-1),
  };
}

export function clearRasterTarget({ width, height, sampleOffsets, depths, rowStarts, rowEnds }: RasterTarget): void {
  for (let row = 0; row < height; row++) {
    depths.fill(
      0,
      (row * width + rowStarts[row]!) * sampleOffsets.length,
      (row * width + rowEnds[row]! + 1) * sampleOffsets.length,
    );
  }
  rowStarts.fill(width);
  rowEnds.fill(-1);
}

/** Scan-converts the triangles of negative area. Each vertex has its x, y and depth at `fieldOffset`. */
export function rasterizeTriangles(
  target: RasterTarget,
  vertices: Float32Array,
  fieldOffset: number,
  indices: Uint32Array,
): void {
  const { width, height, sampleOffsets, depths, triangleOffsets, rowStarts, rowEnds } = target;
  const sampleCount = sampleOffsets.length | 0;
  const lineHeight = 1 / sampleCount;
  const sampleShift = Math.log2(sampleCount) | 0;
  for (let triangleOffset = 0; triangleOffset < indices.length; triangleOffset += 3) {
    const first = indices[triangleOffset]! * VERTEX_STRIDE + fieldOffset;
    const second = indices[triangleOffset + 1]! * VERTEX_STRIDE + fieldOffset;
    const third = indices[triangleOffset + 2]! * VERTEX_STRIDE + fieldOffset;
    const originX = vertices[first]!;
    const originY = vertices[first + 1]!;
    const secondX = vertices[second]! - originX;
    const secondY = vertices[second + 1]! - originY;
    const thirdX = vertices[third]! - originX;
    const thirdY = vertices[third + 1]! - originY;
    const area = secondX * thirdY - secondY * thirdX;
    if (!(area < 0)) continue;

    const top = secondY < 0 && secondY <= thirdY ? second : thirdY < 0 ? third : first;
    const bottom = secondY > 0 && secondY >= thirdY ? second : thirdY > 0 ? third : first;
    const middle = first + second + third - top - bottom;
    const topY = vertices[top + 1]!;
    const bottomY = vertices[bottom + 1]!;
    const firstLine = Math.max(0, Math.ceil(topY * sampleCount - 0.5) | 0);
    const endLine = Math.min(height * sampleCount, Math.ceil(bottomY * sampleCount - 0.5) | 0);
    if (firstLine >= endLine) continue;

    const topX = vertices[top]!;
    const middleX = vertices[middle]!;
    const middleY = vertices[middle + 1]!;
    const longSlope = (vertices[bottom]! - topX) / (bottomY - topY);
    const upperSlope = (middleX - topX) / (middleY - topY);
    const lowerSlope = (vertices[bottom]! - middleX) / (bottomY - middleY);
    const originDepth = vertices[first + 2]!;
    const secondDepth = (vertices[second + 2]! - originDepth) / area;
    const thirdDepth = (vertices[third + 2]! - originDepth) / area;
    const depthPerX = secondDepth * thirdY - thirdDepth * secondY;
    const depthPerY = thirdDepth * secondX - secondDepth * thirdX;

    for (let line = firstLine; line < endLine; line++) {
      const y = (line + 0.5) * lineHeight;
      const sample = line & (sampleCount - 1);
      const sampleX = sampleOffsets[sample]!;
      const longColumn = Math.ceil(topX + (y - topY) * longSlope - sampleX) | 0;
      const shortColumn =
        Math.ceil((y < middleY ? topX + (y - topY) * upperSlope : middleX + (y - middleY) * lowerSlope) - sampleX) | 0;
      const startColumn = Math.max(0, Math.min(longColumn, shortColumn));
      const endColumn = Math.min(width, Math.max(longColumn, shortColumn));
      if (startColumn >= endColumn) continue;
      const row = line >> sampleShift;
      if (startColumn < rowStarts[row]!) rowStarts[row] = startColumn;
      if (endColumn > rowEnds[row]!) rowEnds[row] = endColumn - 1;
      let depth = originDepth + (startColumn + sampleX - originX) * depthPerX + (y - originY) * depthPerY;
      let index = ((row * width + startColumn) << sampleShift) + sample;
      for (let column = startColumn; column < endColumn; column++, index += sampleCount, depth += depthPerX) {
        if (depth <= depths[index]!) continue;
        depths[index] = depth;
        triangleOffsets[index] = triangleOffset;
      }
    }
  }
}
