import {
  createRep,
  createSeated,
  derivePose,
  keepWithin,
  straightenElbows,
  type MotionDefinition,
  type Pose,
  type Timeline,
} from '../../../authoring';

/** Fits `createAdjustableBench()` with its backrest nearly upright. */
export const SEATED_UPRIGHT = derivePose(createSeated({ recline: 8 }), {
  legs: { target: [0.27, 0, 0.55], toeOut: 15 },
});

export const STANDING_PRESS = {
  primaryMuscles: ['frontDelts', 'sideDelts'],
  secondaryMuscles: ['triceps', 'abs'],
  cameras: [
    { azimuth: 62, elevation: 5 },
    { azimuth: -18, elevation: 5 },
  ],
  contacts: ['foot'],
  rules: [keepWithin('kneeFlexion', [0, 10]), keepWithin('trunkLean', [0, 8])],
  thumbnail: { pose: 'middle', cameraIndex: 1 },
} satisfies Partial<MotionDefinition>;

export const SEATED_PRESS = {
  ...STANDING_PRESS,
  secondaryMuscles: ['triceps'],
  contacts: ['foot', 'pelvis', 'chest'],
  rules: [keepWithin('forearmTilt', [0, 25])],
} satisfies Partial<MotionDefinition>;

/** Straight arms overhead, with each overhand grip `halfWidth` from the midline. */
export function createOverheadLockout(posture: Pose, halfWidth: number): Pose {
  return derivePose(posture, {
    arms: {
      anchor: 'shoulder',
      target: [halfWidth, 0.66, 0.01],
      thumb: 'inward',
      hand: 'grip',
      elbowDirection: [1, 0, 0.6],
    },
    goals: { 'arms.y': straightenElbows() },
  });
}

/** For a separate load in each hand: the hands rise in an arc, which keeps the wrists over the elbows. */
export function createShoulderPressRep(posture: Pose): Timeline {
  const top = createOverheadLockout(posture, 0.18);
  const halfway = derivePose(top, {
    arms: { target: [0.39, 0.41, 0.12], thumb: [-1, 0, -0.2], elbowDirection: [0.9, -0.6, 0.6] },
  });
  const bottom = derivePose(top, {
    arms: { target: [0.36, 0.12, 0.12], thumb: [-1, 0, -0.3], elbowDirection: [0.4, -1, 0.25] },
  });
  return createRep(bottom, top, { firstPhase: 'concentric', via: [halfway] });
}
