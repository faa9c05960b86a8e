import { expect, test } from 'vitest';
import { createExerciseMatcher } from '../src/history/exercise-matcher';
import { exercises } from './history-helpers';

const matchExercise = createExerciseMatcher(exercises);

const STOCK_MOVEMENTS_BY_SUFFIX = {
  ' (Barbell)':
    'Squat,Front Squat,Bench Press,Deadlift,Romanian Deadlift,Bent Over Row,Shrug,Skullcrusher,Preacher Curl,Hip Thrust',
  ' (Dumbbell)':
    'Bicep Curl,Hammer Curl,Incline Curl,Incline Bench Press,Overhead Press,Arnold Press,Lateral Raise,Lunge',
  ' (Cable)': 'Lat Pulldown,Seated Row,Triceps Pushdown,Face Pull,Lateral Raise,Reverse Fly',
  ' (Machine)':
    'Leg Press,Leg Extension,Seated Leg Curl,Lying Leg Curl,Hack Squat,Chest Press,Chest Fly,Shoulder Press,' +
    'Seated Row,Seated Calf Raise,Hip Adduction',
  ' (Smith Machine)': 'Bench Press',
  '': 'Pull Up,Chin Up,Push Up,Triceps Dip,T Bar Row,Bulgarian Split Squat,Back Extension,Cable Crunch,Hanging Knee Raise,Plank',
};

test('matches the most logged stock names', () => {
  const names = Object.entries(STOCK_MOVEMENTS_BY_SUFFIX).flatMap(([suffix, movements]) =>
    movements.split(',').map((movement) => movement + suffix),
  );
  expect(names.filter((name) => matchExercise(name) === null)).toEqual([]);
});

test('matches every English name and alias to its own exercise', () => {
  const mismatchedNames = exercises.flatMap(({ id, names, aliases }) =>
    [names.en, ...aliases].filter((name) => matchExercise(name) !== id),
  );
  expect(mismatchedNames).toEqual([]);
});

test('matches no translated name to another exercise', () => {
  const mismatchedNames = exercises.flatMap(({ id, names }) =>
    Object.values(names).filter((name) => ![id, null].includes(matchExercise(name))),
  );
  expect(mismatchedNames).toEqual([]);
});

test.each([
  ['SQUAT (BARBELL)', 'barbell-back-squat'],
  ['Biceps Curls (Dumbbell)', 'dumbbell-curl'],
  ['Push Up (Bodyweight)', 'push-up'],
  ['Push Up (Wide)', 'wide-push-up'],
  ['Beinpresse', 'leg-press'],
])('matches %s', (name, expected) => {
  expect(matchExercise(name)).toBe(expected);
});

test.each(['Squat', 'Curl', 'Sandbag Hug Squat', 'Cable Twist (Down to up)', 'Deadlift (Smith Machine)', '???'])(
  'leaves %s unmatched',
  (name) => {
    expect(matchExercise(name)).toBeNull();
  },
);
