import * as v from 'valibot';
import { MUSCLES, type Muscle } from '../model/exercise';
import { truncateCodePoints, UuidSchema } from '../model/fields';
import { compareBy } from '../model/order';
import { LOG_LIMITS, type LoggedSet } from '../model/session';
import { splitWords } from '../model/words';
import { WORKOUT_LIMITS } from '../model/workout';
import type { ParsedDate } from './dates';
import { readSeconds } from './durations';
import { RowError, type HistoryProblem } from './errors';
import type { ExerciseMatcher } from './exercise-matcher';
import type { NumberReader } from './numbers';
import { SessionOriginSchema, type SessionOrigin } from './session-origin';
import { createSessionTimes, getSecondsBetween, type SessionTimes } from './session-times';
import type { Row } from './table';

export interface HistoryItem {
  /** As spelled in the file. */
  exerciseName: string;
  /** Null if the catalog has no match. */
  exerciseId: string | null;
  /** Only this app's own export has it. */
  customExerciseId?: string;
  primaryMuscle?: Muscle;
  supersetId?: string;
  sets: LoggedSet[];
  notes?: string;
}

export interface HistorySession extends SessionTimes {
  title: string | null;
  items: HistoryItem[];
  notes?: string;
  origin?: SessionOrigin;
}

/** Another app's session without sets is no training. This app's own is kept, so that an export reads back unchanged. */
function hasOnlyNotes({ items, origin }: HistorySession): boolean {
  return !origin && items.every(({ sets }) => sets.length === 0);
}

/** Groups rows into sessions and items within `LOG_LIMITS`. */
export class SessionBuilder {
  /** The problems of rows that were still read. */
  private readonly warnings: HistoryProblem[] = [];
  private readonly sessionsByKey = new Map<string, HistorySession>();
  private readonly noteRows: { session: HistorySession; rowNumber: number }[] = [];
  private readonly catalogIdsByKey = new Map<string, string | null>();
  private readonly keysByItem = new Map<HistoryItem, string>();
  private readonly orderBySet = new Map<LoggedSet, number>();
  private readonly keysByTitle = new Map<string, string>();
  private readonly lastNoteByOwner = new Map<object, string>();
  private readonly truncatedNoteOwners = new Set<object>();

  constructor(
    private readonly datesByText: Map<string, ParsedDate>,
    private readonly readNumber: NumberReader,
    private readonly matchExercise: ExerciseMatcher,
  ) {}

  /** Adds the notes of `row`, and `set` if the row has one. Throws a `RowError` if the row cannot be added. */
  addRow(row: Row, set?: LoggedSet): void {
    const session = this.getOrCreateSession(row);
    if (row.sessionId) this.readOrigin(session, row);
    this.appendNote(session, row.sessionNotes, row);
    if (!set) this.noteRows.push({ session, rowNumber: row.rowNumber });
    if (!row.exercise) return;

    const item = this.getOrCreateItem(session, row.exercise, row);
    if (set) {
      if (item.sets.length >= LOG_LIMITS.sets.max) throw new RowError('too_many_sets');
      item.sets.push(set);
      this.orderBySet.set(set, Number(row.setType));
      this.appendNote(set, row.setNotes, row);
    }
    this.appendNote(item, row.exerciseNotes, row);
  }

  /** Returns the sessions, oldest first. */
  listSessions(): HistorySession[] {
    for (const item of this.keysByItem.keys()) this.sortSets(item.sets);
    return [...this.sessionsByKey]
      .sort(compareBy(([key]) => key))
      .map(([, session]) => session)
      .filter((session) => !hasOnlyNotes(session));
  }

  listProblems(): HistoryProblem[] {
    const skippedRows = this.noteRows.filter(({ session }) => hasOnlyNotes(session));
    return this.warnings.concat(skippedRows.map(({ rowNumber }) => ({ row: rowNumber, cause: 'empty_set' })));
  }

  /** Some of Strong's exports shuffle an exercise's rows. A letter or a repeated number leaves only the row order. */
  private sortSets(sets: LoggedSet[]): void {
    const getOrder = (set: LoggedSet): number => this.orderBySet.get(set) ?? NaN;
    const distinctOrders = new Set(sets.map(getOrder).filter(Number.isInteger));
    if (distinctOrders.size === sets.length) sets.sort((left, right) => getOrder(left) - getOrder(right));
  }

  private getTitleKey(title: string): string {
    const key = this.keysByTitle.get(title) ?? splitWords(title).join('|');
    this.keysByTitle.set(title, key);
    return key;
  }

  private getOrCreateSession(row: Row): HistorySession {
    const start = this.datesByText.get(row.start ?? '');
    if (!start) throw new RowError('invalid_date');
    const key = [start.date, start.time, row.sessionNumber, this.getTitleKey(row.title ?? '')].join('|');
    const existingSession = this.sessionsByKey.get(key);
    if (existingSession) return existingSession;

    const durationSec = this.readSessionSeconds(row, start);
    if (Number.isNaN(durationSec) || durationSec < 0) {
      this.warnings.push({ row: row.rowNumber, cause: 'invalid_session_end' });
    }
    const title = row.title ? this.truncateText(row.title, WORKOUT_LIMITS.title.max, row) : null;
    const session: HistorySession = { title, ...createSessionTimes(start, durationSec), items: [] };
    this.sessionsByKey.set(key, session);
    return session;
  }

  private readSessionSeconds(row: Row, start: ParsedDate): number {
    if (!row.end) return readSeconds(row, 'sessionDuration', this.readNumber);
    const end = this.datesByText.get(row.end);
    return end ? getSecondsBetween(start, end) : NaN;
  }

  private readOrigin(session: HistorySession, row: Row): void {
    const result = v.safeParse(SessionOriginSchema, row);
    if (result.success) session.origin = result.output;
    else this.warnings.push({ row: row.rowNumber, cause: 'invalid_session_end' });
  }

  private getOrCreateItem({ items }: HistorySession, exerciseName: string, row: Row): HistoryItem {
    const key = `${row.itemNumber}|${exerciseName.toLowerCase()}`;
    const existingItem = items.findLast((item) => this.keysByItem.get(item) === key);
    if (existingItem) return existingItem;
    if (items.length >= LOG_LIMITS.items.max) throw new RowError('too_many_exercises');

    const item: HistoryItem = { exerciseName, exerciseId: null, sets: [] };
    if (row.exerciseId && v.is(UuidSchema, row.exerciseId)) item.customExerciseId = row.exerciseId.toLowerCase();
    else item.exerciseId = this.findCatalogId(exerciseName, row.exerciseId?.toLowerCase());
    if (!item.exerciseId) item.primaryMuscle = MUSCLES.find((muscle) => muscle === row.category?.toLowerCase());
    item.supersetId = row.supersetId;
    items.push(item);
    this.keysByItem.set(item, key);
    return item;
  }

  private findCatalogId(name: string, fileId: string | undefined): string | null {
    const key = `${fileId}|${name.toLowerCase()}`;
    if (!this.catalogIdsByKey.has(key)) this.catalogIdsByKey.set(key, this.matchExercise(name, fileId));
    return this.catalogIdsByKey.get(key) ?? null;
  }

  private appendNote(owner: { notes?: string }, note: string | undefined, row: Row): void {
    // Hevy repeats the notes of a session and of an exercise in each of their rows.
    if (!note || this.lastNoteByOwner.get(owner) === note) return;
    this.lastNoteByOwner.set(owner, note);
    if (this.truncatedNoteOwners.has(owner)) {
      this.warnings.push({ row: row.rowNumber, cause: 'text_truncated' });
      return;
    }
    const notes = `${owner.notes ?? ''}\n${note}`.trim();
    owner.notes = this.truncateText(notes, LOG_LIMITS.notes.max, row);
    if (owner.notes !== notes) this.truncatedNoteOwners.add(owner);
  }

  private truncateText(text: string, maxLength: number, row: Row): string {
    if (text.length <= maxLength) return text;
    // A code point is at most two UTF-16 units, so the remainder need not be iterated.
    const truncatedText = truncateCodePoints(text.slice(0, maxLength * 2), maxLength);
    if (truncatedText !== text) this.warnings.push({ row: row.rowNumber, cause: 'text_truncated' });
    return truncatedText.trimEnd();
  }
}
