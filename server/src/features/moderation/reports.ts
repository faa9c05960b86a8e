import type { ParsedRouteInput } from '@workout/core/api/contract';
import { ApiError, createNotFoundError } from '@workout/core/api/errors';
import { and, count, eq, isNull, sql } from 'drizzle-orm';
import { reports } from '../../db/agent-tables';
import type { Queryable } from '../../db/database';
import type { Caller } from '../../http/routes';
import { hasTarget, openCase } from './cases';
import { lockTarget, setTargetState } from './targets';

const REPORT_COUNT_TO_HIDE = 3;

export async function createReport(
  transaction: Queryable,
  caller: Caller,
  { reason, ...target }: ParsedRouteInput<'createReport'>,
): Promise<void> {
  const [lockedTarget] = await lockTarget(transaction, caller, target);
  if (!lockedTarget?.isPublic) throw createNotFoundError('targetId');
  const { authorId } = lockedTarget;
  if (authorId === caller.userId)
    throw new ApiError('invalid_input', 'Invalid input: targetId', { targetId: "Expected another member's item" });

  const [report] = await transaction
    .insert(reports)
    .values({ ...target, authorId, reporterId: caller.userId, reason })
    // A member can report an item again after a decision, unless it was restored and has not changed.
    .onConflictDoUpdate({
      target: [reports.targetType, reports.targetId, reports.reporterId],
      set: { state: 'open', reason, createdAt: sql`now()` },
      setWhere: sql`${reports.state} = 'resolved' and ${reports.restoredText} is distinct from ${lockedTarget.text}`,
    })
    .returning();
  if (!report) return;
  await openCase(transaction, target, lockedTarget, reason);

  const [openReports] = await transaction
    .select({ count: count() })
    .from(reports)
    .where(and(hasTarget(reports, target), eq(reports.state, 'open'), isNull(reports.restoredText)));
  if (openReports && openReports.count >= REPORT_COUNT_TO_HIDE) await setTargetState(transaction, target, 'hidden');
}
