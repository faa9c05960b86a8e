import type { ParsedRouteInput, RouteOutput } from '@workout/core/api/contract';
import { and, desc, eq, sql } from 'drizzle-orm';
import { supportMessages, supportThreads } from '../../db/agent-tables';
import type { Database, Queryable } from '../../db/database';
import { createPage, isPastCursor } from '../../db/paging';
import { defineParameter, prepareStatement } from '../../db/prepared-statements';
import { toSearchWords } from '../../db/text-search';
import { readUser } from '../accounts/users';
import { attachUpload, getFileUrl } from '../uploads/uploads';

const MESSAGE_PAGE_SIZE = 50;

const selectUnreadThread = prepareStatement<{ threadId: string }, object>(
  'select_unread_thread',
  sql`select from support_threads where id = ${defineParameter('threadId', 'uuid')} and has_unread_reply`,
);

async function findThread(
  queryable: Queryable,
  threadId: string,
): Promise<typeof supportThreads.$inferSelect | undefined> {
  const [thread] = await queryable.select().from(supportThreads).where(eq(supportThreads.id, threadId));
  return thread;
}

export async function hasUnreadReply(database: Database, threadId: string): Promise<boolean> {
  return (await selectUnreadThread(database, { threadId })).length > 0;
}

export async function markReplyRead(queryable: Queryable, threadId: string): Promise<void> {
  await queryable
    .update(supportThreads)
    .set({ hasUnreadReply: false })
    .where(and(eq(supportThreads.id, threadId), supportThreads.hasUnreadReply));
}

export async function readConversation(
  queryable: Queryable,
  threadId: string,
  cursor: string | undefined,
): Promise<RouteOutput<'getSupportConversation'>> {
  const thread = await findThread(queryable, threadId);
  if (!thread) return { status: null, messages: [], next: null };

  const { id, from, text, attachmentKey, createdAt } = supportMessages;
  const rows = await queryable
    .select({ id, from, text, attachmentKey, time: createdAt })
    .from(supportMessages)
    .where(and(eq(supportMessages.threadId, threadId), isPastCursor(createdAt, id, 'desc', cursor)))
    .orderBy(desc(createdAt), desc(id))
    .limit(MESSAGE_PAGE_SIZE + 1);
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

/** Returns false if the message exists. The lock keeps the messages and the status of a thread in one order. */
export async function insertMessage(
  transaction: Queryable,
  message: typeof supportMessages.$inferInsert,
): Promise<boolean> {
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${message.threadId}, 1))`);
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
  const { messages } = await readConversation(transaction, userId, undefined);
  const words = toSearchWords([displayName, ...messages.map((message) => message.text).reverse()].join(' '));
  // A second message must not move the thread to the back of the queue.
  const statusChangedAt = sql`case ${supportThreads.status} when 'open' then ${supportThreads.statusChangedAt} else now() end`;
  await transaction
    .insert(supportThreads)
    .values({ id: userId, status: 'open', language, words })
    .onConflictDoUpdate({ target: supportThreads.id, set: { status: 'open', language, words, statusChangedAt } });
}
