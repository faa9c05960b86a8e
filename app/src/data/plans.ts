import type { Plan } from '@workout/core/model/plan';
import memoizeOne from 'memoize-one';
import { useAccountRecords, type Account } from './app-data';
import { resolveDocumentId, saveDocument, writeDocument } from './documents';
import { listWithIds, type AccountRecords, type WithId } from './records';

function getSortKey(plan: Plan): string {
  return `${plan.date} ${plan.time ?? '24:00'}`;
}

const listPlans = memoizeOne((records: AccountRecords['plan']) =>
  listWithIds(records).sort((left, right) => (getSortKey(left) < getSortKey(right) ? -1 : 1)),
);

/** In chronological order; a plan without a time is the last of its day. */
export function usePlans(): WithId<Plan>[] {
  return useAccountRecords((records) => listPlans(records.plan));
}

export function savePlan(account: Account, plan: Plan, existingId?: string): Promise<void> {
  return account.store.runTransaction(async (transaction) => {
    const id = await resolveDocumentId(account, transaction, 'plan', existingId);
    await writeDocument(account, transaction, { kind: 'plan', id, body: plan });
  });
}

export function deletePlan(account: Account, id: string): Promise<void> {
  return saveDocument(account, { kind: 'plan', id, body: null });
}
