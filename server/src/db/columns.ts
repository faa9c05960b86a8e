import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { customType, timestamp } from 'drizzle-orm/pg-core';

/** Millisecond precision, so that a value survives a round trip through a JavaScript Date. */
export const TIMESTAMP_OPTIONS = { withTimezone: true, precision: 3 } as const;

/** Inlines `values`, which are constants of the model, because a constraint cannot have bind parameters. */
export function toTextArray(values: readonly string[]): SQL {
  return sql.raw(`array[${values.map((value) => `'${value}'`).join(', ')}]`);
}

export function isOneOf(column: SQLWrapper, values: readonly string[]): SQL {
  return sql`${column} = any(${toTextArray(values)})`;
}

export const CREATION_COLUMN = { createdAt: timestamp(TIMESTAMP_OPTIONS).notNull().defaultNow() };

/** Folded words, for `matchesWords`. PostgreSQL's own folding depends on the locale of the database. */
export const searchWords = customType<{ data: string }>({ dataType: () => 'tsvector' });
