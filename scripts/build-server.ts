import { cp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { MEDIA_DIRECTORY } from '@workout/catalog/media-manifest';
import { build } from 'esbuild';
import { ROOT_DIRECTORY } from './root-directory';
import { readRuntimeDependencies } from './release-package';

async function replaceDirectory(sourceDirectory: string, targetDirectory: string): Promise<void> {
  await rm(targetDirectory, { recursive: true, force: true });
  await cp(sourceDirectory, targetDirectory, { recursive: true });
}

/** Writes the server bundle, the migrations and the exercise media into `outputDirectory`. */
export async function buildServer(outputDirectory: string): Promise<void> {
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
    external: Object.keys(readRuntimeDependencies()),
  });
  await replaceDirectory(join(ROOT_DIRECTORY, 'server/migrations'), join(outputDirectory, 'migrations'));
  await replaceDirectory(MEDIA_DIRECTORY, join(outputDirectory, 'media'));
}
