import { once } from 'node:events';
import { createServer } from 'node:http';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { createTestClient } from '../../test/harness/test-client';
import { startTestServer } from '../../test/harness/test-server';
import { connectDatabase } from '../src/db/database';
import { recoverJobs } from '../src/jobs/recovery';

const sendMail = vi.fn();
const server = await startTestServer({ sendMail, logLevel: 'silent' });
afterAll(server.close);

test("a proxy's error page becomes the error `unavailable`", async () => {
  const proxy = createServer((_request, response) => response.writeHead(502).end('<h1>Bad Gateway</h1>'));
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => proxy.close());
  const client = createTestClient({ url: `http://127.0.0.1:${proxy.address().port}` });
  await expect(client.callApi('getHealth')).rejects.toMatchObject({ code: 'unavailable' });
});

test('a transaction whose connection fails before it begins returns that connection', async () => {
  const database = connectDatabase(server.databaseUrl);
  database.$client.once('acquire', (client) => void client.end());
  await expect(database.transaction(async () => {})).rejects.toThrow('begin');
  expect(database.$client.totalCount).toBe(0);
});

test('a transaction that times out does not return its connection to the pool', async () => {
  const database = connectDatabase(server.databaseUrl, { query_timeout: 100 });
  await expect(database.transaction((transaction) => transaction.execute('select pg_sleep(1)'))).rejects.toMatchObject({
    cause: { message: 'Query read timeout' },
  });
  expect(database.$client.totalCount).toBe(0);
});

test('an upload whose files are missing gets a 404 that no cache keeps', async () => {
  const member = await server.createMember();
  const [{ key }] = await server.runSql('update uploads set key = gen_random_uuid() where key = $1 returning key', [
    await member.uploadImage(),
  ]);
  const { status, headers } = await fetch(`${server.url}/files/${key}`, {
    headers: { Authorization: `Bearer ${member.token}` },
  });
  expect([status, headers.get('Cache-Control')]).toEqual([404, 'private, no-store']);
});

test('a job that has been running for an hour stays locked', async () => {
  const { email } = await server.createMember();
  const mailStarted = new Promise((resolve) => sendMail.mockImplementationOnce(() => new Promise(resolve)));
  await server.guest.callApi('requestPasswordReset', { email });
  const finishMail = await mailStarted;
  onTestFinished(() => finishMail());
  await server.runSql(`update graphile_worker._private_jobs set locked_at = locked_at - interval '1 hour'`);

  await recoverJobs(server.database);
  expect(
    await server.runSql(`select from graphile_worker.jobs where locked_at < now() - interval '1 hour'`),
  ).toHaveLength(1);
});

test('a job that has failed for hours is retried within five minutes', async () => {
  const [{ id }] = await server.runSql(
    `select id from graphile_worker.add_job('sweepUploads', run_at := now() + interval '6 hours')`,
  );
  await server.runSql('select graphile_worker.reschedule_jobs($1, attempts := 10)', [[id]]);

  await recoverJobs(server.database);
  const dueJobs = await server.runSql(
    `select id from graphile_worker.jobs where run_at <= now() + interval '5 minutes'`,
  );
  expect(dueJobs).toContainEqual({ id });
});
