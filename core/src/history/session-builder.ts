import { truncateCodePoints } from '../model/fields';
import { LOG_LIMITS, type LoggedSet } from '../model/session';
import { splitWords } from '../model/words';
import { WORKOUT_LIMITS } from '../model/workout';
import type { ParsedDate } from './dates';
import { readSeconds } from './durations';
import { RowError, type HistoryProblem } from './errors';
import type { ExerciseMatcher } from './exercise-matcher';
import type { NumberReader } from './numbers';
import { createSessionTimes, getSecondsBetween, type SessionTimes } from './session-times';
import type { Row } from './table';

interface HistoryItem {
  /** As spelled in the file. */
  exerciseName: string;
  exerciseId: string | null;
  sets: LoggedSet[];
  notes?: string;
}

export interface HistorySession extends SessionTimes {
  title: string | null;
  items: HistoryItem[];
  notes?: string;
}

/** Groups rows into sessions and items within `LOG_LIMITS`. */
export class SessionBuilder {
  /** The problems of rows that were still read. */
  readonly warnings: HistoryProblem[] = [];
  private readonly sessionsByKey = new Map<string, HistorySession>();
  private readonly exerciseIdsByName = new Map<string, string | null>();
  private readonly lastNoteByOwner = new Map<object, string>();

  constructor(
    private readonly datesByText: Map<string, ParsedDate>,
    private readonly readNumber: NumberReader,
    private readonly matchExercise: ExerciseMatcher,
  ) {}

  /** Adds the notes of `row`, and `set` if the row has one. Throws a `RowError` if the row cannot be added. */
  addRow(row: Row, set?: LoggedSet): void {
    if (!row.exercise) throw new RowError('missing_exercise');
    const session = this.getOrCreateSession(row);
    const item = this.getOrCreateItem(session, row.exercise);
    if (set) {
      if (item.sets.length >= LOG_LIMITS.sets.max) throw new RowError('too_many_sets');
      item.sets.push(set);
      this.appendNote(set, row.setNotes, row);
    }
    this.appendNote(item, row.exerciseNotes, row);
    this.appendNote(session, row.sessionNotes, row);
  }

  /** Returns the sessions, oldest first. */
  listSessions(): HistorySession[] {
    return [...this.sessionsByKey].sort(([key], [otherKey]) => (key < otherKey ? -1 : 1)).map(([, session]) => session);
  }

  private getOrCreateSession(row: Row): HistorySession {
    const start = this.datesByText.get(row.start ?? '');
    if (!start) throw new RowError('invalid_date');
    const key = [start.date, start.time, row.sessionNumber, ...splitWords(row.title ?? '')].join('|');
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

  private getOrCreateItem({ items }: HistorySession, exerciseName: string): HistoryItem {
    const lowerCaseName = exerciseName.toLowerCase();
    const existingItem = items.findLast((item) => item.exerciseName.toLowerCase() === lowerCaseName);
    if (existingItem) return existingItem;
    if (items.length >= LOG_LIMITS.items.max) throw new RowError('too_many_exercises');

    if (!this.exerciseIdsByName.has(lowerCaseName)) {
      this.exerciseIdsByName.set(lowerCaseName, this.matchExercise(exerciseName));
    }
    const item: HistoryItem = { exerciseName, exerciseId: this.exerciseIdsByName.get(lowerCaseName) ?? null, sets: [] };
    items.push(item);
    return item;
  }

  private appendNote(owner: { notes?: string }, note: string | undefined, row: Row): void {
    // Hevy repeats the notes of a session and of an exercise in each of their rows.
    if (!note || this.lastNoteByOwner.get(owner) === note) return;
    this.lastNoteByOwner.set(owner, note);
    const notes = `${owner.notes ?? ''}\n${note.replaceAll('\\n', '\n')}`.trim();
    owner.notes = this.truncateText(notes, LOG_LIMITS.notes.max, row);
  }

  private truncateText(text: string, maxLength: number, row: Row): string {
    if (text.length <= maxLength) return text;
    // A code point is at most two UTF-16 units, so the remainder need not be iterated.
    const truncatedText = truncateCodePoints(text.slice(0, maxLength * 2), maxLength);
    if (truncatedText !== text) this.warnings.push({ row: row.rowNumber, cause: 'text_truncated' });
    return truncatedText.trimEnd();
  }
}
