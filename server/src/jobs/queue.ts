import { sql } from 'drizzle-orm';
import { Logger, run, type Runner, type TaskList } from 'graphile-worker';
import type { codes } from '../db/account-tables';
import type { Database, Queryable } from '../db/database';

export interface JobPayloads {
  sendCode: Pick<typeof codes.$inferSelect, 'userId' | 'purpose'>;
  sendReplyMail: { userId: string; messageId: string };
  purgeAccount: { userId: string };
  sweepUploads: object;
}

export type JobHandlers = { [Name in keyof JobPayloads]: (payload: JobPayloads[Name]) => Promise<void> };

/** Inside a transaction, the job exists only if that commits. A failed job is retried with back-off for about four days. */
export async function enqueueJob<Name extends keyof JobPayloads>(
  queryable: Queryable,
  name: Name,
  payload: JobPayloads[Name],
): Promise<void> {
  await queryable.execute(sql`select graphile_worker.add_job(${name}, ${JSON.stringify(payload)}::json)`);
}

export async function startJobRunner(
  database: Database,
  handlers: JobHandlers,
  handleError: (error: unknown, source: string) => void,
): Promise<Runner> {
  const runner = await run({
    pgPool: database.$client,
    taskList: handlers as TaskList,
    crontab: '17 * * * * sweepUploads',
    concurrency: 2,
    noHandleSignals: true,
    // The events below report failures; the runner's own log would repeat them with their payloads.
    logger: new Logger(() => () => undefined),
  });
  runner.events.on('job:error', ({ job, error }) => handleError(error, job.task_identifier));
  runner.events.on('worker:fatalError', ({ error }) => handleError(error, 'jobRunner'));
  return runner;
}
