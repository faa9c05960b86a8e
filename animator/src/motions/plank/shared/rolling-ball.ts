import {
  buildStabilityBall,
  derivePose,
  type Gear,
  getLandmark,
  getMidpoint,
  placeLandmark,
  type Pose,
  straightenElbows,
} from '../../../authoring';
import type { Landmark } from '../../../body/landmarks';
import { STACKED_HIGH_PLANK } from './poses';

/** A high plank with the lower legs at the height of a stability ball. Leg angles are from the vertical. */
export const PLANK_WITH_LEGS_ON_BALL: Pose = derivePose(STACKED_HIGH_PLANK, {
  pelvis: { y: 0.6, pitch: 93 },
  legs: { axes: 'world', flexion: -90, abduction: -1.5, knee: 2, ankle: -50, toeBend: 0 },
  goals: { 'pelvis.y': straightenElbows(), 'legs.flexion': placeLandmark('ankle', 'y', 0.63) },
});

/** Starts `startOffset` from `landmark` along Z. A rolling ball travels half as far as the limb on top of it. */
export function createRollingBall(landmark: Landmark, startOffset: number): Gear {
  return ({ start }) => ({
    getMovingParts: (skeleton) => [
      buildStabilityBall(0, getMidpoint(getLandmark(start, landmark), getLandmark(skeleton, landmark)).z + startOffset),
    ],
  });
}
