import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { readSnapshot } from '@workout/catalog/snapshot';
import { afterAll, expect, test } from 'vitest';
import { createDeployment } from './deployment';
import { spawnServer } from './server-process';

const releaseDirectory = process.env.TEST_RELEASE_DIRECTORY;
const deployment = await createDeployment();
afterAll(deployment.close);
await deployment.startProcess();
const initialUsers = await deployment.runSql('select email from users');

async function fetchPath(path, headers) {
  const response = await fetch(deployment.url + path, { headers });
  return { status: response.status, text: await response.text(), ...Object.fromEntries(response.headers) };
}

async function findBundlePath(pagePath) {
  return /src="([^"]+\/(?:_expo|assets)\/[^"]+)"/.exec((await fetchPath(pagePath)).text)[1];
}

test('a new installation has no account', () => {
  expect(initialUsers).toEqual([]);
});

test('the release installs no package of the app, the build or the tests', async () => {
  const packageNames = await readdir(join(releaseDirectory, 'node_modules'));
  expect(packageNames).toContain('fastify');
  expect(packageNames.filter((name) => /^(expo|react-native|tsx|typescript|vite|smtp-server)/.test(name))).toEqual([]);
});

test.each([
  ['/health', 'application/json'],
  ['/catalog', 'application/json'],
  [readSnapshot().exercises[0].videoUrl, 'video/mp4'],
  ['/app/', 'text/html'],
  ['/app/calendar', 'text/html'],
  ['/console/', 'text/html'],
  ['/privacy', 'text/html'],
  ['/s/unknown/card.png', 'image/png'],
])('%s is served as %s', async (path, contentType) => {
  expect(await fetchPath(path)).toMatchObject({ status: 200, 'content-type': expect.stringContaining(contentType) });
});

test.each(['/health', '/me', '/unknown', '/%E0%A4%A', '/privacy', '/app/', '/app/calendar', '/console/'])(
  '%s has security headers',
  async (path) => {
    expect(await fetchPath(path)).toMatchObject({
      'content-security-policy': expect.stringContaining("frame-ancestors 'none'"),
      'referrer-policy': 'strict-origin',
      'strict-transport-security': 'max-age=31536000',
      'x-content-type-options': 'nosniff',
    });
  },
);

test.each(['/app/', '/app/calendar', '/app/service-worker.js', '/console/'])('%s is revalidated', async (path) => {
  expect(await fetchPath(path)).toMatchObject({ status: 200, 'cache-control': 'no-cache' });
});

test.each([
  ['/app/', 'br', '.br'],
  ['/app/', 'gzip', '.gz'],
  ['/console/', 'br', '.br'],
])('the bundle of %s is immutable and precompressed with %s', async (pagePath, encoding, extension) => {
  const bundlePath = await findBundlePath(pagePath);
  const { text, ...response } = await fetchPath(bundlePath, { 'Accept-Encoding': encoding });
  expect(response).toMatchObject({
    'cache-control': 'public, max-age=31536000, immutable',
    'content-encoding': encoding,
    'content-length': String((await readFile(join(releaseDirectory, bundlePath + extension))).length),
    vary: expect.stringMatching(/accept-encoding/i),
  });
});

test('the release can grant the agent role', async () => {
  const member = await deployment.createMember();
  const command = ['npm', 'run', 'agent-role', '--', 'grant', member.email];
  await spawnServer({ DATABASE_URL: deployment.settings.DATABASE_URL }, command).exitCode;
  expect((await member.callApi('getCurrentUser')).role).toBe('agent');
});
