import { clamp, hypot, interpolateHermite } from '../math/scalar';
import { describeGoal } from './goals';
import {
  listGoals,
  parseParameter,
  type ArmPose,
  type BlendedPose,
  type Goals,
  type LegPose,
  type LimbBlend,
  type Pose,
  type TargetArm,
  type TargetLeg,
} from './pose';

/** Two keyframes, with their neighbours where the movement passes through without stopping. */
export interface Span<Value> {
  before?: Value;
  from: Value;
  to: Value;
  after?: Value;
  /** The span's duration divided by that of the span before, and of the span after. */
  durationRatios: readonly [number, number];
}

const MIN_STEP_LENGTH = 0.03;
const MAX_STEP_HEIGHT = 0.08;

/** Zero at a turning point, so that a value never overshoots and a planted foot stays still. */
function computeMonotoneSlope(change: number, neighborChange: number): number {
  return change * neighborChange <= 0 ? 0 : (2 * change * neighborChange) / (change + neighborChange);
}

function interpolateNumber({ before, from, to, after, durationRatios }: Span<number>, weight: number): number {
  const change = to - from;
  const startSlope = before === undefined ? change : computeMonotoneSlope(change, (from - before) * durationRatios[0]);
  const endSlope = after === undefined ? change : computeMonotoneSlope(change, (after - to) * durationRatios[1]);
  return interpolateHermite(from, to, startSlope, endSlope, weight);
}

function selectField<Value, Key extends keyof Value>(span: Span<Value>, key: Key): Span<Value[Key]> {
  return {
    before: span.before?.[key],
    from: span.from[key],
    to: span.to[key],
    after: span.after?.[key],
    durationRatios: span.durationRatios,
  };
}

/** Interpolates every number in values of one shape; all else is taken from `from`. */
function interpolateFields<Value>(span: Span<Value>, weight: number): Value {
  const { from, to } = span;
  if (from === to) return from;
  if (typeof from === 'number') return interpolateNumber(span as Span<number>, weight) as Value;
  if (typeof from !== 'object' || from === null) return from;
  const result = (Array.isArray(from) ? from.slice() : { ...from }) as Value;
  for (const key of Object.keys(from) as (keyof Value)[])
    result[key] = interpolateFields(selectField(span, key), weight);
  return result;
}

/** Drops the neighbours whose numbers mean something else; undefined if that is true of `from` and `to`. */
function selectComparable<Value>(span: Span<Value>, describe: (value: Value) => string): Span<Value> | undefined {
  const description = describe(span.from);
  const keepIfComparable = (value?: Value): Value | undefined =>
    value && describe(value) === description ? value : undefined;
  if (!keepIfComparable(span.to)) return undefined;
  return { ...span, before: keepIfComparable(span.before), after: keepIfComparable(span.after) };
}

function describeLimb(limb: ArmPose | LegPose): string {
  const optionalFields = ['elbowDirection', 'kneeDirection', 'thumb', 'palm', 'fingers'].filter(
    (field) => limb[field as keyof typeof limb],
  );
  return [limb.mode, limb.axes, 'anchor' in limb && limb.anchor, 'hand' in limb && limb.hand, ...optionalFields].join();
}

function interpolateLimb<Limb extends ArmPose | LegPose>(span: Span<Limb>, weight: number): Limb | LimbBlend<Limb> {
  const comparable = selectComparable(span, describeLimb);
  return comparable ? interpolateFields(comparable, weight) : { mode: 'blend', from: span.from, to: span.to, weight };
}

/** A foot, or a palm with a fixed rotation, that is placed in the world and not meant to slide. */
function isPlanted(limb: ArmPose | LegPose): limb is TargetArm | TargetLeg {
  if (limb.mode !== 'target' || limb.anchor !== 'origin' || limb.isSliding) return false;
  return !('hand' in limb) || (limb.hand === 'flat' && limb.fingers !== undefined);
}

/** Interpolates a limb, and lifts it in an arc if it steps between two targets of one height. */
function interpolateStep<Limb extends ArmPose | LegPose>(
  span: Span<Limb>,
  weight: number,
  isAirborne: boolean,
): Limb | LimbBlend<Limb> {
  const limb = interpolateLimb(span, weight);
  const { from, to } = span;
  if (isAirborne || limb.mode === 'blend' || !isPlanted(limb) || !isPlanted(from) || !isPlanted(to)) return limb;
  const stepLength = hypot(to.target[0] - from.target[0], to.target[2] - from.target[2]);
  if (stepLength < MIN_STEP_LENGTH || from.target[1] !== to.target[1]) return limb;
  const [x, y, z] = limb.target;
  const progress = clamp(hypot(x - from.target[0], z - from.target[2]) / stepLength);
  // The exponent below 1 lifts the limb before it has travelled far.
  const lift = Math.min(MAX_STEP_HEIGHT, 0.03 + stepLength / 8) * (4 * progress * (1 - progress)) ** 0.7;
  return { ...limb, target: [x, y + lift, z] };
}

/** A goal holds between two keyframes only if both have it. */
function interpolateGoals(span: Span<Goals>, weight: number): Goals {
  const goals: Goals = {};
  for (const [parameter] of listGoals(span.from)) {
    const comparable = selectComparable(selectField(span, parameter), (goal) => (goal ? describeGoal(goal) : ''));
    if (comparable) goals[parameter] = interpolateFields(comparable, weight);
  }
  return goals;
}

export function interpolatePose(span: Span<Pose>, weight: number, isAirborne: boolean): BlendedPose {
  const pose: BlendedPose = {
    pelvis: interpolateFields(selectField(span, 'pelvis'), weight),
    spine: interpolateFields(selectField(span, 'spine'), weight),
    neck: interpolateFields(selectField(span, 'neck'), weight),
    leftArm: interpolateStep(selectField(span, 'leftArm'), weight, isAirborne),
    rightArm: interpolateStep(selectField(span, 'rightArm'), weight, isAirborne),
    leftLeg: interpolateStep(selectField(span, 'leftLeg'), weight, isAirborne),
    rightLeg: interpolateStep(selectField(span, 'rightLeg'), weight, isAirborne),
    goals: interpolateGoals(selectField(span, 'goals'), weight),
  };
  // A blended limb has no numbers of its own for a goal to solve.
  const isBlended = (owner: keyof BlendedPose): boolean => 'mode' in pose[owner] && pose[owner].mode === 'blend';
  for (const [parameter] of listGoals(pose.goals)) {
    if (parseParameter(parameter).owners.some(isBlended)) pose.goals[parameter] = undefined;
  }
  return pose;
}
