import { toLocalDate, type LocalDate } from '@workout/core/model/local-date';
import { removeOccurrence, truncatePlan, type Plan } from '@workout/core/model/plan';
import memoizeOne from 'memoize-one';
import { useAccountRecords, type Account } from './app-data';
import { writeDocument } from './documents';
import { listWithIds, type AccountRecords, type WithId } from './records';

const listPlans = memoizeOne((records: AccountRecords['plan']) => listWithIds(records));

export function usePlans(): WithId<Plan>[] {
  return useAccountRecords((records) => listPlans(records.plan));
}

/** One day of a plan, or the days of a series from `date` on. */
export interface PlanSelection {
  id: string;
  date: LocalDate;
  scope: 'day' | 'series';
}

function getSeriesId(id: string, plan: Plan | undefined): string {
  return plan?.repeat?.seriesId ?? id;
}

/** Returns what remains of each plan that has selected days. */
function removeSelection(
  plans: AccountRecords['plan'],
  { id, date, scope }: PlanSelection,
): { id: string; body: Plan | null }[] {
  const selectedPlan = plans[id];
  if (!selectedPlan) return [];
  if (scope === 'day') return [{ id, body: removeOccurrence(selectedPlan, date) }];
  // The past days of a series never change.
  const today = toLocalDate(Date.now());
  return Object.entries(plans)
    .filter(([partId, part]) => getSeriesId(partId, part) === getSeriesId(id, selectedPlan))
    .map(([partId, part]) => ({ id: partId, body: truncatePlan(part, date > today ? date : today) }));
}

/** Removes `removedDays` and adds `plan`, in one transaction. Either can be omitted. */
export function changePlans(
  account: Account,
  { plan, removedDays }: { plan?: Plan; removedDays?: PlanSelection },
): Promise<void> {
  return account.store.runTransaction(async (transaction) => {
    const plans = await transaction.getAll('plan');
    const changes = removedDays ? removeSelection(plans, removedDays) : [];
    const seriesId = removedDays?.scope === 'series' ? getSeriesId(removedDays.id, plans[removedDays.id]) : undefined;
    if (plan)
      changes.push({
        id: account.createUuid(),
        body: { ...plan, repeat: plan.repeat && { ...plan.repeat, seriesId } },
      });
    for (const change of changes) await writeDocument(account, transaction, { kind: 'plan', ...change });
  });
}
