import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { RecordAddress, Storage, StorageTransaction } from '../device/storage';

/** Maps each collection name to its records by key. */
type Collections = Record<string, object>;
type Key<Records> = keyof Records & string;

export interface RecordTransaction<Schema extends Collections> {
  get: <Name extends Key<Schema>, RecordKey extends Key<Schema[Name]>>(
    name: Name,
    key: RecordKey,
  ) => Promise<Schema[Name][RecordKey] | undefined>;
  getAll: <Name extends Key<Schema>>(name: Name) => Promise<Schema[Name]>;
  put: <Name extends Key<Schema>, RecordKey extends Key<Schema[Name]>>(
    name: Name,
    key: RecordKey,
    value: Schema[Name][RecordKey],
  ) => Promise<void>;
  delete: <Name extends Key<Schema>>(name: Name, key: string) => Promise<void>;
}

/** A typed namespace of the storage, with an in-memory copy of the collections in `Schema` for screens to read. */
export interface RecordStore<Schema extends Collections, StoredSchema extends Schema = Schema> {
  /** Changes only after a commit, so a screen never shows a write that could still be lost. */
  state: StoreApi<Schema>;
  /** Resolves when `state` has the deferred collections too. Every transaction runs after it. */
  deferredLoad: Promise<void>;
  runTransaction: <Result>(task: (transaction: RecordTransaction<StoredSchema>) => Promise<Result>) => Promise<Result>;
  close: () => void;
}

/** An undefined `value` is a deletion. */
interface Write {
  name: string;
  key: string;
  value: unknown;
}

function applyWrites<Schema extends Collections>(collections: Schema, writes: readonly Write[]): Schema {
  if (writes.length === 0) return collections;
  const changedCollections: Record<string, Record<string, unknown>> = {};
  for (const { name, key, value } of writes) {
    if (!(name in collections)) continue;
    const records = (changedCollections[name] ??= { ...collections[name] });
    if (value === undefined) delete records[key];
    else records[key] = value;
  }
  return { ...collections, ...changedCollections };
}

function scopeTransaction(transaction: StorageTransaction, prefix: string, writes: Write[]): StorageTransaction {
  return {
    get: (name, key) => transaction.get(prefix + name, key),
    getAll: (name) => transaction.getAll(prefix + name),
    put(name, key, value) {
      writes.push({ name, key, value });
      return transaction.put(prefix + name, key, value);
    },
    delete(name, key) {
      writes.push({ name, key, value: undefined });
      return transaction.delete(prefix + name, key);
    },
  };
}

export async function openRecordStore<Schema extends Collections, StoredSchema extends Schema = Schema>(
  storage: Storage,
  namespace: string,
  emptyCollections: Schema,
  deferredNames: readonly Key<Schema>[] = [],
): Promise<RecordStore<Schema, StoredSchema>> {
  const prefix = `${namespace}/`;
  const state = createStore<Schema>(() => emptyCollections);
  // Keeps the updates of `state` in commit order.
  const runExclusively = pLimit(1);

  function runAndApply<Result>(
    task: (transaction: StorageTransaction, writes: Write[]) => Promise<Result>,
  ): Promise<Result> {
    return runExclusively(async () => {
      const writes: Write[] = [];
      const result = await storage.runTransaction((transaction) =>
        task(scopeTransaction(transaction, prefix, writes), writes),
      );
      state.setState(applyWrites(state.getState(), writes));
      return result;
    });
  }

  function reloadRecords(addresses: RecordAddress[]): void {
    void runAndApply(async (transaction, writes) => {
      for (const { collection, key } of addresses.filter((address) => address.collection.startsWith(prefix))) {
        const name = collection.slice(prefix.length);
        writes.push({ name, key, value: await transaction.get(name, key) });
      }
    });
  }

  async function loadCollections(names: readonly string[]): Promise<void> {
    if (names.length === 0) return;
    await runAndApply(async (transaction, writes) => {
      for (const name of names) {
        for (const [key, value] of Object.entries(await transaction.getAll(name))) writes.push({ name, key, value });
      }
    });
  }

  const unsubscribe = storage.subscribeToExternalWrites?.(reloadRecords);
  await loadCollections(Object.keys(emptyCollections).filter((name) => !deferredNames.includes(name)));

  return {
    state,
    deferredLoad: loadCollections(deferredNames),
    // The storage is untyped; `StoredSchema` holds because every write to this namespace goes through this store.
    runTransaction: (task) => runAndApply((transaction) => task(transaction as RecordTransaction<StoredSchema>)),
    close: () => unsubscribe?.(),
  };
}
