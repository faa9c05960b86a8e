import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAppData } from '../../data/app-data';
import { useLibraryProgress } from '../../data/downloads';
import { savePreference, usePreference } from '../../data/settings';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { useLocale } from '../../ui/locale';
import { SectionHeader } from '../../ui/screen';
import { Text } from '../../ui/text';
import { createThemedStyles } from '../../ui/theme';
import { useRunWrite } from '../../ui/toast';

function toMegabytes(byteCount: number): number {
  return Math.round(byteCount / 1_000_000);
}

export function LibraryDownload(): ReactNode {
  const styles = useStyles();
  const data = useAppData();
  const runWrite = useRunWrite();
  const { formatMessage } = useLocale();
  const isRequested = usePreference('isLibraryDownloaded') ?? false;
  const { downloadedBytes, totalBytes, hasFailed } = useLibraryProgress();

  const sizes = { downloaded: toMegabytes(downloadedBytes), total: toMegabytes(totalBytes) };
  const percent = Math.floor((100 * downloadedBytes) / totalBytes);
  const isComplete = percent === 100;
  const progressMessageId = hasFailed ? 'downloads.waiting' : 'downloads.progress';
  const toggleDownload = (): void => runWrite(() => savePreference(data, 'isLibraryDownloaded', !isRequested));

  return (
    <>
      <SectionHeader title={formatMessage('downloads.title')} />
      {isRequested ? (
        <Card>
          <Text>{formatMessage(isComplete ? 'downloads.complete' : progressMessageId, sizes)}</Text>
          <View
            role="progressbar"
            aria-label={formatMessage('downloads.title')}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={styles.track}
          >
            <View style={[styles.bar, { width: `${percent}%` }]} />
          </View>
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

const useStyles = createThemedStyles((colors) => ({
  track: { height: 6, overflow: 'hidden', borderRadius: 3, backgroundColor: colors.border },
  bar: { height: 6, backgroundColor: colors.accent },
}));
