import type { Column } from './columns';
import { HistoryFileError } from './errors';
import type { Row } from './table';

const NUMERIC_COLUMNS: Column[] = ['weight', 'reps', 'distance', 'setDuration', 'rpe'];
const DECIMAL_POINT_PATTERN = /^-?(\d*|[1-9]\d{0,2}([,'’\s]\d{3})+)(\.\d+)?(e[+-]?\d+)?$/i;
const DECIMAL_COMMA_PATTERN = /^-?(\d*|[1-9]\d{0,2}([.'’\s]\d{3})+)(,\d+)?(e[+-]?\d+)?$/i;

/** Returns the number in a cell: 0 if the cell is empty, NaN if it is invalid. */
export type NumberReader = (row: Row, column: Column) => number;

function parseWithDecimalPoint(text: string): number {
  return DECIMAL_POINT_PATTERN.test(text) ? Number(text.replace(/[,'’\s]/g, '')) : NaN;
}

function parseWithDecimalComma(text: string): number {
  return DECIMAL_COMMA_PATTERN.test(text) ? Number(text.replace(/[.'’\s]/g, '').replace(',', '.')) : NaN;
}

function hasExclusiveMatch(texts: Set<string>, pattern: RegExp, otherPattern: RegExp): boolean {
  return [...texts].some((text) => pattern.test(text) && !otherPattern.test(text));
}

/** The other numbers in `rows` determine whether a value such as "1,250" has decimals or a thousands separator. */
export function createNumberReader(rows: Row[]): NumberReader {
  const texts = new Set<string>();
  for (const row of rows) for (const column of NUMERIC_COLUMNS) texts.add(row[column] ?? '');
  const hasDecimalPoints = hasExclusiveMatch(texts, DECIMAL_POINT_PATTERN, DECIMAL_COMMA_PATTERN);
  const hasDecimalCommas = hasExclusiveMatch(texts, DECIMAL_COMMA_PATTERN, DECIMAL_POINT_PATTERN);
  const valuesByText = new Map<string, number>();

  function parseNumber(text: string, rowNumber: number): number {
    const pointValue = parseWithDecimalPoint(text);
    const commaValue = parseWithDecimalComma(text);
    if (Number.isNaN(pointValue)) return commaValue;
    if (Number.isNaN(commaValue) || pointValue === commaValue) return pointValue;
    if (hasDecimalPoints !== hasDecimalCommas) return hasDecimalPoints ? pointValue : commaValue;
    // All three apps write decimal points, so an unedited export is never ambiguous.
    if (!hasDecimalCommas && text.includes('.')) return pointValue;
    throw new HistoryFileError('ambiguous_number', { row: rowNumber, value: text });
  }

  return (row, column) => {
    const text = row[column];
    if (text === undefined) return 0;
    const value = valuesByText.get(text) ?? parseNumber(text.normalize('NFKC'), row.rowNumber);
    valuesByText.set(text, value);
    return value;
  };
}
