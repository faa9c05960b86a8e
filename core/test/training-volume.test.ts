import { expect, test } from 'vitest';
import { countSetsByMuscle, sumVolume } from '../src/model/training-volume';
import { exercises } from './history-helpers';

const exercisesById = new Map(exercises.map((exercise) => [exercise.id, exercise]));
const SET = { kind: 'normal', reps: 10, weight: { value: 50, unit: 'kg' } };

test.each([
  ['is weight times reps', 'barbell-bench-press', SET, 500],
  ['converts pounds', 'barbell-bench-press', { ...SET, weight: { value: 100, unit: 'lb' } }, 454],
  ['counts both dumbbells', 'dumbbell-curl', SET, 1000],
  ['ignores a warm-up', 'barbell-bench-press', { ...SET, kind: 'warm_up' }, 0],
  ['ignores assistance', exercises.find(({ weightMode }) => weightMode === 'assistance').id, SET, 0],
])('the volume %s', (_, exerciseId, set, expectedVolume) => {
  expect(sumVolume([{ items: [{ exerciseId, sets: [set] }] }], exercisesById, 'kg')).toBe(expectedVolume);
});

test('work sets are counted by primary muscle, most first', () => {
  const items = [
    { exerciseId: 'dumbbell-curl', sets: [{ ...SET, kind: 'warm_up' }, SET] },
    { exerciseId: 'barbell-bench-press', sets: [SET, SET] },
    { exerciseId: 'push-up', sets: [SET] },
  ];
  expect(countSetsByMuscle([{ items }], exercisesById)).toEqual([
    { muscle: 'chest', setCount: 3 },
    { muscle: 'biceps', setCount: 1 },
  ]);
});
