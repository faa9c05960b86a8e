import { expect } from '@playwright/test';
import { BENCH_PRESS_ITEM, createPlanDocument, createWorkoutDocument, PLANK_ITEM } from '../harness/documents';
import { test } from './fixtures';

const DRAG_STEP_COUNT = 20;

/** Drags with real touch events, one per frame. */
async function dragByTouch(page, source, target) {
  const client = await page.context().newCDPSession(page);
  await source.hover();
  const [from, to] = [await source.boundingBox(), await target.boundingBox()];
  for (let step = 0; step <= DRAG_STEP_COUNT; step += 1) {
    const y = from.y + from.height / 2 + ((to.y - from.y - to.height / 2) * step) / DRAG_STEP_COUNT;
    await client.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: from.x + from.width / 2, y }],
    });
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
  await client.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

async function openEditor(app, member) {
  const workout = createWorkoutDocument({ items: [BENCH_PRESS_ITEM, PLANK_ITEM] });
  await member.pushDocuments(workout);
  await app.openAs(member, `workout/${workout.id}`);
  await app.pressButton('Edit');
}

const getItemRows = (app) => app.getByRole('button', / × /);

test('acceptance 3: a new workout is saved in the order that a drag gave it', async ({ app, page }) => {
  await app.openPath('workouts');
  await expect(app.getText('Build your first workout')).toBeVisible();
  await app.pressButton('New workout');
  await app.signUp();
  await app.getField('Name').fill('Push day');
  await app.addExercises(['Barbell Bench Press', 'Arnold Press', 'Push-Up']);

  const handles = page.getByTestId('drag-handle');
  await dragByTouch(page, handles.last(), handles.first());
  await expect(app.getByRole('group').first()).toHaveAccessibleName('Push-Up');
  await app.pressButton('Save');

  await expect(app.getByRole('heading', 'My workouts')).toBeVisible();
  await app.pressButton(/^Push day 3 exercises/);
  await expect(getItemRows(app)).toHaveText([/^Push-Up/, /^Barbell Bench Press/, /^Arnold Press/]);
});

test('acceptance 4: 150 reps block saving, and the field shows 1–100', async ({ app, member }) => {
  await openEditor(app, member);
  await app.getField('Reps').fill('150');
  await app.pressButton('Save');
  await expect(app.getByRole('group', 'Barbell Bench Press').getByRole('alert')).toHaveText('1–100');
  expect((await member.pullPage()).documents[0].body.items[0].reps).toBe(10);
});

test('acceptance 5: a copy of a ready-made workout is editable, and the original is unchanged', async ({ app }) => {
  await app.openPath('workouts');
  await app.pressButton(/First Steps/);
  await app.pressButton('Copy');
  await app.signUp();
  await expect(app.getField('Name')).toHaveValue('First Steps (copy)');
  await app.getField('Name').fill('My start');
  await app.pressButton('Save');

  await app.pressButton(/^My start 8 exercises/);
  await expect(app.getByRole('button', 'Edit')).toBeVisible();
  await app.pressButton('Back');
  await app.pressButton(/First Steps 8 exercises/);
  await expect(app.getByRole('heading', 'First Steps')).toBeVisible();
  await expect(app.getByRole('button', 'Edit')).toBeHidden();
});

test('Move up reorders an item together with its typed values', async ({ app, member }) => {
  await openEditor(app, member);
  await app.getField('Seconds').fill('45');
  await app.getByRole('group', 'Plank').getByRole('button', { name: 'Move up' }).click();
  await app.pressButton('Save');
  await app.pressButton(/^Push day/);
  await expect(getItemRows(app)).toHaveText([/^Plank\s2 × 45 s/, /^Barbell Bench Press\s3 × 10/]);
});

test('a workout without exercises is not saved', async ({ app, member }) => {
  await app.openAs(member, 'workout-editor');
  await app.getField('Name').fill('Empty');
  await app.pressButton('Save');
  await expect(app.getByRole('alert')).toHaveText('A workout needs 1–40 exercises');
});

for (const [control, goBack] of [
  ['the app', (app) => app.pressButton('Back')],
  ['the browser', (app) => app.page.evaluate(() => history.back())],
]) {
  test(`going back in ${control} asks before it discards edits`, async ({ app, member }) => {
    await openEditor(app, member);
    await app.getField('Name').fill('Unsaved');
    await goBack(app);
    await app.pressDialogButton('Keep editing');
    await expect(app.getField('Name')).toHaveValue('Unsaved');
  });
}

test('deleting a workout says how many plans it removes', async ({ app, member }) => {
  const workout = createWorkoutDocument();
  await member.pushDocuments(
    workout,
    ...['2020-01-01', '2099-01-01', '2099-01-02'].map((date) => createPlanDocument({ workoutId: workout.id, date })),
  );
  await app.openAs(member, `workout/${workout.id}`);
  await app.pressButton('Delete workout');
  await expect(app.getText(/^This also removes 2 upcoming plans/)).toBeVisible();
  await app.pressDialogButton('Delete');
  await expect(app.getText('Build your first workout')).toBeVisible();
});
