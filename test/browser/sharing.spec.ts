import { expect } from '@playwright/test';
import { createWorkoutDocument } from '../harness/documents';
import { test } from './fixtures';

const SENTENCE = 'Completed Push day – 1 min, 1-day streak';

async function shareSession(app) {
  await app.finishEarly();
  await app.pressButton('Share to Facebook');
  return (await app.getText(/^Completed/).textContent()).split(' ').at(-1);
}

function waitForPageText(url, isExpected) {
  return expect.poll(async () => (await (await fetch(url)).text()).includes(SENTENCE)).toBe(isExpected);
}

test('acceptance 7: auto-share opens the share sheet, and cancelling keeps the session', async ({
  app,
  member,
  page,
}) => {
  // Headless Chromium has no share sheet. This one records its text and is cancelled.
  await page.addInitScript(() => {
    navigator.share = async ({ text }) => {
      window.sharedText = text;
      throw new DOMException('Cancelled', 'AbortError');
    };
  });
  await member.pushDocuments(createWorkoutDocument());
  await app.signIn(member);
  await app.getByRole('switch', 'Auto-share to Facebook').click();
  await app.openTab('Workouts');
  await app.pressButton(/^Push day/);
  await app.pressButton('Start');
  await app.pressButton('Log set 1 of 3');
  await app.finishEarly();

  await expect.poll(() => page.evaluate(() => window.sharedText ?? '')).toContain(`${SENTENCE} ${app.serverUrl}/s/`);
  await app.pressButton('Done');
  await expect(app.getByRole('button', /^Push day Done/)).toBeVisible();
});

test('a link that was shared offline takes a cheer once the session has synced', async ({
  app,
  member,
  openDevice,
}) => {
  await app.startWorkout(member, createWorkoutDocument());
  await app.setOffline(true);
  const url = await shareSession(app);
  await waitForPageText(url, false);
  await app.setOffline(false);
  await waitForPageText(url, true);

  const friend = await openDevice({ javaScriptEnabled: false });
  await friend.page.goto(url);
  await friend.pressButton('Send a cheer');
  await expect(friend.getByRole('status')).toContainText('Thank you');
  expect(await member.listAll('listActivity')).toMatchObject([{ kind: 'cheer' }]);
});

test('a link is revoked from its session', async ({ app, member }) => {
  await app.startWorkout(member, createWorkoutDocument());
  const url = await shareSession(app);
  await waitForPageText(url, true);
  await app.pressDialogButton('Close');
  await app.pressButton('Revoke the shared link');
  await waitForPageText(url, false);
});
