import { SIDE_SIGNS, SIDES, type Side } from '../../body/sides';
import { offsetPoint, toVector, transformPoint, type Triple } from '../../math/vector';
import { getBone, getLandmark, measureClearance, type Skeleton } from '../../rig/skeleton';
import type { Gear, Part } from '../gear';
import { buildFrame, buildPost } from '../machine-parts';
import { buildBox, buildCylinder, buildPad, buildTube } from '../primitives';
import { buildConsole, buildFlywheel } from './cardio-parts';
import { addMirroredParts, buildFloorFrame, buildMountedHandle, TOE_JOINT_HEIGHT } from './station-parts';

export const BIKE_CRANK_CENTER: Triple = [0, 0.32, 0.25];
export const BIKE_PEDAL_THICKNESS = 0.024;
const FLYWHEEL_CENTER: Triple = [0, 0.32, 0.76];
const REAR_FOOT: Triple = [0, 0.07, -0.22];
const FRONT_FOOT: Triple = [0, 0.07, 0.86];

function buildCrank(skeleton: Skeleton, side: Side): Part[] {
  const toes = getBone(skeleton, 'toes', side);
  const pedal = transformPoint([0, -TOE_JOINT_HEIGHT - BIKE_PEDAL_THICKNESS / 2, 0], toes);
  const crankX = SIDE_SIGNS[side] * 0.055;
  return [
    buildBox(pedal, [0.1, BIKE_PEDAL_THICKNESS, 0.09], { name: 'pedal', rotation: toes.rotation }),
    ...buildTube(
      [BIKE_CRANK_CENTER, toVector(BIKE_CRANK_CENTER).setX(crankX), pedal.clone().setX(crankX), pedal],
      0.011,
      { name: 'crank', material: 'steel' },
    ),
  ];
}

export function createUprightBike(): Gear {
  return ({ start }) => {
    const saddle = getLandmark(start, 'pelvis').setY(measureClearance(start, 'pelvis') - 0.02);
    const seatTubeTop = offsetPoint(saddle, [0, -0.2, 0.02]);
    const stem = getLandmark(start, 'grip');
    const headTube = stem.clone().lerp(toVector(FLYWHEEL_CENTER), 0.45);
    return {
      fixedParts: [
        buildPad(offsetPoint(saddle, [0, 0, -0.085]), [0.19, 0.05, 0.12], { name: 'saddle' }),
        buildPad(offsetPoint(saddle, [0, 0, 0.02]), [0.055, 0.046, 0.2], { name: 'saddle' }),
        buildCylinder(offsetPoint(saddle, [0, 0, -0.06]), seatTubeTop, 0.016, { name: 'seat post', material: 'steel' }),
        ...buildFrame([seatTubeTop, BIKE_CRANK_CENTER, headTube]),
        ...buildFrame([REAR_FOOT, BIKE_CRANK_CENTER, FLYWHEEL_CENTER]),
        ...buildFrame([FRONT_FOOT, FLYWHEEL_CENTER, stem]),
        ...buildFloorFrame([REAR_FOOT, FRONT_FOOT]),
        ...[REAR_FOOT, FRONT_FOOT].flatMap((foot) => buildPost(foot, 0.52)),
        ...buildFlywheel(FLYWHEEL_CENTER, 0.23, 0.06),
        ...buildFlywheel(BIKE_CRANK_CENTER, 0.11, 0.06),
        ...addMirroredParts(buildMountedHandle(start, [stem])),
        ...buildConsole(offsetPoint(stem, [0, 0.08, 0.05])),
      ],
      getMovingParts: (skeleton) => SIDES.flatMap((side) => buildCrank(skeleton, side)),
    };
  };
}
