import {
  bendElbows,
  createRep,
  createRotation,
  derivePose,
  type Pose,
  rotateVector,
  STANDING,
  type Timeline,
} from '../../../authoring';
import { lerp } from '../../../math/scalar';

/** The means of both bodies. They set only the target's direction; a goal solves its distance. */
const UPPER_ARM_LENGTH = 0.295;
const ELBOW_TO_GRIP_LENGTH = 0.343;

/** `handleOffset` is how far the handle lies in front of a hanging forearm; `elbowFlare` turns the elbows outward. */
const GRIPS = {
  underhand: { handleOffset: 0.03, elbowFlare: -0.08, orientation: { thumb: 'outward' } },
  overhand: { handleOffset: -0.03, elbowFlare: 0.08, orientation: { thumb: 'inward' } },
  angled: { handleOffset: 0.028, elbowFlare: -0.03, orientation: { supination: 79 } },
  neutral: { handleOffset: 0, elbowFlare: 0.22, orientation: { supination: 8 } },
} as const;

interface TwoHandCurlOptions {
  posture?: Pose;
  gripHalfWidth: number;
  grip: keyof typeof GRIPS;
  /** The upper arm's angle ahead of the vertical. */
  upperArmAngles?: [bottom: number, top: number];
  elbowAngles?: [bottom: number, top: number];
}

/** Both hands hold one implement, so they keep their spacing while they move in an arc about the elbows. */
export function createTwoHandCurl({
  posture = STANDING,
  gripHalfWidth,
  grip,
  upperArmAngles = [3, 10],
  elbowAngles = [12, 132],
}: TwoHandCurlOptions): Timeline {
  const { handleOffset, elbowFlare, orientation } = GRIPS[grip];
  const createCurlPose = (progress: number): Pose => {
    const upperArmAngle = lerp(...upperArmAngles, progress);
    const elbowAngle = lerp(...elbowAngles, progress);
    const elbow = rotateVector([0, -UPPER_ARM_LENGTH, 0], createRotation('x', -upperArmAngle));
    const { y, z } = rotateVector(
      [0, -ELBOW_TO_GRIP_LENGTH, handleOffset],
      createRotation('x', -upperArmAngle - elbowAngle),
    ).add(elbow);
    const reachAngle = posture.pelvis.pitch + upperArmAngle + elbowAngle / 2;
    const elbowDirection = rotateVector([elbowFlare, 0, -1], createRotation('x', -reachAngle)).toArray();
    return derivePose(posture, {
      arms: {
        ...orientation,
        anchor: 'shoulder',
        target: [gripHalfWidth, y, z],
        hand: 'grip',
        elbowDirection,
        retraction: posture.leftArm.retraction,
      },
      goals: { 'arms.reach': bendElbows(elbowAngle) },
    });
  };
  return createRep(createCurlPose(0), createCurlPose(1), {
    firstPhase: 'concentric',
    via: [0.25, 0.5, 0.75].map(createCurlPose),
  });
}
