import { bendKnees, derivePose, keepWithin, type Pose, reachRange, type Rule, STANDING } from '../../../authoring';
import { createOffsetMeasure } from '../../plank/shared/measures';

const WIDE_STANCE = derivePose(STANDING, { legs: { target: [0.3, 0, 0.075], toeOut: 18 } });

/** Turned toward the high end of the chop, on the right. */
export const CHOP_TOP: Pose = derivePose(WIDE_STANCE, {
  pelvis: { x: -0.04, yaw: -14 },
  spine: { flexion: -3, twist: -34 },
  neck: { flexion: -10, twist: -8 },
  goals: { 'pelvis.y': bendKnees(12) },
});

/** Facing forward, before the right foot has pivoted far. */
export const CHOP_MIDDLE: Pose = derivePose(WIDE_STANCE, {
  pelvis: { yaw: 9, pitch: 9 },
  spine: { flexion: 2 },
  rightLeg: { toeOut: -8, heelRaise: 18 },
  goals: { 'pelvis.y': bendKnees(26) },
});

/** Turned to the left, with the right foot pivoted on its ball so that its knee follows the hips. */
export const CHOP_BOTTOM: Pose = derivePose(WIDE_STANCE, {
  pelvis: { x: 0.05, yaw: 32, pitch: 20 },
  spine: { flexion: 8, twist: 30 },
  neck: { flexion: 10, twist: 6 },
  rightLeg: { toeOut: -40, heelRaise: 38 },
  goals: { 'pelvis.y': bendKnees(40) },
});

export const CHOP_RULES: Rule[] = [
  keepWithin('elbowFlexion', [0, 55]),
  keepWithin('spineFlexion', [-8, 15]),
  reachRange(createOffsetMeasure('grip', 'y', 'shoulder'), [0.25, 0.6]),
  reachRange(createOffsetMeasure('grip', 'y', 'pelvis'), [-0.4, 0]),
];
