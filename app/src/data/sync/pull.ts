import type { CallApi } from '@workout/core/api/client';
import type { RouteOutput } from '@workout/core/api/contract';
import { getDocumentKey } from '@workout/core/api/sync';
import type { MemberDocument } from '@workout/core/model/document';
import { storeDocument } from '../documents';
import type { AccountStore, AccountTransaction } from '../records';
import { advanceSyncCursor, readSyncCursor } from './cursor';

/** Skips a document that is in the outbox, unless the server already has its pending edit. */
async function storePage(transaction: AccountTransaction, page: RouteOutput<'pullDocuments'>): Promise<void> {
  const outbox = await transaction.getAll('outbox');

  async function storePulledDocument(document: MemberDocument): Promise<void> {
    const key = getDocumentKey(document);
    const version = page.versions[key];
    if (!version) throw new Error(`The pulled page has no version for document ${key}`);
    if (outbox[key]) {
      const [pendingEditId] = outbox[key].editIds;
      if (!version.editIds.some((editId) => editId === pendingEditId)) return;
      await transaction.delete('outbox', key);
    }
    await storeDocument(transaction, document);
    await transaction.put('version', key, version);
  }

  await Promise.all(page.documents.map(storePulledDocument));
}

export async function pullDocuments(store: AccountStore, callApi: CallApi, signal: AbortSignal): Promise<void> {
  let hasMore = true;
  while (hasMore && !signal.aborted) {
    const cursor = await store.runTransaction(readSyncCursor);
    const page = await callApi('pullDocuments', {
      since: String(cursor.pulledRevision),
      knownRevision: String(cursor.knownRevision),
    });
    if (page.documents.length === 0) return;
    hasMore = await store.runTransaction(async (transaction) => {
      const nextCursor = { pulledRevision: page.revision, knownRevision: page.latestRevision };
      if (signal.aborted || !(await advanceSyncCursor(transaction, cursor, nextCursor))) return true;
      await storePage(transaction, page);
      return page.hasMore;
    });
  }
}
