import { expect } from '@playwright/test';
import { test } from './fixtures';

test('acceptance 9: liking twice counts 1 and then 0', async ({ app, member, server }) => {
  const { id } = await (await server.createMember()).postPhoto();
  await app.openAs(member, `photo/${id}`);
  for (const expectedCount of [1, 0]) {
    await app.getByRole('checkbox', /^Like/).click();
    await expect.poll(async () => (await member.callApi('getPhoto', { id })).likeCount).toBe(expectedCount);
    await expect(app.getByRole('checkbox', /^Like/)).toHaveText(String(expectedCount));
  }
});

test('a like shows at once, and is rolled back with a toast if it fails', async ({ app, member, page }) => {
  await app.openAs(member, `photo/${(await member.postPhoto()).id}`);
  const heldRequest = new Promise((resolve) => page.route('**/like', resolve));
  await app.getByRole('checkbox', 'Like, 0 likes').click();
  await expect(app.getByRole('checkbox', 'Like, 1 like')).toBeChecked();
  await (await heldRequest).abort();
  await expect(app.getText("You're offline")).toBeVisible();
  await expect(app.getByRole('checkbox', 'Like, 0 likes')).not.toBeChecked();
});

test("a guest's comment is sent after sign-up", async ({ app, member }) => {
  await app.openPath(`photo/${(await member.postPhoto()).id}`);
  await app.getField('Add a comment').fill('<b>Strong</b>');
  await app.pressButton('Send');
  await app.signUp();
  await expect(app.getByRole('button', '1 comment')).toBeVisible();
  await expect(app.getField('Add a comment')).toHaveValue('');
  await expect(app.getText('<b>Strong</b>')).toBeVisible();
});

test('polling updates counts in place, and offers new photos without inserting them', async ({
  app,
  member,
  server,
  page,
}) => {
  const author = await server.createMember();
  const photo = await author.postPhoto({ caption: 'Older' });
  await member.callApi('followMember', { id: author.id });
  await page.clock.install();
  await app.openAs(member, 'community');
  await app.getByRole('radio', 'Following').click();
  await expect(app.getByRole('article')).toHaveText([/Older/]);

  await author.postPhoto({ caption: 'Newer' });
  await author.callApi('likePhoto', photo);
  await page.clock.fastForward(10_000);
  await expect(app.getByRole('checkbox', 'Like, 1 like')).toBeVisible();
  await expect(app.getByRole('article')).toHaveText([/Older/]);
  await app.pressButton('Show latest');
  await expect(app.getText('Newer')).toBeVisible();
});

test('Community says that it is offline, and Retry loads it', async ({ app, member, page }) => {
  await member.postPhoto();
  await page.route('**/feeds/top', (route) => route.abort(), { times: 1 });
  await app.openPath('community');
  await expect(app.getText("You're offline")).toBeVisible();
  await app.pressButton('Retry');
  await expect(app.getByRole('article').first()).toBeVisible();
});

test('a member is found by name and followed', async ({ app, member, server }) => {
  await server.createMember({ displayName: 'Zoë Searched' });
  await app.openAs(member, 'member-search');
  await app.getByRole('searchbox').fill('zoe sea');
  await app.pressButton('Zoë Searched');
  await app.pressButton('Follow');
  await app.getByRole('link', '1 follower').click();
  await expect(app.getByRole('button', 'Test member')).toBeVisible();
});

test('a member is blocked from their profile and unblocked in the settings', async ({ app, member, server }) => {
  const { id } = await server.createMember({ displayName: 'Pest' });
  await app.openAs(member, `member/${id}`);
  await app.pressButton('More');
  await app.pressDialogButton('Block');
  await app.pressDialogButton('Block');
  await app.openTab('Profile');
  await app.pressButton('Blocked members');
  await app.pressButton('Pest');
  await app.pressDialogButton('Unblock');
  await expect(app.getText("You haven't blocked anyone")).toBeVisible();
});

test('opening the activity list clears its badge', async ({ app, member, server }) => {
  await (await server.createMember({ displayName: 'Fan' })).callApi('followMember', { id: member.id });
  await app.signIn(member);
  await app.openTab('Unread: 1 Community');
  await app.pressButton('Activity');
  await expect(app.getByRole('button', /^Fan follows you/)).toBeVisible();
  await app.pressButton('Back');
  await expect(app.getByRole('tab', 'Community')).toBeVisible();
});

test.describe('without location permission', () => {
  test.beforeEach(async ({ app, member, server }) => {
    await server.createMember({ displayName: 'Located', geohash5: 'wtw3s' });
    await app.openAs(member, 'community');
    await app.getByRole('radio', 'Nearby').click();
  });

  test('acceptance 10: Nearby shows a message, a Settings button and no members', async ({ app }) => {
    await expect(app.getText('Turn on location to see members near you')).toBeVisible();
    await expect(app.getByRole('button', 'Settings')).toBeVisible();
    await expect(app.getText('Located')).toHaveCount(0);
  });

  test('World lists members', async ({ app }) => {
    await app.getByRole('switch', 'World').click();
    await expect(app.getText('Located').first()).toBeVisible();
  });
});
