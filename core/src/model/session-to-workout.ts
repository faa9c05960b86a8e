import type { Range } from './fields';
import { isWorkSet, type Session, type SessionItem } from './session';
import { filterLinkedItems } from './superset';
import { WORKOUT_LIMITS, type WorkoutItem } from './workout';

// A log does not record rests.
const REST_SEC = 90;

function clampToRange(value: number, { min, max }: Range): number {
  return Math.min(max, Math.max(min, value));
}

function toWorkoutItem({ exerciseId, sets, isSupersetWithNext }: SessionItem): WorkoutItem {
  const workSets = sets.filter(isWorkSet);
  const { reps, durationSec = WORKOUT_LIMITS.durationSec.max } = workSets[0] ?? sets[0] ?? {};
  const target = reps
    ? { reps: clampToRange(reps, WORKOUT_LIMITS.reps) }
    : { durationSec: clampToRange(durationSec, WORKOUT_LIMITS.durationSec) };
  return {
    exerciseId,
    sets: clampToRange(workSets.length, WORKOUT_LIMITS.sets),
    ...target,
    restSec: REST_SEC,
    isSupersetWithNext,
  };
}

/** Returns the exercises that were done, within the limits of a workout. The first work set gives each target. */
export function toWorkoutItems({ items }: Session): WorkoutItem[] {
  const doneItems = filterLinkedItems(items, (index) => items[index]?.sets.length !== 0);
  return filterLinkedItems(doneItems, (index) => index < WORKOUT_LIMITS.items.max).map(toWorkoutItem);
}
