import { afterAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { completeSignUp, signOut } from '../../app/src/data/accounts';
import { saveDocument } from '../../app/src/data/documents';
import { deleteWorkout, saveWorkout } from '../../app/src/data/workouts';
import { createShareDocument, createWorkoutDocument } from '../harness/documents';
import { openSignedInDevice, syncDevices } from '../harness/test-device';
import { createEmail, startTestServer } from '../harness/test-server';
import { backUpMember } from './member-backup';

const server = await startTestServer();
afterAll(server.close);

let member;
let phone;
let tablet;
let workoutId;
let restoreBackup;
beforeEach(async () => {
  member = await server.createMember();
  [phone, tablet] = await Promise.all([openSignedInDevice(server, member), openSignedInDevice(server, member)]);
  workoutId = await saveAndSync(phone, 'In the backup');
  await tablet.runSync();
  restoreBackup = await backUpMember(server, member);
});

async function saveAndSync(device, title, id) {
  const savedId = await saveWorkout(device.account, createWorkoutDocument({ title }).body, id);
  await device.runSync();
  return savedId;
}

async function expectTitlesEverywhere(expectedTitles) {
  await syncDevices(phone, tablet);
  const serverWorkouts = (await phone.account.callApi('pullDocuments', {})).documents.flatMap(({ body }) => body ?? []);
  for (const workouts of [serverWorkouts, Object.values(phone.records.workout), Object.values(tablet.records.workout)])
    expect(workouts.map(({ title }) => title).sort()).toEqual(expectedTitles);
}

test('a document that the backup lacks is sent again', async () => {
  await saveAndSync(phone, 'New');
  await restoreBackup();
  await expectTitlesEverywhere(['In the backup', 'New']);
});

test('an edit that the backup lacks is sent again', async () => {
  await saveAndSync(phone, 'Edited', workoutId);
  await restoreBackup();
  await expectTitlesEverywhere(['Edited']);
});

test('a deletion that the backup lacks is sent again, and prevails over a later edit', async () => {
  await deleteWorkout(phone.account, workoutId);
  await phone.runSync();
  await restoreBackup();
  await saveAndSync(tablet, 'Edited', workoutId);
  await expectTitlesEverywhere([]);
});

test('a device also sends what it has only pulled', async () => {
  await member.pushDocuments(createWorkoutDocument({ title: 'New' }));
  await tablet.runSync();
  await restoreBackup();
  await expectTitlesEverywhere(['In the backup', 'New']);
});

test('a device does not send what the backup has', async () => {
  const newId = await saveAndSync(phone, 'New');
  await restoreBackup();
  phone.fetch = vi.fn(fetch);
  await phone.runSync();
  const changes = phone.fetch.mock.calls.flatMap(([, { body }]) => (body ? JSON.parse(body).changes : []));
  expect(changes.map(({ document }) => document.id)).toEqual([newId]);
});

test('a restore is noticed after another device has pushed past the cursor', async () => {
  await saveAndSync(phone, 'New');
  await restoreBackup();
  for (const title of ['A', 'B', 'C']) await saveAndSync(tablet, title);
  await expectTitlesEverywhere(['A', 'B', 'C', 'In the backup', 'New']);
});

test('a restore is noticed by a device whose first request is a push', async () => {
  await saveAndSync(phone, 'Before');
  await restoreBackup();
  await saveAndSync(phone, 'After');
  await expectTitlesEverywhere(['After', 'Before', 'In the backup']);
});

test('a push that was acknowledged but never pulled is sent again', async () => {
  phone.fetch = (url, init) => (init.method === 'GET' ? Promise.reject(new TypeError('Offline')) : fetch(url, init));
  await saveAndSync(phone, 'Edited', workoutId);
  expect(phone.records.outbox).toEqual({});
  await restoreBackup();
  await expectTitlesEverywhere(['Edited']);
});

test('a device that is older than the backup does not overwrite it', async () => {
  await saveAndSync(tablet, 'Edited', workoutId);
  const restoreLaterBackup = await backUpMember(server, member);
  await saveAndSync(tablet, 'New');
  await restoreLaterBackup();
  await expectTitlesEverywhere(['Edited', 'New']);
});

describe.each([
  ['older', () => phone],
  ['newer', () => tablet],
])('if the device with the %s edit syncs first', (_, getFirstDevice) => {
  test('the newer of two lost edits prevails', async () => {
    await saveAndSync(phone, 'Older', workoutId);
    await saveAndSync(tablet, 'Newer', workoutId);
    await restoreBackup();
    await getFirstDevice().runSync();
    await expectTitlesEverywhere(['Newer']);
  });

  test('an edit whose response was lost does not undo the edit that followed it', async () => {
    phone.fetch = (url, init) => fetch(url, init).then(() => Promise.reject(new TypeError('Connection reset')));
    await saveAndSync(phone, 'Older', workoutId);
    phone.goOffline();
    await saveAndSync(tablet, 'Newer', workoutId);
    await restoreBackup();
    phone.goOnline();
    await getFirstDevice().runSync();
    await expectTitlesEverywhere(['Newer']);
  });
});

test('a lost edit does not overwrite one that was made after the restore', async () => {
  await saveAndSync(phone, 'Before', workoutId);
  await restoreBackup();
  await saveAndSync(tablet, 'After', workoutId);
  await expectTitlesEverywhere(['After']);
});

test('two restores in a row lose nothing', async () => {
  await saveAndSync(phone, 'Older', workoutId);
  await saveAndSync(tablet, 'Newer', workoutId);
  await restoreBackup();
  await saveAndSync(phone, 'Between');
  await restoreBackup();
  await expectTitlesEverywhere(['Between', 'Newer']);
});

test('a device that last synced without versions pulls them, and then recovers its documents', async () => {
  await saveAndSync(phone, 'Edited', workoutId);
  await phone.account.store.runTransaction(async (transaction) => {
    await transaction.put('local', 'pulledRevision', phone.records.local.syncCursor.pulledRevision);
    await transaction.delete('local', 'syncCursor');
    await transaction.delete('version', `workout/${workoutId}`);
  });
  await phone.restartApp();
  await phone.runSync();
  await restoreBackup();
  await expectTitlesEverywhere(['Edited']);
});

test('signing out before the restore is noticed keeps what the backup lacks', async () => {
  await saveAndSync(phone, 'New');
  await restoreBackup();
  await signOut(phone.data, phone.account);
  await phone.signIn(member);
  await expectTitlesEverywhere(['In the backup', 'New']);
});

test('signing out with a token that the backup lacks keeps the documents for the next sign-in', async () => {
  await phone.signIn(member);
  await saveAndSync(phone, 'New');
  await restoreBackup();
  await phone.runSync();
  await signOut(phone.data, phone.account);
  await phone.signIn(member);
  await expectTitlesEverywhere(['In the backup', 'New']);
});

describe('if the backup lacks the account', () => {
  async function signUpAgain(email) {
    await server.runSql('delete from users where id = $1', [member.id]);
    const input = { email, password: member.password, displayName: member.displayName };
    await completeSignUp(phone.data, await phone.data.callPublicApi('signUp', input));
    await phone.runSync();
    return (await phone.account.callApi('pullDocuments', {})).documents.map(({ id }) => id);
  }

  test('a sign-up with the same address takes over the training, but no public link', async () => {
    await saveDocument(phone.account, createShareDocument());
    const sessionId = await phone.startSession(2);
    await phone.runSync();
    expect(await signUpAgain(member.email)).toEqual([workoutId]);
    expect(phone.records.local.activeSession.id).toBe(sessionId);
  });

  test('a sign-up with another address takes over nothing', async () => {
    expect(await signUpAgain(createEmail())).toEqual([]);
  });
});
