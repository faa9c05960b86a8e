import { createRotation, offsetPoint, toVector, type Point } from '../../math/vector';
import { transformParts, type Part } from '../gear';
import { buildBox, buildCylinder } from '../primitives';

/** A housed flywheel with its axle along X. */
export function buildFlywheel(center: Point, radius: number, width: number): Part[] {
  const buildDisc = (discRadius: number, halfWidth: number, material: Part['material']): Part =>
    buildCylinder(offsetPoint(center, [-halfWidth, 0, 0]), offsetPoint(center, [halfWidth, 0, 0]), discRadius, {
      name: 'flywheel',
      material,
    });
  return [
    buildDisc(radius, width / 2, 'rubber'),
    buildDisc(0.78 * radius, width / 2 + 0.004, 'frame'),
    buildDisc(0.03, width / 2 + 0.012, 'steel'),
  ];
}

/** A display that faces -Z, tilted up toward the figure. */
export function buildConsole(center: Point): Part[] {
  return transformParts(
    [
      buildBox([0, 0, 0], [0.22, 0.17, 0.06], { name: 'console', material: 'rubber', cornerRadius: 0.012 }),
      buildBox([0, 0.01, -0.03], [0.17, 0.1, 0.006], { name: 'screen', material: 'mat', cornerRadius: 0.002 }),
    ],
    { position: toVector(center), rotation: createRotation('x', 25) },
  );
}
