import { readHistory } from '@workout/core/history/read-history';
import { expect, test } from 'vitest';
import { planImport } from '../src/data/import/import-plan';
import { EMPTY_ACCOUNT_RECORDS } from '../src/data/records';

const IMPORTED_AT = '2027-01-04T10:00:00.000Z';
const JANUARY_ROW = '2025-01-02,My Bench,1,80,5';
const FEBRUARY_ROW = '2025-02-02,My Bench,1,85,5';

/** Plans the import of `rows` into a log that holds the result of `earlierPlan`. */
function planRows(rows, { earlierPlan, corrections = [] } = {}) {
  const { sessions } = readHistory(['Date,Exercise,Set Order,kg,Reps', ...rows].join('\n'), { exercises: [] });
  const records = {
    ...EMPTY_ACCOUNT_RECORDS,
    session: Object.fromEntries(
      Array.from(earlierPlan?.sessions ?? [], ([id, session]) => [id, { ...session, importedAt: IMPORTED_AT }]),
    ),
    customExercise: Object.fromEntries(earlierPlan?.customExercises ?? []),
  };
  return planImport(sessions, { records, corrections: new Map(corrections), defaultTitle: 'Free session' });
}

test('a newer export adds only its new sessions', () => {
  const plan = planRows([JANUARY_ROW, FEBRUARY_ROW], { earlierPlan: planRows([JANUARY_ROW]) });
  expect([...plan.sessions.values()]).toMatchObject([{ localDate: '2025-02-02' }]);
});

test('a session that has gained sets replaces the stored one', () => {
  const earlierPlan = planRows([JANUARY_ROW]);
  expect([...planRows([JANUARY_ROW, JANUARY_ROW], { earlierPlan }).sessions.keys()]).toEqual([
    ...earlierPlan.sessions.keys(),
  ]);
});

test('a later import reuses a corrected match', () => {
  const earlierPlan = planRows([JANUARY_ROW], { corrections: [['My Bench', 'barbell-bench-press']] });
  expect(planRows([FEBRUARY_ROW], { earlierPlan }).exerciseIds.get('My Bench')).toBe('barbell-bench-press');
});

test('a later import does not overwrite the custom exercise of an earlier one', () => {
  expect(planRows([FEBRUARY_ROW], { earlierPlan: planRows([JANUARY_ROW]) }).customExercises.size).toBe(0);
});

test('a session with only a note is not imported', () => {
  expect(planRows(['2025-01-02,My Bench,Note,,']).sessions.size).toBe(0);
});

test('other sets on the same date are added as another session', () => {
  const earlierPlan = planRows([JANUARY_ROW]);
  const plan = planRows(['2025-01-02,Row,1,50,8', '2025-01-02,Row,2,50,8'], { earlierPlan });
  expect(new Set([...earlierPlan.sessions.keys(), ...plan.sessions.keys()]).size).toBe(2);
});

test('a session that lacks a stored set replaces nothing', () => {
  const earlierPlan = planRows([JANUARY_ROW, '2025-01-02,Row,1,50,8']);
  expect(planRows([JANUARY_ROW, JANUARY_ROW, JANUARY_ROW], { earlierPlan }).sessions.size).toBe(0);
});

test('two devices that import different logs with one date keep both sessions', () => {
  expect([...planRows([JANUARY_ROW]).sessions.keys()]).not.toEqual([
    ...planRows(['2025-01-02,Row,1,50,8']).sessions.keys(),
  ]);
});

test('a day whose first set was corrected in the other app is not added again', () => {
  const laterRows = ['2025-01-02,Row,1,50,8', '2025-01-02,Row,2,50,7'];
  const earlierPlan = planRows([JANUARY_ROW, ...laterRows]);
  expect(planRows(['2025-01-02,My Bench,1,82.5,5', ...laterRows], { earlierPlan }).sessions.size).toBe(0);
});

test('a session that the member has edited is not replaced', () => {
  const earlierPlan = planRows([JANUARY_ROW]);
  for (const session of earlierPlan.sessions.values()) session.isEdited = true;
  expect(planRows([JANUARY_ROW, JANUARY_ROW], { earlierPlan }).sessions.size).toBe(0);
});
