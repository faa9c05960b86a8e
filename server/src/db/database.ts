import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { isTransientDatabaseError } from './database-errors';

export type Database = NodePgDatabase & { $client: pg.Pool };

/** A database or a transaction. */
export type Queryable = Pick<NodePgDatabase, 'select' | 'insert' | 'update' | 'delete' | 'execute'>;

const DRIZZLE_CONFIG = { casing: 'snake_case' } as const;

/** `statement_timeout` ends a slow query in PostgreSQL. `query_timeout` ends the wait for a frozen PostgreSQL. */
export const REQUEST_POOL_CONFIG = { max: 12, statement_timeout: 9000, query_timeout: 10_000 };

/** Each of two jobs holds up to two connections, and the runner two. A purge can take long, so there is no timeout. */
export const JOB_POOL_CONFIG = { max: 6 };

/** After a timeout, `client` may still be in a query or a transaction, so it is closed instead of reused. */
export async function releaseClientAfter<Result>(client: pg.PoolClient, queries: Promise<Result>): Promise<Result> {
  try {
    const result = await queries;
    client.release();
    return result;
  } catch (error) {
    client.release(isTransientDatabaseError(error));
    throw error;
  }
}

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
    return releaseClientAfter(client, database.transaction(callback, config));
  };
}

export function connectDatabase(databaseUrl: string, poolConfig?: pg.PoolConfig): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    // JIT compilation costs more than it saves on queries of this size.
    // With keepalives, each side notices a lost host, and PostgreSQL releases that host's locks.
    options: '-c jit=off -c tcp_keepalives_idle=30 -c tcp_keepalives_interval=5',
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    connectionTimeoutMillis: 10_000,
    // A new connection has to plan every statement again, which is worst at the start of a burst.
    idleTimeoutMillis: 600_000,
    ...poolConfig,
  });
  // Without these listeners, a connection that PostgreSQL closes would terminate the process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));
  return Object.assign(drizzle(pool, DRIZZLE_CONFIG), { transaction: createTransactionRunner(pool) });
}
