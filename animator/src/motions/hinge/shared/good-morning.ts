import {
  type ArmChanges,
  bendKnees,
  createRep,
  derivePose,
  keepOverMidFoot,
  keepWithin,
  type MotionDefinition,
  reachRange,
  STANDING,
  type Timeline,
} from '../../../authoring';
import { SOFT_KNEES_RULE } from './pull';

/** From soft knees to a flat back that is tipped forward by `pitch`. `arms` must be anchored to the trunk or the head. */
export function createGoodMorning(arms: ArmChanges, pitch: number, balanceOffset = -0.015): Timeline {
  const top = derivePose(STANDING, {
    pelvis: { pitch: 4 },
    spine: { flexion: -3 },
    arms,
    goals: { 'pelvis.y': bendKnees(10) },
  });
  const bottom = derivePose(top, {
    pelvis: { pitch },
    neck: { flexion: -8 },
    goals: { 'pelvis.y': bendKnees(24), 'pelvis.z': keepOverMidFoot('centerOfMass', balanceOffset) },
  });
  return createRep(top, bottom, { firstPhase: 'eccentric', concentricSeconds: 1.15 });
}

export const GOOD_MORNING = {
  primaryMuscles: ['hamstrings', 'glutes'],
  secondaryMuscles: ['lowerBack'],
  contacts: ['foot'],
  rules: [SOFT_KNEES_RULE, reachRange('trunkLean', [60, 85]), keepWithin('trunkLean', [0, 85])],
} satisfies Partial<MotionDefinition>;
