import { createNotFoundError } from '@workout/core/api/errors';
import type { ReportTarget } from '@workout/core/model/report';
import { and, eq, inArray, type SQL } from 'drizzle-orm';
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
): Promise<void> {
  await transaction
    .insert(moderationCases)
    .values({ ...target, authorId, reportedText: text })
    .onConflictDoNothing();
}

/** Resolves the reports of `target`. Fails if it has no case, for example because another agent has just decided it. */
export async function closeCase(transaction: Queryable, target: ReportTarget): Promise<LockedTarget> {
  const lockedTarget = await lockTarget(transaction, undefined, target);
  const { rowCount } = await transaction.delete(moderationCases).where(hasTarget(moderationCases, target));
  if (rowCount === 0) throw createNotFoundError('targetId');
  await transaction.update(reports).set({ state: 'resolved' }).where(hasTarget(reports, target));
  return lockedTarget;
}

/** Deletes the cases and reports of the comments on a member's photos, to which no foreign key cascades. */
export async function deleteCommentCases(transaction: Queryable, photoAuthorId: string): Promise<void> {
  const commentIds = transaction
    .select({ id: comments.id })
    .from(comments)
    .where(eq(comments.photoAuthorId, photoAuthorId));
  for (const table of [reports, moderationCases]) {
    await transaction.delete(table).where(and(eq(table.targetType, 'comment'), inArray(table.targetId, commentIds)));
  }
}
