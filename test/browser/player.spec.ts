import { expect } from '@playwright/test';
import { BENCH_PRESS_ITEM, createSessionDocument, createWorkoutDocument, PLANK_ITEM } from '../harness/documents';
import { test } from './fixtures';

async function logWeight(app, setNumber, weightText) {
  await app.getField(`Weight, set ${setNumber}`).fill(weightText);
  await app.pressButton(`Log set ${setNumber} of 3`);
  await expect(app.getByRole('checkbox', `Set ${setNumber} done`)).toBeChecked();
}

/** Stops the page's clock. `fastForward` then jumps without running the timers in between, as a suspension does. */
async function pauseClock(page) {
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 30_000));
}

test("one tap logs last time's weight and reps", async ({ app, member }) => {
  await member.pushDocuments(createSessionDocument(), { kind: 'setting', id: 'units', body: { units: 'lb' } });
  await app.startWorkout(member, createWorkoutDocument());
  await app.pressButton('Log set 1 of 3');
  await app.finishEarly();
  await expect(app.getText('135 lb × 8')).toBeVisible();
});

test('in German, 33,5 and 33.5 both save 33.5', async ({ app, member }) => {
  await app.startWorkout(member, createWorkoutDocument({ items: [{ ...BENCH_PRESS_ITEM, sets: 2 }] }));
  await expect(app.getField('Weight, set 1')).toBeVisible();
  await member.pushDocuments({ kind: 'setting', id: 'language', body: { language: 'de' } });
  await app.page.reload();
  await app.getField('Gewicht, Satz 1').fill('33,5');
  await app.getField('Gewicht, Satz 2').fill('33.5');
  await app.pressButton(/Satz 1 von 2/);
  await app.pressButton(/Satz 2 von 2/);
  await app.pressButton(/^(Workout|Training) beenden/);

  const readWeights = async () =>
    (await member.pullPage()).documents
      .find(({ kind }) => kind === 'session')
      ?.body.items[0].sets.map(({ weight }) => weight.value);
  await expect.poll(readWeights).toEqual([33.5, 33.5]);
});

test('a change of unit during a session leaves earlier sets as they were logged', async ({ app, member }) => {
  await app.startWorkout(member, createWorkoutDocument());
  await logWeight(app, 1, '50');
  await app.pressButton(/Switch to lb$/);
  await expect(app.getField('Weight, set 2')).toHaveValue('110');
  await logWeight(app, 2, '115');
  await app.finishEarly();
  await expect(app.getText('50 kg × 10 115 lb × 10')).toBeVisible();
});

test('an invalid weight is explained and not logged', async ({ app, member }) => {
  await app.startWorkout(member, createWorkoutDocument());
  await app.getField('Weight, set 1').fill('1,000');
  await app.pressButton('Log set 1 of 3');
  await expect(app.getByRole('alert')).toContainText('at most two decimals');
  await app.finishEarly();
  await expect(app.getByRole('group', 'Sets: 0')).toBeVisible();
});

test('a logged set can be corrected after going back', async ({ app, member }) => {
  await app.startWorkout(member, createWorkoutDocument({ items: [BENCH_PRESS_ITEM, PLANK_ITEM] }));
  await logWeight(app, 1, '50');
  await app.pressButton('Skip to next exercise');
  await app.pressButton('Previous exercise');
  await app.getField('Reps, set 1').fill('150');
  await app.finishEarly();
  await expect(app.getText('50 kg × 150')).toBeVisible();
});

test('after 60 s in the background, 30 s of a 90 s rest remain', async ({ app, member, page }) => {
  await page.clock.install();
  await app.startWorkout(member, createWorkoutDocument());
  await expect(app.getField('Reps, set 1')).toBeVisible();
  await pauseClock(page);
  await app.pressButton('Log set 1 of 3');
  await expect(app.getByRole('timer')).toHaveText('1:30');
  await page.clock.fastForward(60_000);
  await expect(app.getByRole('timer')).toHaveText('0:30');
});

test('a rest changes in steps of 15 s', async ({ app, member, page }) => {
  await page.clock.setFixedTime(Date.now());
  await app.startWorkout(member, createWorkoutDocument());
  await app.pressButton('Log set 1 of 3');
  await app.pressButton('Rest 15 seconds more');
  await expect(app.getByRole('timer')).toHaveText('1:45');
  await app.getByRole('button', 'Rest 15 seconds less').dblclick();
  await expect(app.getByRole('timer')).toHaveText('1:15');
});

test('a timed set counts in, counts down and logs itself', async ({ app, member, page }) => {
  await page.clock.install();
  await app.startWorkout(member, createWorkoutDocument({ items: [PLANK_ITEM] }));
  await expect(app.getField('Seconds, set 1')).toBeVisible();
  await pauseClock(page);
  await app.pressButton('Start set 1 of 2');
  await expect(app.getText('Get ready')).toBeVisible();
  await page.clock.fastForward(5000);
  await expect(app.getByRole('timer')).toHaveText('0:30');
  await page.clock.fastForward(30_000);
  await expect(app.getByRole('checkbox', 'Set 1 done')).toBeChecked();
});

test('after two sets and a restart, the session resumes at set three', async ({ app, member, context, wrapPage }) => {
  await app.startWorkout(member, createWorkoutDocument());
  await logWeight(app, 1, '50');
  await logWeight(app, 2, '55');
  await app.page.close();

  const restartedApp = wrapPage(await context.newPage());
  await restartedApp.openPath();
  await restartedApp.pressButton('Resume');
  await expect(restartedApp.getByRole('button', 'Log set 3 of 3')).toBeVisible();
});

test('a session that timed out can be saved as completed', async ({ app, member, page }) => {
  await page.clock.setFixedTime(new Date('2027-03-10T09:00'));
  await app.startWorkout(member, createWorkoutDocument());
  await logWeight(app, 1, '50');
  await page.clock.setFixedTime(new Date('2027-03-10T15:01'));
  await app.openPath('calendar');
  await app.pressButton('Save as completed');
  await expect(app.getByRole('button', 'Push day Done · 1 min · 1 set')).toBeVisible();
});

test('a discarded session does not count', async ({ app, member }) => {
  await app.startWorkout(member, createWorkoutDocument());
  await logWeight(app, 1, '50');
  await app.pressButton('Close');
  await expect(app.getByRole('heading', 'Discard this session?')).toBeVisible();
  await app.pressDialogButton('Discard');
  await app.openTab('Calendar');
  await expect(app.getByRole('group', 'Current streak: 0 days')).toBeVisible();
});

test("two tabs keep each other's sets", async ({ app, member, context, wrapPage }) => {
  await app.startWorkout(member, createWorkoutDocument());
  await logWeight(app, 1, '50');
  const otherTab = wrapPage(await context.newPage());
  await otherTab.openPath('player');
  await logWeight(otherTab, 2, '55');
  await logWeight(app, 3, '60');
  await otherTab.pressButton('Finish workout');
  await expect(app.getText('50 kg × 10 55 kg × 10 60 kg × 10')).toBeVisible();
});

test('a double tap logs one set', async ({ app, member }) => {
  await app.startWorkout(member, createWorkoutDocument());
  await app.getByRole('button', 'Log set 1 of 3').dblclick({ delay: 40 });
  await app.finishEarly();
  await expect(app.getByRole('group', 'Set: 1')).toBeVisible();
});

test('a player that stays open for six hours offers to save the session', async ({ app, member, page }) => {
  await page.clock.install();
  await app.startWorkout(member, createWorkoutDocument());
  await app.pressButton('Log set 1 of 3');
  await expect(app.getByRole('timer')).toBeVisible();
  await page.clock.fastForward('06:01:00');
  await expect(app.getByRole('button', 'Save as completed')).toBeVisible();
});

test('a typed weight is converted when the unit changes', async ({ app, member }) => {
  await app.startWorkout(member, createWorkoutDocument());
  await app.getField('Weight, set 1').fill('100');
  await app.pressButton('kg, Switch to lb');
  await expect(app.getField('Weight, set 1')).toHaveValue('220.5');
});
