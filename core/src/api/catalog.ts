import * as v from 'valibot';
import { CatalogSchema } from '../model/catalog';
import { TimestampSchema } from '../model/fields';
import { ReadyMadeWorkoutDefinitionSchema } from '../model/workout';
import type { Route } from './route';

const ReadyMadeWorkoutSchema = v.object({
  ...ReadyMadeWorkoutDefinitionSchema.entries,
  /** Equals `titles.en`. */
  title: v.string(),
  ownerId: v.null(),
  isReadyMade: v.literal(true),
  updatedAt: TimestampSchema,
});

export const CATALOG_ROUTES = {
  getCatalog: {
    method: 'GET',
    path: '/catalog',
    summary: 'Returns all exercises and ready-made workouts, in all languages.',
    access: 'public',
    input: v.object({}),
    output: v.object({ ...CatalogSchema.entries, workouts: v.array(ReadyMadeWorkoutSchema) }),
  },
  getCatalogVersion: {
    method: 'GET',
    path: '/catalog/version',
    summary: 'Returns the version of the catalog, which increases with every edit.',
    access: 'public',
    input: v.object({}),
    output: v.pick(CatalogSchema, ['version']),
  },
} as const satisfies Record<string, Route>;
