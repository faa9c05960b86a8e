import {
  createRep,
  derivePose,
  straightenElbows,
  type MotionDefinition,
  type Pose,
  type Timeline,
  type Triple,
} from '../../../authoring';

export const CHEST_PRESS_MUSCLES = {
  primaryMuscles: ['chest'],
  secondaryMuscles: ['triceps', 'frontDelts'],
} satisfies Partial<MotionDefinition>;

/** Straight arms above the shoulders, with each overhand grip `halfWidth` from the midline. */
export function createLockout(posture: Pose, halfWidth: number): Pose {
  return derivePose(posture, {
    arms: {
      anchor: 'shoulder',
      target: [halfWidth, 0.58, 0.02],
      thumb: 'inward',
      hand: 'grip',
      elbowDirection: [1, -0.7, -0.4],
      retraction: 6,
    },
    goals: { 'arms.y': straightenElbows() },
  });
}

export const BARBELL_GRIP_HALF_WIDTH = 0.36;

/** The bar touches the chest at `touchOffset` from the sternum, in world axes. */
export function createBarbellPressRep(
  posture: Pose,
  touchOffset: { y: number; z: number },
  elbowDirection: Triple,
): Timeline {
  const top = createLockout(posture, BARBELL_GRIP_HALF_WIDTH);
  const bottom = derivePose(top, {
    arms: {
      anchor: 'sternum',
      target: [BARBELL_GRIP_HALF_WIDTH, touchOffset.y, touchOffset.z],
      elbowDirection,
      retraction: 10,
    },
  });
  return createRep(top, bottom, { firstPhase: 'eccentric' });
}

/** The dumbbells travel in an arc, which keeps the wrists over the elbows. */
export function createDumbbellPressRep(posture: Pose, elbowDirection: Triple): Timeline {
  const top = createLockout(posture, 0.165);
  const halfway = derivePose(top, {
    arms: { target: [0.35, 0.44, 0.08], thumb: [-1, 0, -0.2], elbowDirection, retraction: 8 },
  });
  const bottom = derivePose(halfway, { arms: { target: [0.41, 0.19, 0.13], thumb: [-1, 0, -0.35], retraction: 10 } });
  return createRep(top, bottom, { firstPhase: 'eccentric', via: [halfway] });
}
