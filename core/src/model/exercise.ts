import * as v from 'valibot';
import { SlugSchema } from './fields';
import { createLocalizedSchema } from './language';

export const MUSCLES = [
  'chest',
  'back',
  'shoulders',
  'biceps',
  'triceps',
  'abs',
  'glutes',
  'quads',
  'hamstrings',
  'calves',
  'full_body',
] as const;
export type Muscle = (typeof MUSCLES)[number];

export const EQUIPMENT = ['none', 'dumbbell', 'barbell', 'kettlebell', 'band', 'machine', 'bench', 'ball'] as const;
export type Equipment = (typeof EQUIPMENT)[number];

/** Everything that an exercise can require. `equipment` is only its filter category. */
export const GEAR = [
  'dumbbell',
  'barbell',
  'kettlebell',
  'band',
  'machine',
  'cable',
  'bench',
  'box',
  'stability_ball',
  'medicine_ball',
  'rack',
  'pull_up_bar',
  'dip_bars',
  'jump_rope',
] as const;
export type Gear = (typeof GEAR)[number];

export function listMissingGear({ needs }: { needs: readonly Gear[] }, ownGear: readonly Gear[]): Gear[] {
  return needs.filter((gear) => !ownGear.includes(gear));
}

export const MOVEMENT_PATTERNS = [
  'squat',
  'hinge',
  'lunge',
  'hip_extension',
  'horizontal_push',
  'vertical_push',
  'horizontal_pull',
  'vertical_pull',
  'isolation',
  'core_flexion',
  'core_stability',
  'rotation',
  'cardio',
  'mobility',
  'stretch',
] as const;

/** What a logged weight means for an exercise. */
export const WEIGHT_MODES = ['total', 'each_hand', 'added', 'assistance', 'none'] as const;
export type WeightMode = (typeof WEIGHT_MODES)[number];

export const CatalogTextSchema = v.pipe(v.string(), v.nonEmpty());

/** The authored fields of an exercise. */
export const ExerciseDefinitionSchema = v.object({
  id: SlugSchema,
  names: createLocalizedSchema(CatalogTextSchema),
  /** Other names in any language, matched by search. */
  aliases: v.array(CatalogTextSchema),
  instructions: createLocalizedSchema(v.pipe(v.array(CatalogTextSchema), v.minLength(3), v.maxLength(6))),
  commonMistake: createLocalizedSchema(CatalogTextSchema),
  primaryMuscle: v.picklist(MUSCLES),
  secondaryMuscles: v.array(v.picklist(MUSCLES)),
  equipment: v.picklist(EQUIPMENT),
  needs: v.array(v.picklist(GEAR)),
  difficulty: v.picklist([1, 2, 3]),
  movementPattern: v.picklist(MOVEMENT_PATTERNS),
  weightMode: v.picklist(WEIGHT_MODES),
  /** True if the reps or seconds of a set apply to each side. */
  isPerSide: v.boolean(),
  /** The default target of a new workout item. */
  measure: v.picklist(['reps', 'duration']),
});
export type ExerciseDefinition = v.InferOutput<typeof ExerciseDefinitionSchema>;

/** URLs are absolute, or relative to the API origin. */
export const ExerciseSchema = v.object({
  ...ExerciseDefinitionSchema.entries,
  videoUrl: v.string(),
  thumbUrl: v.string(),
  videoSeconds: v.pipe(v.number(), v.integer(), v.minValue(1)),
  videoBytes: v.pipe(v.number(), v.integer(), v.minValue(1)),
  /** A retired exercise is left out of the library, and still resolves in workouts and history. */
  isRetired: v.boolean(),
});
export type Exercise = v.InferOutput<typeof ExerciseSchema>;

/** The long texts of an exercise. They are nine tenths of the catalog, so the app loads them on demand. */
export type ExerciseGuide = Pick<Exercise, 'instructions' | 'commonMistake'>;
export type ExerciseSummary = Omit<Exercise, keyof ExerciseGuide>;
