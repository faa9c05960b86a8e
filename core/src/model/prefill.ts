import type { ActiveItem } from './active-session';
import { isWorkSet, type LoggedSet, type SetValues } from './session';
import { haveEqualWeight } from './weight';

/** An open set is a warm-up if it was one last time, provided that the item also has or had room for all work sets. */
function isWarmUpAt(
  { sets, enteredValues, initialSetCount = 0 }: ActiveItem,
  setIndex: number,
  previousSets: readonly LoggedSet[],
): boolean {
  const kind = (sets[setIndex] ?? enteredValues?.[setIndex])?.kind;
  if (kind ?? sets[setIndex]) return kind === 'warm_up';
  const setCount = Math.max(sets.length, initialSetCount);
  const warmUpCount = Math.min(setCount, previousSets.length) - previousSets.filter(isWorkSet).length;
  return setIndex < warmUpCount && !sets.slice(0, setIndex).some((set) => set && isWorkSet(set));
}

export interface Prefill {
  values: SetValues;
  /** The corresponding set of last time. */
  previousSet: LoggedSet | undefined;
}

/**
 * Returns the initial values of the set at `setIndex`. They follow `allPreviousSets`, so that a pyramid repeats.
 * A different logged weight carries over to the sets that had the same weight as that one last time.
 * Warm-ups follow only warm-ups, work sets only work sets, and a drop set only its counterpart.
 */
export function getPrefill(item: ActiveItem, setIndex: number, allPreviousSets: readonly LoggedSet[]): Prefill {
  const isWarmUp = isWarmUpAt(item, setIndex, allPreviousSets);
  const previousSets = allPreviousSets.filter((set) => isWorkSet(set) !== isWarmUp);
  const earlierSets = item.sets.filter(
    (_set, index) => index < setIndex && isWarmUpAt(item, index, allPreviousSets) === isWarmUp,
  );
  const previousSet = previousSets[earlierSets.length];

  const latestIndex = earlierSets.findLastIndex((set) => set !== null && set.kind !== 'drop');
  const latestSet = earlierSets[latestIndex];
  const counterpart = previousSets[latestIndex];
  const hadOwnWeight = previousSet && counterpart && !haveEqualWeight(previousSet, counterpart);
  const followsPrevious = !latestSet || hadOwnWeight || (counterpart && haveEqualWeight(latestSet, counterpart));
  const isDrop = previousSet?.kind === 'drop';
  const source = followsPrevious || isDrop ? (previousSet ?? latestSet ?? previousSets.at(-1)) : latestSet;

  // A duration always starts from the target: a set that was stopped early must not shorten the next countdown.
  const { reps, durationSec } = item.target;
  const values: SetValues = durationSec === undefined ? { reps: source?.reps ?? reps } : { durationSec };
  values.weight = source?.weight;
  if (isWarmUp) values.kind = 'warm_up';
  else if (isDrop) values.kind = 'drop';
  return { values: { ...values, ...item.enteredValues?.[setIndex] }, previousSet };
}
