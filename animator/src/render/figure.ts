import { Vector3 } from 'three';
import type { Body } from '../body/bodies';
import { createBindPose } from '../body/bones';
import type { HandShape } from '../body/hand-shapes';
import { SIDES, type Side } from '../body/sides';
import type { Transform } from '../math/vector';
import type { Frame } from '../motion/animate';
import { loadFigureMesh } from '../sculpt/figure-cache';
import type { FigureMesh } from '../sculpt/figure-mesh';
import { computeAmbientLight } from './ambient-occlusion';
import { createBulges, type Bulge } from './bulges';
import { createHandMorph, type HandMorph } from './hand-morphs';
import { skinVertices, type VertexArrays } from './skinning';
import { visitTriangles } from './tessellate';

/** A body's mesh, deformed in place for one frame at a time. */
export class Figure {
  readonly posed: VertexArrays;
  readonly ambientLight: Float32Array;
  /** The skin area that each vertex of the shadow mesh stands for. */
  readonly shadowVertexAreas = new Map<number, number>();
  private readonly morphed: VertexArrays;
  private readonly bindPose: Transform[];
  private readonly bulges: Bulge[];
  private readonly handMorphs = new Map<string, HandMorph>();

  constructor(
    readonly body: Body,
    readonly mesh: FigureMesh,
  ) {
    this.posed = { positions: mesh.positions.slice(), normals: mesh.normals.slice() };
    this.morphed = { positions: mesh.positions.slice(), normals: mesh.normals.slice() };
    this.ambientLight = new Float32Array(mesh.positions.length / 3);
    this.bindPose = createBindPose(body);
    this.bulges = createBulges(mesh, body);
    visitTriangles(mesh.positions, mesh.shadowIndices, (triangle, offset) => {
      for (const vertex of mesh.shadowIndices.subarray(offset, offset + 3)) {
        this.shadowVertexAreas.set(vertex, (this.shadowVertexAreas.get(vertex) ?? 0) + triangle.getArea() / 3);
      }
    });
  }

  applyFrame(frame: Frame): void {
    this.morphed.positions.set(this.mesh.positions);
    for (const side of SIDES) this.shapeHand(frame, side);
    for (const bulge of this.bulges) this.applyBulge(frame, bulge);
    skinVertices(this.mesh, this.bindPose, frame.skeleton.bones, this.morphed, this.posed);
    computeAmbientLight(frame.skeleton, this.posed, this.ambientLight);
  }

  private getHandMorph(side: Side, shape: HandShape): HandMorph {
    const key = `${side} ${shape}`;
    const morph = this.handMorphs.get(key) ?? createHandMorph(this.mesh, this.body, side, shape);
    this.handMorphs.set(key, morph);
    return morph;
  }

  private shapeHand({ skeleton }: Frame, side: Side): void {
    const { from, to, weight } = skeleton.arms[side].hand;
    const targetMorph = this.getHandMorph(side, to);
    const blended = new Vector3();
    this.getHandMorph(side, from).forEach(({ vertex, position, normal }, index) => {
      const target = targetMorph[index]!;
      blended.lerpVectors(position, target.position, weight).toArray(this.morphed.positions, vertex * 3);
      blended.lerpVectors(normal, target.normal, weight).toArray(this.morphed.normals, vertex * 3);
    });
  }

  private applyBulge(frame: Frame, { offsets, measureHeight }: Bulge): void {
    const height = measureHeight(frame);
    if (height === 0) return;
    const { positions } = this.morphed;
    for (const { vertex, direction } of offsets) {
      positions[vertex * 3]! += direction.x * height;
      positions[vertex * 3 + 1]! += direction.y * height;
      positions[vertex * 3 + 2]! += direction.z * height;
    }
  }
}

const figures = new Map<Body, Figure>();

export async function loadFigure(body: Body): Promise<Figure> {
  const figure = figures.get(body) ?? new Figure(body, await loadFigureMesh(body));
  figures.set(body, figure);
  return figure;
}
