import type { ExerciseSummary } from './exercise';
import { isWorkSet, type LoggedSet, type SetValues } from './session';
import { convertWeight, haveEqualWeight, type Weight, type WeightUnit } from './weight';
import type { WorkoutItem } from './workout';

type ProgressingExercise = Pick<ExerciseSummary, 'equipment' | 'weightMode' | 'movementPattern'>;

const UNLOADED_PATTERNS = ['cardio', 'mobility', 'stretch'];
const COUNT_STEPS = { reps: 1, durationSec: 5 };

export interface Suggestion {
  /** What the member achieved both times: this many sets of at least `achieved` reps or seconds. */
  setCount: number;
  achieved: SetValues;
  next: SetValues;
}

function getWeightStep({ value, unit }: Weight, { equipment }: ProgressingExercise): number {
  if (unit === 'lb') return 5;
  if (equipment === 'dumbbell') return value < 10 ? 1 : 2;
  return equipment === 'kettlebell' ? 4 : 2.5;
}

function stepWeight(weight: Weight, exercise: ProgressingExercise): Weight {
  const step = getWeightStep(weight, exercise) * (exercise.weightMode === 'assistance' ? -1 : 1);
  return { ...weight, value: Math.max(0, Math.round((weight.value + step) * 100) / 100) };
}

/**
 * Suggests one step up if each of `recentAttempts`, the last two, has all sets of `target` at one weight and reaches
 * its reps or seconds. The step is more weight, else one more rep or five more seconds.
 */
export function suggestNextStep(
  target: WorkoutItem,
  exercise: ProgressingExercise,
  recentAttempts: readonly LoggedSet[][],
  unit: WeightUnit,
): Suggestion | undefined {
  if (UNLOADED_PATTERNS.includes(exercise.movementPattern)) return undefined;
  if (recentAttempts.length < 2 || recentAttempts.some((sets) => sets.length < target.sets)) return undefined;

  const attempts = recentAttempts.map((sets) => sets.filter((set) => isWorkSet(set) && set.kind !== 'drop'));
  const sets = attempts.flat();
  const [firstSet] = sets;
  const field = target.reps === undefined ? 'durationSec' : 'reps';
  const achievedCount = Math.min(...sets.map((set) => set[field] ?? 0));
  if (!firstSet || achievedCount < (target[field] ?? 0)) return undefined;
  if (!sets.every((set) => haveEqualWeight(firstSet, set))) return undefined;

  const reason = { setCount: Math.min(...attempts.map(({ length }) => length)), achieved: { [field]: achievedCount } };
  if (!firstSet.weight?.value || exercise.weightMode === 'none') {
    const nextCount = achievedCount + COUNT_STEPS[field];
    const isReached = attempts[0]?.every((set) => (set[field] ?? 0) >= nextCount);
    return isReached ? undefined : { ...reason, next: { [field]: nextCount } };
  }
  const weight = stepWeight(convertWeight(firstSet.weight, unit), exercise);
  return { ...reason, next: { [field]: target[field], weight } };
}
