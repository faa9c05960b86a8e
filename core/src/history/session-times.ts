import { SESSION_TIMEOUT_MS } from '../model/active-session';
import type { LocalDate } from '../model/local-date';
import type { ParsedDate } from './dates';

/** A longer session was left running by mistake. */
const MAX_SESSION_SECONDS = SESSION_TIMEOUT_MS / 1000;

export interface SessionTimes {
  /** Wall-clock time as `YYYY-MM-DDTHH:mm:ss`; null if the file has only dates. */
  localStart: string | null;
  /** Null if the duration is unknown. */
  localEnd: string | null;
  /** The date of the end, or of the start if the end is unknown. */
  localDate: LocalDate;
}

/** Treats wall-clock time as UTC, so that the result is independent of the device's time zone. */
function toEpochSeconds({ date, time = '00:00:00' }: ParsedDate): number {
  return Date.parse(`${date}T${time}Z`) / 1000;
}

export function getSecondsBetween(start: ParsedDate, end: ParsedDate): number {
  return toEpochSeconds(end) - toEpochSeconds(start);
}

export function createSessionTimes(start: ParsedDate, durationSec: number): SessionTimes {
  const localStart = start.time ? `${start.date}T${start.time}` : null;
  const isDurationKnown = durationSec > 0 && durationSec <= MAX_SESSION_SECONDS;
  if (!localStart || !isDurationKnown) return { localStart, localEnd: null, localDate: start.date };
  const localEnd = new Date((toEpochSeconds(start) + durationSec) * 1000).toISOString().replace('.000Z', '');
  return { localStart, localEnd, localDate: localEnd.slice(0, 'YYYY-MM-DD'.length) };
}
