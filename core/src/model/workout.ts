import * as v from 'valibot';
import { CatalogTextSchema, type ExerciseSummary } from './exercise';
import {
  countCodePoints,
  createArraySchema,
  createIntegerSchema,
  createTextSchema,
  SlugSchema,
  TimestampSchema,
  truncateCodePoints,
} from './fields';
import { createLocalizedSchema } from './language';

/** In the order in which the app lists the ready-made workouts. */
export const GOALS = ['beginner', 'strength', 'toning', 'fat_loss', 'core', 'endurance', 'flexibility'] as const;
export type Goal = (typeof GOALS)[number];

export const WORKOUT_LIMITS = {
  title: { min: 1, max: 60 },
  items: { min: 1, max: 40 },
  sets: { min: 1, max: 10 },
  reps: { min: 1, max: 100 },
  durationSec: { min: 5, max: 600 },
  restSec: { min: 0, max: 300 },
};

export const WorkoutItemSchema = v.pipe(
  v.object({
    exerciseId: SlugSchema,
    sets: createIntegerSchema(WORKOUT_LIMITS.sets),
    reps: v.optional(createIntegerSchema(WORKOUT_LIMITS.reps)),
    durationSec: v.optional(createIntegerSchema(WORKOUT_LIMITS.durationSec)),
    restSec: createIntegerSchema(WORKOUT_LIMITS.restSec),
    isSupersetWithNext: v.optional(v.boolean()),
    /** True if `sets` was taken from a session in which some were warm-ups. */
    includesWarmUps: v.optional(v.boolean()),
  }),
  v.forward(
    v.check(
      (item) => (item.reps === undefined) !== (item.durationSec === undefined),
      'Expected exactly one of reps and durationSec',
    ),
    ['reps'],
  ),
);
export type WorkoutItem = v.InferOutput<typeof WorkoutItemSchema>;

export const WorkoutTitleSchema = createTextSchema(WORKOUT_LIMITS.title);

const WorkoutItemsSchema = createArraySchema(WorkoutItemSchema, WORKOUT_LIMITS.items);

/** A member's own workout. */
export const WorkoutSchema = v.object({
  title: WorkoutTitleSchema,
  items: WorkoutItemsSchema,
  updatedAt: TimestampSchema,
});
export type Workout = v.InferOutput<typeof WorkoutSchema>;

export const ReadyMadeWorkoutDefinitionSchema = v.object({
  id: SlugSchema,
  goal: v.picklist(GOALS),
  titles: createLocalizedSchema(WorkoutTitleSchema),
  descriptions: createLocalizedSchema(CatalogTextSchema),
  items: WorkoutItemsSchema,
});
export type ReadyMadeWorkoutDefinition = v.InferOutput<typeof ReadyMadeWorkoutDefinitionSchema>;

export function createDefaultItem(exercise: ExerciseSummary): WorkoutItem {
  return exercise.measure === 'reps'
    ? { exerciseId: exercise.id, sets: 3, reps: 10, restSec: 60 }
    : { exerciseId: exercise.id, sets: 3, durationSec: 30, restSec: 30 };
}

/** Returns `item` with the exercise of `defaultItem`, and with its target and rest if the measure differs. */
export function swapItemExercise(item: WorkoutItem, defaultItem: WorkoutItem): WorkoutItem {
  const hasSameMeasure = (item.reps === undefined) === (defaultItem.reps === undefined);
  return hasSameMeasure
    ? { ...item, exerciseId: defaultItem.exerciseId }
    : { ...defaultItem, sets: item.sets, isSupersetWithNext: item.isSupersetWithNext };
}

/** Counts the items before `itemIndex` that have the same exercise. */
export function getOccurrenceIndex(items: readonly WorkoutItem[], itemIndex: number): number {
  return items.slice(0, itemIndex).filter(({ exerciseId }) => exerciseId === items[itemIndex]?.exerciseId).length;
}

/** Returns `formatCopyTitle(title)`, with `title` truncated so that the result fits the title limit. */
export function createCopyTitle(title: string, formatCopyTitle: (title: string) => string): string {
  const maxLength = WORKOUT_LIMITS.title.max - countCodePoints(formatCopyTitle(''));
  return formatCopyTitle(truncateCodePoints(title, maxLength).trimEnd());
}

/** Returns the exercise that represents a workout: the first with the most rest, which a warm-up rarely is. */
export function findCoverExerciseId(items: readonly WorkoutItem[]): string | undefined {
  const getTotalRest = (item: WorkoutItem): number => item.sets * item.restSec;
  const maxTotalRest = Math.max(...items.map(getTotalRest));
  return items.find((item) => getTotalRest(item) === maxTotalRest)?.exerciseId;
}

const SECONDS_PER_REP = 3;
const SETUP_SECONDS_PER_SET = 10;

export function estimateWorkoutMinutes(
  items: readonly WorkoutItem[],
  isPerSide: (exerciseId: string) => boolean,
): number {
  let totalSeconds = 0;
  for (const item of items) {
    const secondsPerSide = item.durationSec ?? (item.reps ?? 0) * SECONDS_PER_REP;
    const sideCount = isPerSide(item.exerciseId) ? 2 : 1;
    const restSec = item.isSupersetWithNext ? 0 : item.restSec;
    totalSeconds += item.sets * (SETUP_SECONDS_PER_SET + secondsPerSide * sideCount + restSec);
  }
  return Math.max(1, Math.round(totalSeconds / 60));
}
