import { EMPTY_CUSTOM_EXERCISE } from '@workout/core/model/custom-exercise';
import { afterAll, beforeEach, expect, test, vi } from 'vitest';
import {
  createPlanDocument,
  createSessionDocument,
  createShareDocument,
  createWorkoutDocument,
} from '../../test/harness/documents';
import { createEmail, startTestServer } from '../../test/harness/test-server';
import { connectDatabase } from '../src/db/database';
import { deleteAccount } from '../src/features/accounts/deletion';
import { findWrongCounters } from './counters';
import { partitionTables } from './traces';

const server = await startTestServer();
afterAll(server.close);

const MARKER = 'deleted-marker';
// The keys of rate_limits are hashes.
const TABLES_WITHOUT_MEMBER_DATA = [
  'catalog_state',
  'exercises',
  'rate_limits',
  'ready_made_workouts',
  'retired_links',
];

let member;
beforeEach(async () => {
  await server.runSql('delete from users');
  member = await server.createMember({
    displayName: MARKER,
    email: createEmail(`${MARKER}.example`),
    geohash5: 'u33db',
  });
});

async function fillEveryTable() {
  const other = await server.createMember();
  const agent = await server.createMember({ role: 'agent' });
  const share = createShareDocument({ workoutTitle: MARKER });
  await member.pushDocuments(share, createWorkoutDocument(), createSessionDocument(), createPlanDocument(), {
    kind: 'setting',
    id: 'units',
    body: {},
  });
  await member.pushDocuments({
    kind: 'customExercise',
    id: share.id,
    body: { ...EMPTY_CUSTOM_EXERCISE, name: MARKER },
  });
  await member.pushDocuments({
    kind: 'bodyWeight',
    id: share.id,
    body: { date: '2027-01-04', weight: { value: 70, unit: 'kg' } },
  });
  await server.guest.sendRequest('POST', `/s/${share.id}`, {});
  await member.callApi('updateProfile', { avatarKey: await member.uploadImage() });
  await member.callApi('requestEmailConfirmation');
  await agent.replyToMember(member, await member.askSupport(MARKER, await member.uploadImage()), MARKER);
  await member.postPhoto({ audience: 'only_me' });
  await member.uploadImage();

  for (const [actor, author] of [
    [member, other],
    [other, member],
  ]) {
    const photo = await author.postPhoto();
    await actor.callApi('likePhoto', photo);
    await actor.callApi('followMember', { id: author.id });
    await actor.reportItem('photo', photo.id);
    await actor.postComment(photo.id, MARKER);
    // The case about the other member's comment keeps its text.
    await author.reportItem('comment', await actor.postComment(photo.id, actor === member ? MARKER : 'Reported'));
  }
  const removedPhoto = {
    targetType: 'photo',
    targetId: (await member.postPhoto({ caption: MARKER })).id,
    reason: 'spam',
  };
  await agent.callApi('hideItem', removedPhoto);
  await agent.callApi('removeItem', removedPhoto);
  await member.callApi('blockMember', { id: agent.id });
  await server.waitForJobs();
  return { other, agent };
}

async function listIdentifiers() {
  const rows = await server.runSql(
    `select id from photos where author_id = $1 union select key from uploads where owner_id = $1
     union select id from comments where $1 in (author_id, photo_author_id)`,
    [member.id],
  );
  return [MARKER, member.id, ...rows.map(({ id }) => id)];
}

test('a member with something in every table and kind of file leaves no trace', async () => {
  await fillEveryTable();
  const identifiers = await listIdentifiers();
  const listOwnFiles = async () =>
    (await server.listStoredFiles()).filter((path) => identifiers.some((key) => path.includes(key)));
  expect((await partitionTables(server, identifiers)).withoutTrace).toEqual(TABLES_WITHOUT_MEMBER_DATA);
  expect(await listOwnFiles()).toHaveLength(15);

  await member.callApi('deleteAccount');
  await server.waitForJobs();
  expect([(await partitionTables(server, identifiers)).withTrace, await listOwnFiles()]).toEqual([[], []]);
});

test("everyone's counts equal their lists after a deletion", async () => {
  const { other } = await fillEveryTable();
  await member.callApi('deleteAccount');
  await server.waitForJobs();
  expect(await other.listAll('listTopPhotos')).toMatchObject([{ likeCount: 0, commentCount: 0 }]);
  expect(await findWrongCounters(server)).toEqual([]);
});

test('the member is signed out and hidden before the purge runs', async () => {
  const { other, agent } = await fillEveryTable();
  // The purge starts with this table, so the lock holds it back.
  const connection = await server.database.$client.connect();
  await connection.query('begin; lock table uploads in exclusive mode');
  await member.callApi('deleteAccount');

  const responses = [await member.sendRequest('GET', '/me'), await other.sendRequest('GET', `/members/${member.id}`)];
  const lists = [
    await other.listAll('listTopPhotos'),
    await other.listAll('listActivity'),
    await other.listAll('listWorldMembers'),
    await agent.listAll('listThreads'),
    await agent.listAll('listAgentActions'),
  ];
  connection.release(true);
  await server.waitForJobs();
  expect(responses.map(({ status }) => status)).toEqual([401, 404]);
  expect(JSON.stringify(lists)).not.toContain(MARKER);
});

test('an upload that finishes after the purge leaves no file', async () => {
  const initialFiles = await server.listStoredFiles();
  vi.spyOn(server.files, 'writeFile').mockImplementationOnce(async (name, bytes) => {
    await member.callApi('deleteAccount');
    await server.waitForJobs();
    await server.files.writeFile(name, bytes);
  });
  await member.uploadImage();
  expect((await server.listStoredFiles()).sort()).toEqual(initialFiles.sort());
});

test('a purge that is pending when the server stops runs after the restart', async () => {
  await server.stop();
  const database = connectDatabase(server.databaseUrl);
  await deleteAccount(database, member.id);
  await database.$client.end();

  await server.start();
  await server.waitForJobs();
  expect(await server.runSql('select id from users')).toEqual([]);
});

test('the web form deletes an account only with the mailed code', async () => {
  const submitForm = (fields) =>
    server.guest.sendRequest('POST', '/delete-account', new URLSearchParams({ email: member.email, ...fields }));
  await submitForm({});
  expect(await submitForm({ code: 'wrong' })).toMatchObject({
    status: 400,
    body: expect.stringMatching(/>Code<\/label><p[^>]*role="alert"/),
  });
  expect((await submitForm({ code: await server.readMailedCode(member.email) })).body).toContain(
    'Your account is deleted',
  );
  expect((await member.sendRequest('GET', '/me')).status).toBe(401);
});
