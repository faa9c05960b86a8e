import type { ParsedRouteInput } from '@workout/core/api/contract';
import { ApiError, createNotFoundError } from '@workout/core/api/errors';
import { and, eq, gt, type SQL } from 'drizzle-orm';
import { agentActions, supportMessages, supportThreads } from '../../db/agent-tables';
import type { Queryable } from '../../db/database';
import { enqueueJob, type JobPayloads } from '../../jobs/queue';
import { formatMessage } from '../../localization';
import type { Services } from '../../services';
import { findUser } from '../accounts/users';
import { insertMessage, lockThread } from './conversation';

type MessageRow = typeof supportMessages.$inferSelect;

function selectMessages(queryable: Queryable, threadId: string, condition: SQL | undefined): Promise<MessageRow[]> {
  return queryable
    .select()
    .from(supportMessages)
    .where(and(eq(supportMessages.threadId, threadId), condition));
}

async function lockUnseenMessages(
  transaction: Queryable,
  threadId: string,
  lastSeenMessageId: string,
): Promise<MessageRow[]> {
  await lockThread(transaction, threadId);
  const [lastSeenMessage] = await selectMessages(transaction, threadId, eq(supportMessages.id, lastSeenMessageId));
  if (!lastSeenMessage) throw createNotFoundError('lastSeenMessageId');
  return selectMessages(transaction, threadId, gt(supportMessages.createdAt, lastSeenMessage.createdAt));
}

function createOutdatedError(): ApiError {
  return new ApiError('already_answered', 'The thread has a message after lastSeenMessageId', {
    lastSeenMessageId: 'Outdated',
  });
}

export async function putReply(
  transaction: Queryable,
  agentId: string,
  { id, threadId, text, lastSeenMessageId }: ParsedRouteInput<'putReply'>,
): Promise<void> {
  const unseenMessages = await lockUnseenMessages(transaction, threadId, lastSeenMessageId);
  if (!(await insertMessage(transaction, { id, threadId, text, from: 'agent' }))) return;
  if (unseenMessages.some((message) => message.from === 'agent')) throw createOutdatedError();

  // A question that arrived while the agent was typing keeps the thread open.
  const statusChange = unseenMessages.length === 0 ? { status: 'answered' as const, statusChangedAt: new Date() } : {};
  await transaction
    .update(supportThreads)
    .set({ ...statusChange, hasUnreadReply: true })
    .where(eq(supportThreads.id, threadId));
  await transaction.insert(agentActions).values({ action: 'reply', agentId, memberId: threadId });
  await enqueueJob(transaction, 'sendReplyMail', { userId: threadId, messageId: id });
}

export async function closeThread(
  transaction: Queryable,
  agentId: string,
  { id, lastSeenMessageId }: ParsedRouteInput<'closeThread'>,
): Promise<void> {
  if ((await lockUnseenMessages(transaction, id, lastSeenMessageId)).length > 0) throw createOutdatedError();
  const { rowCount } = await transaction
    .update(supportThreads)
    .set({ status: 'answered', statusChangedAt: new Date() })
    .where(and(eq(supportThreads.id, id), eq(supportThreads.status, 'open')));
  if (rowCount) await transaction.insert(agentActions).values({ action: 'close thread', agentId, memberId: id });
}

export async function sendReplyMail(
  { database, sendMail, webAppUrl }: Services,
  { userId, messageId }: JobPayloads['sendReplyMail'],
): Promise<void> {
  const user = await findUser(database, userId);
  const [message] = await selectMessages(database, userId, eq(supportMessages.id, messageId));
  // An unconfirmed address may be a stranger's.
  if (!user?.isEmailConfirmed || !message) return;
  await sendMail({
    to: user.email,
    subject: formatMessage(user.language, 'mail.subject.reply'),
    text: formatMessage(user.language, 'mail.reply', {
      name: user.displayName,
      text: message.text,
      url: `${webAppUrl}/support`,
    }),
  });
}
