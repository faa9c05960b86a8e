import {
  createRep,
  derivePose,
  keepWithin,
  type MotionDefinition,
  type PoseChanges,
  reachRange,
  SUPINE_ON_BENCH,
} from '../../../authoring';

/** The upper arms stay tilted toward the head, which keeps the triceps loaded at the top. */
export function createSkullCrusher(
  gripChanges: PoseChanges,
  bottomElbowFlexion: number,
): Omit<MotionDefinition, 'cameras'> {
  const top = derivePose(
    SUPINE_ON_BENCH,
    { arms: { flexion: 105, abduction: 0, elbow: 7, hand: 'grip' } },
    gripChanges,
  );
  const bottom = derivePose(top, { arms: { flexion: 110, elbow: bottomElbowFlexion } });
  return {
    timeline: createRep(top, bottom, { firstPhase: 'eccentric' }),
    primaryMuscles: ['triceps'],
    secondaryMuscles: ['forearms'],
    contacts: ['foot', 'pelvis', 'chest', 'head'],
    rules: [keepWithin('armElevation', [98, 118]), reachRange('elbowFlexion', [95, 135])],
  };
}
