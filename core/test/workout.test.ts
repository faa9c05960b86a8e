import fc from 'fast-check';
import * as v from 'valibot';
import { expect, test } from 'vitest';
import { BENCH_PRESS_ITEM, createWorkoutDocument, PLANK_ITEM } from '../../test/harness/documents';
import {
  createCopyTitle,
  estimateWorkoutMinutes,
  WorkoutItemSchema,
  WorkoutSchema,
  WorkoutTitleSchema,
} from '../src/model/workout';

const formatCopyTitle = (title) => `${title} (copy)`;

test.each([
  ['sets', 1, 10, BENCH_PRESS_ITEM],
  ['reps', 1, 100, BENCH_PRESS_ITEM],
  ['restSec', 0, 300, BENCH_PRESS_ITEM],
  ['durationSec', 5, 600, PLANK_ITEM],
])('%s is an integer from %d to %d', (field, min, max, item) => {
  const validValues = [min - 1, min, min + 0.5, max, max + 1].filter((value) =>
    v.is(WorkoutItemSchema, { ...item, [field]: value }),
  );
  expect(validValues).toEqual([min, max]);
});

test('an item has exactly one of reps and durationSec', () => {
  expect(v.is(WorkoutItemSchema, { ...PLANK_ITEM, reps: 10 })).toBe(false);
  expect(v.is(WorkoutItemSchema, { ...PLANK_ITEM, durationSec: undefined })).toBe(false);
});

test('a workout has 1 to 40 items', () => {
  const isValidCount = (count) =>
    v.is(WorkoutSchema, createWorkoutDocument({ items: Array(count).fill(PLANK_ITEM) }).body);
  expect([0, 1, 40, 41].filter(isValidCount)).toEqual([1, 40]);
});

test('the length of a title counts code points', () => {
  expect(v.is(WorkoutTitleSchema, '💪'.repeat(60))).toBe(true);
  expect(v.is(WorkoutTitleSchema, 'a'.repeat(61))).toBe(false);
});

test('a copy is titled "<title> (copy)"', () => {
  expect(createCopyTitle('Push day', formatCopyTitle)).toBe('Push day (copy)');
});

test('the copy of any valid title is a valid title', () => {
  const titles = fc
    .string({ unit: 'binary', minLength: 45, maxLength: 60 })
    .filter((title) => v.is(WorkoutTitleSchema, title));
  fc.assert(fc.property(titles, (title) => v.is(WorkoutTitleSchema, createCopyTitle(title, formatCopyTitle))));
});

test('the estimate counts both sides of a per-side exercise', () => {
  expect(estimateWorkoutMinutes([PLANK_ITEM], () => false)).toBe(2);
  expect(estimateWorkoutMinutes([PLANK_ITEM], () => true)).toBe(3);
});
