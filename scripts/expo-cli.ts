import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { ROOT_DIRECTORY } from './root-directory';

export function spawnExpo(
  projectPath: string,
  expoArguments: string[],
  environment: NodeJS.ProcessEnv = {},
): ChildProcess {
  const cliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
  return spawn(process.execPath, [cliPath, ...expoArguments], {
    cwd: join(ROOT_DIRECTORY, projectPath),
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', ...environment },
    stdio: 'inherit',
  });
}

/** Runs `expo export` for the production app. */
export async function exportApp(exportArguments: string[], environment?: NodeJS.ProcessEnv): Promise<void> {
  const [exitCode] = (await once(spawnExpo('app', ['export', ...exportArguments], environment), 'exit')) as [
    number | null,
  ];
  if (exitCode !== 0) throw new Error(`expo export failed with exit code ${exitCode}`);
}
