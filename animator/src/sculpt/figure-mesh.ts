export const BONES_PER_VERTEX = 4;
export const BORDER_CHANNEL_COUNT = 8;

/** A sculpted body in the bind pose. Arrays other than the indices hold values per vertex. */
export interface FigureMesh {
  positions: Float32Array;
  normals: Float32Array;
  indices: Uint32Array;
  /** A much coarser triangulation of the same vertices, which casts the shadows. */
  shadowIndices: Uint32Array;
  boneIndices: Uint8Array;
  boneWeights: Float32Array;
  borderChannels: Float32Array[];
  /** Cloth, hair, shoe and shoe trim. */
  coverings: Float32Array[];
  fibers: Float32Array;
  /** Relief relative to its surroundings: negative in the grooves between muscles. */
  cavities: Float32Array;
  /** The signed distance to each of `MUSCLE_OUTLINES`. */
  outlineDepths: Float32Array[];
}
