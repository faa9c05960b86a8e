import { sql } from 'drizzle-orm';
import type { PoolClient } from 'pg';
import { createBatchLoader } from '../../db/batching';
import { releaseClientAfter, type Database } from '../../db/database';
import { defineParameter, prepareStatement } from '../../db/prepared-statements';
import type { Caller } from '../../http/routes';

const selectCallers = prepareStatement<{ signInIds: string[] }, Caller & { isActivityStale: boolean }>(
  'select_callers',
  sql`
    select user_id as "userId", sign_ins.id as "signInId", role = 'agent' as "isAgent",
      suspended_at is not null as "isSuspended", last_active_at < now() - interval '1 hour' as "isActivityStale"
    from sign_ins join users on users.id = user_id
    where sign_ins.id = any(${defineParameter('signInIds', 'uuid[]')}::uuid[]) and deleted_at is null`,
);

// Waiting for a locked row could deadlock with a follow. The member's next request tries again.
const updateActivityTimes = prepareStatement<{ userIds: string[] }, object>(
  'update_activity_times',
  sql`
    update users set last_active_at = now() where id = any(array(
      select id from users where id = any(${defineParameter('userIds', 'uuid[]')}::uuid[]) for no key update skip locked
    ))`,
);

async function loadCallers(client: PoolClient, signInIds: string[]): Promise<Caller[]> {
  const callers = await selectCallers({ $client: client }, { signInIds });
  const userIds = callers.filter((caller) => caller.isActivityStale).map((caller) => caller.userId);
  if (userIds.length > 0) await updateActivityTimes({ $client: client }, { userIds });
  return callers;
}

export function createCallerLookup(database: Database): (signInId: string) => Promise<Caller | undefined> {
  // The batch stays open while it waits for a connection.
  const joinBatch = createBatchLoader(async (signInIds: readonly string[], closeBatch) => {
    const client = await database.$client.connect().finally(closeBatch);
    return releaseClientAfter(client, loadCallers(client, [...signInIds]));
  });
  return async (signInId) => (await joinBatch(signInId)).find((caller) => caller.signInId === signInId);
}
