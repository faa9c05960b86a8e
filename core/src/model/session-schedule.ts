import { lightFormat } from 'date-fns/lightFormat';
import { addLocalDays, toLocalDate, type LocalDate } from './local-date';
import { getDurationMinutes, hasDuration, type Session } from './session';

export const SESSION_MINUTES_RANGE = { min: 1, max: 1440 };

/** When a session took place, as a member enters it. */
export interface SessionSchedule {
  /** The day on which the calendar shows the session. */
  date: LocalDate;
  /** `HH:mm` in the time zone of the device. */
  startTime: string;
  minutes?: number;
}

export function getSchedule(session: Session): SessionSchedule {
  return {
    date: session.localDate,
    startTime: lightFormat(new Date(session.startedAt), 'HH:mm'),
    minutes: hasDuration(session) ? getDurationMinutes(session) : undefined,
  };
}

/** A session belongs to the date on which it ended, so one that passes midnight starts on the day before `date`. */
export function toSessionTimes({
  date,
  startTime,
  minutes = 0,
}: SessionSchedule): Pick<Session, 'startedAt' | 'endedAt' | 'localDate'> {
  const durationMs = minutes * 60_000;
  const getStart = (startDate: LocalDate): number => Date.parse(`${startDate}T${startTime}:00`);
  const passesMidnight = toLocalDate(getStart(date) + durationMs) > date;
  const start = getStart(passesMidnight ? addLocalDays(date, -1) : date);
  return {
    startedAt: new Date(start).toISOString(),
    endedAt: new Date(start + durationMs).toISOString(),
    localDate: date,
  };
}

/** An unchanged schedule keeps the exact timestamps, which can have seconds and come from another time zone. */
export function rescheduleSession(session: Session, schedule: SessionSchedule): Session {
  const { date, startTime, minutes } = getSchedule(session);
  const isUnchanged = schedule.date === date && schedule.startTime === startTime && schedule.minutes === minutes;
  return isUnchanged ? session : { ...session, ...toSessionTimes(schedule) };
}
