import { once } from 'node:events';
import { expect, onTestFinished, test } from 'vitest';
import { startDeployment } from './deployment';
import { startSilentServer } from './resources';
import { startWriteLoad } from './write-load';

const KILL_COUNT = 3;

test('SIGKILL during writes and uploads loses nothing that was acknowledged', async () => {
  const { deployment, serverProcess: firstProcess } = await startDeployment();
  let serverProcess = firstProcess;
  const load = await startWriteLoad(deployment);
  onTestFinished(load.stop);

  for (let count = 0; count < KILL_COUNT; count += 1) {
    await load.waitForWrites(40);
    await serverProcess.stop('SIGKILL');
    serverProcess = await deployment.startReplacement();
  }
  await load.waitForWrites(40);
  await load.stop();

  expect(load.listFailureCodes()).toEqual(['no_response']);
  expect(await load.listLostWrites()).toEqual([]);
});

test('the job of a killed process is run by another', async () => {
  const silentMailServer = await startSilentServer();
  onTestFinished(() => silentMailServer.close());
  const { deployment, serverProcess } = await startDeployment({
    SMTP_URL: `smtp://127.0.0.1:${silentMailServer.address().port}`,
  });
  const { email } = await deployment.createMember();

  await Promise.all([
    once(silentMailServer, 'connection'),
    deployment.guest.callApi('requestPasswordReset', { email }),
  ]);
  await serverProcess.stop('SIGKILL');
  await deployment.startProcess({ SMTP_URL: deployment.mailbox.smtpUrl });

  expect(await deployment.listMails(email)).toHaveLength(1);
});
