import pLimit from 'p-limit';
import type { Storage, StorageTransaction } from '../storage';

/** The part of expo-sqlite's `SQLiteDatabase` that the storage uses. */
interface SqlConnection {
  execAsync: (source: string) => Promise<void>;
  runAsync: (source: string, parameters: string[]) => Promise<unknown>;
  getAllAsync: <Row>(source: string, parameters: string[]) => Promise<Row[]>;
}

interface RecordRow {
  key: string;
  value: string;
}

export async function openSqlStorage(connection: SqlConnection): Promise<Storage> {
  await connection.execAsync(`
    pragma journal_mode = wal;
    pragma synchronous = full;
    create table if not exists records (
      collection text not null,
      key text not null,
      value text not null,
      primary key (collection, key)
    );
  `);

  const transaction: StorageTransaction = {
    async get(collection, key) {
      const [row] = await connection.getAllAsync<RecordRow>(
        'select key, value from records where collection = ? and key = ?',
        [collection, key],
      );
      return row && (JSON.parse(row.value) as unknown);
    },
    async getAll(collection) {
      const rows = await connection.getAllAsync<RecordRow>('select key, value from records where collection = ?', [
        collection,
      ]);
      return Object.fromEntries(rows.map((row) => [row.key, JSON.parse(row.value) as unknown]));
    },
    async put(collection, key, value) {
      await connection.runAsync('insert or replace into records values (?, ?, ?)', [
        collection,
        key,
        JSON.stringify(value),
      ]);
    },
    async delete(collection, key) {
      await connection.runAsync('delete from records where collection = ? and key = ?', [collection, key]);
    },
  };

  // All statements share one connection, so transactions must not overlap.
  const runExclusively = pLimit(1);
  return {
    runTransaction: (task) =>
      runExclusively(async () => {
        await connection.execAsync('begin immediate');
        try {
          const result = await task(transaction);
          await connection.execAsync('commit');
          return result;
        } catch (error) {
          await connection.execAsync('rollback');
          throw error;
        }
      }),
  };
}
