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
