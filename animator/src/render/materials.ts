import type { Material } from '../gear/gear';

/** Linear RGB. */
export interface Color {
  red: number;
  green: number;
  blue: number;
}

/** What lighting needs to know of a point. Shaders write into one reused object. */
export interface SurfaceSample extends Color {
  specular: number;
  /** Scales the ambient light. */
  openness: number;
}

export function createColor(red: number, green: number, blue: number): Color {
  return { red, green, blue };
}

/** Muted, so that red appears only on muscles. */
const GEAR_FINISHES: Record<Material, { color: Color; specular: number }> = {
  rubber: { color: createColor(0.035, 0.037, 0.042), specular: 0.13 },
  steel: { color: createColor(0.95, 0.97, 1), specular: 0.7 },
  frame: { color: createColor(0.27, 0.285, 0.31), specular: 0.12 },
  upholstery: { color: createColor(0.075, 0.083, 0.1), specular: 0.07 },
  wood: { color: createColor(0.66, 0.55, 0.4), specular: 0.03 },
  wall: { color: createColor(0.86, 0.87, 0.89), specular: 0 },
  mat: { color: createColor(0.6, 0.66, 0.72), specular: 0 },
  ball: { color: createColor(0.24, 0.36, 0.5), specular: 0.14 },
  band: { color: createColor(0.02, 0.24, 0.5), specular: 0.08 },
  rope: { color: createColor(0.03, 0.03, 0.035), specular: 0.03 },
};

export const GEAR_MATERIALS = Object.entries(GEAR_FINISHES).map(([name, { color, specular }]) => ({
  name: name as Material,
  color,
  specular,
}));
export const FIGURE_MATERIAL_INDEX = GEAR_MATERIALS.length;

export function getMaterialIndex(material: Material): number {
  return GEAR_MATERIALS.findIndex(({ name }) => name === material);
}
