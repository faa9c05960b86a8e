import type { MEMBER_ROUTES } from '@workout/core/api/members';
import type { Handlers } from '../../http/routes';
import type { Services } from '../../services';
import { updateUser } from '../accounts/users';
import { hasUnreadReply } from '../support/conversation';
import { countUnreadActivity, listActivity, markActivityRead } from './activity';
import { readMemberProfile, searchMembers } from './members';
import { listNearbyMembers, listWorldMembers, updateSharedCell } from './nearby';
import { blockMember, listRelatedMembers, setFollow, unblockMember } from './relationships';

export function createMemberHandlers({ database, consumeRateLimit }: Services): Handlers<keyof typeof MEMBER_ROUTES> {
  return {
    getMember: ({ caller, input }) => readMemberProfile(database, caller, input.id),
    searchMembers: ({ caller, input }) => searchMembers(database, caller, input.query, input.cursor),
    followMember: ({ caller, input }) => setFollow(database, caller, input.id, true),
    unfollowMember: ({ caller, input }) => setFollow(database, caller, input.id, false),
    listFollowers: ({ caller, input }) => listRelatedMembers(database, caller, 'followers', input),
    listFollowing: ({ caller, input }) => listRelatedMembers(database, caller, 'following', input),
    blockMember: ({ caller, input }) => blockMember(database, caller.userId, input.id),
    unblockMember: ({ caller, input }) => unblockMember(database, caller.userId, input.id),
    listBlockedMembers: ({ caller, input }) =>
      listRelatedMembers(database, caller, 'blocked', { ...input, id: caller.userId }),
    shareLocation: ({ caller, input }) => updateUser(database, caller.userId, { geohash5: input.geohash }),
    stopSharingLocation: ({ caller }) => updateUser(database, caller.userId, { geohash5: null }),
    async listNearbyMembers({ caller, input }) {
      await consumeRateLimit('nearbyPagesPerMember', caller.userId);
      await updateSharedCell(database, caller.userId, input.geohash);
      return listNearbyMembers(database, caller, input);
    },
    listWorldMembers: ({ caller, input }) => listWorldMembers(database, caller, input.cursor),
    listActivity: ({ caller, input }) => listActivity(database, caller, input.cursor),
    markActivityRead: ({ caller, input }) => markActivityRead(database, caller.userId, input.until),
    getUnread: async ({ caller }) => ({
      activityCount: await countUnreadActivity(database, caller),
      hasSupportReply: await hasUnreadReply(database, caller.userId),
    }),
  };
}
