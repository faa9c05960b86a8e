import { expect } from '@playwright/test';
import { BENCH_PRESS_ITEM, createWorkoutDocument, PLANK_ITEM } from '../harness/documents';
import { pullBodies, test } from './fixtures';

test('an added set survives a reload', async ({ app, member }) => {
  await app.startWorkout(member, createWorkoutDocument());
  await app.pressButton('Add set');
  await expect(app.getByRole('button', 'Log set 1 of 4')).toBeVisible();
  await app.page.reload();
  await expect(app.getByRole('button', 'Log set 1 of 4')).toBeVisible();
});

test('a weight typed for one exercise does not follow a swap', async ({ app, member }) => {
  await app.startWorkout(member, createWorkoutDocument());
  await app.getField('Weight, set 1').fill('80');
  await app.pressButton('Swap exercise');
  await app.getByRole('checkbox', /^Dumbbell Bench Press/).click();
  await app.pressDialogButton('Swap exercise');
  await expect(app.getByRole('heading', 'Dumbbell Bench Press')).toBeVisible();
  await expect(app.getField('Weight, set 1')).toHaveValue('');
});

for (const [choice, expectedItems] of [
  ['Update workout', [{ ...BENCH_PRESS_ITEM, sets: 2 }]],
  ['Only this time', [PLANK_ITEM, BENCH_PRESS_ITEM]],
]) {
  test(`"${choice}" at Finish decides what the workout keeps`, async ({ app, member }) => {
    await app.startWorkout(member, createWorkoutDocument({ items: [PLANK_ITEM, BENCH_PRESS_ITEM] }));
    for (const name of ['Remove exercise', 'Log set 1 of 3', 'Remove set', 'Log set 2 of 2', 'Finish workout'])
      await app.pressButton(name);
    await app.pressDialogButton(choice);
    await expect.poll(() => pullBodies(member, 'session')).toMatchObject([{ items: [{ sets: [{}, {}] }] }]);
    expect(await pullBodies(member, 'workout')).toMatchObject([{ items: expectedItems }]);
  });
}

test('changes to a ready-made workout can be saved as a copy', async ({ app, member }) => {
  await app.openAs(member, 'workout/first-steps');
  for (const name of ['Start', 'Add set', 'Finish']) await app.pressButton(name);
  await app.pressDialogButton('Finish');
  await app.pressDialogButton('Save as my workout');
  await expect.poll(() => pullBodies(member, 'workout')).toMatchObject([{ title: 'First Steps (copy)' }]);
});

test('a free session takes exercises as it goes', async ({ app, member }) => {
  await app.openAs(member, 'workouts');
  await app.pressButton('Start a free session');
  await app.getByRole('checkbox', /^Arnold Press/).click();
  await app.pressButton('Add 1 exercise');
  await app.pressButton('Log set 1 of 3');
  await app.addExercises(['Zottman Curl']);
  await app.finishEarly();
  await expect
    .poll(() => pullBodies(member, 'session'))
    .toMatchObject([
      {
        workoutId: null,
        items: [{ exerciseId: 'arnold-press', sets: [{ reps: 10 }] }, { exerciseId: 'zottman-curl' }],
      },
    ]);
});
