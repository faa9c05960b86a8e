import { randomUUID } from 'node:crypto';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { hashNewPassword } from '@workout/server/features/accounts/passwords';
import { createTokens } from '@workout/server/features/accounts/tokens';
import { createUser } from '@workout/server/features/accounts/users';
import { DEV_TOKEN_SECRET, startServer } from '../../dev/start-server';
import { createTestClient } from './test-client';
import { cloneTemplateDatabase } from './test-databases';

export const PASSWORD = 'chalk-and-iron';
let passwordHash;

export function createEmail(domain = 'example.com') {
  return `${randomUUID()}@${domain}`;
}

/** `server` needs a `url`, a `database` and a `mailbox`, and must sign tokens with DEV_TOKEN_SECRET. */
export function addTestMethods(server) {
  return Object.assign(server, {
    guest: createTestClient(server),
    runSql: async (statement, values) => (await server.database.$client.query(statement, values)).rows,
    sendRequest: (method, path, { token, body } = {}) =>
      createTestClient(server, token).sendRequest(method, path, body),

    /** Bypasses the sign-up route, to hash the password once per process. */
    async createMember(values = {}) {
      passwordHash ??= hashNewPassword(PASSWORD);
      const user = { email: createEmail(), displayName: 'Test member', deviceLanguage: 'en', ...values };
      const id = await createUser(server.database, { passwordHash: await passwordHash, ...user });
      const token = await createTokens(server.database, DEV_TOKEN_SECRET).issueToken(id);
      return { ...user, id, token, password: PASSWORD, ...createTestClient(server, token) };
    },
    createMembers: (count, values) => Promise.all(Array.from({ length: count }, () => server.createMember(values))),

    listLockWaits: () =>
      server.runSql(`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`),
    async waitForJobs() {
      while ((await server.runSql('select from graphile_worker.jobs')).length > 0) await sleep(20);
    },
    async listMails(email) {
      await server.waitForJobs();
      return server.mailbox.mails.filter(({ recipient }) => recipient === email);
    },
    readMailedCode: async (email) => /\d{8}/.exec((await server.listMails(email)).at(-1).text)[0],
  });
}

/** Starts the real server with a database and a file directory of its own. */
export async function startTestServer(overrides = {}) {
  const testDatabase = await cloneTemplateDatabase();
  const filesDirectory = await mkdtemp(join(tmpdir(), 'workout-exercise-'));
  const options = {
    databaseUrl: testDatabase.url,
    filesDirectory,
    host: '127.0.0.1',
    port: 0,
    publicUrl: 'https://public.example',
    webAppUrl: '/app',
    ...overrides,
  };

  const server = {
    databaseUrl: testDatabase.url,
    listStoredFiles: async () =>
      (await readdir(filesDirectory, { recursive: true })).filter((path) => path.endsWith('.jpg')),

    async start() {
      const { close, ...runningServer } = await startServer(options);
      Object.assign(server, runningServer, { stop: close });
    },
    async close() {
      await server.stop();
      await Promise.all([testDatabase.drop(), rm(filesDirectory, { recursive: true })]);
    },
  };
  await server.start();
  return addTestMethods(server);
}
