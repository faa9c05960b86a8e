import type { CallApi } from '@workout/core/api/client';
import { MAX_BODY_BYTES, type RouteOutput } from '@workout/core/api/contract';
import { hasErrorCode } from '@workout/core/api/errors';
import { getDocumentKey, SYNC_LIMITS, type Change } from '@workout/core/api/sync';
import type { MemberDocument } from '@workout/core/model/document';
import { storeDocument } from '../documents';
import type { AccountStore, AccountTransaction, OutboxEntry, SyncCursor } from '../records';
import { advanceSyncCursor, readSyncCursor } from './cursor';

// A UTF-16 unit takes at most three bytes in UTF-8; the fourth quarter is a margin.
const MAX_BATCH_LENGTH = MAX_BODY_BYTES / 4;

interface Batch {
  changes: Change[];
  cursor: SyncCursor;
}

async function readBatch(transaction: AccountTransaction, outboxKeys: readonly string[]): Promise<Batch> {
  const changes: Change[] = [];
  let batchLength = 0;
  for (const outboxKey of outboxKeys) {
    const entry = await transaction.get('outbox', outboxKey);
    if (!entry || entry.isRejected) continue;
    const { kind, id, editIds, version } = entry;
    const body = (await transaction.get(kind, id)) ?? null;
    const change = { document: { kind, id, body } as MemberDocument, editIds, version };
    batchLength += JSON.stringify(change).length;
    if (changes.length > 0 && batchLength > MAX_BATCH_LENGTH) break;
    changes.push(change);
    if (changes.length === SYNC_LIMITS.maxPushCount) break;
  }
  return { changes, cursor: await readSyncCursor(transaction) };
}

/** Returns undefined if the document was edited during the request, so that its entry stays pending. */
async function findSentEntry(transaction: AccountTransaction, change: Change): Promise<OutboxEntry | undefined> {
  const entry = await transaction.get('outbox', getDocumentKey(change.document));
  return entry?.editIds[0] === change.editIds[0] ? entry : undefined;
}

async function settleBatch(
  transaction: AccountTransaction,
  { changes, cursor }: Batch,
  { documents, versions, latestRevision }: RouteOutput<'pushChanges'>,
): Promise<void> {
  if (!(await advanceSyncCursor(transaction, cursor, { ...cursor, knownRevision: latestRevision }))) return;
  for (const change of changes) {
    const key = getDocumentKey(change.document);
    const version = versions[key];
    if (!version || !(await findSentEntry(transaction, change))) continue;
    await transaction.delete('outbox', key);
    await transaction.put('version', key, version);
    const prevailingDocument = documents.find((document) => getDocumentKey(document) === key);
    if (prevailingDocument) await storeDocument(transaction, prevailingDocument);
  }
}

async function markRejected(transaction: AccountTransaction, changes: readonly Change[]): Promise<void> {
  for (const change of changes) {
    const entry = await findSentEntry(transaction, change);
    if (entry) await transaction.put('outbox', getDocumentKey(entry), { ...entry, isRejected: true });
  }
}

/** Returns the changes that a validation error names. Any other error refuses nothing, and is retried. */
function findRejectedChanges(error: unknown, changes: readonly Change[]): Change[] {
  const fieldPaths = hasErrorCode(error, 'invalid_input') ? Object.keys(error.fields ?? {}) : [];
  return changes.filter((_, index) => fieldPaths.some((path) => path.startsWith(`changes.${index}.`)));
}

export async function pushOutbox(store: AccountStore, callApi: CallApi, signal: AbortSignal): Promise<void> {
  while (!signal.aborted) {
    const batch = await store.runTransaction((transaction) =>
      readBatch(transaction, Object.keys(store.state.getState().outbox)),
    );
    const { changes, cursor } = batch;
    if (changes.length === 0) return;
    try {
      const response = await callApi('pushChanges', { changes, knownRevision: cursor.knownRevision });
      await store.runTransaction((transaction) => settleBatch(transaction, batch, response));
    } catch (error) {
      const rejectedChanges = findRejectedChanges(error, changes);
      if (rejectedChanges.length === 0) throw error;
      await store.runTransaction((transaction) => markRejected(transaction, rejectedChanges));
    }
  }
}
