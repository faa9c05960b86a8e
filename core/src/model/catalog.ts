import * as v from 'valibot';
import { ExerciseSchema, type ExerciseGuide, type ExerciseSummary } from './exercise';
import { ReadyMadeWorkoutDefinitionSchema, type ReadyMadeWorkoutDefinition } from './workout';

export const CatalogSchema = v.object({
  /** The time of the latest change, in milliseconds since the epoch. */
  version: v.number(),
  exercises: v.array(ExerciseSchema),
  workouts: v.array(ReadyMadeWorkoutDefinitionSchema),
});
export type Catalog = v.InferOutput<typeof CatalogSchema>;

export interface CatalogSummary {
  version: number;
  exercises: ExerciseSummary[];
  workouts: ReadyMadeWorkoutDefinition[];
}

/** Keyed by exercise id. */
export type CatalogGuides = Record<string, ExerciseGuide>;

export function splitCatalog(catalog: Catalog): { summary: CatalogSummary; guides: CatalogGuides } {
  const exercises: ExerciseSummary[] = [];
  const guides: CatalogGuides = {};
  for (const { instructions, commonMistake, ...exercise } of catalog.exercises) {
    exercises.push(exercise);
    guides[exercise.id] = { instructions, commonMistake };
  }
  return { summary: { ...catalog, exercises }, guides };
}
