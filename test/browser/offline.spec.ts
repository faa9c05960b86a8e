import { expect } from '@playwright/test';
import { createSessionDocument, createWorkoutDocument } from '../harness/documents';
import { test } from './fixtures';

test.use({ serviceWorkers: 'allow' });

test('a new member builds, plans and trains offline, and finds the session on a second device', async ({
  app,
  openDevice,
}) => {
  await app.openPath('profile');
  await app.pressButton('Sign up');
  const credentials = await app.signUp();
  await expect(app.getText('Everything is synced')).toBeVisible();
  await app.waitUntilCached();
  await app.setOffline(true);

  await app.openPath('workouts');
  await app.pressButton('New workout');
  await app.getField('Name').fill('Basement');
  await app.addExercises(['Dumbbell Curl']);
  await app.pressButton('Save');
  await app.pressButton(/^Basement/);
  await app.pressButton('Plan');
  await app.pressButton('Save');
  await app.pressButton('Start');
  await app.getField('Weight, set 1').fill('16');
  await app.pressButton('Log set 1 of 3');
  await expect(app.getByRole('timer')).toBeVisible();
  await app.page.reload();
  await app.pressButton('Log set 2 of 3');
  await app.finishEarly();
  await app.openPath('profile');
  await expect(app.getText('3 changes are waiting to sync')).toBeVisible();

  await app.setOffline(false);
  await expect(app.getText('Everything is synced')).toBeVisible();
  const secondDevice = await openDevice();
  await secondDevice.signIn(credentials);
  await secondDevice.openTab('Calendar');
  await secondDevice.pressButton(/^Basement Done/);
  await expect(secondDevice.getText('16 kg × 10 16 kg × 10')).toBeVisible();
});

test('signing in without a server says so and stays a guest', async ({ app }) => {
  await app.openPath('profile');
  await app.pressButton('Sign up');
  await app.setOffline(true);
  await app.signUp();
  await expect(app.getText("Can't sign in right now")).toBeVisible();
  await app.pressButton('Close');
  await expect(app.getByRole('button', 'Sign up')).toBeVisible();
});

test('signing out with unsent work warns first', async ({ app, member }) => {
  await app.signIn(member);
  await app.setOffline(true);
  await app.getByRole('radio', 'lb').click();
  await expect(app.getText('1 change is waiting to sync')).toBeVisible();
  await app.pressButton(/^Sign out/);
  await expect(app.getByRole('heading', "Some of your work isn't sent yet")).toBeVisible();
});

test('an expired token does not block training, and a new sign-in sends the session', async ({
  app,
  member,
  server,
}) => {
  await app.startWorkout(member, createWorkoutDocument());
  await server.runSql('delete from sign_ins where user_id = $1', [member.id]);
  await app.pressButton('Log set 1 of 3');
  await app.finishEarly();
  await app.pressButton('Done');
  await expect(app.getByRole('tab', 'Sync needs your attention Profile')).toBeVisible();

  await app.signIn(member);
  expect(await server.runSql('select id from sessions where user_id = $1', [member.id])).toHaveLength(1);
});

test("a guest's language survives a reload", async ({ app }) => {
  await app.openPath('profile');
  await app.pressButton(/^Language/);
  await app.getByRole('radio', 'Español').click();
  await expect(app.getByRole('heading', 'Perfil')).toBeVisible();
  await app.page.reload();
  await expect(app.getByRole('heading', 'Perfil')).toBeVisible();
});

test('records, charts and body weight work offline', async ({ app, member }) => {
  await member.pushDocuments(createSessionDocument(), createSessionDocument({ localDate: '2027-01-03' }));
  await app.signIn(member);
  await app.waitUntilCached();
  await app.setOffline(true);
  await app.openPath('progress');
  await app.pressButton(/^Barbell Bench Press/);
  await expect(app.getByRole('img', /^Heaviest weight: 61 kg/)).toBeVisible();
  await app.openPath('body-weight');
  await app.getByRole('textbox').fill('70');
  await app.pressButton('Save');
  await expect(app.getByRole('button', /^70 kg /)).toBeVisible();
});
