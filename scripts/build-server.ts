import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import { MEDIA_DIRECTORY } from '@workout/catalog/media-manifest';
import { build } from 'esbuild';
import serverPackage from '../server/package.json';
import { ROOT_DIRECTORY } from './expo-cli';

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
    // The workspaces are TypeScript and get bundled; packages load from node_modules.
    external: Object.keys(serverPackage.dependencies).filter((name) => !name.startsWith('@workout/')),
  });
  await cp(join(ROOT_DIRECTORY, 'server/migrations'), join(outputDirectory, 'migrations'), { recursive: true });
  await cp(MEDIA_DIRECTORY, join(outputDirectory, 'media'), { recursive: true });
}
