import { join } from 'node:path';
import { MEDIA_DIRECTORY } from '@workout/catalog/media-manifest';
import { createServer, type ServerDependencies } from '@workout/server/create-server';
import { connectDatabase, type Database } from '@workout/server/db/database';
import { HOURLY_LIMITS, type HourlyLimits } from '@workout/server/http/rate-limit';
import { createDiskFileStore, type FileStore } from '@workout/server/outside/files';
import { createGoogleVerifier } from '@workout/server/outside/google';
import { createSmtpSender } from '@workout/server/outside/mail';
import { STAND_IN_CLIENT_ID, startGoogleIssuer, type GoogleIssuer } from './stand-ins/google-issuer';
import { formatInbox, startMailbox, type Mailbox } from './stand-ins/mailbox';

export const DEV_TOKEN_SECRET = 'a-secret-for-development-and-tests-only';
const DEV_HOURLY_LIMITS = Object.fromEntries(
  Object.entries(HOURLY_LIMITS).map(([name, limit]) => [name, limit * 100]),
) as HourlyLimits;

interface ServerOptions extends Partial<ServerDependencies> {
  databaseUrl: string;
  filesDirectory: string;
  host: string;
  /** 0 selects a free port. */
  port: number;
  publicUrl: string;
  webAppUrl: string;
}

export interface RunningServer {
  url: string;
  database: Database;
  files: FileStore;
  mailbox: Mailbox;
  googleIssuer: GoogleIssuer;
  close: () => Promise<void>;
}

/** Starts the real server with stand-ins for mail and Google, for both development and tests. */
export async function startServer({
  databaseUrl,
  filesDirectory,
  files = createDiskFileStore(filesDirectory),
  host,
  port,
  ...overrides
}: ServerOptions): Promise<RunningServer> {
  const database = connectDatabase(databaseUrl);
  const mailbox = await startMailbox();
  const googleIssuer = await startGoogleIssuer();
  const buildDirectory = join(import.meta.dirname, '../dist');
  const server = await createServer({
    databaseUrl,
    files,
    google: createGoogleVerifier(googleIssuer.jwksUrl, [STAND_IN_CLIENT_ID]),
    sendMail: createSmtpSender(mailbox.smtpUrl, 'hello@example.com'),
    reportError: null,
    tokenSecret: DEV_TOKEN_SECRET,
    operator: { name: 'Example Operator', address: '1 Example Street, Example City', email: 'hello@example.com' },
    hourlyLimits: DEV_HOURLY_LIMITS,
    trustedProxies: [],
    directories: {
      media: MEDIA_DIRECTORY,
      webApp: join(buildDirectory, 'app'),
      console: join(buildDirectory, 'console'),
    },
    logLevel: 'error',
    ...overrides,
  });
  server.get('/dev/inbox', (_request, reply) => reply.header('Refresh', '5').send(formatInbox(mailbox)));
  server.get<{ Querystring: { email: string } }>('/dev/google-token', ({ query }) =>
    googleIssuer.signIdToken({ email: query.email }),
  );

  const address = new URL(await server.listen({ host, port }));
  return {
    url: `http://127.0.0.1:${address.port}`,
    database,
    files,
    mailbox,
    googleIssuer,
    async close() {
      const closing = server.close();
      // A paused video keeps its response open.
      server.server.closeAllConnections();
      await closing;
      googleIssuer.close();
      await Promise.all([mailbox.close(), database.$client.end()]);
    },
  };
}
