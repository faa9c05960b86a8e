import type { CallApi } from '@workout/core/api/client';
import { hasErrorCode } from '@workout/core/api/errors';
import type { AccountStore } from '../records';
import { isServerRestored, requeueDocuments } from './restore-recovery';
import { createRetryingTask, type RetryingTask } from '../retrying-task';
import { pullDocuments } from './pull';
import { pushOutbox } from './push';
import { deleteWithdrawnPosts } from './withdrawn-posts';

const POLL_INTERVAL_MS = 30_000;

export function isTokenExpired(syncError: unknown): boolean {
  return hasErrorCode(syncError, 'unauthenticated');
}

/** Returns a task that pushes the outbox and then pulls. It runs after each local edit, and polls. */
export function createSyncTask(store: AccountStore, callApi: CallApi): RetryingTask {
  const task = createRetryingTask({
    async run(signal) {
      try {
        await pushOutbox(store, callApi, signal);
        await pullDocuments(store, callApi, signal);
      } catch (error) {
        if (!isServerRestored(error)) throw error;
        await store.runTransaction(requeueDocuments);
        // The pull removes from the outbox what the backup has, so that the push sends only the rest.
        await pullDocuments(store, callApi, signal);
        await pushOutbox(store, callApi, signal);
      }
      await deleteWithdrawnPosts(store, callApi);
    },
    pollIntervalMs: POLL_INTERVAL_MS,
    shouldPause: isTokenExpired,
  });
  store.state.subscribe(({ outbox, withdrawnPost }, previous) => {
    const hasNewEdits = outbox !== previous.outbox && Object.values(outbox).some((entry) => !entry.isRejected);
    if (hasNewEdits || withdrawnPost !== previous.withdrawnPost) void task.requestRun();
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
