import type { ParsedRouteInput, RouteOutput } from '@workout/core/api/contract';
import type { ReportReason } from '@workout/core/model/report';
import { and, desc, eq, isNotNull, isNull, notInArray, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { users } from '../../db/account-tables';
import { countOpenRows } from '../../db/agent-queues';
import { agentActions, moderationCases } from '../../db/agent-tables';
import { comments, photos } from '../../db/community-tables';
import type { Database } from '../../db/database';
import { createPage, isPastCursor, PAGE_SIZE } from '../../db/paging';
import { createSearchCondition } from '../../db/text-search';
import type { Caller } from '../../http/routes';
import { MEMBER_COLUMNS, MEMBER_SEARCH, toMember, type MemberRow } from '../members/members';
import { readPhotos } from '../photos/read-photos';

type ModerationCase = RouteOutput<'listCases'>['items'][number];
type ModeratedMember = RouteOutput<'listModeratedMembers'>['items'][number];

export const MODERATED_MEMBER_COLUMNS = { ...MEMBER_COLUMNS, bio: users.bio, suspendedAt: users.suspendedAt };

const OPEN_CASES = sql`select from moderation_cases order by created_at`;

export function toModeratedMember(row: MemberRow & { bio: string; suspendedAt: Date | null }): ModeratedMember {
  return { ...toMember(row), bio: row.bio, isSuspended: row.suspendedAt !== null };
}

export async function listCases(
  database: Database,
  agent: Caller,
  cursor: string | undefined,
): Promise<RouteOutput<'listCases'>> {
  const { targetType, targetId, reportedText, createdAt } = moderationCases;
  const reasons = sql<{ reason: ReportReason; count: number }[]>`(
    select coalesce(json_agg(counted order by count desc, reason), '[]') from (
      select reason, greatest(1, count(reporter_id)) as count from (
        select reason, reporter_id from reports
        where target_type = ${targetType} and target_id = ${targetId} and state = 'open'
        union all select ${moderationCases.reason}, null
      ) as given
      where reason is not null
      group by reason
    ) as counted
  )`;
  const rows = await database
    .select({
      id: targetId,
      time: createdAt,
      targetType,
      reportedText,
      reasons,
      state: sql<
        ModerationCase['state']
      >`coalesce(${comments.state}, ${photos.state}, case ${targetType} when 'member' then 'visible' else 'deleted' end)`,
      photoId: sql<string | null>`coalesce(${comments.photoId}, ${photos.id})`,
      author: MODERATED_MEMBER_COLUMNS,
    })
    .from(moderationCases)
    .innerJoin(users, eq(users.id, moderationCases.authorId))
    .leftJoin(comments, and(eq(targetType, 'comment'), eq(comments.id, targetId)))
    .leftJoin(photos, and(eq(targetType, 'photo'), eq(photos.id, targetId)))
    .where(isPastCursor(createdAt, targetId, 'asc', cursor))
    .orderBy(createdAt, targetId)
    .limit(PAGE_SIZE + 1);

  const photoIds = rows.flatMap(({ photoId }) => photoId ?? []);
  const casePhotos = await readPhotos(database, agent, photoIds);
  const page = createPage(rows, ({ id, time, photoId, author, ...moderationCase }) => ({
    ...moderationCase,
    targetId: id,
    openedAt: time.toISOString(),
    author: toModeratedMember(author),
    photo: casePhotos.find((photo) => photo.id === photoId) ?? null,
  }));
  return { ...page, openCount: await countOpenRows(database, OPEN_CASES) };
}

export async function listModeratedMembers(
  database: Database,
  { query, cursor }: ParsedRouteInput<'listModeratedMembers'>,
): Promise<RouteOutput<'listModeratedMembers'>> {
  const condition = and(isNull(users.deletedAt), isPastCursor(users.createdAt, users.id, 'desc', cursor));
  const isListed =
    query === ''
      ? and(condition, isNotNull(users.suspendedAt))
      : await createSearchCondition(database, { ...MEMBER_SEARCH, condition }, query);
  const rows = await database
    .select({ ...MODERATED_MEMBER_COLUMNS, time: users.createdAt })
    .from(users)
    .where(isListed)
    .orderBy(...MEMBER_SEARCH.order)
    .limit(PAGE_SIZE + 1);
  return createPage(rows, toModeratedMember);
}

export async function listAgentActions(
  database: Database,
  { memberId, cursor }: ParsedRouteInput<'listAgentActions'>,
): Promise<RouteOutput<'listAgentActions'>> {
  const agents = alias(users, 'agents');
  const { id, createdAt, action, reason } = agentActions;
  const isListed = memberId
    ? and(eq(agentActions.memberId, memberId), notInArray(action, ['reply', 'close thread']))
    : undefined;
  const rows = await database
    .select({ id, time: createdAt, action, reason, agentName: agents.displayName, memberName: users.displayName })
    .from(agentActions)
    .leftJoin(agents, and(eq(agents.id, agentActions.agentId), isNull(agents.deletedAt)))
    .leftJoin(users, and(eq(users.id, agentActions.memberId), isNull(users.deletedAt)))
    .where(and(isListed, isPastCursor(createdAt, id, 'desc', cursor)))
    .orderBy(desc(createdAt), desc(id))
    .limit(PAGE_SIZE + 1);
  return createPage(rows, ({ time, ...entry }) => ({ ...entry, createdAt: time.toISOString() }));
}
