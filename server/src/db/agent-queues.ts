import { MAX_OPEN_COUNT } from '@workout/core/api/agent-queue';
import { sql, type SQL } from 'drizzle-orm';
import type { Database } from './database';

/** @param selectOpenRows Sorted like an index, so that the planner does not scan the table instead. */
export function countOpenRows(database: Database, selectOpenRows: SQL): Promise<number> {
  return database.$count(sql`(${selectOpenRows} limit ${MAX_OPEN_COUNT}) as open_rows`);
}
