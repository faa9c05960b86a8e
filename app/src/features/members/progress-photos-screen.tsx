import { compareBy } from '@workout/core/model/order';
import type { Photo } from '@workout/core/model/photo';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAccount } from '../../data/app-data';
import { updateDraft, useHasUnsentPhoto } from '../../data/drafts';
import { getPhotoDate } from '../../data/photos';
import { usePagedQuery } from '../../data/server-queries';
import { Button } from '../../ui/button';
import { toggleValue } from '../../ui/chip-row';
import { useLocale } from '../../ui/locale';
import { StackScreen } from '../../ui/screen';
import { NotFoundScreen } from '../../ui/states';
import { Text } from '../../ui/text';
import { createThemedStyles, GUTTER, layout, RADIUS } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { PhotoFrame } from '../community/photo-frame';
import { useRunAsMember } from '../sign-in/member-action';
import { PhotoGrid } from './photo-grid';

function ComparedPhoto({ photo }: { photo: Photo }): ReactNode {
  const styles = useStyles();
  const { formatDate } = useLocale();
  return (
    <View role="figure" style={styles.side}>
      <Touchable role="link" onPress={() => router.push(`/photo/${photo.id}`)}>
        <PhotoFrame photo={photo} size="medium" aspectRatio={3 / 4} fit="contain" />
      </Touchable>
      <Text variant="label" numberOfLines={3} style={styles.date}>
        {`${formatDate(getPhotoDate(photo), { dateStyle: 'medium' })}\n${photo.caption}`.trim()}
      </Text>
    </View>
  );
}

export function ProgressPhotosScreen(): ReactNode {
  const styles = useStyles();
  const { formatMessage } = useLocale();
  const account = useAccount();
  const runAsMember = useRunAsMember();
  const hasDraft = useHasUnsentPhoto();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const query = usePagedQuery('listMemberPhotos', { id: account?.userId ?? '' }, { isEnabled: account !== null });
  if (!account) return <NotFoundScreen />;

  const selection = query.data?.pages.flatMap(({ items }) => items.filter(({ id }) => selectedIds.includes(id))) ?? [];
  const togglePhoto = ({ id }: Photo): void => setSelectedIds(toggleValue(selectedIds, id).slice(-2));
  const addPhoto = (): void =>
    runAsMember(() => updateDraft(account, 'post', { audience: 'only_me' }).then(() => router.navigate('/new-post')));

  return (
    <StackScreen
      title={formatMessage('progressPhotos.title')}
      footer={
        hasDraft ? (
          <>
            <Text color="accentText">{formatMessage('post.unsent')}</Text>
            <Button label={formatMessage('post.continueDraft')} onPress={() => router.navigate('/new-post')} />
          </>
        ) : (
          <Button icon="add" label={formatMessage('progressPhotos.add')} onPress={addPhoto} />
        )
      }
    >
      <View style={styles.comparison}>
        {selection.length < 2 ? (
          <Text color="mutedText" style={layout.fill}>
            {formatMessage('progressPhotos.hint')}
          </Text>
        ) : (
          [...selection]
            .sort(compareBy((photo) => getPhotoDate(photo) + photo.createdAt))
            .map((photo) => <ComparedPhoto key={photo.id} photo={photo} />)
        )}
      </View>
      <PhotoGrid memberId={account.userId} picker={{ selectedIds, onToggle: togglePhoto }} />
    </StackScreen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  comparison: { flexDirection: 'row', gap: 6, marginHorizontal: GUTTER, marginBottom: 10 },
  side: { flex: 1, overflow: 'hidden', borderRadius: RADIUS.control, backgroundColor: colors.card },
  date: { padding: 8, textAlign: 'center' },
}));
