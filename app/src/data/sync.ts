import type { CallApi } from '@workout/core/api/client';
import { MAX_BODY_BYTES } from '@workout/core/api/contract';
import { hasErrorCode } from '@workout/core/api/errors';
import { SYNC_LIMITS, type Change } from '@workout/core/api/sync';
import type { MemberDocument } from '@workout/core/model/document';
import { getOutboxKey, storeDocument } from './documents';
import type { AccountStore, AccountTransaction } from './records';
import { createRetryingTask, type RetryingTask } from './retrying-task';

const POLL_INTERVAL_MS = 30_000;
// A UTF-16 unit takes at most three bytes in UTF-8; the fourth quarter is a margin.
const MAX_BATCH_LENGTH = MAX_BODY_BYTES / 4;

async function readBatch(transaction: AccountTransaction, outboxKeys: readonly string[]): Promise<Change[]> {
  const changes: Change[] = [];
  let batchLength = 0;
  for (const outboxKey of outboxKeys) {
    const entry = await transaction.get('outbox', outboxKey);
    if (!entry || entry.isRejected) continue;
    const body = (await transaction.get(entry.kind, entry.id)) ?? null;
    const change = { document: { kind: entry.kind, id: entry.id, body } as MemberDocument, editIds: entry.editIds };
    batchLength += JSON.stringify(change).length;
    if (changes.length > 0 && batchLength > MAX_BATCH_LENGTH) break;
    changes.push(change);
    if (changes.length === SYNC_LIMITS.maxPushCount) break;
  }
  return changes;
}

/** Records the server's answer in the outbox. An entry that was edited during the request stays pending. */
function settleChanges(
  store: AccountStore,
  changes: readonly Change[],
  result: 'accepted' | 'rejected',
): Promise<void> {
  return store.runTransaction(async (transaction) => {
    for (const change of changes) {
      const outboxKey = getOutboxKey(change.document);
      const entry = await transaction.get('outbox', outboxKey);
      if (!entry || entry.editIds[0] !== change.editIds[0]) continue;
      if (result === 'accepted') await transaction.delete('outbox', outboxKey);
      else await transaction.put('outbox', outboxKey, { ...entry, isRejected: true });
    }
  });
}

/** Returns the changes that a validation error names. Any other error refuses nothing, and is retried. */
function findRejectedChanges(error: unknown, changes: readonly Change[]): Change[] {
  const fieldPaths = hasErrorCode(error, 'invalid_input') ? Object.keys(error.fields ?? {}) : [];
  return changes.filter((_, index) => fieldPaths.some((path) => path.startsWith(`changes.${index}.`)));
}

async function pushOutbox(store: AccountStore, callApi: CallApi, signal: AbortSignal): Promise<void> {
  while (!signal.aborted) {
    const changes = await store.runTransaction((transaction) =>
      readBatch(transaction, Object.keys(store.state.getState().outbox)),
    );
    if (changes.length === 0) return;
    try {
      await callApi('pushChanges', { changes });
      await settleChanges(store, changes, 'accepted');
    } catch (error) {
      const rejectedChanges = findRejectedChanges(error, changes);
      if (rejectedChanges.length === 0) throw error;
      await settleChanges(store, rejectedChanges, 'rejected');
    }
  }
}

async function readPulledRevision(transaction: AccountTransaction): Promise<number> {
  return (await transaction.get('local', 'pulledRevision')) ?? 0;
}

async function pullDocuments(store: AccountStore, callApi: CallApi, signal: AbortSignal): Promise<void> {
  let hasMore = true;
  while (hasMore && !signal.aborted) {
    const since = await store.runTransaction(readPulledRevision);
    const page = await callApi('pullDocuments', { since: String(since) });
    if (page.documents.length === 0) return;
    hasMore = await store.runTransaction(async (transaction) => {
      // Another tab has pulled meanwhile, so this page can be older than the stored documents.
      if (signal.aborted || (await readPulledRevision(transaction)) !== since) return true;
      const outbox = await transaction.getAll('outbox');
      const documents = page.documents.filter((document) => !(getOutboxKey(document) in outbox));
      await Promise.all(documents.map((document) => storeDocument(transaction, document)));
      await transaction.put('local', 'pulledRevision', page.revision);
      return page.hasMore;
    });
  }
}

export function isTokenExpired(syncError: unknown): boolean {
  return hasErrorCode(syncError, 'unauthenticated');
}

/** Returns a task that pushes the outbox and then pulls. It runs after each local edit, and polls. */
export function createSyncTask(store: AccountStore, callApi: CallApi): RetryingTask {
  const task = createRetryingTask({
    async run(signal) {
      await pushOutbox(store, callApi, signal);
      await pullDocuments(store, callApi, signal);
    },
    pollIntervalMs: POLL_INTERVAL_MS,
    shouldPause: isTokenExpired,
  });
  store.state.subscribe(({ outbox }, previous) => {
    if (outbox !== previous.outbox && Object.values(outbox).some((entry) => !entry.isRejected)) void task.requestRun();
  });
  return task;
}

export function retryRejectedDocuments(store: AccountStore): Promise<void> {
  return store.runTransaction(async (transaction) => {
    for (const [outboxKey, entry] of Object.entries(await transaction.getAll('outbox'))) {
      if (entry.isRejected) await transaction.put('outbox', outboxKey, { ...entry, isRejected: false });
    }
  });
}
