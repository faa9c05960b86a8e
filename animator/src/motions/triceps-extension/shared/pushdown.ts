import {
  createHinge,
  createRep,
  derivePose,
  keepWithin,
  type MotionDefinition,
  type Pose,
  reachRange,
} from '../../../authoring';

/** A slight forward lean, with the elbows at the ribs and the thumbs up. */
export const PUSHDOWN_TOP = derivePose(createHinge(14, 16), {
  arms: { flexion: 2, abduction: 6, elbow: 108, hand: 'grip' },
});

export function createPushdown(top: Pose, bottom: Pose): Omit<MotionDefinition, 'cameras'> {
  return {
    timeline: createRep(top, bottom, { firstPhase: 'concentric' }),
    primaryMuscles: ['triceps'],
    secondaryMuscles: ['forearms'],
    contacts: ['foot'],
    rules: [keepWithin('armElevation', [0, 25]), reachRange('elbowFlexion', [0, 10])],
    thumbnail: { pose: 'middle' },
  };
}
