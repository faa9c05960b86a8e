import type { Range } from './fields';
import { addLocalDays } from './local-date';
import { countSets, isWorkSet, type Session, type SessionItem } from './session';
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
    sets: clampToRange(sets.length, WORKOUT_LIMITS.sets),
    includesWarmUps: workSets.length < sets.length || undefined,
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

const MAX_ROUTINE_COUNT = 8;
const ROUTINE_PERIOD_DAYS = 42;

/** Returns the latest session of each title in the last six weeks of `sessions`, which are newest first. */
export function listRecentRoutines(sessions: readonly Session[]): Session[] {
  const firstDate = sessions[0] ? addLocalDays(sessions[0].localDate, -ROUTINE_PERIOD_DAYS) : '';
  const sessionsByTitle = new Map<string, Session>();
  for (const session of sessions) {
    if (session.localDate >= firstDate && countSets(session) > 0 && !sessionsByTitle.has(session.workoutTitle))
      sessionsByTitle.set(session.workoutTitle, session);
  }
  return [...sessionsByTitle.values()].slice(0, MAX_ROUTINE_COUNT);
}
