import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDevice, useResumeListener } from '../../data/app-data';
import { useExercise } from '../../data/catalog';
import { resolveMediaUrl, useIsDownloaded, useMediaUri } from '../../data/downloads';
import { Picture } from '../../ui/graphics';
import { Icon } from '../../ui/icon';
import { createTileStyle, useColors } from '../../ui/theme';

function OfflineThumbnail({
  thumbUrl,
  size,
  onResume,
}: {
  thumbUrl: string;
  size: number;
  onResume: () => void;
}): ReactNode {
  const colors = useColors();
  const uri = useMediaUri(thumbUrl);
  useResumeListener(onResume);
  if (useIsDownloaded(thumbUrl)) return <Picture uri={uri} tileSize={size} />;
  return (
    <View style={[createTileStyle(size), styles.placeholder, { backgroundColor: colors.fill }]}>
      <Icon name="exercises" color="mutedText" />
    </View>
  );
}

export function Thumbnail({ exerciseId, size = 64 }: { exerciseId: string | undefined; size?: number }): ReactNode {
  const device = useDevice();
  const thumbUrl = useExercise(exerciseId ?? '')?.thumbUrl ?? '';
  const [failedUrl, setFailedUrl] = useState('');
  return thumbUrl === '' || thumbUrl === failedUrl ? (
    <OfflineThumbnail thumbUrl={thumbUrl} size={size} onResume={() => setFailedUrl('')} />
  ) : (
    <Picture uri={resolveMediaUrl(device, thumbUrl)} tileSize={size} onError={() => setFailedUrl(thumbUrl)} />
  );
}

const styles = StyleSheet.create({ placeholder: { alignItems: 'center', justifyContent: 'center' } });
