import { router } from 'expo-router';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFeed, type FeedName } from '../../data/photos';
import { Button } from '../../ui/button';
import { useLocale } from '../../ui/locale';
import { PagedList } from '../../ui/query-states';
import { getRequestErrorId } from '../../ui/request-errors';
import { EmptyState } from '../../ui/states';
import { GUTTER } from '../../ui/theme';
import type { VirtualListHandle } from '../../ui/virtual-list-props';
import { PhotoCard } from './photo-card';

export function Feed({ name }: { name: FeedName }): ReactNode {
  const { formatMessage } = useLocale();
  const listRef = useRef<VirtualListHandle>(null);
  const { query, isOutdated, pollError, refreshFeed } = useFeed(name);
  const showLatest = (): Promise<void> => refreshFeed().then(() => listRef.current?.scrollToTop());

  return (
    <View style={styles.feed}>
      <PagedList
        ref={listRef}
        query={query}
        onRefresh={showLatest}
        renderItem={({ item }) => <PhotoCard photo={item} variant="feed" />}
        emptyState={
          name === 'listTopPhotos' ? (
            <EmptyState
              icon="image"
              title={formatMessage('feed.emptyTop')}
              message={formatMessage('feed.emptyTopHint')}
            />
          ) : (
            <EmptyState
              icon="community"
              title={formatMessage('feed.emptyFollowing')}
              action={{ label: formatMessage('members.find'), onPress: () => router.navigate('/member-search') }}
            />
          )
        }
      />
      {pollError && !query.error && (
        <Button
          variant="secondary"
          icon="offline"
          label={`${formatMessage(getRequestErrorId(pollError))} · ${formatMessage('common.retry')}`}
          onPress={() => void showLatest()}
          style={styles.overlay}
        />
      )}
      {isOutdated && !pollError && (
        <Button
          icon="up"
          label={formatMessage('feed.showLatest')}
          onPress={() => void showLatest()}
          style={styles.overlay}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  feed: { flex: 1 },
  overlay: {
    position: 'absolute',
    top: 8,
    alignSelf: 'center',
    minHeight: 44,
    marginHorizontal: GUTTER,
    borderRadius: 22,
  },
});
