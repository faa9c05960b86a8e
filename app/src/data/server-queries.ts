// Community and support data live on the server. A cache key is a route name, its input and the viewer.
import {
  type QueryClient,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { CallApi } from '@workout/core/api/client';
import type { PagedRouteName, RouteInput, RouteName, RouteOutput } from '@workout/core/api/contract';
import { useIsFocused } from 'expo-router';
import { useAccount, useAppData } from './app-data';

const POLL_INTERVAL_MS = 10_000;

export type PagedQuery<PageData> = UseInfiniteQueryResult<InfiniteData<PageData>>;

interface QueryOptions {
  /** Refreshes every ten seconds while the screen is visible. */
  isPolling?: boolean;
  isEnabled?: boolean;
}

export function useCallApi(): CallApi {
  const { callPublicApi } = useAppData();
  return useAccount()?.callApi ?? callPublicApi;
}

function useRefetchOptions({ isPolling = false, isEnabled = true }: QueryOptions): {
  enabled: boolean;
  refetchInterval: number | false;
} {
  const isFocused = useIsFocused();
  return { enabled: isEnabled, refetchInterval: isPolling && isFocused && POLL_INTERVAL_MS };
}

export function useRouteQuery<Name extends RouteName>(
  name: Name,
  input: RouteInput<Name>,
  { initialData, ...options }: QueryOptions & { initialData?: RouteOutput<Name> } = {},
): UseQueryResult<RouteOutput<Name>> {
  const callApi = useCallApi();
  return useQuery({
    queryKey: [name, input, useAccount()?.userId],
    queryFn: () => callApi(name, input),
    initialData,
    staleTime: initialData ? POLL_INTERVAL_MS : 0,
    ...useRefetchOptions(options),
  });
}

export function usePagedQuery<Name extends PagedRouteName>(
  name: Name,
  input: RouteInput<Name>,
  options: QueryOptions = {},
): PagedQuery<RouteOutput<Name>> {
  const callApi = useCallApi();
  return useInfiniteQuery({
    queryKey: [name, 'pages', input, useAccount()?.userId],
    queryFn: ({ pageParam }) => callApi(name, { ...input, cursor: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next,
    ...useRefetchOptions(options),
  });
}

export function refetchRoutes(queryClient: QueryClient, ...names: RouteName[]): Promise<void> {
  return queryClient.invalidateQueries({ predicate: ({ queryKey }) => names.some((name) => name === queryKey[0]) });
}
