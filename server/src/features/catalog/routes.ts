import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { CATALOG_ROUTES } from '@workout/core/api/catalog';
import type { RouteOutput } from '@workout/core/api/contract';
import { catalogState, exercises, readyMadeWorkouts } from '../../db/catalog-tables';
import type { Database } from '../../db/database';
import type { Handlers } from '../../http/routes';

interface EncodedCatalog {
  version: number;
  json: Buffer;
  gzippedJson: Buffer;
}

// A weight of zero, as in `gzip;q=0`, refuses the encoding.
const ACCEPTS_GZIP = /\bgzip\b(?!\s*;\s*q=[0.]+\s*(,|$))/i;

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

/** Encoding takes far longer than sending, so it is done once per version. */
async function encodeCatalog(catalog: RouteOutput<'getCatalog'>): Promise<EncodedCatalog> {
  const json = Buffer.from(JSON.stringify(catalog));
  return { version: catalog.version, json, gzippedJson: await promisify(gzip)(json) };
}

export function createCatalogHandlers(database: Database): Handlers<keyof typeof CATALOG_ROUTES> {
  let cached: EncodedCatalog | undefined;
  return {
    async getCatalog({ request, reply }) {
      // The version is read first, so a concurrent edit can only make the rows newer than their version.
      const version = await readVersion(database);
      if (cached?.version !== version) cached = await encodeCatalog(await readCatalog(database, version));
      reply.type('application/json; charset=utf-8').header('Vary', 'Accept-Encoding');
      if (!ACCEPTS_GZIP.test(request.headers['accept-encoding'] ?? '')) return cached.json;
      reply.header('Content-Encoding', 'gzip');
      return cached.gzippedJson;
    },
    getCatalogVersion: async () => ({ version: await readVersion(database) }),
  };
}
