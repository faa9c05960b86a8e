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

type SqlStatements = Omit<SqlConnection, 'execAsync'>;

/**
 * Runs statements one at a time, and none after a failure or after `close`. SQLite can roll a transaction back by
 * itself, for example on a full disk, and would then commit each later statement on its own.
 */
function openStatementQueue(connection: SqlConnection): SqlStatements & { close: () => Promise<void> } {
  let lastStatement: Promise<unknown> = Promise.resolve();
  let isClosed = false;

  function enqueueStatement<Result>(runStatement: () => Promise<Result>): Promise<Result> {
    if (isClosed) return Promise.reject(new Error('The transaction has ended'));
    const statement = lastStatement.then(runStatement);
    lastStatement = statement;
    return statement;
  }

  return {
    runAsync: (source, parameters) => enqueueStatement(() => connection.runAsync(source, parameters)),
    getAllAsync: (source, parameters) => enqueueStatement(() => connection.getAllAsync(source, parameters)),
    async close() {
      isClosed = true;
      await lastStatement;
    },
  };
}

function wrapStatements(statements: SqlStatements): StorageTransaction {
  return {
    async get(collection, key) {
      const [row] = await statements.getAllAsync<RecordRow>(
        'select key, value from records where collection = ? and key = ?',
        [collection, key],
      );
      return row && (JSON.parse(row.value) as unknown);
    },
    async getAll(collection) {
      const rows = await statements.getAllAsync<RecordRow>('select key, value from records where collection = ?', [
        collection,
      ]);
      return Object.fromEntries(rows.map((row) => [row.key, JSON.parse(row.value) as unknown]));
    },
    async put(collection, key, value) {
      await statements.runAsync('insert or replace into records values (?, ?, ?)', [
        collection,
        key,
        JSON.stringify(value),
      ]);
    },
    async delete(collection, key) {
      await statements.runAsync('delete from records where collection = ? and key = ?', [collection, key]);
    },
  };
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

  // All statements share one connection, so transactions must not overlap.
  const runExclusively = pLimit(1);
  return {
    runTransaction: (task) =>
      runExclusively(async () => {
        const statements = openStatementQueue(connection);
        try {
          await connection.execAsync('begin immediate');
          const result = await task(wrapStatements(statements)).finally(statements.close);
          await connection.execAsync('commit');
          return result;
        } catch (error) {
          // Fails if SQLite has already rolled back.
          await connection.execAsync('rollback').catch(() => undefined);
          throw error;
        }
      }),
  };
}
