// Compiles the production bundles, iOS and Android to Hermes bytecode, and fails if one contains dev or test code.
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { exportApp } from './expo-cli';
import { ROOT_DIRECTORY } from './root-directory';

const ENTRY_MAP_PATTERNS = [
  /ios\/main-.*\.hbc\.map$/,
  /android\/main-.*\.hbc\.map$/,
  /web\/main-.*\.js\.map$/,
  /server\.mjs\.map$/,
];

async function readOwnSources(sourceMapPath: string): Promise<string[]> {
  const { sources } = JSON.parse(await readFile(sourceMapPath, 'utf8')) as { sources: string[] };
  return sources.filter((source) => !source.includes('node_modules/'));
}

const outputDirectory = await mkdtemp(join(tmpdir(), 'workout-exercise-'));
await exportApp(['--platform', 'all', '--source-maps', '--output-dir', outputDirectory]);
const filePaths = await readdir(outputDirectory, { recursive: true });
const sourceMapPaths = filePaths.filter((path) => path.endsWith('.map')).map((path) => join(outputDirectory, path));
sourceMapPaths.push(join(ROOT_DIRECTORY, 'dist/server.mjs.map'));

// Without this, a missing or empty source map would pass the check below.
for (const pattern of ENTRY_MAP_PATTERNS) {
  const path = sourceMapPaths.find((candidate) => pattern.test(candidate));
  if (!path) throw new Error(`No file matches ${pattern}`);
  const sources = await readOwnSources(path);
  if (!sources.some((source) => source.endsWith('/src/main.ts'))) throw new Error(`${path} does not list src/main.ts`);
}

for (const path of sourceMapPaths) {
  const forbiddenSources = (await readOwnSources(path)).filter((source) => /(^|\/)(dev|test|bench)\//.test(source));
  if (forbiddenSources.length > 0) throw new Error(`${path} contains ${forbiddenSources.join(', ')}`);
}

await rm(outputDirectory, { recursive: true });
console.log(`${sourceMapPaths.length} production bundles contain no dev or test code.`);
