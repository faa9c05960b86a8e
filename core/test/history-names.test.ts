import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createExerciseMatcher } from '../src/history/exercise-matcher';
import { exercises, listItems, readInKilograms } from './history-helpers';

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
  ['Bench Press - Close Grip', 'close-grip-bench-press'],
  ['Lat Pulldown - Wide Grip (Cable)', 'lat-pulldown'],
  ['Chest Press (Plate Loaded)', 'machine-chest-press'],
  ['Incline Hammer Strength Chest Press', 'machine-incline-press'],
  ['Incline Bench Press (Smith)', 'smith-incline-bench-press'],
  ['Pull Up (Weighted)', 'pull-up'],
  ['Pull Up (Assisted)', 'assisted-pull-up'],
  ['Seated Cable Row - Bar Grip', 'seated-cable-row'],
  ['Rope Straight Arm Pulldown', 'straight-arm-pulldown'],
  ['Rowing (Machine)', 'rowing-machine'],
  ['DB Incline Flyes', 'incline-dumbbell-fly'],
  ['Cable Crunches', 'cable-crunch'],
  ['Decline Crunch', 'decline-crunch'],
  ['Lat Pulldown (Single Arm)', 'single-arm-lat-pulldown'],
  ['Single Arm Lat Pulldown', 'single-arm-lat-pulldown'],
  ['Leg Raise Parallel Bars', 'captains-chair-leg-raise'],
  ['Bent Over Row - Underhand (Barbell)', 'underhand-barbell-row'],
  ['Seated Wide-Grip Row (Cable)', 'wide-grip-seated-cable-row'],
  ['Seated Cable Row - Bar Wide Grip', 'wide-grip-seated-cable-row'],
  ['Chest Dip', 'chest-dip'],
  ['Chest Dip (Assisted)', 'assisted-dip'],
  ['Seated Leg Press (Machine)', 'horizontal-leg-press'],
  ['Leg Press Horizontal (Machine)', 'horizontal-leg-press'],
  ['Beinpresse', 'leg-press'],
  ['Seitheben (Kurzhantel)', 'dumbbell-lateral-raise'],
  ['Développé Couché Incliné (Haltère)', 'incline-dumbbell-press'],
  ['Jalón al Pecho (Cable)', 'lat-pulldown'],
  ['Elevacion Laterales (Máquina)', 'machine-lateral-raise'],
  ['Curl Bicipiti (Bilanciere)', 'barbell-curl'],
])('matches %s', (name, expected) => {
  expect(matchExercise(name)).toBe(expected);
});

test.each([
  ['unknown equipment', 'Squat,Curl,Incline Bench Press,Chest Fly,Hip Thrust,Lying Triceps Extension'],
  ['other equipment', 'Deadlift (Smith Machine),Squat (Machine),Hack Squat (Barbell),Yates Row (Dumbbell)'],
  ['another kind of load', 'Chin Up (Assisted),Pull Up (Band),Push Up (Weighted),Russian Twist (Weighted)'],
  ['one limb', 'Single Leg Press (Machine),Single Leg Extensions,One Arm Push Up'],
  ['another movement', 'Cable Twist (Down to up),Ring Dips,Oblique Crunch,Decline Leg Raise,Standing Leg Curls'],
  ['several meanings', 'Cable Kickback,Triceps Extension (Cable),Leg Curl,Butterfly,Remo (Máquina)'],
  ['no known word', 'Sandbag Hug,???,(Barbell)'],
])('leaves names with %s unmatched', (_, names) => {
  expect(names.split(',').filter((name) => matchExercise(name) !== null)).toEqual([]);
});

test.each([
  ['Date,Exercise Name,Reps,Set Order', 'Chest Fly', 'machine-chest-fly'],
  ['start_time,exercise_title,reps,end_time', 'Lunge', 'forward-lunge'],
  ['Date,Exercise,Reps,Category', 'Good Morning', 'barbell-good-morning'],
  ['Date,Exercise,Reps,Category', 'Chest Fly', null],
])('the app with the header %s determines the equipment of %s', (header, name, expected) => {
  expect(listItems(readInKilograms(header, `2025-03-03,${name},5,`))[0].exerciseId).toBe(expected);
});

test.each(['barbell', 'dumbbell', 'kettlebell', 'band', 'cable'])(
  'a name with "%s" matches only exercises that need one',
  (equipment) => {
    const matchedIds = exercises
      .flatMap(({ names, aliases }) => [...Object.values(names), ...aliases])
      .map((name) => matchExercise(`${name} (${equipment})`));
    const wrongExercises = exercises.filter(({ id, needs }) => matchedIds.includes(id) && !needs.includes(equipment));
    expect(wrongExercises.map(({ id }) => id)).toEqual([]);
  },
);

test('an unknown word at any position prevents a match', () => {
  const namesArbitrary = fc.constantFrom(...exercises.flatMap(({ names, aliases }) => [names.en, ...aliases]));
  const wordArbitrary = fc.constantFrom('Sandbag', '(Suspension)', '- Deficit', '21s');
  fc.assert(
    fc.property(namesArbitrary, wordArbitrary, fc.nat(6), (name, word, index) => {
      expect(matchExercise(name.split(' ').toSpliced(index, 0, word).join(' '))).toBeNull();
    }),
  );
});
