import { Vector3 } from 'three';
import type { Body } from '../body/bodies';
import { createBindPose, getBoneIndex, mirrorToSide, type BoneName } from '../body/bones';
import { SIDES, type Side } from '../body/sides';
import { smoothstep } from '../math/scalar';
import { measureAngle, transformPoint, type Triple } from '../math/vector';
import type { Frame } from '../motion/animate';
import { getBoneDirection } from '../rig/skeleton';
import type { FigureMesh } from '../sculpt/figure-mesh';

/** A pose-dependent swelling: it flexes a muscle, or restores volume that skinning loses at a bent joint. */
interface BulgeDefinition {
  bone: BoneName;
  /** The middle of the affected skin, in the space of the left bone. */
  center: Triple;
  radius: number;
  /** Vertices move away from this point inside the body. */
  source: Triple;
  measureHeight: (frame: Frame, side: Side) => number;
}

export interface Bulge {
  offsets: { vertex: number; direction: Vector3 }[];
  measureHeight: (frame: Frame) => number;
}

function measureArmElevation({ skeleton }: Frame, side: Side): number {
  return measureAngle(
    getBoneDirection(skeleton, 'upperArm', [0, 1, 0], side),
    getBoneDirection(skeleton, 'chest', [0, 1, 0]),
  );
}

const BULGES: Record<string, BulgeDefinition> = {
  biceps: {
    bone: 'upperArm',
    center: [0, -0.17, 0.05],
    radius: 0.09,
    source: [0, -0.18, -0.02],
    measureHeight: ({ skeleton }, side) => 0.014 * smoothstep(10, 125, skeleton.arms[side].flexion),
  },
  deltoid: {
    bone: 'upperArm',
    center: [0.03, -0.07, 0],
    radius: 0.135,
    source: [-0.01, -0.03, 0],
    measureHeight: (frame, side) => 0.021 * smoothstep(25, 125, measureArmElevation(frame, side)),
  },
  elbow: {
    bone: 'forearm',
    center: [0, 0, -0.035],
    radius: 0.04,
    source: [0, 0, 0.02],
    measureHeight: ({ skeleton }, side) => 0.008 * smoothstep(30, 130, skeleton.arms[side].flexion),
  },
  kneecap: {
    bone: 'shin',
    center: [0, 0, 0.05],
    radius: 0.08,
    source: [0, 0, -0.01],
    measureHeight: ({ skeleton }, side) => 0.009 * smoothstep(30, 130, skeleton.legs[side].flexion),
  },
  ribCage: {
    bone: 'chest',
    center: [0.06, 0, 0.1],
    radius: 0.2,
    source: [0, 0, 0],
    measureHeight: ({ inhalation = 0 }) => 0.006 * inhalation,
  },
};

export function createBulges(mesh: FigureMesh, body: Body): Bulge[] {
  const bindPose = createBindPose(body);
  const positions = [...mesh.fibers.keys()].map((vertex) => new Vector3().fromArray(mesh.positions, vertex * 3));
  const strength = body.name === 'woman' ? 0.7 : 1;
  return Object.values(BULGES).flatMap((bulge) =>
    SIDES.map((side) => {
      const bone = bindPose[getBoneIndex(bulge.bone, side)]!;
      const center = transformPoint(mirrorToSide(bulge.center, side), bone);
      const source = transformPoint(mirrorToSide(bulge.source, side), bone);
      const offsets = positions.flatMap((position, vertex) => {
        const weight = strength * smoothstep(bulge.radius, 0, position.distanceTo(center));
        return weight > 0 ? { vertex, direction: position.clone().sub(source).setLength(weight) } : [];
      });
      return { offsets, measureHeight: (frame: Frame) => bulge.measureHeight(frame, side) };
    }),
  );
}
