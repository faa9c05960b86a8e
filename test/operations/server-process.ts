import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

/** Runs the installed release with `settings` as its only settings. `lines` collects stdout and stderr. */
export function spawnServer(settings, [program, ...programArguments] = ['node', 'server.mjs']) {
  const child = spawn(program, programArguments, {
    cwd: process.env.TEST_RELEASE_DIRECTORY,
    env: { PATH: process.env.PATH, PGUSER: process.env.PGUSER, ...settings },
  });
  const exitCode = once(child, 'close').then(([code]) => code);
  const lines = [];
  const url = new Promise((resolve) => {
    for (const stream of [child.stdout, child.stderr]) {
      createInterface(stream).on('line', (line) => {
        lines.push(line);
        const match = /listening at (http:[^"]+)/.exec(line);
        if (match) resolve(match[1]);
      });
    }
    void exitCode.then(() => resolve(undefined));
  });

  return {
    lines,
    exitCode,
    async waitForUrl() {
      if (!(await url)) throw new Error(`The server exited:\n${lines.join('\n')}`);
      return url;
    },
    readLogEntries: () => lines.map((line) => JSON.parse(line)),
    /** Returns the exit code. */
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exitCode;
    },
  };
}
