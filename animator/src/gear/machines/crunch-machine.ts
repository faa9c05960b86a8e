import { getMidpoint, offsetPoint, transformPoint, type Triple } from '../../math/vector';
import { getBone } from '../../rig/skeleton';
import { combineAssemblies, transformParts, type Assembly, type Gear } from '../gear';
import { buildFrame, buildPadAgainst, buildPost, buildRoller, buildSeat, ROLLER_RADIUS } from '../machine-parts';
import { buildPad } from '../primitives';
import { addMirroredParts, assembleLinkedStack, buildHub, buildMountedHandle, getHandlePoint } from './station-parts';

/** The lever and the stack are on the figure's right, so that cameras on its left see the trunk. */
const LEVER_X = -0.3;
/** In the space of the chest. */
const PAD_MOUNT: Triple = [0, 0.14, -0.16];
const LEVER_END: Triple = [LEVER_X, 0.14, -0.16];
const HANDLE_PATH: Triple[] = [
  [0.17, 0.44, -0.16],
  [0.1, 0.14, -0.16],
];

export function createCrunchMachine(): Gear {
  return ({ start }) => {
    // Both spinal joints flex equally, so the chest turns about a point between them.
    const pivot = getMidpoint(getBone(start, 'lumbar').position, getBone(start, 'chest').position).setX(LEVER_X);
    const ankleRoller = transformPoint([0, -0.33, 0.028 + ROLLER_RADIUS], getBone(start, 'shin')).setX(0);
    const hipPad = buildPadAgainst(start, ['pelvis'], [0, 0, -1], [0.3, 0.18]);
    const hipPadMount = offsetPoint(hipPad.position, [0, 0.04, -0.05]);
    const chair: Assembly = {
      fixedParts: [
        ...buildSeat(start, 0.28),
        hipPad,
        ...buildPost(hipPadMount),
        buildHub(pivot),
        ...buildPost(offsetPoint(pivot, [-0.06, 0.02, 0]), 0.1),
        buildRoller(ankleRoller, 0.46),
        ...buildFrame([ankleRoller, [0, 0.025, ankleRoller.z], [0, 0.025, hipPadMount.z]]),
      ],
      getMovingParts: (skeleton) => {
        const chest = getBone(skeleton, 'chest');
        const handlePath = HANDLE_PATH.map((point) => transformPoint(point, chest));
        return [
          ...transformParts(
            [buildPad([0, 0.14, -0.105], [0.3, 0.26, 0.06]), ...buildFrame([PAD_MOUNT, LEVER_END])],
            chest,
          ),
          ...buildFrame([pivot, transformPoint(LEVER_END, chest)]),
          ...addMirroredParts(buildMountedHandle(skeleton, [getHandlePoint(skeleton, 0.1), ...handlePath])),
        ];
      },
    };
    return combineAssemblies(chair, assembleLinkedStack(start, { position: [-0.56, 0, 0], yaw: 90, follows: 'neck' }));
  };
}
