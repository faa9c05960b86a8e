import type { ReportTarget } from '@workout/core/model/report';
import { and, eq, inArray, type SQL } from 'drizzle-orm';
import { moderationCases, reports } from '../../db/agent-tables';
import { comments } from '../../db/community-tables';
import type { Queryable } from '../../db/database';

export function hasTarget(
  table: typeof reports | typeof moderationCases,
  { targetType, targetId }: ReportTarget,
): SQL | undefined {
  return and(eq(table.targetType, targetType), eq(table.targetId, targetId));
}

/** Resolves the reports of `target`. Returns false if it had no open case. */
export async function closeCase(transaction: Queryable, target: ReportTarget): Promise<boolean> {
  await transaction.update(reports).set({ state: 'resolved' }).where(hasTarget(reports, target));
  const closedCases = await transaction.delete(moderationCases).where(hasTarget(moderationCases, target)).returning();
  return closedCases.length > 0;
}

/** Deletes the cases and reports of the comments that match `condition`, before those comments are deleted. */
export async function closeCommentCases(transaction: Queryable, condition: SQL): Promise<void> {
  const commentIds = transaction.select({ id: comments.id }).from(comments).where(condition);
  for (const table of [reports, moderationCases]) {
    await transaction.delete(table).where(and(eq(table.targetType, 'comment'), inArray(table.targetId, commentIds)));
  }
}
