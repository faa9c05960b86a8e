import type { ParsedRouteInput, RouteOutput } from '@workout/core/api/contract';
import { desc, eq, sql } from 'drizzle-orm';
import { supportMessages, supportThreads } from '../../db/agent-tables';
import type { Database, Queryable } from '../../db/database';
import {
  createPage,
  decodeCursor,
  isPastCursorParameter,
  limitToPage,
  type CursorValues,
  type Position,
} from '../../db/paging';
import { defineParameter, prepareStatement } from '../../db/prepared-statements';
import { toSearchWords } from '../../db/text-search';
import { readUser } from '../accounts/users';
import { attachUpload, getFileUrl } from '../uploads/uploads';

const MESSAGE_PAGE_SIZE = 50;

const THREAD_ID = defineParameter('threadId', 'uuid');

type ThreadRow = Pick<typeof supportThreads.$inferSelect, 'status' | 'hasUnreadReply'>;
type MessageRow = Position & Pick<typeof supportMessages.$inferSelect, 'from' | 'text' | 'attachmentKey'>;

const selectThread = prepareStatement<{ threadId: string }, ThreadRow>(
  'select_support_thread',
  sql`select status, has_unread_reply as "hasUnreadReply" from support_threads where id = ${THREAD_ID}`,
);

const selectMessages = prepareStatement<CursorValues & { threadId: string }, MessageRow>(
  'select_support_messages',
  sql`
    select id, "from", text, attachment_key as "attachmentKey", created_at as time from support_messages
    where thread_id = ${THREAD_ID} and ${isPastCursorParameter(supportMessages.createdAt, supportMessages.id, 'desc')}
    order by created_at desc, id desc
    ${limitToPage(MESSAGE_PAGE_SIZE)}`,
);

export async function hasUnreadReply(database: Database, threadId: string): Promise<boolean> {
  const [thread] = await selectThread(database, { threadId });
  return thread?.hasUnreadReply ?? false;
}

export async function markReplyRead(database: Database, threadId: string): Promise<void> {
  if (await hasUnreadReply(database, threadId))
    await database.update(supportThreads).set({ hasUnreadReply: false }).where(eq(supportThreads.id, threadId));
}

export async function readConversation(
  database: Database,
  threadId: string,
  cursor: string | undefined,
): Promise<RouteOutput<'getSupportConversation'>> {
  const [thread] = await selectThread(database, { threadId });
  if (!thread) return { status: null, messages: [], next: null };

  const rows = await selectMessages(database, { threadId, ...decodeCursor(cursor, 'desc') });
  const { items, next } = createPage(
    rows,
    ({ attachmentKey: key, time, ...message }) => ({
      ...message,
      attachmentUrl: key && getFileUrl(key),
      createdAt: time.toISOString(),
    }),
    MESSAGE_PAGE_SIZE,
  );
  return { status: thread.status, messages: items.reverse(), next };
}

/** Keeps the messages and the status of a thread in one order. */
export async function lockThread(transaction: Queryable, threadId: string): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${threadId}, 1))`);
}

/** Returns false if the message exists. */
export async function insertMessage(
  transaction: Queryable,
  message: typeof supportMessages.$inferInsert,
): Promise<boolean> {
  await lockThread(transaction, message.threadId);
  const rows = await transaction
    .insert(supportMessages)
    .values({ ...message, createdAt: sql`clock_timestamp()` })
    .onConflictDoNothing()
    .returning({ id: supportMessages.id });
  return rows.length > 0;
}

export async function putMemberMessage(
  transaction: Queryable,
  userId: string,
  input: ParsedRouteInput<'putSupportMessage'>,
): Promise<void> {
  if (!(await insertMessage(transaction, { ...input, threadId: userId, from: 'member' }))) return;
  if (input.attachmentKey)
    await attachUpload(transaction, { key: input.attachmentKey, ownerId: userId, usage: 'support' }, 'attachmentKey');

  const { language, displayName } = await readUser(transaction, userId);
  const latestMessages = await transaction
    .select({ text: supportMessages.text })
    .from(supportMessages)
    .where(eq(supportMessages.threadId, userId))
    .orderBy(desc(supportMessages.createdAt))
    .limit(MESSAGE_PAGE_SIZE);
  const words = toSearchWords([displayName, ...latestMessages.map((message) => message.text)].join(' '));
  // A second message must not move the thread to the back of the queue.
  const statusChangedAt = sql`case ${supportThreads.status} when 'open' then ${supportThreads.statusChangedAt} else now() end`;
  await transaction
    .insert(supportThreads)
    .values({ id: userId, status: 'open', language, words })
    .onConflictDoUpdate({ target: supportThreads.id, set: { status: 'open', language, words, statusChangedAt } });
}
