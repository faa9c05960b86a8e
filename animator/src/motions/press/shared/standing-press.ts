import { createRep, derivePose, straightenElbows, type Pose, type Timeline, type Triple } from '../../../authoring';

/** Presses from beside the chest to straight arms, with each grip ending `endHalfWidth` from the midline. */
export function createStandingPressRep(stance: Pose, thumb: Triple, endHalfWidth: number): Timeline {
  const besideChest = derivePose(stance, {
    arms: {
      anchor: 'shoulder',
      target: [0.29, -0.14, 0.2],
      thumb,
      hand: 'grip',
      elbowDirection: [0.45, -0.7, -0.8],
      retraction: 8,
    },
  });
  const extended = derivePose(besideChest, {
    arms: { target: [endHalfWidth, -0.08, 0.6], elbowDirection: [1, -0.8, -0.2], retraction: -5 },
    goals: { 'arms.z': straightenElbows() },
  });
  return createRep(besideChest, extended, { firstPhase: 'concentric' });
}
