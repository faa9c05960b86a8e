import { join } from 'node:path';
import { upgradeDatabase } from '@workout/server/upgrade-database';
import pg from 'pg';

const INVALID_CATALOG_NAME = '3D000';

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

async function runStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 5000 });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Runs `statement` in the maintenance database of the server that `databaseUrl` names. */
export function runAdminStatement(databaseUrl: string, statement: string): Promise<void> {
  return runStatement(replaceDatabaseName(databaseUrl, 'postgres'), statement);
}

async function doesDatabaseExist(databaseUrl: string): Promise<boolean> {
  try {
    await runStatement(databaseUrl, 'select');
    return true;
  } catch (error) {
    if (error instanceof pg.DatabaseError && error.code === INVALID_CATALOG_NAME) return false;
    throw error;
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    if (await doesDatabaseExist(databaseUrl)) return;
    const name = pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
    // A server that was initialized in the C locale defaults to SQL_ASCII, which counts bytes as characters.
    await runAdminStatement(databaseUrl, `create database ${name} encoding 'UTF8' template template0`);
  } catch (error) {
    // A refused connection to several addresses is an AggregateError, which has only a code.
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(
      `Cannot use PostgreSQL: ${message || code}\n` +
        'Start it, and set DATABASE_URL (or put it in .env) to postgres://USER:PASSWORD@localhost:5432/workout_exercise',
      { cause: error },
    );
  }
}

/** Upgrades the database with the migrations of this checkout. */
export function prepareDatabase(databaseUrl: string): Promise<void> {
  return upgradeDatabase(databaseUrl, join(import.meta.dirname, '../server/migrations'));
}
