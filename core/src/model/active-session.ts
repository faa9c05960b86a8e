import { toLocalDate, type LocalDate } from './local-date';
import type { LoggedSet, Session, SetValues } from './session';
import { listSupersetIndexes } from './superset';
import type { WorkoutItem } from './workout';

export const SESSION_TIMEOUT_MS = 6 * 60 * 60 * 1000;
const FORGOTTEN_FINISH_MS = 2 * 60 * 60 * 1000;

export interface SetPosition {
  itemIndex: number;
  setIndex: number;
}

export interface ActiveItem {
  target: WorkoutItem;
  /** One entry per planned set; null until that set is logged. */
  sets: (LoggedSet | null)[];
  /** The number of sets before any was added or removed. */
  initialSetCount?: number;
  /** What the member has changed in the sets that are not logged yet, by set index. */
  enteredValues?: Record<number, SetValues>;
  /** Undefined unless the member has changed the note in this session. */
  notes?: string;
}

export interface SetTimer {
  kind: 'set';
  position: SetPosition;
  values: SetValues & { durationSec: number };
  sideCount: 1 | 2;
  startedAt: number;
}

/** A session in progress. All times are milliseconds since the epoch, so timers survive a restart. */
export interface ActiveSession {
  id: string;
  workoutId: string | null;
  workoutTitle: string;
  startedAt: number;
  /** When and on which local date the latest set was logged; initially the start. */
  lastActivity: { at: number; localDate: LocalDate };
  items: ActiveItem[];
  currentItemIndex: number;
  timer: SetTimer | { kind: 'rest'; endsAt: number } | null;
  /** True once an exercise or a set has been added, removed, swapped or linked. */
  hasChanges: boolean;
  /** Shows whether the workout has been edited since the start. */
  workoutUpdatedAt?: string;
}

/** What a session starts from. `id` is null for a free session, which has no workout. */
export interface SessionTemplate {
  id: string | null;
  title: string;
  items: readonly WorkoutItem[];
  updatedAt?: string;
}

export function createActiveItem(target: WorkoutItem): ActiveItem {
  return { target, initialSetCount: target.sets, sets: Array.from({ length: target.sets }, () => null) };
}

export function startSession(id: string, workout: SessionTemplate, now: number): ActiveSession {
  return {
    id,
    workoutId: workout.id,
    workoutTitle: workout.title,
    startedAt: now,
    lastActivity: { at: now, localDate: toLocalDate(now) },
    items: workout.items.map(createActiveItem),
    currentItemIndex: 0,
    timer: null,
    hasChanges: false,
    workoutUpdatedAt: workout.updatedAt,
  };
}

export function getLoggedSets(item: ActiveItem): LoggedSet[] {
  return item.sets.filter((set) => set !== null);
}

export function countLoggedSets(session: ActiveSession): number {
  return session.items.flatMap(getLoggedSets).length;
}

export function countRemainingSets(session: ActiveSession): number {
  return session.items.flatMap((item) => item.sets).length - countLoggedSets(session);
}

export function listTargets(session: ActiveSession): WorkoutItem[] {
  return session.items.map((item) => item.target);
}

function listCurrentSuperset(session: ActiveSession): number[] {
  return listSupersetIndexes(listTargets(session), session.currentItemIndex);
}

/**
 * Returns the first set that is not logged in the current item or its superset, else in a later item.
 * Skipped items are not revisited.
 *
 * @param startIndex The item at which the rotation through a superset starts.
 */
export function findNextSet(session: ActiveSession, startIndex = session.currentItemIndex): SetPosition | undefined {
  const supersetIndexes = listCurrentSuperset(session);
  const itemIndexes = [
    ...supersetIndexes.filter((index) => index >= startIndex),
    ...supersetIndexes,
    ...[...session.items.keys()].slice(session.currentItemIndex),
  ];
  return itemIndexes
    .map((itemIndex) => ({ itemIndex, setIndex: session.items[itemIndex]?.sets.indexOf(null) ?? -1 }))
    .find(({ setIndex }) => setIndex !== -1);
}

function getSet(session: ActiveSession, position: SetPosition): LoggedSet | null | undefined {
  return session.items[position.itemIndex]?.sets[position.setIndex];
}

function updateItem(
  session: ActiveSession,
  itemIndex: number,
  getChanges: (item: ActiveItem) => Partial<ActiveItem>,
): ActiveSession {
  return {
    ...session,
    items: session.items.map((item, index) => (index === itemIndex ? { ...item, ...getChanges(item) } : item)),
  };
}

function replaceSet(session: ActiveSession, position: SetPosition, replacement: LoggedSet | null): ActiveSession {
  return updateItem(session, position.itemIndex, ({ sets }) => ({
    sets: sets.map((set, setIndex) => (setIndex === position.setIndex ? replacement : set)),
  }));
}

function isTimedAt({ timer }: ActiveSession, { itemIndex, setIndex }: SetPosition): boolean {
  return timer?.kind === 'set' && timer.position.itemIndex === itemIndex && timer.position.setIndex === setIndex;
}

/** Returns the timer of a timed set that runs elsewhere than at `position`. */
function findOtherSetTimer(session: ActiveSession, position: SetPosition): SetTimer | null {
  return session.timer?.kind === 'set' && !isTimedAt(session, position) ? session.timer : null;
}

/** Logs a set, moves to the item of the next set and starts the rest. A set that is already logged is kept. */
export function logSet(session: ActiveSession, position: SetPosition, values: SetValues, now: number): ActiveSession {
  const item = session.items[position.itemIndex];
  if (!item || getSet(session, position) !== null) return session;

  const loggedSession: ActiveSession = {
    ...replaceSet(session, position, {
      ...values,
      kind: values.kind ?? 'normal',
      loggedAt: new Date(now).toISOString(),
    }),
    lastActivity: { at: now, localDate: toLocalDate(now) },
    currentItemIndex: position.itemIndex,
    timer: findOtherSetTimer(session, position),
  };
  const nextSet = findNextSet(loggedSession, position.itemIndex + 1);
  if (!nextSet || loggedSession.timer) return loggedSession;

  const isSameRound =
    nextSet.itemIndex > position.itemIndex && listCurrentSuperset(loggedSession).includes(nextSet.itemIndex);
  const restSec = isSameRound ? 0 : item.target.restSec;
  return {
    ...loggedSession,
    currentItemIndex: nextSet.itemIndex,
    timer: restSec > 0 ? { kind: 'rest', endsAt: now + restSec * 1000 } : null,
  };
}

/** Changes the given fields of a set. A running timed set keeps its duration. */
export function editSet(session: ActiveSession, position: SetPosition, changes: SetValues): ActiveSession {
  const { timer } = session;
  if (timer?.kind === 'set' && isTimedAt(session, position))
    return {
      ...session,
      timer: { ...timer, values: { ...timer.values, ...changes, durationSec: timer.values.durationSec } },
    };
  const set = getSet(session, position);
  if (set) return replaceSet(session, position, { ...set, ...changes });
  return updateItem(session, position.itemIndex, ({ enteredValues }) => ({
    enteredValues: { ...enteredValues, [position.setIndex]: { ...enteredValues?.[position.setIndex], ...changes } },
  }));
}

/** Opens a logged set again, with its values. */
export function undoSet(session: ActiveSession, position: SetPosition): ActiveSession {
  const { kind, reps, durationSec, weight, rpe } = getSet(session, position) ?? {};
  const reopenedSession = { ...replaceSet(session, position, null), timer: findOtherSetTimer(session, position) };
  return kind ? editSet(reopenedSession, position, { kind, reps, durationSec, weight, rpe }) : reopenedSession;
}

export function setItemNotes(session: ActiveSession, itemIndex: number, notes: string): ActiveSession {
  return updateItem(session, itemIndex, () => ({ notes }));
}

/** Shows the item at `itemIndex`. A rest keeps running; a timed set is cancelled. */
export function selectItem(session: ActiveSession, itemIndex: number): ActiveSession {
  if (!session.items[itemIndex]) return session;
  return { ...session, currentItemIndex: itemIndex, timer: session.timer?.kind === 'rest' ? session.timer : null };
}

export function hasTimedOut(session: ActiveSession, now: number): boolean {
  return now - session.startedAt > SESSION_TIMEOUT_MS;
}

export type SessionOutcome = 'finished' | 'discarded' | 'timed_out';

/** Returns the record of `session`. One that timed out, or was finished hours late, ends at its last set. */
export function endSession(session: ActiveSession, outcome: SessionOutcome, now: number): Session {
  const isLate = countLoggedSets(session) > 0 && now - session.lastActivity.at > FORGOTTEN_FINISH_MS;
  const end = outcome === 'timed_out' || isLate ? session.lastActivity : { at: now, localDate: toLocalDate(now) };
  return {
    workoutId: session.workoutId,
    workoutTitle: session.workoutTitle,
    state: outcome === 'finished' ? 'completed' : 'abandoned',
    isDiscarded: outcome === 'discarded',
    startedAt: new Date(session.startedAt).toISOString(),
    // The device clock can be set back during a session.
    endedAt: new Date(Math.max(end.at, session.startedAt)).toISOString(),
    localDate: end.localDate,
    items: session.items.map((item) => ({
      exerciseId: item.target.exerciseId,
      sets: getLoggedSets(item),
      notes: item.notes,
      isSupersetWithNext: item.target.isSupersetWithNext,
    })),
  };
}
