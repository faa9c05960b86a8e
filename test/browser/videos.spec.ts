import { expect } from '@playwright/test';
import { createPlanDocument } from '../harness/documents';
import { test } from './fixtures';

test.use({ serviceWorkers: 'allow' });

async function expectPlayback(app, { isMuted }) {
  const readState = () =>
    app.page.locator('video').evaluate((video) => ({
      width: video.videoWidth,
      isPlaying: !video.paused && video.currentTime > 0,
      isMuted: video.muted,
      hasAudio: video.webkitAudioDecodedByteCount > 0,
    }));
  await expect.poll(readState).toEqual({ width: 1280, isPlaying: true, isMuted, hasAudio: true });
}

async function openExercise(app, name) {
  await app.getByRole('searchbox').fill(name);
  await app
    .getByRole('button', new RegExp(`^${name} `))
    .first()
    .click();
}

async function goOfflineWithoutHttpCache(app) {
  await app.waitUntilCached();
  await (await app.page.context().newCDPSession(app.page)).send('Network.clearBrowserCache');
  await app.setOffline(true);
}

test('an exercise plays its video with sound', async ({ app }) => {
  await app.openPath();
  await openExercise(app, 'Barbell Back Squat');
  await expectPlayback(app, { isMuted: false });
});

test('the videos of a planned workout play offline', async ({ app, member }) => {
  await member.pushDocuments(createPlanDocument({ workoutId: 'first-steps' }));
  await app.openAs(member, 'exercise/march-in-place');
  await expect(app.getByRole('button', 'This video is available offline')).toBeVisible();
  await goOfflineWithoutHttpCache(app);

  await app.openPath('workout/first-steps');
  await app.pressButton('Start');
  await expectPlayback(app, { isMuted: true });
});

test('the player remembers that sound was turned on', async ({ app, member }) => {
  await app.openAs(member, 'workout/first-steps');
  await app.pressButton('Start');
  await app.pressButton('Turn sound on');
  await expectPlayback(app, { isMuted: false });
  await app.page.reload();
  await expect(app.getByRole('button', 'Turn sound off')).toBeVisible();
});

test('any video plays offline after the library download', async ({ app }) => {
  await app.openPath('profile');
  await app.pressButton(/^Download all \(\d+ MB\)/);
  await expect(app.getText(/^All videos are on this device/)).toBeVisible({ timeout: 60_000 });
  await goOfflineWithoutHttpCache(app);

  await app.openPath();
  await openExercise(app, 'Zottman Curl');
  await expectPlayback(app, { isMuted: false });
});

test('a video that is not downloaded starts when the connection returns', async ({ app }) => {
  await app.openPath();
  await goOfflineWithoutHttpCache(app);
  await openExercise(app, 'Zottman Curl');
  await expect(app.getText('Video needs a connection')).toBeVisible();
  await app.setOffline(false);
  await expectPlayback(app, { isMuted: false });
});
