import { transformPoint } from '../../math/vector';
import { getBone, getLandmark } from '../../rig/skeleton';
import { createCableStation } from '../cables';
import { combineAssemblies, type Gear } from '../gear';
import { buildFrame, buildRoller, buildSeat, ROLLER_RADIUS } from '../machine-parts';

const TOWER_Z = 0.95;

export function createLatPulldownMachine(attachment: 'bar' | 'doubleHandle' | 'handle' = 'bar'): Gear {
  return (setup) => {
    const pulleyZ = getLandmark(setup.start, 'leftGrip').z + 0.03;
    const thighRoller = transformPoint([0, -0.3, 0.068 + ROLLER_RADIUS], getBone(setup.start, 'thigh')).setX(0);
    const station = createCableStation({
      pulley: [0, 2.02, pulleyZ],
      towerOffset: [0, 0, TOWER_Z - pulleyZ],
      attachment,
    });
    return combineAssemblies(station(setup), {
      fixedParts: [
        ...buildSeat(setup.start),
        buildRoller(thighRoller, 0.5),
        ...buildFrame([thighRoller, [0, 0.025, thighRoller.z]]),
        ...buildFrame([
          [0, 0.025, 0],
          [0, 0.025, TOWER_Z],
        ]),
      ],
    });
  };
}
