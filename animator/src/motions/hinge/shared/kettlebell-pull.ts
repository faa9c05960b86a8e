import { buildKettlebell, holdInBothHands, type Pose, type PoseChanges } from '../../../authoring';
import { createLockout, OVERHAND_GRIP } from './pull';

/** Half the distance between two hands on the handle. */
export const HANDLE_GRIP_X = 0.045;
/** The height of the handle when the bell stands on the floor. */
export const HANDLE_FLOOR_HEIGHT = 0.255;

export const HANGING_KETTLEBELL = holdInBothHands(buildKettlebell(), 'grip', 'world');

export function createKettlebellLockout(legs: PoseChanges['legs']): Pose {
  return createLockout({ arms: { ...OVERHAND_GRIP, target: [HANDLE_GRIP_X, 0.8, 0.145], retraction: -6 }, legs });
}
