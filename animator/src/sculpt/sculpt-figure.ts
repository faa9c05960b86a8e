import { MeshoptSimplifier } from 'meshoptimizer';
import type { Body } from '../body/bodies';
import { clamp, hypot, lerp, smoothstep } from '../math/scalar';
import { createBodyField } from './body-field';
import { computeClothingRelief, measureCoverings, type Coverings } from './clothing';
import { BORDER_CHANNEL_COUNT, type FigureMesh } from './figure-mesh';
import { ELBOW_ALONG, KNEE_ALONG, WRIST_ALONG } from './limb-space';
import { computeNormals, smoothAttribute } from './mesh-smoothing';
import { mapMuscles, packBorderChannels } from './muscle-map';
import { computeArmShare, computeLegShare, computeSkinWeights } from './skin-weights';
import { extractSurface, type Surface } from './surface-nets';
import { createSurfacePoints, type SurfacePoint } from './surface-point';

const TRIANGLE_COUNT = 48_000;
const SHADOW_TRIANGLE_COUNT = 5000;

/** A per-vertex value that simplification preserves in proportion to `weight`. */
interface WeightedChannel {
  values: ArrayLike<number>;
  weight: number;
}

function combineRelief(
  body: Body,
  surface: Surface,
  points: SurfacePoint[],
  coverings: Coverings[],
  muscleRelief: Float32Array,
): Float32Array {
  const flattenedRelief = smoothAttribute(surface, muscleRelief, 70);
  const relief = points.map((point, vertex) => {
    const armpitDistance = hypot(point.x - body.shoulderHalfWidth + 0.005, point.y - 1.355, point.armFront * 0.8);
    const skinRelief = muscleRelief[vertex]! * smoothstep(0.03, 0.085, armpitDistance);
    const flattening = 0.95 * smoothstep(-0.012, 0.003, coverings[vertex]!.cloth);
    return (
      lerp(skinRelief, flattenedRelief[vertex]!, flattening) + computeClothingRelief(body, point, coverings[vertex]!)
    );
  });
  return smoothAttribute(surface, relief, 2);
}

function displaceSurface(body: Body, surface: Surface, relief: Float32Array): Surface {
  const normals = computeNormals(surface, 8);
  const positions = surface.positions.map(
    (value, offset) => value + normals[offset]! * relief[Math.floor(offset / 3)]!,
  );
  for (let offset = 0; offset < positions.length; offset += 3) {
    positions[offset + 1]! -=
      body.headDrop * smoothstep(1.49, 1.62, positions[offset + 1]! + positions[offset + 2]! * 0.35);
  }
  return { positions, indices: surface.indices };
}

/** Oscillates across the joints, so that simplification keeps the edge loops that bending needs. */
function computeJointDetail({ armAffinity, armAlong, legAlong }: SurfacePoint): number {
  if (armAffinity <= 0) return Math.sin(legAlong * 110) * smoothstep(0.08, 0.04, Math.abs(legAlong - KNEE_ALONG));
  const elbow = smoothstep(0.06, 0.03, Math.abs(armAlong - ELBOW_ALONG));
  return Math.sin(armAlong * 160) * (elbow + smoothstep(0.04, 0.08, armAlong - WRIST_ALONG));
}

function simplifySurface(
  { positions, indices }: Surface,
  channels: WeightedChannel[],
  triangleCount: number,
): Uint32Array {
  const attributes = new Float32Array((positions.length / 3) * channels.length).map(
    (_, offset) => channels[offset % channels.length]!.values[Math.floor(offset / channels.length)]!,
  );
  const weights = channels.map(({ weight }) => weight);
  return MeshoptSimplifier.simplifyWithAttributes(
    indices,
    positions,
    3,
    attributes,
    channels.length,
    weights,
    null,
    triangleCount * 3,
    1,
  )[0];
}

/** Orders triangles in horizontal bands, so that the renderer's memory accesses stay close together. */
function sortTriangles({ positions, indices }: Surface): Uint32Array {
  const triangles = Array.from({ length: indices.length / 3 }, (_, triangle) => {
    const offset = indices[triangle * 3]! * 3;
    return {
      corners: [...indices.subarray(triangle * 3, triangle * 3 + 3)],
      x: positions[offset]!,
      band: Math.floor(positions[offset + 1]! / 0.03),
    };
  });
  return Uint32Array.from(
    triangles.sort((first, second) => first.band - second.band || first.x - second.x).flatMap(({ corners }) => corners),
  );
}

export async function sculptFigure(body: Body): Promise<FigureMesh> {
  const field = createBodyField(body);
  const rawSurface = extractSurface(field.measureDistance);
  const smoothSurface = { ...rawSurface, positions: smoothAttribute(rawSurface, rawSurface.positions, 1) };
  const points = createSurfacePoints(body, field, smoothSurface.positions);
  const muscleMap = mapMuscles(body, points);
  const coverings = points.map((point) => measureCoverings(body, point));
  const relief = combineRelief(body, smoothSurface, points, coverings, muscleMap.relief);
  const surface = displaceSurface(body, smoothSurface, relief);
  const normals = computeNormals(surface, 1);
  const meanRelief = smoothAttribute(surface, relief, 40);
  const armShares = smoothAttribute(surface, points.map(computeArmShare), 70);
  const legShares = smoothAttribute(surface, points.map(computeLegShare), 70);
  const borderChannels = packBorderChannels(muscleMap, BORDER_CHANNEL_COUNT);
  const coveringChannels = (['cloth', 'hair', 'shoe', 'shoeTrim'] as const).map((name) =>
    Float32Array.from(coverings, (covering) => clamp(covering[name], -0.02, 0.02)),
  );

  await MeshoptSimplifier.ready;
  const deformationChannels = [
    { values: points.map(computeJointDetail), weight: 0.3 },
    { values: armShares, weight: 2 },
    { values: legShares, weight: 2 },
  ];
  const simplifiedIndices = simplifySurface(
    surface,
    [
      ...deformationChannels,
      ...borderChannels.map((values) => ({ values, weight: 12 })),
      ...coveringChannels.map((values) => ({ values, weight: 40 })),
      ...[0, 1, 2].map((axis) => ({ values: normals.filter((_, offset) => offset % 3 === axis), weight: 0.5 })),
      { values: muscleMap.fibers, weight: 2 },
    ],
    TRIANGLE_COUNT,
  );
  const indices = sortTriangles({ ...surface, indices: simplifiedIndices });
  const shadowChannels = deformationChannels.map(({ values, weight }) => ({ values, weight: weight / 50 }));
  const shadowIndices = simplifySurface({ ...surface, indices }, shadowChannels, SHADOW_TRIANGLE_COUNT);

  const keptVertices = [...new Set(indices)];
  const newIndices = new Uint32Array(points.length);
  keptVertices.forEach((vertex, index) => (newIndices[vertex] = index));
  const selectScalars = (values: Float32Array): Float32Array =>
    Float32Array.from(keptVertices, (vertex) => values[vertex]!);
  const selectVectors = (values: Float32Array): Float32Array =>
    Float32Array.from(keptVertices.flatMap((vertex) => [...values.subarray(vertex * 3, vertex * 3 + 3)]));
  const influences = keptVertices.flatMap((vertex) =>
    computeSkinWeights(points[vertex]!, armShares[vertex]!, legShares[vertex]!),
  );
  return {
    positions: selectVectors(surface.positions),
    normals: selectVectors(normals),
    indices: indices.map((vertex) => newIndices[vertex]!),
    shadowIndices: shadowIndices.map((vertex) => newIndices[vertex]!),
    boneIndices: Uint8Array.from(influences, ({ boneIndex }) => boneIndex),
    boneWeights: Float32Array.from(influences, ({ weight }) => weight),
    borderChannels: borderChannels.map(selectScalars),
    coverings: coveringChannels.map(selectScalars),
    fibers: selectScalars(muscleMap.fibers),
    cavities: selectScalars(relief.map((value, vertex) => value - meanRelief[vertex]!)),
    outlineDepths: muscleMap.depths.map(selectScalars),
  };
}
