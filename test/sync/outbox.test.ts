import { afterAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { signOut } from '../../app/src/data/accounts';
import { saveDocument } from '../../app/src/data/documents';
import { openAppData } from '../../app/src/data/open-app-data';
import { isTokenExpired } from '../../app/src/data/sync/sync-task';
import { createSessionDocument, createWorkoutDocument, editDocument } from '../harness/documents';
import { openSignedInDevice } from '../harness/test-device';
import { startTestServer } from '../harness/test-server';

const server = await startTestServer();
afterAll(server.close);

let member;
let device;
beforeEach(async () => {
  member = await server.createMember();
  device = await openSignedInDevice(server, member);
});

async function listStoredSessionIds({ id } = member) {
  return (await server.runSql('select id from sessions where user_id = $1', [id])).map((row) => row.id).sort();
}

test('two offline sessions arrive after the token has expired and the member signs in again', async () => {
  device.goOffline();
  const sessionIds = [await device.completeSession(), await device.completeSession()];
  await server.runSql('delete from sign_ins where user_id = $1', [member.id]);
  device.goOnline();
  await device.runSync();
  expect(isTokenExpired(device.account.sync.status.getState().error)).toBe(true);

  await device.signIn(member);
  expect(await listStoredSessionIds()).toEqual(sessionIds.sort());
});

test('unsent work survives a restart', async () => {
  device.goOffline();
  const sessionId = await device.completeSession();
  await device.restartApp();
  device.goOnline();
  await device.runSync();
  expect(await listStoredSessionIds()).toEqual([sessionId]);
});

test.each([
  ['a lost response', (url, init) => fetch(url, init).then(() => Promise.reject(new TypeError('Connection reset')))],
  ['status 429', async () => Response.json({ code: 'rate_limited', message: 'Too many requests' }, { status: 429 })],
  ['status 400 from a proxy', async () => new Response('Bad Request', { status: 400 })],
  ["a captive portal's page", async () => new Response('<html>Accept the terms</html>')],
])('a session is retried without input after %s', async (_, respondWithFault) => {
  device.fetch = vi.fn(fetch).mockImplementationOnce(respondWithFault);
  const sessionId = await device.completeSession();
  await vi.waitFor(() => expect(device.records.outbox).toEqual({}), 20_000);
  expect(await listStoredSessionIds()).toEqual([sessionId]);
});

test('an invalid document is kept and set aside, and does not block the others', async () => {
  const invalidWorkout = createWorkoutDocument({ items: [] });
  device.goOffline();
  await saveDocument(device.account, invalidWorkout);
  const sessionId = await device.completeSession();
  device.goOnline();
  await device.runSync();
  expect(await listStoredSessionIds()).toEqual([sessionId]);
  expect(Object.values(device.records.outbox)).toMatchObject([{ id: invalidWorkout.id, isRejected: true }]);
  expect(device.records.workout[invalidWorkout.id]).toEqual(invalidWorkout.body);
});

test('an edit that is made while its document is being sent is sent too', async () => {
  const workout = createWorkoutDocument();
  const renamed = editDocument(workout, { title: 'Renamed' });
  device.fetch = async (url, init) => {
    if (init.method === 'POST') {
      device.goOnline();
      await saveDocument(device.account, renamed);
    }
    return fetch(url, init);
  };
  await saveDocument(device.account, workout);
  await device.runSync();
  expect((await member.pullPage()).documents).toEqual([renamed]);
});

test('a late response does not overwrite what another tab has pulled meanwhile', async () => {
  const workout = createWorkoutDocument();
  const renamed = editDocument(workout, { title: 'Renamed' });
  await member.pushDocuments(workout);
  device.fetch = async (url, init) => {
    device.goOffline();
    const response = await fetch(url, init);
    await member.pushDocuments(renamed);
    const otherTab = await openAppData({ ...device.platform, fetch });
    await otherTab.account.getState().sync.requestRun();
    otherTab.close();
    return response;
  };
  await device.runSync();
  await device.restartApp();
  expect(device.records.workout[workout.id]).toEqual(renamed.body);
});

test('an outbox that exceeds the body limit is sent in batches', async () => {
  const sets = Array(20).fill({ kind: 'normal', reps: 5, notes: '重'.repeat(2000) });
  device.goOffline();
  for (let count = 0; count < 30; count += 1)
    await saveDocument(device.account, createSessionDocument({ items: [{ exerciseId: 'plank', sets }] }));
  device.goOnline();
  await device.runSync();
  expect(await listStoredSessionIds()).toHaveLength(30);
});

test('a secret store that cannot be read does not sign the member out', async () => {
  device.platform.secretStore.read = () => Promise.reject(new Error('The device is locked'));
  await device.restartApp();
  await device.runSync();
  expect(device.account.userId).toBe(member.id);
  expect(isTokenExpired(device.account.sync.status.getState().error)).toBe(false);
});

test('signing out erases synced data from the device', async () => {
  await device.completeSession();
  await device.runSync();
  await signOut(device.data, device.account);
  expect(await device.data.storage.runTransaction((transaction) => transaction.getAll(`${member.id}/session`))).toEqual(
    {},
  );
});

describe('after signing out with an unsent session', () => {
  let sessionId;
  beforeEach(async () => {
    device.goOffline();
    sessionId = await device.completeSession();
    await signOut(device.data, device.account);
    device.goOnline();
  });

  test('the next sign-in of that account sends it', async () => {
    await device.signIn(member);
    expect(await listStoredSessionIds()).toEqual([sessionId]);
  });

  test('another account neither sees nor sends it', async () => {
    const otherMember = await server.createMember();
    await device.signIn(otherMember);
    expect(device.records.session).toEqual({});
    expect(await listStoredSessionIds(otherMember)).toEqual([]);
  });
});
