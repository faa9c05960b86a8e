import { millisecondsInWeek } from 'date-fns/constants';
import { addLocalDays, type LocalDate } from './local-date';
import { isCompleted, type Session } from './session';

/** Counts consecutive days with a completed session, back from `today`, or from yesterday if today has none. */
export function countStreakDays(sessions: readonly Session[], today: LocalDate): number {
  const trainedDates = new Set(sessions.filter(isCompleted).map((session) => session.localDate));
  const lastDate = trainedDates.has(today) ? today : addLocalDays(today, -1);
  let dayCount = 0;
  while (trainedDates.has(addLocalDays(lastDate, -dayCount))) dayCount += 1;
  return dayCount;
}

/** Counts consecutive weeks with at least `goal` sessions, back from this week, or from the last if this one has fewer. */
export function countGoalWeeks(sessions: readonly Session[], goal: number, weekStart: LocalDate): number {
  const sessionCounts = new Map<number, number>();
  for (const { localDate } of sessions.filter(isCompleted)) {
    const weeksAgo = Math.ceil((Date.parse(weekStart) - Date.parse(localDate)) / millisecondsInWeek);
    sessionCounts.set(weeksAgo, (sessionCounts.get(weeksAgo) ?? 0) + 1);
  }
  const meetsGoal = (weeksAgo: number): boolean => (sessionCounts.get(weeksAgo) ?? 0) >= goal;
  let pastWeekCount = 0;
  while (meetsGoal(pastWeekCount + 1)) pastWeekCount += 1;
  return pastWeekCount + Number(meetsGoal(0));
}
