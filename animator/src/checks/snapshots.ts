import { PART_NAMES } from '../body/volumes';
import type { Part } from '../gear/gear';
import { getHalfSize, measurePartDistance } from '../gear/part-distance';
import { hypot } from '../math/scalar';
import type { Animation, Frame } from '../motion/animate';
import { measureSkeletonDistance } from '../motion/sample-timeline';
import { getSpheres, type PosedSphere } from '../rig/skeleton';

/** A frame with the geometry that several checks need. */
export interface Snapshot {
  frame: Frame;
  /** Where the frame first occurs. */
  frameIndex: number;
  spheres: PosedSphere[];
  /** Each sphere that is within `NEAR_DISTANCE` of a part. The gap is negative where they overlap. */
  proximities: { sphere: PosedSphere; part: Part; gap: number }[];
}

/** A new snapshot is taken whenever a joint has moved this far. */
const SNAPSHOT_SPACING = 0.04;
const NEAR_DISTANCE = 0.08;

function createSnapshot(frame: Frame, frameIndex: number): Snapshot {
  const spheres = PART_NAMES.flatMap((part) => getSpheres(frame.skeleton, part));
  const proximities: Snapshot['proximities'] = [];
  for (const part of frame.parts) {
    const boundingRadius = hypot(...getHalfSize(part.shape)) + NEAR_DISTANCE;
    for (const sphere of spheres) {
      if (sphere.center.distanceTo(part.position) > boundingRadius + sphere.radius) continue;
      const gap = measurePartDistance(part, sphere.center) - sphere.radius;
      if (gap < NEAR_DISTANCE) proximities.push({ sphere, part, gap });
    }
  }
  return { frame, frameIndex, spheres, proximities };
}

/** In the order of playback. A frame that recurs yields the same object again. */
export function takeSnapshots({ frames, peakIndex }: Animation): Snapshot[] {
  const snapshotsByFrame = new Map<Frame, Snapshot>();
  const sequence: Snapshot[] = [];
  frames.forEach((frame, frameIndex) => {
    const previous = sequence.at(-1)?.frame;
    if (frame === previous || frame.inhalation) return;
    const isTurningPoint = frameIndex === peakIndex || frame === frames[frameIndex + 1];
    const hasMoved = !previous || !(measureSkeletonDistance(previous.skeleton, frame.skeleton) < SNAPSHOT_SPACING);
    if (!isTurningPoint && !hasMoved && !snapshotsByFrame.has(frame) && frame.isAirborne === previous.isAirborne)
      return;
    const snapshot = snapshotsByFrame.get(frame) ?? createSnapshot(frame, frameIndex);
    snapshotsByFrame.set(frame, snapshot);
    sequence.push(snapshot);
  });
  return sequence;
}
