import { chmod } from 'node:fs/promises';
import { join } from 'node:path';
import { createTemporaryDirectory, findFreePorts, runProgram } from './resources';

/** PostgreSQL refuses to run as root. */
function runUnprivileged(...command) {
  const [program, ...programArguments] =
    process.getuid() === 0 ? ['runuser', '-u', 'postgres', '--', ...command] : command;
  return runProgram(program, programArguments, { cwd: '/' });
}

/** Starts a PostgreSQL cluster that the test may stop. */
export async function startPostgresCluster() {
  const directory = await createTemporaryDirectory();
  await chmod(directory.path, 0o777);
  const [port] = await findFreePorts(1);
  const dataOption = `--pgdata=${join(directory.path, 'data')}`;
  const serverOptions = `--options=-h 127.0.0.1 -p ${port} -k ${directory.path}`;

  const cluster = {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start: () => runUnprivileged('pg_ctl', 'start', dataOption, serverOptions, `--log=${join(directory.path, 'log')}`),
    stop: (mode) => runUnprivileged('pg_ctl', 'stop', dataOption, `--mode=${mode}`),
    close: () => cluster.stop('immediate').finally(directory.remove),
  };
  await runUnprivileged(
    'initdb',
    dataOption,
    '--username=postgres',
    '--auth=trust',
    '--encoding=UTF8',
    '--no-locale',
    '--no-sync',
  );
  await cluster.start();
  return cluster;
}
