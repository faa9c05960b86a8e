import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';

export type Database = NodePgDatabase & { $client: pg.Pool };

export function connectDatabase(databaseUrl: string): Database {
  // JIT compilation costs more than it saves on queries of this size.
  const pool = new pg.Pool({ connectionString: databaseUrl, options: '-c jit=off', connectionTimeoutMillis: 10_000 });
  // Without a listener, an idle connection that PostgreSQL closes would terminate the process.
  pool.on('error', (error) => console.error(`Idle database connection failed: ${error.message}`));
  return drizzle(pool, { casing: 'snake_case' });
}

/** Applies pending migrations. An advisory lock serializes processes that start together. */
export async function migrateDatabase(database: Database, migrationsDirectory: string): Promise<void> {
  const client = await database.$client.connect();
  try {
    await client.query(`select pg_advisory_lock(hashtext('migrations'))`);
    await migrate(drizzle(client), { migrationsFolder: migrationsDirectory });
  } finally {
    // Closing the connection releases the lock.
    client.release(true);
  }
}
