import { readdir } from 'node:fs/promises';
import { readSnapshot } from '@workout/catalog/snapshot';
import { IMAGE_SIZE_NAMES } from '@workout/core/model/image';
import { HOURLY_LIMITS } from '@workout/server/http/rate-limit';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import migrationJournal from '../../server/migrations/meta/_journal.json';
import { createImage, describeImage } from '../harness/images';
import { createTestClient } from '../harness/test-client';
import { createEmail } from '../harness/test-server';
import { createDeployment } from './deployment';
import { startSeaweedFs } from './seaweedfs';

const store = await startSeaweedFs();
afterAll(store.close);
const deployment = await createDeployment(store.settings);
afterAll(deployment.close);
let processes;
beforeAll(async () => {
  processes = await Promise.all([deployment.startProcess(), deployment.startProcess()]);
});

function createClients(token) {
  return processes.map((serverProcess) => createTestClient(serverProcess, token));
}

async function createMemberClients() {
  return createClients((await deployment.createMember()).token);
}

async function listObjects(uploadKey) {
  return (await store.listObjectKeys()).filter((objectKey) => objectKey.includes(uploadKey));
}

test('processes that start together apply each migration once', async () => {
  const appliedMigrations = await deployment.runSql('select from drizzle.__drizzle_migrations');
  expect(appliedMigrations).toHaveLength(migrationJournal.entries.length);
});

test('processes that start together serve the catalog of the release', async () => {
  const { version, exercises } = readSnapshot();
  for (const client of createClients()) {
    const catalog = await client.callApi('getCatalog');
    expect([catalog.version, catalog.exercises.length]).toEqual([version, exercises.length]);
  }
});

test('each job runs once', async () => {
  const emails = (await deployment.createMembers(30)).map(({ email }) => email);
  const clients = createClients();
  await Promise.all(emails.map((email, index) => clients[index % 2].callApi('requestPasswordReset', { email })));
  await deployment.waitForJobs();
  expect(deployment.mailbox.mails.map(({ recipient }) => recipient).sort()).toEqual(emails.sort());
});

test('a sign-out on one process holds on the other', async () => {
  const [first, second] = await createMemberClients();
  await second.callApi('getCurrentUser');
  await first.callApi('signOut');
  await expect(second.callApi('getCurrentUser')).rejects.toMatchObject({ code: 'unauthenticated' });
});

test('the limit on mailed codes counts the requests to both processes', async () => {
  const [first, second] = createClients();
  const email = createEmail();
  for (let count = 0; count < HOURLY_LIMITS.codesPerEmail; count += 1)
    await first.callApi('requestPasswordReset', { email });
  await expect(second.callApi('requestPasswordReset', { email })).rejects.toMatchObject({ code: 'rate_limited' });
});

test('an upload is stored in the bucket, and not on disk', async () => {
  const [client] = await createMemberClients();
  expect(await listObjects(await client.uploadImage())).toHaveLength(IMAGE_SIZE_NAMES.length);
  expect(await readdir(deployment.settings.FILES_DIRECTORY)).toEqual([]);
});

test('a photo that one process stored is served by the other', async () => {
  const [first, second] = await createMemberClients();
  const { mediaKey } = await first.postPhoto();
  const { body } = await second.sendRequest('GET', `/files/${mediaKey}`);
  expect(await describeImage(body)).toMatchObject({ width: 40, height: 30 });
});

test('deleting a photo deletes its objects', async () => {
  const [first, second] = await createMemberClients();
  const { id, mediaKey } = await first.postPhoto();
  await second.callApi('deletePhoto', { id });
  await deployment.waitForJobs();
  expect(await listObjects(mediaKey)).toEqual([]);
});

test('a wrong S3 secret is refused at the start', async () => {
  await expect(deployment.startProcess({ S3_SECRET_ACCESS_KEY: 'wrong' })).rejects.toThrow(
    /S3_BUCKET_URL: .*SignatureDoesNotMatch/,
  );
});

test('files get 503 while the store does not respond, and work again afterwards', async () => {
  const [client] = await createMemberClients();
  const key = await client.uploadImage();
  const imageBytes = await createImage().jpeg().toBuffer();
  async function listStatuses() {
    const responses = await Promise.all([client.uploadFile(imageBytes), client.sendRequest('GET', `/files/${key}`)]);
    return responses.map(({ status }) => status);
  }

  onTestFinished(store.resume);
  store.suspend();
  expect(await listStatuses()).toEqual([503, 503]);
  store.resume();
  await expect.poll(listStatuses, { interval: 1000 }).toEqual([200, 200]);
});
