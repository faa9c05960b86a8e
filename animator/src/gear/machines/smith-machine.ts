import { getLandmark } from '../../rig/skeleton';
import { buildBarbell } from '../barbells';
import { moveParts, type Gear, type Part } from '../gear';
import { buildFrame } from '../machine-parts';
import { buildCylinder, buildTube } from '../primitives';
import { addMirroredParts, buildFloorFrame } from './station-parts';

const RAIL_X = 0.61;
const FRAME_HEIGHT = 2;
/** Relative to the bar. */
const UPRIGHT_Z = -0.16;
const PEG_COUNT = 9;

/** The left half, with its rail at z = 0. */
function buildHalfFrame(stopHeight: number): Part[] {
  const pegHeights = Array.from({ length: PEG_COUNT }, (_, index) => 0.6 + 0.15 * index);
  return [
    buildCylinder([RAIL_X, 0.03, 0], [RAIL_X, FRAME_HEIGHT, 0], 0.013, { name: 'rail', material: 'steel' }),
    ...buildFrame([
      [RAIL_X, 0.03, UPRIGHT_Z],
      [RAIL_X, FRAME_HEIGHT, UPRIGHT_Z],
      [RAIL_X, FRAME_HEIGHT, 0.02],
    ]),
    ...buildFrame([
      [RAIL_X, FRAME_HEIGHT, UPRIGHT_Z],
      [0, FRAME_HEIGHT, UPRIGHT_Z],
    ]),
    ...buildFloorFrame([
      [RAIL_X, 0, 0.4],
      [RAIL_X, 0, -0.7],
      [0, 0, -0.7],
    ]),
    ...pegHeights.map((y) =>
      buildCylinder([RAIL_X, y, UPRIGHT_Z], [RAIL_X, y + 0.015, UPRIGHT_Z + 0.065], 0.008, {
        name: 'peg',
        material: 'steel',
      }),
    ),
    buildCylinder([RAIL_X, stopHeight - 0.05, 0], [RAIL_X, stopHeight, 0], 0.034, {
      name: 'safety stop',
      material: 'rubber',
    }),
  ];
}

/** The bar only slides vertically, so the grip check fails if the hands leave that line. */
export function createSmithMachine(): Gear {
  return ({ start, peak }) => {
    const { y: startY, z: railZ } = getLandmark(start, 'grip');
    const stopHeight = Math.min(startY, getLandmark(peak, 'grip').y) - 0.08;
    const guidedBar = [
      ...buildBarbell('light'),
      ...addMirroredParts([
        buildCylinder([RAIL_X, -0.06, 0], [RAIL_X, 0.08, 0], 0.028, { name: 'bearing' }),
        ...buildTube(
          [
            [RAIL_X - 0.04, 0, 0],
            [RAIL_X - 0.04, 0.13, -0.03],
            [RAIL_X - 0.04, 0.12, -0.08],
          ],
          0.009,
          { name: 'hook' },
        ),
      ]),
    ];
    return {
      fixedParts: moveParts(addMirroredParts(buildHalfFrame(stopHeight)), [0, 0, railZ]),
      getMovingParts: (skeleton) => moveParts(guidedBar, [0, getLandmark(skeleton, 'grip').y, railZ]),
    };
  };
}
