import type { Language } from '@workout/core/model/language';
import { toLocalDate } from '@workout/core/model/local-date';
import { getPlanState, truncatePlan, type Plan } from '@workout/core/model/plan';
import { GOALS, WORKOUT_LIMITS, type Goal, type Workout, type WorkoutItem } from '@workout/core/model/workout';
import memoizeOne from 'memoize-one';
import { useAccountRecords, type Account, type LoadedCatalog } from './app-data';
import { useCatalog } from './catalog';
import { resolveDocumentId, writeDocument } from './documents';
import { listWithIds, type AccountRecords, type AccountTransaction } from './records';
import { useSelectedLanguage } from './settings';

export type WorkoutContent = Pick<Workout, 'title' | 'items'>;

/** A member's own workout, or a ready-made one in the current language. */
export interface ListedWorkout extends WorkoutContent {
  id: string;
  updatedAt?: string;
  readyMade?: { goal: Goal; description: string };
}

const listWorkouts = memoizeOne(
  (ownWorkouts: AccountRecords['workout'], catalog: LoadedCatalog, language: Language): ListedWorkout[] => [
    ...listWithIds(ownWorkouts).sort((left, right) => right.updatedAt.localeCompare(left.updatedAt)),
    ...[...catalog.workouts]
      .sort((left, right) => GOALS.indexOf(left.goal) - GOALS.indexOf(right.goal))
      .map(({ id, goal, titles, descriptions, items }) => ({
        id,
        title: titles[language],
        items,
        readyMade: { goal, description: descriptions[language] },
      })),
  ],
);

/** Returns the member's own workouts, last edited first, and then the ready-made ones. */
export function useWorkouts(): ListedWorkout[] {
  const ownWorkouts = useAccountRecords((records) => records.workout);
  return listWorkouts(ownWorkouts, useCatalog(), useSelectedLanguage());
}

export function useWorkout(workoutId: string | null | undefined): ListedWorkout | undefined {
  return useWorkouts().find((workout) => workout.id === workoutId);
}

function writeWorkout(
  account: Account,
  transaction: AccountTransaction,
  id: string,
  { title, items }: WorkoutContent,
): Promise<void> {
  return writeDocument(account, transaction, {
    kind: 'workout',
    id,
    body: { title, items, updatedAt: new Date().toISOString() },
  });
}

/** Returns the id of the saved workout. */
export function saveWorkout(account: Account, content: WorkoutContent, existingId?: string): Promise<string> {
  return account.store.runTransaction(async (transaction) => {
    const id = await resolveDocumentId(account, transaction, 'workout', existingId);
    await writeWorkout(account, transaction, id, content);
    return id;
  });
}

export function isWorkoutFull(workout: WorkoutContent): boolean {
  return workout.items.length >= WORKOUT_LIMITS.items.max;
}

export function addWorkoutItem(account: Account, workoutId: string, item: WorkoutItem): Promise<void> {
  return account.store.runTransaction(async (transaction) => {
    const workout = await transaction.get('workout', workoutId);
    if (!workout || isWorkoutFull(workout)) throw new Error(`Workout ${workoutId} is deleted or full`);
    await writeWorkout(account, transaction, workoutId, { ...workout, items: [...workout.items, item] });
  });
}

/** Returns what remains of each plan that has open days from today on. */
export function truncateFuturePlans(
  records: Pick<AccountRecords, 'plan' | 'session'>,
  workoutId: string,
): { id: string; body: Plan | null }[] {
  const today = toLocalDate(Date.now());
  const recentSessions = Object.values(records.session).filter((session) => session.localDate >= today);
  return Object.entries(records.plan)
    .filter(([, plan]) => plan.workoutId === workoutId)
    .filter(([, plan]) => plan.repeat !== undefined || getPlanState(plan, recentSessions, today) === 'planned')
    .map(([id, plan]) => ({ id, body: truncatePlan(plan, today) }))
    .filter(({ id, body }) => body !== records.plan[id]);
}

/** Deletes a workout and its future plans. Sessions, and plans that are done or missed, stay. */
export function deleteWorkout(account: Account, workoutId: string): Promise<void> {
  return account.store.runTransaction(async (transaction) => {
    for (const plan of truncateFuturePlans(account.store.state.getState(), workoutId)) {
      await writeDocument(account, transaction, { kind: 'plan', ...plan });
    }
    await writeDocument(account, transaction, { kind: 'workout', id: workoutId, body: null });
  });
}
