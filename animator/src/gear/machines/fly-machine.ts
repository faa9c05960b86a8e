import { getLandmark, type Skeleton } from '../../rig/skeleton';
import { combineAssemblies, type Assembly, type Gear } from '../gear';
import { assembleLever, buildBackrest, buildFrame, buildSeat } from '../machine-parts';
import {
  addMirroredAssembly,
  assembleLinkedStack,
  buildChestSupport,
  buildHub,
  buildMountedHandle,
  getHandlePoint,
} from './station-parts';

const TOWER_HEIGHT = 1.58;
const LEVER_HEIGHT = TOWER_HEIGHT - 0.06;

/** Two levers turn about vertical axes through the shoulders. Each handle hangs by its point at `thumbOffset`. */
function assembleFlyMachine(start: Skeleton, towerZ: number, thumbOffset: number): Assembly {
  const pivot = getLandmark(start, 'leftShoulder').setY(LEVER_HEIGHT);
  const handleEnd = getHandlePoint(start, thumbOffset);
  const leverEnd = handleEnd.clone().setY(LEVER_HEIGHT);
  const parts = [
    buildHub(pivot, [0, 1, 0]),
    ...buildFrame([pivot, leverEnd]),
    ...buildMountedHandle(start, [handleEnd, leverEnd]),
  ];
  return combineAssemblies(
    {
      fixedParts: [
        ...buildSeat(start),
        ...buildFrame([
          [0, TOWER_HEIGHT, towerZ],
          [0, TOWER_HEIGHT, pivot.z],
        ]),
        ...buildFrame([
          [pivot.x, TOWER_HEIGHT, pivot.z],
          [-pivot.x, TOWER_HEIGHT, pivot.z],
        ]),
      ],
    },
    addMirroredAssembly(assembleLever(start, { parts, pivot, axis: [0, 1, 0], follows: 'leftGrip' })),
    assembleLinkedStack(start, { position: [0, 0, towerZ], height: TOWER_HEIGHT, follows: 'grip' }),
  );
}

/** The figure has its back to the tower and holds the upright handles. */
export function createChestFlyMachine(): Gear {
  return ({ start }) => combineAssemblies(assembleFlyMachine(start, -0.5, 0.1), { fixedParts: buildBackrest(start) });
}

/** The figure faces the tower and holds the horizontal handles. */
export function createReverseFlyMachine(): Gear {
  return ({ start }) =>
    combineAssemblies(assembleFlyMachine(start, 0.85, -0.1), { fixedParts: buildChestSupport(start) });
}
