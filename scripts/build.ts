// Builds the release in dist/: the server with its migrations and exercise media, the console and the web app.
import { join } from 'node:path';
import { build as buildWithVite } from 'vite';
import { generateSW } from 'workbox-build';
import { buildServer } from './build-server';
import { exportApp } from './expo-cli';
import { ROOT_DIRECTORY } from './root-directory';
import { precompressAssets } from './precompress';
import { writeReleasePackage } from './release-package';

const outputDirectory = join(ROOT_DIRECTORY, 'dist');
const webAppDirectory = join(outputDirectory, 'app');
const consoleDirectory = join(outputDirectory, 'console');

// Each step replaces only its own output, because a server that was started in dist/ keeps members' files there.
await buildServer(outputDirectory);
await writeReleasePackage(outputDirectory);

await buildWithVite({
  root: join(ROOT_DIRECTORY, 'console'),
  base: '/console/',
  build: { outDir: consoleDirectory, emptyOutDir: true },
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
await Promise.all([webAppDirectory, consoleDirectory].map(precompressAssets));
