// The only definitions of who may see a member or a photo. Each condition needs the member's row of `users`.
import { sql, type SQL } from 'drizzle-orm';
import { users } from '../../db/account-tables';
import { moderationCases } from '../../db/agent-tables';
import { blocks, photos } from '../../db/community-tables';

/** Undefined is a guest. */
export type Viewer = { userId: string; isAgent: boolean } | undefined;

export function isViewer(viewer: Viewer): SQL {
  return viewer ? sql`${users.id} = ${viewer.userId}` : sql`false`;
}

/** Blocking an agent does not hide a member from moderation. */
export function canSeeMember(viewer: Viewer): SQL {
  if (!viewer) return sql`(${users.deletedAt} is null and ${users.suspendedAt} is null)`;
  return sql`(
    ${users.deletedAt} is null
    and (${users.suspendedAt} is null or ${isViewer(viewer)})
    and ${users.id} not in (
      select blocked_id from ${blocks} where blocker_id = ${viewer.userId}
      union all
      select blocker_id from ${blocks} where blocked_id = ${viewer.userId} and ${!viewer.isAgent}
    )
  )`;
}

export const IS_PUBLISHED = sql`(${photos.state} = 'visible' and ${photos.audience} = 'everyone')`;

/** The photos that appear in feeds. */
export function canSeePublishedPhoto(viewer: Viewer): SQL {
  return sql`(${IS_PUBLISHED} and ${canSeeMember(viewer)})`;
}

/** Adds the viewer's own private and hidden photos. These are the photos that can be liked and commented on. */
export function canSeePhotoAsMember(viewer: Viewer): SQL {
  return sql`(${canSeePublishedPhoto(viewer)} or (${isViewer(viewer)} and ${photos.state} <> 'deleted'))`;
}

/** Adds, for an agent, the photos that await a decision. */
export function canSeePhoto(viewer: Viewer): SQL {
  if (!viewer?.isAgent) return canSeePhotoAsMember(viewer);
  return sql`(
    ${canSeePhotoAsMember(viewer)}
    or exists (select from ${moderationCases} where target_type = 'photo' and target_id = ${photos.id})
  )`;
}
