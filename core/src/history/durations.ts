import type { Column } from './columns';
import type { NumberReader } from './numbers';
import type { Row } from './table';

const CLOCK_PATTERN = /^(?:(\d+):)?(\d+):([0-5]\d)$/;
const UNITS_PATTERN = /^(?:(\d+) ?(?:h|std\.?) ?)?(?:(\d+) ?(?:m|min\.?) ?)?(?:(\d+) ?(?:s|sec))?$/i;

/** Returns the seconds in a cell such as "1h 19m", "0:30:00" or "75.0": 0 if it is empty, NaN if it is invalid. */
export function readSeconds(row: Row, column: Column, readNumber: NumberReader): number {
  const text = (row[column] ?? '').replace(/\s+/g, ' ');
  const match = CLOCK_PATTERN.exec(text) ?? UNITS_PATTERN.exec(text);
  if (!match) return Math.round(readNumber(row, column));
  const [, hours = 0, minutes = 0, seconds = 0] = match;
  return Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds);
}
