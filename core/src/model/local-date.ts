import type { Day } from 'date-fns';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfWeek } from 'date-fns/startOfWeek';
import * as v from 'valibot';

/** A wall-clock date, `YYYY-MM-DD`. It has no time zone, and sorts chronologically as a string. */
export type LocalDate = string;

export const LocalDateSchema = v.pipe(
  v.string(),
  v.isoDate('Expected a date as YYYY-MM-DD'),
  v.check((text) => isValid(parseISO(text)), 'Expected a date that exists'),
);

/** Returns the date of `instant` in the time zone of the device. */
export function toLocalDate(instant: Date | number): LocalDate {
  return lightFormat(instant, 'yyyy-MM-dd');
}

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseISO(date), dayCount));
}

export function addLocalMonths(date: LocalDate, monthCount: number): LocalDate {
  return toLocalDate(addMonths(parseISO(date), monthCount));
}

export function getMonthStart(date: LocalDate): LocalDate {
  return `${date.slice(0, -2)}01`;
}

export function getWeekStart(date: LocalDate, firstWeekday: Day): LocalDate {
  return toLocalDate(startOfWeek(parseISO(date), { weekStartsOn: firstWeekday }));
}
