import { CatalogSchema, type Catalog, type CatalogGuides } from '@workout/core/model/catalog';
import * as v from 'valibot';
import guides from '../snapshot/guides.json' with { type: 'json' };
import summary from '../snapshot/summary.json' with { type: 'json' };

/** Returns the catalog that ships with this release. */
export function readSnapshot(): Catalog {
  const guidesById: CatalogGuides = guides;
  const exercises = summary.exercises.map((exercise) => ({ ...exercise, ...guidesById[exercise.id] }));
  return v.parse(CatalogSchema, { ...summary, exercises });
}
