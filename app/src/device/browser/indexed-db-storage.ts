import { openDB, type DBSchema, type IDBPObjectStore } from 'idb';
import type { RecordAddress, Storage, StorageTransaction } from '../storage';

interface Schema extends DBSchema {
  records: { key: [string, string]; value: RecordAddress & { value: unknown } };
}

function wrapObjectStore(
  store: IDBPObjectStore<Schema, ['records'], 'records', 'readwrite'>,
  writtenAddresses: RecordAddress[],
): StorageTransaction {
  return {
    get: async (collection, key) => (await store.get([collection, key]))?.value,
    async getAll(collection) {
      // An array sorts after every string, so this range spans all keys of the collection.
      const records = await store.getAll(IDBKeyRange.bound([collection], [collection, []]));
      return Object.fromEntries(records.map((record) => [record.key, record.value]));
    },
    async put(collection, key, value) {
      writtenAddresses.push({ collection, key });
      await store.put({ collection, key, value });
    },
    async delete(collection, key) {
      writtenAddresses.push({ collection, key });
      await store.delete([collection, key]);
    },
  };
}

export async function openIndexedDbStorage(databaseName: string): Promise<Storage> {
  const database = await openDB<Schema>(databaseName, 1, {
    upgrade: (newDatabase) => newDatabase.createObjectStore('records', { keyPath: ['collection', 'key'] }),
  });
  const channel = new BroadcastChannel(databaseName);

  return {
    async runTransaction(task) {
      const transaction = database.transaction('records', 'readwrite', { durability: 'strict' });
      const writtenAddresses: RecordAddress[] = [];
      const taskResult = task(wrapObjectStore(transaction.store, writtenAddresses)).catch((error: unknown) => {
        if (!transaction.error) transaction.abort();
        throw error;
      });
      const [result] = await Promise.all([taskResult, transaction.done]);
      if (writtenAddresses.length > 0) channel.postMessage(writtenAddresses);
      return result;
    },

    subscribeToExternalWrites(listener) {
      const handleMessage = (event: MessageEvent<RecordAddress[]>): void => listener(event.data);
      channel.addEventListener('message', handleMessage);
      return () => channel.removeEventListener('message', handleMessage);
    },
  };
}
