import type { Vector3 } from 'three';
import { getMidpoint, offsetPoint, toVector, transformPoint, type Point } from '../../math/vector';
import { getBone, getLandmark, type Skeleton } from '../../rig/skeleton';
import { combineAssemblies, transformParts, type Assembly, type Gear } from '../gear';
import { assembleLever, buildBackrest, buildFrame, buildRoller, buildSeat, ROLLER_RADIUS } from '../machine-parts';
import { buildBox } from '../primitives';
import {
  addMirroredAssembly,
  addMirroredParts,
  assembleLinkedStack,
  buildChestSupport,
  buildHub,
  buildMountedHandle,
  getHandlePoint,
} from './station-parts';

/** Keeps a lever outside the thighs. */
const MIN_LEVER_X = 0.32;

/**
 * The centre of the arc about X from `from` to `to`. It lies above a forward push and below a pull;
 * a negative `leverRadius` selects the other side.
 */
export function findLeverPivot(from: Point, to: Point, leverRadius: number): Vector3 {
  const chord = offsetPoint(to, from, -1);
  const chordDistance = Math.sign(leverRadius) * Math.sqrt(leverRadius ** 2 - chord.lengthSq() / 4);
  return offsetPoint(getMidpoint(from, to), chord.cross(toVector([1, 0, 0])).normalize(), chordDistance);
}

/** Both levers with their handles, and the pivot of the left one. */
function assembleArmLevers(start: Skeleton, peak: Skeleton, leverRadius: number): { levers: Assembly; pivot: Vector3 } {
  const handleEnd = getHandlePoint(start, -0.11);
  const leverEnd = handleEnd.clone().setX(Math.max(handleEnd.x + 0.02, MIN_LEVER_X));
  const pivot = findLeverPivot(getLandmark(start, 'grip'), getLandmark(peak, 'grip'), leverRadius).setX(leverEnd.x);
  const parts = [
    buildHub(pivot),
    ...buildFrame([pivot, leverEnd]),
    ...buildMountedHandle(start, [handleEnd, leverEnd]),
  ];
  return { levers: addMirroredAssembly(assembleLever(start, { parts, pivot, follows: 'grip' })), pivot };
}

/** A seat in front of a weight stack that carries two levers. The path of the hands determines their pivot. */
export function createPressMachine(leverRadius: number): Gear {
  return ({ start, peak }) => {
    const { levers, pivot } = assembleArmLevers(start, peak, leverRadius);
    const towerZ = Math.min(pivot.z - 0.14, getLandmark(start, 'head').z - 0.4);
    const axleFrame = [
      ...buildFrame([pivot, [0, pivot.y, pivot.z]]),
      ...buildFrame([
        [0.18, pivot.y, pivot.z],
        [0.18, pivot.y, towerZ],
      ]),
    ];
    return combineAssemblies(
      { fixedParts: [...buildSeat(start), ...buildBackrest(start), ...addMirroredParts(axleFrame)] },
      levers,
      assembleLinkedStack(start, { position: [0, 0, towerZ], height: Math.max(pivot.y, 1.35), follows: 'grip' }),
    );
  };
}

/** A press machine with a roller that holds the thighs down. */
export function createDipMachine(leverRadius: number): Gear {
  return (setup) => {
    const roller = transformPoint([0, -0.33, 0.06 + ROLLER_RADIUS], getBone(setup.start, 'thigh')).setX(0);
    return combineAssemblies(createPressMachine(leverRadius)(setup), {
      fixedParts: [buildRoller(roller, 0.46), ...buildFrame([roller, [0, 0.025, roller.z], [0, 0.025, 0]])],
    });
  };
}

/** A chest pad, foot plates and two levers that pivot near the floor. */
export function createSeatedRowMachine(leverRadius: number): Gear {
  return ({ start, peak }) => {
    const { levers, pivot } = assembleArmLevers(start, peak, leverRadius);
    const foot = getBone(start, 'foot');
    const footPlateMount = transformPoint([0, -0.14, 0.05], foot);
    const leftSupports = [
      ...transformParts([buildBox([0, -0.102, 0.06], [0.15, 0.02, 0.3], { name: 'foot plate' })], foot),
      ...[pivot, footPlateMount].flatMap(({ x, y, z }) =>
        buildFrame([
          [x, y, z],
          [x, 0.025, z],
          [0, 0.025, z],
        ]),
      ),
    ];
    return combineAssemblies(
      { fixedParts: [...buildSeat(start), ...buildChestSupport(start), ...addMirroredParts(leftSupports)] },
      levers,
      assembleLinkedStack(start, { position: [0, 0, 1.02], follows: 'grip' }),
    );
  };
}
