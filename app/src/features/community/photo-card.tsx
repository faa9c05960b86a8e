import { useQueryClient } from '@tanstack/react-query';
import type { Photo } from '@workout/core/model/photo';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { setLike, useLike } from '../../data/photos';
import { Icon } from '../../ui/icon';
import { useLocale } from '../../ui/locale';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { createThemedStyles, layout, MIN_TARGET_SIZE, RADIUS } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { Avatar } from '../images/avatar';
import { useRequestAsMember } from '../sign-in/member-action';
import { PhotoFrame } from './photo-frame';

// A feed crops what is taller than 4:5; the detail screen shows the whole photo.
const MIN_ASPECT_RATIO = { feed: 4 / 5, detail: 2 / 3 };
const MAX_ASPECT_RATIO = 2;

function LikeButton({ photo }: { photo: Photo }): ReactNode {
  const queryClient = useQueryClient();
  const requestAsMember = useRequestAsMember();
  const { isOn, count } = useLike(photo);
  return (
    <Touchable
      role="checkbox"
      aria-checked={isOn}
      aria-label={useLocale().formatMessage('photo.like', { count })}
      onPress={() => requestAsMember((account) => setLike(queryClient, account, photo.id, !isOn))}
      style={useStyles().action}
    >
      <Icon name="like" color={isOn ? 'accentText' : 'text'} isFilled={isOn} />
      <Text variant="strong">{count}</Text>
    </Touchable>
  );
}

export function PhotoCard({ photo, variant }: { photo: Photo; variant: 'feed' | 'detail' }): ReactNode {
  const styles = useStyles();
  const { formatMessage, formatTimestamp } = useLocale();
  const openPhoto = (): void => router.navigate(`/photo/${photo.id}`);
  const aspectRatio = Math.min(MAX_ASPECT_RATIO, Math.max(MIN_ASPECT_RATIO[variant], photo.width / photo.height));

  return (
    <View role="article" style={styles.card}>
      <Touchable role="link" onPress={() => router.push(`/member/${photo.authorId}`)} style={styles.author}>
        <Avatar member={photo.author} />
        <View style={layout.fill}>
          <Text variant="strong" numberOfLines={1}>
            {photo.author.displayName}
          </Text>
          <Text variant="caption" color="mutedText">
            {formatTimestamp(photo.createdAt)}
          </Text>
        </View>
        {photo.audience === 'only_me' && <Tag label={formatMessage('audience.only_me')} />}
        {photo.hidden && <Tag isAccented label={formatMessage('photo.hidden')} />}
      </Touchable>
      {variant === 'feed' ? (
        <Touchable role="link" onPress={openPhoto}>
          <PhotoFrame photo={photo} size="medium" aspectRatio={aspectRatio} />
        </Touchable>
      ) : (
        <PhotoFrame photo={photo} size="full" aspectRatio={aspectRatio} fit="contain" />
      )}
      {photo.audience === 'everyone' && (
        <View style={styles.actions}>
          <LikeButton photo={photo} />
          <Touchable
            aria-label={formatMessage('photo.commentCount', { count: photo.commentCount })}
            onPress={openPhoto}
            style={styles.action}
          >
            <Icon name="comment" />
            <Text variant="strong">{photo.commentCount}</Text>
          </Touchable>
        </View>
      )}
      {photo.caption !== '' && (
        <Text
          numberOfLines={variant === 'feed' ? 4 : undefined}
          style={[styles.caption, photo.audience === 'only_me' && styles.privateCaption]}
        >
          {photo.caption}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { marginBottom: 12, borderRadius: RADIUS.card, backgroundColor: colors.card },
  author: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingHorizontal: 14, paddingVertical: 10 },
  actions: { flexDirection: 'row', paddingHorizontal: 4 },
  action: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: MIN_TARGET_SIZE + 4, paddingHorizontal: 10 },
  privateCaption: { marginTop: 14 },
  caption: { marginHorizontal: 14, marginTop: -4, marginBottom: 14 },
}));
