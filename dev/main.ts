import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { spawnExpo } from '../scripts/expo-cli';
import { createDatabaseIfMissing, prepareDatabase } from './databases';
import { loadEnvironment } from './environment';
import { createSampleAccount, SAMPLE_ACCOUNTS, SAMPLE_PASSWORD } from './sample-accounts';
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

// Listens on every interface, so that a phone on the same network reaches it.
const server = await startServer({ databaseUrl, host: '0.0.0.0', port: serverPort }).catch((error: Error) =>
  exitWithMessage(`Cannot start the server: ${error.message}\nSet PORT to a free port.`),
);
await Promise.all(SAMPLE_ACCOUNTS.map((account) => createSampleAccount(server.url, account)));

console.log(`
Workout Exercise
  Browser   http://localhost:${appPort}
  Expo Go   exp://${findLanAddress()}:${appPort}
  API       http://localhost:${serverPort}

Sample accounts (password: ${SAMPLE_PASSWORD})
${SAMPLE_ACCOUNTS.map(({ email, sessionCount }) => `  ${email}   ${sessionCount} sessions`).join('\n')}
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
