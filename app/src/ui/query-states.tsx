import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { ApiError, hasErrorCode } from '@workout/core/api/errors';
import type { Page } from '@workout/core/api/route';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLocale } from './locale';
import { getRequestErrorId } from './request-errors';
import { EmptyState, LoadingState } from './states';
import { GUTTER } from './theme';
import { VirtualList } from './virtual-list';
import type { VirtualListProps } from './virtual-list-props';

/** Stands in for server data that has not arrived: it is loading, or `error` says why not. */
export function PendingState({ error, onRetry }: { error: Error | null; onRetry: () => unknown }): ReactNode {
  const { formatMessage } = useLocale();
  if (!error) return <LoadingState />;
  const action = hasErrorCode(error, 'unauthenticated')
    ? { label: formatMessage('signIn.submit.signIn'), onPress: () => router.navigate('/sign-in?mode=signIn') }
    : { label: formatMessage('common.retry'), onPress: () => void onRetry() };
  return (
    <EmptyState
      icon={error instanceof ApiError ? 'info' : 'offline'}
      title={formatMessage(getRequestErrorId(error))}
      action={action}
    />
  );
}

export function usePullToRefresh(refresh: () => Promise<unknown>): { refreshing: boolean; onRefresh: () => void } {
  const [refreshing, setRefreshing] = useState(false);
  function onRefresh(): void {
    setRefreshing(true);
    void refresh().then(() => setRefreshing(false));
  }
  return { refreshing, onRefresh };
}

interface PagedListProps<Item> extends Pick<
  VirtualListProps<Item>,
  'ref' | 'renderItem' | 'numColumns' | 'ListHeaderComponent'
> {
  query: UseInfiniteQueryResult<InfiniteData<Page<Item>>>;
  emptyState: ReactNode;
  onRefresh?: () => Promise<unknown>;
}

/** A list of server pages with pull-to-refresh and its loading, empty, error and offline states. */
export function PagedList<Item extends { id: string }>({
  query,
  emptyState,
  onRefresh: refreshPages,
  ...props
}: PagedListProps<Item>): ReactNode {
  const { data, hasNextPage, isFetching, fetchNextPage } = query;
  const onRefresh = refreshPages ?? query.refetch;
  const items = data?.pages.flatMap((page) => page.items) ?? [];
  const error = isFetching ? null : query.error;

  return (
    <VirtualList
      contentContainerStyle={styles.content}
      {...props}
      data={items}
      keyExtractor={(item) => item.id}
      {...usePullToRefresh(onRefresh)}
      onEndReached={() => hasNextPage && !query.isFetchingNextPage && void fetchNextPage()}
      ListFooterComponent={
        <>
          {(!data || hasNextPage || error) && (
            <PendingState error={error} onRetry={hasNextPage ? fetchNextPage : onRefresh} />
          )}
          {data && items.length === 0 && !error && emptyState}
        </>
      }
    />
  );
}

// The bottom padding clears the floating button.
const styles = StyleSheet.create({ content: { paddingHorizontal: GUTTER, paddingBottom: 80 } });
