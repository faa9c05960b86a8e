import { join } from 'node:path';
import { readSnapshot } from '@workout/catalog/snapshot';
import { createServer } from './create-server';
import { connectDatabase, migrateDatabase } from './db/database';
import { loadCatalog } from './features/catalog/load-catalog';
import { HOURLY_LIMITS } from './http/rate-limit';
import { createDiskFileStore } from './outside/files';
import { createGoogleVerifier, GOOGLE_JWKS_URL } from './outside/google';
import { createSmtpSender } from './outside/mail';
import { startSentry } from './outside/monitoring';
import { readSettings, ServerSettingsSchema } from './settings';

const settings = readSettings(ServerSettingsSchema);
const database = connectDatabase(settings.DATABASE_URL);

/** `npm run build` bundles this file into dist/, beside these directories. */
function resolveDirectory(name: 'migrations' | 'media' | 'app' | 'console'): string {
  return join(import.meta.dirname, name);
}

await migrateDatabase(database, resolveDirectory('migrations'));
await loadCatalog(database, readSnapshot());
const server = await createServer({
  database,
  files: createDiskFileStore(settings.FILES_DIRECTORY),
  google: createGoogleVerifier(GOOGLE_JWKS_URL, settings.GOOGLE_CLIENT_IDS),
  sendMail: createSmtpSender(settings.SMTP_URL, settings.OPERATOR_EMAIL),
  reportError: await startSentry(settings.SENTRY_DSN),
  tokenSecret: settings.TOKEN_SECRET,
  publicUrl: settings.PUBLIC_URL,
  webAppUrl: `${settings.PUBLIC_URL}/app`,
  operator: { name: settings.OPERATOR_NAME, address: settings.OPERATOR_ADDRESS, email: settings.OPERATOR_EMAIL },
  hourlyLimits: HOURLY_LIMITS,
  trustedProxies: settings.TRUSTED_PROXIES,
  directories: {
    media: resolveDirectory('media'),
    webApp: resolveDirectory('app'),
    console: resolveDirectory('console'),
  },
  logLevel: 'info',
});
await server.listen({ host: '0.0.0.0', port: settings.PORT });

for (const signal of ['SIGINT', 'SIGTERM'])
  process.once(signal, () => void server.close().then(() => database.$client.end()));
