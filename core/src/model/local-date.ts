import type { Day } from 'date-fns';
import { addMonths } from 'date-fns/addMonths';
import { millisecondsInDay } from 'date-fns/constants';
import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import * as v from 'valibot';

/** A wall-clock date, `YYYY-MM-DD`. It has no time zone, and sorts chronologically as a string. */
export type LocalDate = string;

export const LocalDateSchema = v.pipe(
  v.string(),
  v.isoDate('Expected a date as YYYY-MM-DD'),
  v.check((text) => isValid(parseISO(text)), 'Expected a date that exists'),
);

/** Returns `text` if it is a date that a calendar can show, else `fallback`. */
export function parseCalendarDate(text: string | undefined, fallback: LocalDate): LocalDate {
  return v.is(LocalDateSchema, text) && text >= '1970' && text < '2100' ? text : fallback;
}

/** Returns the date of `instant` in the time zone of the device. */
export function toLocalDate(instant: Date | number): LocalDate {
  return lightFormat(instant, 'yyyy-MM-dd');
}

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  // A date without a time is parsed as UTC, in which all days have the same length.
  return new Date(Date.parse(date) + dayCount * millisecondsInDay).toISOString().slice(0, date.length);
}

export function addLocalMonths(date: LocalDate, monthCount: number): LocalDate {
  return toLocalDate(addMonths(parseISO(date), monthCount));
}

export function getMonthStart(date: LocalDate): LocalDate {
  return `${date.slice(0, -2)}01`;
}

/** 0 is Sunday. */
export function getWeekday(date: LocalDate): number {
  return new Date(date).getUTCDay();
}

/** Includes both `firstDate` and `lastDate`. */
export interface DateRange {
  firstDate: LocalDate;
  lastDate: LocalDate;
}

export function isInDateRange(date: LocalDate, { firstDate, lastDate }: DateRange): boolean {
  return date >= firstDate && date <= lastDate;
}

export function listDates({ firstDate, lastDate }: DateRange): LocalDate[] {
  const dayCount = (Date.parse(lastDate) - Date.parse(firstDate)) / millisecondsInDay + 1;
  return Array.from({ length: dayCount }, (_, offset) => addLocalDays(firstDate, offset));
}

export function getWeek(date: LocalDate, firstWeekday: Day): DateRange {
  const firstDate = addLocalDays(date, -((getWeekday(date) - firstWeekday + 7) % 7));
  return { firstDate, lastDate: addLocalDays(firstDate, 6) };
}
