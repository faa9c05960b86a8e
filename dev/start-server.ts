import { join } from 'node:path';
import { MEDIA_DIRECTORY } from '@workout/catalog/media-manifest';
import { createServer } from '@workout/server/create-server';
import { connectDatabase, type Database } from '@workout/server/db/database';
import type { HourlyLimits } from '@workout/server/http/rate-limit';

export const DEV_TOKEN_SECRET = 'a-secret-for-development-and-tests-only';
const DEV_HOURLY_LIMITS: HourlyLimits = { signUpsPerIp: 10_000, signInsPerIp: 10_000, signInsPerEmail: 200 };

interface ServerOptions {
  databaseUrl: string;
  host: string;
  /** 0 selects a free port. */
  port: number;
  hourlyLimits?: HourlyLimits;
}

export interface RunningServer {
  url: string;
  database: Database;
  close: () => Promise<void>;
}

/** Starts the real server for both development and tests. */
export async function startServer({
  databaseUrl,
  host,
  port,
  hourlyLimits = DEV_HOURLY_LIMITS,
}: ServerOptions): Promise<RunningServer> {
  const database = connectDatabase(databaseUrl);
  const server = await createServer({
    database,
    tokenSecret: DEV_TOKEN_SECRET,
    hourlyLimits,
    trustedProxies: [],
    mediaDirectory: MEDIA_DIRECTORY,
    webAppDirectory: join(import.meta.dirname, '../dist/app'),
    logLevel: 'error',
  });
  const address = new URL(await server.listen({ host, port }));
  return {
    url: `http://127.0.0.1:${address.port}`,
    database,
    async close() {
      const closing = server.close();
      // A paused video keeps its response open.
      server.server.closeAllConnections();
      await closing;
      await database.$client.end();
    },
  };
}
