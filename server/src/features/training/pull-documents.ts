import type { RouteOutput } from '@workout/core/api/contract';
import { SYNC_LIMITS } from '@workout/core/api/sync';
import type { MemberDocument } from '@workout/core/model/document';
import { sql } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { TABLE_BY_KIND } from '../../db/document-tables';

export async function pullDocuments(
  database: Database,
  userId: string,
  since: number,
): Promise<RouteOutput<'pullDocuments'>> {
  const { pullPageSize } = SYNC_LIMITS;
  const branches = Object.entries(TABLE_BY_KIND).map(
    ([kind, table]) => sql`(
      select ${kind}::text as kind, id, body, revision from ${table}
      where user_id = ${userId} and revision > ${since} order by revision limit ${pullPageSize}
    )`,
  );
  // One statement reads all tables from one snapshot, so no revision is skipped.
  const { rows } = await database.execute<MemberDocument & { revision: string }>(
    sql`${sql.join(branches, sql` union all `)} order by revision limit ${pullPageSize}`,
  );
  return {
    documents: rows.map(({ revision, ...document }) => document),
    revision: Number(rows.at(-1)?.revision ?? since),
    hasMore: rows.length === pullPageSize,
  };
}
