import {
  createRep,
  derivePose,
  HIGH_PLANK,
  keepWithin,
  type Goal,
  type MotionDefinition,
  type Pose,
  type Timeline,
} from '../../../authoring';

export const STRAIGHT_HIPS = keepWithin('hipFlexion', [-3, 8]);

export const PUSH_UP = {
  primaryMuscles: ['chest'],
  secondaryMuscles: ['triceps', 'frontDelts', 'abs'],
  cameras: [
    { azimuth: 86, elevation: 6 },
    { azimuth: 42, elevation: 8 },
  ],
  contacts: ['foot', 'hand'],
  thumbnail: { pose: 'start', cameraIndex: 1 },
} satisfies Partial<MotionDefinition>;

/** The hands are just wider than the shoulders, and the elbows point diagonally back. */
export const PUSH_UP_TOP = derivePose(HIGH_PLANK, {
  arms: { target: [0.29, 0, 0.38], elbowDirection: [0.45, -0.7, -0.6] },
});

/** Tilts the rigid body about its feet or knees, from `top` until `depthGoal` is met. */
export function createPushUpRep(top: Pose, depthGoal: Goal): Timeline {
  const bottom = derivePose(top, { arms: { retraction: 10 }, goals: { 'pelvis.pitch': depthGoal } });
  return createRep(top, bottom, { firstPhase: 'eccentric' });
}
