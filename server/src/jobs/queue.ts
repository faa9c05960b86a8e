import { sql } from 'drizzle-orm';
import { Logger, run, type TaskList } from 'graphile-worker';
import type { codes } from '../db/account-tables';
import type { Database, Queryable } from '../db/database';
import type { ReportError } from '../outside/monitoring';
import { recoverJobs, runWithRunnerLock } from './recovery';

const RECOVERY_INTERVAL_MS = 5000;
/** About four days, at the longest retry delay of `recoverJobs`. */
const MAX_ATTEMPT_COUNT = 1200;

export interface JobPayloads {
  sendCode: Pick<typeof codes.$inferSelect, 'userId' | 'purpose'>;
  sendReplyMail: { userId: string; messageId: string };
  purgeAccount: { userId: string };
  sweepUploads: object;
}

// Lower runs first, so that mail does not queue behind a slow file store.
const PRIORITIES: Record<keyof JobPayloads, number> = {
  sendCode: 0,
  sendReplyMail: 0,
  purgeAccount: 1,
  sweepUploads: 1,
};

export type JobHandlers = { [Name in keyof JobPayloads]: (payload: JobPayloads[Name]) => Promise<void> };

/** Inside a transaction, the job exists only if that commits. A failed job is retried with back-off. */
export async function enqueueJob<Name extends keyof JobPayloads>(
  queryable: Queryable,
  name: Name,
  payload: JobPayloads[Name],
): Promise<void> {
  await queryable.execute(sql`
    select graphile_worker.add_job(
      ${name}, ${JSON.stringify(payload)}::json, max_attempts := ${MAX_ATTEMPT_COUNT}, priority := ${PRIORITIES[name]})`);
}

function createTaskList(database: Database, handlers: JobHandlers): TaskList {
  const taskList: TaskList = {};
  for (const [name, handleJob] of Object.entries(handlers)) {
    taskList[name] = (payload, { job }) => runWithRunnerLock(database, job, () => handleJob(payload as never));
  }
  return taskList;
}

export async function startJobRunner(
  database: Database,
  handlers: JobHandlers,
  reportError: ReportError,
): Promise<{ stop: () => Promise<void> }> {
  const runner = await run({
    pgPool: database.$client,
    taskList: createTaskList(database, handlers),
    crontab: '17 * * * * sweepUploads',
    concurrency: 2,
    noHandleSignals: true,
    // The events below report failures; the runner's own log would repeat them with their payloads.
    logger: new Logger(() => () => undefined),
  });
  runner.events.on('job:error', ({ job, error }) => reportError(error, { source: job.task_identifier }));
  runner.events.on('worker:fatalError', ({ error }) => reportError(error, { source: 'jobRunner' }));

  const recoveryTimer = setInterval(() => {
    recoverJobs(database).catch((error: unknown) => reportError(error, { source: 'recoverJobs' }));
  }, RECOVERY_INTERVAL_MS);
  return {
    stop() {
      clearInterval(recoveryTimer);
      return runner.stop();
    },
  };
}
