import type { Photo } from '@workout/core/model/photo';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { getPhotoDate } from '../../data/photos';
import { usePagedQuery } from '../../data/server-queries';
import { Icon } from '../../ui/icon';
import { useLocale } from '../../ui/locale';
import { PagedList } from '../../ui/query-states';
import { EmptyState } from '../../ui/states';
import { Text } from '../../ui/text';
import { createThemedStyles, layout, RADIUS } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { PhotoFrame } from '../community/photo-frame';

interface PhotoGridProps {
  memberId: string;
  header?: ReactElement;
  /** If set, pressing a photo selects it instead of opening it. */
  picker?: { selectedIds: string[]; onToggle: (photo: Photo) => void };
}

export function PhotoGrid({ memberId, header, picker }: PhotoGridProps): ReactNode {
  const styles = useStyles();
  const { formatMessage, formatDate } = useLocale();
  return (
    <PagedList
      query={usePagedQuery('listMemberPhotos', { id: memberId })}
      numColumns={3}
      ListHeaderComponent={header}
      emptyState={<EmptyState icon="image" title={formatMessage('member.noPhotos')} />}
      renderItem={({ item: photo }) => (
        <Touchable
          role={picker ? 'checkbox' : 'link'}
          aria-checked={picker?.selectedIds.includes(photo.id)}
          onPress={() => (picker ? picker.onToggle(photo) : router.push(`/photo/${photo.id}`))}
          style={styles.cell}
        >
          <View style={styles.frame}>
            <PhotoFrame photo={photo} size="small" aspectRatio={1} />
            {photo.audience === 'only_me' && (
              <View role="img" aria-label={formatMessage('audience.only_me')} style={styles.lock}>
                <Icon name="private" size={16} />
              </View>
            )}
            {picker?.selectedIds.includes(photo.id) && (
              <View style={styles.check}>
                <Icon name="check" color="onStrong" size={18} />
              </View>
            )}
          </View>
          {picker && (
            <Text variant="tag" color="mutedText" maxFontSizeMultiplier={1.2} style={layout.centeredText}>
              {formatDate(getPhotoDate(photo), { dateStyle: 'short' })}
            </Text>
          )}
        </Touchable>
      )}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: { margin: 2, gap: 2 },
  frame: { overflow: 'hidden', borderRadius: RADIUS.tag },
  lock: { position: 'absolute', left: 4, bottom: 4, padding: 5, borderRadius: 13, backgroundColor: colors.fill },
  check: { position: 'absolute', bottom: 4, right: 6, padding: 4, borderRadius: 13, backgroundColor: colors.accent },
}));
