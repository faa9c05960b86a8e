import type { ExerciseSummary } from '@workout/core/model/exercise';
import { useIsFocused } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useDevice, useResumeListener } from '../../data/app-data';
import { useMediaUri } from '../../data/downloads';
import type { VideoHandle } from '../../device/device';
import { useAfterPaint } from '../../ui/after-paint';
import { Button, IconButton } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { useLocale } from '../../ui/locale';
import { Text } from '../../ui/text';
import { createThemedStyles, layout, RADIUS } from '../../ui/theme';

interface ExerciseVideoProps {
  exercise: ExerciseSummary;
  isMuted: boolean;
  onMutedChange: (isMuted: boolean) => void;
}

function Playback({
  exercise,
  isMuted,
  onMutedChange,
  onError,
}: ExerciseVideoProps & { onError: () => void }): ReactNode {
  const styles = useStyles();
  const { VideoSurface } = useDevice();
  const { language, formatMessage } = useLocale();
  const isFocused = useAfterPaint(useIsFocused(), false);
  const uri = useMediaUri(exercise.videoUrl);
  const videoRef = useRef<VideoHandle>(null);
  const [isPaused, setIsPaused] = useState(false);
  // A covered or prefetched screen holds no player. Deferring lets a screen paint before its player is created.
  if (!uri || !isFocused) return null;

  return (
    <>
      <VideoSurface
        ref={videoRef}
        uri={uri}
        label={formatMessage('video.label', { name: exercise.names[language] })}
        isPlaying={!isPaused}
        isMuted={isMuted}
        onAutoplayBlocked={() => setIsPaused(true)}
        onError={onError}
      />
      <View style={styles.controls}>
        <IconButton
          icon={isPaused ? 'play' : 'pause'}
          color="onMedia"
          style={styles.control}
          label={formatMessage(isPaused ? 'video.play' : 'video.pause')}
          onPress={() => setIsPaused(!isPaused)}
        />
        <View style={layout.fill} />
        <IconButton
          icon={isMuted ? 'soundOff' : 'soundOn'}
          color="onMedia"
          style={styles.control}
          label={formatMessage(isMuted ? 'video.unmute' : 'video.mute')}
          onPress={() => onMutedChange(!isMuted)}
        />
      </View>
      <View style={styles.fullscreenButton}>
        <IconButton
          icon="fullscreen"
          color="onMedia"
          style={styles.control}
          label={formatMessage('video.fullscreen')}
          onPress={() => videoRef.current?.enterFullscreen()}
        />
      </View>
    </>
  );
}

function OfflineNotice({ onRetry }: { onRetry: () => void }): ReactNode {
  const { formatMessage } = useLocale();
  useResumeListener(onRetry);
  return (
    <View style={useStyles().offlineNotice}>
      <Icon name="offline" color="mutedText" size={28} />
      <Text variant="strong">{formatMessage('video.needsConnection')}</Text>
      <Button variant="link" label={formatMessage('common.retry')} onPress={onRetry} />
    </View>
  );
}

export function ExerciseVideo(props: ExerciseVideoProps): ReactNode {
  // Replacing a player is slow, so the rest of the screen changes first.
  const exercise = useAfterPaint(props.exercise);
  const { videoUrl } = exercise;
  const [failedUrl, setFailedUrl] = useState<string>();
  return (
    <View style={useStyles().frame}>
      {failedUrl === videoUrl ? (
        <OfflineNotice onRetry={() => setFailedUrl(undefined)} />
      ) : (
        <Playback {...props} exercise={exercise} onError={() => setFailedUrl(videoUrl)} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    aspectRatio: 16 / 9,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.media,
  },
  control: { margin: 3, borderRadius: 22, backgroundColor: colors.mediaOverlay },
  controls: { position: 'absolute', left: 0, right: 0, bottom: 0, flexDirection: 'row' },
  fullscreenButton: { position: 'absolute', right: 0, top: 0 },
  offlineNotice: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 4, backgroundColor: colors.fill },
}));
