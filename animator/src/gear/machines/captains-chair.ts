import { getLandmark, measureClearance } from '../../rig/skeleton';
import type { Gear } from '../gear';
import { buildFrame, buildPadAgainst } from '../machine-parts';
import { buildBox, buildPad } from '../primitives';
import { addMirroredParts, buildFloorFrame, buildMountedHandle, getHandlePoint } from './station-parts';

const UPRIGHT_X = 0.32;
const STEP_HEIGHT = 0.3;

export function createCaptainsChair(): Gear {
  return ({ start }) => {
    const backPad = buildPadAgainst(start, ['abdomen', 'chest'], [0, 0, -1], [0.3, 0.52]);
    const elbow = getLandmark(start, 'leftElbow');
    const armrestTop = measureClearance(start, 'elbow');
    const beamY = armrestTop - 0.075;
    const rearZ = backPad.position.z - 0.055;
    const handleEnd = getHandlePoint(start, -0.11);
    const leftSide = [
      buildPad([elbow.x, armrestTop - 0.025, elbow.z + 0.08], [0.12, 0.06, 0.3], { name: 'armrest' }),
      ...buildMountedHandle(start, [handleEnd]),
      ...buildFrame([
        [elbow.x, beamY, handleEnd.z + 0.01],
        [elbow.x, beamY, rearZ],
      ]),
      ...buildFrame([
        [0, beamY, rearZ],
        [UPRIGHT_X, beamY, rearZ],
        [UPRIGHT_X, 0.025, rearZ],
        [0, 0.025, rearZ],
      ]),
      ...buildFloorFrame([
        [UPRIGHT_X, 0, rearZ - 0.25],
        [UPRIGHT_X, 0, 0.5],
      ]),
      buildBox([UPRIGHT_X - 0.02, STEP_HEIGHT, rearZ + 0.13], [0.12, 0.03, 0.28], { name: 'step', material: 'rubber' }),
    ];
    return { fixedParts: [backPad, ...addMirroredParts(leftSide)] };
  };
}
