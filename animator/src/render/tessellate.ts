import { LatheGeometry, SphereGeometry, Triangle, Vector2, Vector3, type BufferGeometry } from 'three';
import { RoundedBoxGeometry } from 'three/addons/geometries/RoundedBoxGeometry.js';
import { mergeGeometries, mergeVertices } from 'three/addons/utils/BufferGeometryUtils.js';
import type { Shape } from '../gear/gear';
import { clamp } from '../math/scalar';

export interface TriangleMesh {
  positions: Float32Array;
  normals: Float32Array;
  indices: Uint32Array;
}

interface ShapeMesh extends TriangleMesh {
  /** Evenly spread points, each standing for `SURFACE_SAMPLE_AREA`. */
  surfaceSamples: Vector3[];
}

export const SURFACE_SAMPLE_AREA = 5e-4;
/** Cables and bands have a new length in every frame, so the cache is emptied at this size. */
const MAX_CACHE_SIZE = 2000;

const meshCache = new Map<string, ShapeMesh>();

function countSegments(radius: number): number {
  return Math.round(clamp(100 * Math.sqrt(radius), 6, 56));
}

/** Pairs of a radius and an inset from the end face, from the axis outward. */
function listEndProfile({ profile, radius }: Extract<Shape, { kind: 'cylinder' }>): [number, number][] {
  if (profile === 'plate')
    return [
      [0.024, 0.02],
      [0.024, 0],
      [0.05, 0],
      [0.058, 0.009],
      [radius - 0.036, 0.009],
      [radius - 0.027, 0],
      [radius - 0.006, 0],
      [radius, 0.006],
    ];
  if (radius < 0.016)
    return [
      [0, 0],
      [radius, 0],
    ];
  const bevel = radius * (profile === 'hexagon' ? 0.2 : 0.1);
  return [
    [0, 0],
    [radius - bevel, 0],
    [radius, bevel],
  ];
}

function createGeometry(shape: Shape): BufferGeometry {
  if (shape.kind === 'sphere')
    return new SphereGeometry(shape.radius, countSegments(shape.radius), Math.ceil(countSegments(shape.radius) / 2));
  if (shape.kind === 'box')
    return mergeVertices(
      new RoundedBoxGeometry(...shape.size, shape.cornerRadius > 0.01 ? 2 : 1, shape.cornerRadius).deleteAttribute(
        'uv',
      ),
    );
  const endProfile = listEndProfile(shape);
  const points = [
    ...endProfile.map(([radius, inset]) => new Vector2(radius, inset - shape.length / 2)),
    ...endProfile.map(([radius, inset]) => new Vector2(radius, shape.length / 2 - inset)).reverse(),
  ];
  const segmentCount = shape.profile === 'hexagon' ? 6 : countSegments(shape.radius);
  // One lathe per edge of the profile keeps the corners sharp.
  const geometry = mergeGeometries(
    points.slice(1).map((_, index) => new LatheGeometry(points.slice(index, index + 2), segmentCount)),
  );
  if (shape.profile !== 'hexagon') return geometry;
  const faceted = geometry.toNonIndexed();
  faceted.computeVertexNormals();
  return faceted;
}

/** Calls `visit` with each triangle and the offset of its first index. The triangle object is reused. */
export function visitTriangles(
  positions: Float32Array,
  indices: Uint32Array,
  visit: (triangle: Triangle, offset: number) => void,
): void {
  const triangle = new Triangle();
  for (let offset = 0; offset < indices.length; offset += 3) {
    triangle.a.fromArray(positions, indices[offset]! * 3);
    triangle.b.fromArray(positions, indices[offset + 1]! * 3);
    triangle.c.fromArray(positions, indices[offset + 2]! * 3);
    visit(triangle, offset);
  }
}

function sampleSurface(positions: Float32Array, indices: Uint32Array): Vector3[] {
  const samples: Vector3[] = [];
  let totalArea = 0;
  visitTriangles(positions, indices, (triangle) => {
    totalArea += triangle.getArea();
    while ((samples.length + 1) * SURFACE_SAMPLE_AREA < totalArea) {
      // The R2 low-discrepancy sequence, mapped uniformly onto the triangle.
      const radial = Math.sqrt((samples.length * 0.7549) % 1);
      const lateral = (samples.length * 0.5698) % 1;
      samples.push(new Vector3().lerpVectors(triangle.b, triangle.c, lateral).lerp(triangle.a, 1 - radial));
    }
  });
  return samples;
}

export function tessellateShape(shape: Shape): ShapeMesh {
  const key = JSON.stringify(shape, (_, value: unknown) =>
    typeof value === 'number' ? Number(value.toFixed(4)) : value,
  );
  const cachedMesh = meshCache.get(key);
  if (cachedMesh) return cachedMesh;
  // Built from the rounded shape, so that the result does not depend on what was rendered earlier.
  const geometry = createGeometry(JSON.parse(key) as Shape);
  geometry.normalizeNormals();
  const positions = Float32Array.from(geometry.getAttribute('position').array);
  const normals = Float32Array.from(geometry.getAttribute('normal').array);
  const indices = geometry.index
    ? Uint32Array.from(geometry.index.array)
    : new Uint32Array(positions.length / 3).map((_, index) => index);
  const mesh = { positions, normals, indices, surfaceSamples: sampleSurface(positions, indices) };
  if (meshCache.size >= MAX_CACHE_SIZE) meshCache.clear();
  meshCache.set(key, mesh);
  return mesh;
}
