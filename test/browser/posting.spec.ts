import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { expect } from '@playwright/test';
import {
  createCameraJpeg,
  createImage,
  describeImage,
  GPS_MARKER,
  ORIENTATIONS,
  UPRIGHT_IMAGE,
} from '../harness/images';
import { test } from './fixtures';

const listPhotos = (member) => member.listAll('listMemberPhotos', { id: member.id });

async function postFile(app, buffer) {
  await app.openPath('new-post');
  await app.pickFile('Choose photo', buffer);
  await app.pressButton('Post');
  await expect(app.getByRole('heading', 'Photo')).toBeVisible();
}

/** Returns all bytes that the server receives during `runSteps`. Playwright's own log omits uploaded files. */
async function recordRequestBytes(runSteps) {
  const chunks = [];
  const recordSocket = ({ socket }) => socket.on('data', (chunk) => chunks.push(chunk));
  subscribe('net.server.socket', recordSocket);
  await runSteps().finally(() => unsubscribe('net.server.socket', recordSocket));
  return Buffer.concat(chunks).toString('latin1');
}

test('acceptance 8: an offline post keeps its draft, and Retry publishes it', async ({ app, member }) => {
  await app.openAs(member, 'community');
  await app.pressButton('New post');
  await app.setOffline(true);
  await app.pickFile('Choose photo', await createImage(3200, 2400).png().toBuffer());
  await app.getField('Caption').fill('Day one');
  await app.pressButton('Post');
  await expect(app.getByRole('alert')).toHaveText("You're offline Your draft is saved.");

  await app.setOffline(false);
  await app.pressButton('Retry');
  await expect(app.getByRole('article')).toContainText('Day one');
  expect(await listPhotos(member)).toMatchObject([{ caption: 'Day one', width: 1600, height: 1200 }]);
});

test('a draft survives a restart', async ({ app, member }) => {
  await app.openAs(member, 'new-post');
  await app.getField('Caption').fill('Unsent');
  await app.pickFile('Choose photo', await createCameraJpeg(1));
  await expect(app.getByRole('img', 'Selected photo')).toBeVisible();
  await app.openPath('community');
  await app.pressButton('Continue your draft');
  await expect(app.getField('Caption')).toHaveValue('Unsent');
});

test('a file that is no image is explained', async ({ app, member }) => {
  await app.openAs(member, 'new-post');
  await app.pickFile('Choose photo', Buffer.from('plain text'));
  await expect(app.getText(/^That file can't be used/)).toBeVisible();
});

test('all eight EXIF orientations are posted upright', async ({ app, member }) => {
  await app.signIn(member);
  for (const orientation of ORIENTATIONS) {
    await postFile(app, await createCameraJpeg(orientation));
    const [{ url }] = await listPhotos(member);
    expect(await describeImage((await member.sendRequest('GET', url)).body), `orientation ${orientation}`).toEqual(
      UPRIGHT_IMAGE,
    );
  }
});

test("no request contains coordinates, not even in a photo's bytes", async ({ openDevice, member, server }) => {
  await server.createMember({ displayName: 'Neighbour', geohash5: 'u33db' });
  const requests = await recordRequestBytes(async () => {
    const app = await openDevice({
      permissions: ['geolocation'],
      geolocation: { latitude: 52.5163, longitude: 13.3777 },
    });
    await app.openAs(member, 'community');
    await app.getByRole('radio', 'Nearby').click();
    await expect(app.getByRole('button', 'Neighbour In your area')).toBeVisible();
    await app.getByRole('switch', 'Share location').click();
    await expect.poll(async () => (await member.callApi('getCurrentUser')).shareLocation).toBe(true);
    await postFile(app, await createCameraJpeg(6));
  });

  const findTexts = (texts) => texts.filter((text) => requests.includes(text));
  expect(findTexts(['"geohash":"u33db"', 'JFIF'])).toHaveLength(2);
  expect(findTexts(['52.5', '13.3', 'latitude', 'Exif', GPS_MARKER])).toEqual([]);
});

test('two private photos are shown side by side', async ({ app, member }) => {
  for (const caption of ['Before', 'After']) await member.postPhoto({ caption, audience: 'only_me' });
  await app.signIn(member);
  await app.pressButton('Progress photos');
  for (const index of [0, 1]) await app.getByRole('checkbox').nth(index).click();
  await expect
    .poll(() =>
      app
        .getByRole('figure')
        .locator('img')
        .evaluateAll((images) => images.map((image) => image.naturalWidth)),
    )
    .toEqual([40, 40]);
});

test('an unsent photo is announced, and replaced only after a question', async ({ app, member }) => {
  await app.openAs(member, 'new-post');
  await app.pickFile('Take photo', await createCameraJpeg(1));
  await expect(app.getByRole('img', 'Selected photo')).toBeVisible();
  await app.openPath('progress-photos');
  await expect(app.getText("A photo hasn't been sent yet")).toBeVisible();
  await app.pressButton('Continue your draft');
  await app.pickFile('Take photo', await createCameraJpeg(1));
  await expect(app.getByRole('dialog', "Replace the photo that hasn't been sent?")).toBeVisible();
});

test('a post says so if the server is unavailable', async ({ app, member, page }) => {
  await page.route('**/uploads', (route) => route.fulfill({ status: 503, json: { code: 'unavailable', message: '' } }));
  await app.openAs(member, 'new-post');
  await app.pickFile('Choose photo', await createCameraJpeg(1));
  await app.pressButton('Post');
  await expect(app.getByRole('alert')).toHaveText(/^The service is unavailable right now.*Your draft is saved/s);
});

test("a photo's caption is edited and its comments are turned off", async ({ app, member }) => {
  await app.openAs(member, `photo/${(await member.postPhoto({ caption: 'At my gym at six' })).id}`);
  await app.pressButton('More');
  await app.pressDialogButton('Edit');
  await app.getField('Caption').fill('Leg day');
  await app.getByRole('switch', 'Allow comments').click();
  await app.pressButton('Save');
  await expect(app.getText('Comments are off for this photo')).toBeVisible();
  expect(await listPhotos(member)).toMatchObject([{ caption: 'Leg day', areCommentsOff: true }]);
});

test("a member's typed caption is gone after another tab signs out", async ({ app, member, context, wrapPage }) => {
  await app.openAs(member, 'new-post');
  await app.getField('Caption').fill('Private');
  const otherTab = wrapPage(await context.newPage());
  await otherTab.openPath('profile');
  await otherTab.pressButton(/^Sign out/);
  await otherTab.pressDialogButton('Sign out');
  await expect(app.getField('Caption')).toHaveValue('');
});
