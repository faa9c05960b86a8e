import { readSnapshot } from '@workout/catalog/snapshot';
import { readHistory } from '@workout/core/history/read-history';
import { strFromU8, unzipSync } from 'fflate';
import { afterAll, expect, test } from 'vitest';
import { createSessionDocument, createWorkoutDocument } from '../../test/harness/documents';
import { startTestServer } from '../../test/harness/test-server';

const server = await startTestServer();
afterAll(server.close);

const [member, stranger] = await server.createMembers(2);
const session = createSessionDocument();
const workout = createWorkoutDocument();
await member.pushDocuments(session, workout);
const privatePhoto = await member.postPhoto({ audience: 'only_me', caption: 'Week one', takenOn: '2026-12-11' });
const screenshotKey = await member.uploadImage();
await member.askSupport('My knee hurts', screenshotKey);
await member.postComment((await stranger.postPhoto({ caption: 'stranger-marker' })).id, 'Well done');
await stranger.pushDocuments(createWorkoutDocument({ title: 'stranger-marker' }));
await stranger.askSupport('stranger-marker');
await member.callApi('followMember', { id: (await server.createMember({ displayName: 'Friend' })).id });
await member.callApi('blockMember', { id: (await server.createMember({ displayName: 'Troll' })).id });

const archiveBytes = (await member.sendRequest('GET', '/me/archive')).body;
const files = unzipSync(archiveBytes);
const readJson = (name) => JSON.parse(strFromU8(files[name]));
const allText = Object.values(files)
  .map((bytes) => strFromU8(bytes))
  .join();

test('the archive has the profile', () => {
  expect(readJson('account.json')).toMatchObject({ id: member.id, email: member.email });
});

test('the archive has the documents', () => {
  expect(readJson('training.json')).toMatchObject({
    session: [{ id: session.id, ...session.body }],
    workout: [workout.body],
  });
});

test('the archive has a log that the importer reads', () => {
  const { sessions } = readHistory(strFromU8(files['training-log.csv']), readSnapshot());
  expect(sessions).toMatchObject([{ items: session.body.items }]);
});

test('the archive has captions, comments and support messages', () => {
  expect(readJson('community.json')).toMatchObject({
    photos: [{ caption: 'Week one' }],
    comments: [{ text: 'Well done' }],
    supportMessages: [{ text: 'My knee hurts' }],
  });
});

test("the archive has exactly the member's images", async () => {
  const expectedFiles = {};
  const { photos, supportMessages } = readJson('community.json');
  for (const [key, { image }] of [
    [privatePhoto.mediaKey, photos[0]],
    [screenshotKey, supportMessages[0]],
  ])
    expectedFiles[image] = new Uint8Array((await member.sendRequest('GET', `/files/${key}`)).body);
  expect(unzipSync(new Uint8Array(archiveBytes), { filter: ({ name }) => name.startsWith('images/') })).toEqual(
    expectedFiles,
  );
});

test('the archive names an image by date and kind, and members by display name', () => {
  expect(readJson('community.json')).toMatchObject({
    photos: [{ image: `images/2026-12-11-private-${privatePhoto.mediaKey.slice(0, 8)}.jpg` }],
    following: [{ displayName: 'Friend' }],
    blocks: [{ displayName: 'Troll' }],
  });
});

test("the archive has none of another member's data", () => {
  expect(allText).not.toMatch(new RegExp(`stranger-marker|${stranger.email}`));
});

test('the archive has no password hash', () => {
  expect(allText).not.toContain('$2b$');
});

test('an image whose file is missing is left out of the archive', async () => {
  const author = await server.createMember();
  const [lostPhoto, { mediaKey }] = [await author.postPhoto(), await author.postPhoto()];
  await server.runSql('update uploads set key = gen_random_uuid() where key = $1', [lostPhoto.mediaKey]);
  const names = Object.keys(unzipSync((await author.sendRequest('GET', '/me/archive')).body));
  expect(names.filter((name) => name.startsWith('images/'))).toEqual([
    expect.stringContaining(`-public-${mediaKey.slice(0, 8)}.jpg`),
  ]);
});
