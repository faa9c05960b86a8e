export const SHADOW_MAP_SIZE = 512;
/** The width of the scene that the map covers, in metres. */
export const SHADOW_MAP_EXTENT = 3;
/** The map holds the back faces of a coarse mesh, which may lie slightly outside the fine one. */
const DEPTH_BIAS = 0.014;

/** The lit share of a filter three texels wide around (u, v). */
export function sampleShadowMap(depths: Float32Array, u: number, v: number, depth: number): number {
  const column = (u - 1.5) | 0;
  const row = (v - 1.5) | 0;
  if (column < 1 || row < 1 || column > SHADOW_MAP_SIZE - 4 || row > SHADOW_MAP_SIZE - 4) return 1;
  const fractionU = u - 1.5 - column;
  const fractionV = v - 1.5 - row;
  const biasedDepth = depth + DEPTH_BIAS;
  // Away from a shadow's edge the four corners agree, and the other texels need not be read.
  const firstRow = row * SHADOW_MAP_SIZE + column;
  const lastRow = firstRow + 3 * SHADOW_MAP_SIZE;
  if (
    depths[firstRow]! < biasedDepth &&
    depths[firstRow + 3]! < biasedDepth &&
    depths[lastRow]! < biasedDepth &&
    depths[lastRow + 3]! < biasedDepth
  )
    return 1;
  let litArea = 0;
  for (let line = 0; line < 4; line++) {
    const offset = (row + line) * SHADOW_MAP_SIZE + column;
    const litWidth =
      (depths[offset]! < biasedDepth ? 1 - fractionU : 0) +
      (depths[offset + 1]! < biasedDepth ? 1 : 0) +
      (depths[offset + 2]! < biasedDepth ? 1 : 0) +
      (depths[offset + 3]! < biasedDepth ? fractionU : 0);
    litArea += litWidth * (line === 0 ? 1 - fractionV : line === 3 ? fractionV : 1);
  }
  return litArea / 9;
}
