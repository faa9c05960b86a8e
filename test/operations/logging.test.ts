import { afterAll, expect, test } from 'vitest';
import { createShareDocument } from '../harness/documents';
import { createTestClient } from '../harness/test-client';
import { createEmail, PASSWORD } from '../harness/test-server';
import { createDeployment } from './deployment';

const deployment = await createDeployment();
afterAll(deployment.close);

async function stopAndListRequests(serverProcess) {
  await serverProcess.stop();
  return serverProcess.readLogEntries().filter(({ msg }) => msg === 'request');
}

test('the log has one JSON line per request, and no secret', async () => {
  const serverProcess = await deployment.startProcess();
  const email = createEmail();
  const share = createShareDocument();
  const guest = createTestClient(serverProcess);
  const { token } = await guest.callApi('signUp', { email, password: PASSWORD, displayName: 'Test member' });
  const member = createTestClient(serverProcess, token);
  const code = await deployment.readMailedCode(email);
  await member.callApi('confirmEmail', { code });
  await member.pushDocuments(share);
  await member.callApi('searchMembers', { query: 'search-text' });
  await guest.sendRequest('GET', `/s/${share.id}`);
  await guest.sendRequest('GET', `/s/${share.id}/unknown?email=${email}`);

  const requests = await stopAndListRequests(serverProcess);
  expect(requests.map(({ method, route, status }) => [method, route, status])).toEqual([
    ['POST', '/auth/sign-up', 200],
    ['POST', '/auth/confirm-email', 200],
    ['POST', '/sync', 200],
    ['GET', '/members', 200],
    ['GET', '/s/:id', 200],
    ['GET', undefined, 404],
  ]);
  const secrets = [email, PASSWORD, token, code, share.id, 'search-text', deployment.settings.TOKEN_SECRET];
  expect(secrets.filter((secret) => serverProcess.lines.join().includes(secret))).toEqual([]);
});

test('a failed query is logged without its values', async () => {
  const serverProcess = await deployment.startProcess();
  await deployment.runSql(`alter table users add constraint test_failure check (display_name <> 'Refused name')`);
  const account = { email: createEmail(), password: PASSWORD, displayName: 'Refused name' };
  await createTestClient(serverProcess).sendRequest('POST', '/auth/sign-up', account);

  await serverProcess.stop();
  expect(serverProcess.lines.join()).toContain('test_failure');
  expect(serverProcess.lines.join()).not.toMatch(/Refused name|@example\.com|\$2b\$/);
});

test.each([
  ['no proxy is trusted', '', '127.0.0.1'],
  ['another proxy is trusted', '192.0.2.0/24', '127.0.0.1'],
  ['its proxy is trusted', '127.0.0.1', '203.0.113.7'],
])('a client cannot choose its address if %s', async (_, trustedProxies, expectedAddress) => {
  const serverProcess = await deployment.startProcess({ TRUSTED_PROXIES: trustedProxies });
  // The client sent the first address, and the proxy appended the second.
  await fetch(`${serverProcess.url}/health`, { headers: { 'X-Forwarded-For': '198.51.100.1, 203.0.113.7' } });
  expect(await stopAndListRequests(serverProcess)).toMatchObject([{ ip: expectedAddress }]);
});
