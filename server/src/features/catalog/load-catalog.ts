import type { Catalog } from '@workout/core/model/catalog';
import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';
import { catalogState, exercises, readyMadeWorkouts } from '../../db/catalog-tables';
import type { Database } from '../../db/database';

function selectExcludedColumns(table: PgTable): Record<string, SQL> {
  const columnKeys = Object.keys(getTableColumns(table));
  return Object.fromEntries(columnKeys.map((key) => [key, sql`excluded.${sql.identifier(toSnakeCase(key))}`]));
}

/** Loads `snapshot` if it is newer than the one loaded before. A trigger keeps the columns that editors changed. */
export async function loadCatalog(database: Database, snapshot: Catalog): Promise<void> {
  await database.transaction(async (transaction) => {
    const [state] = await transaction.select().from(catalogState).for('update');
    if (!state) throw new Error('Table catalog_state has no row');
    if (state.snapshotVersion >= snapshot.version) return;

    await transaction.execute(sql`set local workout.is_loading_catalog = 'on'`);
    await transaction
      .insert(exercises)
      .values(snapshot.exercises)
      .onConflictDoUpdate({ target: exercises.id, set: selectExcludedColumns(exercises) });
    await transaction
      .insert(readyMadeWorkouts)
      .values(snapshot.workouts)
      .onConflictDoUpdate({ target: readyMadeWorkouts.id, set: selectExcludedColumns(readyMadeWorkouts) });

    // An unedited catalog takes the version of the snapshot, so apps that ship it download nothing.
    const isUnedited = state.version === state.snapshotVersion;
    const version = isUnedited ? snapshot.version : Math.max(state.version, snapshot.version) + 1;
    await transaction.update(catalogState).set({ version, snapshotVersion: snapshot.version });
  });
}
