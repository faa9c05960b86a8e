import type { Page } from '@workout/core/api/route';
import type { Activity } from '@workout/core/model/activity';
import { eq, sql, type SQL } from 'drizzle-orm';
import { users } from '../../db/account-tables';
import type { Database } from '../../db/database';
import { createPage, isPastCursor, PAGE_SIZE } from '../../db/paging';
import type { Caller } from '../../http/routes';
import { toMember, type MemberRow } from './members';
import { canSeeMember } from './visibility';

const MAX_UNREAD_COUNT = 100;

/** Activity is read from its sources, so that it disappears with an unlike, an unfollow or a deletion. */
const SOURCE_COLUMNS = sql`recipient_id, time, id, kind, actor_id, photo_id, text, reason`;
const SOURCES = [
  sql`select photo_author_id, created_at, md5(photo_id::text || user_id)::uuid, 'like', user_id, photo_id, '', null from likes`,
  sql`select photo_author_id, created_at, id, 'comment', author_id, photo_id, text, null from comments where state = 'visible'`,
  sql`select followee_id, created_at, follower_id, 'follow', follower_id, null::uuid, '', null from follows`,
  sql`select recipient_id, created_at, id, 'cheer', null::uuid, null::uuid, workout_title, null from cheers`,
  sql`select recipient_id, created_at, id, kind, null::uuid, null::uuid, removed_text, reason from notices`,
];

function isUnread(caller: Caller): SQL {
  return sql`event.time > (select activity_read_at from users where id = ${caller.userId})`;
}

type EventRow = Omit<Activity, 'actor' | 'createdAt'> & { time: string; actor: MemberRow | null };

async function selectEvents(database: Database, caller: Caller, condition: SQL, limit: number): Promise<EventRow[]> {
  const branches = SOURCES.map(
    (source) => sql`(
      select event.id, event.time, kind, photo_id as "photoId", text, reason, ${isUnread(caller)} as "isUnread",
        case when actor_id is not null
          then json_build_object('id', users.id, 'displayName', display_name, 'avatarKey', avatar_key) end as actor
      from (${source}) as event (${SOURCE_COLUMNS})
      left join users on users.id = actor_id
      where recipient_id = ${caller.userId} and ${condition}
        and (actor_id is null or (actor_id <> recipient_id and ${canSeeMember(caller)}))
      order by event.time desc, event.id desc
      limit ${limit}
    )`,
  );
  const { rows } = await database.execute<EventRow>(
    sql`${sql.join(branches, sql` union all `)} order by time desc, id desc limit ${limit}`,
  );
  return rows;
}

export async function listActivity(
  database: Database,
  caller: Caller,
  cursor: string | undefined,
): Promise<Page<Activity>> {
  const rows = await selectEvents(
    database,
    caller,
    isPastCursor(sql`event.time`, sql`event.id`, 'desc', cursor),
    PAGE_SIZE + 1,
  );
  return createPage(
    rows.map((row) => ({ ...row, time: new Date(row.time) })),
    ({ time, actor, ...event }) => ({ ...event, actor: actor && toMember(actor), createdAt: time.toISOString() }),
  );
}

export async function countUnreadActivity(database: Database, caller: Caller): Promise<number> {
  return (await selectEvents(database, caller, isUnread(caller), MAX_UNREAD_COUNT)).length;
}

export async function markActivityRead(database: Database, userId: string, until: string): Promise<void> {
  const readAt = new Date(Math.max(0, Math.min(Date.parse(until), Date.now()))).toISOString();
  await database
    .update(users)
    .set({ activityReadAt: sql`greatest(${users.activityReadAt}, ${readAt})` })
    .where(eq(users.id, userId));
}
