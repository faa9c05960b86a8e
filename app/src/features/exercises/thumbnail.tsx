import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDevice, useResumeListener } from '../../data/app-data';
import { useExercise } from '../../data/catalog';
import { resolveMediaUrl, useIsDownloaded, useMediaUri } from '../../data/downloads';
import { Icon } from '../../ui/icon';
import { createThemedStyles, RADIUS } from '../../ui/theme';

function OfflineImage({ thumbUrl, onResume }: { thumbUrl: string; onResume: () => void }): ReactNode {
  useResumeListener(onResume);
  const uri = useMediaUri(thumbUrl);
  const isDownloaded = useIsDownloaded(thumbUrl);
  return isDownloaded ? (
    <Image alt="" source={uri} style={StyleSheet.absoluteFill} />
  ) : (
    <Icon name="exercises" color="mutedText" />
  );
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
        <Image
          alt=""
          source={resolveMediaUrl(device, thumbUrl)}
          recyclingKey={thumbUrl}
          onError={() => setFailedUrl(thumbUrl)}
          style={StyleSheet.absoluteFill}
        />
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
