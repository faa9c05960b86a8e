import type { ParsedRouteInput, RouteOutput } from '@workout/core/api/contract';
import { and, asc, desc, eq, sql } from 'drizzle-orm';
import { users } from '../../db/account-tables';
import { countOpenRows } from '../../db/agent-queues';
import { supportMessages, supportThreads } from '../../db/agent-tables';
import type { Database } from '../../db/database';
import { createPage, isPastCursor, PAGE_SIZE } from '../../db/paging';
import { createSearchCondition, matchesWords } from '../../db/text-search';

const OPEN_THREADS = sql`select from support_threads where status = 'open' order by status_changed_at`;

export async function listThreads(
  database: Database,
  filter: ParsedRouteInput<'listThreads'>,
): Promise<RouteOutput<'listThreads'>> {
  const { id, words, status, language, statusChangedAt } = supportThreads;
  const direction = filter.status === 'open' ? 'asc' : 'desc';
  const order = [statusChangedAt, id].map(direction === 'asc' ? asc : desc);
  const condition = and(
    eq(status, filter.status),
    filter.language && eq(language, filter.language),
    isPastCursor(statusChangedAt, id, direction, filter.cursor),
  );
  const searchedList = { id, words, matchesIndex: matchesWords, condition, order };
  const lastMessageText = sql<string>`(
    select left(text, 200) from ${supportMessages} where thread_id = ${id} order by created_at desc limit 1
  )`;
  const isSuspended = sql<boolean>`${users.suspendedAt} is not null`;
  const rows = await database
    .select({
      id,
      status,
      language,
      time: statusChangedAt,
      displayName: users.displayName,
      isSuspended,
      lastMessageText,
    })
    .from(supportThreads)
    .innerJoin(users, eq(users.id, id))
    .where(filter.query === '' ? condition : await createSearchCondition(database, searchedList, filter.query))
    .orderBy(...order)
    .limit(PAGE_SIZE + 1);
  const page = createPage(rows, ({ time, ...thread }) => ({ ...thread, statusChangedAt: time.toISOString() }));
  return { ...page, openCount: await countOpenRows(database, OPEN_THREADS) };
}
