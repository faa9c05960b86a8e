// The only definitions of who may see a member or a photo. Each condition needs the member's row of `users`.
import { sql, type SQL } from 'drizzle-orm';
import { users } from '../../db/account-tables';
import { moderationCases } from '../../db/agent-tables';
import { blocks, photos } from '../../db/community-tables';
import { defineParameter } from '../../db/prepared-statements';

/** Undefined is a guest. */
export type Viewer = { userId: string; isAgent: boolean } | undefined;

type ViewerOperand = { userId: string | SQL; isAgent: boolean | SQL } | undefined;

export interface ViewerValues {
  viewerId: string | null;
  isAgent: boolean;
}

/** The viewer of a prepared statement, which is executed with the result of `bindViewer`. */
export const VIEWER_PARAMETER = {
  userId: defineParameter('viewerId', 'uuid'),
  isAgent: defineParameter('isAgent', 'boolean'),
};

export function bindViewer(viewer: Viewer): ViewerValues {
  return { viewerId: viewer?.userId ?? null, isAgent: viewer?.isAgent ?? false };
}

/** An agent's wider view is for moderation. It must not let them contact or locate a member who has blocked them. */
export function dropAgentRole({ userId }: NonNullable<Viewer>): Viewer {
  return { userId, isAgent: false };
}

export function isViewer(viewer: ViewerOperand): SQL {
  return viewer ? sql`${users.id} = ${viewer.userId}` : sql`false`;
}

/** Blocking an agent does not hide a member from moderation. */
export function canSeeMember(viewer: ViewerOperand): SQL {
  if (!viewer) return sql`(${users.deletedAt} is null and ${users.suspendedAt} is null)`;
  return sql`(
    ${users.deletedAt} is null
    and (${users.suspendedAt} is null or ${isViewer(viewer)})
    and ${users.id} not in (
      select blocked_id from ${blocks} where blocker_id = ${viewer.userId}
      union all
      select blocker_id from ${blocks} where blocked_id = ${viewer.userId} and not ${viewer.isAgent}
    )
  )`;
}

/** Looks the member up in a subquery, which the planner can neither turn into a join nor evaluate before a sort. */
export function canSeeMemberWithId(viewer: ViewerOperand, memberId: SQL): SQL {
  return sql`(select ${canSeeMember(viewer)} from ${users} where ${users.id} = ${memberId})`;
}

export const IS_PUBLISHED = sql`(${photos.state} = 'visible' and ${photos.audience} = 'everyone')`;

/** The photos that appear in feeds. */
export function canSeePublishedPhoto(viewer: ViewerOperand): SQL {
  return sql`(${IS_PUBLISHED} and ${canSeeMember(viewer)})`;
}

/** Adds the viewer's own private and hidden photos. These are the photos that can be liked and commented on. */
export function canSeePhotoAsMember(viewer: ViewerOperand): SQL {
  return sql`(${canSeePublishedPhoto(viewer)} or (${isViewer(viewer)} and ${photos.state} <> 'deleted'))`;
}

/** Includes the published photos of a suspended member, which are public again when the suspension ends. */
export const IS_OPEN_TO_AGENTS = sql`(${IS_PUBLISHED} and ${users.deletedAt} is null)`;

/** The photos that appear on a member's page. */
export function canSeeListedPhoto(viewer: ViewerOperand): SQL {
  return sql`(${canSeePhotoAsMember(viewer)} or (${viewer?.isAgent ?? false} and ${IS_OPEN_TO_AGENTS}))`;
}

/** Adds, for an agent, the photos that await a decision. */
export function canSeePhoto(viewer: ViewerOperand): SQL {
  return sql`(
    ${canSeeListedPhoto(viewer)}
    or (${viewer?.isAgent ?? false} and ${photos.state} <> 'deleted'
      and exists (select from ${moderationCases} where target_type = 'photo' and target_id = ${photos.id}))
  )`;
}
