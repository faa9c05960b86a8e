import {
  createRep,
  createSeated,
  derivePose,
  keepWithin,
  straightenElbows,
  type Timeline,
  type Triple,
} from '../../../authoring';

interface PulldownOptions {
  gripHalfWidth: number;
  handOrientation: { thumb: 'inward' | 'outward' } | { palm: 'inward' };
  elbowDirections: [top: Triple, bottom: Triple];
  /** Where the grips stop, relative to the shoulders. */
  bottomOffset: { y: number; z: number };
}

/** Fits `createLatPulldownMachine()`: from straight arms to the upper chest, which rises to meet the hands. */
export function createPulldown({
  gripHalfWidth,
  handOrientation,
  elbowDirections,
  bottomOffset,
}: PulldownOptions): Timeline {
  const top = derivePose(createSeated({ recline: 8 }), {
    arms: {
      ...handOrientation,
      anchor: 'shoulder',
      target: [gripHalfWidth, 0.62, 0.19],
      hand: 'grip',
      elbowDirection: elbowDirections[0],
    },
    goals: { 'arms.y': straightenElbows() },
  });
  const bottom = derivePose(top, {
    pelvis: { pitch: -12 },
    spine: { flexion: -10 },
    neck: { flexion: 4 },
    arms: {
      target: [gripHalfWidth, bottomOffset.y, bottomOffset.z],
      elbowDirection: elbowDirections[1],
      retraction: 10,
      shrug: -4,
    },
  });
  return createRep(top, bottom, { firstPhase: 'concentric', concentricSeconds: 1.1 });
}

export const SLIGHT_RECLINE = keepWithin('trunkLean', [4, 22]);
