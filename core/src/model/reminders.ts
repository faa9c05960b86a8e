import { addLocalDays, toLocalDate } from './local-date';
import { getPlanState, listOccurrences, type Plan } from './plan';
import type { Session } from './session';

/** For a plan without a time. */
export const DEFAULT_REMINDER_TIME = '09:00';
// iOS keeps 64 pending notifications, and the timers need three.
const MAX_REMINDER_COUNT = 50;
const HORIZON_DAYS = 365;

/** Returns the next plans that are not done, nearest first, each with its time in the zone of the device. */
export function listReminders(
  plans: readonly Plan[],
  sessions: readonly Session[],
  now: number,
): { plan: Plan; at: number }[] {
  const today = toLocalDate(now);
  const todaysSessions = sessions.filter((session) => session.localDate === today);
  return listOccurrences(plans, { firstDate: today, lastDate: addLocalDays(today, HORIZON_DAYS) })
    .filter((plan) => getPlanState(plan, todaysSessions, today) === 'planned')
    .map((plan) => ({ plan, at: Date.parse(`${plan.date}T${plan.time ?? DEFAULT_REMINDER_TIME}:00`) }))
    .filter(({ at }) => at > now)
    .sort((left, right) => left.at - right.at)
    .slice(0, MAX_REMINDER_COUNT);
}
