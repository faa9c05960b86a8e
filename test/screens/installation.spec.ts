import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect } from '@playwright/test';
import { MEDIA_DIRECTORY } from '@workout/catalog/media-manifest';
import { AppPage } from '../browser/app-page';
import { test } from '../browser/fixtures';
import { createWorkoutDocument } from '../harness/documents';
import { startTestServer } from '../harness/test-server';

test.use({ serviceWorkers: 'allow' });

async function replaceInFile(path, pattern, replacement) {
  await writeFile(path, (await readFile(path, 'utf8')).replace(pattern, replacement));
}

test('Chromium finds the web app installable', async ({ playwright, launchOptions, server }) => {
  // An incognito context can install nothing.
  const context = await playwright.chromium.launchPersistentContext('', launchOptions);
  const app = new AppPage(await context.newPage(), server.url);
  await app.openPath();
  const { installabilityErrors } = await (await context.newCDPSession(app.page)).send('Page.getInstallabilityErrors');
  await context.close();
  expect(installabilityErrors).toEqual([]);
});

test('a new release is picked up without losing the session in progress', async ({ page }) => {
  const webApp = await mkdtemp(join(tmpdir(), 'workout-exercise-'));
  await cp('dist/app', webApp, { recursive: true, filter: (path) => !/\.(br|gz)$/.test(path) });
  const server = await startTestServer({ directories: { media: MEDIA_DIRECTORY, webApp, console: webApp } });
  try {
    const app = new AppPage(page, server.url);
    await app.startWorkout(await server.createMember(), createWorkoutDocument());
    for (const name of ['Log set 1 of 3', 'Close', 'Continue later']) await app.pressButton(name);
    await app.waitUntilCached();

    await replaceInFile(join(webApp, 'index.html'), '</title>', ' 2</title>');
    await replaceInFile(join(webApp, 'service-worker.js'), /(url:"index.html",revision:")\w+/, '$1second');
    await app.openPath('workouts');
    await app.pressButton('Update');
    await expect(page).toHaveTitle('Workout Exercise 2');
    await app.pressButton('Resume');
    await expect(app.getByRole('button', 'Log set 2 of 3')).toBeVisible();
  } finally {
    await server.close();
    await rm(webApp, { recursive: true });
  }
});
