import { isExists } from 'date-fns/isExists';
import { isInRange } from '../model/fields';
import { toLocalDate, type LocalDate } from '../model/local-date';
import { tokenizeDate, type DateTokens } from './date-tokens';
import { HistoryFileError } from './errors';
import { findMonthMaps } from './month-names';
import type { Row } from './table';

const YEAR_RANGE = { min: 1970, max: 2099 };
const MAX_DAY = 31;
const VALID_TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d:[0-5]\d$/;

export interface ParsedDate {
  date: LocalDate;
  /** `HH:mm:ss` */
  time?: string;
}

interface DateCell extends DateTokens {
  location: { row: number; value: string };
}

type DateOrder = 'dayFirst' | 'monthFirst';

function createDate(year: number, month: number, day: number): LocalDate | undefined {
  const fullYear = year < 100 ? 2000 + year : year;
  const isValid = isInRange(fullYear, YEAR_RANGE) && isExists(fullYear, month - 1, day);
  return isValid ? toLocalDate(new Date(fullYear, month - 1, day)) : undefined;
}

function listDistinctCells(rows: Row[]): DateCell[] {
  const cellsByValue = new Map<string, DateCell>();
  for (const { start, end, rowNumber } of rows) {
    for (const value of [start, end]) {
      if (value === undefined || cellsByValue.has(value)) continue;
      cellsByValue.set(value, { ...tokenizeDate(value), location: { row: rowNumber, value } });
    }
  }
  return [...cellsByValue.values()];
}

function parseInBothOrders({ numbers }: DateCell): Partial<Record<DateOrder, LocalDate>> {
  if (numbers.length !== 3) return {};
  const [first = 0, second = 0, year = 0] = numbers;
  return { dayFirst: createDate(year, second, first), monthFirst: createDate(year, first, second) };
}

/** Returns undefined if no date is valid in only one order, or if such dates contradict each other. */
function detectDateOrder(cells: DateCell[]): DateOrder | undefined {
  const candidates = cells.map(parseInBothOrders);
  const isDayFirst = candidates.some(({ dayFirst, monthFirst }) => dayFirst && !monthFirst);
  const isMonthFirst = candidates.some(({ dayFirst, monthFirst }) => monthFirst && !dayFirst);
  if (isDayFirst === isMonthFirst) return undefined;
  return isDayFirst ? 'dayFirst' : 'monthFirst';
}

function parseNumericDate(cell: DateCell, order: DateOrder | undefined): LocalDate | undefined {
  const [first = 0, second = 0, third = 0] = cell.numbers;
  if (first > MAX_DAY) return isInRange(first, YEAR_RANGE) ? createDate(first, second, third) : undefined;
  const candidates = parseInBothOrders(cell);
  if (order) return candidates[order];
  // By convention, a date with dots has the day first.
  if (candidates.dayFirst === candidates.monthFirst || /^\d+\./.test(cell.location.value)) return candidates.dayFirst;
  throw new HistoryFileError('ambiguous_date_order', cell.location);
}

function findNamedMonth(cell: DateCell, monthMaps: Map<string, number>[]): number | undefined {
  // The last match is used, because a leading weekday can resemble a month: "mar. 12 août".
  const monthWord = cell.words.findLast((word) => monthMaps.some((monthMap) => monthMap.has(word))) ?? '';
  const months = monthMaps.flatMap((monthMap) => monthMap.get(monthWord) ?? []);
  if (new Set(months).size > 1) throw new HistoryFileError('ambiguous_month_name', cell.location);
  return months[0];
}

function parseNamedDate(cell: DateCell, monthMaps: Map<string, number>[]): LocalDate | undefined {
  if (cell.numbers.length !== 2) return undefined;
  const month = cell.numberedMonth ?? findNamedMonth(cell, monthMaps);
  if (month === undefined) return undefined;
  const [first = 0, second = 0] = cell.numbers;
  return isInRange(first, YEAR_RANGE) ? createDate(first, month, second) : createDate(second, month, first);
}

/** Parses all start and end cells together, since they share a language and an order. Invalid ones are omitted. */
export function parseDates(rows: Row[]): Map<string, ParsedDate> {
  const cells = listDistinctCells(rows);
  const order = detectDateOrder(cells);
  const monthMaps = findMonthMaps(new Set(cells.flatMap(({ words }) => words)));
  const datesByText = new Map<string, ParsedDate>();
  for (const cell of cells) {
    if (cell.time && !VALID_TIME_PATTERN.test(cell.time)) continue;
    const date = cell.numbers.length === 3 ? parseNumericDate(cell, order) : parseNamedDate(cell, monthMaps);
    if (date) datesByText.set(cell.location.value, { date, time: cell.time });
  }
  return datesByText;
}
