import { mirrorToSide } from '../body/bones';
import { swapSide } from '../body/sides';
import { listGoals, type ArmPose, type Goal, type LegPose, type Pose, type SpinePose } from './pose';

function mirrorSpine({ flexion, sideBend, twist }: SpinePose): SpinePose {
  return { flexion, sideBend: -sideBend, twist: -twist };
}

function mirrorArm(arm: ArmPose): ArmPose {
  if (arm.mode === 'angles') return arm;
  const mirrored = { ...arm, anchor: swapSide(arm.anchor) };
  for (const field of ['target', 'thumb', 'palm', 'fingers'] as const) {
    const vector = arm[field];
    if (vector) mirrored[field] = mirrorToSide(vector, 'right');
  }
  return mirrored;
}

function mirrorLeg(leg: LegPose): LegPose {
  return leg.mode === 'angles'
    ? leg
    : { ...leg, anchor: swapSide(leg.anchor), target: mirrorToSide(leg.target, 'right') };
}

function mirrorGoal(goal: Goal): Goal {
  if (goal.kind === 'sphere')
    return { ...goal, subject: swapSide(goal.subject), center: mirrorToSide(goal.center, 'right') };
  if (goal.kind !== 'position') return { ...goal, subject: swapSide(goal.subject) } as Goal;
  return {
    ...goal,
    subject: swapSide(goal.subject),
    reference: swapSide(goal.reference),
    value: goal.axis === 'x' ? -goal.value : goal.value,
  };
}

/** Reflects a pose in the plane x = 0. */
export function mirrorPose(pose: Pose): Pose {
  const { x, yaw, roll, twist } = pose.pelvis;
  return {
    pelvis: { ...pose.pelvis, x: -x, yaw: -yaw, roll: -roll, twist: -twist },
    spine: mirrorSpine(pose.spine),
    neck: mirrorSpine(pose.neck),
    leftArm: mirrorArm(pose.rightArm),
    rightArm: mirrorArm(pose.leftArm),
    leftLeg: mirrorLeg(pose.rightLeg),
    rightLeg: mirrorLeg(pose.leftLeg),
    goals: Object.fromEntries(
      listGoals(pose.goals).map(([parameter, goal]) => [swapSide(parameter), mirrorGoal(goal)]),
    ),
  };
}
