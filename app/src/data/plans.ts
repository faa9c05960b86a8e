import { toLocalDate } from '@workout/core/model/local-date';
import type { Plan } from '@workout/core/model/plan';
import { continueSeries, removeSelection, type PlanSelection } from '@workout/core/model/plan-changes';
import memoizeOne from 'memoize-one';
import { useAccountRecords, type Account } from './app-data';
import { writeDocument } from './documents';
import { listWithIds, type AccountRecords, type WithId } from './records';

const listPlans = memoizeOne((records: AccountRecords['plan']) => listWithIds(records));

export function usePlans(): WithId<Plan>[] {
  return useAccountRecords((records) => listPlans(records.plan));
}

/** Removes `removedDays` and adds `plan`, in one transaction. Either can be omitted. */
export function changePlans(
  account: Account,
  { plan, removedDays }: { plan?: Plan; removedDays?: PlanSelection },
): Promise<void> {
  return account.store.runTransaction(async (transaction) => {
    const plans = await transaction.getAll('plan');
    const changes = removedDays ? removeSelection(plans, removedDays, toLocalDate(Date.now())) : [];
    if (plan) {
      const body = removedDays?.scope === 'series' ? continueSeries(plans, removedDays.id, plan) : plan;
      changes.push({ id: account.createUuid(), body });
    }
    for (const change of changes) await writeDocument(account, transaction, { kind: 'plan', ...change });
  });
}
