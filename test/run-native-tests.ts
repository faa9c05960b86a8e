// Runs Jest against a real server, which cannot start inside the React Native test environment.
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import createTemplateDatabase from './harness/test-databases';
import { startTestServer } from './harness/test-server';

const dropTemplateDatabase = await createTemplateDatabase();
const server = await startTestServer();

const jestPath = createRequire(import.meta.url).resolve('jest/bin/jest');
const jestArguments = ['--config', 'app/jest.config.cjs', ...process.argv.slice(2)];
const [exitCode] = await once(
  fork(jestPath, jestArguments, { execArgv: [], env: { ...process.env, TEST_API_URL: server.url } }),
  'exit',
);

await server.close();
await dropTemplateDatabase();
process.exitCode = exitCode ?? 1;
