import { Quaternion } from 'three';
import { createBasisRotation, getMidpoint, offsetPoint, toVector, type Point, type Triple } from '../math/vector';
import type { Part } from './gear';

type PartOptions = Partial<Pick<Part, 'name' | 'material' | 'isHandle' | 'mass'>>;
type BoxOptions = PartOptions & { rotation?: Quaternion; cornerRadius?: number };
type CylinderOptions = PartOptions & { profile?: 'plain' | 'plate' | 'hexagon' };

export function buildBox(center: Point, size: Triple, { cornerRadius = 0.006, ...options }: BoxOptions = {}): Part {
  return {
    name: 'box',
    material: 'frame',
    position: toVector(center),
    rotation: new Quaternion(),
    shape: { kind: 'box', size, cornerRadius },
    ...options,
  };
}

export function buildPad(center: Point, size: Triple, options: BoxOptions = {}): Part {
  return buildBox(center, size, { name: 'pad', material: 'upholstery', cornerRadius: 0.022, ...options });
}

export function buildCylinder(
  from: Point,
  to: Point,
  radius: number,
  { profile = 'plain', ...options }: CylinderOptions = {},
): Part {
  const axis = offsetPoint(to, from, -1);
  return {
    name: 'cylinder',
    material: 'frame',
    position: getMidpoint(from, to),
    rotation: createBasisRotation(axis),
    shape: { kind: 'cylinder', radius, length: axis.length(), profile },
    ...options,
  };
}

export function buildSphere(center: Point, radius: number, options: PartOptions = {}): Part {
  return {
    name: 'sphere',
    material: 'frame',
    position: toVector(center),
    rotation: new Quaternion(),
    shape: { kind: 'sphere', radius },
    ...options,
  };
}

/** A round tube through `points`, with rounded bends. */
export function buildTube(points: Point[], radius: number, options: PartOptions = {}): Part[] {
  return [
    ...points
      .slice(1)
      .map((point, index) => buildCylinder(points[index]!, point, radius, { name: 'tube', ...options })),
    ...points.slice(1, -1).map((point) => buildSphere(point, radius, { name: 'tube', ...options })),
  ];
}

export function buildHandle(center: Point, axis: Point, length = 0.13): Part {
  const halfAxis = toVector(axis).setLength(length / 2);
  return buildCylinder(offsetPoint(center, halfAxis, -1), offsetPoint(center, halfAxis), 0.016, {
    name: 'handle',
    material: 'rubber',
    isHandle: true,
  });
}
