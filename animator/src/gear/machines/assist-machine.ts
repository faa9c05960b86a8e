import type { Triple } from '../../math/vector';
import { getLandmark, measureClearance, type Skeleton } from '../../rig/skeleton';
import { combineAssemblies, moveParts, type Gear, type Part } from '../gear';
import { buildFrame } from '../machine-parts';
import { buildBox, buildHandle, buildPad } from '../primitives';
import { assembleWeightStack } from '../weight-stack';

/** The centres of the left handles. The dip handle runs along Z and the pull-up handle along X. */
export const ASSIST_DIP_GRIP: Triple = [0.28, 1.12, 0];
export const ASSIST_PULL_UP_GRIP: Triple = [0.34, 2.15, 0];

const TOWER_Z = 0.68;
const STEP_X = 0.36;

/** The handles and the step of one side; `sign` is that of X. */
function buildSide(sign: number): Part[] {
  const [dipX, dipY] = ASSIST_DIP_GRIP;
  const [pullUpX, pullUpY] = ASSIST_PULL_UP_GRIP;
  const buildSideFrame = (...points: Triple[]): Part[] => buildFrame(points.map(([x, y, z]) => [sign * x, y, z]));
  return [
    buildHandle([sign * dipX, dipY, 0.04], [0, 0, 1], 0.34),
    ...buildSideFrame([dipX, dipY, 0.22], [dipX, dipY, TOWER_Z], [0.18, dipY, TOWER_Z]),
    buildHandle([sign * pullUpX, pullUpY, 0], [1, 0, 0], 0.26),
    ...buildSideFrame([pullUpX + 0.14, pullUpY, 0], [pullUpX + 0.14, pullUpY, 0.3], [0.18, pullUpY, TOWER_Z]),
    buildBox([sign * STEP_X, 0.35, 0.3], [0.2, 0.03, 0.28], { name: 'step', material: 'rubber' }),
    ...buildSideFrame([STEP_X, 0.32, 0.3], [STEP_X, 0.025, 0.3]),
    ...buildSideFrame([STEP_X, 0.025, -0.4], [STEP_X, 0.025, TOWER_Z], [0.18, 0.025, TOWER_Z]),
  ];
}

/** The knee pad, whose top is at y = 0, on a carriage that slides along the tower. */
function buildCarriage(kneeZ: number): Part[] {
  const beamY = -0.085;
  return [
    buildPad([0, -0.03, kneeZ - 0.08], [0.4, 0.06, 0.38], { name: 'knee pad' }),
    ...buildFrame([
      [0, beamY, kneeZ - 0.2],
      [0, beamY, TOWER_Z - 0.1],
    ]),
    ...buildFrame([
      [0.18, beamY, TOWER_Z - 0.1],
      [-0.18, beamY, TOWER_Z - 0.1],
    ]),
    ...[0.18, -0.18].map((x) => buildBox([x, beamY, TOWER_Z - 0.035], [0.08, 0.16, 0.16], { name: 'carriage' })),
  ];
}

/** An assisted dip and pull-up machine. The figure faces the tower, and its knees must move vertically. */
export function createAssistMachine(): Gear {
  return ({ start, peak }) => {
    const measurePadHeight = (skeleton: Skeleton): number => measureClearance(skeleton, 'knee');
    const highestPadHeight = Math.max(measurePadHeight(start), measurePadHeight(peak));
    const carriage = buildCarriage(getLandmark(start, 'knee').z);
    const counterweight = assembleWeightStack({
      position: [0, 0, TOWER_Z],
      height: ASSIST_PULL_UP_GRIP[1],
      measureLift: (skeleton) => highestPadHeight - measurePadHeight(skeleton),
    });
    return combineAssemblies(counterweight, {
      fixedParts: [1, -1].flatMap(buildSide),
      getMovingParts: (skeleton) => moveParts(carriage, [0, measurePadHeight(skeleton), 0]),
    });
  };
}
