import { MESSAGES } from '@workout/core/messages/messages';
import { EQUIPMENT, MUSCLES } from '@workout/core/model/exercise';
import { createSearchIndex, searchExercises } from '@workout/core/model/exercise-search';
import { LANGUAGES } from '@workout/core/model/language';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readSnapshot } from '../src/snapshot';

const { exercises } = readSnapshot();
const indexByLanguage = Object.fromEntries(
  LANGUAGES.map((language) => [
    language,
    createSearchIndex(exercises, language, ({ primaryMuscle }) => MESSAGES[language][`muscle.${primaryMuscle}`]),
  ]),
);

function searchIds(language, query, filter = {}) {
  return searchExercises(indexByLanguage[language], { query, muscles: [], equipment: [], ...filter }).map(
    ({ id }) => id,
  );
}

test.each([
  ['ru', 'bench'],
  ['ru', 'жим лежа'],
  ['fr', 'developpe'],
  ['de', 'BANKDRUCKEN'],
  ['de', 'bankdruecken'],
  ['zh-Hans', '卧推杠铃'],
  ['en', 'press bench'],
  ['en', 'benchpress'],
  ['en', 'barbell chest'],
  ['zh-Hans', '杠铃 胸'],
])('in %s, %j finds the bench press', (language, query) => {
  expect(searchIds(language, query)).toContain('barbell-bench-press');
});

test.each([
  ['push ups', 'push-up'],
  ['plank', 'plank'],
  ['bench press', 'barbell-bench-press'],
])('%j lists %s first', (query, expectedId) => {
  expect(searchIds('en', query)[0]).toBe(expectedId);
});

test('an exercise is found by the words of its name in any order and case', () => {
  fc.assert(
    fc.property(fc.constantFrom(...exercises), fc.constantFrom(...LANGUAGES), (exercise, language) => {
      const query = exercise.names[language].split(' ').reverse().join('  ').toUpperCase();
      expect(searchIds(language, query)).toContain(exercise.id);
    }),
  );
});

test('filters match any chosen muscle and any chosen equipment', () => {
  fc.assert(
    fc.property(
      fc.subarray([...MUSCLES], { minLength: 1 }),
      fc.subarray([...EQUIPMENT], { minLength: 1 }),
      (muscles, equipment) => {
        const expected = exercises.filter(
          (exercise) => muscles.includes(exercise.primaryMuscle) && equipment.includes(exercise.equipment),
        );
        expect(searchIds('en', '', { muscles, equipment }).sort()).toEqual(expected.map(({ id }) => id).sort());
      },
    ),
  );
});

test('a retired exercise is not indexed', () => {
  expect(createSearchIndex([{ ...exercises[0], isRetired: true }], 'en')).toEqual([]);
});
