import { expect } from '@playwright/test';
import { createPlanDocument, createSessionDocument } from '../harness/documents';
import { test } from './fixtures';

test.beforeEach(({ page }) => page.clock.install({ time: new Date('2027-01-13T12:00') }));

const getDays = (app, state) => app.getByRole('radio', new RegExp(`, ${state}$`));

test('a plan repeats on the chosen weekdays', async ({ app, member }) => {
  await app.openAs(member, 'calendar');
  await app.pressButton('Plan');
  await app.getByRole('radio', /^First Steps/).click();
  await app.getByRole('switch', 'Repeat weekly').click();
  await app.getByRole('checkbox', 'Mon').click();
  await app.pressButton('Save');
  await expect(app.getByRole('heading', 'Calendar')).toBeVisible();
  await expect(getDays(app, 'Planned')).toHaveText(['13', '18', '20', '25', '27']);
});

test.describe('a series on Mondays', () => {
  test.beforeEach(async ({ app, member }) => {
    await member.pushDocuments(createPlanDocument({ repeat: { weekdays: [1], lastDate: null, skippedDates: [] } }));
    await app.openAs(member, 'calendar');
  });

  test('keeps its past days when it is changed from one of them', async ({ app }) => {
    await getDays(app, 'Missed').first().click();
    await app.pressButton(/^First Steps/);
    await app.pressDialogButton('Change weekly plan');
    for (const name of ['Fri', 'Mon']) await app.getByRole('checkbox', name).click();
    await app.pressButton('Save');
    await expect(getDays(app, 'Planned')).toHaveText(['15', '22', '29']);
    await expect(getDays(app, 'Missed')).toHaveText(['4', '11']);
  });

  test('ends as a whole after a later part was changed', async ({ app }) => {
    await getDays(app, 'Planned').last().click();
    await app.pressButton(/^First Steps/);
    await app.pressDialogButton('Change weekly plan');
    await app.getByRole('checkbox', 'Fri').click();
    await app.pressButton('Save');
    await expect(app.getByRole('heading', 'Calendar')).toBeVisible();
    await getDays(app, 'Planned').first().click();
    await app.pressButton(/^First Steps/);
    await app.pressDialogButton('End weekly plan');
    await expect(getDays(app, 'Planned')).toHaveCount(0);
  });

  test("is today's workout on a later Monday", async ({ app, page }) => {
    await app.openTab('Workouts');
    await page.clock.setSystemTime(new Date('2027-01-18T12:00'));
    await page.clock.fastForward('01:00');
    await expect(app.getByRole('button', 'Start')).toBeVisible();
  });

  test('can have one day moved', async ({ app }) => {
    await getDays(app, 'Planned').first().click();
    await app.pressButton(/^First Steps/);
    await app.pressDialogButton('Move');
    await app.getByRole('radio', /19 January/).click();
    await app.pressButton('Save');
    await expect(getDays(app, 'Planned')).toHaveText(['19', '25']);
  });
});

test('the weekly goal appears beside the streak', async ({ app, member }) => {
  await member.pushDocuments(
    createSessionDocument({ localDate: '2027-01-10' }),
    createSessionDocument({ localDate: '2027-01-11' }),
  );
  await app.openAs(member, 'calendar');
  await app.pressButton('Set a weekly goal');
  await app.getByRole('radio', '3 workouts a week').click();
  await expect(app.getByRole('group', 'Weekly goal: 1 of 3')).toBeVisible();
});

test.describe('with notifications allowed', () => {
  test.use({ permissions: ['notifications'], serviceWorkers: 'allow' });

  test('a reminder appears at the planned time', async ({ app, member, page }) => {
    const listTitles = () =>
      page.evaluate(async () =>
        (await (await navigator.serviceWorker.ready).getNotifications()).map(({ title }) => title),
      );
    await member.pushDocuments(createPlanDocument({ date: '2027-01-13', time: '18:00' }));
    await app.openAs(member, 'profile');
    await app.getByRole('switch', 'Reminders').click();
    await expect(app.getByRole('switch', 'Reminders')).toBeChecked();
    await page.clock.fastForward('05:50:00');
    expect(await listTitles()).toEqual([]);
    await page.clock.fastForward('10:00');
    await expect.poll(listTitles).toEqual(['First Steps']);
  });
});
