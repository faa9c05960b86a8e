import { hasErrorCode } from '@workout/core/api/errors';
import { useLocalSearchParams } from 'expo-router';
import { useRef, type ReactNode } from 'react';
import { useAccount } from '../../data/app-data';
import { usePhoto } from '../../data/photos';
import { usePagedQuery } from '../../data/server-queries';
import { useLocale } from '../../ui/locale';
import { PagedList, PendingState } from '../../ui/query-states';
import { StackScreen } from '../../ui/screen';
import { EmptyState, NotFoundScreen } from '../../ui/states';
import { Text } from '../../ui/text';
import type { VirtualListHandle } from '../../ui/virtual-list-props';
import { CommentComposer, CommentRow } from './comments';
import { PhotoCard } from './photo-card';
import { PhotoMenu } from './photo-menu';

export function PhotoScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { formatMessage } = useLocale();
  const listRef = useRef<VirtualListHandle>(null);
  const { data: photo, error, refetch } = usePhoto(id);
  const comments = usePagedQuery('listComments', { id }, { isPolling: true });
  const isClosed = useAccount()?.userId !== photo?.authorId && photo?.areCommentsOff;
  if (hasErrorCode(error, 'not_found')) return <NotFoundScreen />;

  return (
    <StackScreen
      title={formatMessage('photo.title')}
      headerAction={photo && <PhotoMenu photo={photo} />}
      footer={
        photo?.audience !== 'only_me' &&
        (isClosed ? (
          <Text color="mutedText">{formatMessage('apiError.comments_off')}</Text>
        ) : (
          <CommentComposer photoId={id} onSent={() => listRef.current?.scrollToEnd()} />
        ))
      }
    >
      {photo ? (
        <PagedList
          ref={listRef}
          query={comments}
          ListHeaderComponent={<PhotoCard photo={photo} variant="detail" />}
          renderItem={({ item }) => <CommentRow comment={item} photo={photo} />}
          emptyState={
            photo.audience === 'everyone' &&
            !isClosed && (
              <EmptyState
                icon="comment"
                title={formatMessage(photo.areCommentsOff ? 'apiError.comments_off' : 'comment.empty')}
              />
            )
          }
        />
      ) : (
        <PendingState error={error} onRetry={refetch} />
      )}
    </StackScreen>
  );
}
