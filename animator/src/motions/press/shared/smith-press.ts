import {
  createRep,
  derivePose,
  limitTravel,
  offsetPoint,
  straightenElbows,
  type Pose,
  type Rule,
  type Timeline,
  type Triple,
} from '../../../authoring';
import type { Landmark } from '../../../body/landmarks';

interface SmithPressOptions {
  anchor: Landmark;
  /** The left grip at the bottom, relative to `anchor`. The top is vertically above it. */
  bottomTarget: Triple;
  elbowDirections: { top: Triple; bottom: Triple };
  retraction: number;
}

export const VERTICAL_BAR_PATH: Rule = limitTravel('gripAheadOfMidFoot', [0, 0.005]);

export function createSmithPressRep(
  posture: Pose,
  { anchor, bottomTarget, elbowDirections, retraction }: SmithPressOptions,
): Timeline {
  const bottom = derivePose(posture, {
    arms: {
      anchor,
      target: bottomTarget,
      thumb: 'inward',
      hand: 'grip',
      elbowDirection: elbowDirections.bottom,
      retraction,
    },
  });
  const top = derivePose(bottom, {
    arms: { target: offsetPoint(bottomTarget, [0, 0.4, 0]).toArray(), elbowDirection: elbowDirections.top },
    goals: { 'arms.y': straightenElbows() },
  });
  return createRep(top, bottom, { firstPhase: 'eccentric' });
}
