import type { QueryClient } from '@tanstack/react-query';
import type { MemberProfile } from '@workout/core/model/member';
import type { Account } from './app-data';
import { refetchRoutes } from './server-queries';
import { setToggle, useOptimisticToggle } from './toggle';

export function useFollow(member: MemberProfile): { isOn: boolean; count: number } {
  return useOptimisticToggle(`follow/${member.id}`, member.isFollowed, member.followerCount);
}

export function setFollow(queryClient: QueryClient, account: Account, id: string, isFollowed: boolean): Promise<void> {
  return setToggle(`follow/${id}`, isFollowed, async (value) => {
    const profile = await account.callApi(value ? 'followMember' : 'unfollowMember', { id });
    const filter = { queryKey: ['getMember', { id }] };
    await queryClient.cancelQueries(filter);
    queryClient.setQueriesData(filter, profile);
    void refetchRoutes(queryClient, 'listFollowingPhotos', 'listFollowers', 'listFollowing');
  });
}

export async function setBlock(
  queryClient: QueryClient,
  account: Account,
  id: string,
  isBlocked: boolean,
): Promise<void> {
  await account.callApi(isBlocked ? 'blockMember' : 'unblockMember', { id });
  // A block applies everywhere.
  void queryClient.invalidateQueries();
}
