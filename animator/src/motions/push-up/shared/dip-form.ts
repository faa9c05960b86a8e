import {
  alignLandmark,
  createRep,
  derivePose,
  keepWithin,
  reachRange,
  straightenElbows,
  type MotionDefinition,
  type Pose,
  type Timeline,
  type Triple,
} from '../../../authoring';
import { SHOULDER_ABOVE_ELBOW } from '../../press/shared/measures';

export const DIP = {
  primaryMuscles: ['triceps'],
  secondaryMuscles: ['chest', 'frontDelts'],
  // Below elbow height, the shoulders roll forward.
  rules: [
    keepWithin(SHOULDER_ABOVE_ELBOW, [0, 0.31]),
    reachRange(SHOULDER_ABOVE_ELBOW, [0, 0.1]),
    keepWithin('trunkLean', [0, 25]),
  ],
} satisfies Partial<MotionDefinition>;

/** A dip between parallel handles, the left of which is at `grip`. `posture` gives the legs and the `pelvis.z` goal. */
export function createDipRep(posture: Pose, grip: Triple): Timeline {
  const top = derivePose(posture, {
    pelvis: { y: grip[1] + 0.1, pitch: 8 },
    arms: { target: grip, thumb: 'forward', hand: 'grip', elbowDirection: [0.15, 0, -1], shrug: -4 },
    goals: { 'pelvis.y': straightenElbows() },
  });
  const bottom = derivePose(top, {
    pelvis: { y: grip[1] - 0.08, pitch: 22 },
    neck: { flexion: -6 },
    arms: { retraction: 8, shrug: 0 },
    goals: { 'pelvis.y': alignLandmark('shoulder', 'y', 'elbow', 0.025) },
  });
  return createRep(top, bottom, { firstPhase: 'eccentric' });
}
