import type { FastifyInstance } from 'fastify';
import { isTransientDatabaseError, removeQueryParameters } from './db/database-errors';

/** Below the ten seconds after which Docker sends SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 9000;

/** Stops the process on SIGINT and SIGTERM with exit code 0, and after an uncaught error with exit code 1. */
export function registerShutdownHandlers(server: FastifyInstance): void {
  let isStopping = false;

  async function stopServer(reason: string): Promise<void> {
    // A signal to the process group arrives twice, because npm forwards it.
    if (isStopping) return;
    isStopping = true;
    server.log.info({ reason }, 'stopping');
    setTimeout(() => {
      server.log.warn('shutdown timed out; unfinished jobs will be retried');
      process.exit();
    }, SHUTDOWN_TIMEOUT_MS).unref();
    await server.close();
    server.log.info('stopped');
  }

  function handleFatalError(error: unknown): void {
    server.log.fatal({ err: removeQueryParameters(error) }, 'uncaught error');
    process.exitCode = 1;
    void stopServer('uncaught error');
  }

  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void stopServer(signal));
  process.on('uncaughtException', handleFatalError);
  process.on('unhandledRejection', (reason) => {
    const error = removeQueryParameters(reason);
    if (!isTransientDatabaseError(error)) throw error;
    // graphile-worker 0.17 does not await the query that releases a job. `recoverJobs` releases it later.
    server.log.warn({ err: error }, 'background query failed');
  });
}
