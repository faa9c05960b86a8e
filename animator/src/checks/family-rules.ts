import { keepWithin, limitTravel, reachRange, type Rule } from './rules';

const NEUTRAL_SPINE = keepWithin('spineFlexion', [-16, 12]);
const KNEES_OVER_TOES = keepWithin('kneeTracking', [-0.025, 0.06]);
const STILL_TRUNK = limitTravel('trunkLean', [0, 12]);
const FULL_ELBOW_EXTENSION = reachRange('elbowFlexion', [0, 25]);

/** The technique rules of each family of movement. A family is a directory under `motions`. */
export const FAMILY_RULES = {
  squat: [NEUTRAL_SPINE, KNEES_OVER_TOES, reachRange('kneeFlexion', [85, 150]), keepWithin('trunkLean', [0, 55])],
  hinge: [NEUTRAL_SPINE, KNEES_OVER_TOES, limitTravel('hipFlexion', [40, 140]), keepWithin('hipAboveKnee', [0.04, 1])],
  lunge: [NEUTRAL_SPINE, KNEES_OVER_TOES, reachRange('kneeFlexion', [75, 140]), keepWithin('trunkLean', [0, 45])],
  /** Bridges, thrusts, kickbacks and back extensions. */
  'hip-extension': [keepWithin('spineFlexion', [-16, 25]), reachRange('hipFlexion', [-30, 12])],
  /** Lying, inclined, seated and standing presses away from the chest. */
  press: [NEUTRAL_SPINE, STILL_TRUNK, FULL_ELBOW_EXTENSION, reachRange('elbowFlexion', [80, 150])],
  'overhead-press': [NEUTRAL_SPINE, STILL_TRUNK, FULL_ELBOW_EXTENSION, reachRange('armElevation', [140, 180])],
  /** Push-ups and dips. */
  'push-up': [
    NEUTRAL_SPINE,
    FULL_ELBOW_EXTENSION,
    reachRange('elbowFlexion', [80, 140]),
    keepWithin('hipFlexion', [-8, 125]),
  ],
  row: [
    NEUTRAL_SPINE,
    reachRange('elbowFlexion', [0, 30]),
    reachRange('elbowFlexion', [75, 150]),
    limitTravel('hipFlexion', [0, 20]),
  ],
  /** Pull-ups and pulldowns. */
  'vertical-pull': [
    keepWithin('spineFlexion', [-22, 12]),
    FULL_ELBOW_EXTENSION,
    limitTravel('armElevation', [70, 180]),
    limitTravel('trunkLean', [0, 25]),
  ],
  curl: [NEUTRAL_SPINE, STILL_TRUNK, limitTravel('elbowFlexion', [80, 150]), limitTravel('armElevation', [0, 25])],
  'triceps-extension': [
    NEUTRAL_SPINE,
    STILL_TRUNK,
    FULL_ELBOW_EXTENSION,
    limitTravel('elbowFlexion', [65, 150]),
    limitTravel('armElevation', [0, 25]),
  ],
  /** Raises, flies, pull-aparts, pullovers, shrugs and shoulder rotations: the elbow keeps its angle. */
  raise: [NEUTRAL_SPINE, STILL_TRUNK, limitTravel('elbowFlexion', [0, 30])],
  /** One joint of the leg, or the wrist, moves. */
  isolation: [keepWithin('spineFlexion', [-16, 25]), STILL_TRUNK],
  /** Planks and other exercises in which the trunk resists movement. */
  plank: [NEUTRAL_SPINE, reachRange('hipFlexion', [-10, 20])],
  /** Crunches, sit-ups, leg raises and side bends. */
  'trunk-flexion': [keepWithin('spineFlexion', [-25, 70]), keepWithin('neckFlexion', [-20, 35])],
  rotation: [keepWithin('spineFlexion', [-16, 45]), limitTravel('spineTwist', [25, 130])],
  /** Cleans, snatches, jumps, carries and cardio drills. */
  conditioning: [keepWithin('spineFlexion', [-16, 40]), keepWithin('kneeTracking', [-0.025, 0.1])],
  /** Stretches and warm-ups stay short of the end of the spine's and the neck's range. */
  stretch: [keepWithin('spineFlexion', [-45, 65]), keepWithin('neckFlexion', [-40, 50])],
} satisfies Record<string, Rule[]>;

export type Family = keyof typeof FAMILY_RULES;

export function isFamily(name: string): name is Family {
  return Object.hasOwn(FAMILY_RULES, name);
}
