import type { Change } from '@workout/core/api/sync';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { revisionCounters, TABLE_BY_KIND } from '../../db/document-tables';

const STORED_EDIT_ID_COUNT = 64;

function countSets(body: SQLWrapper): SQL {
  return sql`jsonb_array_length(jsonb_path_query_array(${body}, '$.items[*].sets[*]'))`;
}

export async function pushChanges(database: Database, userId: string, changes: readonly Change[]): Promise<void> {
  await database.transaction(async (transaction) => {
    const [counter] = await transaction
      .insert(revisionCounters)
      .values({ userId, revision: changes.length })
      .onConflictDoUpdate({
        target: revisionCounters.userId,
        set: { revision: sql`${revisionCounters.revision} + excluded.revision` },
      })
      .returning();
    if (!counter) throw new Error(`No revision counter was returned for user ${userId}`);
    const firstRevision = counter.revision - changes.length + 1;
    const rows = changes.map(({ document, editIds }, index) => ({
      ...document,
      editIds,
      userId,
      revision: firstRevision + index,
    }));

    for (const kind of new Set(rows.map((row) => row.kind))) {
      const table = TABLE_BY_KIND[kind];
      const isReplay = sql`excluded.edit_ids[1] = any(${table.editIds})`;
      const isDeleted = sql`${table.body} is null`;
      const abandonsCompleted = sql`(${table.body}->>'state' = 'completed' and excluded.body->>'state' = 'abandoned')`;
      // The sender imported a session before it had pulled an earlier import of the same one.
      const repeatsImport = sql`(${table.body}->>'importedAt' <> excluded.body->>'importedAt'
        and ${table.body}->>'state' = 'completed' and excluded.body->>'state' = 'completed'
        and ${countSets(sql`excluded.body`)} < ${countSets(table.body)})`;
      await transaction
        .insert(table)
        .values(rows.filter((row) => row.kind === kind))
        .onConflictDoUpdate({
          target: [table.userId, table.id],
          set: {
            // An ignored change also gets a new revision, so that its sender pulls the stored body.
            revision: sql`excluded.revision`,
            body: sql`case when ${isReplay} or ${isDeleted} or ${abandonsCompleted} or ${repeatsImport}
              then ${table.body} else excluded.body end`,
            editIds: sql`case when ${isReplay} then ${table.editIds}
              else (excluded.edit_ids || ${table.editIds})[1:${STORED_EDIT_ID_COUNT}] end`,
          },
        });
    }
  });
}
