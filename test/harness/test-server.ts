import { randomUUID } from 'node:crypto';
import { startServer } from '../../dev/start-server';
import { cloneTemplateDatabase } from './test-databases';

export const PASSWORD = 'chalk-and-iron';

export function createEmail() {
  return `${randomUUID()}@example.com`;
}

/** Starts the real server on a database of its own. */
export async function startTestServer(options = {}) {
  const testDatabase = await cloneTemplateDatabase();
  const server = await startServer({ databaseUrl: testDatabase.url, host: '127.0.0.1', port: 0, ...options });

  async function sendRequest(method, path, { token, body } = {}) {
    const response = await fetch(server.url + path, {
      method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'Content-Type': 'application/json' }),
      },
      body: JSON.stringify(body),
    });
    return { status: response.status, body: await response.json() };
  }

  async function createMember(overrides = {}) {
    const credentials = { email: createEmail(), password: PASSWORD, displayName: 'Test member', ...overrides };
    const { token, user } = (await sendRequest('POST', '/auth/sign-up', { body: credentials })).body;
    const pushChanges = (...changes) => sendRequest('POST', '/sync', { token, body: { changes } });
    return {
      ...credentials,
      id: user.id,
      token,
      pushChanges,
      pushDocuments: (...documents) =>
        pushChanges(...documents.map((document) => ({ document, editIds: [randomUUID()] }))),
      pullPage: async (since = 0) => (await sendRequest('GET', `/sync?since=${since}`, { token })).body,
    };
  }

  return {
    url: server.url,
    database: server.database,
    databaseUrl: testDatabase.url,
    runSql: async (statement, values) => (await server.database.$client.query(statement, values)).rows,
    sendRequest,
    createMember,
    async close() {
      await server.close();
      await testDatabase.drop();
    },
  };
}
