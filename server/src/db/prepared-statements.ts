import { fillPlaceholders, sql, type SQL } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import type { Pool, PoolClient, QueryResultRow } from 'pg';

const dialect = new PgDialect({ casing: 'snake_case' });

/** The subquery hides the value from the planner, which would otherwise plan many statements anew for each value. */
export function defineParameter(
  name: string,
  type: 'text' | 'uuid' | 'uuid[]' | 'boolean' | 'float8' | 'timestamptz',
): SQL {
  return sql`(select ${sql.placeholder(name)}::${sql.raw(type)})`;
}

/**
 * For the most frequent queries, where building the SQL, planning it and Drizzle's row mapping each cost more than the
 * execution. `statement` takes its input from `defineParameter`; all other values in it are constants and are inlined.
 */
export function prepareStatement<Values extends object, Row extends QueryResultRow>(
  name: string,
  statement: SQL,
): (database: { $client: Pool | PoolClient }, values: Values) => Promise<Row[]> {
  const { sql: text, params } = dialect.sqlToQuery(sql`${statement}`.inlineParams());
  return async function executeStatement(database, valuesByName) {
    const values = fillPlaceholders(params, valuesByName as Record<string, unknown>);
    return (await database.$client.query<Row>({ name, text }, values)).rows;
  };
}
