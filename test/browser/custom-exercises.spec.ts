import { expect } from '@playwright/test';
import { test } from './fixtures';

test.beforeEach(async ({ app, member }) => {
  await app.openAs(member, 'workouts');
  await app.pressButton('Start a free session');
  await app.pressButton('New exercise');
});

test('a custom exercise needs a name', async ({ app }) => {
  await app.pressButton('Save');
  await expect(app.getByRole('alert')).toHaveText('Use 1–100 characters');
});

test('a custom exercise that is removed from the library stays in history', async ({ app }) => {
  await app.getField('Name').fill('Tyre Flip');
  for (const name of ['Save', 'Add 1 exercise', 'Log set 1 of 3']) await app.pressButton(name);
  await app.finishEarly();
  for (const name of [/^Tyre Flip/, 'About this exercise', 'Edit', 'Remove from my library', 'Back', 'Back'])
    await app.pressButton(name);
  await expect(app.getByRole('button', 'Tyre Flip 10 reps')).toBeVisible();

  await app.openPath();
  await app.getByRole('searchbox').fill('tyre');
  await expect(app.getText('No exercises match these filters')).toBeVisible();
});

test('closing the editor asks before it discards a typed name', async ({ app }) => {
  await app.getField('Name').fill('Tyre Flip');
  await app.getByRole('dialog', 'New exercise').getByRole('button', { name: 'Close' }).click();
  await app.pressDialogButton('Keep editing');
  await expect(app.getField('Name')).toHaveValue('Tyre Flip');
});
