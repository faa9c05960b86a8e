import { clamp, hypot, interpolateHermite, lerp, smoothstep } from '../math/scalar';
import { smoothMax, type DistanceField } from './distance-fields';

/** A position on the loft's axis and the four radii there, in centimetres. */
export type Section = readonly [along: number, inner: number, outer: number, front: number, back: number];

const TABLE_SIZE = 2000;

/** Samples the four radii with cubic Hermite interpolation. */
function tabulateRadii(rows: number[][], start: number, end: number): Float64Array {
  const table = new Float64Array((TABLE_SIZE + 2) * 4);
  let rowIndex = 0;
  for (let entry = 0; entry <= TABLE_SIZE + 1; entry++) {
    const along = Math.min(end, lerp(start, end, entry / TABLE_SIZE));
    while (rowIndex < rows.length - 2 && along > rows[rowIndex + 1]![0]!) rowIndex++;
    const before = rows[Math.max(rowIndex - 1, 0)]!;
    const from = rows[rowIndex]!;
    const to = rows[rowIndex + 1]!;
    const after = rows[Math.min(rowIndex + 2, rows.length - 1)]!;
    const span = to[0]! - from[0]!;
    const weight = (along - from[0]!) / span;
    for (let column = 1; column <= 4; column++) {
      const startSlope = (span * (to[column]! - before[column]!)) / (to[0]! - before[0]!);
      const endSlope = (span * (after[column]! - from[column]!)) / (after[0]! - from[0]!);
      table[entry * 4 + column - 1] = interpolateHermite(from[column]!, to[column]!, startSlope, endSlope, weight);
    }
  }
  return table;
}

/** A field of (along, outward, front) through superellipse sections; `squareness` 0 gives ellipses. */
export function createLoft(
  sections: Section[],
  squareness: number,
  getScale: (along: number) => number = () => 1,
): DistanceField {
  const rows = sections.map(([along, ...radii]) => [
    along / 100,
    ...radii.map((radius) => (radius / 100) * getScale(along)),
  ]);
  const start = rows[0]![0]!;
  const end = rows[rows.length - 1]![0]!;
  const table = tabulateRadii(rows, start, end);

  const measureSection: DistanceField = (along, x, z) => {
    const position = clamp((along - start) / (end - start)) * TABLE_SIZE;
    const offset = Math.floor(position) * 4;
    const weight = position - Math.floor(position);
    const inner = lerp(table[offset]!, table[offset + 4]!, weight);
    const outer = lerp(table[offset + 1]!, table[offset + 5]!, weight);
    const front = lerp(table[offset + 2]!, table[offset + 6]!, weight);
    const back = lerp(table[offset + 3]!, table[offset + 7]!, weight);
    const halfWidth = (inner + outer) / 2;
    const halfDepth = (front + back) / 2;
    const unitX = (x - (outer - inner) / 2) / halfWidth;
    const unitZ = (z - (front - back) / 2) / halfDepth;
    const ellipse = hypot(unitX, unitZ) + 1e-9;
    const level = lerp(ellipse, Math.sqrt(hypot(unitX * unitX, unitZ * unitZ)), squareness);
    return ((level - 1) * ellipse) / (hypot(unitX / halfWidth, unitZ / halfDepth) + 1e-8);
  };

  return (along, x, z) => {
    let distance = measureSection(along, x, z);
    if (distance < 0.2) {
      // Where the loft tapers, the surface is nearer than the section's own outline.
      const slope = (measureSection(along + 0.006, x, z) - measureSection(along - 0.006, x, z)) / 0.012;
      distance /= Math.sqrt(1 + slope * slope * (1 - smoothstep(0.02, 0.12, distance)));
    }
    return smoothMax(distance, Math.max(start - along, along - end), 0.015);
  };
}
