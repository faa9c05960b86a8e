import { expect } from '@playwright/test';
import { readSnapshot } from '@workout/catalog/snapshot';
import { pullBodies } from '../browser/fixtures';
import { createWorkoutDocument } from '../harness/documents';
import { test } from './fixtures';

const MAX_TAB_COUNT = 80;

test.use({ isMobile: false, hasTouch: false });

async function tabTo(control) {
  await expect(control).toBeVisible();
  for (
    let count = 0;
    count < MAX_TAB_COUNT && !(await control.evaluate((element) => element.matches(':focus')));
    count += 1
  )
    await control.page().keyboard.press('Tab');
  await expect(control).toBeFocused();
}

test('a workout can be done with the keyboard alone', async ({ app, member, page }) => {
  async function activateControl(role, name, key = 'Enter') {
    await tabTo(app.getByRole(role, name).last());
    await page.keyboard.press(key);
  }
  await member.pushDocuments(createWorkoutDocument());
  await app.openAs(member, 'calendar');
  await activateControl('tab', 'Workouts');
  await activateControl('button', /^Push day/);
  await activateControl('button', 'Start');
  await activateControl('button', 'Set 1: Normal');
  await activateControl('radio', 'Warm-up', 'Space');
  await activateControl('button', 'Done');
  await activateControl('textbox', 'Weight, set 1', '5');
  for (const name of ['Log set 1 of 3', 'Log set 2 of 3', 'Log set 3 of 3', 'Finish workout'])
    await activateControl('button', name);
  await expect
    .poll(() => pullBodies(member, 'session'))
    .toMatchObject([{ items: [{ sets: [{ kind: 'warm_up', weight: { value: 5 } }, {}, {}] }] }]);
});

test('Tab follows the order of a list whose rows are recycled', async ({ app, page }) => {
  const names = readSnapshot()
    .exercises.map((exercise) => exercise.names.en)
    .sort(new Intl.Collator('en').compare);
  await app.openPath();
  await tabTo(app.getByRole('button', new RegExp(`^${names[0]}`)));
  for (const name of names.slice(1, 30)) {
    await page.keyboard.press('Tab', { delay: 100 });
    await expect(page.locator(':focus')).toContainText(name);
  }
});

test('Escape closes a dialog and returns the focus', async ({ app, page }) => {
  await app.openPath('profile');
  const languageRow = app.getByRole('button', /^Language/);
  await tabTo(languageRow);
  await page.keyboard.press('Enter');
  await expect(app.getByRole('dialog')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(app.getByRole('dialog')).toBeHidden();
  await expect(languageRow).toBeFocused();
});
