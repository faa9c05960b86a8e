// Builds dist/: the server bundle, and beside it the migrations, the exercise media, the console and the web app.
import { cp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { MEDIA_DIRECTORY } from '@workout/catalog/media-manifest';
import { build } from 'esbuild';
import { build as buildWithVite } from 'vite';
import { generateSW } from 'workbox-build';
import serverPackage from '../server/package.json';
import { exportApp, ROOT_DIRECTORY } from './expo-cli';

const outputDirectory = join(ROOT_DIRECTORY, 'dist');
const webAppDirectory = join(outputDirectory, 'app');
await rm(outputDirectory, { recursive: true, force: true });

await build({
  absWorkingDir: ROOT_DIRECTORY,
  entryPoints: { server: 'server/src/main.ts', 'agent-role': 'server/src/agent-role.ts' },
  outdir: outputDirectory,
  outExtension: { '.js': '.mjs' },
  bundle: true,
  platform: 'node',
  format: 'esm',
  charset: 'utf8',
  sourcemap: true,
  // The workspaces are TypeScript and get bundled; packages load from node_modules.
  external: Object.keys(serverPackage.dependencies).filter((name) => !name.startsWith('@workout/')),
});
await cp(join(ROOT_DIRECTORY, 'server/migrations'), join(outputDirectory, 'migrations'), { recursive: true });
await cp(MEDIA_DIRECTORY, join(outputDirectory, 'media'), { recursive: true });

await buildWithVite({
  root: join(ROOT_DIRECTORY, 'console'),
  base: '/console/',
  build: { outDir: join(outputDirectory, 'console'), emptyOutDir: true },
});

await exportApp(['--platform', 'web', '--output-dir', webAppDirectory]);
await generateSW({
  globDirectory: webAppDirectory,
  globPatterns: ['**/*.{html,js,css,ico,wav}'],
  maximumFileSizeToCacheInBytes: 10 * 1024 * 1024,
  swDest: join(webAppDirectory, 'service-worker.js'),
  navigateFallback: 'index.html',
  // Controls the first visit too, so that lazy chunks load if the connection drops before any reload.
  clientsClaim: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
});
