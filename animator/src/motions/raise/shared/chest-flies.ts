import {
  createRep,
  derivePose,
  keepWithin,
  placeLandmark,
  reachRange,
  type ArmAngles,
  type MotionDefinition,
  type Pose,
  type Timeline,
} from '../../../authoring';
import { HAND_SPACING } from '../../press/shared/measures';

/** Internal rotation turns the slight bend of the elbows into a hug, with the palms facing each other. */
const FLY_ARMS = { axes: 'world', rotation: -75, elbow: 28, supination: 75, hand: 'grip' } as const;

export const CHEST_FLY = {
  primaryMuscles: ['chest'],
  secondaryMuscles: ['frontDelts'],
  rules: [
    keepWithin('elbowFlexion', [15, 30]),
    reachRange(HAND_SPACING, [0.05, 0.2]),
    reachRange(HAND_SPACING, [0.9, 1.7]),
  ],
} satisfies Partial<MotionDefinition>;

/** The hands almost meet, with the arms `flexion` degrees from hanging. */
export function closeArms(posture: Pose, flexion: number): Pose {
  return derivePose(posture, {
    arms: { ...FLY_ARMS, flexion, abduction: 5 },
    goals: { 'arms.abduction': placeLandmark('leftGrip', 'x', 0.068) },
  });
}

export function openArms(posture: Pose, angles: Partial<ArmAngles>): Pose {
  return derivePose(posture, { arms: { ...FLY_ARMS, ...angles, retraction: 8 } });
}

export function createDumbbellFlyRep(posture: Pose): Timeline {
  const flexion = 172;
  return createRep(closeArms(posture, flexion), openArms(posture, { flexion, abduction: 95 }), {
    firstPhase: 'eccentric',
    concentricSeconds: 1.2,
  });
}
