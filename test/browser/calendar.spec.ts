import { expect } from '@playwright/test';
import { createPlanDocument, createSessionDocument, createWorkoutDocument } from '../harness/documents';
import { test } from './fixtures';

async function openDeviceAt(openDevice, timezoneId, time) {
  const app = await openDevice({ timezoneId });
  await app.page.clock.setFixedTime(new Date(time));
  return app;
}

const getDay = (app, pattern) => app.getByRole('radio', pattern);

test("acceptance 6: finishing today's planned workout marks it done and starts the streak", async ({ app, member }) => {
  await member.pushDocuments(createWorkoutDocument());
  await app.openAs(member, 'calendar');
  await app.pressButton('Plan');
  await app.getByRole('radio', /^Push day/).click();
  await app.pressButton('Save');
  await expect(app.getByRole('group', 'Current streak: 0 days')).toBeVisible();

  await app.pressButton('Push day Planned');
  await app.pressDialogButton('Start');
  for (const setNumber of [1, 2, 3]) await app.pressButton(`Log set ${setNumber} of 3`);
  await app.pressButton('Finish workout');
  await expect(app.getByRole('group', 'Exercises done: 1 of 1')).toBeVisible();
  await app.pressButton('Done');

  await expect(app.getByRole('button', /^Push day/)).toHaveText(/Done · \d+\smin · 3\ssets/);
  await expect(app.getByRole('group', 'Current streak: 1 day')).toBeVisible();
  await expect.poll(async () => (await member.pullPage()).documents.at(-1).body.state).toBe('completed');
});

test('a session that ends at 00:55 in Shanghai stays on the 18th in Los Angeles', async ({ openDevice, member }) => {
  const workout = createWorkoutDocument();
  await member.pushDocuments(createPlanDocument({ workoutId: workout.id, date: '2027-01-18' }));
  const shanghai = await openDeviceAt(openDevice, 'Asia/Shanghai', '2027-01-17T23:50+08:00');
  await shanghai.startWorkout(member, workout);
  await shanghai.pressButton('Log set 1 of 3');
  await shanghai.page.clock.setFixedTime(new Date('2027-01-18T00:55+08:00'));
  await shanghai.finishEarly();
  await expect.poll(async () => (await member.pullPage()).documents.at(-1).kind).toBe('session');

  const losAngeles = await openDeviceAt(openDevice, 'America/Los_Angeles', '2027-01-19T12:00-08:00');
  await losAngeles.openAs(member, 'calendar');
  await expect(getDay(losAngeles, /Done|Missed/)).toHaveAccessibleName(/18 January, Done$/);
  await expect(losAngeles.getByRole('group', 'Current streak: 1 day')).toBeVisible();
});

test('a plan for 14 March from Los Angeles is on the 14th in Copenhagen', async ({ openDevice, member }) => {
  const losAngeles = await openDeviceAt(openDevice, 'America/Los_Angeles', '2027-03-10T12:00Z');
  await losAngeles.openAs(member, 'workout/first-steps');
  await losAngeles.pressButton('Plan');
  await getDay(losAngeles, /14 March/).click();
  await losAngeles.getByRole('switch', 'Set a time').click();
  await losAngeles.getField('Time').fill('23:30');
  await losAngeles.pressButton('Save');
  await expect.poll(async () => (await member.pullPage()).documents).toHaveLength(1);

  const copenhagen = await openDeviceAt(openDevice, 'Europe/Copenhagen', '2027-03-10T12:00Z');
  await copenhagen.openAs(member, 'calendar');
  await getDay(copenhagen, /14 March, Planned/).click();
  await expect(copenhagen.getByRole('button', 'First Steps Planned · 23:30')).toBeVisible();
});

test.describe('a missed plan', () => {
  test.beforeEach(async ({ app, member, page }) => {
    await page.clock.setFixedTime(new Date('2027-01-06T12:00'));
    await member.pushDocuments(createPlanDocument({ date: '2027-01-04' }));
    await app.openAs(member, 'calendar');
    await getDay(app, / 4 January, Missed/).click();
  });

  test('can be moved', async ({ app }) => {
    await app.pressButton('First Steps Missed');
    await app.pressDialogButton('Move');
    await getDay(app, /20 January/).click();
    await app.pressButton('Save');
    await expect(app.getByRole('heading', 'Calendar')).toBeVisible();
    await expect(getDay(app, /Planned|Missed/)).toHaveAccessibleName(/20 January, Planned/);
  });

  test('can be removed', async ({ app }) => {
    await app.pressButton('First Steps Missed');
    await app.pressDialogButton('Remove from calendar');
    await expect(app.getText('Rest day')).toBeVisible();
  });

  test('becomes done when its session syncs late', async ({ app, member }) => {
    await member.pushDocuments(createSessionDocument({ localDate: '2027-01-04' }));
    await app.page.reload();
    await expect(getDay(app, /Done|Missed/)).toHaveAccessibleName(/ 4 January, Done$/);
  });
});

test('a deleted session leaves the calendar and the server', async ({ app, member, page }) => {
  await page.clock.setFixedTime(new Date('2027-01-04T20:00'));
  await member.pushDocuments(createSessionDocument({ localDate: '2027-01-04' }));
  await app.openAs(member, 'calendar');
  await app.pressButton(/^First Steps Done/);
  await app.pressButton('Delete');
  await app.pressDialogButton('Delete');
  await expect(app.getText('Nothing planned')).toBeVisible();
  await expect.poll(async () => (await member.pullPage()).documents).toMatchObject([{ kind: 'session', body: null }]);
});
