import { ApiError } from '@workout/core/api/errors';
import type { Page } from '@workout/core/api/route';
import { UuidSchema } from '@workout/core/model/fields';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import * as v from 'valibot';
import { defineParameter } from './prepared-statements';

export const PAGE_SIZE = 20;

/** The sort key of a paged row. */
export interface Position {
  id: string;
  time: Date;
}

export interface CursorValues {
  cursorTime: string;
  cursorId: string;
}

type SortOrder = 'asc' | 'desc';

const NIL_UUID = '00000000-0000-0000-0000-000000000000';

export function createCursorError(): ApiError {
  return new ApiError('invalid_input', 'Invalid input: cursor', { cursor: 'Expected the `next` of a previous page' });
}

export function encodeCursor({ time, id }: Position): string {
  return `${time.getTime()}_${id}`;
}

/** Without a cursor, returns a position before all rows. */
export function decodeCursor(cursor: string | undefined, order: SortOrder): CursorValues {
  if (cursor === undefined) return { cursorTime: order === 'asc' ? '-infinity' : 'infinity', cursorId: NIL_UUID };
  const [, milliseconds, cursorId] = /^(\d{1,13})_(.+)$/.exec(cursor) ?? [];
  if (!v.is(UuidSchema, cursorId)) throw createCursorError();
  return { cursorTime: new Date(Number(milliseconds)).toISOString(), cursorId };
}

function isPastPosition(time: SQLWrapper, id: SQLWrapper, order: SortOrder, position: SQL): SQL {
  return sql`(${time}, ${id}) ${sql.raw(order === 'asc' ? '>' : '<')} (${position})`;
}

/** True for the rows that follow `cursor`, or for all rows without one. */
export function isPastCursor(time: SQLWrapper, id: SQLWrapper, order: SortOrder, cursor: string | undefined): SQL {
  const { cursorTime, cursorId } = decodeCursor(cursor, order);
  return isPastPosition(time, id, order, sql`${cursorTime}::timestamptz, ${cursorId}::uuid`);
}

/** The same condition for a prepared statement, which is executed with the result of `decodeCursor`. */
export function isPastCursorParameter(time: SQLWrapper, id: SQLWrapper, order: SortOrder): SQL {
  const position = sql`${defineParameter('cursorTime', 'timestamptz')}, ${defineParameter('cursorId', 'uuid')}`;
  return isPastPosition(time, id, order, position);
}

/**
 * A `limit` clause whose value is hidden from the planner. If the planner expects no more rows than the limit, as for
 * an average author or cell, it reads and sorts all rows, which for a popular one are thousands.
 */
export function limitIndexScan(rowCount: number): SQL {
  return sql.raw(`limit (select ${rowCount})`);
}

/** Limits a query to the rows that `createPage` needs. */
export function limitToPage(pageSize = PAGE_SIZE): SQL {
  return limitIndexScan(pageSize + 1);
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
