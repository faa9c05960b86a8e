import {
  alternateSides,
  bendKnees,
  createSequence,
  createSplitStance,
  derivePose,
  keepWithin,
  reachRange,
  restPart,
  STANDING,
  type ArmChanges,
  type MotionDefinition,
  type Pose,
  type Timeline,
  type Triple,
} from '../../../authoring';

const STRIDE = 0.9;
/** A forward step is shorter than `STRIDE`, so that the heel lands before the hips have dropped. */
const FRONT_FOOT: Triple = [0.135, 0, 0.005];

const BACK_KNEE_NEAR_FLOOR = reachRange('kneeHeight', [0.06, 0.14]);

export const ONE_LEG_STRAIGHT = keepWithin(
  { name: 'straighterKneeFlexion', unit: '°', evaluate: ({ legs }) => Math.min(legs.left.flexion, legs.right.flexion) },
  [0, 10],
);

export const LUNGE_DEFAULTS = {
  primaryMuscles: ['quads', 'glutes'],
  secondaryMuscles: ['hamstrings'],
  cameras: [
    { azimuth: -40, elevation: 8 },
    { azimuth: 98, elevation: 6 },
  ],
  contacts: [],
  rules: [BACK_KNEE_NEAR_FLOOR, keepWithin('trunkLean', [0, 15])],
  thumbnail: { cameraIndex: 1 },
} satisfies Partial<MotionDefinition>;

/** For exercises that finish all reps on the left leg before changing sides. */
export const LEFT_LEG_DEFAULTS = {
  ...LUNGE_DEFAULTS,
  primaryMuscles: ['leftQuads', 'leftGlutes'],
  secondaryMuscles: ['leftHamstrings'],
  contacts: ['foot'],
} satisfies Partial<MotionDefinition>;

/** A long stride with the left foot in front, where it is in `STANDING`. */
export function createLungeStance(arms: ArmChanges): Pose {
  return derivePose(createSplitStance(STRIDE), { arms });
}

export function createLungeBottom(arms: ArmChanges): Pose {
  return derivePose(createLungeStance(arms), {
    pelvis: { y: 0.52, z: -0.39, pitch: 8 },
    rightLeg: { heelRaise: 72 },
    goals: { 'pelvis.y': restPart('rightKnee', 0.04) },
  });
}

/** Steps through `touchdown` into `bottom` and back to `standing`, on one side and then on the other. */
export function createAlternatingLunge(standing: Pose, touchdown: Pose, bottom: Pose): Timeline {
  return alternateSides(
    createSequence(standing, [
      { to: touchdown, seconds: 0.8 },
      { to: bottom, seconds: 0.8, pauseSeconds: 0.1, breath: 'inhale', isPeak: true },
      { to: touchdown, seconds: 0.8, breath: 'exhale' },
      { to: standing, seconds: 0.8, pauseSeconds: 0.13 },
    ]),
  );
}

export function createReverseLunge(arms: ArmChanges): Timeline {
  const touchdown = derivePose(createLungeStance(arms), {
    pelvis: { z: -0.26, pitch: 9 },
    goals: { 'pelvis.y': bendKnees(28, 'right') },
  });
  const bottom = derivePose(createLungeBottom(arms), { pelvis: { pitch: 12 }, neck: { flexion: -6 } });
  return createAlternatingLunge(derivePose(STANDING, { arms }), touchdown, bottom);
}

export function createForwardLunge(arms: ArmChanges): Timeline {
  const standing = derivePose(STANDING, {
    arms,
    legs: { target: [0.135, 0, 0.075 - STRIDE], toeOut: 0 },
    goals: { 'pelvis.y': bendKnees(9) },
  });
  const heelStrike = derivePose(createLungeStance(arms), {
    pelvis: { z: -0.572, pitch: 5 },
    leftLeg: { target: FRONT_FOOT, heelRaise: -16 },
    rightLeg: { heelRaise: 26 },
    goals: { 'pelvis.y': bendKnees(29, 'left') },
  });
  const bottom = derivePose(createLungeBottom(arms), {
    pelvis: { z: -0.41, pitch: 6 },
    leftLeg: { target: FRONT_FOOT },
  });
  return alternateSides(
    createSequence(standing, [
      { to: bottom, via: [heelStrike], seconds: 1.6, pauseSeconds: 0.1, breath: 'inhale' },
      { to: standing, via: [heelStrike], seconds: 1.6, pauseSeconds: 0.13, breath: 'exhale' },
    ]),
  );
}
