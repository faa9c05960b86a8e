import { expect } from '@playwright/test';
import { createPlanDocument, createSessionDocument, createWorkoutDocument } from '../harness/documents';
import { pullBodies, test } from './fixtures';

test.beforeEach(({ page }) => page.clock.setFixedTime(new Date('2027-01-06T12:00')));

test.describe('editing a session', () => {
  const session = createSessionDocument({ startedAt: '2027-01-04T17:00:12.345Z' });
  test.beforeEach(async ({ app, member }) => {
    await member.pushDocuments(session);
    await app.openAs(member, 'history');
    await app.pressButton(/^First Steps 4 Jan 2027/);
    await app.pressButton('Edit');
  });

  test('changes only what was edited', async ({ app, member }) => {
    await app.getField('Reps, set 1').fill('9');
    await app.pressButton('Save');
    await expect(app.getByRole('button', 'Barbell Bench Press 135 lb × 9')).toBeVisible();
    const [item] = session.body.items;
    await expect
      .poll(() => pullBodies(member, 'session'))
      .toEqual([{ ...session.body, isEdited: true, items: [{ ...item, sets: [{ ...item.sets[0], reps: 9 }] }] }]);
  });

  test('refuses a set without reps', async ({ app }) => {
    await app.getField('Reps, set 1').fill('');
    await app.pressButton('Save');
    await expect(app.getText('Reps, set 1: 1–9999')).toBeVisible();
  });
});

test('logging a past session completes its missed plan', async ({ app, member }) => {
  const workout = createWorkoutDocument();
  await member.pushDocuments(workout, createPlanDocument({ workoutId: workout.id }));
  await app.openAs(member, 'calendar');
  await app.getByRole('radio', / 4 January, Missed/).click();
  await app.pressButton('Log a past session');
  await app.getByRole('radio', /^Push day/).click();
  await app.getField('Weight, set 1').fill('62,5');
  await app.pressButton('Remove set 3');
  await app.pressButton('Save');
  await expect(app.getByRole('radio', / 4 January, Done$/)).toBeVisible();
  await expect
    .poll(() => pullBodies(member, 'session'))
    .toMatchObject([
      { localDate: '2027-01-04', items: [{ sets: [{ weight: { value: 62.5, unit: 'kg' } }, { reps: 10 }] }] },
    ]);
});

test('a week shows its volume and sets per muscle', async ({ app, member }) => {
  await member.pushDocuments(createSessionDocument({ localDate: '2027-01-03' }));
  await app.openAs(member, 'calendar');
  await app.pressButton('Progress');
  await expect(app.getText('No sets in this week')).toBeVisible();
  await app.getByRole('radio', '28/12: 490 kg').click();
  await expect(app.getByRole('img', 'Chest: 1 set')).toBeVisible();
});

test('body weight is charted, with one entry per day', async ({ app, member }) => {
  await member.pushDocuments({
    kind: 'bodyWeight',
    id: member.id,
    body: { date: '2026-12-01', weight: { value: 180, unit: 'lb' } },
  });
  await app.openAs(member, 'body-weight');
  for (const text of ['87', '78,4']) {
    await app.getField('Body weight (kg)').fill(text);
    await app.pressButton('Save');
    await expect(app.getField('Body weight (kg)')).toHaveValue('');
  }
  await expect(app.getByRole('img', 'Trend: 81.6 kg, 1 Dec 2026 – 78.4 kg, 6 Jan 2027')).toBeVisible();
  await expect(app.getByRole('button', /January 2027/)).toHaveCount(1);
});

test('a session without a workout can be saved as one', async ({ app, member }) => {
  const session = createSessionDocument({ workoutId: null, workoutTitle: 'Chest' });
  await member.pushDocuments(session);
  await app.openAs(member, `session/${session.id}`);
  await app.pressButton('Save as a workout');
  await expect
    .poll(() => pullBodies(member, 'workout'))
    .toMatchObject([{ title: 'Chest', items: [{ exerciseId: 'barbell-bench-press', sets: 1, reps: 8 }] }]);
});
