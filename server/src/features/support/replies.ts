import type { ParsedRouteInput } from '@workout/core/api/contract';
import { ApiError, createNotFoundError } from '@workout/core/api/errors';
import { and, eq, gt, ne, type SQL } from 'drizzle-orm';
import { agentActions, supportMessages, supportThreads } from '../../db/agent-tables';
import type { Queryable } from '../../db/database';
import { enqueueJob, type JobPayloads } from '../../jobs/queue';
import { formatMessage } from '../../localization';
import type { Services } from '../../services';
import { findUser } from '../accounts/users';
import { insertMessage } from './conversation';

function selectMessages(
  queryable: Queryable,
  threadId: string,
  condition: SQL | undefined,
): Promise<(typeof supportMessages.$inferSelect)[]> {
  return queryable
    .select()
    .from(supportMessages)
    .where(and(eq(supportMessages.threadId, threadId), condition));
}

export async function putReply(
  transaction: Queryable,
  agentId: string,
  { id, threadId, text, lastSeenMessageId }: ParsedRouteInput<'putReply'>,
): Promise<void> {
  const [lastSeenMessage] = await selectMessages(transaction, threadId, eq(supportMessages.id, lastSeenMessageId));
  if (!lastSeenMessage) throw createNotFoundError('lastSeenMessageId');
  if (!(await insertMessage(transaction, { id, threadId, text, from: 'agent' }))) return;

  const unseenMessages = await selectMessages(
    transaction,
    threadId,
    and(gt(supportMessages.createdAt, lastSeenMessage.createdAt), ne(supportMessages.id, id)),
  );
  if (unseenMessages.some((message) => message.from === 'agent')) {
    throw new ApiError('already_answered', 'The thread has a reply after lastSeenMessageId', {
      lastSeenMessageId: 'Outdated',
    });
  }

  // A question that arrived while the agent was typing keeps the thread open.
  const statusChange = unseenMessages.length === 0 ? { status: 'answered' as const, statusChangedAt: new Date() } : {};
  await transaction
    .update(supportThreads)
    .set({ ...statusChange, hasUnreadReply: true })
    .where(eq(supportThreads.id, threadId));
  await transaction.insert(agentActions).values({ action: 'reply', agentId, memberId: threadId });
  await enqueueJob(transaction, 'sendReplyMail', { userId: threadId, messageId: id });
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
