import type { Triple } from '../math/vector';
import { BARBELL_FLOOR_HEIGHT, buildBarbell } from './barbells';
import { type Gear, moveParts, type Part } from './gear';
import { holdInBothHands } from './hand-weights';
import { buildCylinder, buildTube } from './primitives';

/** The height of the raised handles above the frame. */
const HANDLE_RISE = 0.1;
const STEEL = { name: 'trap bar', material: 'steel' } as const;
/** Moves the sleeves of a straight barbell in to the sides of the frame. */
const SLEEVE_INSET = 0.17;

/** The handles run along Z. `floorHeight` is their height when the plates are on the floor. */
export const TRAP_BAR_HANDLES = { halfWidth: 0.32, floorHeight: BARBELL_FLOOR_HEIGHT + HANDLE_RISE };

function buildLeftHalf(): Part[] {
  const { halfWidth } = TRAP_BAR_HANDLES;
  const frame: Triple[] = [
    [0, 0, 0.36],
    [0.16, 0, 0.36],
    [0.42, 0, 0],
    [0.16, 0, -0.36],
    [0, 0, -0.36],
  ];
  const handle: Triple[] = [
    [halfWidth, 0, 0.138],
    [halfWidth, HANDLE_RISE, 0.1],
    [halfWidth, HANDLE_RISE, -0.1],
    [halfWidth, 0, -0.138],
  ];
  const sleeve = buildBarbell('heavy').filter(({ position }) => position.x > 0);
  return [
    ...buildTube(frame, 0.017, STEEL),
    ...buildTube(handle, 0.014, { ...STEEL, isHandle: true }),
    buildCylinder([0.42, 0, 0], [0.49, 0, 0], 0.02, { ...STEEL, mass: 30 }),
    ...moveParts(sleeve, [-SLEEVE_INSET, 0, 0]),
  ];
}

/** A level hexagonal frame around the figure. */
export function createTrapBar(): Gear {
  const parts = [0, 180].flatMap((yaw) => moveParts(buildLeftHalf(), [0, -HANDLE_RISE, 0], yaw));
  return holdInBothHands(parts, 'grip', 'world');
}
