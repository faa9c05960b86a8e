import { transformPoint } from '../../math/vector';
import { getBone } from '../../rig/skeleton';
import { combineAssemblies, transformParts, type Gear } from '../gear';
import { assembleLever, buildBackrest, buildFrame, buildSeat } from '../machine-parts';
import { buildBox, buildPad, buildTube } from '../primitives';
import {
  addMirroredAssembly,
  assembleLinkedStack,
  buildFloorFrame,
  buildHub,
  buildSeatHandles,
  HANDLE_TUBE_RADIUS,
} from './station-parts';

/** From the axis of the thigh to the centre of its pad. */
const PAD_OFFSETS = { inside: -0.072, outside: 0.072 };

/** The adductor and abductor machine: each leg rests on a lever that turns about a vertical axis under its hip. */
export function createHipMachine(padSide: keyof typeof PAD_OFFSETS): Gear {
  return ({ start }) => {
    const thigh = getBone(start, 'thigh');
    const foot = getBone(start, 'foot');
    const padX = PAD_OFFSETS[padSide];
    const pivot = transformPoint([0, 0, -0.2], thigh);
    const kneePad = [
      buildPad([padX, -0.41, -0.015], [0.046, 0.16, 0.16]),
      ...buildTube(
        [
          [0, -0.3, -0.2],
          [padX, -0.39, -0.2],
          [padX, -0.39, -0.05],
        ],
        HANDLE_TUBE_RADIUS,
      ),
    ];
    const parts = [
      buildHub(pivot, [0, 1, 0]),
      ...buildFrame([pivot, transformPoint([0, -0.3, -0.2], thigh), transformPoint([0, -0.1, -0.12], foot)]),
      ...transformParts(kneePad, thigh),
      ...transformParts([buildBox([0, -0.102, 0.03], [0.12, 0.02, 0.32], { name: 'footrest' })], foot),
    ];
    return combineAssemblies(
      {
        fixedParts: [
          ...buildSeat(start, 0.18),
          ...buildBackrest(start, 0.66),
          ...buildSeatHandles(start),
          ...buildFloorFrame([
            [0, 0, 0],
            [0, 0, -0.27],
          ]),
        ],
      },
      addMirroredAssembly(assembleLever(start, { parts, pivot, axis: [0, 1, 0], follows: 'leftKnee' })),
      assembleLinkedStack(start, { position: [-0.62, 0, -0.26], follows: 'leftKnee' }),
    );
  };
}
