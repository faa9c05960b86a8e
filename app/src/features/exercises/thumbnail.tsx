import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useDevice, useResumeListener } from '../../data/app-data';
import { useExercise } from '../../data/catalog';
import { resolveMediaUrl, useIsDownloaded, useMediaUri } from '../../data/downloads';
import { Picture } from '../../ui/graphics';
import { Icon } from '../../ui/icon';
import { createThemedStyles, RADIUS } from '../../ui/theme';

function OfflineImage({ thumbUrl, onResume }: { thumbUrl: string; onResume: () => void }): ReactNode {
  useResumeListener(onResume);
  const uri = useMediaUri(thumbUrl);
  const isDownloaded = useIsDownloaded(thumbUrl);
  return isDownloaded ? <Picture uri={uri} /> : <Icon name="exercises" color="mutedText" />;
}

export function Thumbnail({ exerciseId, size = 64 }: { exerciseId: string | undefined; size?: number }): ReactNode {
  const styles = useStyles();
  const device = useDevice();
  const thumbUrl = useExercise(exerciseId ?? '')?.thumbUrl ?? '';
  const [failedUrl, setFailedUrl] = useState('');
  return (
    <View style={[styles.tile, { width: size, height: size }]}>
      {thumbUrl === '' || thumbUrl === failedUrl ? (
        <OfflineImage thumbUrl={thumbUrl} onResume={() => setFailedUrl('')} />
      ) : (
        <Picture uri={resolveMediaUrl(device, thumbUrl)} onError={() => setFailedUrl(thumbUrl)} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.control,
    backgroundColor: colors.media,
  },
}));
