import { once } from 'node:events';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { startMailbox } from '../../dev/stand-ins/mailbox';
import { startDeployment } from './deployment';
import { startPostgresCluster } from './postgres-cluster';
import { startSilentServer } from './resources';
import { startWriteLoad } from './write-load';

const cluster = await startPostgresCluster();
afterAll(cluster.close);

test.each(['fast', 'immediate'])(
  'a restart in %s mode under load gives 503, and loses nothing that was acknowledged',
  async (mode) => {
    const { deployment } = await startDeployment({ DATABASE_URL: cluster.url });
    const load = await startWriteLoad(deployment);
    onTestFinished(load.stop);

    await load.waitForWrites(60);
    await cluster.stop(mode);
    await cluster.start();
    await load.waitForWrites(60);
    await load.stop();

    expect(load.listFailureCodes()).toEqual(['unavailable']);
    expect(await load.listLostWrites()).toEqual([]);
  },
);

test('without its database, the server is live but not ready', async () => {
  const { deployment } = await startDeployment({ DATABASE_URL: cluster.url });
  await cluster.stop('fast');
  onTestFinished(cluster.start);

  expect(await deployment.sendRequest('GET', '/health/live')).toMatchObject({ status: 200 });
  expect(await deployment.sendRequest('GET', '/health')).toMatchObject({ status: 503, body: { code: 'unavailable' } });
});

test('a request on a frozen connection gets 503, and the server recovers', async () => {
  const { deployment } = await startDeployment({ DATABASE_URL: cluster.url });
  const member = await deployment.createMember();
  const readStatus = async () => (await member.sendRequest('GET', '/me')).status;
  expect(await readStatus()).toBe(200);
  const backends = await deployment.runSql(`select pid from pg_stat_activity where backend_type = 'client backend'`);

  for (const { pid } of backends) process.kill(pid, 'SIGSTOP');
  const frozenStatus = await readStatus();
  for (const { pid } of backends) process.kill(pid, 'SIGCONT');

  expect([frozenStatus, await readStatus()]).toEqual([503, 200]);
});

test('a query that timed out does not stay in PostgreSQL', async () => {
  const { deployment } = await startDeployment();
  await deployment.database.transaction(async (transaction) => {
    await transaction.execute('lock table catalog_state');
    expect((await deployment.sendRequest('GET', '/catalog')).status).toBe(503);
    expect(await deployment.listLockWaits()).toEqual([]);
  });
});

test('a job outlasts the timeout of a request', async () => {
  const { deployment, serverProcess } = await startDeployment();
  const [deletedMember, member] = await deployment.createMembers(2);
  const key = await member.uploadImage();

  await deployment.database.transaction(async (transaction) => {
    await transaction.execute('lock table uploads');
    await deletedMember.callApi('deleteAccount');
    await expect.poll(deployment.listLockWaits).not.toEqual([]);
    expect((await member.sendRequest('GET', `/files/${key}`)).status).toBe(503);
  });
  await deployment.waitForJobs();

  expect(serverProcess.readLogEntries().filter(({ source }) => source === 'purgeAccount')).toEqual([]);
});

test('a job that fails during the outage is retried by the same process', async () => {
  const silentMailServer = await startSilentServer();
  const smtpPort = silentMailServer.address().port;
  const { deployment, serverProcess } = await startDeployment({
    DATABASE_URL: cluster.url,
    SMTP_URL: `smtp://127.0.0.1:${smtpPort}`,
  });
  const { email } = await deployment.createMember();
  const [[smtpSocket]] = await Promise.all([
    once(silentMailServer, 'connection'),
    deployment.guest.callApi('requestPasswordReset', { email }),
  ]);

  await cluster.stop('immediate');
  smtpSocket.destroy();
  await expect.poll(serverProcess.readLogEntries).toContainEqual(expect.objectContaining({ source: 'sendCode' }));
  await Promise.all([once(silentMailServer.close(), 'close'), deployment.mailbox.close()]);
  deployment.mailbox = await startMailbox(smtpPort);
  await cluster.start();

  expect(await deployment.listMails(email)).toHaveLength(1);
});
