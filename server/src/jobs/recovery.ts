import { sql } from 'drizzle-orm';
import type { Job } from 'graphile-worker';
import type { Database } from '../db/database';

/** Holds a shared advisory lock on the id of the job's runner. PostgreSQL releases it if the process dies. */
export function runWithRunnerLock(database: Database, job: Job, runJob: () => Promise<void>): Promise<void> {
  return database.transaction(async (transaction) => {
    await transaction.execute(sql`select pg_advisory_xact_lock_shared(hashtext(${job.locked_by}))`);
    await runJob();
  });
}

/** Unlocks the jobs of each runner that holds no advisory lock. graphile-worker itself waits four hours. */
async function unlockOrphanedJobs(database: Database): Promise<void> {
  // The delay covers the time between locking a job and taking the advisory lock.
  await database.execute(sql`
    select graphile_worker.force_unlock_workers(array[locked_by])
    from graphile_worker.jobs
    where locked_by is not null
    group by locked_by
    having max(locked_at) < now() - interval '10 seconds' and pg_try_advisory_xact_lock(hashtext(locked_by))`);
}

/** graphile-worker's back-off grows to six hours, which would delay mail long after an outage has ended. */
async function limitRetryDelays(database: Database): Promise<void> {
  const latestRunTime = sql`now() + interval '5 minutes'`;
  await database.execute(sql`
    select from graphile_worker.reschedule_jobs(
      array(select id from graphile_worker.jobs where attempts > 0 and run_at > ${latestRunTime}),
      run_at := ${latestRunTime})`);
}

export async function recoverJobs(database: Database): Promise<void> {
  await unlockOrphanedJobs(database);
  await limitRetryDelays(database);
}
