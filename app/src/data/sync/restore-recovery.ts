// Handles a server whose database was restored from a backup, and so lacks writes that it had acknowledged.
import type { CallApi } from '@workout/core/api/client';
import { hasErrorCode } from '@workout/core/api/errors';
import { SYNC_LIMITS } from '@workout/core/api/sync';
import { DocumentSchema, type DocumentKind, type MemberDocument } from '@workout/core/model/document';
import type { BaseData } from '../app-data';
import { writeDocument } from '../documents';
import { openRecordStore } from '../record-store';
import { EMPTY_ACCOUNT_RECORDS, type AccountRecords, type AccountStore, type AccountTransaction } from '../records';
import { readSyncCursor } from './cursor';

const DOCUMENT_KINDS = DocumentSchema.options.map(({ entries }) => entries.kind.literal);

export function isServerRestored(syncError: unknown): boolean {
  return hasErrorCode(syncError, 'not_found') && syncError.fields?.knownRevision !== undefined;
}

/** Returns true only if the server confirms that it still has everything that this device has synced. */
export async function isServerHistoryIntact(store: AccountStore, callApi: CallApi): Promise<boolean> {
  const knownRevision = String((await store.runTransaction(readSyncCursor)).knownRevision);
  return callApi('pullDocuments', { since: knownRevision, knownRevision }).then(
    () => true,
    () => false,
  );
}

/** Puts every synced document and deletion into the outbox with its version, and restarts the pull. */
export async function requeueDocuments(transaction: AccountTransaction): Promise<void> {
  const outbox = await transaction.getAll('outbox');
  for (const [key, synced] of Object.entries(await transaction.getAll('version'))) {
    const [kind, id] = key.split('/') as [DocumentKind, string];
    const entry = outbox[key] ?? { kind, id, editIds: [], isRejected: false, version: synced.version };
    const editIds = [...new Set([...entry.editIds, ...synced.editIds])].slice(0, SYNC_LIMITS.maxEditIdCount);
    await transaction.put('outbox', key, { ...entry, editIds });
  }
  await transaction.delete('local', 'syncCursor');
}

/** Stores `records` as unsent work of user `userId`. Shares are left out, so that nothing becomes public again. */
export async function copyTraining(
  { device, storage }: BaseData,
  records: AccountRecords,
  userId: string,
): Promise<void> {
  const store: AccountStore = await openRecordStore(storage, userId, EMPTY_ACCOUNT_RECORDS);
  const documents = DOCUMENT_KINDS.filter((kind) => kind !== 'share').flatMap((kind) =>
    Object.entries<unknown>(records[kind]).map(([id, body]) => ({ kind, id, body }) as MemberDocument),
  );
  await store
    .runTransaction(async (transaction) => {
      for (const document of documents) await writeDocument(device, transaction, document);
      const { activeSession } = records.local;
      if (activeSession) await transaction.put('local', 'activeSession', activeSession);
    })
    .finally(store.close);
}
