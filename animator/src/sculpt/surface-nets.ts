import type { Triple } from '../math/vector';
import type { DistanceField } from './distance-fields';

export interface Surface {
  positions: Float32Array;
  indices: Uint32Array;
}

const CELL_SIZE = 0.0035;
const SIZE_X = 448;
const SIZE_Y = 536;
const SIZE_Z = 124;
const ORIGIN: Triple = [(-(SIZE_X - 1) / 2) * CELL_SIZE, -0.012, -0.19];
const STRIDES = [1, SIZE_X, SIZE_X * SIZE_Y] as const;
const BLOCK_SIZE = 4;
/** A block whose centre is farther than this from the surface is not sampled cell by cell. */
const BAND_WIDTH = 0.021;

function getCellIndex(x: number, y: number, z: number): number {
  return x + SIZE_X * (y + SIZE_Y * z);
}

function toPosition(x: number, y: number, z: number): Triple {
  return [ORIGIN[0] + x * CELL_SIZE, ORIGIN[1] + y * CELL_SIZE, ORIGIN[2] + z * CELL_SIZE];
}

function visitBlock([startX, startY, startZ]: Triple, visit: (x: number, y: number, z: number) => void): void {
  for (let z = startZ; z < startZ + BLOCK_SIZE; z++) {
    for (let y = startY; y < startY + BLOCK_SIZE; y++) {
      for (let x = startX; x < startX + BLOCK_SIZE; x++) visit(x, y, z);
    }
  }
}

function sampleField(field: DistanceField): { grid: Float32Array; surfaceBlocks: Triple[] } {
  const grid = new Float32Array(SIZE_X * SIZE_Y * SIZE_Z);
  const surfaceBlocks: Triple[] = [];
  for (let blockZ = 0; blockZ < SIZE_Z; blockZ += BLOCK_SIZE) {
    for (let blockY = 0; blockY < SIZE_Y; blockY += BLOCK_SIZE) {
      for (let blockX = SIZE_X / 2; blockX < SIZE_X; blockX += BLOCK_SIZE) {
        const centerDistance = field(...toPosition(blockX + 1.5, blockY + 1.5, blockZ + 1.5));
        const isNearSurface = Math.abs(centerDistance) < BAND_WIDTH;
        if (isNearSurface) surfaceBlocks.push([blockX, blockY, blockZ], [SIZE_X - BLOCK_SIZE - blockX, blockY, blockZ]);
        visitBlock([blockX, blockY, blockZ], (x, y, z) => {
          const distance = isNearSurface ? field(...toPosition(x, y, z)) : centerDistance;
          grid[getCellIndex(x, y, z)] = distance;
          grid[getCellIndex(SIZE_X - 1 - x, y, z)] = distance;
        });
      }
    }
  }
  return { grid, surfaceBlocks };
}

/** The mean of the points where the surface crosses the cell's edges. Bits 0 to 2 of a corner are its x, y and z. */
function findCellVertex(grid: Float32Array, x: number, y: number, z: number): Triple | undefined {
  if (x === SIZE_X - 1 || y === SIZE_Y - 1 || z === SIZE_Z - 1) return undefined;
  let sumX = 0;
  let sumY = 0;
  let sumZ = 0;
  let crossingCount = 0;
  for (let corner = 0; corner < 8; corner++) {
    const cornerIndex = getCellIndex(x + (corner & 1), y + ((corner >> 1) & 1), z + (corner >> 2));
    for (let axis = 0; axis < 3; axis++) {
      if (corner & (1 << axis)) continue;
      const start = grid[cornerIndex]!;
      const end = grid[cornerIndex + STRIDES[axis]!]!;
      if (start < 0 === end < 0) continue;
      const crossing = start / (start - end);
      sumX += axis === 0 ? crossing : corner & 1;
      sumY += axis === 1 ? crossing : (corner >> 1) & 1;
      sumZ += axis === 2 ? crossing : corner >> 2;
      crossingCount++;
    }
  }
  if (crossingCount === 0) return undefined;
  return toPosition(x + sumX / crossingCount, y + sumY / crossingCount, z + sumZ / crossingCount);
}

/** Meshes `field` and its mirror image in X with narrow-band surface nets. */
export function extractSurface(field: DistanceField): Surface {
  const { grid, surfaceBlocks } = sampleField(field);
  const positions: number[] = [];
  const vertexByCell = new Map<number, number>();
  for (const block of surfaceBlocks) {
    visitBlock(block, (x, y, z) => {
      const position = findCellVertex(grid, x, y, z);
      if (!position) return;
      vertexByCell.set(getCellIndex(x, y, z), positions.length / 3);
      positions.push(...position);
    });
  }
  const indices: number[] = [];
  for (const cell of vertexByCell.keys()) {
    for (let axis = 0; axis < 3; axis++) {
      if (grid[cell]! < 0 === grid[cell + STRIDES[axis]!]! < 0) continue;
      const strideU = STRIDES[(axis + 1) % 3]!;
      const strideV = STRIDES[(axis + 2) % 3]!;
      const quad = [cell, cell - strideU, cell - strideU - strideV, cell - strideV].flatMap(
        (corner) => vertexByCell.get(corner) ?? [],
      );
      if (quad.length < 4) continue;
      if (grid[cell]! >= 0) quad.reverse();
      indices.push(quad[0]!, quad[1]!, quad[2]!, quad[0]!, quad[2]!, quad[3]!);
    }
  }
  return { positions: Float32Array.from(positions), indices: Uint32Array.from(indices) };
}
