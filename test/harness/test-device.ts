import { randomUUID } from 'node:crypto';
import { logSet } from '@workout/core/model/active-session';
import { createTokens } from '@workout/server/features/accounts/tokens';
import { readUser } from '@workout/server/features/accounts/users';
import { onTestFinished, vi } from 'vitest';
import { completeSignIn } from '../../app/src/data/accounts';
import {
  endActiveSession,
  getActiveSession,
  startActiveSession,
  updateActiveSession,
} from '../../app/src/data/active-session';
import { openAppData } from '../../app/src/data/open-app-data';
import { openSqlStorage } from '../../app/src/device/phone/sql-storage';
import { DEV_TOKEN_SECRET } from '../../dev/start-server';
import { BENCH_PRESS_ITEM } from './documents';
import { openSqliteConnection } from './sqlite';

function failRequest() {
  return Promise.reject(new TypeError('Network request failed'));
}

async function uploadImage({ url, token, image }) {
  const body = new FormData();
  body.append('file', new Blob([Buffer.from(image.base64, 'base64')]));
  const response = await fetch(url, { method: 'POST', headers: { Authorization: `Bearer ${token}` }, body });
  return { status: response.status, bodyText: await response.text() };
}

/** Returns what the sign-in route would, without the cost of bcrypt. */
export async function authenticateMember({ database }, { id }) {
  return { token: await createTokens(database, DEV_TOKEN_SECRET).issueToken(id), user: await readUser(database, id) };
}

/** Runs the app's real data layer on the phone's SQL storage. Assign `fetch` to simulate a network fault. */
export async function openTestDevice(server) {
  const connection = await openSqliteConnection();
  const storage = await openSqlStorage(connection);
  const resumeListeners = new Set();
  let secret = null;
  const platform = {
    apiUrl: server.url,
    fetch: (url, init) => device.fetch(url, init),
    createUuid: randomUUID,
    openStorage: async () => storage,
    secretStore: {
      read: async () => secret,
      write: async (value) => void (secret = value),
      clear: async () => void (secret = null),
    },
    subscribeToResume(listener) {
      resumeListeners.add(listener);
      return () => resumeListeners.delete(listener);
    },
    photos: { uploadImage },
    monitor: { setUserId: vi.fn(), reportError: vi.fn() },
  };

  const device = {
    platform,
    connection,
    fetch,
    data: undefined,
    get account() {
      return device.data.account.getState();
    },
    get records() {
      return device.account.store.state.getState();
    },
    goOffline: () => void (device.fetch = failRequest),
    goOnline: () => void (device.fetch = fetch),
    runSync: () => device.account.sync.requestRun(),
    async signIn(member) {
      await completeSignIn(device.data, await authenticateMember(server, member));
      await device.runSync();
    },
    resumeApp: () => resumeListeners.forEach((listener) => listener()),
    async restartApp() {
      device.data?.close();
      device.data = await openAppData(platform);
    },
    /** Starts a session and logs `setCount` sets. Returns the session id. */
    async startSession(setCount, values = { reps: 10, weight: { value: 60, unit: 'kg' } }) {
      await startActiveSession(device.account, {
        id: 'first-steps',
        title: 'First Steps',
        items: [{ ...BENCH_PRESS_ITEM, sets: 4 }],
      });
      const { id } = getActiveSession(device.account);
      for (let setIndex = 0; setIndex < setCount; setIndex += 1) {
        await updateActiveSession(device.account, id, (session, now) =>
          logSet(session, { itemIndex: 0, setIndex }, values, now),
        );
      }
      return id;
    },
    async completeSession(values) {
      const id = await device.startSession(1, values);
      await endActiveSession(device.account, id, 'finished');
      return id;
    },
  };
  await device.restartApp();
  onTestFinished(() => {
    device.data.close();
    connection.closeSync();
  });
  return device;
}

export async function openSignedInDevice(server, member) {
  const device = await openTestDevice(server);
  await device.signIn(member);
  return device;
}

/** Connects both devices and syncs until each has the changes of the other. */
export async function syncDevices(firstDevice, secondDevice) {
  for (const device of [firstDevice, secondDevice, firstDevice]) {
    device.goOnline();
    await device.runSync();
  }
}
