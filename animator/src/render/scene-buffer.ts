import type { Matrix4 } from 'three';
import type { Camera } from './camera';
import { VERTEX_STRIDE } from './rasterizer';
import { SHADOW_MAP_EXTENT, SHADOW_MAP_SIZE } from './shadow-map';
import type { TriangleMesh } from './tessellate';

/** Offsets within a vertex: pixel x, y and inverse distance; view-space normal; shadow-map u, v and depth. */
export const SCREEN_FIELD = 0;
export const NORMAL_FIELD = 3;
export const SHADOW_FIELD = 6;
export const AMBIENT_FIELD = 9;

const MAX_VERTEX_COUNT = 120_000;
const MAX_INDEX_COUNT = 600_000;
/** Keeps light-space depths positive, since 0 marks an empty texel. */
const LIGHT_DEPTH_OFFSET = 10;

/** The projected triangles of one frame. */
export class SceneBuffer {
  readonly vertices = new Float32Array(MAX_VERTEX_COUNT * VERTEX_STRIDE);
  readonly materialIndices = new Uint8Array(MAX_VERTEX_COUNT);
  readonly indices = new Uint32Array(MAX_INDEX_COUNT);
  indexCount = 0;
  private vertexCount = 0;

  clear(): void {
    this.indexCount = 0;
    this.vertexCount = 0;
  }

  addMesh(
    camera: Camera,
    mesh: TriangleMesh,
    localToWorld: Matrix4,
    materialIndex: number,
    ambientLight?: Float32Array,
  ): void {
    const { indices, indexCount, vertexCount } = this;
    this.vertexCount += mesh.positions.length / 3;
    this.indexCount += mesh.indices.length;
    if (this.vertexCount > MAX_VERTEX_COUNT || this.indexCount > MAX_INDEX_COUNT) {
      throw new Error(`The scene exceeds ${MAX_VERTEX_COUNT} vertices or ${MAX_INDEX_COUNT} indices`);
    }
    for (let offset = 0; offset < mesh.indices.length; offset++)
      indices[indexCount + offset] = vertexCount + mesh.indices[offset]!;
    this.materialIndices.fill(materialIndex, vertexCount, this.vertexCount);
    projectVertices(camera, mesh, localToWorld, ambientLight, this.vertices.subarray(vertexCount * VERTEX_STRIDE));
  }
}

function projectVertices(
  camera: Camera,
  { positions, normals }: TriangleMesh,
  localToWorld: Matrix4,
  ambientLight: Float32Array | undefined,
  output: Float32Array,
): void {
  const { focalLength, centerX, centerY } = camera;
  const view = new Float64Array(camera.worldToView.clone().multiply(localToWorld).elements);
  const light = new Float64Array(camera.worldToLight.clone().multiply(localToWorld).elements);
  const texelsPerMeter = SHADOW_MAP_SIZE / SHADOW_MAP_EXTENT;
  for (let vertex = 0, offset = 0; vertex * 3 < positions.length; vertex++, offset += VERTEX_STRIDE) {
    const x = positions[vertex * 3]!;
    const y = positions[vertex * 3 + 1]!;
    const z = positions[vertex * 3 + 2]!;
    const normalX = normals[vertex * 3]!;
    const normalY = normals[vertex * 3 + 1]!;
    const normalZ = normals[vertex * 3 + 2]!;
    const inverseDistance = -1 / (view[2]! * x + view[6]! * y + view[10]! * z + view[14]!);
    output[offset + SCREEN_FIELD] =
      centerX + focalLength * inverseDistance * (view[0]! * x + view[4]! * y + view[8]! * z + view[12]!);
    output[offset + SCREEN_FIELD + 1] =
      centerY - focalLength * inverseDistance * (view[1]! * x + view[5]! * y + view[9]! * z + view[13]!);
    output[offset + SCREEN_FIELD + 2] = inverseDistance;
    output[offset + NORMAL_FIELD] = view[0]! * normalX + view[4]! * normalY + view[8]! * normalZ;
    output[offset + NORMAL_FIELD + 1] = view[1]! * normalX + view[5]! * normalY + view[9]! * normalZ;
    output[offset + NORMAL_FIELD + 2] = view[2]! * normalX + view[6]! * normalY + view[10]! * normalZ;
    output[offset + SHADOW_FIELD] =
      (light[0]! * x + light[4]! * y + light[8]! * z + light[12]!) * texelsPerMeter + SHADOW_MAP_SIZE / 2;
    output[offset + SHADOW_FIELD + 1] =
      (light[1]! * x + light[5]! * y + light[9]! * z + light[13]!) * texelsPerMeter + SHADOW_MAP_SIZE / 2;
    output[offset + SHADOW_FIELD + 2] =
      light[2]! * x + light[6]! * y + light[10]! * z + light[14]! + LIGHT_DEPTH_OFFSET;
    output[offset + AMBIENT_FIELD] = ambientLight ? ambientLight[vertex]! : 1;
  }
}
