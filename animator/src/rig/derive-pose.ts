import { mirrorToSide } from '../body/bones';
import type { Landmark } from '../body/landmarks';
import { addSide, swapSide, type Side } from '../body/sides';
import { PART_NAMES } from '../body/volumes';
import type { Triple } from '../math/vector';
import {
  listGoals,
  parseParameter,
  type AngleArm,
  type AngleLeg,
  type ArmAngles,
  type ArmDetails,
  type ArmPose,
  type ArmTarget,
  type Axes,
  type Goal,
  type Goals,
  type LegAngles,
  type LegPose,
  type LegTarget,
  type Parameter,
  type PelvisPose,
  type Pose,
  type SpinePose,
  type TargetArm,
  type TargetLeg,
} from './pose';

const NAMED_DIRECTIONS = {
  up: [0, 1, 0],
  down: [0, -1, 0],
  forward: [0, 0, 1],
  backward: [0, 0, -1],
  outward: [1, 0, 0],
  inward: [-1, 0, 0],
} as const;

type Direction = Triple | keyof typeof NAMED_DIRECTIONS;

/** Some fields of `First` or some fields of `Second`, but never a mix. */
type FieldsOfEither<First, Second> =
  (Partial<First> & { [Field in keyof Second]?: never }) | (Partial<Second> & { [Field in keyof First]?: never });

export type ArmChanges = Partial<ArmDetails> & FieldsOfEither<ArmAngles, ArmTarget<Direction>>;
type LegChanges = { axes?: Axes } & FieldsOfEither<LegAngles, LegTarget>;

export interface PoseChanges {
  pelvis?: Partial<PelvisPose>;
  spine?: Partial<SpinePose>;
  neck?: Partial<SpinePose>;
  /** Describes the left arm; the right one is its mirror image. */
  arms?: ArmChanges;
  leftArm?: ArmChanges;
  /** Coordinates are not mirrored: the right side has negative X. */
  rightArm?: ArmChanges;
  /** Describes the left leg; the right one is its mirror image. */
  legs?: LegChanges;
  leftLeg?: LegChanges;
  /** Coordinates are not mirrored: the right side has negative X. */
  rightLeg?: LegChanges;
  /** `undefined` removes an inherited goal. */
  goals?: Goals;
}

const ARM_DETAILS = { hand: 'relaxed', supination: 0, wrist: 0, shrug: 0, retraction: 0 } as const;
const ANGLE_ARM: AngleArm = {
  mode: 'angles',
  axes: 'chest',
  ...ARM_DETAILS,
  flexion: 0,
  abduction: 10,
  rotation: 0,
  elbow: 10,
};
const TARGET_ARM: TargetArm = { mode: 'target', axes: 'world', ...ARM_DETAILS, anchor: 'origin', target: [0, 0, 0] };
const ANGLE_LEG: AngleLeg = {
  mode: 'angles',
  axes: 'pelvis',
  flexion: 0,
  abduction: 0,
  rotation: 0,
  knee: 0,
  ankle: 0,
  toeBend: 0,
};
const TARGET_LEG: TargetLeg = {
  mode: 'target',
  axes: 'world',
  anchor: 'origin',
  target: [0, 0, 0],
  toeOut: 0,
  heelRaise: 0,
  slope: 0,
};

const NEUTRAL_POSE: Pose = {
  pelvis: { x: 0, y: 0.94, z: 0, yaw: 0, pitch: 0, roll: 0, twist: 0 },
  spine: { flexion: 0, sideBend: 0, twist: 0 },
  neck: { flexion: 0, sideBend: 0, twist: 0 },
  leftArm: ANGLE_ARM,
  rightArm: ANGLE_ARM,
  leftLeg: ANGLE_LEG,
  rightLeg: ANGLE_LEG,
  goals: {},
};

const ANGLE_FIELDS = ['flexion', 'abduction', 'rotation', 'elbow', 'knee', 'ankle', 'toeBend'];
const DIRECTION_FIELDS = ['thumb', 'palm', 'fingers'] as const;
const TARGET_FIELDS = [
  'anchor',
  'elbowDirection',
  'kneeDirection',
  'toeOut',
  'heelRaise',
  'slope',
  ...DIRECTION_FIELDS,
];

function selectMode(base: ArmPose | LegPose, changes: ArmChanges | LegChanges): 'angles' | 'target' {
  if (changes.target) return 'target';
  if (ANGLE_FIELDS.some((field) => field in changes)) return 'angles';
  const targetField = TARGET_FIELDS.find((field) => field in changes);
  if (targetField && base.mode === 'angles')
    throw new Error(`"${targetField}" requires "target" on a limb that is posed by angles`);
  return base.mode;
}

/** `coordinateSide` is `right` where the changes describe the left limb and apply to the right one. */
function resolveTarget(
  { target, anchor }: ArmChanges | LegChanges,
  coordinateSide: Side,
): { target?: Triple; anchor?: Landmark } {
  return {
    ...(target && { target: mirrorToSide(target, coordinateSide) }),
    ...(anchor && { anchor: coordinateSide === 'right' ? swapSide(anchor) : anchor }),
  };
}

function changeArm(base: ArmPose, changes: ArmChanges | undefined, side: Side, coordinateSide: Side): ArmPose {
  if (!changes) return base;
  const mode = selectMode(base, changes);
  const inherited = mode === base.mode ? base : { ...(mode === 'angles' ? ANGLE_ARM : TARGET_ARM), hand: base.hand };
  const arm = { ...inherited, ...changes, ...resolveTarget(changes, coordinateSide) } as ArmPose;
  const changesOrientation = 'supination' in changes || DIRECTION_FIELDS.some((field) => field in changes);
  if (arm.mode === 'angles' || !changesOrientation) return arm;
  for (const field of DIRECTION_FIELDS) {
    const direction = changes[field];
    if (direction === undefined) delete arm[field];
    else if (typeof direction === 'string') arm[field] = mirrorToSide(NAMED_DIRECTIONS[direction], side);
    else arm[field] = mirrorToSide(direction, coordinateSide);
  }
  return arm;
}

function changeLeg(base: LegPose, changes: LegChanges | undefined, coordinateSide: Side): LegPose {
  if (!changes) return base;
  const mode = selectMode(base, changes);
  const defaults = mode === 'angles' ? ANGLE_LEG : TARGET_LEG;
  return {
    ...(mode === base.mode ? base : defaults),
    ...changes,
    ...resolveTarget(changes, coordinateSide),
  };
}

/** When a goal on both limbs passes to one of them, it rests only that side's hand or foot. */
function narrowGoal(goal: Goal, side: Side): Goal {
  const part = PART_NAMES.find((name) => name === goal.subject);
  return goal.kind === 'rest' && part ? { ...goal, subject: addSide(side, part) } : goal;
}

/** Keeps the goals of `base` whose parameter `changes` neither sets nor removes. */
function inheritGoals(base: Pose, derived: Pose, changes: PoseChanges): Goals {
  const goals: Goals = {};
  for (const [parameter, goal] of listGoals(base.goals)) {
    const { owners, field } = parseParameter(parameter);
    const keptOwners = owners.filter((owner) => {
      if (owner === 'pelvis' || owner === 'spine' || owner === 'neck') return !(field in (changes[owner] ?? {}));
      const limbChanges = { ...changes[owner.endsWith('Arm') ? 'arms' : 'legs'], ...changes[owner] };
      const changedField = ['x', 'y', 'z', 'reach'].includes(field) ? 'target' : field;
      return base[owner].mode === derived[owner].mode && !(changedField in limbChanges);
    });
    if (keptOwners.length === owners.length) goals[parameter] = goal;
    else
      for (const owner of keptOwners)
        goals[`${owner}.${field}` as Parameter] = narrowGoal(goal, owner.startsWith('left') ? 'left' : 'right');
  }
  return goals;
}

function applyChanges(base: Pose, changes: PoseChanges): Pose {
  const derived: Pose = {
    pelvis: { ...base.pelvis, ...changes.pelvis },
    spine: { ...base.spine, ...changes.spine },
    neck: { ...base.neck, ...changes.neck },
    leftArm: changeArm(changeArm(base.leftArm, changes.arms, 'left', 'left'), changes.leftArm, 'left', 'left'),
    rightArm: changeArm(changeArm(base.rightArm, changes.arms, 'right', 'right'), changes.rightArm, 'right', 'left'),
    leftLeg: changeLeg(changeLeg(base.leftLeg, changes.legs, 'left'), changes.leftLeg, 'left'),
    rightLeg: changeLeg(changeLeg(base.rightLeg, changes.legs, 'right'), changes.rightLeg, 'left'),
    goals: {},
  };
  return { ...derived, goals: { ...inheritGoals(base, derived, changes), ...changes.goals } };
}

/**
 * Returns `base` with each of `changeSets` merged in, field by field. Setting a number removes the inherited goal
 * that solved it. A limb that switches between angles and a target starts from defaults and keeps only its hand shape.
 */
export function derivePose(base: Pose, ...changeSets: PoseChanges[]): Pose {
  return changeSets.reduce(applyChanges, base);
}

/** Derives from the upright figure with straight limbs and no goals. */
export function createPose(...changeSets: PoseChanges[]): Pose {
  return derivePose(NEUTRAL_POSE, ...changeSets);
}
