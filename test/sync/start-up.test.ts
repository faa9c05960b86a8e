import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, beforeEach, expect, test, vi } from 'vitest';
import { saveDocument } from '../../app/src/data/documents';
import { openAppData } from '../../app/src/data/open-app-data';
import { createSessionDocument } from '../harness/documents';
import { openSignedInDevice } from '../harness/test-device';
import { startTestServer } from '../harness/test-server';

const server = await startTestServer();
afterAll(server.close);

let device;
let sessionId;
beforeEach(async () => {
  device = await openSignedInDevice(server, await server.createMember());
  sessionId = await device.completeSession();
});

async function interceptSessionRead(beforeRead) {
  const storage = await device.platform.openStorage();
  const wrapTransaction = (transaction) => ({
    ...transaction,
    async getAll(collection) {
      if (collection.endsWith('/session')) await beforeRead();
      return transaction.getAll(collection);
    },
  });
  device.platform.openStorage = async () => ({
    runTransaction: (task) => storage.runTransaction((transaction) => task(wrapTransaction(transaction))),
  });
}

test('the first screen does not wait for the sessions', async () => {
  const onFirstScreenReady = vi.fn();
  await interceptSessionRead(() => vi.waitFor(() => expect(onFirstScreenReady).toHaveBeenCalled()));
  device.data.close();
  device.data = await openAppData(device.platform, onFirstScreenReady);
  expect(Object.keys(device.records.session)).toEqual([sessionId]);
});

test('a write while the sessions load is kept', async () => {
  const session = createSessionDocument();
  let saving;
  await interceptSessionRead(() => sleep(50));
  device.data.close();
  device.data = await openAppData(
    device.platform,
    ({ account }) => (saving = saveDocument(account.getState(), session)),
  );
  await saving;
  expect(Object.keys(device.records.session).sort()).toEqual([sessionId, session.id].sort());
});

test('unreadable sessions fail the start', async () => {
  await interceptSessionRead(() => Promise.reject(new Error('Disk I/O error')));
  await expect(device.restartApp()).rejects.toThrow('Disk I/O error');
});

test('a restart keeps the videos of past workouts', async () => {
  const fileNames = [];
  device.platform.fileCache = {
    listFileNames: async () => [...fileNames],
    downloadFile: async (_url, fileName) => void fileNames.push(fileName),
    deleteFile: vi.fn(),
  };
  await device.restartApp();
  await device.data.downloads.task.requestRun();
  expect(fileNames).not.toEqual([]);

  await interceptSessionRead(() => sleep(50));
  await device.restartApp();
  await device.data.downloads.task.requestRun();
  expect(device.platform.fileCache.deleteFile).not.toHaveBeenCalled();
});
