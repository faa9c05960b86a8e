import { afterAll, expect, onTestFinished, test } from 'vitest';
import { replaceDatabaseName } from '../../dev/databases';
import { createDeployment } from './deployment';
import { findFreePorts, startSilentServer } from './resources';
import { spawnServer } from './server-process';

const deployment = await createDeployment();
afterAll(deployment.close);
const [closedPort] = await findFreePorts(1);
const SECRET = 'hidden-password';

/** Returns the output lines of a start that must fail. */
async function readRefusal(settings) {
  const { exitCode, lines, stop } = spawnServer(settings);
  onTestFinished(() => stop());
  expect(await exitCode).toBe(1);
  return lines;
}

function getSettingName(line) {
  return line.split(':')[0];
}

test('a start without settings lists all the required ones', async () => {
  expect(await readRefusal({})).toEqual([
    'DATABASE_URL: is required',
    'TOKEN_SECRET: is required',
    'SMTP_URL: is required',
    'PUBLIC_URL: is required',
    'OPERATOR_NAME: is required',
    'OPERATOR_ADDRESS: is required',
    'OPERATOR_EMAIL: is required',
  ]);
});

test.each([
  ['DATABASE_URL', 'unreachable', `postgres://user:${SECRET}@localhost:${closedPort}/name`],
  ['DATABASE_URL', 'malformed', `postgres://user:${SECRET}#@localhost:port/name`],
  ['DATABASE_URL', 'not created', replaceDatabaseName(deployment.settings.DATABASE_URL, 'missing_database')],
  ['TOKEN_SECRET', 'short', SECRET],
  ['TOKEN_SECRET', 'repetitive', SECRET.repeat(4)],
  ['SMTP_URL', 'empty', ''],
  ['SMTP_URL', 'without a host', `smtp://user:${SECRET}@`],
  ['TRUSTED_PROXIES', 'not an address', 'true'],
  ['FILES_DIRECTORY', 'a file', 'package.json'],
])('%s is refused in one line without the secret if it is %s', async (name, _, value) => {
  const lines = await readRefusal({ ...deployment.settings, [name]: value });
  expect(lines.map(getSettingName)).toEqual([name]);
  expect(lines[0]).not.toContain(SECRET);
});

test('one S3 setting makes the others required', async () => {
  const lines = await readRefusal({ ...deployment.settings, S3_ACCESS_KEY_ID: 'key' });
  expect(lines).toEqual(['S3_BUCKET_URL: is required', 'S3_SECRET_ACCESS_KEY: is required']);
});

test('a port that is in use is refused', async () => {
  const otherServer = await startSilentServer();
  onTestFinished(() => otherServer.close());
  const lines = await readRefusal({ ...deployment.settings, PORT: otherServer.address().port });
  expect(lines.map(getSettingName)).toEqual(['HOST and PORT']);
});
