import { secondsInDay } from 'date-fns/constants';
import type { Column } from './columns';
import type { NumberReader } from './numbers';
import type { Row } from './table';

const CLOCK_PATTERN = /^(?:(\d+):)?(\d+):([0-5]\d)$/;

// Strong writes a session's duration in the language of the device.
const UNIT_SPELLINGS = [
  'h|hrs?|hours?|std|t|u|godz|ч|小时|小時|時間|시간',
  'm|mins?|minutes?|мин|分钟|分鐘|分|분',
  's|secs?|seconds?|sek|с|秒钟|秒|초',
];
const UNITS_PATTERN = new RegExp(`^${UNIT_SPELLINGS.map((unit) => `(?:(\\d+) ?(?:${unit})\\.? ?)?`).join('')}$`, 'i');

/** Returns the seconds in a cell such as "1h 19m", "0:30:00" or "75.0": 0 if it is empty, NaN if it is invalid. */
export function readSeconds(row: Row, column: Column, readNumber: NumberReader): number {
  const text = row[column]?.replace(/\s+/g, ' ');
  if (text === undefined) return 0;
  const match = CLOCK_PATTERN.exec(text) ?? UNITS_PATTERN.exec(text);
  if (match) {
    const [, hours = 0, minutes = 0, seconds = 0] = match;
    return Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds);
  }
  const value = readNumber(row, column);
  // A spreadsheet stores "0:30:00" as a fraction of a day.
  return Math.round(value < 1 ? value * secondsInDay : value);
}
