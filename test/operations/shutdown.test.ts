import { once } from 'node:events';
import { Agent, request } from 'node:http';
import { connect } from 'node:net';
import { afterAll, expect, test } from 'vitest';
import { createDeployment } from './deployment';

const deployment = await createDeployment();
afterAll(deployment.close);

/** Sends the headers of a request. Returns a function that sends its body and returns the status. */
async function beginRequest(serverProcess) {
  const { token } = await deployment.createMember();
  const pendingRequest = request(`${serverProcess.url}/me`, {
    method: 'PATCH',
    agent: new Agent({ keepAlive: true }),
    headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json', Expect: '100-continue' },
  });
  const status = once(pendingRequest, 'response').then(
    ([response]) => response.resume().statusCode,
    (error) => error.code,
  );
  await once(pendingRequest, 'continue');
  return function finishRequest() {
    pendingRequest.end(JSON.stringify({ bio: 'Sent during a shutdown' }));
    return status;
  };
}

function listMessages(serverProcess) {
  return serverProcess.readLogEntries().map(({ msg }) => msg);
}

test('SIGTERM to `npm start` lets a request in flight finish, and exits with 0', async () => {
  const serverProcess = await deployment.startProcess({}, ['npm', 'start', '--silent']);
  const finishRequest = await beginRequest(serverProcess);
  const exitCode = serverProcess.stop();
  await expect.poll(() => listMessages(serverProcess)).toContain('stopping');

  expect(await finishRequest()).toBe(200);
  expect(await exitCode).toBe(0);
  expect(listMessages(serverProcess).at(-1)).toBe('stopped');
});

test('a second SIGTERM does not interrupt the shutdown', async () => {
  const serverProcess = await deployment.startProcess();
  const finishRequest = await beginRequest(serverProcess);
  void serverProcess.stop();
  await expect.poll(() => listMessages(serverProcess)).toContain('stopping');
  void serverProcess.stop();
  expect(await finishRequest()).toBe(200);
});

test('an unused connection is closed before the requests in flight time out', async () => {
  const serverProcess = await deployment.startProcess();
  const unusedSocket = connect(new URL(serverProcess.url).port, '127.0.0.1').resume();
  const finishRequest = await beginRequest(serverProcess);
  void serverProcess.stop();

  await once(unusedSocket, 'close');
  expect(await finishRequest()).toBe(200);
});

test('a stalled request does not prevent the exit', async () => {
  const serverProcess = await deployment.startProcess();
  await beginRequest(serverProcess);
  expect(await serverProcess.stop()).toBe(0);
});
