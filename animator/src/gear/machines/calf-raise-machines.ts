import { offsetPoint, transformPoint } from '../../math/vector';
import { getBone, getLandmark, type Skeleton } from '../../rig/skeleton';
import { combineAssemblies, type Gear, type Part } from '../gear';
import { assembleLever, buildFrame, buildRoller, buildSeat, ROLLER_RADIUS } from '../machine-parts';
import { buildBox, buildCylinder } from '../primitives';
import { assembleWeightStack } from '../weight-stack';
import { buildShoulderYoke } from './shoulder-yoke';
import {
  addMirroredParts,
  assembleCarriage,
  buildFloorFrame,
  buildHub,
  buildLoadedSleeve,
  buildMountedHandle,
  getHandlePoint,
} from './station-parts';

export const CALF_BLOCK_HEIGHT = 0.12;
const TOWER_Z = 0.58;

/** Under the balls of the feet only, so that the heels can sink behind it. */
function buildCalfBlock(skeleton: Skeleton): Part {
  const centerZ = getBone(skeleton, 'toes').position.z + 0.055;
  return buildBox([0, CALF_BLOCK_HEIGHT / 2, centerZ], [0.5, CALF_BLOCK_HEIGHT, 0.14], { name: 'block' });
}

/** The shoulder pads slide on the uprights of the tower that the figure faces. */
export function createStandingCalfRaiseMachine(): Gear {
  return ({ start }) => {
    const block = buildCalfBlock(start);
    const { y: neckY, z: neckZ } = getLandmark(start, 'neck');
    const carriage = [
      ...buildShoulderYoke(start, TOWER_Z - neckZ),
      ...addMirroredParts([
        buildBox([0.18, neckY, TOWER_Z], [0.08, 0.22, 0.08], { name: 'carriage', material: 'rubber' }),
      ]),
    ];
    return combineAssemblies(
      { fixedParts: [block, ...buildFloorFrame([block.position, [0, 0, TOWER_Z]])] },
      assembleCarriage(start, carriage, 'neck'),
      assembleWeightStack({
        position: [0, 0, TOWER_Z],
        height: 1.95,
        measureLift: (skeleton) => getLandmark(skeleton, 'neck').y - neckY,
      }),
    );
  };
}

/** The thigh pads lift a plate-loaded lever that runs forward between the shins. */
export function createSeatedCalfRaiseMachine(): Gear {
  return ({ start }) => {
    const block = buildCalfBlock(start);
    const pivot = offsetPoint(getLandmark(start, 'pelvis'), [0, -0.22, 0.03]);
    const leverEnd = offsetPoint(pivot, [0, -0.08, 0.85]);
    const lever = [
      buildHub(pivot),
      ...buildFrame([pivot, leverEnd]),
      ...addMirroredParts(buildLoadedSleeve(leverEnd, 0.14)),
    ];
    const padCenter = transformPoint([0, -0.37, 0.05 + ROLLER_RADIUS], getBone(start, 'thigh')).setX(0);
    const thighPads = [
      buildRoller(padCenter),
      buildCylinder(padCenter, offsetPoint(padCenter, [0, -0.42, 0]), 0.017, { name: 'pad post', material: 'steel' }),
      ...addMirroredParts(buildMountedHandle(start, [getHandlePoint(start, 0.1), padCenter])),
    ];
    return combineAssemblies(
      { fixedParts: [block, ...buildSeat(start), ...buildFloorFrame([pivot, block.position])] },
      assembleLever(start, { parts: lever, pivot, follows: 'knee' }),
      assembleCarriage(start, thighPads, 'grip'),
    );
  };
}
