import type { BodyWeight } from '@workout/core/model/body-weight';
import { useAccountRecords, type Account } from './app-data';
import { saveDocument, writeDocument } from './documents';
import { listWithIds, type WithId } from './records';
import { createSortedLister } from './sorted-list';

const listBodyWeights = createSortedLister<BodyWeight>(({ date }) => date);

/** Newest first. */
export function useBodyWeights(): WithId<BodyWeight>[] {
  return useAccountRecords((records) => listBodyWeights(records.bodyWeight));
}

/** Replaces an entry of the same date. */
export function saveBodyWeight(account: Account, body: BodyWeight): Promise<void> {
  return account.store.runTransaction(async (transaction) => {
    const sameDayEntry = listWithIds(await transaction.getAll('bodyWeight')).find(({ date }) => date === body.date);
    await writeDocument(account, transaction, {
      kind: 'bodyWeight',
      id: sameDayEntry?.id ?? account.createUuid(),
      body,
    });
  });
}

export function deleteBodyWeight(account: Account, id: string): Promise<void> {
  return saveDocument(account, { kind: 'bodyWeight', id, body: null });
}
