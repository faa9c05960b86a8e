import Papa from 'papaparse';
import { unescapeCell } from './cell-escaping';
import { parseLayout, type Column, type Layout } from './columns';
import { HistoryFileError, type HistoryProblem } from './errors';
import { parseMetersPerUnit, parseWeightUnit } from './units';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_LENGTH = 16_384;
const HEADER_SEARCH_ROW_COUNT = 50;
/** Bounds the work per cell. It exceeds the escaped length of any text that a session can store. */
const MAX_CELL_LENGTH = 10_000;
const UNIT_SUFFIX_PATTERN = /(?<=\d)\s?([a-z]+\.?)$/i;

/** The non-empty cells of a row, trimmed. */
export type Row = Partial<Record<Column, string>> & { rowNumber: number };

interface Header {
  delimiter: string;
  rowIndex: number;
  layout: Layout;
}

/** Decoding as UTF-8 replaces the bytes of another encoding with U+FFFD. */
function assertEncoding(text: string): void {
  const index = text.indexOf('\uFFFD');
  // A byte-order mark proves UTF-8, so the character is part of the text.
  if (index === -1 || text.startsWith(Papa.BYTE_ORDER_MARK)) return;
  const lines = text.slice(0, index + 1).split('\n');
  const cells = (lines.at(-1) ?? '').split(/[,;\t|"]/);
  throw new HistoryFileError('invalid_encoding', { row: lines.length, value: cells.at(-1) ?? '' });
}

/** The weights could be under any header that the reader does not know, and would then be lost. */
function assertWeightColumn(cells: string[], { columns }: Layout): void {
  const hasUnknownHeader = cells.some((cell, index) => cell.trim() !== '' && !columns[index]);
  if (hasUnknownHeader && !columns.includes('weight')) throw new HistoryFileError('missing_weight_column');
}

function findHeader(text: string): Header {
  const prefix = text.slice(0, HEADER_SEARCH_LENGTH);
  for (const delimiter of DELIMITERS) {
    const { data } = Papa.parse<string[]>(prefix, { delimiter, newline: '\n', preview: HEADER_SEARCH_ROW_COUNT });
    for (const [rowIndex, cells] of data.entries()) {
      const layout = parseLayout(cells);
      if (!layout) continue;
      assertWeightColumn(cells, layout);
      return { delimiter, rowIndex, layout };
    }
  }
  throw new HistoryFileError('missing_header');
}

function assertQuotesClosed({ data: cells, errors }: Papa.ParseStepResult<string[]>, rowNumber: number): void {
  for (const { code } of errors) {
    // A stray quote is harmless unless its cell extends into the following rows.
    const unclosedCell = code === 'MissingQuotes' ? cells.at(-1) : cells.find((cell) => cell.includes('\n'));
    if (unclosedCell !== undefined) {
      throw new HistoryFileError('unclosed_quote', { row: rowNumber, value: unclosedCell.split('\n', 1).join('') });
    }
  }
}

function isCategoryName(cell: string): boolean {
  return /[^\d.,:-]/.test(cell.replace(UNIT_SUFFIX_PATTERN, '')) && !parseWeightUnit(cell) && !parseMetersPerUnit(cell);
}

/** FitNotes does not quote a comma in an exercise name, which shifts the category and all later cells. */
function joinExerciseName(cells: string[], { columns }: Layout): string[] {
  const nameIndex = columns.indexOf('exercise');
  if (columns[nameIndex + 1] !== 'category' || columns[nameIndex + 2] !== 'weight') return cells;

  const surplusCount = cells.length - 1 - columns.findLastIndex((column) => column !== undefined);
  let shift = 0;
  while (shift < surplusCount && isCategoryName(cells[nameIndex + 2 + shift]?.trim() ?? '')) shift += 1;
  const categoryIndex = nameIndex + 1 + shift;
  return [...cells.slice(0, nameIndex), cells.slice(nameIndex, categoryIndex).join(','), ...cells.slice(categoryIndex)];
}

function decodeCell(cell: string, column: Column, { sourceApp }: Layout): string {
  if (sourceApp === 'workoutExercise') return unescapeCell(cell);
  if (column === 'exercise') return cell.replace(/\s+/g, ' ');
  // Strong and Hevy write a line break in a note as a backslash and an n.
  return column.endsWith('Notes') ? cell.replaceAll('\\n', '\n') : cell;
}

/** Moves the unit of a cell such as "80 kg" to its unit column. A cell that contradicts that column stays invalid. */
function moveUnitSuffix(row: Row, column: 'weight' | 'distance', parseUnit: (text: string) => unknown): void {
  const match = UNIT_SUFFIX_PATTERN.exec(row[column] ?? '');
  if (!match) return;
  const [, unit = ''] = match;
  if (parseUnit(unit) !== parseUnit(row[`${column}Unit`] ?? unit)) return;
  row[column] = match.input.slice(0, match.index);
  row[`${column}Unit`] = unit;
}

function createRow(cells: string[], rowNumber: number, layout: Layout): Row {
  const row: Row = { rowNumber };
  layout.columns.forEach((column, index) => {
    const cell = cells[index]?.trim();
    if (column && cell) row[column] = decodeCell(cell.slice(0, MAX_CELL_LENGTH), column, layout);
  });
  const secondWeightCell = layout.secondWeight && cells[layout.secondWeight.index]?.trim();
  if (!row.weight && secondWeightCell) {
    row.weight = secondWeightCell;
    row.weightUnit = layout.secondWeight?.unit;
  }
  moveUnitSuffix(row, 'weight', parseWeightUnit);
  moveUnitSuffix(row, 'distance', parseMetersPerUnit);
  return row;
}

/** Splits CSV `text` into the non-empty rows below its header. */
export function readTable(text: string): { layout: Layout; rows: Row[]; problems: HistoryProblem[] } {
  // Papa Parse supports one kind of line ending per file, and a session cannot store NUL.
  const normalizedText = text.replaceAll('\0', '').replace(/\r\n?/g, '\n');
  assertEncoding(normalizedText);
  const { delimiter, rowIndex: headerIndex, layout } = findHeader(normalizedText);
  const rows: Row[] = [];
  const problems: HistoryProblem[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(normalizedText, {
    delimiter,
    newline: '\n',
    // One record at a time keeps the cells of a large file out of memory.
    step(record) {
      rowNumber += 1;
      assertQuotesClosed(record, rowNumber);
      if (rowNumber <= headerIndex + 1 || record.data.every((cell) => cell.trim() === '')) return;
      const cells = joinExerciseName(record.data, layout);
      if (cells.length > layout.columns.length) problems.push({ row: rowNumber, cause: 'extra_cells' });
      else rows.push(createRow(cells, rowNumber, layout));
    },
  });
  return { layout, rows, problems };
}
