import { clamp, hypot } from '../math/scalar';

/** Signed distance to a surface: negative inside. */
export type DistanceField = (x: number, y: number, z: number) => number;
type Sphere = readonly [x: number, y: number, z: number, radius: number];

export function smoothMin(first: number, second: number, blendWidth: number): number {
  const overlap = Math.max(blendWidth - Math.abs(first - second), 0) / blendWidth;
  return Math.min(first, second) - (overlap * overlap * blendWidth) / 4;
}

export function smoothMax(first: number, second: number, blendWidth: number): number {
  return -smoothMin(-first, -second, blendWidth);
}

export function measureEllipsoid(
  x: number,
  y: number,
  z: number,
  radiusX: number,
  radiusY: number,
  radiusZ: number,
): number {
  const level = hypot(x / radiusX, y / radiusY, z / radiusZ);
  const gradient = hypot(x / (radiusX * radiusX), y / (radiusY * radiusY), z / (radiusZ * radiusZ));
  return (level * (level - 1)) / (gradient + 1e-9);
}

export function measureCapsule(x: number, y: number, z: number, start: Sphere, end: Sphere): number {
  const offsetX = x - start[0];
  const offsetY = y - start[1];
  const offsetZ = z - start[2];
  const axisX = end[0] - start[0];
  const axisY = end[1] - start[1];
  const axisZ = end[2] - start[2];
  const weight = clamp(
    (offsetX * axisX + offsetY * axisY + offsetZ * axisZ) / (axisX * axisX + axisY * axisY + axisZ * axisZ),
  );
  const radius = start[3] + (end[3] - start[3]) * weight;
  return hypot(offsetX - axisX * weight, offsetY - axisY * weight, offsetZ - axisZ * weight) - radius;
}

/** Signed distance to a polygon of interleaved x and y: positive inside. */
export function measurePolygonDepth(polygon: Float64Array, x: number, y: number): number {
  let squaredDistance = 1;
  let sign = -1;
  for (let index = 0, previous = polygon.length - 2; index < polygon.length; previous = index, index += 2) {
    const edgeX = polygon[previous]! - polygon[index]!;
    const edgeY = polygon[previous + 1]! - polygon[index + 1]!;
    const offsetX = x - polygon[index]!;
    const offsetY = y - polygon[index + 1]!;
    const weight = clamp((offsetX * edgeX + offsetY * edgeY) / (edgeX * edgeX + edgeY * edgeY));
    squaredDistance = Math.min(squaredDistance, (offsetX - edgeX * weight) ** 2 + (offsetY - edgeY * weight) ** 2);
    const crossesRow = polygon[index + 1]! > y !== polygon[previous + 1]! > y;
    if (crossesRow && offsetX < (edgeX * offsetY) / edgeY) sign = -sign;
  }
  return sign * Math.sqrt(squaredDistance);
}
