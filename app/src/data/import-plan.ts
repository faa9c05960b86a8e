import type { HistorySession } from '@workout/core/history/session-builder';
import { CUSTOM_NAME_RANGE, EMPTY_CUSTOM_EXERCISE, type CustomExercise } from '@workout/core/model/custom-exercise';
import { truncateCodePoints } from '@workout/core/model/fields';
import { countSets, isCompleted, type Session } from '@workout/core/model/session';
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

function planExercises(
  sessions: readonly HistorySession[],
  { records, corrections }: PlanOptions,
): Pick<ImportPlan, 'customExercises' | 'exerciseIds'> {
  const customExercises = new Map<string, CustomExercise>();
  const exerciseIds = new Map<string, string>();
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
    // The member may have renamed the exercise of an earlier import.
    if (knownId || records.customExercise[id]?.isRetired === false) continue;
    const name = truncateCodePoints(exerciseName, CUSTOM_NAME_RANGE.max);
    const isTimed = sets.some((set) => set.durationSec && !set.reps);
    customExercises.set(id, { ...EMPTY_CUSTOM_EXERCISE, name, measure: isTimed ? 'duration' : 'reps' });
  }
  return { customExercises, exerciseIds };
}

function toSession(source: HistorySession, exerciseIds: ReadonlyMap<string, string>, defaultTitle: string): Session {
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
      sets,
      notes,
    })),
    notes: source.notes,
  };
}

/** Returns what importing `sources` would write. A session in the log is replaced only by one with more sets. */
export function planImport(sources: readonly HistorySession[], options: PlanOptions): ImportPlan {
  const { customExercises, exerciseIds } = planExercises(sources, options);
  const sessions = new Map<string, Session>();
  const countsByKey = new Map<string, number>();
  for (const source of sources) {
    // A spreadsheet drops the seconds when it saves a file.
    const key = `${source.localStart?.slice(0, 'YYYY-MM-DDTHH:mm'.length) ?? source.localDate}/${source.title?.toLowerCase() ?? ''}`;
    const occurrenceIndex = countsByKey.get(key) ?? 0;
    countsByKey.set(key, occurrenceIndex + 1);

    const id = deriveUuid(`session/${key}/${occurrenceIndex}`, ID_NAMESPACE);
    const session = toSession(source, exerciseIds, options.defaultTitle);
    const storedSession = options.records.session[id];
    if (!storedSession || !isCompleted(storedSession)) sessions.set(id, session);
    else if (countSets(session) > countSets(storedSession))
      sessions.set(id, { ...session, importedAt: storedSession.importedAt });
  }
  return { sessions, customExercises, exerciseIds, duplicateCount: sources.length - sessions.size };
}
