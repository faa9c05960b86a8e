import { MUSCLES, type MuscleName } from '../body/muscles';
import { SIDE_SIGNS, type Side } from '../body/sides';
import { clamp, hypot, smoothstep } from '../math/scalar';
import type { MotionDefinition } from '../motion/motion';
import { smoothMax } from '../sculpt/distance-fields';
import { BORDER_CHANNEL_COUNT, type FigureMesh } from '../sculpt/figure-mesh';
import { DEPTH_LIMIT } from '../sculpt/muscle-map';
import { MUSCLE_OUTLINES } from '../sculpt/muscle-outlines';
import type { Figure } from './figure';
import { createColor, type Color, type SurfaceSample } from './materials';

export type Highlights = Pick<MotionDefinition, 'primaryMuscles' | 'secondaryMuscles'>;

// Offsets within a vertex's attributes, which start with the border channels.
const CLOTH = BORDER_CHANNEL_COUNT;
const HAIR = CLOTH + 1;
const SHOE = CLOTH + 2;
const SHOE_TRIM = CLOTH + 3;
const PRIMARY = CLOTH + 4;
const SECONDARY = CLOTH + 5;
const FIBER = CLOTH + 6;
const CAVITY = CLOTH + 7;
const EYE_X = CLOTH + 8;
const EYE_Y = CLOTH + 9;
const CLOTH_PRIMARY = CLOTH + 10;
const CLOTH_SECONDARY = CLOTH + 11;
export const ATTRIBUTE_COUNT = CLOTH + 12;

/** These show well enough on bare skin, and their ends would only blot the cloth. */
const SKIN_ONLY_MUSCLES: MuscleName[] = ['abs', 'obliques', 'lowerBack', 'traps', 'frontDelts', 'rearDelts'];
/** These lie wholly under the shorts, so they are painted on the cloth even as secondary muscles. */
const COVERED_MUSCLES: MuscleName[] = ['glutes', 'abductors', 'hipFlexors'];

const TENDON_COLOR = createColor(0.62, 0.62, 0.62);
const MUSCLE_COLOR = createColor(0.505, 0.505, 0.51);
const PRIMARY_COLOR = createColor(0.72, 0.032, 0.02);
const SECONDARY_COLOR = createColor(0.84, 0.33, 0.26);
/** Stronger than on skin, where the paler tone would make the cloth look like bare flesh. */
const SECONDARY_CLOTH_COLOR = createColor(0.8, 0.22, 0.18);
const CLOTH_COLOR = createColor(0.045, 0.051, 0.064);
const HEM_COLOR = createColor(0.016, 0.018, 0.022);
const STITCH_COLOR = createColor(0.2, 0.21, 0.24);
const HAIR_COLOR = createColor(0.085, 0.085, 0.09);
const SHOE_COLOR = createColor(0.045, 0.05, 0.06);
const SHOE_TRIM_COLOR = createColor(0.8, 0.8, 0.8);

const FACE_HALF_HEIGHT = 0.08;
const HEM_DEPTH = 0.012;
const FIBER_FREQUENCY = 820;
/** One period of the irregular stripes of muscle fibres. */
const FIBER_PERIOD = 16 * Math.PI;
const FIBER_PATTERN = Float32Array.from({ length: 1024 }, (_, index) => {
  const phase = (index / 1024) * FIBER_PERIOD;
  return 0.6 * Math.sin(phase + 1.7 * Math.sin(phase * 0.375)) + 0.4 * Math.sin(phase * 0.5 + 1);
});

/** The signed distance to the union of `muscles`; `blendWidth` rounds the notches between them. */
function computeHighlightDepths(
  mesh: FigureMesh,
  muscles: { name: MuscleName; side: Side }[],
  blendWidth = 1e-6,
): Float32Array {
  const depths = new Float32Array(mesh.positions.length / 3).fill(-DEPTH_LIMIT);
  for (const { name, side } of muscles) {
    const sign = SIDE_SIGNS[side];
    for (const outlineDepths of mesh.outlineDepths.filter((_, index) => MUSCLE_OUTLINES[index]!.muscle === name)) {
      for (let vertex = 0; vertex < depths.length; vertex++) {
        if (mesh.positions[vertex * 3]! * sign >= 0 && outlineDepths[vertex]! > 0.001 - DEPTH_LIMIT)
          depths[vertex] = smoothMax(depths[vertex]!, outlineDepths[vertex]!, blendWidth);
      }
    }
  }
  return depths;
}

export interface FigureAttributes {
  /** Interleaved by vertex. */
  values: Float32Array;
  /** For each triangle, a bit for each attribute that can affect its colour; the others need no interpolation. */
  activeMasks: Int32Array;
}

/** Stands in for an attribute outside a triangle's mask: far outside every region. */
export const INACTIVE_VALUE = -1;
/** A region this far from all corners of a triangle does not reach it, even with an antialiased edge. */
const REGION_REACH = 0.01;

function computeActiveMask(channels: Float32Array[], first: number, second: number, third: number): number {
  let mask = (1 << FIBER) | (1 << CAVITY);
  // Only the greatest border channel is drawn, so one that is below another at every corner is hidden.
  let borderFloor = -REGION_REACH;
  for (const values of channels.slice(0, BORDER_CHANNEL_COUNT))
    borderFloor = Math.max(borderFloor, Math.min(values[first]!, values[second]!, values[third]!));
  channels.forEach((values, channel) => {
    const threshold = channel < BORDER_CHANNEL_COUNT ? borderFloor : -REGION_REACH;
    const maximum = Math.max(values[first]!, values[second]!, values[third]!);
    if (channel === EYE_Y && maximum > -FACE_HALF_HEIGHT) mask |= (1 << EYE_X) | (1 << EYE_Y);
    else if (channel !== EYE_X && maximum >= threshold) mask |= 1 << channel;
  });
  return mask;
}

export function createFigureAttributes(
  { mesh, body }: Figure,
  { primaryMuscles, secondaryMuscles = [] }: Highlights,
): FigureAttributes {
  const { positions, fibers } = mesh;
  const eyeCenterX = body.name === 'woman' ? 0.029 : 0.031;
  const primary = primaryMuscles.flatMap((selection) => MUSCLES[selection]);
  const secondary = secondaryMuscles.flatMap((selection) => MUSCLES[selection]);
  const channels = [
    ...mesh.borderChannels,
    ...mesh.coverings,
    computeHighlightDepths(mesh, primary),
    computeHighlightDepths(mesh, secondary),
    fibers,
    mesh.cavities,
    // The last term keeps the face off the back of the head.
    fibers.map(
      (_, vertex) => Math.abs(positions[vertex * 3]!) - eyeCenterX + Math.max(0, 0.05 - positions[vertex * 3 + 2]!) * 2,
    ),
    fibers.map((_, vertex) => positions[vertex * 3 + 1]! - 1.693 + body.headDrop),
    computeHighlightDepths(
      mesh,
      primary.filter(({ name }) => !SKIN_ONLY_MUSCLES.includes(name)),
      0.025,
    ),
    computeHighlightDepths(
      mesh,
      secondary.filter(({ name }) => COVERED_MUSCLES.includes(name)),
      0.025,
    ),
  ];
  const attributes = new Float32Array(fibers.length * ATTRIBUTE_COUNT);
  channels.forEach((values, channel) => {
    for (let vertex = 0; vertex < values.length; vertex++)
      attributes[vertex * ATTRIBUTE_COUNT + channel] = values[vertex]!;
  });
  const { indices } = mesh;
  const activeMasks = new Int32Array(indices.length / 3).map((_, triangle) =>
    computeActiveMask(channels, indices[triangle * 3]!, indices[triangle * 3 + 1]!, indices[triangle * 3 + 2]!),
  );
  return { values: attributes, activeMasks };
}

/** Brightness of the eye, lashes, brow and mouth, at an offset from the centre of the eye. */
function computeFaceBrightness(x: number, y: number): number {
  const lidHeight = 0.0046 * (1 - (x * x) / 0.00019);
  const eyeBrightness = (0.1 + 0.64 * smoothstep(0.0048, 0.006, hypot(x, y - 0.001))) / 0.62;
  const eye = 1 + (eyeBrightness - 1) * smoothstep(-0.0006, 0.0006, lidHeight - Math.abs(y));
  const lashes = 1 - 0.75 * smoothstep(0.0018, 0.0004, Math.abs(y - lidHeight)) * smoothstep(0.016, 0.012, Math.abs(x));
  const brow =
    1 -
    0.72 *
      smoothstep(0.0036, 0.0014, hypot(Math.max(Math.abs(x - 0.002) - 0.015, 0), y - 0.017 + (x - 0.004) ** 2 * 11));
  const mouthX = x + 0.03;
  const mouthY = y + 0.0615 - mouthX * mouthX * 3;
  const mouthLine = 0.55 * smoothstep(0.0018, 0.0004, Math.abs(mouthY)) * smoothstep(0.026, 0.019, mouthX);
  const lips = 0.16 * smoothstep(1.1, 0.8, hypot(mouthX / 0.023, mouthY / 0.0075));
  return eye * lashes * brow * (1 - mouthLine - lips);
}

function blendColor(surface: SurfaceSample, color: Color, weight: number, brightness: number): void {
  surface.red += (color.red * brightness - surface.red) * weight;
  surface.green += (color.green * brightness - surface.green) * weight;
  surface.blue += (color.blue * brightness - surface.blue) * weight;
}

function shadeSkin(values: Float64Array, pixelSize: number, surface: SurfaceSample): void {
  let depth = values[0]!;
  for (let channel = 1; channel < BORDER_CHANNEL_COUNT; channel++)
    if (values[channel]! > depth) depth = values[channel]!;
  let brightness = 0.5 + 0.5 * smoothstep(0, 0.0012 + pixelSize, Math.abs(depth));
  if (depth > 0.002) {
    const stripe = FIBER_PATTERN[((values[FIBER]! * FIBER_FREQUENCY * 1024) / FIBER_PERIOD) & 1023]!;
    // Fibres fade out where they are finer than a pixel.
    const contrast = smoothstep(0.002, 0.008, depth) * smoothstep(3, 1.4, pixelSize * FIBER_FREQUENCY);
    brightness *= 1 + stripe * contrast * (values[PRIMARY]! > 0 ? 0.22 : 0.12);
  }
  if (values[EYE_X]! < 0.03 && Math.abs(values[EYE_Y]!) < FACE_HALF_HEIGHT)
    brightness *= computeFaceBrightness(values[EYE_X]!, values[EYE_Y]!);
  blendColor(surface, TENDON_COLOR, 1, brightness);
  if (depth <= -0.002) return;
  const color =
    values[PRIMARY]! > -0.001 ? PRIMARY_COLOR : values[SECONDARY]! > -0.001 ? SECONDARY_COLOR : MUSCLE_COLOR;
  blendColor(surface, color, clamp(depth / 0.004 + 0.5), brightness * (0.82 + 0.22 * smoothstep(0, 0.016, depth)));
}

/** Paints `color` where `depth` is positive, with an antialiased edge. */
function paintRegion(surface: SurfaceSample, color: Color, depth: number, pixelSize: number): void {
  blendColor(surface, color, clamp(depth / pixelSize + 0.5), 1);
}

/** Worked muscles show on the cloth at full strength; the hem and the waistband stay dark and outline the garment. */
function shadeCloth(values: Float64Array, pixelSize: number, surface: SurfaceSample): void {
  const panelDepth = values[CLOTH]! - HEM_DEPTH;
  paintRegion(surface, HEM_COLOR, values[CLOTH]!, pixelSize);
  paintRegion(surface, STITCH_COLOR, panelDepth + 0.001, pixelSize);
  paintRegion(surface, CLOTH_COLOR, panelDepth, pixelSize);
  paintRegion(surface, SECONDARY_CLOTH_COLOR, Math.min(panelDepth, values[CLOTH_SECONDARY]! - 0.002), pixelSize);
  const primaryDepth = values[CLOTH_PRIMARY]! - 0.002;
  const primaryCoverage = clamp(Math.min(panelDepth, primaryDepth) / pixelSize + 0.5);
  blendColor(surface, PRIMARY_COLOR, primaryCoverage, 0.76 + 0.24 * smoothstep(0, 0.016, primaryDepth));
  surface.specular = 0.04;
}

/** `values` are the interpolated attributes, and `pixelSize` is the length of skin that one pixel covers. */
export function shadeFigure(values: Float64Array, pixelSize: number, surface: SurfaceSample): void {
  surface.specular = 0.16;
  surface.openness = clamp(1 + values[CAVITY]! * 110, 0.5, 1.08);
  const isCovered = values[CLOTH]! > pixelSize || values[HAIR]! > pixelSize || values[SHOE]! > pixelSize;
  if (!isCovered) shadeSkin(values, pixelSize, surface);
  if (values[CLOTH]! > -pixelSize) shadeCloth(values, pixelSize, surface);
  if (values[HAIR]! > -pixelSize) {
    paintRegion(surface, HAIR_COLOR, values[HAIR]!, pixelSize);
    surface.specular = 0.045;
  }
  if (values[SHOE]! > -pixelSize) {
    paintRegion(surface, SHOE_COLOR, values[SHOE]!, pixelSize);
    paintRegion(surface, SHOE_TRIM_COLOR, values[SHOE_TRIM]!, pixelSize);
  }
}
