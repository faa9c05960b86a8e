import { connectDatabase } from '@workout/server/db/database';
import { onTestFinished } from 'vitest';
import { startMailbox } from '../../dev/stand-ins/mailbox';
import { DEV_TOKEN_SECRET } from '../../dev/start-server';
import { createEmptyDatabase } from '../harness/test-databases';
import { addTestMethods } from '../harness/test-server';
import { createTemporaryDirectory } from './resources';
import { spawnServer } from './server-process';

/** Creates what an operator provides: an empty database, a mail server and a directory. Starts no process. */
export async function createDeployment(settingOverrides = {}) {
  const emptyDatabase = await createEmptyDatabase();
  const filesDirectory = await createTemporaryDirectory();
  const mailbox = await startMailbox();
  const settings = {
    DATABASE_URL: emptyDatabase.url,
    TOKEN_SECRET: DEV_TOKEN_SECRET,
    SMTP_URL: mailbox.smtpUrl,
    PUBLIC_URL: 'https://public.example',
    OPERATOR_NAME: 'Example Operator',
    OPERATOR_ADDRESS: '1 Example Street',
    OPERATOR_EMAIL: 'hello@example.com',
    FILES_DIRECTORY: filesDirectory.path,
    HOST: '127.0.0.1',
    PORT: '0',
    ...settingOverrides,
  };
  const processes = [];

  const deployment = addTestMethods({
    settings,
    mailbox,
    database: connectDatabase(settings.DATABASE_URL),
    /** The URL of the first process, which the deployment's clients call. */
    url: undefined,

    async startProcess(overrides = {}, command = undefined) {
      const serverProcess = spawnServer({ ...settings, ...overrides }, command);
      processes.push(serverProcess);
      const url = await serverProcess.waitForUrl();
      deployment.url ??= url;
      return { ...serverProcess, url };
    },
    /** Starts a process on the port of the first one, which must have stopped. */
    startReplacement: (overrides) => deployment.startProcess({ PORT: new URL(deployment.url).port, ...overrides }),

    async close() {
      await Promise.all(processes.map((serverProcess) => serverProcess.stop()));
      await Promise.all([deployment.mailbox.close(), deployment.database.$client.end(), filesDirectory.remove()]);
      await emptyDatabase.drop();
    },
  });
  return deployment;
}

/** Starts a deployment with one process, for the duration of the current test. */
export async function startDeployment(settingOverrides) {
  const deployment = await createDeployment(settingOverrides);
  onTestFinished(deployment.close);
  return { deployment, serverProcess: await deployment.startProcess() };
}
