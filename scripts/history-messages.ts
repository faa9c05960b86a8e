import type { HistoryFileError, ProblemCode, RefusalCode } from '@workout/core/history/errors';
import { LOG_LIMITS } from '@workout/core/model/session';

const MAX_QUOTED_LENGTH = 60;

const REFUSAL_MESSAGES: Record<RefusalCode, string> = {
  file_too_large: 'The file is larger than 20 MB.',
  invalid_encoding: 'The text is not valid UTF-8. Save the file as CSV with the UTF-8 encoding.',
  missing_header:
    'No header row with date, exercise and reps columns was found. Expected a CSV export of Strong, Hevy, FitNotes or this app.',
  missing_weight_column: 'No column is recognized as the weight. Name that column Weight.',
  unclosed_quote: 'A quoted cell has no closing quote.',
  unknown_unit: 'The file names no unit. Pass --unit kg or --unit lb.',
  ambiguous_date_order: 'The order of day and month is ambiguous. Write the dates as YYYY-MM-DD.',
  ambiguous_month_name: 'The month name is ambiguous between languages. Write the dates as YYYY-MM-DD.',
  ambiguous_number: 'The separator can mark decimals or thousands. Use decimal points and no thousands separators.',
};

export const PROBLEM_MESSAGES: Record<ProblemCode, string> = {
  extra_cells: 'Skipped: the row has more cells than the header.',
  invalid_date: 'Skipped: the date is missing or invalid.',
  invalid_number: 'Skipped: the weight, reps, distance, time or RPE is not a valid number.',
  invalid_unit: 'Skipped: the weight or distance unit is not recognized.',
  invalid_set_type: 'Skipped: the set order or set type is not recognized.',
  missing_exercise: 'Skipped: the exercise name is missing.',
  empty_set: 'Skipped: the row has no reps, time or distance.',
  out_of_range: 'Skipped: the weight, reps, distance, time or RPE is out of range.',
  too_many_sets: `Skipped: the exercise already has ${LOG_LIMITS.sets.max} sets in this session.`,
  too_many_exercises: `Skipped: the session already has ${LOG_LIMITS.items.max} exercises.`,
  invalid_session_end: 'Read without an end time: the end or duration of the session is invalid.',
  text_truncated: 'Read with a truncated title or note: the text is too long.',
};

export function formatRefusal({ code, location }: HistoryFileError): string {
  if (!location) return REFUSAL_MESSAGES[code];
  const quotedValue = JSON.stringify(location.value.slice(0, MAX_QUOTED_LENGTH));
  return `Row ${location.row}, ${quotedValue}: ${REFUSAL_MESSAGES[code]}`;
}
