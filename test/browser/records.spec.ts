import { expect } from '@playwright/test';
import { createSessionDocument, createWorkoutDocument } from '../harness/documents';
import { test } from './fixtures';

test.beforeEach(async ({ app, member }) => {
  await member.pushDocuments(
    createSessionDocument({
      startedAt: '2020-01-04T17:00:00.000Z',
      endedAt: '2020-01-04T17:45:00.000Z',
      localDate: '2020-01-04',
    }),
  );
  await app.startWorkout(member, createWorkoutDocument());
  await app.getField('Weight, set 1').fill('70');
  await app.pressButton('Log set 1 of 3');
  await app.finishEarly();
});

test('the summary celebrates a new record', async ({ app }) => {
  await expect(app.getByRole('heading', 'New record!')).toBeVisible();
  await expect(app.getByRole('button', /^Barbell Bench Press Heaviest weight · 70 kg/)).toBeVisible();
});

test('an exercise shows its records, chart and history', async ({ app }) => {
  await app.openPath('exercise/barbell-bench-press');
  await app.pressButton('My records and history');
  await expect(app.getByRole('group', 'Heaviest weight: 70 kg')).toBeVisible();
  await app.getByRole('radio', 'All').click();
  await expect(app.getByRole('img', /^Heaviest weight: 61 kg, 4 Jan 2020 – 70 kg/)).toBeVisible();
  await expect(app.getByRole('button', '4 January 2020 135 lb × 8')).toBeVisible();
});
