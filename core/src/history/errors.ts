export type RefusalCode =
  | 'file_too_large'
  | 'invalid_encoding'
  | 'missing_header'
  | 'missing_weight_column'
  | 'unclosed_quote'
  | 'unknown_unit'
  | 'ambiguous_date_order'
  | 'ambiguous_month_name'
  | 'ambiguous_number';

export type ProblemCode =
  | 'extra_cells'
  | 'invalid_date'
  | 'invalid_number'
  | 'invalid_unit'
  | 'invalid_set_type'
  | 'missing_exercise'
  | 'empty_set'
  | 'out_of_range'
  | 'too_many_sets'
  | 'too_many_exercises'
  // A row with one of the following problems is still read.
  | 'invalid_session_end'
  | 'text_truncated';

export interface HistoryProblem {
  /** Counts from 1 and includes title, header and empty rows, as a spreadsheet does. */
  row: number;
  cause: ProblemCode;
}

/** Refuses a whole file. `location` is the first cell that causes the refusal. */
export class HistoryFileError extends Error {
  constructor(
    readonly code: RefusalCode,
    readonly location?: { row: number; value: string },
  ) {
    super(`History file refused: ${code}${location ? ` in row ${location.row}` : ''}`);
  }
}

/** Rejects one row. The reader reports it as a `HistoryProblem` and continues. */
export class RowError extends Error {
  constructor(readonly code: ProblemCode) {
    super(`History row rejected: ${code}`);
  }
}
