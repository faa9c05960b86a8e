import { expect } from '@playwright/test';
import { BENCH_PRESS_ITEM, createSessionDocument, createWorkoutDocument, PLANK_ITEM } from '../harness/documents';
import { pullBodies, test } from './fixtures';

const CURL_ITEM = { exerciseId: 'dumbbell-curl', sets: 3, reps: 12, restSec: 60 };

test('set types and RPE are logged', async ({ app, member }) => {
  await app.startWorkout(member, createWorkoutDocument());
  for (const [number, options] of [
    [1, ['Warm-up']],
    [2, ['To failure', '9.5']],
    [3, ['Drop set']],
  ]) {
    await app.pressButton(`Set ${number}: Normal`);
    for (const option of options) await app.getByRole('radio', option).click();
    await app.pressDialogButton('Done');
    await app.pressButton(`Log set ${number} of 3`);
  }
  await app.pressButton('Finish workout');
  await expect(app.getByRole('button', /Warm-up 10 reps · To failure · RPE 9.5 10 reps · Drop set$/)).toBeVisible();
  await expect
    .poll(() => pullBodies(member, 'session'))
    .toMatchObject([{ items: [{ sets: [{ kind: 'warm_up' }, { kind: 'failure', rpe: 9.5 }, { kind: 'drop' }] }] }]);
});

test('a note comes back in the next session', async ({ app, member }) => {
  const workout = createWorkoutDocument();
  await app.startWorkout(member, workout);
  await app.getField('Note').fill('Pins at 4');
  await app.finishEarly();
  await app.openPath(`workout/${workout.id}`);
  await app.pressButton('Start');
  await expect(app.getField('Note')).toHaveValue('Pins at 4');
});

test('a superset from the editor alternates, and rests after the round', async ({ app, member }) => {
  const workout = createWorkoutDocument({ items: [BENCH_PRESS_ITEM, CURL_ITEM] });
  await member.pushDocuments(workout);
  await app.openAs(member, `workout/${workout.id}`);
  await app.pressButton('Edit');
  await app.getByRole('checkbox', 'Superset with next exercise').click();
  for (const name of ['Save', /^Push day/, 'Start', 'Log set 1 of 3']) await app.pressButton(name);
  await expect(app.getByRole('heading', 'Dumbbell Curl')).toBeVisible();
  await expect(app.getByRole('timer')).toBeHidden();
  await app.pressButton('Log set 1 of 3');
  await expect(app.getByRole('heading', 'Barbell Bench Press')).toBeVisible();
  await expect(app.getByRole('timer')).toBeVisible();
});

test('the plate calculator loads the bar with the plates at hand', async ({ app, member }) => {
  await app.startWorkout(member, createWorkoutDocument());
  await app.getField('Weight, set 1').fill('101');
  await app.pressButton('Plates');
  await app.getByRole('checkbox', '25').click();
  await expect(app.getText('Each side: 20 + 20')).toBeVisible();
  await app.pressButton('Use 100 kg');
  await expect(app.getField('Weight, set 1')).toHaveValue('100');
});

test('a suggestion applies only when asked', async ({ app, member }) => {
  const sets = Array(3).fill({ kind: 'normal', reps: 12, weight: { value: 12, unit: 'kg' } });
  const items = [{ exerciseId: CURL_ITEM.exerciseId, sets }];
  await member.pushDocuments(createSessionDocument({ items }), createSessionDocument({ items }));
  await app.startWorkout(member, createWorkoutDocument({ items: [CURL_ITEM] }));
  await expect(app.getText('3 × 12 twice: try 14 kg')).toBeVisible();
  await expect(app.getField('Weight, set 3')).toHaveValue('12');
  await app.pressButton('Use');
  await expect(app.getField('Weight, set 3')).toHaveValue('14');
});

test('changes to an open set survive a reload', async ({ app, member }) => {
  await app.startWorkout(member, createWorkoutDocument());
  await app.getField('Weight, set 3').fill('70');
  await app.pressButton('Log set 1 of 3');
  await expect(app.getByRole('timer')).toBeVisible();
  await app.page.reload();
  await expect(app.getField('Weight, set 3')).toHaveValue('70');
});

test('a prefilled weight is shown for an exercise that usually has none', async ({ app, member }) => {
  const sets = [{ kind: 'normal', reps: 12, weight: { value: 10, unit: 'kg' } }];
  await member.pushDocuments(createSessionDocument({ items: [{ exerciseId: 'russian-twist', sets }] }));
  await app.startWorkout(member, createWorkoutDocument({ items: [{ ...CURL_ITEM, exerciseId: 'russian-twist' }] }));
  await expect(app.getField('Weight, set 1')).toHaveValue('10');
});

test('a changed rest applies to the next set, and is listed at Finish', async ({ app, member }) => {
  await app.startWorkout(member, createWorkoutDocument());
  await app.pressButton('Rest · 1:30');
  await app.getByRole('radio', '3:00').click();
  await app.pressButton('Log set 1 of 3');
  await expect(app.getByRole('timer')).toHaveText(/3:00|2:5\d/);
  await app.pressButton('Finish');
  await app.pressDialogButton('Finish');
  await expect(app.getByRole('dialog')).toContainText('Barbell Bench Press 3 × 10 · rest 90 s → 3 × 10 · rest 180 s');
});

test('the next set stays in view on a small phone', async ({ app, member, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.startWorkout(member, createWorkoutDocument());
  for (const number of [1, 2]) await app.pressButton(`Log set ${number} of 3`);
  await expect(app.getField('Reps, set 3')).toBeInViewport({ ratio: 1 });
});

test('a suggested time is offered for the workout at Finish', async ({ app, member }) => {
  const items = [{ exerciseId: 'plank', sets: Array(2).fill({ kind: 'normal', durationSec: 30 }) }];
  await member.pushDocuments(createSessionDocument({ items }), createSessionDocument({ items }));
  await app.startWorkout(member, createWorkoutDocument({ items: [PLANK_ITEM] }));
  await app.pressButton('Use');
  await expect(app.getText('2 × 35 s · rest 20 s')).toBeVisible();
  await app.pressButton('Finish');
  await app.pressDialogButton('Finish');
  await expect(app.getByRole('dialog')).toContainText('→ 2 × 35 s');
});
