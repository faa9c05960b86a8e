import { getLandmark } from '../rig/skeleton';
import { moveParts, type Gear, type Part } from './gear';
import { buildFrame, buildPost } from './machine-parts';
import { buildCylinder, buildTube } from './primitives';

const HALF_WIDTH = 0.58;
/** From the bar at lockout back to the uprights, so that the bar clears the hooks. */
const UPRIGHT_SETBACK = 0.27;
const HOOK_BELOW_LOCKOUT = 0.1;
const SAFETY_BAR_CLEARANCE = 0.06;

/** At the origin, with its hook and safety bar along +Z. */
function buildUpright(hookHeight: number, safetyBarHeight: number): Part[] {
  return [
    ...moveParts(buildPost([0, hookHeight + 0.16, 0], 0.7), [0, 0, 0], 90),
    ...buildTube(
      [
        [0, hookHeight, 0],
        [0, hookHeight, 0.085],
        [0, hookHeight + 0.04, 0.1],
      ],
      0.014,
      { name: 'hook', material: 'rubber' },
    ),
    buildCylinder([0, safetyBarHeight, 0], [0, safetyBarHeight, 0.55], 0.014, {
      name: 'safety bar',
      material: 'steel',
    }),
  ];
}

/** A rack behind the head, set to a barbell press that starts at lockout and peaks at its lowest point. */
export function createPressRack(): Gear {
  return ({ start, peak }) => {
    const lockout = getLandmark(start, 'grip');
    const upright = buildUpright(lockout.y - HOOK_BELOW_LOCKOUT, getLandmark(peak, 'grip').y - SAFETY_BAR_CLEARANCE);
    const parts = [
      ...moveParts(upright, [HALF_WIDTH, 0, 0]),
      ...moveParts(upright, [-HALF_WIDTH, 0, 0]),
      ...buildFrame([
        [HALF_WIDTH, 0.025, -0.3],
        [-HALF_WIDTH, 0.025, -0.3],
      ]),
    ];
    return { fixedParts: moveParts(parts, [0, 0, lockout.z - UPRIGHT_SETBACK]) };
  };
}
