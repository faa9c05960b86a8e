import {
  createSequence,
  derivePose,
  getLandmark,
  keepWithin,
  limitTravel,
  type Pose,
  type Rule,
  type Timeline,
} from '../../../authoring';

export const SHRUG_RULES: Rule[] = [
  keepWithin('elbowFlexion', [0, 12]),
  limitTravel(
    { name: 'shoulderHeight', unit: 'm', evaluate: (skeleton) => getLandmark(skeleton, 'shoulder').y },
    [0.06, 0.12],
  ),
];

export function createShrugTimeline(stance: Pose): Timeline {
  const bottom = derivePose(stance, { arms: { shrug: -8 } });
  const top = derivePose(stance, { arms: { shrug: 20 } });
  return createSequence(bottom, [
    { to: top, seconds: 0.8, pauseSeconds: 0.9, breath: 'exhale' },
    { to: bottom, seconds: 1.2, pauseSeconds: 0.2, breath: 'inhale' },
  ]);
}
