import { join } from 'node:path';
import { createServer } from './create-server';
import { HOURLY_LIMITS } from './http/rate-limit';
import { checkFileStore, createDiskFileStore, type FileStore } from './outside/files';
import { createGoogleVerifier, GOOGLE_JWKS_URL } from './outside/google';
import { createSmtpSender } from './outside/mail';
import { startSentry } from './outside/monitoring';
import { createS3FileStore } from './outside/s3-files';
import { readServerSettings, verifySetting, type ServerSettings } from './settings';
import { registerShutdownHandlers } from './shutdown';
import { upgradeDatabase } from './upgrade-database';

/** `npm run build` bundles this file into dist/, beside these directories. */
function resolveDirectory(name: 'migrations' | 'media' | 'app' | 'console'): string {
  return join(import.meta.dirname, name);
}

function createFileStore(settings: ServerSettings): FileStore {
  if (!('S3_BUCKET_URL' in settings)) return createDiskFileStore(settings.FILES_DIRECTORY);
  return createS3FileStore({
    bucketUrl: settings.S3_BUCKET_URL,
    region: settings.S3_REGION,
    accessKeyId: settings.S3_ACCESS_KEY_ID,
    secretAccessKey: settings.S3_SECRET_ACCESS_KEY,
  });
}

const settings = readServerSettings();
const files = createFileStore(settings);
await verifySetting('S3_BUCKET_URL' in settings ? 'S3_BUCKET_URL' : 'FILES_DIRECTORY', checkFileStore(files));
await verifySetting('DATABASE_URL', upgradeDatabase(settings.DATABASE_URL, resolveDirectory('migrations')));

const server = await createServer({
  databaseUrl: settings.DATABASE_URL,
  files,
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
registerShutdownHandlers(server);
await verifySetting('HOST and PORT', server.listen({ host: settings.HOST, port: settings.PORT }));
