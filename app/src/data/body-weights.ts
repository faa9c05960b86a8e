import type { BodyWeight } from '@workout/core/model/body-weight';
import { compareBy } from '@workout/core/model/order';
import memoizeOne from 'memoize-one';
import { useAccountRecords, type Account } from './app-data';
import { saveDocument, writeDocument } from './documents';
import { listWithIds, type AccountRecords, type WithId } from './records';

const listBodyWeights = memoizeOne((records: AccountRecords['bodyWeight']) =>
  listWithIds(records)
    .sort(compareBy(({ date }) => date))
    .reverse(),
);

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
