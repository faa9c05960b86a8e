import { readExerciseDefinitions } from '@workout/catalog/definitions';
import { expect, test } from 'vitest';
import { MUSCLES, type MuscleName, type MuscleSelection } from '../src/body/muscles';
import { listMotionIds, loadMotion } from '../src/motion/load-motions';

const exercises = readExerciseDefinitions();

type MuscleGroup = Exclude<(typeof exercises)[number]['primaryMuscle'], 'full_body'>;

/** The catalog lists a muscle that has no group of its own, such as the adductors, under an adjacent group. */
const MUSCLES_BY_GROUP: Record<MuscleGroup, MuscleName[]> = {
  chest: ['chest'],
  back: ['lats', 'midBack', 'lowerBack', 'traps'],
  shoulders: ['frontDelts', 'sideDelts', 'rearDelts', 'rotatorCuff', 'neck'],
  biceps: ['biceps', 'brachialis'],
  triceps: ['triceps'],
  abs: ['abs', 'obliques'],
  glutes: ['glutes', 'abductors'],
  quads: ['quads', 'adductors'],
  hamstrings: ['hamstrings'],
  calves: ['calves', 'tibialis'],
};

function listMuscleNames(selections: MuscleSelection[] = []): MuscleName[] {
  return selections.flatMap((selection) => MUSCLES[selection].map(({ name }) => name));
}

test("motion ids equal the catalog's exercise ids", () => {
  expect(listMotionIds()).toEqual(exercises.map(({ id }) => id).sort());
});

// Every muscle belongs to `full_body`.
const groupedExercises = exercises.flatMap(({ id, primaryMuscle }) =>
  primaryMuscle === 'full_body' ? [] : { id, group: primaryMuscle },
);

test.each(groupedExercises)('$id has a primary muscle in the group $group', async ({ id, group }) => {
  const { primaryMuscles } = await loadMotion(id);
  expect(listMuscleNames(primaryMuscles)).toContainEqual(expect.toBeOneOf(MUSCLES_BY_GROUP[group]));
});

test('no motion lists glutes as secondary, because light red shorts look like bare skin', async () => {
  const motions = await Promise.all(listMotionIds().map(loadMotion));
  const matches = motions.filter(({ secondaryMuscles }) => listMuscleNames(secondaryMuscles).includes('glutes'));
  expect(matches.map(({ id }) => id)).toEqual([]);
});
