import type { WeightMode } from './exercise';
import { isWorkSet, type LoggedSet } from './session';
import { convertWeight, type WeightUnit } from './weight';

export type RecordKind = 'weight' | 'oneRepMax' | 'reps' | 'durationSec';

/** A weight is in the unit that was asked for. */
export interface PersonalRecord {
  kind: RecordKind;
  value: number;
}

// More assistance is not better, and a one-rep max with added weight would need the body weight.
const RECORD_KINDS: Record<WeightMode, RecordKind[]> = {
  total: ['weight', 'oneRepMax', 'reps', 'durationSec'],
  each_hand: ['weight', 'oneRepMax', 'reps', 'durationSec'],
  added: ['weight', 'reps', 'durationSec'],
  assistance: ['reps', 'durationSec'],
  none: ['reps', 'durationSec'],
};

// Above this, the estimate is unreliable.
const MAX_ESTIMATE_REPS = 12;

/** Epley's formula, rounded to 0.5. */
function estimateOneRepMax(weight: number, reps: number): number {
  return reps === 1 ? weight : Math.round(weight * (1 + reps / 30) * 2) / 2;
}

/** Returns 0 if `set` does not count for `kind`. */
function measureSet(set: LoggedSet, kind: RecordKind, unit: WeightUnit): number {
  if (!isWorkSet(set)) return 0;
  if (kind === 'reps' || kind === 'durationSec') return set[kind] ?? 0;
  const weight = set.weight ? convertWeight(set.weight, unit).value : 0;
  if (kind === 'weight') return weight;
  return set.reps && set.reps <= MAX_ESTIMATE_REPS ? estimateOneRepMax(weight, set.reps) : 0;
}

export function findBestValue(sets: readonly LoggedSet[], kind: RecordKind, unit: WeightUnit): number {
  return sets.reduce((bestValue, set) => Math.max(bestValue, measureSet(set, kind, unit)), 0);
}

/** The first record is the most telling one for `weightMode`. */
export function listRecords(sets: readonly LoggedSet[], weightMode: WeightMode, unit: WeightUnit): PersonalRecord[] {
  return RECORD_KINDS[weightMode]
    .map((kind) => ({ kind, value: findBestValue(sets, kind, unit) }))
    .filter(({ value }) => value > 0);
}

/** Returns the records of `sets` that beat one of `earlierSets`. A first attempt beats nothing. */
export function listNewRecords(
  sets: readonly LoggedSet[],
  earlierSets: readonly LoggedSet[],
  weightMode: WeightMode,
  unit: WeightUnit,
): PersonalRecord[] {
  return listRecords(sets, weightMode, unit).filter(({ kind, value }) => {
    const earlierValue = findBestValue(earlierSets, kind, unit);
    return earlierValue > 0 && value > earlierValue;
  });
}
