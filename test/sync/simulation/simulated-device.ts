import { setImmediate as flushMicrotasks } from 'node:timers/promises';
import { vi } from 'vitest';
import { isTokenExpired } from '../../../app/src/data/sync/sync-task';
import { openSqlStorage } from '../../../app/src/device/phone/sql-storage';
import { openTestDevice } from '../../harness/test-device';

const NEVER_SETTLES = { then() {} };

/** After `remainingStatementCount` statements, the process is dead: no statement runs or returns any more. */
function createKillableConnection(connection, appProcess) {
  const wrapMethod =
    (name) =>
    async (...parameters) => {
      if (appProcess.remainingStatementCount === 0) return NEVER_SETTLES;
      appProcess.remainingStatementCount -= 1;
      const result = await connection[name](...parameters);
      return appProcess.remainingStatementCount === 0 ? NEVER_SETTLES : result;
    };
  return {
    execAsync: wrapMethod('execAsync'),
    runAsync: wrapMethod('runAsync'),
    getAllAsync: wrapMethod('getAllAsync'),
  };
}

function ignoreFullDisk(error) {
  if (error.message !== 'database or disk is full') throw error;
}

/**
 * A test device with its own clock and time zone, whose sync requests wait until the schedule moves them.
 * Its storage needs only microtasks, so nothing happens between two steps and a seed always gives the same run.
 */
export async function openSimulatedDevice(server, createUuid) {
  const device = await openTestDevice(server);
  let appProcess;
  let retryCount = 0;

  device.platform.createUuid = createUuid;
  device.platform.openStorage = () => openSqlStorage(createKillableConnection(device.connection, appProcess));
  device.fetch = (url, { method, headers, body }) =>
    new Promise((resolve, reject) => {
      if (new URL(url).pathname !== '/sync') throw new TypeError('Network request failed');
      const sendRequest = async () => {
        const response = await fetch(url, { method, headers, body });
        const bodyText = await response.text();
        if (response.status >= 500) throw new Error(`${method} ${url} failed: ${bodyText}`);
        return { status: response.status, text: async () => bodyText };
      };
      device.pendingRequest = { sendRequest, resolve, reject, response: undefined };
      if (method === 'POST') device.pastPushes.push(sendRequest);
    });

  async function startProcess() {
    device.connection.abortTransaction();
    device.pendingRequest = undefined;
    appProcess = { remainingStatementCount: Infinity };
    await device.restartApp();
    await flushMicrotasks();
  }

  /** Replaces the back-off timer, whose real delay would make the run depend on the speed of the machine. */
  async function retryFailedSync() {
    const { error } = device.account?.sync.status.getState() ?? {};
    if (!error || isTokenExpired(error) || device.pendingRequest) return;
    retryCount += 1;
    void device.runSync();
    await flushMicrotasks();
  }

  function settleRequest(settle) {
    const request = device.pendingRequest;
    device.pendingRequest = undefined;
    return request && device.runInApp(async () => settle(request));
  }

  Object.assign(device, {
    now: Date.parse('2027-01-04T17:00:00.000Z'),
    timeZone: 'UTC',
    /** A function for each push that the device has made, which sends that request again. */
    pastPushes: [],
    killAfterStatements: (statementCount) => void (appProcess.remainingStatementCount = statementCount),

    /** Runs `action` and all that it triggers, and restarts a killed app. Returns true if `action` resolved. */
    async runInApp(action) {
      vi.setSystemTime(device.now);
      vi.stubEnv('TZ', device.timeZone);
      let isConfirmed = false;
      const result = action().then(() => void (isConfirmed = true), ignoreFullDisk);
      await Promise.race([result.then(() => NEVER_SETTLES), flushMicrotasks()]);
      await retryFailedSync();
      if (appProcess.remainingStatementCount === 0) await startProcess();
      vi.useRealTimers();
      return isConfirmed;
    },

    /** Delivers the pending request to the server or, if that has happened, its response to the app. */
    async advanceRequest() {
      const request = device.pendingRequest;
      if (request && !request.response) request.response = await request.sendRequest();
      else await settleRequest(({ resolve, response }) => resolve(response));
    },
    failRequest: () => settleRequest(({ reject }) => reject(new TypeError('Network request failed'))),

    /** Advances until sync is idle, or has failed twice, as it does on a full disk. */
    async completeRequests() {
      const maxRetryCount = retryCount + 2;
      for (let stepCount = 0; device.pendingRequest && retryCount < maxRetryCount; stepCount += 1) {
        if (stepCount === 100) throw new Error('Sync did not become idle within 50 requests');
        await device.advanceRequest();
      }
    },
  });
  await startProcess();
  return device;
}
