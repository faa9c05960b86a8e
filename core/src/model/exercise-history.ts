// All functions take the completed sessions, newest first.
import { isWorkSet, type LoggedSet, type Session } from './session';
import type { WorkoutItem } from './workout';

export interface ExerciseEntry<Source extends Session = Session> {
  session: Source;
  sets: LoggedSet[];
}

export function listExerciseSets({ items }: Session, exerciseId: string): LoggedSet[] {
  const sets: LoggedSet[] = [];
  for (const item of items) if (item.exerciseId === exerciseId) sets.push(...item.sets);
  return sets;
}

export function hasExerciseSets({ items }: Session, exerciseId: string): boolean {
  return items.some((item) => item.exerciseId === exerciseId && item.sets.length > 0);
}

export function listExerciseEntries<Source extends Session>(
  sessions: readonly Source[],
  exerciseId: string,
): ExerciseEntry<Source>[] {
  return sessions
    .map((session) => ({ session, sets: listExerciseSets(session, exerciseId) }))
    .filter(({ sets }) => sets.length > 0);
}

const RECENT_ATTEMPT_COUNT = 2;

/**
 * Returns the sets of the last two times that the member did an exercise, newest first.
 * Sessions of the same workout are preferred, since another workout can have a different rep range.
 *
 * @param occurrenceIndex Distinguishes repeats of `exerciseId` in one workout.
 */
export function listRecentAttempts(
  sessions: readonly Session[],
  workoutId: string | null,
  { exerciseId, includesWarmUps }: WorkoutItem,
  occurrenceIndex: number,
): LoggedSet[][] {
  const sameWorkoutAttempts: LoggedSet[][] = [];
  const anyWorkoutAttempts: LoggedSet[][] = [];
  for (const session of sessions) {
    if (sameWorkoutAttempts.length === RECENT_ATTEMPT_COUNT) break;
    const isSameWorkout = workoutId === null || session.workoutId === workoutId;
    const isNeeded = isSameWorkout || anyWorkoutAttempts.length < RECENT_ATTEMPT_COUNT;
    if (!isNeeded || !hasExerciseSets(session, exerciseId)) continue;
    const attempts = session.items.filter((item) => item.exerciseId === exerciseId).map((item) => item.sets);
    const sameAttempt = isSameWorkout ? attempts[occurrenceIndex] : undefined;
    if (sameAttempt?.some(isWorkSet)) sameWorkoutAttempts.push(sameAttempt);
    const lastAttempt = attempts.findLast((sets) => sets.some(isWorkSet));
    if (lastAttempt) anyWorkoutAttempts.push(includesWarmUps ? lastAttempt : lastAttempt.filter(isWorkSet));
  }
  return sameWorkoutAttempts.length > 0 ? sameWorkoutAttempts : anyWorkoutAttempts.slice(0, RECENT_ATTEMPT_COUNT);
}

/**
 * Returns the latest note by exercise id. An imported session without a note ends an earlier one, because
 * other apps repeat a note in every session for as long as it applies.
 */
export function indexExerciseNotes(sessions: readonly Session[]): ReadonlyMap<string, string> {
  const notesById = new Map<string, string>();
  for (const { items, importedAt } of [...sessions].reverse()) {
    for (const { exerciseId, sets } of importedAt ? items : []) if (sets.length > 0) notesById.set(exerciseId, '');
    for (const { exerciseId, notes } of items) if (notes !== undefined) notesById.set(exerciseId, notes);
  }
  return notesById;
}
