import { mirrorToSide, type BoneName } from '../body/bones';
import { SIDES } from '../body/sides';
import { transformPoint, type Triple } from '../math/vector';
import { getBone, type Skeleton } from '../rig/skeleton';
import type { VertexArrays } from './skinning';

type Occluder = [bone: BoneName, offset: Triple, radius: number];

// prettier-ignore
const CENTRAL_OCCLUDERS: Occluder[] = [
  ['pelvis', [0, 0.01, 0], 0.11], ['lumbar', [0, 0.05, 0.03], 0.1], ['head', [0, 0.1, 0.025], 0.085],
];
// prettier-ignore
const PAIRED_OCCLUDERS: Occluder[] = [
  ['chest', [0.06, 0.11, 0.03], 0.1], ['thigh', [0, -0.13, 0], 0.08], ['thigh', [0, -0.3, 0], 0.065],
  ['shin', [0, -0.13, 0], 0.055], ['upperArm', [0, -0.18, 0], 0.056], ['forearm', [0, -0.08, 0], 0.043],
];

/** Writes to `output` the share of ambient light that the body and the floor leave to each vertex. */
export function computeAmbientLight(
  skeleton: Skeleton,
  { positions, normals }: VertexArrays,
  output: Float32Array,
): void {
  const occluders = Float64Array.from(
    SIDES.flatMap((side) =>
      [...PAIRED_OCCLUDERS, ...(side === 'left' ? CENTRAL_OCCLUDERS : [])].flatMap(([bone, offset, radius]) => [
        ...transformPoint(mirrorToSide(offset, side), getBone(skeleton, bone, side)),
        radius * radius,
      ]),
    ),
  );
  for (let vertex = 0; vertex < output.length; vertex++) {
    const x = positions[vertex * 3]!;
    const y = positions[vertex * 3 + 1]!;
    const z = positions[vertex * 3 + 2]!;
    const normalX = normals[vertex * 3]!;
    const normalY = normals[vertex * 3 + 1]!;
    const normalZ = normals[vertex * 3 + 2]!;
    let light = y < 0.4 ? 1 - 0.2 * (1 - normalY) * (1 - y / 0.4) : 1;
    for (let offset = 0; offset < occluders.length; offset += 4) {
      const towardX = occluders[offset]! - x;
      const towardY = occluders[offset + 1]! - y;
      const towardZ = occluders[offset + 2]! - z;
      const facing = towardX * normalX + towardY * normalY + towardZ * normalZ;
      if (facing <= 0) continue;
      const squaredDistance = towardX * towardX + towardY * towardY + towardZ * towardZ;
      const occlusion = (facing * occluders[offset + 3]!) / (squaredDistance * Math.sqrt(squaredDistance));
      light *= occlusion < 0.7 ? 1 - occlusion : 0.3;
    }
    output[vertex] = light;
  }
}
