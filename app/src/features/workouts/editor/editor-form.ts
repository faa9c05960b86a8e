import { createArraySchema, createIntegerTextSchema } from '@workout/core/model/fields';
import { filterLinkedItems } from '@workout/core/model/superset';
import { WORKOUT_LIMITS, WorkoutTitleSchema, type WorkoutItem } from '@workout/core/model/workout';
import type { Control } from 'react-hook-form';
import * as v from 'valibot';

const commonItemFields = {
  exerciseId: v.string(),
  sets: createIntegerTextSchema(WORKOUT_LIMITS.sets),
  restSec: createIntegerTextSchema(WORKOUT_LIMITS.restSec),
  isSupersetWithNext: v.boolean(),
  includesWarmUps: v.optional(v.boolean()),
};

/** The form keeps the text of both measures, and validates only the selected one. */
const ItemFormSchema = v.pipe(
  v.variant('measure', [
    v.object({
      ...commonItemFields,
      measure: v.literal('reps'),
      reps: createIntegerTextSchema(WORKOUT_LIMITS.reps),
      durationSec: v.string(),
    }),
    v.object({
      ...commonItemFields,
      measure: v.literal('durationSec'),
      reps: v.string(),
      durationSec: createIntegerTextSchema(WORKOUT_LIMITS.durationSec),
    }),
  ]),
  v.transform(({ measure, reps, durationSec, ...item }): WorkoutItem =>
    measure === 'reps' ? { ...item, reps } : { ...item, durationSec },
  ),
);

export const EditorFormSchema = v.object({
  title: WorkoutTitleSchema,
  items: v.pipe(
    createArraySchema(ItemFormSchema, WORKOUT_LIMITS.items),
    v.transform((items) => filterLinkedItems(items, () => true)),
  ),
});
export type EditorControl = Control<
  v.InferInput<typeof EditorFormSchema>,
  unknown,
  v.InferOutput<typeof EditorFormSchema>
>;

export function toItemFormValues(item: WorkoutItem): v.InferInput<typeof ItemFormSchema> {
  return {
    exerciseId: item.exerciseId,
    measure: item.reps === undefined ? 'durationSec' : 'reps',
    sets: String(item.sets),
    reps: String(item.reps ?? 10),
    durationSec: String(item.durationSec ?? 30),
    restSec: String(item.restSec),
    isSupersetWithNext: item.isSupersetWithNext ?? false,
    includesWarmUps: item.includesWarmUps,
  };
}
