import type { ImageSize } from '@workout/core/model/image';
import type { Photo } from '@workout/core/model/photo';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAccount } from '../../data/app-data';
import { useLocale } from '../../ui/locale';
import { UploadedImage } from '../images/uploaded-image';

interface PhotoFrameProps {
  photo: Photo;
  size: ImageSize;
  aspectRatio: number;
  fit?: 'cover' | 'contain';
}

/** Has its final size before the image loads, so that nothing moves. */
export function PhotoFrame({ photo, size, aspectRatio, fit }: PhotoFrameProps): ReactNode {
  const { formatMessage, formatTimestamp } = useLocale();
  const isOwn = useAccount()?.userId === photo.authorId;
  const label = formatMessage('photo.label', {
    name: photo.author.displayName,
    time: formatTimestamp(photo.createdAt),
  });
  return (
    <View role="img" aria-label={label} style={{ aspectRatio, backgroundColor: photo.placeholderColor }}>
      <UploadedImage url={photo.url} size={size} isOwn={isOwn} fit={fit} />
    </View>
  );
}
