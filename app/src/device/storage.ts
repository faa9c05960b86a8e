export interface RecordAddress {
  collection: string;
  key: string;
}

/** Values are JSON. */
export interface StorageTransaction {
  get: (collection: string, key: string) => Promise<unknown>;
  getAll: (collection: string) => Promise<Record<string, unknown>>;
  put: (collection: string, key: string, value: unknown) => Promise<void>;
  delete: (collection: string, key: string) => Promise<void>;
}

export interface Storage {
  /**
   * Runs `task` atomically and in isolation, and resolves once its writes are durable.
   * `task` must await only its transaction, because IndexedDB commits a transaction that is idle.
   */
  runTransaction: <Result>(task: (transaction: StorageTransaction) => Promise<Result>) => Promise<Result>;
  /** Reports the writes of other browser tabs. Returns a function that unsubscribes. */
  subscribeToExternalWrites?: (listener: (addresses: RecordAddress[]) => void) => () => void;
}
