import type { CATALOG_ROUTES } from '@workout/core/api/catalog';
import type { RouteOutput } from '@workout/core/api/contract';
import { catalogState, exercises, readyMadeWorkouts } from '../../db/catalog-tables';
import type { Database } from '../../db/database';
import type { Handlers } from '../../http/routes';

async function readVersion(database: Database): Promise<number> {
  const [state] = await database.select().from(catalogState);
  return state?.version ?? 0;
}

async function readCatalog(database: Database, version: number): Promise<RouteOutput<'getCatalog'>> {
  const exerciseRows = await database.select().from(exercises).orderBy(exercises.id);
  const workoutRows = await database.select().from(readyMadeWorkouts).orderBy(readyMadeWorkouts.id);
  return {
    version,
    exercises: exerciseRows.map(({ editorChanges, updatedAt, ...exercise }) => exercise),
    workouts: workoutRows.map(({ editorChanges, updatedAt, ...workout }) => ({
      ...workout,
      title: workout.titles.en,
      ownerId: null,
      isReadyMade: true,
      updatedAt: updatedAt.toISOString(),
    })),
  };
}

export function createCatalogHandlers(database: Database): Handlers<keyof typeof CATALOG_ROUTES> {
  let cachedCatalog: RouteOutput<'getCatalog'> | undefined;
  return {
    async getCatalog() {
      // The version is read first, so a concurrent edit can only make the rows newer than their version.
      const version = await readVersion(database);
      if (cachedCatalog?.version !== version) cachedCatalog = await readCatalog(database, version);
      return cachedCatalog;
    },
    getCatalogVersion: async () => ({ version: await readVersion(database) }),
  };
}
