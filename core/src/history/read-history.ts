import type { WeightUnit } from '../model/weight';
import { parseDates } from './dates';
import { HistoryFileError, RowError, type HistoryProblem } from './errors';
import { createExerciseMatcher, type MatchableExercise } from './exercise-matcher';
import { createNumberReader } from './numbers';
import { readSet, type SetFormat } from './read-set';
import { SessionBuilder, type HistorySession } from './session-builder';
import { readTable, type Row } from './table';

const MAX_FILE_BYTES = 20 * 1024 * 1024;
const REST_TIMER_PATTERN = /rest\s+timer|ruhezeit|repos|休息/i;
const NOTE_PATTERN = /^(note|notiz|remarque|备注|笔记|注释)$/i;

interface HistoryOptions {
  /** Applies only where the file names no unit. */
  unit?: WeightUnit;
  exercises: readonly MatchableExercise[];
}

export interface History {
  sessions: HistorySession[];
  problems: HistoryProblem[];
  /** Strong's rest timer rows are neither sets nor problems. */
  restTimerRowCount: number;
}

/** Throws a `HistoryFileError` if `byteCount` exceeds the limit. Call it before loading a file. */
export function assertFileSize(byteCount: number): void {
  if (byteCount > MAX_FILE_BYTES) throw new HistoryFileError('file_too_large');
}

function isNoteRow({ setType = '' }: Row): boolean {
  return NOTE_PATTERN.test(setType);
}

/** `writeHistory` writes a session that has no exercises as one note row. */
function lacksExercise(row: Row): boolean {
  return !row.exercise && !(row.sessionId && isNoteRow(row));
}

/** Reads an export of Strong, Hevy, FitNotes or this app. Throws a `HistoryFileError` if it is unsupported or ambiguous. */
export function readHistory(text: string, { unit, exercises }: HistoryOptions): History {
  // The length is a lower bound of the size in bytes.
  assertFileSize(text.length);
  const { layout, rows: tableRows, problems } = readTable(text);
  // These rows are set aside first, so that the number or date in a total or a footer cannot refuse the file.
  for (const row of tableRows.filter(lacksExercise)) problems.push({ row: row.rowNumber, cause: 'missing_exercise' });
  const rows = tableRows.filter((row) => !lacksExercise(row));
  const readNumber = createNumberReader(rows);
  const format: SetFormat = {
    readNumber,
    weightUnit: layout.weightUnit ?? unit,
    metersPerUnit: layout.metersPerUnit,
    keepsZeroWeight: layout.sourceApp === 'workoutExercise',
  };
  const builder = new SessionBuilder(parseDates(rows), readNumber, createExerciseMatcher(exercises, layout.sourceApp));

  const contentRows = rows.filter((row) => !REST_TIMER_PATTERN.test(row.setType ?? ''));
  for (const row of contentRows) {
    try {
      builder.addRow(row, isNoteRow(row) ? undefined : readSet(row, format));
    } catch (error) {
      if (!(error instanceof RowError)) throw error;
      problems.push({ row: row.rowNumber, cause: error.code });
    }
  }
  return {
    sessions: builder.listSessions(),
    problems: problems.concat(builder.listProblems()).sort((first, second) => first.row - second.row),
    restTimerRowCount: rows.length - contentRows.length,
  };
}
