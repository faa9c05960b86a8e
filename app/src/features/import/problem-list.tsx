import type { HistoryProblem, ProblemCode } from '@workout/core/history/errors';
import type { MessageId } from '@workout/core/messages/messages';
import type { ReactNode } from 'react';
import { useLocale } from '../../ui/locale';
import { FieldError } from '../../ui/text-field';

const MAX_LISTED_ROWS = 20;

const MESSAGE_IDS: Record<ProblemCode, MessageId> = {
  extra_cells: 'import.problem.cells',
  invalid_date: 'import.problem.date',
  invalid_number: 'import.problem.value',
  invalid_unit: 'import.problem.value',
  invalid_set_type: 'import.problem.value',
  out_of_range: 'import.problem.value',
  missing_exercise: 'import.problem.empty',
  empty_set: 'import.problem.empty',
  too_many_sets: 'import.problem.limit',
  too_many_exercises: 'import.problem.limit',
  invalid_session_end: 'import.problem.partial',
  text_truncated: 'import.problem.partial',
};

/** One line per cause, with the numbers of its first rows. */
export function ProblemList({ problems }: { problems: readonly HistoryProblem[] }): ReactNode {
  const { formatMessage } = useLocale();
  return [...new Set(Object.values(MESSAGE_IDS))].map((messageId) => {
    const rowNumbers = problems.filter(({ cause }) => MESSAGE_IDS[cause] === messageId).map(({ row }) => `#${row}`);
    const unlistedCount = rowNumbers.length - MAX_LISTED_ROWS;
    const rows = rowNumbers.slice(0, MAX_LISTED_ROWS).join(', ') + (unlistedCount > 0 ? ` (+${unlistedCount})` : '');
    return rowNumbers.length > 0 && <FieldError key={messageId} message={formatMessage(messageId, { rows })} />;
  });
}
