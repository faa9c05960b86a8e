import { toLocalDate } from '@workout/core/model/local-date';
import type { Photo } from '@workout/core/model/photo';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAccount } from '../../data/app-data';
import { updateDraft } from '../../data/drafts';
import { Button } from '../../ui/button';
import { useLocale } from '../../ui/locale';
import { StackScreen } from '../../ui/screen';
import { NotFoundScreen } from '../../ui/states';
import { Text } from '../../ui/text';
import { createThemedStyles, GUTTER, layout, RADIUS } from '../../ui/theme';
import { PhotoFrame } from '../community/photo-frame';
import { useRunAsMember } from '../sign-in/member-action';
import { PhotoGrid } from './photo-grid';

export function ProgressPhotosScreen(): ReactNode {
  const styles = useStyles();
  const { formatMessage, formatDate } = useLocale();
  const account = useAccount();
  const runAsMember = useRunAsMember();
  const [selection, setSelection] = useState<Photo[]>([]);
  if (!account) return <NotFoundScreen />;

  const selectedIds = selection.map(({ id }) => id);
  const togglePhoto = (photo: Photo): void =>
    setSelection(
      selectedIds.includes(photo.id) ? selection.filter(({ id }) => id !== photo.id) : [...selection.slice(-1), photo],
    );
  const addPhoto = (): void =>
    runAsMember(() => updateDraft(account, 'post', { audience: 'only_me' }).then(() => router.navigate('/new-post')));

  return (
    <StackScreen
      title={formatMessage('progressPhotos.title')}
      footer={<Button icon="add" label={formatMessage('progressPhotos.add')} onPress={addPhoto} />}
    >
      <View style={styles.comparison}>
        {selection.length < 2 ? (
          <Text color="mutedText" style={layout.fill}>
            {formatMessage('progressPhotos.hint')}
          </Text>
        ) : (
          [...selection]
            .sort((left, right) => left.createdAt.localeCompare(right.createdAt))
            .map((photo) => (
              <View key={photo.id} role="figure" style={styles.side}>
                <PhotoFrame photo={photo} size="medium" aspectRatio={3 / 4} fit="contain" />
                <Text variant="label" style={styles.date}>
                  {formatDate(toLocalDate(new Date(photo.createdAt)), {
                    year: 'numeric',
                    month: 'short',
                    day: 'numeric',
                  })}
                </Text>
              </View>
            ))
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
