// Ids derive from the file's contents, so that a second import, on any device, addresses the same documents.
// Changing the namespace or the keys would make it add them again.
import { getDocumentKey } from '@workout/core/api/sync';
import type { HistorySession } from '@workout/core/history/session-builder';
import { countSets, isCompleted, type LoggedSet, type Session } from '@workout/core/model/session';
import { v5 as deriveUuid } from 'uuid';
import { listWithIds, type StoredAccountRecords, type WithId } from '../records';

export type ImportRecords = Pick<StoredAccountRecords, 'session' | 'customExercise' | 'version' | 'outbox'>;

const ID_NAMESPACE = '6f1d3c52-8a47-4b0e-9d26-3e5c7b91a4f8';

export function deriveExerciseId(lowerCaseName: string): string {
  return deriveUuid(`exercise/${lowerCaseName}`, ID_NAMESPACE);
}

function listSetKeys({ items }: { items: readonly { sets: readonly LoggedSet[] }[] }): string[] {
  return items.flatMap(({ sets }) =>
    sets.map(({ reps, durationSec, distanceMeters, weight }) =>
      [reps, durationSec, distanceMeters, weight?.value].join(),
    ),
  );
}

/** Counts the sets of `session` whose values also occur in `other`. */
export function countSharedSets(session: Session, other: Session | HistorySession): number {
  const otherKeys = new Set(listSetKeys(other));
  return listSetKeys(session).filter((key) => otherKeys.has(key)).length;
}

function getSessionKey(source: HistorySession): string {
  // The id of a deleted session is a tombstone, so an import that restores the session needs another.
  if (source.origin) return source.origin.sessionId;
  // A spreadsheet drops the seconds when it saves a file. A date alone does not identify a session.
  const start =
    source.localStart?.slice(0, 'YYYY-MM-DDTHH:mm'.length) ?? `${source.localDate}/${listSetKeys(source)[0]}`;
  return `${start}/${source.title?.toLowerCase() ?? ''}`;
}

/** Returns true if `stored`, a session of the same date, is `source` although its id can differ. */
function isSameSession(stored: Session, source: HistorySession): boolean {
  if (source.origin) return stored.startedAt === source.origin.startedAt && stored.workoutTitle === source.title;
  const haveOnlyDates = !source.localStart && stored.importedAt !== undefined && stored.startedAt === stored.endedAt;
  return haveOnlyDates && 2 * countSharedSets(stored, source) >= countSets(stored);
}

/** Returns a function that gives each session of a file its id: a stored one if the log has it, else a new one. */
export function createSessionIdResolver(records: ImportRecords): (source: HistorySession) => string {
  const usedIds = new Set<string>();
  const sessionsByDate: Record<string, WithId<Session>[]> = {};
  for (const session of listWithIds(records.session).filter(isCompleted))
    (sessionsByDate[session.localDate] ??= []).push(session);

  function hasTombstone(id: string): boolean {
    const key = getDocumentKey({ kind: 'session', id });
    return !records.session[id] && (key in records.version || key in records.outbox);
  }

  function findId(source: HistorySession): string {
    const fileId = source.origin && !usedIds.has(source.origin.sessionId) ? source.origin.sessionId : undefined;
    if (fileId && records.session[fileId]) return fileId;
    const sameSession = sessionsByDate[source.localDate]?.find(
      (stored) => !usedIds.has(stored.id) && isSameSession(stored, source),
    );
    if (sameSession) return sameSession.id;
    if (fileId && !hasTombstone(fileId)) return fileId;
    for (let occurrenceIndex = 0; ; occurrenceIndex += 1) {
      const id = deriveUuid(`session/${getSessionKey(source)}/${occurrenceIndex}`, ID_NAMESPACE);
      if (!usedIds.has(id)) return id;
    }
  }

  return function resolveSessionId(source) {
    const id = findId(source);
    usedIds.add(id);
    return id;
  };
}
