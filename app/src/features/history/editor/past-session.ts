import { createActiveItem, type SessionTemplate } from '@workout/core/model/active-session';
import { listRecentAttempts } from '@workout/core/model/exercise-history';
import type { LocalDate } from '@workout/core/model/local-date';
import { getPrefill } from '@workout/core/model/prefill';
import type { Session, SessionItem } from '@workout/core/model/session';
import { toSessionTimes } from '@workout/core/model/session-schedule';
import { getOccurrenceIndex, type WorkoutItem } from '@workout/core/model/workout';
import { lightFormat } from 'date-fns/lightFormat';

const DEFAULT_MINUTES = 45;

/** Fills the sets of `target` as the player would. */
export function createPrefilledItem(
  target: WorkoutItem,
  workoutId: string | null,
  sessions: readonly Session[],
  occurrenceIndex = 0,
): SessionItem {
  const { exerciseId, isSupersetWithNext } = target;
  const [previousSets = []] = listRecentAttempts(sessions, workoutId, target, occurrenceIndex);
  const item = createActiveItem(target);
  return {
    exerciseId,
    isSupersetWithNext,
    sets: item.sets.map((_set, setIndex) => ({ kind: 'normal', ...getPrefill(item, setIndex, previousSets).values })),
  };
}

/** The session ends at the current time of day, so that one of today is not in the future. */
export function createPastSession(
  { id, title, items }: SessionTemplate,
  date: LocalDate,
  sessions: readonly Session[],
): Session {
  const startTime = lightFormat(Date.now() - DEFAULT_MINUTES * 60_000, 'HH:mm');
  return {
    workoutId: id,
    workoutTitle: title,
    state: 'completed',
    isDiscarded: false,
    ...toSessionTimes({ date, startTime, minutes: DEFAULT_MINUTES }),
    items: items.map((target, index) => createPrefilledItem(target, id, sessions, getOccurrenceIndex(items, index))),
  };
}
