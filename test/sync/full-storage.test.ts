import { countLoggedSets, logSet } from '@workout/core/model/active-session';
import { countSets } from '@workout/core/model/session';
import { afterAll, afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { getActiveSession, updateActiveSession } from '../../app/src/data/active-session';
import { saveDocument } from '../../app/src/data/documents';
import { createSessionDocument } from '../harness/documents';
import { openSignedInDevice } from '../harness/test-device';
import { startTestServer } from '../harness/test-server';

const server = await startTestServer();
afterAll(server.close);
afterEach(() => vi.useRealTimers());

// Larger than the unused space of any page.
const NOTES = 'x'.repeat(2000);

let member;
let device;
beforeEach(async () => {
  member = await server.createMember();
  device = await openSignedInDevice(server, member);
});

describe('a set that does not fit', () => {
  const logThirdSet = () =>
    updateActiveSession(device.account, getActiveSession(device.account).id, (session, now) =>
      logSet(session, { itemIndex: 0, setIndex: 2 }, { reps: 5, notes: NOTES }, now),
    );

  beforeEach(async () => {
    await device.startSession(2);
    device.connection.fillDisk();
    await expect(logThirdSet()).rejects.toThrow('database or disk is full');
  });

  test('leaves the earlier sets stored', async () => {
    await device.restartApp();
    expect(countLoggedSets(getActiveSession(device.account))).toBe(2);
  });

  test('can be logged once there is room', async () => {
    device.connection.freeDisk();
    await logThirdSet();
    expect(countLoggedSets(getActiveSession(device.account))).toBe(3);
  });
});

describe('a pulled page that does not fit', () => {
  const session = createSessionDocument({ notes: NOTES });
  beforeEach(async () => {
    await member.pushDocuments(session);
    device.connection.fillDisk();
    device.fetch = vi.fn(fetch);
    await device.runSync();
  });

  test('is not requested again without a delay', () => {
    expect(device.fetch).toHaveBeenCalledOnce();
  });

  test('arrives without input once there is room', async () => {
    expect(device.records.session).toEqual({});
    device.connection.freeDisk();
    await vi.waitFor(() => expect(device.records.session).toEqual({ [session.id]: session.body }), 20_000);
  });
});

test('a push whose response does not fit stays in the outbox until there is room', async () => {
  const completed = createSessionDocument({ notes: NOTES });
  device.goOffline();
  await saveDocument(device.account, { ...createSessionDocument({ state: 'abandoned' }), id: completed.id });
  await member.pushDocuments(completed);
  device.connection.fillDisk();
  device.goOnline();
  await device.runSync();
  expect(Object.keys(device.records.outbox)).toHaveLength(1);

  device.connection.freeDisk();
  await device.runSync();
  expect([device.records.outbox, device.records.session]).toEqual([{}, { [completed.id]: completed.body }]);
});

describe('with a timed-out session that cannot be abandoned', () => {
  let sessionId;
  beforeEach(async () => {
    sessionId = await device.startSession(3, { reps: 5, notes: NOTES });
    device.connection.fillDisk();
    vi.setSystemTime(Date.now() + 7 * 3_600_000);
    await device.restartApp();
  });

  test('the app starts and keeps the sets', () => {
    expect(countLoggedSets(getActiveSession(device.account))).toBe(3);
  });

  test('a resume abandons it once there is room', async () => {
    device.resumeApp();
    await device.runSync();
    device.connection.freeDisk();
    device.resumeApp();
    await device.runSync();
    expect(countSets(device.records.session[sessionId])).toBe(3);
  });
});
