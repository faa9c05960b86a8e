import type { ReactNode } from 'react';
import { useLibraryProgress } from '../../data/downloads';
import { usePreference } from '../../data/settings';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { useLocale } from '../../ui/locale';
import { ProgressBar } from '../../ui/progress-bar';
import { SectionHeader } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useSavePreference } from '../choices/use-save-choice';

function toMegabytes(byteCount: number): number {
  return Math.round(byteCount / 1_000_000);
}

export function LibraryDownload(): ReactNode {
  const savePreference = useSavePreference();
  const { formatMessage } = useLocale();
  const isRequested = usePreference('isLibraryDownloaded') ?? false;
  const { downloadedBytes, totalBytes, hasFailed } = useLibraryProgress();

  const sizes = { downloaded: toMegabytes(downloadedBytes), total: toMegabytes(totalBytes) };
  const isComplete = downloadedBytes === totalBytes;
  const progressMessageId = hasFailed ? 'downloads.waiting' : 'downloads.progress';
  const toggleDownload = (): void => savePreference('isLibraryDownloaded', !isRequested);

  return (
    <>
      <SectionHeader title={formatMessage('downloads.title')} />
      {isRequested ? (
        <Card>
          <Text>{formatMessage(isComplete ? 'downloads.complete' : progressMessageId, sizes)}</Text>
          <ProgressBar label={formatMessage('downloads.title')} fraction={downloadedBytes / totalBytes} />
          <Button
            variant="secondary"
            label={formatMessage(isComplete ? 'downloads.remove' : 'common.cancel')}
            onPress={toggleDownload}
          />
        </Card>
      ) : (
        <Card>
          <Text color="mutedText">{formatMessage('downloads.explanation')}</Text>
          <Button
            variant="secondary"
            icon="download"
            label={formatMessage('downloads.start', sizes)}
            onPress={toggleDownload}
          />
        </Card>
      )}
    </>
  );
}
