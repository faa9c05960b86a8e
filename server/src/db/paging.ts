import { ApiError } from '@workout/core/api/errors';
import type { Page } from '@workout/core/api/route';
import { UuidSchema } from '@workout/core/model/fields';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import * as v from 'valibot';

export const PAGE_SIZE = 20;

/** The sort key of a paged row. */
export interface Position {
  id: string;
  time: Date;
}

export function createCursorError(): ApiError {
  return new ApiError('invalid_input', 'Invalid input: cursor', { cursor: 'Expected the `next` of a previous page' });
}

function encodeCursor({ time, id }: Position): string {
  return `${time.getTime()}_${id}`;
}

/** True for the rows that follow `cursor`, or for all rows without one. */
export function isPastCursor(time: SQLWrapper, id: SQLWrapper, order: 'asc' | 'desc', cursor: string | undefined): SQL {
  if (cursor === undefined) return sql`true`;
  const [, milliseconds, cursorId] = /^(\d{1,13})_(.+)$/.exec(cursor) ?? [];
  if (!v.is(UuidSchema, cursorId)) throw createCursorError();
  const cursorTime = new Date(Number(milliseconds)).toISOString();
  return sql`(${time}, ${id}) ${sql.raw(order === 'asc' ? '>' : '<')} (${cursorTime}::timestamptz, ${cursorId}::uuid)`;
}

/** @param rows The result of a query with a limit of `pageSize + 1`. */
export function createPage<Row extends Position, Item>(
  rows: Row[],
  toItem: (row: Row) => Item,
  pageSize = PAGE_SIZE,
): Page<Item> {
  const lastRow = rows.length > pageSize ? rows[pageSize - 1] : undefined;
  return { items: rows.slice(0, pageSize).map((row) => toItem(row)), next: lastRow ? encodeCursor(lastRow) : null };
}
