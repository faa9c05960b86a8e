import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';
import { createApiClient } from '@workout/core/api/client';
import type { PagedRouteName, RouteInput, RouteName, RouteOutput } from '@workout/core/api/contract';

export const POLL_INTERVAL_MS = 5000;
const TOKEN_KEY = 'agent-token';
const AGENT_ID_KEY = 'agent-id';

/** Session storage ends the sign-in with the tab, which suits a shared desk. */
export function readToken(): string | null {
  return sessionStorage.getItem(TOKEN_KEY);
}

export function storeToken(token: string | null): void {
  if (token) sessionStorage.setItem(TOKEN_KEY, token);
  else sessionStorage.removeItem(TOKEN_KEY);
}

/** The agent who last signed in. It outlives their token, but not a sign-out. */
export function readAgentId(): string | null {
  return sessionStorage.getItem(AGENT_ID_KEY);
}

export function storeAgentId(agentId: string): void {
  sessionStorage.setItem(AGENT_ID_KEY, agentId);
}

export const callApi = createApiClient({
  apiUrl: '',
  fetch: (url, init) => fetch(url, init),
  readToken: () => Promise.resolve(readToken()),
});

export type PagedQuery<PageData> = UseInfiniteQueryResult<InfiniteData<PageData>>;

export function usePolledPages<Name extends PagedRouteName>(
  name: Name,
  input: RouteInput<Name>,
): PagedQuery<RouteOutput<Name>> {
  return useInfiniteQuery({
    queryKey: [name, input],
    queryFn: ({ pageParam }) => callApi(name, { ...input, cursor: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next,
    refetchInterval: POLL_INTERVAL_MS,
  });
}

/** Refreshes the lists after a failure too, since its usual cause is another agent's change. */
export function useAgentAction<Name extends RouteName>(
  name: Name,
): UseMutationResult<RouteOutput<Name>, Error, RouteInput<Name>> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: RouteInput<Name>) => callApi(name, input),
    onSettled: () => queryClient.invalidateQueries(),
  });
}
