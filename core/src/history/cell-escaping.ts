// A spreadsheet evaluates a cell that starts with =, +, - or @, also in full width. One that splits the file at
// another separator starts a cell after each separator and line break, whether or not it is quoted.
const CELL_START = String.raw`((?:^|[,;\t|])(?:[^\S\t]|")*)`;
const FORMULA_START_PATTERN = new RegExp(`${CELL_START}(['=+@＝＋－＠-])`, 'g');
const GUARD_PATTERN = new RegExp(`${CELL_START}'`, 'g');

// The reader takes a replacement character as a sign of a wrong encoding.
const ESCAPES: Record<string, string> = { '\uFFFD': '\\?', '\\': '\\\\', '\n': '\\n', '\r': '\\r' };
const UNESCAPES: Record<string, string> = { '\\?': '\uFFFD', '\\\\': '\\', '\\n': '\n', '\\r': '\r' };

/** Returns `text` on one line, with an apostrophe before whatever could start a formula. */
export function escapeCell(text: string): string {
  return text
    .replace(/[\\\n\r\uFFFD]/g, (character) => ESCAPES[character] ?? '')
    .replace(FORMULA_START_PATTERN, "$1'$2");
}

export function unescapeCell(cell: string): string {
  return cell.replace(GUARD_PATTERN, '$1').replace(/\\[\\nr?]/g, (sequence) => UNESCAPES[sequence] ?? '');
}
