import { setImmediate } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { defineParameter, prepareStatement } from '../../db/prepared-statements';
import type { Caller } from '../../http/routes';

type CallerRow = Caller & { isActivityStale: boolean };

const selectCallers = prepareStatement<{ signInIds: string[] }, CallerRow>(
  'select_callers',
  sql`
    select user_id as "userId", sign_ins.id as "signInId", role = 'agent' as "isAgent",
      suspended_at is not null as "isSuspended", last_active_at < now() - interval '1 hour' as "isActivityStale"
    from sign_ins join users on users.id = user_id
    where sign_ins.id = any(${defineParameter('signInIds', 'uuid[]')}::uuid[]) and deleted_at is null`,
);

/**
 * Requests share one query if they arrive in the same turn of the event loop, or while that query waits for a
 * connection. No request joins a query that has been sent, so each one sees every sign-out that preceded it.
 */
export function createCallerLookup(database: Database): (signInId: string) => Promise<CallerRow | undefined> {
  let openBatch: { signInIds: string[]; callers: Promise<CallerRow[]> } | undefined;

  async function loadBatch(signInIds: string[]): Promise<CallerRow[]> {
    await setImmediate();
    const client = await database.$client.connect().finally(() => (openBatch = undefined));
    return selectCallers({ $client: client }, { signInIds }).finally(() => client.release());
  }

  return async function findCaller(signInId) {
    if (!openBatch) {
      const signInIds: string[] = [];
      openBatch = { signInIds, callers: loadBatch(signInIds) };
    }
    openBatch.signInIds.push(signInId);
    return (await openBatch.callers).find((caller) => caller.signInId === signInId);
  };
}
