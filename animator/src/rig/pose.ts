import type { HandShape } from '../body/hand-shapes';
import type { Landmark } from '../body/landmarks';
import type { Sided } from '../body/sides';
import type { BodyPart } from '../body/volumes';
import type { Axis, Triple } from '../math/vector';

// Metres and degrees. Y is up, +Z is where the standing figure faces, and +X is its left.

/** The position is midway between the hip joints. Rotations apply in the order yaw, pitch, roll, twist. */
export interface PelvisPose {
  x: number;
  y: number;
  z: number;
  /** Turns to the left about the vertical. */
  yaw: number;
  /** Tips forward: 90 is prone, -90 supine. */
  pitch: number;
  /** Tips to the left: 90 is lying on the left side. */
  roll: number;
  /** Turns to the left about the body's long axis. */
  twist: number;
}

/** Positive values bend forward, bend to the left and turn to the left. */
export interface SpinePose {
  flexion: number;
  sideBend: number;
  twist: number;
}

/** The axes in which a limb's angles, or its target and directions, are given. */
export type Axes = 'world' | 'pelvis' | 'chest' | 'head';

export interface ArmDetails {
  axes: Axes;
  hand: HandShape;
  /** With the elbow bent at the side: 0 is thumb up, 90 palm up, -90 palm down. */
  supination: number;
  /** Bends the wrist toward the palm. */
  wrist: number;
  /** Raises the shoulder, in addition to its automatic rise when the arm goes overhead. */
  shrug: number;
  /** Draws the shoulder blade back; negative reaches forward. */
  retraction: number;
}

export interface ArmAngles {
  /** Raises the arm forward. */
  flexion: number;
  /** Moves the arm away from the midline, after `flexion`. */
  abduction: number;
  /** External rotation. */
  rotation: number;
  elbow: number;
}

export interface ArmTarget<Direction = Triple> {
  /** The centre of the grip, or of an open palm, as an offset from `anchor`. */
  target: Triple;
  anchor: Landmark;
  /** Where the elbow points, relative to the chest on either side: [outward, toward the head, front]. */
  elbowDirection?: Triple;
  /** Aligns the hand with a handle that runs in this direction, from the little finger to the thumb. */
  thumb?: Direction;
  /** Turns the palm this way. The wrist stays straight unless `fingers` is given too. */
  palm?: Direction;
  fingers?: Direction;
  /** A flat hand with `fingers` lifts as it moves between targets of one height, unless this is set. */
  isSliding?: boolean;
}

export interface LegAngles {
  flexion: number;
  abduction: number;
  /** External rotation. */
  rotation: number;
  knee: number;
  /** Pulls the foot toward the shin; negative points it. */
  ankle: number;
  /** Bends the toes up, as in a plank. */
  toeBend: number;
}

export interface LegTarget {
  /** The point of the surface under the ball of the flat foot, as an offset from `anchor`. */
  target: Triple;
  anchor: Landmark;
  toeOut: number;
  /** Rolls the foot onto its toes (165 lays the instep down); negative rocks it onto the heel. */
  heelRaise: number;
  /** Tilts the surface itself, toes up: 90 is a wall in front. */
  slope: number;
  /** Where the knee points, relative to the pelvis: [outward, toward the head, front]. Default: over the toes. */
  kneeDirection?: Triple;
  /** A foot that moves between targets of one height lifts as a step, unless this is set. */
  isSliding?: boolean;
}

export type AngleArm = { mode: 'angles' } & ArmDetails & ArmAngles;
export type TargetArm = { mode: 'target' } & ArmDetails & ArmTarget;
export type AngleLeg = { mode: 'angles'; axes: Axes } & LegAngles;
export type TargetLeg = { mode: 'target'; axes: Axes } & LegTarget;
export type ArmPose = AngleArm | TargetArm;
export type LegPose = AngleLeg | TargetLeg;

/**
 * A number of the pose that the solver may change. A limb's `x`, `y` and `z` are those of its target;
 * `reach` scales the target's y and z together, which moves it away from its anchor at a constant width.
 */
export type Parameter =
  | `pelvis.${keyof PelvisPose}`
  | `${'spine' | 'neck'}.${keyof SpinePose}`
  | `${'arms' | Sided<'arm'>}.${Axis | 'reach' | keyof ArmAngles}`
  | `${'legs' | Sided<'leg'>}.${Axis | 'reach' | keyof LegAngles | 'heelRaise'}`;

export type Goal =
  | { kind: 'joint'; subject: 'elbow' | 'knee' | Sided<'elbow' | 'knee'>; value: number }
  | { kind: 'rest'; subject: BodyPart; value: number }
  | { kind: 'sphere'; subject: BodyPart; center: Triple; value: number }
  | { kind: 'position'; subject: Landmark; axis: Axis; reference: Landmark; value: number };

/** Each goal is met by changing the parameter that is its key. */
export type Goals = Partial<Record<Parameter, Goal>>;

export interface Pose<Arm = ArmPose, Leg = LegPose> {
  pelvis: PelvisPose;
  spine: SpinePose;
  neck: SpinePose;
  leftArm: Arm;
  rightArm: Arm;
  leftLeg: Leg;
  rightLeg: Leg;
  goals: Goals;
}

/** A limb between two keyframes that describe it in different terms. */
export interface LimbBlend<Limb> {
  mode: 'blend';
  from: Limb;
  to: Limb;
  weight: number;
}

export type BlendedPose = Pose<ArmPose | LimbBlend<ArmPose>, LegPose | LimbBlend<LegPose>>;

type ParameterOwner = 'pelvis' | 'spine' | 'neck' | Sided<'arm' | 'leg'>;

export function parseParameter(parameter: Parameter): { owners: ParameterOwner[]; field: string } {
  const [group, field] = parameter.split('.') as [ParameterOwner | 'arms' | 'legs', string];
  if (group === 'arms') return { owners: ['leftArm', 'rightArm'], field };
  if (group === 'legs') return { owners: ['leftLeg', 'rightLeg'], field };
  return { owners: [group], field };
}

export function listGoals(goals: Goals): [Parameter, Goal][] {
  return Object.entries(goals).filter(([, goal]) => goal !== undefined) as [Parameter, Goal][];
}
