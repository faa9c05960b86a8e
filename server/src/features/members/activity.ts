import type { Page } from '@workout/core/api/route';
import type { Activity } from '@workout/core/model/activity';
import { eq, sql, type SQL } from 'drizzle-orm';
import { users } from '../../db/account-tables';
import type { Database } from '../../db/database';
import { createPage, decodeCursor, isPastCursorParameter, limitToPage, type CursorValues } from '../../db/paging';
import { prepareStatement } from '../../db/prepared-statements';
import type { Caller } from '../../http/routes';
import { MEMBER_JSON, toMember, type MemberRow } from './members';
import { bindViewer, canSeeMemberWithId, VIEWER_PARAMETER, type ViewerValues } from './visibility';

const MAX_UNREAD_COUNT = 100;

// A like has no id of its own. The two digits make its hash a valid UUID of version 3, which a cursor requires.
const LIKE_ID = sql`overlay(overlay(md5(photo_id::text || user_id) placing '3' from 13) placing '8' from 17)::uuid`;

/** Activity is read from its sources, so that it disappears with an unlike, an unfollow or a deletion. */
const SOURCE_COLUMNS = sql`recipient_id, time, id, kind, actor_id, photo_id, text, reason`;
const SOURCES = [
  sql`select photo_author_id, created_at, ${LIKE_ID}, 'like', user_id, photo_id, '', null from likes`,
  sql`select photo_author_id, created_at, id, 'comment', author_id, photo_id, text, null from comments where state = 'visible'`,
  sql`select followee_id, created_at, follower_id, 'follow', follower_id, null::uuid, '', null from follows`,
  sql`select recipient_id, created_at, id, 'cheer', null::uuid, null::uuid, workout_title, null from cheers`,
  sql`select recipient_id, created_at, id, kind, null::uuid, null::uuid, removed_text, reason from notices`,
];

const IS_UNREAD = sql`time > (select activity_read_at from users where id = ${VIEWER_PARAMETER.userId})`;
const FIRST_PAGE = sql`order by time desc, id desc ${limitToPage()}`;

type EventRow = Omit<Activity, 'actor' | 'createdAt'> & { time: Date; actor: MemberRow | null };

function selectEvents(source: SQL, condition: SQL): SQL {
  return sql`
    select * from (${source}) as event (${SOURCE_COLUMNS})
    where recipient_id = ${VIEWER_PARAMETER.userId} and ${condition}
      and (actor_id is null or (actor_id <> recipient_id and ${canSeeMemberWithId(VIEWER_PARAMETER, sql`actor_id`)}))`;
}

const SOURCE_PAGES = SOURCES.map(
  (source) => sql`(${selectEvents(source, isPastCursorParameter(sql`time`, sql`id`, 'desc'))} ${FIRST_PAGE})`,
);

const selectEventPage = prepareStatement<ViewerValues & CursorValues, EventRow>(
  'select_activity',
  sql`
    select id, time, kind, photo_id as "photoId", text, reason, ${IS_UNREAD} as "isUnread",
      (select ${MEMBER_JSON} from users where users.id = actor_id) as actor
    from (${sql.join(SOURCE_PAGES, sql` union all `)}) as event
    ${FIRST_PAGE}`,
);

const countUnreadEvents = prepareStatement<ViewerValues, { count: number }>(
  'count_unread_activity',
  sql`
    select count(*)::integer
    from (${selectEvents(sql.join(SOURCES, sql` union all `), IS_UNREAD)} limit ${MAX_UNREAD_COUNT}) as unread`,
);

export async function listActivity(
  database: Database,
  caller: Caller,
  cursor: string | undefined,
): Promise<Page<Activity>> {
  return createPage(
    await selectEventPage(database, { ...bindViewer(caller), ...decodeCursor(cursor, 'desc') }),
    ({ time, actor, ...event }) => ({ ...event, actor: actor && toMember(actor), createdAt: time.toISOString() }),
  );
}

export async function countUnreadActivity(database: Database, caller: Caller): Promise<number> {
  const [row] = await countUnreadEvents(database, bindViewer(caller));
  return row?.count ?? 0;
}

export async function markActivityRead(database: Database, userId: string, until: string): Promise<void> {
  const readAt = new Date(Math.max(0, Math.min(Date.parse(until), Date.now()))).toISOString();
  await database
    .update(users)
    .set({ activityReadAt: sql`greatest(${users.activityReadAt}, ${readAt})` })
    .where(eq(users.id, userId));
}
