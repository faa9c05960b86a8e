import { createNotFoundError } from '@workout/core/api/errors';
import type { ReportReason, ReportTarget } from '@workout/core/model/report';
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { moderationCases, reports } from '../../db/agent-tables';
import { comments } from '../../db/community-tables';
import type { Queryable } from '../../db/database';
import { lockTarget, type LockedTarget } from './targets';

export function hasTarget(
  table: typeof reports | typeof moderationCases,
  { targetType, targetId }: ReportTarget,
): SQL | undefined {
  return and(eq(table.targetType, targetType), eq(table.targetId, targetId));
}

/** Has no effect if `target` has a case. */
export async function openCase(
  transaction: Queryable,
  target: ReportTarget,
  { authorId, text }: LockedTarget,
  reason?: ReportReason,
): Promise<void> {
  await transaction
    .insert(moderationCases)
    .values({ ...target, authorId, reportedText: text, reason })
    .onConflictDoNothing();
}

/** Resolves the reports of `target`. Fails if it has no case, for example because another agent has just decided it. */
export async function closeCase(
  transaction: Queryable,
  target: ReportTarget,
): Promise<{ authorId: string; text: string; isPurged: boolean }> {
  const [lockedTarget] = await lockTarget(transaction, undefined, target);
  const [closedCase] = await transaction.delete(moderationCases).where(hasTarget(moderationCases, target)).returning();
  if (!closedCase) throw createNotFoundError('targetId');
  await transaction.update(reports).set({ state: 'resolved' }).where(hasTarget(reports, target));
  return { authorId: closedCase.authorId, text: lockedTarget?.text ?? '', isPurged: !lockedTarget };
}

/** The comments on a member's photos are purged with them. Their cases stay under new ids, since the old ones become free. */
export async function detachCommentCases(transaction: Queryable, photoAuthorId: string): Promise<void> {
  const commentIds = transaction
    .select({ id: comments.id })
    .from(comments)
    .where(eq(comments.photoAuthorId, photoAuthorId));
  await transaction
    .update(moderationCases)
    .set({ targetId: sql`gen_random_uuid()` })
    .where(and(eq(moderationCases.targetType, 'comment'), inArray(moderationCases.targetId, commentIds)));
  await transaction
    .delete(reports)
    .where(and(eq(reports.targetType, 'comment'), inArray(reports.targetId, commentIds)));
}
