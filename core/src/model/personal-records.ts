import type { WeightMode } from './exercise';
import { isWorkSet, type LoggedSet } from './session';
import { convertWeight, type WeightUnit } from './weight';

export type RecordKind = 'weight' | 'oneRepMax' | 'reps' | 'durationSec';

/** A weight is in the unit that was asked for. */
export interface PersonalRecord {
  kind: RecordKind;
  value: number;
}

type BestValues = Record<RecordKind, number>;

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

function getWeightValue({ weight }: LoggedSet, unit: WeightUnit): number {
  return weight ? convertWeight(weight, unit).value : 0;
}

/** A value is 0 if no set counts for it. */
export function findBestValues(sets: readonly LoggedSet[], unit: WeightUnit): BestValues {
  const best = { weight: 0, oneRepMax: 0, reps: 0, durationSec: 0 };
  for (const set of sets) {
    if (!isWorkSet(set)) continue;
    const { reps = 0, durationSec = 0 } = set;
    const weight = getWeightValue(set, unit);
    best.weight = Math.max(best.weight, weight);
    best.reps = Math.max(best.reps, reps);
    best.durationSec = Math.max(best.durationSec, durationSec);
    if (reps > 0 && reps <= MAX_ESTIMATE_REPS)
      best.oneRepMax = Math.max(best.oneRepMax, estimateOneRepMax(weight, reps));
  }
  return best;
}

function findMaxValue(sessionBests: readonly BestValues[], kind: RecordKind): number {
  return sessionBests.reduce((maxValue, best) => Math.max(maxValue, best[kind]), 0);
}

/** The first record is the most telling one for `weightMode`. */
export function listRecords(sessionBests: readonly BestValues[], weightMode: WeightMode): PersonalRecord[] {
  return RECORD_KINDS[weightMode]
    .map((kind) => ({ kind, value: findMaxValue(sessionBests, kind) }))
    .filter(({ value }) => value > 0);
}

function excludeEasierSets(sets: readonly LoggedSet[], earlierSets: LoggedSet[], unit: WeightUnit): LoggedSet[] {
  const minAssistance = Math.min(...new Set(earlierSets.filter(isWorkSet).map((set) => getWeightValue(set, unit))));
  return sets.filter((set) => getWeightValue(set, unit) <= minAssistance);
}

/** Returns the records of `sets` that beat those of all earlier sessions. A first attempt beats nothing. */
export function listNewRecords(
  sets: readonly LoggedSet[],
  earlierSetLists: readonly LoggedSet[][],
  weightMode: WeightMode,
  unit: WeightUnit,
): PersonalRecord[] {
  const earlierBests = earlierSetLists.map((earlierSets) => findBestValues(earlierSets, unit));
  const countedSets = weightMode === 'assistance' ? excludeEasierSets(sets, earlierSetLists.flat(), unit) : sets;
  return listRecords([findBestValues(countedSets, unit)], weightMode).filter(({ kind, value }) => {
    const earlierValue = findMaxValue(earlierBests, kind);
    return earlierValue > 0 && value > earlierValue;
  });
}
