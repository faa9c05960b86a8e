import type { HistoryItem, HistorySession } from '@workout/core/history/session-builder';
import { CUSTOM_NAME_RANGE, EMPTY_CUSTOM_EXERCISE, type CustomExercise } from '@workout/core/model/custom-exercise';
import { truncateCodePoints } from '@workout/core/model/fields';
import { compareBy } from '@workout/core/model/order';
import { countSets, isCompleted, type Session } from '@workout/core/model/session';
import { countSharedSets, createSessionIdResolver, deriveExerciseId, type ImportRecords } from './import-ids';
import type { AccountRecords } from '../records';

export interface ImportPlan {
  sessions: Map<string, Session>;
  customExercises: Map<string, CustomExercise>;
  /** By the name in the file. */
  exerciseIds: Map<string, string>;
  /** The number of the file's sessions that the log already has. */
  duplicateCount: number;
}

interface PlanOptions {
  records: ImportRecords;
  /** The exercise ids that the member chose, by the name in the file. */
  corrections: ReadonlyMap<string, string>;
  defaultTitle: string;
}

function listStoredCorrections(sessions: AccountRecords['session']): [string, string][] {
  return Object.values(sessions)
    .sort(compareBy(({ importedAt }) => importedAt ?? ''))
    .flatMap(({ items }) => items)
    .flatMap(({ sourceName, exerciseId }): [string, string][] => (sourceName ? [[sourceName, exerciseId]] : []));
}

function createExerciseIdResolver({ records, corrections }: PlanOptions): (item: HistoryItem) => string {
  const customIdsByName = new Map(
    Object.entries(records.customExercise)
      .filter(([, { isRetired }]) => !isRetired)
      .map(([id, { name }]) => [name.toLowerCase(), id]),
  );
  return function resolveExerciseId({ exerciseName, exerciseId, customExerciseId }) {
    const name = exerciseName.toLowerCase();
    const knownId = corrections.get(name) ?? exerciseId ?? customExerciseId ?? customIdsByName.get(name);
    if (knownId) return knownId;
    const derivedId = deriveExerciseId(name);
    customIdsByName.set(name, derivedId);
    return derivedId;
  };
}

function toCustomExercise({ exerciseName, primaryMuscle, sets }: HistoryItem): CustomExercise {
  return {
    ...EMPTY_CUSTOM_EXERCISE,
    name: truncateCodePoints(exerciseName, CUSTOM_NAME_RANGE.max),
    primaryMuscle: primaryMuscle ?? EMPTY_CUSTOM_EXERCISE.primaryMuscle,
    measure: sets.some((set) => set.durationSec && !set.reps) ? 'duration' : 'reps',
  };
}

function planExercises(
  sessions: readonly HistorySession[],
  resolveExerciseId: (item: HistoryItem) => string,
  { records, corrections }: PlanOptions,
): Pick<ImportPlan, 'customExercises' | 'exerciseIds'> {
  const customExercises = new Map<string, CustomExercise>();
  const exerciseIds = new Map<string, string>();
  const loggedExerciseIds = new Set(
    Object.values(records.session).flatMap(({ items }) => items.map((item) => item.exerciseId)),
  );

  for (const item of sessions.flatMap(({ items }) => items)) {
    const id = resolveExerciseId(item);
    exerciseIds.set(item.exerciseName, id);
    // The member may have edited or retired the exercise of an earlier import.
    const isStored = loggedExerciseIds.has(id) || records.customExercise[id]?.isRetired === false;
    const isMatched = item.exerciseId !== null || corrections.has(item.exerciseName.toLowerCase());
    if (!isMatched && !isStored && !customExercises.has(id)) customExercises.set(id, toCustomExercise(item));
  }
  return { customExercises, exerciseIds };
}

function toSession(
  source: HistorySession,
  resolveExerciseId: (item: HistoryItem) => string,
  { corrections, defaultTitle }: PlanOptions,
): Session {
  // The other apps write wall-clock times, which are taken to be in the time zone of the device.
  const startTime = Date.parse(source.localStart ?? `${source.localDate}T12:00:00`);
  const endTime = source.localEnd ? Math.max(startTime, Date.parse(source.localEnd)) : startTime;
  return {
    workoutId: source.origin?.workoutId ?? null,
    workoutTitle: source.title ?? defaultTitle,
    state: 'completed',
    isDiscarded: false,
    startedAt: source.origin?.startedAt ?? new Date(startTime).toISOString(),
    endedAt: source.origin?.endedAt ?? new Date(endTime).toISOString(),
    localDate: source.localDate,
    items: source.items.map((item, index) => ({
      exerciseId: resolveExerciseId(item),
      sourceName: corrections.has(item.exerciseName.toLowerCase())
        ? truncateCodePoints(item.exerciseName, CUSTOM_NAME_RANGE.max)
        : undefined,
      sets: item.sets,
      notes: item.notes,
      isSupersetWithNext:
        (item.supersetId !== undefined && item.supersetId === source.items[index + 1]?.supersetId) || undefined,
    })),
    notes: source.notes,
  };
}

/** Returns true if `session` is a later export of the imported `storedSession`, with all its sets and more. */
function extendsImport(session: Session, storedSession: Session): boolean {
  if (!storedSession.importedAt || storedSession.isEdited) return false;
  const storedSetCount = countSets(storedSession);
  return countSets(session) > storedSetCount && countSharedSets(storedSession, session) === storedSetCount;
}

/** Returns what an import would write. */
export function planImport(
  sources: readonly HistorySession[],
  { records, corrections, defaultTitle }: PlanOptions,
): ImportPlan {
  // This app's own export has ids, which earlier corrections of a name must not override.
  const storedCorrections = sources.some(({ origin }) => origin) ? [] : listStoredCorrections(records.session);
  const allCorrections = new Map([...storedCorrections, ...corrections].map(([name, id]) => [name.toLowerCase(), id]));
  const options = { records, defaultTitle, corrections: allCorrections };
  const resolveExerciseId = createExerciseIdResolver(options);
  const resolveSessionId = createSessionIdResolver(records);

  const sessions = new Map<string, Session>();
  for (const source of sources) {
    const session = toSession(source, resolveExerciseId, options);
    const id = resolveSessionId(source);
    const storedSession = records.session[id];
    if (!storedSession || !isCompleted(storedSession)) sessions.set(id, session);
    else if (extendsImport(session, storedSession))
      sessions.set(id, { ...session, importedAt: storedSession.importedAt });
  }
  return {
    sessions,
    ...planExercises(sources, resolveExerciseId, options),
    duplicateCount: sources.length - sessions.size,
  };
}
