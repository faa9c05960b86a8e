import { Box3, Vector3 } from 'three';
import type { Part } from '../gear/gear';
import type { Frame } from '../motion/animate';
import type { Camera } from './camera';
import type { Figure } from './figure';
import { SURFACE_SAMPLE_AREA, tessellateShape } from './tessellate';

const CELL_SIZE = 0.025;
const GRID_MARGIN = 0.85;
const MAX_DARKNESS = 170;

/** Surfaces near the floor cast a tight, dark shadow, and higher ones a wide, faint one. */
const HEIGHT_BANDS = [
  { fadeHeight: 0.05, strength: 0.65, blurRadius: 1, blurCount: 1 },
  { fadeHeight: 0.4, strength: 0.15, blurRadius: 2, blurCount: 2 },
  { fadeHeight: 2, strength: 0.11, blurRadius: 7, blurCount: 2 },
];

/** Box-blurs each row of `source`, and writes it as a column of `output`. */
function blurAndTranspose(source: Float32Array, output: Float32Array, rowLength: number, radius: number): void {
  const rowCount = source.length / rowLength;
  const scale = 1 / (2 * radius + 1);
  for (let row = 0; row < rowCount; row++) {
    let sum = 0;
    for (let column = -radius; column < rowLength; column++) {
      if (column + radius < rowLength) sum += source[row * rowLength + column + radius]!;
      if (column >= 0) output[column * rowCount + row] = sum * scale;
      if (column >= radius) sum -= source[row * rowLength + column - radius]!;
    }
  }
}

/** A soft shadow on the white floor, made by splatting surface area onto a grid and blurring it. */
export class FloorShadow {
  private readonly origin: Vector3;
  private readonly columnCount: number;
  private readonly rowCount: number;
  private readonly bands: Float32Array[];
  private readonly transposed: Float32Array;
  private readonly fixedDensity: Float32Array;
  private readonly darkness: Uint8Array;

  constructor(frames: Frame[]) {
    const positions = [...new Set(frames)]
      .flatMap(({ skeleton, parts }) => [...skeleton.bones, ...parts])
      .map(({ position }) => position);
    const { min, max } = new Box3().setFromPoints(positions).expandByScalar(GRID_MARGIN);
    this.origin = min;
    this.columnCount = Math.ceil((max.x - min.x) / CELL_SIZE);
    this.rowCount = Math.ceil((max.z - min.z) / CELL_SIZE);
    const cellCount = this.columnCount * this.rowCount;
    this.bands = HEIGHT_BANDS.map(() => new Float32Array(cellCount));
    this.transposed = new Float32Array(cellCount);
    this.darkness = new Uint8Array(cellCount);
    this.splatParts(
      frames[0]!.parts.filter(({ isFixed, material }) => isFixed && material !== 'mat' && material !== 'wall'),
      0.5,
    );
    this.fixedDensity = this.flushBands(new Float32Array(cellCount));
  }

  update(figure: Figure, { parts }: Frame): void {
    const { positions } = figure.posed;
    const point = new Vector3();
    figure.shadowVertexAreas.forEach((area, vertex) => this.splatArea(point.fromArray(positions, vertex * 3), area));
    this.splatParts(
      parts.filter((part) => !part.isFixed),
      0.7,
    );
    const density = this.flushBands(this.fixedDensity.slice());
    for (let cell = 0; cell < density.length; cell++) {
      this.darkness[cell] = density[cell]! > 0.002 ? MAX_DARKNESS * (1 - Math.exp(-density[cell]!)) + 0.5 : 0;
    }
  }

  /** Darkens white RGB `pixels`. The camera has no roll, so each pixel row is a straight line on the floor. */
  draw({ width, height, focalLength, centerX, centerY, viewToWorld }: Camera, pixels: Uint8Array): void {
    const { darkness, columnCount, rowCount } = this;
    const cameraPosition = new Vector3().setFromMatrixPosition(viewToWorld);
    const right = new Vector3().setFromMatrixColumn(viewToWorld, 0);
    const ray = new Vector3();
    for (let row = 0; row < height; row++) {
      ray
        .set((0.5 - centerX) / focalLength, (centerY - row - 0.5) / focalLength, -1)
        .applyMatrix4(viewToWorld)
        .sub(cameraPosition);
      if (ray.y >= 0) continue;
      const distance = -cameraPosition.y / ray.y;
      const stepU = (distance * right.x) / focalLength / CELL_SIZE;
      const stepV = (distance * right.z) / focalLength / CELL_SIZE;
      let u = (cameraPosition.x + distance * ray.x - this.origin.x) / CELL_SIZE;
      let v = (cameraPosition.z + distance * ray.z - this.origin.z) / CELL_SIZE;
      for (let column = 0; column < width; column++, u += stepU, v += stepV) {
        if (u <= 0 || v <= 0 || u >= columnCount - 1 || v >= rowCount - 1) continue;
        const cell = (v | 0) * columnCount + (u | 0);
        if (darkness[cell]! + darkness[cell + columnCount + 1]! === 0) continue;
        const fractionU = u - (u | 0);
        const near = darkness[cell]! + (darkness[cell + 1]! - darkness[cell]!) * fractionU;
        const far =
          darkness[cell + columnCount]! +
          (darkness[cell + columnCount + 1]! - darkness[cell + columnCount]!) * fractionU;
        const shade = near + (far - near) * (v - (v | 0));
        const offset = (row * width + column) * 3;
        pixels[offset] = 255.4 - shade;
        pixels[offset + 1] = 255.4 - shade * 0.99;
        pixels[offset + 2] = 255.4 - shade * 0.96;
      }
    }
  }

  /** Adds the blurred bands to `density` and empties them. */
  private flushBands(density: Float32Array): Float32Array {
    HEIGHT_BANDS.forEach(({ strength, blurRadius, blurCount }, bandIndex) => {
      const band = this.bands[bandIndex]!;
      for (let pass = 0; pass < blurCount; pass++) {
        blurAndTranspose(band, this.transposed, this.columnCount, blurRadius);
        blurAndTranspose(this.transposed, band, this.rowCount, blurRadius);
      }
      for (let cell = 0; cell < band.length; cell++) density[cell]! += band[cell]! * strength;
      band.fill(0);
    });
    return density;
  }

  private splatParts(parts: Part[], opacity: number): void {
    const point = new Vector3();
    for (const { shape, position, rotation } of parts) {
      for (const sample of tessellateShape(shape).surfaceSamples) {
        this.splatArea(point.copy(sample).applyQuaternion(rotation).add(position), SURFACE_SAMPLE_AREA * opacity);
      }
    }
  }

  private splatArea({ x, y, z }: Vector3, area: number): void {
    const u = (x - this.origin.x) / CELL_SIZE;
    const v = (z - this.origin.z) / CELL_SIZE;
    if (u < 0 || v < 0 || u >= this.columnCount - 1 || v >= this.rowCount - 1) return;
    const cell = (v | 0) * this.columnCount + (u | 0);
    const fractionU = u - (u | 0);
    const fractionV = v - (v | 0);
    for (let bandIndex = 0; bandIndex < HEIGHT_BANDS.length; bandIndex++) {
      const weight = (area / CELL_SIZE ** 2) * (1 - y / HEIGHT_BANDS[bandIndex]!.fadeHeight);
      if (weight <= 0) continue;
      const band = this.bands[bandIndex]!;
      band[cell]! += weight * (1 - fractionU) * (1 - fractionV);
      band[cell + 1]! += weight * fractionU * (1 - fractionV);
      band[cell + this.columnCount]! += weight * (1 - fractionU) * fractionV;
      band[cell + this.columnCount + 1]! += weight * fractionU * fractionV;
    }
  }
}
