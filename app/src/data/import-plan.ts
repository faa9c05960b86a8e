import type { HistorySession } from '@workout/core/history/session-builder';
import { CUSTOM_NAME_RANGE, EMPTY_CUSTOM_EXERCISE, type CustomExercise } from '@workout/core/model/custom-exercise';
import { truncateCodePoints } from '@workout/core/model/fields';
import { countSets, isCompleted, type LoggedSet, type Session } from '@workout/core/model/session';
import { v5 as deriveUuid } from 'uuid';
import type { AccountRecords } from './records';

// Ids derive from the file's contents, so that a second import, on any device, addresses the same documents.
// Changing the namespace or the keys would make it add them again.
const ID_NAMESPACE = '6f1d3c52-8a47-4b0e-9d26-3e5c7b91a4f8';

export interface ImportPlan {
  sessions: Map<string, Session>;
  customExercises: Map<string, CustomExercise>;
  /** By the name in the file. */
  exerciseIds: Map<string, string>;
  /** The number of the file's sessions that the log already has. */
  duplicateCount: number;
}

interface PlanOptions {
  records: Pick<AccountRecords, 'session' | 'customExercise'>;
  /** The exercise ids that the member chose, by the name in the file. */
  corrections: ReadonlyMap<string, string>;
  defaultTitle: string;
}

function listStoredCorrections(sessions: AccountRecords['session']): [string, string][] {
  return Object.values(sessions)
    .sort((left, right) => ((left.importedAt ?? '') < (right.importedAt ?? '') ? -1 : 1))
    .flatMap(({ items }) => items)
    .flatMap(({ sourceName, exerciseId }): [string, string][] => (sourceName ? [[sourceName, exerciseId]] : []));
}

function planExercises(
  sessions: readonly HistorySession[],
  { records, corrections }: PlanOptions,
): Pick<ImportPlan, 'customExercises' | 'exerciseIds'> {
  const customExercises = new Map<string, CustomExercise>();
  const exerciseIds = new Map<string, string>();
  const loggedExerciseIds = new Set(
    Object.values(records.session).flatMap(({ items }) => items.map((item) => item.exerciseId)),
  );
  const ownIdsByName = new Map(
    Object.entries(records.customExercise)
      .filter(([, { isRetired }]) => !isRetired)
      .map(([id, { name }]) => [name.toLowerCase(), id]),
  );

  for (const { exerciseName, exerciseId, sets } of sessions.flatMap(({ items }) => items)) {
    if (exerciseIds.has(exerciseName)) continue;
    const knownId = corrections.get(exerciseName) ?? exerciseId ?? ownIdsByName.get(exerciseName.toLowerCase());
    const id = knownId ?? deriveUuid(`exercise/${exerciseName.toLowerCase()}`, ID_NAMESPACE);
    exerciseIds.set(exerciseName, id);
    // The member may have edited or retired the exercise of an earlier import.
    if (knownId || loggedExerciseIds.has(id)) continue;
    const name = truncateCodePoints(exerciseName, CUSTOM_NAME_RANGE.max);
    const isTimed = sets.some((set) => set.durationSec && !set.reps);
    customExercises.set(id, { ...EMPTY_CUSTOM_EXERCISE, name, measure: isTimed ? 'duration' : 'reps' });
  }
  return { customExercises, exerciseIds };
}

function toSession(
  source: HistorySession,
  exerciseIds: ReadonlyMap<string, string>,
  { corrections, defaultTitle }: PlanOptions,
): Session {
  // A file has wall-clock times, which are taken to be in the time zone of the device.
  const startTime = Date.parse(source.localStart ?? `${source.localDate}T12:00:00`);
  const endTime = source.localEnd ? Math.max(startTime, Date.parse(source.localEnd)) : startTime;
  return {
    workoutId: null,
    workoutTitle: source.title ?? defaultTitle,
    state: 'completed',
    isDiscarded: false,
    startedAt: new Date(startTime).toISOString(),
    endedAt: new Date(endTime).toISOString(),
    localDate: source.localDate,
    items: source.items.map(({ exerciseName, sets, notes }) => ({
      exerciseId: exerciseIds.get(exerciseName) ?? '',
      sourceName: corrections.has(exerciseName) ? truncateCodePoints(exerciseName, CUSTOM_NAME_RANGE.max) : undefined,
      sets,
      notes,
    })),
    notes: source.notes,
  };
}

/** Counts the sets of `session` whose values also occur in `other`. */
function countSharedSets(session: Session, other: Session | HistorySession): number {
  const getSetKey = ({ reps, durationSec, distanceMeters, weight }: LoggedSet): string =>
    [reps, durationSec, distanceMeters, weight?.value].join();
  const otherKeys = new Set(other.items.flatMap(({ sets }) => sets.map(getSetKey)));
  return session.items.flatMap(({ sets }) => sets).filter((set) => otherKeys.has(getSetKey(set))).length;
}

function deriveSessionId(
  source: HistorySession,
  storedSessions: AccountRecords['session'],
  usedIds: ReadonlySet<string>,
): string {
  // A spreadsheet drops the seconds when it saves a file.
  const start = source.localStart?.slice(0, 'YYYY-MM-DDTHH:mm'.length) ?? source.localDate;
  for (let occurrenceIndex = 0; ; occurrenceIndex += 1) {
    const id = deriveUuid(`session/${start}/${source.title?.toLowerCase() ?? ''}/${occurrenceIndex}`, ID_NAMESPACE);
    const stored = storedSessions[id];
    // A date alone does not identify a session.
    const isOtherSession = !source.localStart && stored && isCompleted(stored) && countSharedSets(stored, source) === 0;
    if (!usedIds.has(id) && !isOtherSession) return id;
  }
}

/** Returns what an import would write. A session in the log is replaced only by one with its sets and more. */
export function planImport(
  fileSessions: readonly HistorySession[],
  { records, corrections, defaultTitle }: PlanOptions,
): ImportPlan {
  // The reader has reported the rows of a session that is left without sets.
  const sources = fileSessions.filter(({ items }) => items.some(({ sets }) => sets.length > 0));
  const options = {
    records,
    defaultTitle,
    corrections: new Map([...listStoredCorrections(records.session), ...corrections]),
  };
  const { customExercises, exerciseIds } = planExercises(sources, options);
  const sessions = new Map<string, Session>();
  const usedIds = new Set<string>();
  for (const source of sources) {
    const session = toSession(source, exerciseIds, options);
    const id = deriveSessionId(source, records.session, usedIds);
    usedIds.add(id);
    const storedSession = records.session[id];
    if (!storedSession || !isCompleted(storedSession)) sessions.set(id, session);
    else if (
      countSets(session) > countSets(storedSession) &&
      countSharedSets(storedSession, session) === countSets(storedSession)
    )
      sessions.set(id, { ...session, importedAt: storedSession.importedAt });
  }
  return { sessions, customExercises, exerciseIds, duplicateCount: sources.length - sessions.size };
}
