import { format } from 'date-fns/format';
import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { writeHistory } from '../src/history/write-history';
import { listSets, readInKilograms } from './history-helpers';

const HEADER = ['Date', 'Exercise Name', 'Set Order', 'Weight (lbs)', 'Reps'];
const COLUMN_INDEXES = [...HEADER.keys()];
const EXPORT_STYLE = {
  delimiter: ',',
  newline: '\n',
  quotes: false,
  decimalSeparator: '.',
  weightSuffix: '',
  datePattern: 'yyyy-MM-dd HH:mm:ss',
  byteOrderMark: '',
  titleRows: [],
  emptyRows: [],
  columnIndexes: COLUMN_INDEXES,
};

const styleArbitrary = fc.record({
  delimiter: fc.constantFrom(',', ';', '\t', '|'),
  newline: fc.constantFrom('\n', '\r\n', '\r'),
  quotes: fc.boolean(),
  decimalSeparator: fc.constantFrom('.', ','),
  weightSuffix: fc.constantFrom('', 'lb', ' lbs'),
  datePattern: fc.constantFrom("yyyy-MM-dd'T'HH:mm", 'd MMM yyyy, HH:mm', 'MMMM d, yyyy, h:mm a', 'dd.MM.yyyy HH:mm'),
  byteOrderMark: fc.constantFrom('', '\ufeff'),
  titleRows: fc.constantFrom([], [['Training; 2025, complete'], ['']]),
  emptyRows: fc.constantFrom([], [['']], [HEADER.map(() => '')]),
  columnIndexes: fc.shuffledSubarray(COLUMN_INDEXES, { minLength: HEADER.length }),
});

const entriesArbitrary = fc.array(
  fc.record({
    start: fc.integer({ min: 1, max: 365 }).map((day) => new Date(2025, 0, day, 18, 30)),
    name: fc.constantFrom('Squat (Barbell)', 'Row (Wide, Paused)', 'Box Jump 24"'),
    setOrder: fc.constantFrom('0', '1', 'W', 'D', 'F'),
    weight: fc.integer({ min: 0, max: 2000 }).map((quarters) => quarters / 4),
    reps: fc.integer({ min: 1, max: 200 }),
  }),
  { minLength: 1 },
);

function formatCsv(entries, style) {
  const rows = entries.map(({ start, name, setOrder, weight, reps }) => [
    format(start, style.datePattern),
    name,
    setOrder,
    String(weight).replace('.', style.decimalSeparator) + style.weightSuffix,
    reps,
  ]);
  const table = [HEADER, ...rows].flatMap((row) => [
    style.columnIndexes.map((index) => row[index]),
    ...style.emptyRows,
  ]);
  return style.byteOrderMark + Papa.unparse([...style.titleRows, ...table], style);
}

test('the style of a file does not change the result', () => {
  fc.assert(
    fc.property(entriesArbitrary, styleArbitrary, (entries, style) => {
      const history = readInKilograms(formatCsv(entries, style));
      expect(listSets(history)).toHaveLength(entries.length);
      expect(history).toEqual(readInKilograms(formatCsv(entries, EXPORT_STYLE)));
    }),
    { numRuns: 30 },
  );
});

test('letter case changes only the spelling of names', () => {
  const readIgnoringCase = (text) => JSON.stringify(readInKilograms(text)).toLowerCase();
  fc.assert(
    fc.property(entriesArbitrary, fc.boolean(), (entries, isUpperCase) => {
      const text = formatCsv(entries, EXPORT_STYLE);
      expect(readIgnoringCase(isUpperCase ? text.toUpperCase() : text.toLowerCase())).toBe(readIgnoringCase(text));
    }),
    { numRuns: 10 },
  );
});

const OWN_EXPORT = writeHistory(
  [
    {
      id: '0b8e8d0e-1111-4111-8111-11111111111a',
      workoutId: 'strength',
      workoutTitle: 'Push',
      localDate: '2025-03-24',
      startedAt: '2025-03-24T17:05:00.000Z',
      endedAt: '2025-03-24T17:50:00.000Z',
      items: [{ exerciseId: 'push-press', sets: [{ kind: 'normal', reps: 5, weight: { value: 42.5, unit: 'kg' } }] }],
    },
  ],
  () => ({ name: 'Press' }),
);

test.each([
  ['American dates', (text) => text.replace('2025-03-24,', '3/24/2025,')],
  ['serial dates', (text) => text.replace('2025-03-24,', '45740,')],
  ['semicolons and decimal commas', (text) => text.replaceAll(',', ';').replace('42.5', '42,5')],
  ['timestamps without an offset', (text) => text.replace(/T([\d:]+)\.000Z/g, ' $1')],
  ['timestamps in another zone', (text) => text.replace(/T17([\d:]+)\.000Z/g, 'T19$1+02:00')],
  ['upper-case ids', (text) => text.replace(/push-press.*/, (ids) => ids.toUpperCase())],
])("this app's export gives the same result after it is saved with %s", (_, rewrite) => {
  expect(readInKilograms(rewrite(OWN_EXPORT))).toEqual({ ...readInKilograms(OWN_EXPORT), problems: [] });
});
