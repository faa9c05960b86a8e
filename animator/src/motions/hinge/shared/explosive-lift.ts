import { bendElbows, derivePose, keepOverMidFoot, keepWithin, type Pose } from '../../../authoring';
import { type Measure, MEASURES } from '../../../checks/measures';

/** Elbow flexion while the trunk is still hinged, and 0 once it is nearly upright. */
const HINGED_ELBOW_FLEXION: Measure = {
  name: 'hingedElbowFlexion',
  unit: '°',
  evaluate: (skeleton, side) => (MEASURES.trunkLean.evaluate(skeleton, side) > 35 ? skeleton.arms[side].flexion : 0),
};

export const LATE_ARM_PULL_RULE = keepWithin(HINGED_ELBOW_FLEXION, [0, 20], 'left');
export const EXPLOSIVE_LIFT_RULES = [LATE_ARM_PULL_RULE, keepWithin('spineFlexion', [-16, 5])];

/** The end of the pull: on the toes, with the hips open and the shoulders shrugged. */
export function createFullExtension(lockout: Pose): Pose {
  return derivePose(lockout, {
    pelvis: { pitch: -5 },
    arms: { shrug: 14 },
    legs: { heelRaise: 24 },
    goals: { 'arms.y': bendElbows(22), 'pelvis.z': keepOverMidFoot('pelvis', -0.02) },
  });
}
