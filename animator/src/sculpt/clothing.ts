import type { Body } from '../body/bodies';
import { smoothstep } from '../math/scalar';
import { smoothMax } from './distance-fields';
import { measureHairDepth } from './head-field';
import { getAnkleX } from './limb-space';
import type { SurfacePoint } from './surface-point';

/** Signed distances to the border of each covering: positive where it covers the skin. */
export interface Coverings {
  cloth: number;
  hair: number;
  shoe: number;
  /** The white sole and laces. */
  shoeTrim: number;
}

const SHORTS = {
  woman: { waistHeight: 1.04, length: 0.17, looseness: 0.003, foldHeight: 0.0012 },
  man: { waistHeight: 1.02, length: 0.2, looseness: 0.007, foldHeight: 0.0026 },
};

function measureWaistDepth(body: Body, { y, z }: SurfacePoint): number {
  return SHORTS[body.name].waistHeight - z * 0.16 - y;
}

function measureSportsTopDepth({ x, y, z, armAffinity }: SurfacePoint): number {
  const strapCenter = z > -0.02 ? 0.085 : 0.085 - 0.055 * smoothstep(1.5, 1.36, y);
  const strap = 0.016 - Math.abs(x - strapCenter);
  const neckline = z > 0 ? 1.405 + 0.02 * smoothstep(0, 0.08, x) : 1.35;
  const armhole = smoothstep(0.085, 0.15, x) * (z > 0 ? 0.105 : 0.03);
  return Math.min((y - 1.222) * 0.6, smoothMax(strap, neckline - armhole - y, 0.02), -armAffinity, 1.53 - y);
}

export function measureCoverings(body: Body, point: SurfacePoint): Coverings {
  const { x, y, z } = point;
  // The shader draws a hem of constant depth; a lower gradient widens it into a waistband.
  const shorts = Math.min(
    measureWaistDepth(body, point) * 0.4,
    SHORTS[body.name].length - point.legAlong,
    -point.armAffinity,
  );
  const laces =
    y > 0.05 && y < 0.12
      ? Math.min(0.0042 - Math.abs(((z + 1) % 0.02) - 0.01), 0.02 - Math.abs(x - getAnkleX(body)), z - 0.056, 0.125 - z)
      : -1;
  return {
    cloth: body.name === 'woman' ? Math.max(shorts, measureSportsTopDepth(point)) : shorts,
    hair: y > 1.6 ? measureHairDepth(body, x, y, z) - 0.002 : -1,
    shoe: 0.086 + 0.03 * smoothstep(0, 0.045, z) + 0.014 * smoothstep(-0.01, -0.045, z) - y,
    shoeTrim: Math.max(0.024 + 0.008 * smoothstep(0.1, 0, z) - y, laces),
  };
}

/** The legs of the shorts stand off the thigh and hang in folds; the waistband is raised. */
function computeShortsRelief(body: Body, point: SurfacePoint): number {
  const { length, looseness, foldHeight } = SHORTS[body.name];
  const angle = Math.atan2(point.legOutward, point.z);
  const drape = smoothstep(0.03, length, point.legAlong) * smoothstep(0.01, 0.06, point.x);
  const hangingFolds = Math.sin(angle * 7 + point.legAlong * 26 + 1.8 * Math.sin(angle * 3));
  const creaseDistance = point.y - 0.84 - 0.55 * point.x;
  const hipCreases =
    Math.sin(creaseDistance * 190) *
    smoothstep(0.055, 0.01, Math.abs(creaseDistance)) *
    smoothstep(0, 0.05, point.z) *
    smoothstep(0.02, 0.06, point.x);
  const waistband = 0.002 * smoothstep(0.036, 0.028, measureWaistDepth(body, point));
  return drape * (looseness + foldHeight * hangingFolds) + 0.6 * foldHeight * hipCreases + waistband;
}

/** How far the clothes and shoes stand off the skin. */
export function computeClothingRelief(body: Body, point: SurfacePoint, coverings: Coverings): number {
  const clothThickness = 0.003 + (point.y < 1.15 ? computeShortsRelief(body, point) : 0);
  const shoeCollar = 0.004 * smoothstep(-0.002, 0.002, coverings.shoe) * smoothstep(0.05, 0.09, point.y);
  const soleRim = 0.003 * smoothstep(0.028, 0.022, point.y) * smoothstep(0, 0.01, point.y);
  return clothThickness * smoothstep(-0.001, 0.003, coverings.cloth) + shoeCollar + soleRim;
}
