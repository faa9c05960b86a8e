import * as v from 'valibot';
import { createArraySchema, createIntegerSchema, SlugSchema, UuidSchema } from './fields';
import {
  addLocalDays,
  getWeekday,
  isInDateRange,
  listDates,
  LocalDateSchema,
  type DateRange,
  type LocalDate,
} from './local-date';
import { compareBy } from './order';
import { isCompleted, type Session } from './session';
import { WorkoutTitleSchema } from './workout';

const WeeklyRepeatSchema = v.object({
  /** The id of the first plan of the series, if a change has split it into several. */
  seriesId: v.optional(UuidSchema),
  /** 0 is Sunday. */
  weekdays: createArraySchema(createIntegerSchema({ min: 0, max: 6 }), { min: 1, max: 7 }),
  /** Null repeats for ever. */
  lastDate: v.nullable(LocalDateSchema),
  /** The days that were moved or removed one by one. */
  skippedDates: createArraySchema(LocalDateSchema, { min: 0, max: 10_000 }),
});

/** With `repeat`, a plan is a weekly series that starts on `date`. */
export const PlanSchema = v.object({
  workoutId: SlugSchema,
  /** Shown once the workout is deleted. */
  workoutTitle: WorkoutTitleSchema,
  date: LocalDateSchema,
  time: v.nullable(v.pipe(v.string(), v.isoTime('Expected a time as HH:mm'))),
  repeat: v.optional(WeeklyRepeatSchema),
});
export type Plan = v.InferOutput<typeof PlanSchema>;

export type PlanState = 'planned' | 'done' | 'missed';

function listPlanDates({ date: startDate, repeat }: Plan, range: DateRange): LocalDate[] {
  if (!repeat) return isInDateRange(startDate, range) ? [startDate] : [];
  const firstDate = startDate > range.firstDate ? startDate : range.firstDate;
  const lastDate = repeat.lastDate && repeat.lastDate < range.lastDate ? repeat.lastDate : range.lastDate;
  return listDates({ firstDate, lastDate }).filter(
    (date) => repeat.weekdays.includes(getWeekday(date)) && !repeat.skippedDates.includes(date),
  );
}

/**
 * Returns a copy of each plan for each of its days in `range`, with that day as `date`.
 * They are in chronological order; one without a time is the last of its day.
 */
export function listOccurrences<Source extends Plan>(plans: readonly Source[], range: DateRange): Source[] {
  return plans
    .flatMap((plan) => listPlanDates(plan, range).map((date) => ({ ...plan, date })))
    .sort(compareBy(({ date, time }) => `${date} ${time ?? '24:00'}`));
}

/** Returns `plan` without its day `date`, or null if nothing remains. */
export function removeOccurrence(plan: Plan, date: LocalDate): Plan | null {
  const { repeat } = plan;
  return repeat ? { ...plan, repeat: { ...repeat, skippedDates: [...repeat.skippedDates, date] } } : null;
}

/** Returns `plan` without its days from `date` on, or null if nothing remains. One without such days is returned as it is. */
export function truncatePlan(plan: Plan, date: LocalDate): Plan | null {
  const { repeat } = plan;
  if (plan.date >= date) return null;
  if (!repeat || (repeat.lastDate !== null && repeat.lastDate < date)) return plan;
  return { ...plan, repeat: { ...repeat, lastDate: addLocalDays(date, -1) } };
}

function fulfillsPlan(session: Session, occurrence: Plan): boolean {
  return session.localDate === occurrence.date && session.workoutId === occurrence.workoutId && isCompleted(session);
}

/** The state is computed, not stored, so that a session that syncs late turns missed into done. */
export function getPlanState(occurrence: Plan, sessions: readonly Session[], today: LocalDate): PlanState {
  if (sessions.some((session) => fulfillsPlan(session, occurrence))) return 'done';
  return occurrence.date < today ? 'missed' : 'planned';
}
