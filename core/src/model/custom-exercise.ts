import * as v from 'valibot';
import { EQUIPMENT, MUSCLES, type Equipment, type ExerciseSummary, type Gear } from './exercise';
import { createTextSchema, TimestampSchema } from './fields';

export const CUSTOM_NAME_RANGE = { min: 1, max: 100 };

/** An exercise that a member has defined. It is retired instead of deleted, so that history keeps its name. */
export const CustomExerciseSchema = v.object({
  name: createTextSchema(CUSTOM_NAME_RANGE),
  primaryMuscle: v.picklist(MUSCLES),
  equipment: v.picklist(EQUIPMENT),
  measure: v.picklist(['reps', 'duration']),
  isRetired: v.boolean(),
  /** Identifies the import that created it. */
  importedAt: v.optional(TimestampSchema),
});
export type CustomExercise = v.InferOutput<typeof CustomExerciseSchema>;

export const EMPTY_CUSTOM_EXERCISE: CustomExercise = {
  name: '',
  primaryMuscle: 'full_body',
  equipment: 'none',
  measure: 'reps',
  isRetired: false,
};

// "Brust-unterstützt" is chest-supported, and 辅助 alone also means an accessory exercise.
const ASSISTED_NAME_PATTERN =
  /(^|[ (])(assist(ed|é|it|iert)|asistid|unterstütz)|гравитрон|противовес|辅助(引体|双杠|[)）])/i;

function listNeededGear(equipment: Equipment): Gear[] {
  if (equipment === 'none') return [];
  return [equipment === 'ball' ? 'stability_ball' : equipment];
}

/** Gives a custom exercise the shape of a catalog exercise whose media URLs are empty. */
export function toExerciseSummary(id: string, { name, importedAt, ...fields }: CustomExercise): ExerciseSummary {
  return {
    ...fields,
    id,
    names: { en: name, fr: name, de: name, it: name, ru: name, 'zh-Hans': name, es: name },
    aliases: [],
    secondaryMuscles: [],
    needs: listNeededGear(fields.equipment),
    difficulty: 1,
    movementPattern: 'isolation',
    weightMode: ASSISTED_NAME_PATTERN.test(name) ? 'assistance' : 'total',
    isPerSide: false,
    videoUrl: '',
    thumbUrl: '',
    videoSeconds: 0,
    videoBytes: 0,
  };
}

export function isCustomExercise(exercise: ExerciseSummary): boolean {
  return exercise.videoUrl === '';
}
