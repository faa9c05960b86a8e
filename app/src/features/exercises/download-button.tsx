import type { ExerciseSummary } from '@workout/core/model/exercise';
import type { ReactNode } from 'react';
import { useAppData } from '../../data/app-data';
import { useIsDownloaded } from '../../data/downloads';
import { usePreference } from '../../data/settings';
import { IconButton } from '../../ui/button';
import { toggleValue } from '../../ui/chip-row';
import { useLocale } from '../../ui/locale';
import { showToast } from '../../ui/toast';
import { useSavePreference } from '../choices/use-save-choice';

export function DownloadButton({ exercise }: { exercise: ExerciseSummary }): ReactNode {
  const data = useAppData();
  const savePreference = useSavePreference();
  const { formatMessage } = useLocale();
  const requestedIds = usePreference('downloadedExerciseIds') ?? [];
  const isDownloaded = useIsDownloaded(exercise.videoUrl);
  if (!data.device.fileCache) return null;

  const isRequested = requestedIds.includes(exercise.id);
  if (isDownloaded && !isRequested) {
    // A workout or the library download keeps this video, so the button only reports that.
    const label = formatMessage('video.availableOffline');
    return <IconButton icon="downloaded" label={label} onPress={() => showToast(label)} />;
  }
  return (
    <IconButton
      icon={isDownloaded ? 'downloaded' : 'download'}
      color={isRequested ? 'accentText' : 'text'}
      label={formatMessage(isRequested ? 'video.removeDownload' : 'video.download')}
      onPress={() => savePreference('downloadedExerciseIds', toggleValue(requestedIds, exercise.id))}
    />
  );
}
