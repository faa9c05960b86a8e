import { findNextSet } from '@workout/core/model/active-session';
import { countSets, isRecoverable } from '@workout/core/model/session';
import { afterAll, afterEach, beforeEach, expect, test, vi } from 'vitest';
import { endActiveSession } from '../../app/src/data/active-session';
import { resolveRecoverableSession } from '../../app/src/data/sessions';
import { openSignedInDevice } from '../harness/test-device';
import { startTestServer } from '../harness/test-server';

const server = await startTestServer();
afterAll(server.close);

let device;
beforeEach(async () => void (device = await openSignedInDevice(server, await server.createMember())));
afterEach(() => vi.useRealTimers());

async function restartAfterMinutes(minuteCount) {
  vi.setSystemTime(device.records.local.activeSession.startedAt + minuteCount * 60_000);
  await device.restartApp();
}

test('after two sets and a restart, the session resumes at set three', async () => {
  await device.startSession(2);
  await device.restartApp();
  expect(findNextSet(device.records.local.activeSession)).toEqual({ itemIndex: 0, setIndex: 2 });
});

test('a session resumes 5 h 59 min after its start', async () => {
  const sessionId = await device.startSession(3);
  await restartAfterMinutes(359);
  expect(device.records.local.activeSession.id).toBe(sessionId);
});

test('a session is abandoned with its sets 6 h 01 min after its start', async () => {
  const sessionId = await device.startSession(3);
  await restartAfterMinutes(361);
  expect(device.records.local.activeSession).toBeUndefined();
  expect(isRecoverable(device.records.session[sessionId])).toBe(true);
  expect(countSets(device.records.session[sessionId])).toBe(3);
});

test('saving an abandoned session completes it at its last set', async () => {
  const sessionId = await device.startSession(3);
  await restartAfterMinutes(361);
  await resolveRecoverableSession(device.account, sessionId, 'save');
  const session = device.records.session[sessionId];
  expect(session).toMatchObject({ state: 'completed', endedAt: session.items[0].sets[2].loggedAt });
});

test('a discarded session is not offered again', async () => {
  const sessionId = await device.startSession(3);
  await endActiveSession(device.account, sessionId, 'discarded');
  expect(isRecoverable(device.records.session[sessionId])).toBe(false);
});
