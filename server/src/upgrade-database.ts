import { readSnapshot } from '@workout/catalog/snapshot';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import { connectDatabase, type Database } from './db/database';
import { loadCatalog } from './features/catalog/load-catalog';

/** In another encoding, SQL would count bytes as characters. */
async function assertUtf8Encoding(database: Database): Promise<void> {
  const { rows } = await database.$client.query<{ server_encoding: string }>('show server_encoding');
  const encoding = rows[0]?.server_encoding;
  if (encoding !== 'UTF8') throw new Error(`the encoding is ${encoding}, and must be UTF8`);
}

/** An advisory lock serializes processes that start together. */
async function applyMigrations(database: Database, migrationsDirectory: string): Promise<void> {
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

/** Applies pending migrations and loads the catalog. */
export async function upgradeDatabase(databaseUrl: string, migrationsDirectory: string): Promise<void> {
  const database = connectDatabase(databaseUrl);
  try {
    await assertUtf8Encoding(database);
    await applyMigrations(database, migrationsDirectory);
    await loadCatalog(database, readSnapshot());
  } finally {
    await database.$client.end();
  }
}
