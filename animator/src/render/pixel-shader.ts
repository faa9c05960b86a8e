import { hypot, smoothstep } from '../math/scalar';
import { offsetPoint } from '../math/vector';
import { LIGHT_DIRECTION } from './camera';
import { ATTRIBUTE_COUNT, INACTIVE_VALUE, shadeFigure, type FigureAttributes } from './figure-shader';
import { FIGURE_MATERIAL_INDEX, GEAR_MATERIALS, getMaterialIndex, type SurfaceSample } from './materials';
import { VERTEX_STRIDE, type RasterTarget } from './rasterizer';
import { AMBIENT_FIELD, NORMAL_FIELD, SCREEN_FIELD, SHADOW_FIELD, type SceneBuffer } from './scene-buffer';
import { sampleShadowMap } from './shadow-map';

export interface ShadingInputs {
  scene: SceneBuffer;
  visibility: RasterTarget;
  shadowDepths: Float32Array;
  figureAttributes: FigureAttributes;
  focalLength: number;
  /** RGB. Holds the floor beforehand and the finished image afterwards. */
  pixels: Uint8Array;
}

/** A rotated grid. */
export const SAMPLE_OFFSETS = [0.375, 0.875, 0.125, 0.625];
const SAMPLE_COUNT = 4;
/** Samples of one material closer in depth than this, in metres, are shaded once. */
const MERGE_DISTANCE = 0.008;

const { x: LIGHT_X, y: LIGHT_Y, z: LIGHT_Z } = LIGHT_DIRECTION;
const { x: HALFWAY_X, y: HALFWAY_Y, z: HALFWAY_Z } = offsetPoint(LIGHT_DIRECTION, [0, 0, 1]).normalize();
const STEEL_INDEX = getMaterialIndex('steel');
const MAT_INDEX = getMaterialIndex('mat');
const WALL_INDEX = getMaterialIndex('wall');
const GAMMA_TABLE = Float32Array.from({ length: 4096 }, (_, index) => 255 * (index / 4096) ** 0.4545);

// Reused for every pixel.
const vertexValues = new Float64Array(VERTEX_STRIDE);
const attributeValues = new Float64Array(ATTRIBUTE_COUNT).fill(INACTIVE_VALUE);
let previousMask = 0;
const surface: SurfaceSample = { specular: 0.5, openness: 0.5, red: 0.5, green: 0.5, blue: 0.5 };
const colorSums = new Float64Array(3);

function encodeGamma(value: number): number {
  return value >= 1 ? 255 : value > 0 ? GAMMA_TABLE[(value * 4096) | 0]! : 0;
}

/** Fills `vertexValues` and, on the figure, `attributeValues`. */
function interpolateTriangle(
  { scene, visibility, figureAttributes }: ShadingInputs,
  triangleOffset: number,
  column: number,
  row: number,
  sample: number,
): void {
  const { vertices, indices } = scene;
  const first = indices[triangleOffset]!;
  const second = indices[triangleOffset + 1]!;
  const third = indices[triangleOffset + 2]!;
  const firstOffset = first * VERTEX_STRIDE;
  const secondOffset = second * VERTEX_STRIDE;
  const thirdOffset = third * VERTEX_STRIDE;
  const originX = vertices[firstOffset]!;
  const originY = vertices[firstOffset + 1]!;
  const secondX = vertices[secondOffset]! - originX;
  const secondY = vertices[secondOffset + 1]! - originY;
  const thirdX = vertices[thirdOffset]! - originX;
  const thirdY = vertices[thirdOffset + 1]! - originY;
  const x = column + visibility.sampleOffsets[sample]! - originX;
  const y = row + (sample + 0.5) / SAMPLE_COUNT - originY;
  const inverseArea = 1 / (secondX * thirdY - secondY * thirdX);
  const secondWeight = (x * thirdY - y * thirdX) * inverseArea;
  const thirdWeight = (secondX * y - secondY * x) * inverseArea;
  const firstWeight = 1 - secondWeight - thirdWeight;
  // Fields 0 and 1, the pixel's position, are known.
  for (let field = 2; field < vertexValues.length; field++) {
    vertexValues[field] =
      vertices[firstOffset + field]! * firstWeight +
      vertices[secondOffset + field]! * secondWeight +
      vertices[thirdOffset + field]! * thirdWeight;
  }
  if (scene.materialIndices[first] !== FIGURE_MATERIAL_INDEX) return;

  const { values, activeMasks } = figureAttributes;
  const stride = attributeValues.length;
  const mask = activeMasks[(triangleOffset / 3) | 0]!;
  for (let remaining = mask | previousMask; remaining !== 0; remaining &= remaining - 1) {
    const bit = remaining & -remaining;
    const field = 31 - Math.clz32(bit);
    attributeValues[field] =
      mask & bit
        ? values[first * stride + field]! * firstWeight +
          values[second * stride + field]! * secondWeight +
          values[third * stride + field]! * thirdWeight
        : INACTIVE_VALUE;
  }
  previousMask = mask;
}

function shadeGear(materialIndex: number, reflectionY: number): void {
  const { color, specular } = GEAR_MATERIALS[materialIndex]!;
  // Steel mirrors a studio with a bright ceiling, a dark horizon and a white floor.
  const brightness =
    materialIndex === STEEL_INDEX
      ? 0.16 + 0.6 * smoothstep(-0.25, 0.3, reflectionY) + 0.5 * smoothstep(-0.6, -1, reflectionY)
      : 1;
  surface.red = color.red * brightness;
  surface.green = color.green * brightness;
  surface.blue = color.blue * brightness;
  surface.specular = specular;
  surface.openness = 1;
}

/** Lights the interpolated point with a warm key, a cool fill and a rim light, and adds it to `colorSums`. */
function addLitColor({ shadowDepths, focalLength }: ShadingInputs, materialIndex: number, sampleCount: number): void {
  const inverseLength =
    1 / hypot(vertexValues[NORMAL_FIELD]!, vertexValues[NORMAL_FIELD + 1]!, vertexValues[NORMAL_FIELD + 2]);
  const normalX = vertexValues[NORMAL_FIELD]! * inverseLength;
  const normalY = vertexValues[NORMAL_FIELD + 1]! * inverseLength;
  const normalZ = vertexValues[NORMAL_FIELD + 2]! * inverseLength;
  if (materialIndex === FIGURE_MATERIAL_INDEX) {
    shadeFigure(
      attributeValues,
      1.1 / (focalLength * vertexValues[SCREEN_FIELD + 2]! * Math.max(0.35, normalZ)),
      surface,
    );
  } else {
    shadeGear(materialIndex, 2 * normalZ * normalY);
  }

  const openness = vertexValues[AMBIENT_FIELD]! * surface.openness;
  const facing = Math.max(0, (normalX * LIGHT_X + normalY * LIGHT_Y + normalZ * LIGHT_Z + 0.12) / 1.12);
  const litShare =
    facing > 0
      ? sampleShadowMap(
          shadowDepths,
          vertexValues[SHADOW_FIELD]!,
          vertexValues[SHADOW_FIELD + 1]!,
          vertexValues[SHADOW_FIELD + 2]!,
        )
      : 0;
  const keyStrength = 0.25 + 0.75 * litShare;
  const key = facing * keyStrength * 0.46 * (1 + openness);
  const fill =
    openness * (0.18 + 0.03 * normalY + 0.27 * Math.max(0, normalX * 0.45 - normalY * 0.35 + normalZ * 0.82));
  const alignment = Math.max(0, normalX * HALFWAY_X + normalY * HALFWAY_Y + normalZ * HALFWAY_Z);
  const alignmentPower3 = alignment * alignment * alignment;
  const alignmentPower9 = alignmentPower3 * alignmentPower3 * alignmentPower3;
  const grazing = 1 - Math.abs(normalZ);
  const rim = 1.5 * grazing * grazing * Math.max(0, normalX * 0.9 + normalY * 0.35 - normalZ * 0.2);
  const gloss = surface.specular * openness * (alignmentPower9 * alignmentPower9 * alignmentPower9 * keyStrength + rim);
  colorSums[0]! += sampleCount * encodeGamma(surface.red * (key + fill * 0.95) + gloss);
  colorSums[1]! += sampleCount * encodeGamma(surface.green * (key + fill) * 0.98 + gloss);
  colorSums[2]! += sampleCount * encodeGamma(surface.blue * (key * 0.95 + fill * 1.04) + gloss);
}

/** Mats and walls are unlit, so that they stay pale from every angle. A mat takes on the floor's shadow. */
function addFlatColor({ scene, pixels }: ShadingInputs, vertex: number, pixel: number, sampleCount: number): void {
  const materialIndex = scene.materialIndices[vertex]!;
  const { color } = GEAR_MATERIALS[materialIndex]!;
  const brightness =
    materialIndex === MAT_INDEX
      ? pixels[pixel * 3]! / 255
      : 0.96 - 0.04 * scene.vertices[vertex * VERTEX_STRIDE + NORMAL_FIELD]!;
  colorSums[0]! += sampleCount * brightness * encodeGamma(color.red);
  colorSums[1]! += sampleCount * brightness * encodeGamma(color.green);
  colorSums[2]! += sampleCount * brightness * encodeGamma(color.blue);
}

function shadePixel(inputs: ShadingInputs, column: number, row: number): void {
  const { scene, visibility, pixels } = inputs;
  const { depths, triangleOffsets } = visibility;
  const pixel = row * visibility.width + column;
  const firstSample = pixel * SAMPLE_COUNT;
  let emptyCount = SAMPLE_COUNT;
  colorSums[0] = colorSums[1] = colorSums[2] = 0;
  for (let sample = firstSample; sample < firstSample + SAMPLE_COUNT; sample++) {
    const depth = depths[sample]!;
    if (depth === 0) continue;
    const triangleOffset = triangleOffsets[sample]!;
    const vertex = scene.indices[triangleOffset]!;
    const materialIndex = scene.materialIndices[vertex]!;
    let mergedCount = 1;
    for (let other = sample + 1; other < firstSample + SAMPLE_COUNT; other++) {
      if (Math.abs(depths[other]! - depth) >= depth * depth * MERGE_DISTANCE) continue;
      const otherOffset = triangleOffsets[other]!;
      if (otherOffset !== triangleOffset && scene.materialIndices[scene.indices[otherOffset]!] !== materialIndex)
        continue;
      depths[other] = 0;
      mergedCount++;
    }
    emptyCount -= mergedCount;
    if (materialIndex === MAT_INDEX || materialIndex === WALL_INDEX) {
      addFlatColor(inputs, vertex, pixel, mergedCount);
    } else {
      interpolateTriangle(inputs, triangleOffset, column, row, sample - firstSample);
      addLitColor(inputs, materialIndex, mergedCount);
    }
  }
  for (let channel = 0; channel < 3; channel++) {
    pixels[pixel * 3 + channel] =
      (colorSums[channel]! + emptyCount * pixels[pixel * 3 + channel]!) / SAMPLE_COUNT + 0.4;
  }
}

/** Shades each covered pixel once per surface that it shows. */
export function shadeVisiblePixels(inputs: ShadingInputs): void {
  const { width, height, depths, rowStarts, rowEnds } = inputs.visibility;
  for (let row = 0; row < height; row++) {
    for (let column = rowStarts[row]!; column <= rowEnds[row]!; column++) {
      const sample = (row * width + column) * SAMPLE_COUNT;
      if (depths[sample]! + depths[sample + 1]! + depths[sample + 2]! + depths[sample + 3]! > 0)
        shadePixel(inputs, column, row);
    }
  }
}
