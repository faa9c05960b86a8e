import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { createEmptyDatabase } from '../harness/test-databases';
import { openSignedInDevice, syncDevices } from '../harness/test-device';
import { startDeployment } from './deployment';
import { createTemporaryDirectory, runProgram } from './resources';

/** Follows docs/operating.md. Returns a function that replaces `serverProcess` with one on the restored data. */
async function createBackup(deployment, serverProcess) {
  const backupDirectory = await createTemporaryDirectory();
  onTestFinished(backupDirectory.remove);
  const dumpPath = join(backupDirectory.path, 'database.dump');
  const filesDirectory = join(backupDirectory.path, 'files');
  await runProgram('pg_dump', ['--format=custom', `--file=${dumpPath}`, deployment.settings.DATABASE_URL]);
  await cp(deployment.settings.FILES_DIRECTORY, filesDirectory, { recursive: true });

  return async function restoreBackup() {
    await serverProcess.stop();
    const database = await createEmptyDatabase();
    onTestFinished(database.drop);
    await runProgram('pg_restore', ['--no-owner', '--single-transaction', `--dbname=${database.url}`, dumpPath]);
    const replacement = await deployment.startReplacement({
      DATABASE_URL: database.url,
      FILES_DIRECTORY: filesDirectory,
    });
    onTestFinished(() => replacement.stop());
  };
}

test('a restore brings back a photo with its files', async () => {
  const { deployment, serverProcess } = await startDeployment();
  const member = await deployment.createMember();
  const photo = await member.postPhoto();
  const restoreBackup = await createBackup(deployment, serverProcess);
  await member.callApi('deletePhoto', photo);
  await restoreBackup();

  expect(await member.callApi('getPhoto', { id: photo.id })).toEqual(photo);
  expect((await member.sendRequest('GET', `/files/${photo.mediaKey}`)).status).toBe(200);
});

test('after a restore, devices send the sessions that the backup lacks', async () => {
  const { deployment, serverProcess } = await startDeployment();
  const member = await deployment.createMember();
  const phone = await openSignedInDevice(deployment, member);
  const tablet = await openSignedInDevice(deployment, member);
  const sessionIds = [await phone.completeSession()];
  await syncDevices(phone, tablet);

  const restoreBackup = await createBackup(deployment, serverProcess);
  sessionIds.push(await phone.completeSession(), await tablet.completeSession());
  await syncDevices(phone, tablet);
  await restoreBackup();
  sessionIds.push(await tablet.completeSession());
  await syncDevices(tablet, phone);

  const serverSessions = (await member.pullPage()).documents.filter(({ kind }) => kind === 'session');
  expect(serverSessions.map(({ id }) => id).sort()).toEqual(sessionIds.sort());
  expect(Object.keys(phone.records.session).sort()).toEqual(sessionIds);
  expect(tablet.records.session).toEqual(phone.records.session);
});
