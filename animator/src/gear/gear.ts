import type { BoneName } from '../body/bones';
import type { Side } from '../body/sides';
import { createRotation, toVector, transformPoint, type Point, type Transform, type Triple } from '../math/vector';
import { getBone, type Skeleton } from '../rig/skeleton';

export type Material = 'rubber' | 'steel' | 'frame' | 'upholstery' | 'wood' | 'wall' | 'mat' | 'ball' | 'band' | 'rope';

/** Centred on the part's position. A cylinder runs along its Y axis. */
export type Shape =
  | { kind: 'box'; size: Triple; cornerRadius: number }
  | { kind: 'cylinder'; radius: number; length: number; profile: 'plain' | 'plate' | 'hexagon' }
  | { kind: 'sphere'; radius: number };

/** One primitive, which both the renderer and the checks understand. */
export interface Part extends Transform {
  /** Appears in violations. */
  name: string;
  shape: Shape;
  material: Material;
  /** A gripping hand may close around it. */
  isHandle?: boolean;
  /** Kilograms that the figure carries and must balance. */
  mass?: number;
  /** Holds down the limb beneath it, so that the body can lean beyond its supports. */
  isAnchor?: boolean;
  isFixed?: boolean;
}

export interface Assembly {
  fixedParts?: Part[];
  getMovingParts?: (skeleton: Skeleton) => Part[];
}

/** Gear is assembled around each body's solved poses, the way a machine is adjusted to its user. */
export type Gear = (setup: { start: Skeleton; peak: Skeleton }) => Assembly;

export function createFixedGear(fixedParts: Part[]): Gear {
  return () => ({ fixedParts });
}

export function createMovingGear(getMovingParts: (skeleton: Skeleton) => Part[]): Gear {
  return () => ({ getMovingParts });
}

export function combineAssemblies(...assemblies: Assembly[]): Assembly {
  return {
    fixedParts: assemblies.flatMap((assembly) => assembly.fixedParts ?? []),
    getMovingParts: (skeleton) => assemblies.flatMap((assembly) => assembly.getMovingParts?.(skeleton) ?? []),
  };
}

export function transformParts(parts: Part[], transform: Transform): Part[] {
  return parts.map((part) => ({
    ...part,
    position: transformPoint(part.position, transform),
    rotation: transform.rotation.clone().multiply(part.rotation),
  }));
}

/** Turns `parts` by `yaw` about the origin, then moves them by `offset`. */
export function moveParts(parts: Part[], offset: Point, yaw = 0): Part[] {
  return transformParts(parts, { position: toVector(offset), rotation: createRotation('y', yaw) });
}

/** `parts` are given in the bone's space and move with it. */
export function attachToBone(parts: Part[], bone: BoneName, side?: Side): Gear {
  return createMovingGear((skeleton) => transformParts(parts, getBone(skeleton, bone, side)));
}
