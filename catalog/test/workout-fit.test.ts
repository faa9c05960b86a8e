import { GEAR } from '@workout/core/model/exercise';
import { WorkoutItemSchema } from '@workout/core/model/workout';
import { fitWorkout, listFittedItems } from '@workout/core/model/workout-fit';
import fc from 'fast-check';
import * as v from 'valibot';
import { describe, expect, test } from 'vitest';
import { readSnapshot } from '../src/snapshot';

const { exercises, workouts } = readSnapshot();
const exercisesById = new Map(exercises.map((exercise) => [exercise.id, exercise]));
const getExercise = (item) => exercisesById.get(item.exerciseId);
const getMovement = ({ movementPattern, primaryMuscle }) => `${movementPattern}/${primaryMuscle}`;

describe.each(workouts)('$id, fitted to any equipment,', ({ items }) => {
  const assertForAnyGear = (checkFits) =>
    fc.assert(
      fc.property(fc.subarray([...GEAR]), (gear) => void checkFits(fitWorkout(items, gear, exercisesById), gear)),
      { examples: [[[]]] },
    );

  test('asks for no absent gear', () => {
    assertForAnyGear((fits, gear) => {
      expect(gear).toEqual(expect.arrayContaining(listFittedItems(fits).flatMap((item) => getExercise(item).needs)));
    });
  });

  test('keeps each movement pattern and muscle', () => {
    assertForAnyGear((fits) => {
      for (const { original, fitted = original } of fits)
        expect(getMovement(getExercise(fitted))).toBe(getMovement(getExercise(original)));
    });
  });

  test('leaves out only what no exercise can replace', () => {
    assertForAnyGear((fits, gear) => {
      const possibleMovements = exercises
        .filter(({ needs }) => needs.every((need) => gear.includes(need)))
        .map(getMovement);
      for (const { original, fitted } of fits)
        expect(fitted !== undefined).toBe(possibleMovements.includes(getMovement(getExercise(original))));
    });
  });

  test('has valid items', () => {
    assertForAnyGear((fits) => expect(v.is(v.array(WorkoutItemSchema), listFittedItems(fits))).toBe(true));
  });
});

test.each([
  ['barbell-bench-press', ['dumbbell', 'bench'], 'dumbbell-bench-press'],
  ['barbell-bench-press', [], 'push-up'],
  ['barbell-curl', ['dumbbell'], 'dumbbell-curl'],
])('%s with %j becomes %s', (exerciseId, gear, expectedId) => {
  const item = { exerciseId, sets: 4, reps: 8, restSec: 90 };
  expect(listFittedItems(fitWorkout([item], gear, exercisesById))).toEqual([{ ...item, exerciseId: expectedId }]);
});

test('heavy sets of five become sets of ten with lighter gear', () => {
  const item = { exerciseId: 'barbell-bench-press', sets: 4, reps: 5, restSec: 180 };
  expect(listFittedItems(fitWorkout([item], ['dumbbell'], exercisesById))).toMatchObject([
    { sets: 4, reps: 10, restSec: 60 },
  ]);
});
