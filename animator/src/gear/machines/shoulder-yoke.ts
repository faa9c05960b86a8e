import { transformPoint } from '../../math/vector';
import { getBone, type Skeleton } from '../../rig/skeleton';
import { transformParts, type Part } from '../gear';
import { buildFrame } from '../machine-parts';
import { buildPad } from '../primitives';
import { addMirroredParts, buildMountedHandle, getHandlePoint } from './station-parts';

const PAD_X = 0.145;
const PAD_Y = 0.305;

/** A pad on each shoulder with a handle in front of it. The pads' beams join at `crossbarZ`, in the chest's space. */
export function buildShoulderYoke(skeleton: Skeleton, crossbarZ: number): Part[] {
  const chest = getBone(skeleton, 'chest');
  const paddedBeam = [
    buildPad([PAD_X, PAD_Y, 0], [0.1, 0.08, 0.2], { name: 'shoulder pad' }),
    ...buildFrame([
      [PAD_X, PAD_Y, 0],
      [PAD_X, PAD_Y, crossbarZ],
      [0, PAD_Y, crossbarZ],
    ]),
  ];
  return addMirroredParts([
    ...transformParts(paddedBeam, chest),
    ...buildMountedHandle(skeleton, [getHandlePoint(skeleton, 0.1), transformPoint([PAD_X, PAD_Y, 0.08], chest)]),
  ]);
}
