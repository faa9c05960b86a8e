import {
  countFrames,
  createSequence,
  FRAMES_PER_SECOND,
  type Phase,
  type Pose,
  type Timeline,
} from '../../../authoring';

/** Plays a short `timeline` `repeatCount` times in one breath, because a breath per hop or stride would be panting. */
export function repeatInOneBreath({ start, phases }: Timeline, repeatCount: number): Timeline {
  const repeatedPhases = Array.from({ length: repeatCount }, () => phases).flat();
  const inhaleIndex = Math.floor(repeatedPhases.length / 2);
  return createSequence(
    start,
    repeatedPhases.map((phase, index): Phase => {
      if (index === 0) return { ...phase, breath: 'exhale' };
      return index === inhaleIndex ? { ...phase, breath: 'inhale' } : phase;
    }),
  );
}

/** One phase per frame, for a movement that a formula times. `progress` runs from 0 to 1. */
export function createFramePhases(seconds: number, createPoseAt: (progress: number) => Pose): Phase[] {
  const frameCount = countFrames(seconds);
  return Array.from({ length: frameCount }, (_, index) => ({
    to: createPoseAt((index + 1) / frameCount),
    seconds: 1 / FRAMES_PER_SECOND,
  }));
}

/** Marks the phase that ends nearest to `progress`, from 0 to 1, among `phases` of equal duration. */
export function markPeak(phases: Phase[], progress: number): Phase[] {
  const peakIndex = Math.round(progress * phases.length) - 1;
  return phases.map((phase, index) => ({ ...phase, isPeak: index === peakIndex }));
}
