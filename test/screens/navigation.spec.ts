import { readdirSync } from 'node:fs';
import { expect } from '@playwright/test';
import { MESSAGES } from '@workout/core/messages/messages';
import { resolvePath, test } from './fixtures';
import { SCREENS } from './screens';

test('every route has a screen in the table', () => {
  const routeNames = readdirSync('app/src/routes', { recursive: true })
    .filter((path) => path.endsWith('.ts') && !path.endsWith('_layout.ts'))
    .map((path) => path.replace('.ts', ''));
  expect(Object.keys(SCREENS).sort()).toEqual(routeNames.sort());
});

for (const [name, screen] of Object.entries(SCREENS)) {
  test(`${name} opens from a link, survives a reload, and leads to the tabs`, async ({ app, openScreen }) => {
    await openScreen(screen);
    await app.page.reload();
    await expect(app.getText(MESSAGES.en[screen.messageId])).toBeVisible();
    if (!name.startsWith('(tabs)')) await app.pressButton(/^(Back|Close)$/);
    if (screen.hasActiveSession) await app.pressDialogButton('Continue later');
    await expect(app.getByRole('tablist')).toBeVisible();
  });
}

test('no link leaves a guest without a way into the app', async ({ app, sample }) => {
  for (const { path } of Object.values(SCREENS)) {
    await app.openPath(resolvePath(path, sample));
    const exits = app.getByRole('tablist').or(app.getByRole('button', /^(Back|Close)$/));
    await expect(exits.first(), path).toBeVisible();
  }
});

test("the browser's Back and Forward retrace tabs and screens", async ({ app, openScreen }) => {
  await openScreen(SCREENS['(tabs)/index']);
  await app.openTab('Calendar');
  await app.pressButton('Progress');
  await app.pressButton(/^Body weight/);
  for (const heading of ['Progress', 'Calendar', 'Exercises']) {
    await app.page.goBack();
    await expect(app.getByRole('heading', heading)).toBeVisible();
  }
  for (const heading of ['Calendar', 'Progress', 'Body weight']) {
    await app.page.goForward();
    await expect(app.getByRole('heading', heading)).toBeVisible();
  }
});

test("the console's section survives a reload and follows Back", async ({ app, server }) => {
  await app.page.goto(`${server.url}/console/`);
  await app.submitCredentials(await server.createMember({ role: 'agent' }));
  await app.pressButton('Reports');
  await app.page.reload();
  await expect(app.getByRole('button', 'Reports')).toHaveAttribute('aria-current', 'true');
  await app.page.goBack();
  await expect(app.getByRole('button', 'Threads')).toHaveAttribute('aria-current', 'true');
});
