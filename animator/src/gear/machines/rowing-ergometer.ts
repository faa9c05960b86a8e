import { createRotation, toVector, type Triple } from '../../math/vector';
import { getBone, getLandmark } from '../../rig/skeleton';
import { transformParts, type Gear, type Part } from '../gear';
import { buildFrame, buildPost } from '../machine-parts';
import { buildBox, buildCylinder, buildHandle, buildPad, buildTube } from '../primitives';
import { buildConsole, buildFlywheel } from './cardio-parts';
import { addMirroredParts } from './station-parts';

export const ROWER_SEAT_HEIGHT = 0.38;
/** The leg target of the left foot on its plate. */
export const ROWER_FOOT_PLACEMENT = { target: [0.11, 0.28, 0.72], slope: 42 } as const;

const RAIL_Y = ROWER_SEAT_HEIGHT - 0.11;
const CHAIN_OUTLET: Triple = [0, 0.76, 1.12];
const FLYWHEEL_CENTER: Triple = [0, 0.54, 1.26];
/** In the space of the foot. */
const STRAP_PATH: Triple[] = [
  [-0.055, -0.09, 0.1],
  [-0.04, -0.022, 0.1],
  [0.04, -0.022, 0.1],
  [0.055, -0.09, 0.1],
];

function buildRowerFrame(): Part[] {
  const footPlate = transformParts([buildBox([-0.01, -0.01, -0.05], [0.16, 0.02, 0.32], { name: 'foot plate' })], {
    position: toVector(ROWER_FOOT_PLACEMENT.target),
    rotation: createRotation('x', -ROWER_FOOT_PLACEMENT.slope),
  });
  return [
    buildBox([0, RAIL_Y, 0.14], [0.07, 0.05, 1.44], { name: 'rail', material: 'steel' }),
    ...buildPost([0, RAIL_Y, -0.54], 0.44),
    ...buildPost(FLYWHEEL_CENTER, 0.5),
    ...buildFrame([[0, RAIL_Y, 0.84], FLYWHEEL_CENTER, CHAIN_OUTLET, [0, 0.96, 1.15]]),
    ...buildFlywheel(FLYWHEEL_CENTER, 0.24, 0.18),
    ...buildConsole([0, 1.02, 1.15]),
    ...addMirroredParts(footPlate),
  ];
}

export function createRowingErgometer(): Gear {
  return () => ({
    fixedParts: buildRowerFrame(),
    getMovingParts: (skeleton) => {
      const seatZ = getLandmark(skeleton, 'pelvis').z - 0.03;
      const grip = getLandmark(skeleton, 'grip');
      const strap = buildTube(STRAP_PATH, 0.009, { name: 'strap', material: 'rope' });
      return [
        buildPad([0, ROWER_SEAT_HEIGHT - 0.025, seatZ], [0.3, 0.05, 0.24], { name: 'seat' }),
        buildBox([0, RAIL_Y + 0.025, seatZ], [0.11, 0.08, 0.16], { name: 'carriage' }),
        buildHandle(grip, [1, 0, 0], 0.54),
        buildCylinder(grip, CHAIN_OUTLET, 0.005, { name: 'chain', material: 'rubber' }),
        ...addMirroredParts(transformParts(strap, getBone(skeleton, 'foot'))),
      ];
    },
  });
}
