import { offsetPoint, transformPoint } from '../../math/vector';
import { getBone, getBoneDirection, getLandmark, type Skeleton } from '../../rig/skeleton';
import { combineAssemblies, type Assembly, type Gear } from '../gear';
import {
  assembleLever,
  buildBackrest,
  buildFrame,
  buildPadAgainst,
  buildPost,
  buildRoller,
  buildSeat,
  ROLLER_RADIUS,
} from '../machine-parts';
import { buildCylinder, buildPad } from '../primitives';
import {
  addMirroredParts,
  assembleLinkedStack,
  buildFloorFrame,
  buildHub,
  buildMountedHandle,
  getHandlePoint,
} from './station-parts';

/** The lever and the stack are on the figure's right, so that cameras on its left see the legs. */
const LEVER_X = -0.27;
const PIVOT_POST_X = LEVER_X - 0.06;

/** A roller behind the ankles on a lever that pivots at the knees, and the stack that it lifts. */
function assembleCurlLever(start: Skeleton): Assembly {
  const pivot = getLandmark(start, 'knee').setX(LEVER_X);
  const postTop = pivot.clone().setX(PIVOT_POST_X);
  const roller = transformPoint([0, -0.34, -0.03 - ROLLER_RADIUS], getBone(start, 'shin')).setX(0);
  const leverEnd = roller.clone().setX(LEVER_X);
  const parts = [
    buildHub(pivot),
    ...buildFrame([pivot, leverEnd]),
    buildCylinder(leverEnd, roller, 0.012),
    buildRoller(roller),
  ];
  return combineAssemblies(
    { fixedParts: buildFrame([postTop, postTop.clone().setY(0.025), [PIVOT_POST_X, 0.025, 0]]) },
    assembleLever(start, { parts, pivot, follows: 'ankle' }),
    assembleLinkedStack(start, { position: [-0.52, 0, 0], yaw: 90, follows: 'ankle' }),
  );
}

export function createSeatedLegCurlMachine(): Gear {
  return ({ start }) => {
    const lapPad = transformPoint([0, -0.35, 0.088], getBone(start, 'thigh')).setX(0);
    const handleEnd = getHandlePoint(start, -0.09);
    return combineAssemblies(assembleCurlLever(start), {
      fixedParts: [
        ...buildSeat(start, 0.14),
        ...buildBackrest(start, 0.66),
        ...buildFloorFrame([
          [0, 0, 0],
          [0, 0, -0.27],
        ]),
        buildPad(lapPad, [0.42, 0.06, 0.14], { name: 'lap pad' }),
        ...buildFrame([lapPad, lapPad.clone().setX(PIVOT_POST_X), getLandmark(start, 'knee').setX(PIVOT_POST_X)]),
        ...addMirroredParts(buildMountedHandle(start, [handleEnd, lapPad.clone().setX(handleEnd.x)])),
      ],
    });
  };
}

/** The bench peaks under the hips, which keeps the lower back from arching. */
export function createLyingLegCurlMachine(): Gear {
  return ({ start }) => {
    const trunkPad = buildPadAgainst(
      start,
      ['pelvis', 'abdomen', 'chest'],
      getBoneDirection(start, 'pelvis', [0, -0.08, 1]),
      [0.3, 0.5],
    );
    const thighPad = buildPadAgainst(
      start,
      ['pelvis', 'thigh'],
      getBoneDirection(start, 'thigh', [0, -0.06, 1]).setX(0),
      [0.38, 0.38],
    );
    const frontMount = offsetPoint(trunkPad.position, [0, -0.03, 0.12]);
    const handleEnd = getHandlePoint(start, -0.1);
    const handleMount = handleEnd.clone().setX(0);
    return combineAssemblies(assembleCurlLever(start), {
      fixedParts: [
        trunkPad,
        thighPad,
        ...buildPost(frontMount),
        ...buildPost(thighPad.position),
        ...buildFloorFrame([frontMount, thighPad.position]),
        ...buildFrame([frontMount, handleMount]),
        ...addMirroredParts(buildMountedHandle(start, [handleEnd, handleMount])),
      ],
    });
  };
}
