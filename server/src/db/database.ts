import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import pg from 'pg';

export type Database = NodePgDatabase & { $client: pg.Pool };

/** A database or a transaction. */
export type Queryable = Pick<NodePgDatabase, 'select' | 'insert' | 'update' | 'delete' | 'execute'>;

export function connectDatabase(databaseUrl: string): Database {
  // JIT compilation costs more than it saves on queries of this size.
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    options: '-c jit=off',
    max: 12,
    connectionTimeoutMillis: 10_000,
  });
  // Without a listener, an idle connection that PostgreSQL closes would terminate the process.
  pool.on('error', (error) => console.error(`Idle database connection failed: ${error.message}`));
  // A connection that fails during a transaction rejects its query; the event also needs a listener.
  pool.on('connect', (client) => client.on('error', () => undefined));
  return drizzle(pool, { casing: 'snake_case' });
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
