import { createBasisRotation, offsetPoint, transformPoint } from '../../math/vector';
import { getBone, getBoneDirection, getLandmark } from '../../rig/skeleton';
import { combineAssemblies, transformParts, type Gear } from '../gear';
import { buildFrame } from '../machine-parts';
import { buildBox, buildCylinder, buildPad } from '../primitives';
import { buildShoulderYoke } from './shoulder-yoke';
import { addMirroredParts, assembleCarriage, buildFloorFrame, buildLoadedSleeve } from './station-parts';

/** In the space of the pelvis, whose Y axis is parallel to the rails. */
const RAIL_X = 0.2;
const RAIL_Z = -0.235;

export function createHackSquatMachine(): Gear {
  return ({ start }) => {
    const pelvis = getBone(start, 'pelvis');
    const railTop = transformPoint([RAIL_X, 0.9, RAIL_Z], pelvis);
    const railDirection = getBoneDirection(start, 'pelvis', [0, 1, 0]);
    const railBottom = offsetPoint(railTop, railDirection, (0.03 - railTop.y) / railDirection.y);
    const platformNormal = getBoneDirection(start, 'foot', [0, 1, 0]);
    const platformCenter = offsetPoint(getLandmark(start, 'midFoot'), platformNormal, -0.015);
    const platformMount = offsetPoint(platformCenter, [RAIL_X, 0.02, 0.12]);
    const leftFrame = [
      buildCylinder(railBottom, railTop, 0.022, { name: 'rail', material: 'steel' }),
      ...buildFrame([
        platformMount,
        platformMount.clone().setY(0.025),
        railTop.clone().setY(0.025),
        railTop,
        railTop.clone().setX(0),
      ]),
      ...buildFloorFrame([railTop, [0, 0, railTop.z]]),
    ];
    const carriage = [
      buildPad([0, 0.37, -0.144], [0.34, 0.92, 0.06], { name: 'backrest' }),
      buildBox([0, 0.3, -0.19], [0.46, 0.66, 0.03], { name: 'carriage' }),
      ...addMirroredParts([
        buildBox([RAIL_X, 0.3, RAIL_Z], [0.07, 0.66, 0.07], { name: 'carriage' }),
        ...buildFrame([
          [RAIL_X, 0.45, RAIL_Z],
          [RAIL_X, 0.45, RAIL_Z - 0.13],
        ]),
        ...buildLoadedSleeve([RAIL_X, 0.45, RAIL_Z - 0.13], 0.17),
      ]),
    ];
    const platform = buildBox(platformCenter, [0.7, 0.03, 0.46], {
      name: 'platform',
      rotation: createBasisRotation(platformNormal),
    });
    return combineAssemblies(
      { fixedParts: [platform, ...addMirroredParts(leftFrame)] },
      assembleCarriage(start, [...transformParts(carriage, pelvis), ...buildShoulderYoke(start, -0.16)], 'pelvis'),
    );
  };
}
