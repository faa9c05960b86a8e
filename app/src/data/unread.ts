import { skipToken, useQuery } from '@tanstack/react-query';
import type { RouteOutput } from '@workout/core/api/contract';
import { useAccount } from './app-data';

const POLL_INTERVAL_MS = 30_000;
const NOTHING_UNREAD = { activityCount: 0, hasSupportReply: false };

export function useUnread(): RouteOutput<'getUnread'> {
  const account = useAccount();
  const { data } = useQuery({
    queryKey: ['getUnread', account?.userId],
    queryFn: account ? () => account.callApi('getUnread', {}) : skipToken,
    refetchInterval: POLL_INTERVAL_MS,
  });
  return data ?? NOTHING_UNREAD;
}
