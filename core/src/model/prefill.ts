import type { ActiveItem } from './active-session';
import type { LoggedSet, Session, SetValues } from './session';
import { convertWeight } from './weight';

/**
 * Returns the sets, without warm-ups, of the previous time that the member did an exercise.
 * A session of the same workout is preferred, since another workout can have a different rep range.
 *
 * @param completedSessions Sorted newest first.
 * @param occurrenceIndex Distinguishes repeats of `exerciseId` in one workout, such as a warm-up and the work sets.
 */
export function findPreviousSets(
  completedSessions: readonly Session[],
  workoutId: string | null,
  exerciseId: string,
  occurrenceIndex: number,
): LoggedSet[] {
  let fallbackSets: LoggedSet[] | undefined;
  for (const session of completedSessions) {
    const items = session.items
      .filter((item) => item.exerciseId === exerciseId)
      .map(({ sets }) => ({ sets: sets.filter((set) => set.kind !== 'warm_up') }));
    const isSameWorkout = workoutId === null || session.workoutId === workoutId;
    const sameItemSets = isSameWorkout ? items[occurrenceIndex]?.sets : undefined;
    if (sameItemSets?.length) return sameItemSets;
    fallbackSets ??= items.findLast((item) => item.sets.length > 0)?.sets;
  }
  return fallbackSets ?? [];
}

function haveEqualWeight(left: SetValues, right: SetValues): boolean {
  if (!left.weight || !right.weight) return left.weight === right.weight;
  return left.weight.value === convertWeight(right.weight, left.weight.unit).value;
}

/**
 * Returns the initial values of the set at `setIndex`. They follow `previousSets`, so that a pyramid repeats,
 * until the member logs a different weight; from then on they follow the latest logged set.
 */
export function getPrefill(item: ActiveItem, setIndex: number, previousSets: readonly LoggedSet[]): SetValues {
  const latestIndex = item.sets.findLastIndex((set, index) => set !== null && index < setIndex);
  const latestSet = item.sets[latestIndex];
  const counterpart = previousSets[latestIndex];
  const followsPrevious = !latestSet || (counterpart !== undefined && haveEqualWeight(latestSet, counterpart));
  const source = followsPrevious ? (previousSets[setIndex] ?? latestSet ?? previousSets.at(-1)) : latestSet;

  // A duration always starts from the target: a set that was stopped early must not shorten the next countdown.
  return item.target.durationSec === undefined
    ? { reps: source?.reps ?? item.target.reps, weight: source?.weight }
    : { durationSec: item.target.durationSec, weight: source?.weight };
}
