import { expect } from '@playwright/test';
import { BENCH_PRESS_ITEM, createWorkoutDocument } from '../harness/documents';
import { pullBodies, test } from './fixtures';

test('My equipment filters the library', async ({ app }) => {
  await app.openPath();
  await app.getByRole('checkbox', 'My equipment').click();
  await app.page.getByRole('dialog').getByRole('checkbox', { name: 'Dumbbell' }).click();
  await app.pressDialogButton('Done');
  await app.page.getByRole('searchbox').fill('dumbbell press');
  await expect(app.getByRole('button', /^Dumbbell Floor Press/)).toBeVisible();
  await expect(app.getByRole('button', /^Dumbbell Bench Press/)).toBeHidden();
});

test('a fitted workout swaps what it can, and says what it cannot', async ({ app, member }) => {
  const workout = createWorkoutDocument({
    items: [BENCH_PRESS_ITEM, { ...BENCH_PRESS_ITEM, exerciseId: 'lat-pulldown' }],
  });
  await member.pushDocuments(workout);
  await app.openAs(member, `workout/${workout.id}`);
  await app.pressButton(/^Fit to my equipment/);
  for (const name of ['Dumbbell', 'Bench']) await app.getByRole('checkbox', name).click();
  await expect(app.getByRole('button', 'Dumbbell Bench Press Instead of Barbell Bench Press')).toBeVisible();
  await expect(app.getByRole('button', /^Lat Pulldown Nothing similar fits/)).toBeVisible();
  await app.pressButton('Save as my workout');
  await expect(app.getByRole('heading', 'Push day (my equipment)')).toBeVisible();
  await expect
    .poll(async () => (await pullBodies(member, 'workout')).at(-1).items)
    .toEqual([{ ...BENCH_PRESS_ITEM, exerciseId: 'dumbbell-bench-press' }]);
});
