import { expect, test } from 'vitest';
import { BENCH_PRESS_ITEM, PLANK_ITEM } from '../../test/harness/documents';
import { startSession } from '../src/model/active-session';
import { indexExerciseNotes, listRecentAttempts } from '../src/model/exercise-history';
import { getPrefill } from '../src/model/prefill';
import { removeSet } from '../src/model/session-changes';

const createSet = (value, reps) => ({ reps, weight: { value, unit: 'kg' } });
const createItem = (firstSet = null) => ({ target: BENCH_PRESS_ITEM, sets: [firstSet, null, null] });
const createSession = (workoutId, ...setLists) => ({
  workoutId,
  items: setLists.map((sets) => ({ exerciseId: 'bench', sets })),
});
const PYRAMID = [createSet(60, 12), createSet(70, 8)];
const WARM_UP = { ...createSet(20, 15), kind: 'warm_up' };
const getValues = (...parameters) => getPrefill(...parameters).values;
const findPreviousSets = (sessions, workoutId, exerciseId, occurrenceIndex, includesWarmUps) =>
  listRecentAttempts(sessions, workoutId, { exerciseId, includesWarmUps }, occurrenceIndex)[0];

test('without history, a set has the target reps and no weight', () => {
  expect(getValues(createItem(), 0, [])).toEqual({ reps: 10 });
});

test('without history, a set repeats the one before it', () => {
  expect(getValues(createItem(createSet(50, 9)), 1, [])).toEqual(createSet(50, 9));
});

test('a pyramid repeats while the member follows it', () => {
  expect(getValues(createItem(createSet(60, 12)), 1, PYRAMID)).toEqual(createSet(70, 8));
});

test('a changed weight carries over to the later sets', () => {
  expect(getValues(createItem(createSet(65, 10)), 2, PYRAMID)).toEqual(createSet(65, 10));
});

test('a back-off set keeps its weight after a heavier top set', () => {
  expect(getValues(createItem(createSet(170, 3)), 1, [createSet(165, 3), createSet(145, 6)])).toEqual(
    createSet(145, 6),
  );
});

test('removing a set leaves the warm-up', () => {
  const [item] = removeSet(startSession('id', { items: [BENCH_PRESS_ITEM] }, 0)).items;
  expect([0, 1].map((setIndex) => getValues(item, setIndex, [WARM_UP, ...PYRAMID]))).toEqual([WARM_UP, PYRAMID[0]]);
});

test('a set beyond those of last time repeats the last of them', () => {
  expect(getValues(createItem(), 2, PYRAMID)).toEqual(createSet(70, 8));
});

test('a timed set starts from its target', () => {
  expect(getValues({ target: PLANK_ITEM, sets: [null, null] }, 0, [{ durationSec: 12 }])).toEqual({ durationSec: 30 });
});

test('the same workout is preferred to a newer session of another', () => {
  const sessions = [createSession('other', [createSet(100, 3)]), createSession('push', PYRAMID)];
  expect(findPreviousSets(sessions, 'push', 'bench', 0)).toEqual(PYRAMID);
});

test('a session in which the exercise was skipped is passed over', () => {
  expect(findPreviousSets([createSession('push', []), createSession('other', PYRAMID)], 'push', 'bench', 0)).toEqual(
    PYRAMID,
  );
});

test('each occurrence of an exercise in a workout has its own history', () => {
  expect(findPreviousSets([createSession('push', [createSet(20, 15)], PYRAMID)], 'push', 'bench', 1)).toEqual(PYRAMID);
});

test('a pyramid repeats after a change of unit', () => {
  expect(getValues(createItem({ reps: 12, weight: { value: 132.5, unit: 'lb' } }), 1, PYRAMID)).toEqual(
    createSet(70, 8),
  );
});

test('a free session is prefilled from the newest session of any workout', () => {
  const sessions = [createSession('push', PYRAMID), createSession(null, [createSet(20, 5)])];
  expect(findPreviousSets(sessions, null, 'bench', 0)).toEqual(PYRAMID);
});

test('a warm-up of last time returns before the work sets', () => {
  const previousSets = [WARM_UP, ...PYRAMID];
  expect([0, 1, 2].map((setIndex) => getValues(createItem(), setIndex, previousSets))).toEqual(previousSets);
});

test('a warm-up of last time does not replace a work set', () => {
  expect(getValues(createItem(), 0, [WARM_UP, ...PYRAMID, createSet(80, 5)])).toEqual(PYRAMID[0]);
});

test('the weight of a logged warm-up does not carry over to the work sets', () => {
  expect(getValues(createItem(WARM_UP), 1, PYRAMID)).toEqual(PYRAMID[0]);
});

test.each([
  ['drop', 'drop'],
  ['failure', undefined],
])('a %s set of last time is prefilled with the kind %s', (kind, expectedKind) => {
  expect(getValues(createItem(), 2, [...PYRAMID, { ...createSet(40, 9), kind }]).kind).toBe(expectedKind);
});

test.each([
  [true, [WARM_UP, ...PYRAMID]],
  [false, PYRAMID],
])("includesWarmUps %s decides whether another workout's warm-up is taken", (includesWarmUps, expectedSets) => {
  expect(
    findPreviousSets([createSession('other', [WARM_UP, ...PYRAMID])], 'push', 'bench', 0, includesWarmUps),
  ).toEqual(expectedSets);
});

test('a value that was entered for an open set overrides only its own field', () => {
  const item = { ...createItem(), enteredValues: { 1: { reps: 5 } } };
  expect(getValues(item, 1, PYRAMID)).toEqual(createSet(70, 5));
});

test('a drop set stays one after the work weight has changed', () => {
  const dropSet = { ...createSet(40, 9), kind: 'drop' };
  expect(getValues(createItem(createSet(65, 10)), 2, [...PYRAMID, dropSet])).toEqual(dropSet);
});

const createNotedSession = (notes, importedAt) => ({
  importedAt,
  items: [{ exerciseId: 'bench', sets: PYRAMID, notes }],
});

test.each([
  ['carries over a session without one', [createNotedSession(), createNotedSession('Seat 4')], 'Seat 4'],
  ['ends once it is erased', [createNotedSession(''), createNotedSession('Seat 4')], ''],
  ['of the latest imported session returns', [createNotedSession('Seat 4', 'import')], 'Seat 4'],
  [
    'of an older imported session does not',
    [createNotedSession(undefined, 'import'), createNotedSession('Tired', 'import')],
    '',
  ],
])('a note %s', (_, sessions, expectedNotes) => {
  expect(indexExerciseNotes(sessions).get('bench')).toBe(expectedNotes);
});
