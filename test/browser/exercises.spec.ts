import { expect } from '@playwright/test';
import { readSnapshot } from '@workout/catalog/snapshot';
import { createWorkoutDocument } from '../harness/documents';
import { test } from './fixtures';

const { exercises } = readSnapshot();
const pushUp = exercises.find(({ id }) => id === 'push-up');
const getRows = (app) => app.getByRole('button', / · /);

test('acceptance 1: the filters chest and dumbbell list exactly those exercises', async ({ app }) => {
  await app.openPath();
  await app.getByRole('checkbox', 'Chest').click();
  await app.getByRole('checkbox', 'Dumbbell').click();

  const expected = exercises.filter(
    ({ primaryMuscle, equipment }) => primaryMuscle === 'chest' && equipment === 'dumbbell',
  );
  await expect(getRows(app)).toHaveCount(expected.length);
  for (const { names } of expected)
    await expect(app.getByRole('button', `${names.en} Chest · Dumbbell`)).toBeAttached();
});

test('acceptance 2: Clear restores the list after filters without a match', async ({ app }) => {
  await app.openPath();
  const firstRowText = await getRows(app).first().textContent();
  await app.getByRole('checkbox', 'Calves').click();
  await app.getByRole('checkbox', 'Ball').click();
  await expect(app.getText('No exercises match these filters')).toBeVisible();

  await app.pressButton('Clear');
  await expect(getRows(app).filter({ hasText: firstRowText })).toBeInViewport();
  await expect(app.page.getByRole('checkbox', { checked: true })).toHaveText(['All muscles', 'Any equipment']);
});

test('the list has its rows in the first frame after returning to it', async ({ app }) => {
  await app.openPath();
  const row = await getRows(app).first().elementHandle();
  await app.openTab('Calendar');
  await expect(app.getText('Current streak')).toBeVisible();
  await row.evaluate((element) => {
    const isDrawn = () => element.checkVisibility({ contentVisibilityAuto: true });
    window.isDrawnInFirstFrame = new Promise((resolve) => addEventListener('click', resolve))
      .then(() => new Promise(requestAnimationFrame))
      .then(() => scheduler.postTask(isDrawn, { priority: 'user-blocking' }));
  });
  await app.getByRole('tab', 'Exercises').tap();
  expect(await app.page.evaluate(() => window.isDrawnInFirstFrame)).toBe(true);
});

for (const [locale, query, expectedName] of [
  ['ru-RU', 'bench', /^Жим штанги лёжа Грудь/],
  ['fr-FR', 'developpe couche', /^Développé couché à la barre/],
  ['zh-CN', '卧推', /^杠铃卧推/],
]) {
  test(`a ${locale} browser finds the bench press by "${query}"`, async ({ openDevice }) => {
    const app = await openDevice({ locale });
    await app.openPath();
    await app.getByRole('searchbox').fill(query);
    await expect(app.getByRole('button', expectedName)).toBeVisible();
  });
}

test('the first launch shows the catalog text while the API is unreachable', async ({ app, context }) => {
  await context.route(
    (url) => !url.pathname.startsWith('/app/'),
    (route) => route.abort(),
  );
  await app.openPath('exercise/push-up');
  await expect(app.getText('Video needs a connection')).toBeVisible();
  await expect(app.getText(pushUp.instructions.en[0])).toBeVisible();
});

test("an editor's change reaches the app and stays there offline", async ({ openDevice, server }) => {
  const app = await openDevice({ serviceWorkers: 'allow' });
  await server.runSql(
    `update exercises set common_mistake = common_mistake || '{"en": "Edited advice."}' where id = 'v-up'`,
  );
  await app.openPath('exercise/v-up');
  await expect(app.getText('Edited advice.')).toBeVisible();

  await app.waitUntilCached();
  await app.setOffline(true);
  await app.page.reload();
  await expect(app.getText('Edited advice.')).toBeVisible();
});

test("an editor's change stays when the shipped text loads after it", async ({ app, server }) => {
  await server.runSql(
    `update exercises set common_mistake = common_mistake || '{"en": "Newer advice."}' where id = 'v-up'`,
  );
  const heldRoute = new Promise((resolve) => app.page.route(/shipped-guides/, resolve));
  await app.page.route('**/catalog/version', (route) => heldRoute.then(() => route.continue()));
  await app.openPath('exercise/v-up');
  await expect(app.getText('Newer advice.')).toBeVisible();

  await app.page.locator('script[src*=shipped-guides]').evaluate((script) => {
    window.guidesLoad = new Promise((resolve) => script.addEventListener('load', () => requestIdleCallback(resolve)));
  });
  await (await heldRoute).continue();
  await app.page.evaluate(() => window.guidesLoad);
  await expect(app.getText('Newer advice.')).toBeVisible();
});

test("a guest's Add to workout continues after sign-up", async ({ app }) => {
  await app.openPath('exercise/push-up');
  await app.pressButton('Add to workout');
  await app.signUp();
  await app.pressDialogButton('New workout');
  await expect(app.getByRole('group', 'Push-Up')).toBeVisible();
});

test('Add to workout appends to an existing workout', async ({ app, member }) => {
  await member.pushDocuments(createWorkoutDocument());
  await app.openAs(member, 'exercise/plank');
  await app.pressButton('Add to workout');
  await app.pressDialogButton(/^Push day/);
  await expect
    .poll(async () => (await member.pullPage()).documents[0].body.items.at(-1))
    .toMatchObject({ exerciseId: 'plank', durationSec: 30 });
});
