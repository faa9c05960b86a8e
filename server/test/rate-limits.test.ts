import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { createShareDocument } from '../../test/harness/documents';
import { createEmail, PASSWORD, startTestServer } from '../../test/harness/test-server';
import { HOURLY_LIMITS } from '../src/http/rate-limit';

const server = await startTestServer({
  hourlyLimits: Object.fromEntries(Object.keys(HOURLY_LIMITS).map((name) => [name, 1])),
});
afterAll(server.close);
const share = createShareDocument();
await (await server.createMember()).pushDocuments(share);

test.each([
  ['/auth/sign-up', { email: createEmail(), password: PASSWORD, displayName: 'New member' }],
  ['/auth/sign-in', { email: createEmail(), password: PASSWORD }],
  ['/auth/reset-code', { email: createEmail() }],
  [`/s/${share.id}`, {}],
])('a guest is limited at POST %s', async (path, body) => {
  const isLimited = async () => (await server.guest.sendRequest('POST', path, body)).status === 429;
  expect([await isLimited(), await isLimited()]).toEqual([false, true]);
});

test.each([
  ['POST', '/uploads', {}],
  ['PUT', `/comments/${randomUUID()}`, { photoId: randomUUID(), text: 'Nice' }],
  ['POST', '/reports', { targetType: 'photo', targetId: randomUUID(), reason: 'spam' }],
  ['PUT', `/support/messages/${randomUUID()}`, { text: 'Help' }],
  ['POST', '/members/nearby', { geohash: 'u33db' }],
  ['GET', '/feeds/top', undefined],
  ['PUT', `/photos/${randomUUID()}/like`, {}],
  ['GET', '/sync', undefined],
])('%s %s is limited per member, not per IP address', async (method, path, body) => {
  const [first, second] = await server.createMembers(2);
  const isLimited = async (member) => (await member.sendRequest(method, path, body)).status === 429;
  expect([await isLimited(first), await isLimited(first), await isLimited(second)]).toEqual([false, true, false]);
});

test('a member who is over the limit for polls can still sync', async () => {
  const member = await server.createMember();
  await member.callApi('getUnread');
  await expect(member.callApi('getUnread')).rejects.toMatchObject({ code: 'rate_limited' });
  expect(await member.pullPage()).toMatchObject({ documents: [] });
});
