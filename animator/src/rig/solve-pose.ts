import type { Body } from '../body/bodies';
import { solveLeastSquares } from '../math/least-squares';
import { RADIANS_PER_DEGREE } from '../math/scalar';
import { buildSkeleton } from './build-skeleton';
import { describeGoal, measureGoalError } from './goals';
import { listGoals, parseParameter, type BlendedPose } from './pose';
import type { Skeleton } from './skeleton';

const MAX_ITERATION_COUNT = 40;
const TOLERANCE = 5e-5;
/** Steps are in metres and radians. */
const MAX_STEP = 0.2;
const DIFFERENCE_STEP = 1e-4;
const STEP_SCALES = [1, 0.4, 0.1];

export interface SolvedPose<PoseType = BlendedPose> {
  /** The pose with the solved value of each goal's parameter. */
  pose: PoseType;
  skeleton: Skeleton;
  /** The goal that is furthest from being met, with its error in metres. */
  worstGoal?: { description: string; error: number };
}

interface Candidate<PoseType> {
  pose: PoseType;
  skeleton: Skeleton;
  errors: number[];
  errorNorm: number;
}

type ParsedParameter = ReturnType<typeof parseParameter>;

function shiftParameter<PoseType extends BlendedPose>(
  pose: PoseType,
  { owners, field }: ParsedParameter,
  step: number,
): PoseType {
  const axisIndex = ['x', 'y', 'z'].indexOf(field);
  const shifted: Record<string, unknown> = { ...(pose as BlendedPose) };
  owners.forEach((owner, ownerIndex) => {
    const values = pose[owner];
    if (field === 'reach' && 'target' in values) {
      const [x, y, z] = values.target;
      const scale = 1 + step / Math.hypot(y, z);
      shifted[owner] = { ...values, target: [x, y * scale, z * scale] };
      return;
    }
    if (axisIndex >= 0 && 'target' in values) {
      const isMirrored = field === 'x' && ownerIndex === 1;
      shifted[owner] = {
        ...values,
        target: values.target.with(axisIndex, values.target[axisIndex]! + (isMirrored ? -step : step)),
      };
      return;
    }
    const value: unknown = values[field as keyof typeof values];
    if (typeof value !== 'number')
      throw new Error(`A goal solves ${owner}.${field}, which the limb's mode does not have`);
    shifted[owner] = { ...values, [field]: value + (axisIndex >= 0 ? step : step / RADIANS_PER_DEGREE) };
  });
  return shifted as PoseType;
}

/** Meets all goals of `initialPose` at once by Gauss-Newton iteration, starting from the pose's own numbers. */
export function solvePose<PoseType extends BlendedPose>(initialPose: PoseType, body: Body): SolvedPose<PoseType> {
  const goals = listGoals(initialPose.goals);
  const parameters = goals.map(([parameter]) => parseParameter(parameter));

  const evaluatePose = (pose: PoseType): Candidate<PoseType> => {
    const skeleton = buildSkeleton(pose, body);
    const errors = goals.map(([, goal]) => measureGoalError(goal, skeleton));
    return { pose, skeleton, errors, errorNorm: Math.hypot(...errors) };
  };
  const computeJacobian = ({ pose, errors }: Candidate<PoseType>): number[][] =>
    parameters.map((parameter) =>
      evaluatePose(shiftParameter(pose, parameter, DIFFERENCE_STEP)).errors.map(
        (error, index) => (error - errors[index]!) / DIFFERENCE_STEP,
      ),
    );
  const findImprovement = (from: Candidate<PoseType>, jacobian: number[][]): Candidate<PoseType> | undefined => {
    const steps = solveLeastSquares(jacobian, from.errors);
    const limit = Math.min(1, MAX_STEP / Math.hypot(...steps));
    for (const scale of STEP_SCALES) {
      const next = evaluatePose(
        parameters.reduce(
          (pose, parameter, index) => shiftParameter(pose, parameter, -steps[index]! * limit * scale),
          from.pose,
        ),
      );
      if (next.errorNorm < from.errorNorm) return next;
    }
    return undefined;
  };

  let best = evaluatePose(initialPose);
  let reusedJacobian: number[][] | undefined;
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT && best.errorNorm > TOLERANCE; iteration++) {
    const jacobian = reusedJacobian ?? computeJacobian(best);
    const next = findImprovement(best, jacobian);
    if (!next && !reusedJacobian) break;
    // A Jacobian costs one skeleton per goal, so it is kept while it converges quickly.
    reusedJacobian = next && next.errorNorm < 0.3 * best.errorNorm ? jacobian : undefined;
    best = next ?? best;
  }

  const [worstGoal] = goals
    .map(([parameter, goal], index) => ({
      description: `${parameter}: ${describeGoal(goal)}`,
      error: Math.abs(best.errors[index]!),
    }))
    .sort((first, second) => second.error - first.error);
  return { pose: best.pose, skeleton: best.skeleton, worstGoal };
}
