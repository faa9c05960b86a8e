import type { Vector3 } from 'three';
import { createRotation, offsetPoint, rotateVector, transformPoint, type Triple } from '../../math/vector';
import { getBone, getLandmark, type Skeleton } from '../../rig/skeleton';
import { moveParts, transformParts, type Gear, type Part } from '../gear';
import { buildBackrest, buildFrame, buildPadAgainst, buildPost } from '../machine-parts';
import { buildBox, buildCylinder, buildTube } from '../primitives';
import {
  addMirroredParts,
  buildFloorFrame,
  buildLoadedSleeve,
  buildSeatHandles,
  HANDLE_TUBE_RADIUS,
  TOE_JOINT_HEIGHT,
} from './station-parts';

/** The `slope` of a foot that is flat on the platform. */
export const LEG_PRESS_PLATFORM_SLOPE = 125;

/** Rail space has its origin at the hips, Z up the rails and Y toward the platform's upper edge. */
const RAIL_ROTATION = createRotation('x', -45);
const PLATFORM_ROTATION = createRotation('x', -LEG_PRESS_PLATFORM_SLOPE);
const RAIL_X = 0.3;
const RAIL_Y = -0.33;

/** Converts an offset in rail space to world axes. */
export function convertRailOffset(offset: Triple): Vector3 {
  return rotateVector(offset, RAIL_ROTATION);
}

/** The distance along the rails from the hips to the plane under the balls of the feet. */
function measureSledDistance(skeleton: Skeleton): number {
  const normal = rotateVector([0, -1, 0], PLATFORM_ROTATION);
  const toeOffset = offsetPoint(getBone(skeleton, 'toes').position, getLandmark(skeleton, 'pelvis'), -1);
  return (toeOffset.dot(normal) + TOE_JOINT_HEIGHT) / convertRailOffset([0, 0, 1]).dot(normal);
}

/** At a sled distance of 0, where the platform's lower edge is at `hips`. */
function buildSled(hips: Vector3): Part[] {
  const platform = buildBox([0, -0.0125, 0.2], [0.62, 0.025, 0.46], { name: 'platform' });
  const carriage = addMirroredParts([
    buildBox([RAIL_X, RAIL_Y, 0.26], [0.07, 0.07, 0.36], { name: 'carriage' }),
    ...buildFrame([
      [RAIL_X, RAIL_Y, 0.14],
      [0.24, 0.02, 0.06],
      [0.24, 0.34, 0.12],
      [RAIL_X, 0, 0.38],
      [RAIL_X, RAIL_Y, 0.38],
    ]),
    ...buildFrame([
      [0, 0, 0.38],
      [RAIL_X, 0, 0.38],
    ]),
    ...buildLoadedSleeve([RAIL_X, 0, 0.38], 0.17),
  ]);
  return [
    ...transformParts([platform], { position: hips, rotation: PLATFORM_ROTATION }),
    ...transformParts(carriage, { position: hips, rotation: RAIL_ROTATION }),
  ];
}

function buildRails(hips: Vector3): Part[] {
  const railSpace = { position: hips, rotation: RAIL_ROTATION };
  const bottom = transformPoint([RAIL_X, RAIL_Y, 0.1], railSpace);
  const top = transformPoint([RAIL_X, RAIL_Y, 1.55], railSpace);
  const safetyLever = buildTube(
    [
      [RAIL_X, RAIL_Y, 0.7],
      [RAIL_X + 0.07, RAIL_Y, 0.7],
      [RAIL_X + 0.07, RAIL_Y, 0.16],
      [RAIL_X + 0.07, RAIL_Y + 0.14, 0.16],
    ],
    HANDLE_TUBE_RADIUS,
    { material: 'rubber' },
  );
  return addMirroredParts([
    buildCylinder(bottom, top, 0.022, { name: 'rail', material: 'steel' }),
    ...buildFrame([bottom, bottom.clone().setY(0.025), top.clone().setY(0.025), top, top.clone().setX(0)]),
    ...[bottom, top].flatMap((end) => buildFloorFrame([end, [0, 0, end.z]])),
    ...transformParts(safetyLever, railSpace),
  ]);
}

/** A plate-loaded sled on rails at 45 degrees. */
export function createLegPressMachine(): Gear {
  return ({ start }) => {
    const hips = getLandmark(start, 'pelvis');
    const seat = buildPadAgainst(start, ['pelvis'], [0, -2, 1], [0.36, 0.26]);
    const sled = buildSled(hips);
    return {
      fixedParts: [
        ...moveParts([seat], [0, 0.03, 0.06]),
        ...buildPost(seat.position),
        ...buildBackrest(start, 0.9),
        ...buildSeatHandles(start),
        ...buildRails(hips),
        ...buildFloorFrame([
          [0, 0, -0.44],
          [0, 0, 0.26],
        ]),
      ],
      getMovingParts: (skeleton) => moveParts(sled, convertRailOffset([0, 0, measureSledDistance(skeleton)])),
    };
  };
}
