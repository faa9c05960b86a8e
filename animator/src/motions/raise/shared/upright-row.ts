import {
  bendElbows,
  createRep,
  derivePose,
  keepWithin,
  type MotionDefinition,
  reachRange,
  STANDING,
  type Triple,
} from '../../../authoring';

/** `topThumb` is the direction of the left handle at the top: a bar stays level, but dumbbells may tilt. */
export function createUprightRow(
  gripHalfWidth: number,
  topThumb: Triple = [-1, 0, 0],
): Omit<MotionDefinition, 'cameras'> {
  const bottom = derivePose(STANDING, {
    arms: {
      anchor: 'shoulder',
      target: [gripHalfWidth, -0.6, 0.17],
      thumb: 'inward',
      hand: 'grip',
      elbowDirection: [1, 0.2, -0.6],
    },
    goals: { 'arms.y': bendElbows(14) },
  });
  const top = derivePose(bottom, {
    arms: { target: [gripHalfWidth, -0.15, 0.22], thumb: topThumb, elbowDirection: [1, 0.06, 0], shrug: 5 },
  });
  return {
    timeline: createRep(bottom, top, { firstPhase: 'concentric' }),
    primaryMuscles: ['sideDelts'],
    secondaryMuscles: ['traps', 'frontDelts', 'biceps'],
    contacts: ['foot'],
    rules: [
      reachRange('elbowFlexion', [105, 140]),
      reachRange('armElevation', [70, 92]),
      keepWithin('armElevation', [0, 92]),
    ],
    ruleExceptions: { elbowFlexion: 'The elbows bend to keep the load close to the trunk.' },
  };
}
