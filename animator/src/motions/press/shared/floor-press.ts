import {
  createSequence,
  keepWithin,
  reachRange,
  type MotionDefinition,
  type Pose,
  type Timeline,
} from '../../../authoring';
import { ELBOW_CLEARANCE } from './measures';

export const FLOOR_PRESS = {
  contacts: ['foot', 'pelvis', 'chest', 'head'],
  rules: [reachRange(ELBOW_CLEARANCE, [-0.005, 0.01], 'left'), keepWithin('forearmTilt', [0, 25], 'left')],
  thumbnail: { pose: 'start', cameraIndex: 0 },
} satisfies Partial<MotionDefinition>;

/** Pauses in `bottom`, where the upper arms rest on the floor. */
export function createFloorPressRep(top: Pose, bottom: Pose, via: Pose[] = []): Timeline {
  return createSequence(top, [
    { to: bottom, via, seconds: 1.4, pauseSeconds: 0.6, breath: 'inhale' },
    { to: top, via: via.toReversed(), seconds: 0.93, pauseSeconds: 0.35, breath: 'exhale' },
  ]);
}
