import type { AccountTransaction, SyncCursor } from '../records';

export async function readSyncCursor(transaction: AccountTransaction): Promise<SyncCursor> {
  return (await transaction.get('local', 'syncCursor')) ?? { pulledRevision: 0, knownRevision: 0 };
}

/**
 * Stores `nextCursor`, unless another tab has synced since a request was made with `requestCursor`. It then returns
 * false, and the response must be dropped, because it can be older than the stored documents.
 */
export async function advanceSyncCursor(
  transaction: AccountTransaction,
  requestCursor: SyncCursor,
  nextCursor: SyncCursor,
): Promise<boolean> {
  const { pulledRevision, knownRevision } = await readSyncCursor(transaction);
  if (pulledRevision !== requestCursor.pulledRevision || knownRevision !== requestCursor.knownRevision) return false;
  await transaction.put('local', 'syncCursor', nextCursor);
  return true;
}
