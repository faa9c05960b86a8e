import { isInDateRange, type DateRange, type LocalDate } from '@workout/core/model/local-date';
import { getPlanState, listOccurrences, type Plan, type PlanState } from '@workout/core/model/plan';
import type { Session } from '@workout/core/model/session';
import { useToday } from '../../data/clock';
import { usePlans } from '../../data/plans';
import type { WithId } from '../../data/records';
import { useCompletedSessions } from '../../data/sessions';

interface CalendarDay {
  /** Oldest first. */
  sessions: WithId<Session>[];
  /** The plans that no session has fulfilled. A plan that is done appears as its session. */
  openPlans: WithId<Plan>[];
  /** One marker for the sessions, and one for the open plans. */
  states: PlanState[];
}

export interface CalendarSource {
  sessions: WithId<Session>[];
  plans: WithId<Plan>[];
  today: LocalDate;
}

export function useCalendarSource(): CalendarSource {
  return { sessions: useCompletedSessions(), plans: usePlans(), today: useToday() };
}

/** Omits the days that have no entry. */
export function groupByDate(
  { sessions, plans, today }: CalendarSource,
  range: DateRange,
): Record<LocalDate, CalendarDay> {
  const days: Record<LocalDate, CalendarDay> = {};
  function markDay(date: LocalDate, state: PlanState): CalendarDay {
    const day = (days[date] ??= { sessions: [], openPlans: [], states: [] });
    if (!day.states.includes(state)) day.states.push(state);
    return day;
  }

  for (const session of sessions)
    if (isInDateRange(session.localDate, range)) markDay(session.localDate, 'done').sessions.unshift(session);
  for (const plan of listOccurrences(plans, range)) {
    const state = getPlanState(plan, days[plan.date]?.sessions ?? [], today);
    if (state !== 'done') markDay(plan.date, state).openPlans.push(plan);
  }
  return days;
}
