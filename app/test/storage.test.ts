import 'fake-indexeddb/auto';
import { randomUUID } from 'node:crypto';
import * as fc from 'fast-check';
import { describe, expect, test, vi } from 'vitest';
import { openSqliteConnection } from '../../test/harness/sqlite';
import { openRecordStore } from '../src/data/record-store';
import { openIndexedDbStorage } from '../src/device/browser/indexed-db-storage';
import { openSqlStorage } from '../src/device/phone/sql-storage';

/** Each creates an empty database, and returns a function that opens it. */
const CREATE_DATABASE = {
  async IndexedDB() {
    const name = randomUUID();
    return () => openIndexedDbStorage(name);
  },
  async SQLite() {
    const connection = await openSqliteConnection();
    return () => openSqlStorage(connection);
  },
};

const putRecord = (storage, ...record) => storage.runTransaction((transaction) => transaction.put(...record));
const getRecords = (storage, collection) => storage.runTransaction((transaction) => transaction.getAll(collection));

function incrementCounter(storage) {
  return storage.runTransaction(async (transaction) =>
    transaction.put('local', 'count', ((await transaction.get('local', 'count')) ?? 0) + 1),
  );
}

function putAndFail(storage) {
  return storage.runTransaction(async (transaction) => {
    await transaction.put('local', 'count', 99);
    throw new Error('Planted failure');
  });
}

describe.each(Object.entries(CREATE_DATABASE))('%s', (_, createDatabase) => {
  const openEmptyStorage = async () => (await createDatabase())();

  test('a record survives reopening', async () => {
    const openStorage = await createDatabase();
    await putRecord(await openStorage(), 'session', 'a', { title: '胸 💪', sets: [null, 12.5] });
    expect(await getRecords(await openStorage(), 'session')).toEqual({ a: { title: '胸 💪', sets: [null, 12.5] } });
  });

  test('a missing record is undefined', async () => {
    const storage = await openEmptyStorage();
    expect(await storage.runTransaction((transaction) => transaction.get('session', 'a'))).toBeUndefined();
  });

  test('a failed transaction writes nothing', async () => {
    const storage = await openEmptyStorage();
    await expect(putAndFail(storage)).rejects.toThrow('Planted failure');
    expect(await getRecords(storage, 'local')).toEqual({});
  });

  test('a write is refused after its transaction has failed', async () => {
    const storage = await openEmptyStorage();
    const failedTransaction = await storage
      .runTransaction((transaction) => Promise.reject(new Error('Planted failure', { cause: transaction })))
      .catch((error) => error.cause);
    await expect(failedTransaction.put('local', 'count', 1)).rejects.toThrow();
    expect(await getRecords(storage, 'local')).toEqual({});
  });

  test('concurrent transactions lose no update', async () => {
    const storage = await openEmptyStorage();
    await Promise.all(Array.from({ length: 20 }, () => incrementCounter(storage)));
    expect(await getRecords(storage, 'local')).toEqual({ count: 20 });
  });

  test('any sequence of writes gives the same records as a plain object', async () => {
    const writes = fc.array(
      fc.tuple(
        fc.constantFrom('a', 'a/b', 'ab'),
        fc.constantFrom('', 'x', '\uffff', "'"),
        fc.option(fc.oneof(fc.nat(), fc.string(), fc.constantFrom(false, null)), { nil: undefined }),
      ),
    );
    await fc.assert(
      fc.asyncProperty(writes, async (records) => {
        const storage = await openEmptyStorage();
        const expected = { a: {}, 'a/b': {}, ab: {} };
        for (const [collection, key, value] of records) {
          expected[collection][key] = value;
          await storage.runTransaction((transaction) =>
            value === undefined ? transaction.delete(collection, key) : transaction.put(collection, key, value),
          );
        }
        for (const collection of Object.keys(expected))
          expect(await getRecords(storage, collection)).toEqual(expected[collection]);
      }),
      { numRuns: 40 },
    );
  });

  test('a record store does not show a failed write', async () => {
    const store = await openRecordStore(await openEmptyStorage(), 'member', { local: {} });
    await expect(putAndFail(store)).rejects.toThrow('Planted failure');
    expect(store.state.getState()).toEqual({ local: {} });
  });

  test('a record store loads only its own namespace', async () => {
    const storage = await openEmptyStorage();
    await incrementCounter(await openRecordStore(storage, 'first', { local: {} }));
    expect((await openRecordStore(storage, 'first', { local: {} })).state.getState()).toEqual({ local: { count: 1 } });
    expect((await openRecordStore(storage, 'second', { local: {} })).state.getState()).toEqual({ local: {} });
  });
});

test("two browser tabs keep and see each other's writes", async () => {
  const openStorage = await CREATE_DATABASE.IndexedDB();
  const openTab = async () => openRecordStore(await openStorage(), 'member', { local: {} });
  const tabs = [await openTab(), await openTab()];
  await Promise.all([...tabs, ...tabs].map(incrementCounter));
  await vi.waitFor(() => expect(tabs.map((tab) => tab.state.getState().local.count)).toEqual([4, 4]));
});

test('concurrent writes to a full SQLite database are refused together', async () => {
  const connection = await openSqliteConnection();
  const storage = await openSqlStorage(connection);
  connection.fillDisk();
  const result = storage.runTransaction((transaction) =>
    Promise.all([transaction.put('session', 'large', 'x'.repeat(5000)), transaction.put('session', 'small', 1)]),
  );
  await expect(result).rejects.toThrow('database or disk is full');
  expect(await getRecords(storage, 'session')).toEqual({});
});
