import { createRep, derivePose, keepWithin, type MotionDefinition, type Pose } from '../../../authoring';

/** The left arm works from the bent-over `stance`, with its upper arm level. */
export function createKickback(stance: Pose): Omit<MotionDefinition, 'cameras'> {
  const flexed = derivePose(stance, {
    leftArm: { axes: 'world', flexion: -86, abduction: 12, rotation: 7, elbow: 90, hand: 'grip', retraction: 8 },
  });
  const extended = derivePose(flexed, { leftArm: { flexion: -89, elbow: 5 } });
  return {
    timeline: createRep(flexed, extended, { firstPhase: 'concentric' }),
    primaryMuscles: ['leftTriceps'],
    secondaryMuscles: ['leftRearDelts'],
    contacts: ['foot'],
    rules: [keepWithin('shoulderExtension', [0, 25], 'left'), keepWithin('trunkLean', [62, 90])],
  };
}
