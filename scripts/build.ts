// Builds dist/: the server bundle, and beside it the migrations, the exercise media, the console and the web app.
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { build as buildWithVite } from 'vite';
import { generateSW } from 'workbox-build';
import { buildServer } from './build-server';
import { exportApp, ROOT_DIRECTORY } from './expo-cli';

const outputDirectory = join(ROOT_DIRECTORY, 'dist');
const webAppDirectory = join(outputDirectory, 'app');
await rm(outputDirectory, { recursive: true, force: true });

await buildServer(outputDirectory);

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
