import { transformPoint } from '../../math/vector';
import { getBone, getLandmark } from '../../rig/skeleton';
import { combineAssemblies, transformParts, type Gear } from '../gear';
import { getGripTransform } from '../grips';
import { assembleLever, buildBackrest, buildFrame, buildSeat } from '../machine-parts';
import { buildPad } from '../primitives';
import {
  addMirroredAssembly,
  assembleLinkedStack,
  buildHub,
  buildMountedHandle,
  getHandlePoint,
} from './station-parts';

const LEVER_Z = -0.25;
const TOWER_Z = -0.48;

export function createLateralRaiseMachine(): Gear {
  return ({ start }) => {
    const upperArm = getBone(start, 'upperArm');
    const pivot = getLandmark(start, 'leftShoulder').setZ(LEVER_Z);
    const padMount = transformPoint([0.095, -0.25, 0], upperArm);
    const leverEnd = padMount.clone().setZ(LEVER_Z);
    const handleCorner = transformPoint([0.12, 0, -0.09], getGripTransform(start, 'left'));
    const parts = [
      buildHub(pivot, [0, 0, 1]),
      ...buildFrame([pivot, leverEnd]),
      ...transformParts([buildPad([0.062, -0.24, 0.01], [0.05, 0.15, 0.13])], upperArm),
      ...buildMountedHandle(start, [getHandlePoint(start, -0.09), handleCorner, padMount, leverEnd]),
    ];
    return combineAssemblies(
      { fixedParts: [...buildSeat(start), ...buildBackrest(start, 0.62)] },
      addMirroredAssembly({
        ...assembleLever(start, { parts, pivot, axis: [0, 0, 1], follows: 'leftGrip' }),
        fixedParts: buildFrame([pivot, pivot.clone().setZ(TOWER_Z)]),
      }),
      assembleLinkedStack(start, { position: [0, 0, TOWER_Z], follows: 'leftElbow' }),
    );
  };
}
