import { createNotFoundError } from '@workout/core/api/errors';
import type { Page } from '@workout/core/api/route';
import type { Member, MemberProfile } from '@workout/core/model/member';
import { and, desc, eq, sql } from 'drizzle-orm';
import { users } from '../../db/account-tables';
import { follows } from '../../db/community-tables';
import type { Queryable } from '../../db/database';
import { createPage, isPastCursor } from '../../db/paging';
import { containsPrefixes, createSearchCondition } from '../../db/text-search';
import { getFileUrl } from '../uploads/uploads';
import { canSeeMember, type Viewer } from './visibility';

export const MEMBER_COLUMNS = { id: users.id, displayName: users.displayName, avatarKey: users.avatarKey };
export type MemberRow = Pick<typeof users.$inferSelect, keyof typeof MEMBER_COLUMNS>;

/** A `MemberRow` as one column, for plain SQL. */
export const MEMBER_JSON = sql`json_build_object('id', users.id, 'displayName', display_name, 'avatarKey', avatar_key)`;

export const MEMBER_SEARCH = {
  id: users.id,
  words: users.nameWords,
  matchesIndex: containsPrefixes,
  order: [desc(users.createdAt), desc(users.id)],
};

export function toMember({ id, displayName, avatarKey }: MemberRow): Member {
  return { id, displayName, avatarUrl: avatarKey && getFileUrl(avatarKey) };
}

export async function readMemberProfile(
  queryable: Queryable,
  viewer: Viewer,
  memberId: string,
): Promise<MemberProfile> {
  const isFollowed = sql<boolean>`exists (
    select from ${follows} where follower_id = ${viewer?.userId ?? null} and followee_id = ${memberId}
  )`;
  const [row] = await queryable
    .select({
      member: MEMBER_COLUMNS,
      bio: users.bio,
      followerCount: users.followerCount,
      followingCount: users.followingCount,
      isFollowed,
    })
    .from(users)
    .where(and(eq(users.id, memberId), canSeeMember(viewer)));
  if (!row) throw createNotFoundError('id');
  const { member, ...profile } = row;
  return { ...toMember(member), ...profile };
}

export async function searchMembers(
  queryable: Queryable,
  viewer: Viewer,
  query: string,
  cursor: string | undefined,
): Promise<Page<Member>> {
  const condition = and(canSeeMember(viewer), isPastCursor(users.createdAt, users.id, 'desc', cursor));
  const rows = await queryable
    .select({ ...MEMBER_COLUMNS, time: users.createdAt })
    .from(users)
    .where(await createSearchCondition(queryable, { ...MEMBER_SEARCH, condition }, query))
    .orderBy(...MEMBER_SEARCH.order);
  return createPage(rows, toMember);
}
