import fc from 'fast-check';
import { expect, test } from 'vitest';
import { suggestNextStep } from '../src/model/progression';

const TARGET = { sets: 3, reps: 12 };
const CURL = { equipment: 'dumbbell', weightMode: 'each_hand', movementPattern: 'isolation' };
const createSets = (value, repsBySet = [12, 12, 12]) =>
  repsBySet.map((reps) => ({ kind: 'normal', reps, weight: value && { value, unit: 'kg' } }));
const suggestAfter = (attempts, exercise = CURL) => suggestNextStep(TARGET, exercise, attempts, 'kg');

test('3 × 12 twice with 12 kg suggests 14 kg', () => {
  expect(suggestAfter([createSets(12), createSets(12)])).toEqual({
    setCount: 3,
    achieved: { reps: 12 },
    next: { reps: 12, weight: { value: 14, unit: 'kg' } },
  });
});

test.each([
  ['one session', [createSets(12)]],
  ['a missed rep', [createSets(12), createSets(12, [12, 12, 11])]],
  ['a missing set', [createSets(12, [12, 12]), createSets(12)]],
  ['a rep that was just gained', [createSets(undefined, [13, 13, 13]), createSets()]],
  ['a recent increase', [createSets(14), createSets(12)]],
])('nothing is suggested after %s', (_, attempts) => {
  expect(suggestAfter(attempts)).toBeUndefined();
});

test('assistance goes down', () => {
  const exercise = { ...CURL, equipment: 'machine', weightMode: 'assistance' };
  expect(suggestAfter([createSets(30), createSets(30)], exercise).next.weight.value).toBe(27.5);
});

test('an exercise without weight gains a rep', () => {
  expect(suggestAfter([createSets(), createSets()]).next).toEqual({ reps: 13 });
});

test('a stretch gets no suggestion', () => {
  expect(suggestAfter([createSets(), createSets()], { ...CURL, movementPattern: 'stretch' })).toBeUndefined();
});

test('there is a suggestion exactly if every set reached the target', () => {
  const repsArbitrary = fc.array(fc.integer({ min: 11, max: 16 }), { minLength: 3, maxLength: 3 });
  fc.assert(
    fc.property(repsArbitrary, repsArbitrary, (latestReps, earlierReps) => {
      const suggestion = suggestAfter([createSets(12, latestReps), createSets(12, earlierReps)]);
      expect(suggestion !== undefined).toBe(![...latestReps, ...earlierReps].includes(11));
    }),
  );
});
