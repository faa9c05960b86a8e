import type { ParsedRouteInput } from '@workout/core/api/contract';
import { ApiError, createNotFoundError } from '@workout/core/api/errors';
import type { ReportReason, ReportTarget } from '@workout/core/model/report';
import { eq, sql } from 'drizzle-orm';
import { users } from '../../db/account-tables';
import { agentActions, notices, reports } from '../../db/agent-tables';
import { comments } from '../../db/community-tables';
import type { Queryable } from '../../db/database';
import type { Caller } from '../../http/routes';
import { updateProfile } from '../accounts/users';
import { deleteComment, updateWithheldComments } from '../photos/comments';
import { deletePhoto } from '../photos/write-photos';
import { closeCase, hasTarget, openCase } from './cases';
import { lockTarget, setTargetState } from './targets';

const RESET_PROFILE = { displayName: 'Member', bio: '', avatarKey: null };

interface Decision extends ReportTarget {
  verb: 'hide' | 'remove' | 'restore' | 'suspend' | 'reinstate';
  authorId: string;
  reason?: ReportReason;
}

function assertOtherMember(agent: Caller, memberId: string): void {
  if (memberId === agent.userId) throw new ApiError('forbidden', 'Another agent must decide about your own account.');
}

async function logDecision(
  transaction: Queryable,
  agent: Caller,
  { verb, targetType, targetId, authorId, reason }: Decision,
): Promise<void> {
  await transaction.insert(agentActions).values({
    action: `${verb} ${targetType}`,
    agentId: agent.userId,
    memberId: authorId,
    photoId: targetType === 'photo' ? targetId : null,
    commentId: targetType === 'comment' ? sql`(select id from comments where id = ${targetId})` : null,
    reason,
  });
}

export async function hideItem(transaction: Queryable, agent: Caller, target: ReportTarget): Promise<void> {
  const [lockedTarget] = await lockTarget(transaction, undefined, target);
  if (!lockedTarget?.canBeHidden) throw createNotFoundError('targetId');
  assertOtherMember(agent, lockedTarget.authorId);
  await setTargetState(transaction, target, 'hidden');
  await openCase(transaction, target, lockedTarget);
  await logDecision(transaction, agent, { ...target, verb: 'hide', authorId: lockedTarget.authorId });
}

export async function restoreItem(transaction: Queryable, agent: Caller, target: ReportTarget): Promise<void> {
  const { authorId, text } = await closeCase(transaction, target);
  assertOtherMember(agent, authorId);
  await transaction.update(reports).set({ restoredText: text }).where(hasTarget(reports, target));
  await setTargetState(transaction, target, 'visible');
  await logDecision(transaction, agent, { ...target, verb: 'restore', authorId });
}

export async function removeItem(
  transaction: Queryable,
  agent: Caller,
  input: ParsedRouteInput<'removeItem'>,
): Promise<void> {
  const { targetType, targetId, reason } = input;
  const { authorId, text, isPurged } = await closeCase(transaction, input);
  assertOtherMember(agent, authorId);
  if (targetType === 'photo') await deletePhoto(transaction, authorId, targetId);
  if (targetType === 'comment' && !isPurged) await deleteComment(transaction, authorId, targetId);
  if (targetType === 'member') await updateProfile(transaction, authorId, RESET_PROFILE);
  await transaction
    .insert(notices)
    .values({ recipientId: authorId, kind: `${targetType}_removed`, removedText: text, reason });
  await logDecision(transaction, agent, { ...input, verb: 'remove', authorId });
}

/** Suspends a member for `reason`, or reinstates them if it is undefined. */
export async function setSuspension(
  transaction: Queryable,
  agent: Caller,
  memberId: string,
  reason: ReportReason | undefined,
): Promise<void> {
  assertOtherMember(agent, memberId);
  const [member] = await transaction.select().from(users).where(eq(users.id, memberId)).for('no key update');
  if (!member || member.deletedAt) throw createNotFoundError('id');
  if ((member.suspendedAt !== null) === (reason !== undefined)) return;

  await transaction
    .update(users)
    .set({ suspendedAt: reason ? new Date() : null })
    .where(eq(users.id, memberId));
  await updateWithheldComments(transaction, eq(comments.authorId, memberId));
  await transaction
    .insert(notices)
    .values({ recipientId: memberId, kind: reason ? 'suspended' : 'reinstated', removedText: '', reason });
  await logDecision(transaction, agent, {
    verb: reason ? 'suspend' : 'reinstate',
    targetType: 'member',
    targetId: memberId,
    authorId: memberId,
    reason,
  });
}
