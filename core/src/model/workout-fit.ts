import { isCustomExercise } from './custom-exercise';
import { listMissingGear, type ExerciseSummary, type Gear } from './exercise';
import { filterLinkedItems } from './superset';
import { splitWords } from './words';
import { createDefaultItem, swapItemExercise, type WorkoutItem } from './workout';

const MAX_HEAVY_REPS = 6;

export interface ItemFit {
  original: WorkoutItem;
  missingGear: Gear[];
  /** `original` if it needs no missing gear, else its substitute; undefined if there is none. */
  fitted: WorkoutItem | undefined;
}

function countShared<Value>(left: readonly Value[], right: readonly Value[]): number {
  return left.filter((value) => right.includes(value)).length;
}

function scoreSimilarity(original: ExerciseSummary, candidate: ExerciseSummary): number {
  const isLoaded = ({ weightMode }: ExerciseSummary): boolean => weightMode === 'total' || weightMode === 'each_hand';
  return (
    // The name separates movements that share a pattern and a muscle, such as a lateral raise and a reverse fly.
    2 * countShared(splitWords(original.names.en), splitWords(candidate.names.en)) -
    0.5 * splitWords(candidate.names.en).length +
    countShared(original.secondaryMuscles, candidate.secondaryMuscles) +
    3 * Number(candidate.measure === original.measure) +
    2 * Number(isLoaded(candidate) === isLoaded(original)) +
    Number(candidate.isPerSide === original.isPerSide) -
    3 * Math.max(0, candidate.difficulty - original.difficulty)
  );
}

/** Returns the exercises with the movement pattern and primary muscle of `original`, most similar first. */
function listSubstitutes(original: ExerciseSummary, candidates: readonly ExerciseSummary[]): ExerciseSummary[] {
  // A custom exercise has no known movement pattern.
  if (isCustomExercise(original)) return [];
  return candidates
    .filter(({ movementPattern }) => movementPattern === original.movementPattern)
    .filter(({ primaryMuscle }) => primaryMuscle === original.primaryMuscle)
    .map((exercise) => ({ exercise, score: scoreSimilarity(original, exercise) }))
    .sort((left, right) => right.score - left.score)
    .map(({ exercise }) => exercise);
}

/** Orders `exercises` for a swap: the substitutes of `original`, then the others for its muscle, then the rest. */
export function sortForSwap(original: ExerciseSummary, exercises: readonly ExerciseSummary[]): ExerciseSummary[] {
  const others = exercises.filter(({ id }) => id !== original.id);
  const sameMuscle = others.filter(({ primaryMuscle }) => primaryMuscle === original.primaryMuscle);
  return [...new Set([...listSubstitutes(original, others), ...sameMuscle, ...others])];
}

/** Sets of few reps rely on a load that only a barbell or a machine gives, so other gear takes the default target. */
function substituteItem(item: WorkoutItem, substitute: ExerciseSummary): WorkoutItem {
  const defaultItem = createDefaultItem(substitute);
  const isTooLight =
    (item.reps ?? Infinity) <= MAX_HEAVY_REPS && !['barbell', 'machine'].includes(substitute.equipment);
  return swapItemExercise(
    isTooLight ? { ...item, reps: defaultItem.reps ?? item.reps, restSec: defaultItem.restSec } : item,
    defaultItem,
  );
}

export function fitWorkout(
  items: readonly WorkoutItem[],
  ownGear: readonly Gear[],
  exercisesById: ReadonlyMap<string, ExerciseSummary>,
): ItemFit[] {
  const candidates = [...exercisesById.values()].filter(
    (exercise) => !exercise.isRetired && !isCustomExercise(exercise) && listMissingGear(exercise, ownGear).length === 0,
  );
  const usedIds = new Set(items.map((item) => item.exerciseId));
  return items.map((original) => {
    const exercise = exercisesById.get(original.exerciseId);
    const missingGear = exercise ? listMissingGear(exercise, ownGear) : [];
    if (!exercise || missingGear.length === 0) return { original, missingGear, fitted: original };

    const substitutes = listSubstitutes(exercise, candidates);
    const substitute = substitutes.find(({ id }) => !usedIds.has(id)) ?? substitutes[0];
    if (substitute) usedIds.add(substitute.id);
    return { original, missingGear, fitted: substitute && substituteItem(original, substitute) };
  });
}

/** Leaves out the items for which nothing fits. */
export function listFittedItems(fits: readonly ItemFit[]): WorkoutItem[] {
  const items = fits.map(({ fitted, original }) => fitted ?? original);
  return filterLinkedItems(items, (index) => fits[index]?.fitted !== undefined);
}
