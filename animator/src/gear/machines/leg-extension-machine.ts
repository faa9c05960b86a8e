import { offsetPoint, transformPoint } from '../../math/vector';
import { getBone, getLandmark } from '../../rig/skeleton';
import { combineAssemblies, type Gear } from '../gear';
import {
  assembleLever,
  buildBackrest,
  buildFrame,
  buildPost,
  buildRoller,
  buildSeat,
  ROLLER_RADIUS,
} from '../machine-parts';
import { buildCylinder, buildHandle, buildTube } from '../primitives';
import { assembleWeightStack } from '../weight-stack';

/** The lever and the stack are on the figure's right, so that cameras on its left see the legs. */
const LEVER_X = -0.29;

export function createLegExtensionMachine(): Gear {
  return ({ start }) => {
    const pivot = getLandmark(start, 'knee').setX(LEVER_X);
    const roller = transformPoint([0, -0.32, 0.028 + ROLLER_RADIUS], getBone(start, 'shin')).setX(0);
    const leverEnd = roller.clone().setX(LEVER_X);
    const handles = [getLandmark(start, 'leftGrip'), getLandmark(start, 'rightGrip')].flatMap((grip) => [
      buildHandle(grip, [0, 0, 1]),
      ...buildTube(
        [
          offsetPoint(grip, [0, 0, -0.065]),
          offsetPoint(grip, [0, 0, -0.1]),
          offsetPoint(grip, [0, -0.1, -0.1]),
          offsetPoint(grip, [-grip.x, -0.1, 0]),
        ],
        0.013,
      ),
    ]);
    const axle = buildCylinder(offsetPoint(pivot, [0.035, 0, 0]), offsetPoint(pivot, [-0.1, 0, 0]), 0.06, {
      material: 'rubber',
    });
    return combineAssemblies(
      {
        fixedParts: [
          ...buildSeat(start, 0.33),
          ...buildBackrest(start, 0.62),
          ...handles,
          axle,
          ...buildPost(offsetPoint(pivot, [-0.065, 0, 0]), 0.3),
        ],
      },
      assembleLever(start, {
        parts: [...buildFrame([pivot, leverEnd]), buildCylinder(leverEnd, roller, 0.012), buildRoller(roller)],
        pivot,
        follows: 'ankle',
      }),
      assembleWeightStack({
        position: [-0.44, 0, 0.2],
        yaw: 90,
        measureLift: (skeleton) => (start.legs.left.flexion - skeleton.legs.left.flexion) / 250,
      }),
    );
  };
}
