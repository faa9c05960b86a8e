import { setImmediate } from 'node:timers/promises';

/**
 * Lets simultaneous requests share one call of `loadBatch`, which must call `closeBatch` before it sends a query.
 * No request then joins a query that has been sent, so each one sees every write that preceded it.
 */
export function createBatchLoader<Key, Result>(
  loadBatch: (keys: readonly Key[], closeBatch: () => void) => Promise<Result>,
): (key: Key) => Promise<Result> {
  let openBatch: { keys: Key[]; result: Promise<Result> } | undefined;
  return function joinBatch(key) {
    if (!openBatch) {
      const keys: Key[] = [];
      openBatch = { keys, result: setImmediate().then(() => loadBatch(keys, () => (openBatch = undefined))) };
    }
    openBatch.keys.push(key);
    return openBatch.result;
  };
}
