import { ROUTES } from '@workout/core/api/contract';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../test/harness/test-server';
import { uploads } from '../src/db/community-tables';
import { callRoute, createFixture, OWNER_CELL, PRIVATE_TEXT, SUPPORT_TEXT } from './access-fixture';
import { FILE_ACCESS, ROLES, ROUTE_ACCESS } from './access-table';

const server = await startTestServer();
afterAll(server.close);

function listSecrets(role, { owner, photo, privatePhoto, reportedPhoto }) {
  if (role === 'owner') return [OWNER_CELL];
  const secretsFromAgents = [OWNER_CELL, PRIVATE_TEXT, privatePhoto.id, owner.email];
  if (role === 'agent') return secretsFromAgents;
  const secretsFromMembers = [...secretsFromAgents, SUPPORT_TEXT, reportedPhoto.id];
  return role === 'blocked' ? [...secretsFromMembers, owner.id, photo.id] : secretsFromMembers;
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
    const fixture = await createFixture(server);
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
    const fixture = await createFixture(server);
    const key = await getKey(fixture);
    const responses = await Promise.all(ROLES.map((role) => fixture[role].sendRequest('GET', `/files/${key}`)));
    expect(responses.map(({ status }) => status)).toEqual(expectedStatuses);
  },
);
