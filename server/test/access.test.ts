import { buildPath } from '@workout/core/api/client';
import { ROUTES } from '@workout/core/api/contract';
import { afterAll, expect, test } from 'vitest';
import { createSessionDocument, createShareDocument } from '../../test/harness/documents';
import { createImage } from '../../test/harness/images';
import { startTestServer } from '../../test/harness/test-server';
import { uploads } from '../src/db/community-tables';
import { FILE_ACCESS, ROLES, ROUTE_ACCESS } from './access-table';

const server = await startTestServer();
afterAll(server.close);

const OWNER_CELL = 'u33db';
const PRIVATE_TEXT = 'private-text';
const SUPPORT_TEXT = 'support-text';

async function createFixture() {
  const owner = await server.createMember({ geohash5: OWNER_CELL });
  const agent = await server.createMember({ role: 'agent' });
  const [stranger, blocked] = await server.createMembers(2);
  const [photo, reportedPhoto, privatePhoto] = await Promise.all([
    owner.postPhoto(),
    owner.postPhoto(),
    owner.postPhoto({ audience: 'only_me', caption: PRIVATE_TEXT }),
  ]);
  const share = createShareDocument();

  await owner.pushDocuments(share, createSessionDocument({ workoutTitle: PRIVATE_TEXT }));
  for (const follower of [stranger, blocked]) await follower.callApi('followMember', { id: owner.id });
  await owner.callApi('blockMember', { id: blocked.id });
  await stranger.reportItem('photo', reportedPhoto.id);
  await owner.callApi('putPhoto', { ...reportedPhoto, audience: 'only_me' });
  const [commentId, messageId, uploadKey] = await Promise.all([
    owner.postComment(photo.id),
    owner.askSupport(SUPPORT_TEXT),
    owner.uploadImage(),
  ]);
  return {
    guest: server.guest,
    stranger,
    blocked,
    owner,
    agent,
    photo,
    reportedPhoto,
    privatePhoto,
    commentId,
    messageId,
    uploadKey,
    shareId: share.id,
  };
}

function listSecrets(role, { owner, photo, privatePhoto, reportedPhoto }) {
  if (role === 'owner') return [OWNER_CELL];
  const secretsFromAgents = [OWNER_CELL, PRIVATE_TEXT, privatePhoto.id, owner.email];
  if (role === 'agent') return secretsFromAgents;
  const secretsFromMembers = [...secretsFromAgents, SUPPORT_TEXT, reportedPhoto.id];
  return role === 'blocked' ? [...secretsFromMembers, owner.id, photo.id] : secretsFromMembers;
}

async function callRoute(client, name, input) {
  if (name === 'uploadImage') return client.uploadFile(await createImage().png().toBuffer());
  const { method } = ROUTES[name];
  return client.sendRequest(method, buildPath(name, input), method === 'GET' ? undefined : input);
}

test('every route has a row', () => {
  expect(Object.keys(ROUTE_ACCESS).sort()).toEqual(Object.keys(ROUTES).sort());
});

test('every kind of stored file has a row', () => {
  expect(new Set(Object.keys(FILE_ACCESS).map((name) => name.split(' ')[0]))).toEqual(
    new Set(uploads.usage.enumValues),
  );
});

test.each(Object.entries(ROUTE_ACCESS))(
  '%s answers each role as its row says, and leaks nothing',
  async (name, [expectedStatuses, buildInput]) => {
    const fixture = await createFixture();
    for (const [index, role] of ROLES.entries()) {
      const { status, body } = await callRoute(fixture[role], name, buildInput(fixture));
      // Whoever knows the password is the owner.
      const leaks = listSecrets(name === 'signIn' ? 'owner' : role, fixture).filter((secret) =>
        JSON.stringify(body).includes(secret),
      );
      expect({ role, status, leaks }).toEqual({ role, status: expectedStatuses[index], leaks: [] });
    }
  },
);

test.each(Object.entries(FILE_ACCESS))(
  'the file of kind "%s" is served as its row says',
  async (_, [expectedStatuses, getKey]) => {
    const fixture = await createFixture();
    const key = await getKey(fixture);
    const responses = await Promise.all(ROLES.map((role) => fixture[role].sendRequest('GET', `/files/${key}`)));
    expect(responses.map(({ status }) => status)).toEqual(expectedStatuses);
  },
);

test('no malformed value in any field of any route causes a server error', async () => {
  const fixture = await createFixture();
  const malformedValues = [
    'nul\0byte',
    "'\\ & :*",
    '9999999999999_x',
    'farther.1',
    '1.AAAA',
    '+275760-09-13T00:00:00.000Z',
    { nested: [] },
  ];
  for (const [name, [, buildInput]] of Object.entries(ROUTE_ACCESS)) {
    // A password is only hashed, which would make this slow.
    for (const field of Object.keys(ROUTES[name].input.entries).filter((key) => !/password/i.test(key))) {
      for (const value of malformedValues) {
        const client = ROUTES[name].access === 'agent' ? fixture.agent : fixture.owner;
        const { status } = await callRoute(client, name, { ...buildInput(fixture), [field]: value });
        expect(status, `${name} with ${field} = ${JSON.stringify(value)}`).toBeLessThan(500);
      }
    }
  }
});
