import { createBasisRotation, offsetPoint } from '../../math/vector';
import { getBoneDirection, getLandmark, type Skeleton } from '../../rig/skeleton';
import { combineAssemblies, type Gear, type Part } from '../gear';
import { buildBackrest, buildFrame, buildPost, buildSeat } from '../machine-parts';
import { buildBox, buildCylinder } from '../primitives';
import {
  addMirroredParts,
  assembleCarriage,
  assembleLinkedStack,
  buildFloorFrame,
  buildSeatHandles,
} from './station-parts';

const RAIL_X = 0.16;
const RAIL_HEIGHT = 0.24;
const RAIL_REAR_Z = -0.85;
const PLATFORM_THICKNESS = 0.03;

/** The seat and the backrest, on a base that slides along the rails. */
function buildSeatCarriage(start: Skeleton): Part[] {
  // The pads stand on the carriage, so their floor posts are omitted.
  const pads = [...buildSeat(start, 0.14), ...buildBackrest(start)].filter(({ material }) => material === 'upholstery');
  const posts = pads.flatMap(({ position }) => {
    const top = offsetPoint(position, [0, -0.04, -0.03]);
    return buildFrame([top, top.clone().setY(RAIL_HEIGHT)]);
  });
  const base = buildBox([0, RAIL_HEIGHT, -0.15], [2 * RAIL_X + 0.09, 0.08, 0.56], { name: 'carriage' });
  return [...pads, ...posts, base, ...buildSeatHandles(start)];
}

/** The platform under the soles, and the rails that end at its uprights. */
function buildPlatformFrame(start: Skeleton): Part[] {
  const soleNormal = getBoneDirection(start, 'foot', [0, -1, 0]).setX(0).normalize();
  const center = offsetPoint(getLandmark(start, 'midFoot'), soleNormal, PLATFORM_THICKNESS / 2);
  const uprightZ = center.z + 0.05;
  const platform = buildBox(center, [0.66, PLATFORM_THICKNESS, 0.5], {
    name: 'platform',
    rotation: createBasisRotation(soleNormal, [0, 1, 0]),
  });
  const leftSide = [
    buildCylinder([RAIL_X, RAIL_HEIGHT, RAIL_REAR_Z], [RAIL_X, RAIL_HEIGHT, uprightZ], 0.022, {
      name: 'rail',
      material: 'steel',
    }),
    ...buildPost([RAIL_X, center.y, uprightZ], 2 * RAIL_X),
    ...buildPost([RAIL_X, RAIL_HEIGHT + 0.04, RAIL_REAR_Z], 2 * RAIL_X),
  ];
  return [
    platform,
    ...addMirroredParts(leftSide),
    ...buildFloorFrame([
      [0, 0, RAIL_REAR_Z],
      [0, 0, uprightZ],
    ]),
  ];
}

/** A seat that slides on level rails, away from a fixed platform. The weight stack is on the figure's right. */
export function createHorizontalLegPressMachine(): Gear {
  return ({ start }) =>
    combineAssemblies(
      { fixedParts: buildPlatformFrame(start) },
      assembleCarriage(start, buildSeatCarriage(start), 'pelvis'),
      assembleLinkedStack(start, { position: [-0.62, 0, 0.35], yaw: 90, height: 1.45, follows: 'pelvis' }),
    );
}
