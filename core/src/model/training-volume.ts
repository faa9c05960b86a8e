import type { ExerciseSummary, Muscle } from './exercise';
import { isWorkSet, type Session, type SessionItem } from './session';
import { convertWeight, type WeightUnit } from './weight';

type ExercisesById = ReadonlyMap<string, Pick<ExerciseSummary, 'primaryMuscle' | 'weightMode' | 'isPerSide'>>;

function sumItemVolume({ exerciseId, sets }: SessionItem, exercisesById: ExercisesById, unit: WeightUnit): number {
  const exercise = exercisesById.get(exerciseId);
  if (exercise?.weightMode === 'assistance') return 0;
  const sideCount = exercise?.weightMode === 'each_hand' || exercise?.isPerSide ? 2 : 1;
  return sets
    .filter(isWorkSet)
    .reduce(
      (sum, { weight, reps = 0 }) => sum + (weight ? convertWeight(weight, unit, 100).value : 0) * reps * sideCount,
      0,
    );
}

/** Returns weight × reps over all work sets, doubled where the weight is per hand or the reps are per side. */
export function sumVolume(sessions: readonly Session[], exercisesById: ExercisesById, unit: WeightUnit): number {
  const items = sessions.flatMap((session) => session.items);
  return Math.round(items.reduce((sum, item) => sum + sumItemVolume(item, exercisesById, unit), 0));
}

/** Counts work sets by the primary muscle of their exercise, most first. */
export function countSetsByMuscle(
  sessions: readonly Session[],
  exercisesById: ExercisesById,
): { muscle: Muscle; setCount: number }[] {
  const setCounts = new Map<Muscle, number>();
  for (const { exerciseId, sets } of sessions.flatMap((session) => session.items)) {
    const muscle = exercisesById.get(exerciseId)?.primaryMuscle ?? 'full_body';
    setCounts.set(muscle, (setCounts.get(muscle) ?? 0) + sets.filter(isWorkSet).length);
  }
  return Array.from(setCounts, ([muscle, setCount]) => ({ muscle, setCount }))
    .filter(({ setCount }) => setCount > 0)
    .sort((left, right) => right.setCount - left.setCount);
}
