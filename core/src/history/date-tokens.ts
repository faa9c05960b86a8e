import { secondsInDay } from 'date-fns/constants';
import { listDateWords } from './month-names';

const TIME_PATTERN = /t?(\d{1,2}):(\d\d)(?::(\d\d)(?:[.,]\d+)?)? ?(?:([ap])\.? ?m\.?)? ?(?:z|utc|[+-]\d\d:?\d\d)?$/;
/** Chinese, Japanese and Korean write AM (the first group) and PM before the time. */
const LEADING_MERIDIEM_PATTERN = /(?:(上午|午前|오전)|下午|午後|오후) ?([\d:]+)/;
/** Chinese, Japanese, Korean and Vietnamese number their months. */
const NUMBERED_MONTH_PATTERN = /(\d{1,2}) ?[月월]|\bth(?:g|áng)? ?(\d{1,2})/;
/** A spreadsheet's count of days, with the time as a fraction. */
const SERIAL_DATE_PATTERN = /^\d{5}(?:[.,]\d+)?$/;
const UNIX_EPOCH_SERIAL = 25_569;

export interface DateTokens {
  /** The digit groups of the date, without its time and `numberedMonth`. */
  numbers: number[];
  words: string[];
  numberedMonth?: number;
  /** `HH:mm:ss`, not validated. */
  time?: string;
}

function formatTime([, hourText, minutes, seconds = '00', meridiem]: RegExpExecArray): string {
  let hours = Number(hourText);
  if (meridiem === 'p' && hours < 12) hours += 12;
  if (meridiem === 'a' && hours === 12) hours = 0;
  return `${String(hours).padStart(2, '0')}:${minutes}:${seconds}`;
}

function formatSerialDate(serial: string): string {
  const epochSeconds = Math.round((Number(serial.replace(',', '.')) - UNIX_EPOCH_SERIAL) * secondsInDay);
  return new Date(epochSeconds * 1000).toISOString().replace('T00:00:00.000Z', '');
}

/** Splits a date with an optional time. A time zone is discarded, since history uses wall-clock time. */
export function tokenizeDate(text: string): DateTokens {
  const normalizedText = text
    .normalize('NFKC')
    .replace(SERIAL_DATE_PATTERN, formatSerialDate)
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(LEADING_MERIDIEM_PATTERN, (_match, am, time) => `${time} ${am ? 'am' : 'pm'}`);
  const timeMatch = TIME_PATTERN.exec(normalizedText);
  const dateText = normalizedText.slice(0, timeMatch?.index).replace(/^(\d{4})(\d\d)(\d\d)\b/, '$1-$2-$3');
  const monthMatch = NUMBERED_MONTH_PATTERN.exec(dateText);
  const remainingText = dateText.replace(NUMBERED_MONTH_PATTERN, ' ');
  return {
    numbers: (remainingText.match(/\d+/g) ?? []).map(Number),
    words: monthMatch ? [] : listDateWords(remainingText),
    numberedMonth: monthMatch ? Number(monthMatch[1] ?? monthMatch[2]) : undefined,
    time: timeMatch ? formatTime(timeMatch) : undefined,
  };
}
