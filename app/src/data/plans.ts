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

function removeSelection(plan: Plan, { date, scope }: PlanSelection): Plan | null {
  if (scope === 'day') return removeOccurrence(plan, date);
  // The past days of a series never change.
  const today = toLocalDate(Date.now());
  return truncatePlan(plan, date > today ? date : today);
}

export function savePlan(account: Account, plan: Plan, replacedDays?: PlanSelection): Promise<void> {
  return account.store.runTransaction(async (transaction) => {
    const writePlan = (id: string, body: Plan): Promise<void> =>
      writeDocument(account, transaction, { kind: 'plan', id, body });
    const storedPlan = replacedDays && (await transaction.get('plan', replacedDays.id));
    if (!storedPlan) return writePlan(account.createUuid(), plan);
    const remainder = removeSelection(storedPlan, replacedDays);
    await writePlan(replacedDays.id, remainder ?? plan);
    if (remainder) await writePlan(account.createUuid(), plan);
  });
}

export function removePlannedDays(account: Account, selection: PlanSelection): Promise<void> {
  return account.store.runTransaction(async (transaction) => {
    const plan = await transaction.get('plan', selection.id);
    if (plan)
      await writeDocument(account, transaction, {
        kind: 'plan',
        id: selection.id,
        body: removeSelection(plan, selection),
      });
  });
}
