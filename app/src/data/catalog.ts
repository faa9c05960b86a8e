import shippedSummary from '@workout/catalog/snapshot/summary.json';
import { splitCatalog, type CatalogGuides, type CatalogSummary } from '@workout/core/model/catalog';
import { toExerciseSummary } from '@workout/core/model/custom-exercise';
import type { ExerciseGuide, ExerciseSummary } from '@workout/core/model/exercise';
import memoizeOne from 'memoize-one';
import { useStore } from 'zustand';
import type { Storage } from '../device/storage';
import { useAccountRecords, useAppData, type BaseData, type LoadedCatalog } from './app-data';
import type { AccountRecords } from './records';
import { useLoaded } from './use-loaded';

const COLLECTION = 'catalog';

function indexCatalog(summary: CatalogSummary, readGuides: () => Promise<CatalogGuides>): LoadedCatalog {
  let guides: CatalogGuides | undefined;
  return {
    ...summary,
    exercisesById: new Map(summary.exercises.map((exercise) => [exercise.id, exercise])),
    loadGuides: async () => (guides ??= await readGuides()),
  };
}

/** Returns the newer of the catalog that ships in the app and the one last downloaded. */
export async function loadLocalCatalog(storage: Storage): Promise<LoadedCatalog> {
  const readRecord = (key: string): Promise<unknown> =>
    storage.runTransaction((transaction) => transaction.get(COLLECTION, key));
  const storedSummary = (await readRecord('summary')) as CatalogSummary | undefined;
  if (storedSummary && storedSummary.version > shippedSummary.version) {
    return indexCatalog(storedSummary, () => readRecord('guides') as Promise<CatalogGuides>);
  }
  return indexCatalog(shippedSummary as CatalogSummary, async () => (await import('./shipped-guides')).shippedGuides);
}

/** Downloads the catalog if the server has a newer version. */
export async function refreshCatalog({ callPublicApi, catalog, storage }: BaseData): Promise<void> {
  const { version } = await callPublicApi('getCatalogVersion', {});
  if (version <= catalog.getState().version) return;

  const { summary, guides } = splitCatalog(await callPublicApi('getCatalog', {}));
  await storage.runTransaction(async (transaction) => {
    await transaction.put(COLLECTION, 'summary', summary);
    await transaction.put(COLLECTION, 'guides', guides);
  });
  catalog.setState(indexCatalog(summary, () => Promise.resolve(guides)));
}

const addCustomExercises = memoizeOne((catalog: LoadedCatalog, records: AccountRecords['customExercise']) => {
  const customExercises = Object.entries(records).map(([id, exercise]) => toExerciseSummary(id, exercise));
  return indexCatalog({ ...catalog, exercises: [...catalog.exercises, ...customExercises] }, catalog.loadGuides);
});

const selectCustomExercises = (records: AccountRecords): AccountRecords['customExercise'] => records.customExercise;

/** Includes the member's custom exercises. */
export function useCatalog(): LoadedCatalog {
  return addCustomExercises(useStore(useAppData().catalog), useAccountRecords(selectCustomExercises));
}

export function useExercise(exerciseId: string): ExerciseSummary | undefined {
  return useCatalog().exercisesById.get(exerciseId);
}

/** Returns undefined while loading. */
export function useExerciseGuide(exerciseId: string): ExerciseGuide | undefined {
  return useLoaded(useCatalog().loadGuides)?.[exerciseId];
}
