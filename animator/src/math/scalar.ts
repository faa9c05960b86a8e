export const RADIANS_PER_DEGREE = Math.PI / 180;

export function clamp(value: number, minimum = 0, maximum = 1): number {
  return value < minimum ? minimum : value > maximum ? maximum : value;
}

export function lerp(from: number, to: number, weight: number): number {
  return from + (to - from) * weight;
}

/** 0 at `start` and 1 at `end`; `start` may be the greater of the two. */
export function smoothstep(start: number, end: number, value: number): number {
  const weight = clamp((value - start) / (end - start));
  return weight * weight * (3 - 2 * weight);
}

/** Several times faster than `Math.hypot`, which guards against overflow. */
export function hypot(x: number, y: number, z = 0): number {
  return Math.sqrt(x * x + y * y + z * z);
}

export function interpolateHermite(
  from: number,
  to: number,
  startSlope: number,
  endSlope: number,
  weight: number,
): number {
  const remainder = 1 - weight;
  return (
    lerp(from, to, weight * weight * (3 - 2 * weight)) +
    weight * remainder * (startSlope * remainder - endSlope * weight)
  );
}
