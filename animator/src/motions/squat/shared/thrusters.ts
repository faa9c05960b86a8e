import {
  createSequence,
  derivePose,
  reachRange,
  type ArmChanges,
  type MotionDefinition,
  type Pose,
  type Timeline,
} from '../../../authoring';
import { createFrontLoadedBottom, HIPS_BELOW_KNEES, SQUAT_DEFAULTS } from './squats';

interface ThrusterPoses {
  racked: Pose;
  /** Raises the elbows relative to the chest, to offset the trunk's lean at the bottom of the squat. */
  bottomArms: ArmChanges;
  midPress: Pose;
  overhead: Pose;
}

export const THRUSTER_DEFAULTS = {
  ...SQUAT_DEFAULTS,
  primaryMuscles: ['quads', 'glutes', 'frontDelts'],
  secondaryMuscles: ['triceps', 'sideDelts'],
  isBallistic: true,
  rules: [HIPS_BELOW_KNEES, reachRange('armElevation', [140, 180]), reachRange('elbowFlexion', [0, 25])],
} satisfies Partial<MotionDefinition>;

/** The press starts from `racked` without a stop, so the load leaves the shoulders only once the legs are straight. */
export function createThruster({ racked, bottomArms, midPress, overhead }: ThrusterPoses): Timeline {
  const bottom = derivePose(createFrontLoadedBottom(racked), { arms: bottomArms });
  return createSequence(racked, [
    { to: bottom, seconds: 1.2, breath: 'inhale' },
    { to: overhead, via: [racked, midPress], seconds: 1.3, pauseSeconds: 0.3, breath: 'exhale', isPeak: true },
    { to: racked, via: [midPress], seconds: 0.9 },
  ]);
}
