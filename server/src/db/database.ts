import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import pg from 'pg';

export type Database = NodePgDatabase & { $client: pg.Pool };

/** A database or a transaction. */
export type Queryable = Pick<NodePgDatabase, 'select' | 'insert' | 'update' | 'delete' | 'execute'>;

const DRIZZLE_CONFIG = { casing: 'snake_case' } as const;

/**
 * Replaces Drizzle 0.45's `transaction`, which never releases its connection if `begin` fails.
 * Restarts of PostgreSQL under load would exhaust the pool.
 */
function createTransactionRunner(pool: pg.Pool): Database['transaction'] {
  const databasesByClient = new WeakMap<pg.PoolClient, NodePgDatabase>();
  return async function runTransaction(callback, config) {
    const client = await pool.connect();
    const database = databasesByClient.get(client) ?? drizzle(client, DRIZZLE_CONFIG);
    databasesByClient.set(client, database);
    return database.transaction(callback, config).finally(() => client.release());
  };
}

export function connectDatabase(databaseUrl: string): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    // JIT compilation costs more than it saves on queries of this size.
    // With keepalives, each side notices a lost host, and PostgreSQL releases that host's locks.
    options: '-c jit=off -c tcp_keepalives_idle=30 -c tcp_keepalives_interval=5',
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    max: 12,
    connectionTimeoutMillis: 10_000,
  });
  // Without these listeners, a connection that PostgreSQL closes would terminate the process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));
  return Object.assign(drizzle(pool, DRIZZLE_CONFIG), { transaction: createTransactionRunner(pool) });
}

/** Rejects if the database is unreachable, or has an encoding in which SQL counts bytes as characters. */
export async function checkDatabase(database: Database): Promise<void> {
  const { rows } = await database.$client.query<{ server_encoding: string }>('show server_encoding');
  const encoding = rows[0]?.server_encoding;
  if (encoding !== 'UTF8') throw new Error(`the encoding is ${encoding}, and must be UTF8`);
}

/** Applies pending migrations. An advisory lock serializes processes that start together. */
export async function migrateDatabase(database: Database, migrationsDirectory: string): Promise<void> {
  const client = await database.$client.connect();
  try {
    await client.query(`select pg_advisory_lock(hashtext('migrations'))`);
    await migrate(drizzle(client), { migrationsFolder: migrationsDirectory });
    await runMigrations({ pgPool: database.$client });
  } finally {
    // Closing the connection releases the lock.
    client.release(true);
  }
}
