import fc from 'fast-check';
import { expect, test } from 'vitest';
import { EMPTY_CUSTOM_EXERCISE, toExerciseSummary } from '../src/model/custom-exercise';
import { findBestValues, listNewRecords, listRecords } from '../src/model/personal-records';

const createSet = (value, reps, unit = 'kg') => ({ kind: 'normal', reps, weight: { value, unit } });
const listSetRecords = (sets, weightMode, unit) => listRecords([findBestValues(sets, unit)], weightMode);
const unitArbitrary = fc.constantFrom('kg', 'lb');
const setsArbitrary = fc.array(
  fc.tuple(fc.nat(300), fc.integer({ min: 1, max: 30 }), unitArbitrary).map((values) => createSet(...values)),
);

test('each record comes from its own best set', () => {
  expect(listSetRecords([createSet(100, 1), createSet(90, 10), createSet(85, 20)], 'total', 'kg')).toEqual([
    { kind: 'weight', value: 100 },
    { kind: 'oneRepMax', value: 120 },
    { kind: 'reps', value: 20 },
  ]);
});

test('weights in different units are compared in one', () => {
  expect(listSetRecords([createSet(135, 5, 'lb'), createSet(70, 5)], 'added', 'kg')[0]).toEqual({
    kind: 'weight',
    value: 70,
  });
});

test('assistance is no weight record', () => {
  expect(listSetRecords([createSet(40, 8)], 'assistance', 'kg')).toEqual([{ kind: 'reps', value: 8 }]);
});

test('more reps with more assistance are no new record', () => {
  expect(listNewRecords([createSet(40, 10)], [[createSet(20, 8)]], 'assistance', 'kg')).toEqual([]);
});

test('more reps with the same assistance are a new record', () => {
  expect(listNewRecords([createSet(20, 10)], [[createSet(20, 8)]], 'assistance', 'kg')).toEqual([
    { kind: 'reps', value: 10 },
  ]);
});

test.each([
  ['Chin Up (Assisted)', 'assistance'],
  ['Klimmzug (unterstützt)', 'assistance'],
  ['Brust-unterstütztes Rudern', 'total'],
  ['卧推辅助', 'total'],
  ['Unassisted Dip', 'total'],
])('the custom exercise %j has the weight mode %s', (name, weightMode) => {
  expect(toExerciseSummary('id', { ...EMPTY_CUSTOM_EXERCISE, name }).weightMode).toBe(weightMode);
});

test('a warm-up set is no record', () => {
  expect(listSetRecords([{ ...createSet(20, 30), kind: 'warm_up' }], 'total', 'kg')).toEqual([]);
});

test('a new record must beat the earlier one', () => {
  expect(listNewRecords([createSet(62.5, 3)], [[createSet(60, 10)]], 'total', 'kg')).toEqual([
    { kind: 'weight', value: 62.5 },
  ]);
});

test('a first attempt is no new record', () => {
  expect(listNewRecords([createSet(60, 10)], [], 'total', 'kg')).toEqual([]);
});

test('repeating earlier sets is never a new record', () => {
  fc.assert(
    fc.property(setsArbitrary, setsArbitrary, unitArbitrary, (sets, otherSets, unit) => {
      expect(listNewRecords(sets, [otherSets, sets], 'total', unit)).toEqual([]);
    }),
  );
});
