import { mirrorPose } from '../rig/mirror-pose';
import type { Pose } from '../rig/pose';

export const FRAMES_PER_SECOND = 30;
/** A pause at least this long is a hold, in which the figure keeps breathing. */
export const MIN_HOLD_SECONDS = 2;

export type Breath = 'inhale' | 'exhale';

/** `smooth` starts and ends at rest; `accelerate` ends at speed and `decelerate` starts at speed. */
export type Easing = 'smooth' | 'accelerate' | 'decelerate' | 'linear';

export interface Phase {
  to: Pose;
  /** Poses that the movement passes through without stopping. */
  via?: Pose[];
  seconds: number;
  /** Time spent in `to` before the next phase. */
  pauseSeconds?: number;
  breath?: Breath;
  easing?: Easing;
  /** Makes the phase a flight: the whole body follows a parabola of this height above its path. */
  jumpHeight?: number;
  /** Marks `to` as the far end of the movement. Default: the first phase. */
  isPeak?: boolean;
}

export interface Timeline {
  start: Pose;
  phases: Phase[];
  /** One phase that passes through its poses at equal intervals and never stops. */
  isCycle?: boolean;
}

interface RepOptions {
  /** `concentric` if moving from `start` to `end` is the effort (a curl), `eccentric` if the return is (a squat). */
  firstPhase: 'concentric' | 'eccentric';
  via?: Pose[];
  /** Duration of the effort. The other direction takes half as long again. */
  concentricSeconds?: number;
}

interface HoldOptions {
  via?: Pose[];
  transitionSeconds?: number;
  holdSeconds?: number;
}

/** The last phase must end in `start`. */
export function createSequence(start: Pose, phases: Phase[]): Timeline {
  return { start, phases };
}

export function createRep(
  start: Pose,
  end: Pose,
  { firstPhase, via = [], concentricSeconds = 1 }: RepOptions,
): Timeline {
  // At a ratio of exactly 2:3, every second concentric frame is also an eccentric one and is rendered once.
  const beatSeconds = Math.floor((concentricSeconds * FRAMES_PER_SECOND) / 2) / FRAMES_PER_SECOND;
  const concentric = { seconds: 2 * beatSeconds, pauseSeconds: 0.35, breath: 'exhale' } as const;
  const eccentric = { seconds: 3 * beatSeconds, pauseSeconds: 0.15, breath: 'inhale' } as const;
  const [outbound, inbound] = firstPhase === 'concentric' ? [concentric, eccentric] : [eccentric, concentric];
  return createSequence(start, [
    { ...outbound, to: end, via },
    { ...inbound, to: start, via: via.toReversed() },
  ]);
}

/** Moves into `held`, stays there for a slow breath, and returns. */
export function createHold(
  start: Pose,
  held: Pose,
  { via = [], transitionSeconds = 1.2, holdSeconds = 3.2 }: HoldOptions = {},
): Timeline {
  return createSequence(start, [
    { to: held, via, seconds: transitionSeconds, pauseSeconds: holdSeconds, breath: 'exhale' },
    { to: start, via: via.toReversed(), seconds: transitionSeconds, pauseSeconds: 0.4, breath: 'inhale' },
  ]);
}

/** Plays `timeline`, then its mirror image. It must end in the mirror image of its start, or start symmetric. */
export function alternateSides({ start, phases }: Timeline): Timeline {
  const mirroredPhases = phases.map((phase) => ({
    ...phase,
    to: mirrorPose(phase.to),
    via: phase.via?.map(mirrorPose),
  }));
  return createSequence(start, [...phases, ...mirroredPhases]);
}

/** Passes through `poses` and back to the first without stopping. A circle needs about eight poses. */
export function createCycle([start, ...via]: Pose[], seconds: number): Timeline {
  if (!start || via.length === 0) throw new Error('createCycle requires at least 2 poses');
  return { start, phases: [{ to: start, via, seconds, easing: 'linear' }], isCycle: true };
}

export function countFrames(seconds = 0): number {
  return Math.round(seconds * FRAMES_PER_SECOND);
}
