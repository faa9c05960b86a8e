import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { createServer as createViteServer } from 'vite';
import { spawnExpo } from '../scripts/expo-cli';
import { ROOT_DIRECTORY } from '../scripts/root-directory';
import { createDatabaseIfMissing, prepareDatabase } from './databases';
import { loadEnvironment } from './environment';
import { SAMPLE_PASSWORD } from './sample-accounts';
import { createSampleCommunity, SAMPLE_SIGN_INS } from './sample-community';
import { startServer } from './start-server';

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((address) => address?.family === 'IPv4' && !address.internal)?.address ?? 'localhost';
}

const { databaseUrl, serverPort, appPort } = loadEnvironment();
await createDatabaseIfMissing(databaseUrl).catch((error: Error) => exitWithMessage(error.message));
await prepareDatabase(databaseUrl);

const lanAddress = findLanAddress();
const server = await startServer({
  databaseUrl,
  filesDirectory: join(ROOT_DIRECTORY, 'data/dev-files'),
  // Every interface, so that a phone on the same network reaches it.
  host: '0.0.0.0',
  port: serverPort,
  publicUrl: process.env.PUBLIC_URL ?? `http://${lanAddress}:${serverPort}`,
  webAppUrl: `http://${lanAddress}:${appPort}`,
}).catch((error: Error) => exitWithMessage(`Cannot start the server: ${error.message}\nSet PORT to a free port.`));
await createSampleCommunity(server);

// The console calls the API on its own origin, as it does in production.
const consoleServer = await createViteServer({
  root: join(ROOT_DIRECTORY, 'console'),
  base: '/console/',
  logLevel: 'warn',
  server: { proxy: { '^/(?!console)': server.url } },
});
await consoleServer.listen();

console.log(`
Workout Exercise
  Browser   http://localhost:${appPort}
  Expo Go   exp://${lanAddress}:${appPort}
  API       http://localhost:${serverPort}
  Console   ${consoleServer.resolvedUrls?.local[0]}
  Inbox     http://localhost:${serverPort}/dev/inbox

Sample accounts (password: ${SAMPLE_PASSWORD})
${Object.entries(SAMPLE_SIGN_INS)
  .map(([email, description]) => `  ${email.padEnd(20)}${description}`)
  .join('\n')}
`);

const expo = spawnExpo('dev/app', ['start', '--go', '--port', String(appPort)], {
  EXPO_PUBLIC_API_PORT: String(serverPort),
  // The check needs a network, and the lock file already fixes the versions.
  EXPO_NO_DEPENDENCY_VALIDATION: '1',
});
for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));

const [exitCode] = (await once(expo, 'exit')) as [number | null];
await server.close();
process.exit(exitCode ?? 0);
