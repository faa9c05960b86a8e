// Compiles the production bundles, iOS and Android to Hermes bytecode, and fails if one contains dev or test code.
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { exportApp, ROOT_DIRECTORY } from './expo-cli';

async function checkSourceMap(path: string): Promise<void> {
  const { sources } = JSON.parse(await readFile(path, 'utf8')) as { sources: string[] };
  const ownSources = sources.filter((source) => !source.includes('node_modules/'));
  const forbiddenSources = ownSources.filter((source) => /(^|\/)(dev|test|bench)\//.test(source));
  if (!ownSources.some((source) => source.includes('/src/')))
    throw new Error(`${path} lists no source of this project`);
  if (forbiddenSources.length > 0) throw new Error(`${path} contains ${forbiddenSources.join(', ')}`);
}

const outputDirectory = await mkdtemp(join(tmpdir(), 'workout-exercise-'));
await exportApp(['--platform', 'all', '--source-maps', '--output-dir', outputDirectory]);
const filePaths = await readdir(outputDirectory, { recursive: true });

for (const bundlePattern of [/ios\/.*\.hbc\.map$/, /android\/.*\.hbc\.map$/, /web\/.*\.js\.map$/]) {
  if (!filePaths.some((path) => bundlePattern.test(path))) throw new Error(`No file matches ${bundlePattern}`);
}
const sourceMapPaths = filePaths.filter((path) => path.endsWith('.map')).map((path) => join(outputDirectory, path));
sourceMapPaths.push(join(ROOT_DIRECTORY, 'dist/server.mjs.map'));
for (const path of sourceMapPaths) await checkSourceMap(path);

await rm(outputDirectory, { recursive: true });
console.log(`${sourceMapPaths.length} production bundles contain no dev or test code.`);
