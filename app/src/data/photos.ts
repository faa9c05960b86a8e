import { useQueryClient, type InfiniteData, type QueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { Page } from '@workout/core/api/route';
import { toLocalDate, type LocalDate } from '@workout/core/model/local-date';
import type { Photo } from '@workout/core/model/photo';
import { useEffect } from 'react';
import type { Account } from './app-data';
import { refetchRoutes, usePagedQuery, useRouteQuery, type PagedQuery } from './server-queries';
import { setToggle, useOptimisticToggle } from './toggle';

const PHOTO_LISTS = ['listTopPhotos', 'listFollowingPhotos', 'listMemberPhotos'] as const;
export type FeedName = 'listTopPhotos' | 'listFollowingPhotos';

export function getPhotoDate({ takenOn, createdAt }: Photo): LocalDate {
  return takenOn ?? toLocalDate(new Date(createdAt));
}

/** Applies `update` to every cached photo. Returning undefined removes the photo from the lists. */
export function updateCachedPhotos(queryClient: QueryClient, update: (photo: Photo) => Photo | undefined): void {
  queryClient.setQueriesData<Photo>({ queryKey: ['getPhoto'] }, (photo) => photo && update(photo));
  for (const name of PHOTO_LISTS) {
    queryClient.setQueriesData<InfiniteData<Page<Photo>>>(
      { queryKey: [name, 'pages'] },
      (data) =>
        data && {
          ...data,
          pages: data.pages.map((page) => ({ ...page, items: page.items.flatMap((photo) => update(photo) ?? []) })),
        },
    );
  }
}

export function refetchPhotoLists(queryClient: QueryClient): Promise<void> {
  return refetchRoutes(queryClient, ...PHOTO_LISTS);
}

export function useLike(photo: Photo): { isOn: boolean; count: number } {
  return useOptimisticToggle(`like/${photo.id}`, photo.isLiked, photo.likeCount);
}

export function setLike(queryClient: QueryClient, account: Account, id: string, isLiked: boolean): Promise<void> {
  return setToggle(`like/${id}`, isLiked, async (value) => {
    const likeState = await account.callApi(value ? 'likePhoto' : 'unlikePhoto', { id });
    // A poll that started before this request would bring the old count back.
    await queryClient.cancelQueries({
      predicate: ({ queryKey, state }) => queryKey[1] !== 'pages' && state.data !== undefined,
    });
    updateCachedPhotos(queryClient, (photo) => (photo.id === id ? { ...photo, ...likeState } : photo));
  });
}

interface Feed {
  query: PagedQuery<Page<Photo>>;
  /** True if a refresh would show other photos. */
  isOutdated: boolean;
  pollError: Error | null;
  refreshFeed: () => Promise<void>;
}

/** Polling updates the counts in place and never reorders the list; only `refreshFeed` does. */
export function useFeed(name: FeedName): Feed {
  const queryClient = useQueryClient();
  const query = usePagedQuery(name, {});
  const firstPage = query.data?.pages[0];
  const poll = useRouteQuery(name, {}, { isPolling: true, isEnabled: firstPage !== undefined, initialData: firstPage });

  const polledPhotos = poll.data?.items;
  useEffect(() => {
    if (polledPhotos)
      updateCachedPhotos(queryClient, (photo) => polledPhotos.find(({ id }) => id === photo.id) ?? photo);
  }, [queryClient, polledPhotos]);

  const joinIds = (photos: Photo[] = []): string =>
    photos
      .map(({ id }) => id)
      .sort()
      .join();
  return {
    query,
    isOutdated: polledPhotos !== undefined && !query.isFetching && joinIds(polledPhotos) !== joinIds(firstPage?.items),
    pollError: poll.error,
    refreshFeed() {
      // Without this, every loaded page would be fetched again.
      queryClient.setQueriesData<InfiniteData<unknown>>(
        { queryKey: [name, 'pages'] },
        (data) => data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) },
      );
      return refetchRoutes(queryClient, name);
    },
  };
}

/** Polls a photo, and keeps its copies in the lists up to date. */
export function usePhoto(id: string): UseQueryResult<Photo> {
  const queryClient = useQueryClient();
  const query = useRouteQuery('getPhoto', { id }, { isPolling: true });
  const { data } = query;
  useEffect(
    () => updateCachedPhotos(queryClient, (photo) => (photo.id === data?.id ? data : photo)),
    [queryClient, data],
  );
  return query;
}
