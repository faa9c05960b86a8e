import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import { createWorkoutDocument } from '../harness/documents';
import { test } from './fixtures';

const STRONG_FILE = readFileSync('core/test/history-files/strong-comma.csv');

async function previewStrongFile(app) {
  await app.pickFile('Choose file', STRONG_FILE);
  await app.pressDialogButton('kg');
}

async function confirmImport(app) {
  await app.pressButton('Import');
  await expect(app.getText('Sessions in the last import: 2')).toBeVisible();
}

async function pullSessions(member, state) {
  return (await member.pullPage()).documents.map(({ body }) => body).filter((body) => body.state === state);
}

test.beforeEach(({ app, member }) => app.openAs(member, 'import'));

test('the first session after an import is prefilled from its work sets', async ({ app, member }) => {
  const workout = createWorkoutDocument();
  await member.pushDocuments(workout);
  await previewStrongFile(app);
  await confirmImport(app);
  await app.openPath(`workout/${workout.id}`);
  await app.pressButton('Start');
  await expect(app.getField('Weight, set 1')).toHaveValue('82.5');
});

test('an unmatched name becomes a custom exercise on every device', async ({ app, member, openDevice }) => {
  await previewStrongFile(app);
  await confirmImport(app);
  await expect.poll(() => pullSessions(member, 'completed')).toHaveLength(2);
  const otherDevice = await openDevice();
  await otherDevice.signIn(member);
  await otherDevice.openTab('Exercises');
  await otherDevice.getByRole('searchbox').fill('sandbag');
  await otherDevice.pressButton(/Sandbag/);
  await otherDevice.pressButton('My records and history');
  await expect(otherDevice.getByRole('button', /^5 March 2025/)).toBeVisible();
});

test('a match can be corrected in the preview', async ({ app, member }) => {
  await previewStrongFile(app);
  await app.pressButton(/Sandbag.* New exercise$/);
  await app.getByRole('checkbox', /^Arnold Press/).click();
  await app.pressDialogButton('Swap exercise');
  await confirmImport(app);
  await expect.poll(async () => JSON.stringify(await pullSessions(member, 'completed'))).toContain('arnold-press');
});

test('a file that was imported has nothing more to add', async ({ app }) => {
  await previewStrongFile(app);
  await confirmImport(app);
  await previewStrongFile(app);
  await expect(app.getText('Sessions already in your log: 2')).toBeVisible();
  await expect(app.getByRole('button', 'Import')).toBeDisabled();
});

test('an import on two devices, one of them offline, adds each session once', async ({ app, member, openDevice }) => {
  await expect(app.getByRole('button', 'Choose file')).toBeVisible();
  await app.setOffline(true);
  const otherDevice = await openDevice({ timezoneId: 'Asia/Shanghai' });
  await otherDevice.openAs(member, 'import');
  for (const device of [app, otherDevice]) {
    await previewStrongFile(device);
    await confirmImport(device);
  }
  await app.setOffline(false);
  await app.openPath('profile');
  await expect(app.getText('Everything is synced')).toBeVisible();
  expect(await pullSessions(member, 'completed')).toHaveLength(2);
});

test('an import can be undone and repeated', async ({ app, member }) => {
  await previewStrongFile(app);
  await confirmImport(app);
  await app.pressButton('Undo import');
  await app.pressDialogButton('Delete');
  await expect.poll(() => pullSessions(member, 'removed')).toMatchObject([{ items: [] }, { items: [] }]);
  await previewStrongFile(app);
  await confirmImport(app);
  await expect.poll(() => pullSessions(member, 'completed')).toHaveLength(2);
});

test('the preview names a row that cannot be read', async ({ app }) => {
  await app.pickFile('Choose file', Buffer.from('Date,Exercise,Weight (kgs),Reps\n2025-01-02,Plank,,1\nsoon,Plank,,1'));
  await expect(app.getByRole('alert')).toHaveText('Rows skipped for an invalid date: #3');
});

test('a file that is no export is refused with its cause', async ({ app }) => {
  await app.pickFile('Choose file', Buffer.from('milk,eggs\n1,12'));
  await expect(app.getByRole('alert')).toHaveText(/no date, exercise and reps columns/);
});

test('the recent routines of an import become workouts, with their warm-ups', async ({ app }) => {
  await previewStrongFile(app);
  await confirmImport(app);
  for (const name of ['Add to My workouts', /^Push, heavy/, 'Start']) await app.pressButton(name);
  await expect(app.getByRole('button', /^Set \d: /)).toHaveText(['W', '2', 'D']);
});

test('a first import in pounds switches the app to pounds', async ({ app }) => {
  await app.pickFile('Choose file', STRONG_FILE);
  await app.pressDialogButton('lb');
  await confirmImport(app);
  await app.openPath('profile');
  await expect(app.getByRole('radio', 'lb')).toBeChecked();
});

test('a file over 20 MB is refused', async ({ app }) => {
  await app.pickFile('Choose file', Buffer.alloc(20 * 1024 * 1024 + 1));
  await expect(app.getByRole('alert')).toHaveText('That file is larger than 20 MB.');
});
