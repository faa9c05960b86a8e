import { MAX_BODY_BYTES, ROUTES } from '@workout/core/api/contract';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import {
  BENCH_PRESS_ITEM,
  createPlanDocument,
  createSessionDocument,
  createWorkoutDocument,
  editDocument,
} from '../../test/harness/documents';
import { createEmail, PASSWORD, startTestServer } from '../../test/harness/test-server';

const server = await startTestServer();
afterAll(server.close);
const member = await server.createMember();

function expectRefusal(response, status, field) {
  expect({ status: response.status, fields: Object.keys(response.body.fields) }).toEqual({ status, fields: [field] });
}

test.each([
  ['email', undefined],
  ['email', 'no-at-sign'],
  ['email', 'a@localhost'],
  ['email', `${'a'.repeat(300)}@example.com`],
  ['password', 'short'],
  ['password', 'ab'.repeat(65)],
  ['password', 12_345_678],
  ['displayName', ' a '],
  ['displayName', 'a'.repeat(31)],
  ['displayName', 'nul\0byte'],
  ['language', 'xx'],
])('sign-up names an invalid %s (%#)', async (field, value) => {
  const body = { email: createEmail(), password: PASSWORD, displayName: 'Test member', [field]: value };
  expectRefusal(await server.sendRequest('POST', '/auth/sign-up', { body }), 400, field);
});

test.each([
  ['id', { ...createPlanDocument(), id: 'not-a-uuid' }],
  ['kind', { ...createPlanDocument(), kind: 'users' }],
  ['body.date', createPlanDocument({ date: '2027-02-30' })],
  ['body.time', createPlanDocument({ time: '24:30' })],
  ['body.title', createWorkoutDocument({ title: 'nul\0byte' })],
  ['body.title', createWorkoutDocument({ title: 'lone \ud83d surrogate' })],
  ['body.items', createWorkoutDocument({ items: Array(500_000).fill(0) })],
  ['body.items.0.reps', createWorkoutDocument({ items: [{ ...BENCH_PRESS_ITEM, reps: 150 }] })],
  ['body.state', createSessionDocument({ state: 'in_progress' })],
  ['body.startedAt', createSessionDocument({ startedAt: '2026-02-30T10:00:00.000Z' })],
  ['body.endedAt', createSessionDocument({ endedAt: '2020-01-01T00:00:00.000Z' })],
])('a push names an invalid %s (%#)', async (field, document) => {
  expectRefusal(await member.pushDocuments(createPlanDocument(), document), 400, `changes.1.document.${field}`);
});

test.each(['-1', 'abc', '1.5', '%00', '99999999999999999999', '1&since=2'])(
  'a pull refuses since=%s',
  async (since) => {
    expectRefusal(await server.sendRequest('GET', `/sync?since=${since}`, member), 400, 'since');
  },
);

test.each([
  ['malformed JSON', 'application/json', '{"email":', 400, 'body'],
  ['a body that is not an object', 'application/json', '"text"', 400, 'body'],
  ['another content type', 'application/xml', '<email/>', 415, 'Content-Type'],
  ['an oversized body', 'application/json', ' '.repeat(MAX_BODY_BYTES + 1), 413, 'body'],
])('%s is refused', async (_, contentType, body, status, field) => {
  const response = await fetch(`${server.url}/auth/sign-in`, {
    method: 'POST',
    headers: { 'Content-Type': contentType },
    body,
  });
  expectRefusal({ status: response.status, body: await response.json() }, status, field);
});

test.each([
  ['/unknown', 404],
  ['/media/unknown.mp4', 404],
  ['/media/..%2fpackage.json', 404],
  ['/media/%00', 400],
  ['/%E0%A4%A', 400],
])('the path %s gets %d', async (path, status) => {
  expectRefusal(await server.sendRequest('GET', path), status, 'path');
});

test('no value in a field of a document causes a server error', async () => {
  const fields = [createWorkoutDocument(), createSessionDocument(), createPlanDocument()].flatMap((document) =>
    Object.keys(document.body).map((name) => ({ document, name })),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...fields),
      fc.jsonValue({ stringUnit: 'binary' }),
      async ({ document, name }, value) => {
        expect([200, 400]).toContain((await member.pushDocuments(editDocument(document, { [name]: value }))).status);
      },
    ),
  );
});

test('the OpenAPI document describes every route', async () => {
  const { body } = await server.sendRequest('GET', '/openapi.json');
  const operations = Object.values(body.paths).flatMap(Object.values);
  expect(operations.map(({ operationId }) => operationId).sort()).toEqual(Object.keys(ROUTES).sort());
});
