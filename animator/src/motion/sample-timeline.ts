import type { Body } from '../body/bodies';
import { clamp } from '../math/scalar';
import { offsetPoint } from '../math/vector';
import { interpolatePose } from '../rig/interpolate-pose';
import type { Pose } from '../rig/pose';
import type { Skeleton } from '../rig/skeleton';
import { solvePose, type SolvedPose } from '../rig/solve-pose';
import { countFrames, MIN_HOLD_SECONDS, type Easing, type Phase, type Timeline } from './timelines';

export interface PoseSample {
  skeleton: Skeleton;
  worstGoal?: SolvedPose['worstGoal'];
  isAirborne?: boolean;
  /** How full the lungs are during a hold, from 0 to 1. */
  inhalation?: number;
}

interface SampledTimeline {
  /** One per video frame. Frames that show the same pose share one object. */
  samples: PoseSample[];
  peakIndex: number;
  /** Where the timeline arrives one frame after its last sample; in a seamless loop, at its start. */
  finalSample: PoseSample;
}

interface Keyframe extends SolvedPose<Pose> {
  id: number;
}

const EASINGS: Record<Easing, (time: number) => number> = {
  // Between a cosine and the minimum-jerk profile of a human reach.
  smooth: (time) => (0.5 - 0.5 * Math.cos(Math.PI * time) + time ** 3 * (10 - 15 * time + 6 * time * time)) / 2,
  accelerate: (time) => 1 - Math.cos((Math.PI * time) / 2),
  decelerate: (time) => Math.sin((Math.PI * time) / 2),
  linear: (time) => time,
};

/** Weights are rounded to this many steps, so that the way back finds the samples of the way out. */
const WEIGHT_STEP_COUNT = 500;
const INHALATION_STEP_COUNT = 6;

/** The greatest distance between a joint of `first` and the same joint of `second`. */
export function measureSkeletonDistance(first: Skeleton, second: Skeleton): number {
  return Math.max(...first.bones.map((bone, index) => bone.position.distanceTo(second.bones[index]!.position)));
}

function getOrCreate<Key, Value>(cache: Map<Key, Value>, key: Key, create: () => Value): Value {
  const value = cache.get(key) ?? create();
  cache.set(key, value);
  return value;
}

/** Returns a function from progress along `path`, 0 to 1, to the solved pose there. */
function createPathSampler(
  path: Keyframe[],
  cache: Map<string, PoseSample>,
  isCycle: boolean,
  isAirborne: boolean,
): (progress: number) => PoseSample {
  const durations = path
    .slice(1)
    .map((to, index) => (isCycle ? 1 : 0.05 + measureSkeletonDistance(path[index]!.skeleton, to.skeleton)));
  const totalDuration = durations.reduce((sum, duration) => sum + duration);
  return (progress) => {
    let index = 0;
    let remainder = progress * totalDuration;
    while (index < durations.length - 1 && remainder > durations[index]!) remainder -= durations[index++]!;
    const duration = durations[index]!;
    const step = Math.round(clamp(remainder / duration) * WEIGHT_STEP_COUNT);
    const from = path[index]!;
    const to = path[index + 1]!;
    if (step === 0 || from === to) return from;
    if (step === WEIGHT_STEP_COUNT) return to;

    const before = path[index - 1] ?? (isCycle ? path.at(-2) : undefined);
    const after = path[index + 2] ?? (isCycle ? path.at(1) : undefined);
    const ids = [before?.id, from.id, to.id, after?.id];
    const key = from.id < to.id ? [...ids, step] : [...ids.toReversed(), WEIGHT_STEP_COUNT - step];
    return getOrCreate(cache, [...key, isAirborne].join(), () => {
      const durationRatios = [
        duration / (durations[index - 1] ?? duration),
        duration / (durations[index + 1] ?? duration),
      ] as const;
      const span = { before: before?.pose, from: from.pose, to: to.pose, after: after?.pose, durationRatios };
      return solvePose(interpolatePose(span, step / WEIGHT_STEP_COUNT, isAirborne), from.skeleton.body);
    });
  };
}

function raiseSample({ skeleton, worstGoal }: PoseSample, height: number): PoseSample {
  const bones = skeleton.bones.map(({ position, rotation }) => ({
    position: offsetPoint(position, [0, height, 0]),
    rotation,
  }));
  return { skeleton: { ...skeleton, bones }, worstGoal, isAirborne: true };
}

function samplePause(sample: PoseSample, { pauseSeconds = 0 }: Phase): PoseSample[] {
  const frameCount = countFrames(pauseSeconds);
  const samplesByStep = new Map([[0, sample]]);
  return Array.from({ length: frameCount }, (_, frameIndex) => {
    const inhalation = pauseSeconds < MIN_HOLD_SECONDS ? 0 : Math.sin((Math.PI * frameIndex) / frameCount) ** 2;
    const step = Math.round(inhalation * INHALATION_STEP_COUNT);
    return getOrCreate(samplesByStep, step, () => ({ ...sample, inhalation: step / INHALATION_STEP_COUNT }));
  });
}

export function sampleTimeline({ start, phases, isCycle = false }: Timeline, body: Body): SampledTimeline {
  // Keyed by value, so that a symmetric pose and its mirror image are one keyframe.
  const keyframes = new Map<string, Keyframe>();
  const solveKeyframe = (pose: Pose): Keyframe =>
    getOrCreate(keyframes, JSON.stringify(pose), () => ({ ...solvePose(pose, body), id: keyframes.size }));
  const sampleCache = new Map<string, PoseSample>();
  const peakPhase = phases.find((phase) => phase.isPeak) ?? phases.at(0);
  const samples: PoseSample[] = [];
  let peakIndex = 0;
  let from = start;
  for (const phase of phases) {
    const { via = [], easing = 'smooth', jumpHeight = 0 } = phase;
    const samplePath = createPathSampler(
      [from, ...via, phase.to].map(solveKeyframe),
      sampleCache,
      isCycle,
      jumpHeight > 0,
    );
    const frameCount = countFrames(phase.seconds);
    for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
      const time = frameIndex / frameCount;
      const sample = samplePath(EASINGS[easing](time));
      const height = 4 * jumpHeight * time * (1 - time);
      samples.push(height > 0 ? raiseSample(sample, height) : sample);
    }
    if (phase === peakPhase) peakIndex = isCycle ? Math.round(frameCount / 2) : samples.length;
    samples.push(...samplePause(solveKeyframe(phase.to), phase));
    from = phase.to;
  }
  return { samples, peakIndex: peakIndex % samples.length, finalSample: solveKeyframe(from) };
}
