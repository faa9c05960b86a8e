import { Box3, type Vector3 } from 'three';
import { SIDES } from '../body/sides';
import { transformPoint } from '../math/vector';
import type { Animation } from '../motion/animate';
import { getBone, getLandmark } from '../rig/skeleton';

/** Two motions are the same if no point of their signatures differs by this much. */
const MIN_DIFFERENCE = 0.04;

export interface MotionSignature {
  id: string;
  gearNames: string;
  points: Vector3[];
}

/** Independent of tempo, cameras, muscles and the position on the floor. */
export function createSignature(id: string, { frames, peakIndex }: Animation): MotionSignature {
  const origin = getLandmark(frames[0]!.skeleton, 'pelvis').setY(0);
  const points = [0, Math.round(peakIndex / 2), peakIndex].flatMap((frameIndex) => {
    const { skeleton } = frames[frameIndex]!;
    const thumbs = SIDES.map((side) => transformPoint([0, 0, 0.08], getBone(skeleton, 'hand', side)));
    return [...skeleton.bones.map(({ position }) => position.clone()), ...thumbs];
  });
  // The extent of the whole loop tells apart sequences that begin alike.
  const extents = (['leftGrip', 'rightGrip', 'leftAnkle', 'rightAnkle'] as const).flatMap((landmark) => {
    const { min, max } = new Box3().setFromPoints(frames.map(({ skeleton }) => getLandmark(skeleton, landmark)));
    return [min, max];
  });
  const gearNames = [...new Set(frames[0]!.parts.map(({ name }) => name))]
    .filter((name) => name !== 'mat')
    .sort()
    .join();
  return { id, gearNames, points: [...points, ...extents].map((point) => point.sub(origin)) };
}

/** The ids of each pair that shares both motion and gear. */
export function findDuplicates(signatures: MotionSignature[]): [string, string][] {
  return signatures.flatMap((first, index) =>
    signatures
      .slice(index + 1)
      .filter(
        (second) =>
          first.gearNames === second.gearNames &&
          first.points.every((point, pointIndex) => point.distanceTo(second.points[pointIndex]!) < MIN_DIFFERENCE),
      )
      .map((second): [string, string] => [first.id, second.id]),
  );
}
