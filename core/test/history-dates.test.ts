import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readInKilograms } from './history-helpers';

const MONTH_INDEXES = [...Array(12).keys()];
const MONTHLY_STARTS = MONTH_INDEXES.map((index) => `2025-${String(index + 1).padStart(2, '0')}-03T18:00:00`);

function readStarts(dates) {
  const { sessions } = readInKilograms('start_time,exercise_title,reps', ...dates.map((date) => `"${date}",Crunch,5`));
  return sessions.map((session) => session.localStart);
}

test('reads all twelve French months', () => {
  const months = 'janv. févr. mars avr. mai juin juil. août sept. oct. nov. déc.'.split(' ');
  expect(readStarts(months.map((month) => `3 ${month} 2025, 18:00`))).toEqual(MONTHLY_STARTS);
});

test.each('en de es it pt nl sv pl hr tr ru uk el zh ja ko vi'.split(' '))('reads all months in %s', (language) => {
  const formatter = new Intl.DateTimeFormat(language, { day: 'numeric', month: 'short', year: 'numeric' });
  const dates = MONTH_INDEXES.map((index) => `${formatter.format(new Date(2025, index, 3))}, 18:00`);
  expect(readStarts(dates)).toEqual(MONTHLY_STARTS);
});

test.each([
  ['Jun 23, 2026, 12:27 PM', '2026-06-23T12:27:00'],
  ['Jun 23, 2026, 12:27 AM', '2026-06-23T00:27:00'],
  ['Jun 23, 2026, 1:27\u202fPM', '2026-06-23T13:27:00'],
  ['2025年8月12日 下午3:05', '2025-08-12T15:05:00'],
  ['2025. 8. 12. 오후 3:05:09', '2025-08-12T15:05:09'],
  ['2025/08/12 午前12:05', '2025-08-12T00:05:00'],
  ['03.04.2025 18:00', '2025-04-03T18:00:00'],
])('reads %s', (date, expected) => {
  expect(readStarts([date])).toEqual([expected]);
});

test('reads a spreadsheet serial date to the second', () => {
  fc.assert(
    fc.property(fc.integer({ min: 36_526, max: 50_000 }), fc.integer({ min: 1, max: 86_399 }), (day, second) => {
      const expected = new Date(Date.UTC(1899, 11, 30 + day, 0, 0, second)).toISOString().replace('.000Z', '');
      expect(readStarts([(day + second / 86_400).toFixed(5)])).toEqual([expected]);
    }),
  );
});

test.each([
  ['25/12/2025 18:00', '2025-04-03T18:00:00'],
  ['12/25/2025 18:00', '2025-03-04T18:00:00'],
])('%s determines the order of day and month', (otherDate, expected) => {
  expect(readStarts(['03/04/2025 18:00', otherDate])[0]).toBe(expected);
});

test.each([
  ['ambiguous_date_order', '03/04/2025 18:00'],
  ['ambiguous_month_name', '3 lip 2025, 18:00'],
])('throws %s for %s', (code, value) => {
  expect(() => readStarts([value])).toThrow(expect.objectContaining({ code, location: { row: 2, value } }));
});
