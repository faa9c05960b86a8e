import type { Body } from '../body/bodies';
import { clamp, hypot, lerp, RADIANS_PER_DEGREE, smoothstep } from '../math/scalar';
import { measurePolygonDepth, smoothMin } from './distance-fields';
import { measureHead } from './head-field';
import { MUSCLE_OUTLINES, type Chart, type MuscleOutline } from './muscle-outlines';
import type { SurfacePoint } from './surface-point';

/** Depths are clamped to this distance on either side of an outline. */
export const DEPTH_LIMIT = 0.03;

export interface MuscleMap {
  /** For each outline, the signed distance of each vertex to its border: positive inside. */
  depths: Float32Array[];
  relief: Float32Array;
  /** A coordinate across the fibres of the muscle under each vertex. */
  fibers: Float32Array;
}

type ChartPoint = readonly [u: number, v: number];

interface Patch {
  outline: MuscleOutline;
  polygon: Float64Array;
  center: ChartPoint;
  halfSize: ChartPoint;
  focus?: ChartPoint;
}

const CHART_RADII: Partial<Record<Chart, number>> = { arm: 0.045, leg: 0.068, trunk: 0.135 };

function cutCorners(points: ChartPoint[], ratio: number): ChartPoint[] {
  return points.flatMap((point, index) => {
    const next = points[(index + 1) % points.length]!;
    return [ratio, 1 - ratio].map((weight): ChartPoint => [
      lerp(point[0], next[0], weight),
      lerp(point[1], next[1], weight),
    ]);
  });
}

/** Converts an outline to metres and rounds it. */
function createPatch(outline: MuscleOutline): Patch {
  const radius = CHART_RADII[outline.chart];
  const toMeters = (u: number, v: number): ChartPoint => [radius ? u * radius * RADIANS_PER_DEGREE : u / 100, v / 100];
  const corners = Array.from({ length: outline.points.length / 2 }, (_, index) =>
    toMeters(outline.points[index * 2]!, outline.points[index * 2 + 1]!),
  );
  const points = cutCorners(cutCorners(corners, 0.16), 0.25);
  const uValues = points.map(([u]) => u);
  const vValues = points.map(([, v]) => v);
  const center: ChartPoint = [
    (Math.min(...uValues) + Math.max(...uValues)) / 2,
    (Math.min(...vValues) + Math.max(...vValues)) / 2,
  ];
  return {
    outline,
    polygon: Float64Array.from(points.flat()),
    center,
    halfSize: [Math.max(...uValues) - center[0] + DEPTH_LIMIT, Math.max(...vValues) - center[1] + DEPTH_LIMIT],
    focus: outline.fiberFocus && toMeters(...outline.fiberFocus),
  };
}

/** Cylindrical charts give u in radians. */
function projectToCharts(body: Body, point: SurfacePoint): Record<Chart, ChartPoint> {
  // The outlines are drawn for the man's wider trunk.
  const widening = body.name === 'woman' ? 0.027 * smoothstep(0, 0.16, point.x) * smoothstep(1.02, 1.12, point.y) : 0;
  const planar: ChartPoint = [point.x + widening, point.y];
  return {
    front: planar,
    back: planar,
    deltoid: planar,
    trunk: [Math.atan2(planar[0] / 1.3, point.z), point.y],
    arm: [Math.atan2(point.armOutward, point.armFront), point.armAlong],
    leg: [Math.atan2(point.legOutward, point.z), point.legAlong],
  };
}

/** Depth inside the region of the body that the outline's chart covers. */
function measureChartDepth(body: Body, { chart, muscle }: MuscleOutline, point: SurfacePoint): number {
  const { x, y, z, armAffinity, armAlong } = point;
  const trunkDepth = 0.012 - armAffinity * 0.6 + 0.05 * smoothstep(1.35, 1.4, y);
  switch (chart) {
    case 'arm':
      return armAffinity * 0.7;
    case 'leg':
      return Math.min((0.865 + 0.95 * Math.min(x, 0.16) - y) * 0.7, -armAffinity);
    case 'trunk':
      return -armAffinity * 0.7;
    case 'front':
      return muscle === 'neck'
        ? Math.min(z + 0.015, measureHead(body, x, y, z) - 0.004)
        : Math.min(z + 0.005, trunkDepth);
    case 'back':
      return Math.min(-z - 0.02, trunkDepth);
    case 'deltoid': {
      const angle = Math.atan2(point.armFront, point.armOutward);
      const sideHalfAngle = 0.62 * smoothstep(0.19, -0.02, armAlong) + 0.04;
      const angleInside =
        muscle === 'sideDelts'
          ? sideHalfAngle - Math.abs(angle)
          : (muscle === 'frontDelts' ? angle : -angle) - sideHalfAngle;
      return Math.min((0.176 - armAlong - Math.abs(angle) * 0.04) * 0.75, 0.055 * angleInside + 0.001);
    }
  }
}

function computeRelief(body: Body, { muscle, relief, bevel }: MuscleOutline, depth: number): number {
  const height = (relief / 1000) * (1 - (1 - clamp((depth * 1000) / bevel)) ** 2.2);
  if (body.name === 'man') return height;
  return height * (muscle === 'chest' ? 0.1 : muscle === 'glutes' ? 0.9 : 0.42);
}

function computeFiberCoordinate(center: ChartPoint, focus: ChartPoint, u: number, v: number): number {
  const axisU = center[0] - focus[0];
  const axisV = center[1] - focus[1];
  const offsetU = u - focus[0];
  const offsetV = v - focus[1];
  return Math.atan2(axisU * offsetV - axisV * offsetU, axisU * offsetU + axisV * offsetV) * hypot(axisU, axisV);
}

export function mapMuscles(body: Body, points: SurfacePoint[]): MuscleMap {
  const patches = MUSCLE_OUTLINES.map(createPatch);
  const depths = patches.map(() => new Float32Array(points.length).fill(-DEPTH_LIMIT));
  const relief = new Float32Array(points.length);
  const fibers = new Float32Array(points.length);
  points.forEach((point, vertex) => {
    const projections = projectToCharts(body, point);
    let coveredDepth = -DEPTH_LIMIT;
    let greatestDepth = -DEPTH_LIMIT;
    patches.forEach(({ outline, polygon, center, halfSize, focus }, patchIndex) => {
      const [chartU, v] = projections[outline.chart];
      const radius = CHART_RADII[outline.chart];
      const u = radius
        ? radius * (chartU - 2 * Math.PI * Math.round((chartU - center[0] / radius) / (2 * Math.PI)))
        : chartU;
      if (Math.abs(u - center[0]) >= halfSize[0] || Math.abs(v - center[1]) >= halfSize[1]) return;
      const depth = smoothMin(
        measurePolygonDepth(polygon, u, v) + 0.0012,
        measureChartDepth(body, outline, point),
        0.008,
      );
      if (depth <= -DEPTH_LIMIT) return;
      const exposedDepth = Math.max(-DEPTH_LIMIT, smoothMin(depth, -coveredDepth, 0.004));
      coveredDepth = Math.max(coveredDepth, depth);
      relief[vertex]! += computeRelief(body, outline, exposedDepth);
      if (!focus) return;
      depths[patchIndex]![vertex] = Math.min(DEPTH_LIMIT, exposedDepth);
      if (exposedDepth <= greatestDepth) return;
      greatestDepth = exposedDepth;
      fibers[vertex] =
        outline.chart === 'deltoid'
          ? (Math.atan2(point.armFront, point.armOutward) * 0.05) / (1 - point.armAlong * 2.5)
          : computeFiberCoordinate(center, focus, u, v);
    });
  });
  return { depths, relief, fibers };
}

/**
 * Merges the outlines' depths into `channelCount` channels, with neighbours in different channels.
 * Each signed distance then interpolates to a crisp border line on a coarse mesh.
 */
export function packBorderChannels({ depths, relief }: MuscleMap, channelCount: number): Float32Array[] {
  const channels = Array.from({ length: channelCount }, () => new Float32Array(relief.length).fill(-DEPTH_LIMIT));
  for (const outlineDepths of depths) {
    const overlapCounts = channels.map((channel) => {
      let count = 0;
      for (let vertex = 0; vertex < channel.length; vertex++) {
        if (outlineDepths[vertex]! > -0.012 && channel[vertex]! > -0.012) count++;
      }
      return count;
    });
    const channel = channels[overlapCounts.indexOf(Math.min(...overlapCounts))]!;
    for (let vertex = 0; vertex < channel.length; vertex++)
      channel[vertex] = Math.max(channel[vertex]!, outlineDepths[vertex]!);
  }
  return channels;
}
