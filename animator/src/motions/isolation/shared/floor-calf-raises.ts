import {
  createSequence,
  derivePose,
  keepWithin,
  placeLandmark,
  reachRange,
  STANDING,
  type MotionDefinition,
  type Pose,
  type PoseChanges,
  type Timeline,
} from '../../../authoring';

export const STRAIGHT_KNEES = keepWithin('kneeFlexion', [0, 10], 'left');

export const FLOOR_CALF_RAISE_DEFAULTS = {
  primaryMuscles: ['calves'],
  cameras: [
    { azimuth: 88, elevation: 5 },
    { azimuth: 138, elevation: 6 },
  ],
  contacts: ['foot'],
  rules: [STRAIGHT_KNEES, reachRange('ankleFlexion', [-50, -30], 'left')],
  thumbnail: { cameraIndex: 1 },
} satisfies Partial<MotionDefinition>;

export function createCalfRaiseRep(lowered: Pose, raised: Pose, holdSeconds = 1): Timeline {
  return createSequence(lowered, [
    { to: raised, seconds: 0.9, pauseSeconds: holdSeconds, breath: 'exhale' },
    { to: lowered, seconds: 1.8, pauseSeconds: 0.2, breath: 'inhale' },
  ]);
}

/** Applies `changes` to a stance with parallel feet. The weight moves over the balls of the feet as the heels rise. */
export function createStandingCalfRaise(changes: PoseChanges): Timeline {
  const lowered = derivePose(STANDING, {
    legs: { target: [0.115, 0, 0.075], toeOut: 2 },
    goals: { 'pelvis.z': placeLandmark('centerOfMass', 'z', 0.005) },
  });
  const raised = derivePose(lowered, {
    legs: { heelRaise: 42 },
    goals: { 'pelvis.z': placeLandmark('centerOfMass', 'z', 0.08) },
  });
  return createCalfRaiseRep(derivePose(lowered, changes), derivePose(raised, changes));
}
