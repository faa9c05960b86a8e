import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useDevice } from '../../data/app-data';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { useLocale } from '../../ui/locale';
import { Text } from '../../ui/text';
import { layout } from '../../ui/theme';

export function ReleaseBanner(): ReactNode {
  const { subscribeToRelease } = useDevice();
  const { formatMessage } = useLocale();
  const [release, setRelease] = useState<{ restartApp: () => void }>();
  useEffect(() => subscribeToRelease?.((restartApp) => setRelease({ restartApp })), [subscribeToRelease]);
  return (
    release && (
      <Card style={[layout.row, styles.banner]}>
        <Text role="status" variant="label" style={layout.fill}>
          {formatMessage('release.ready')}
        </Text>
        <Button variant="link" label={formatMessage('release.restart')} onPress={release.restartApp} />
      </Card>
    )
  );
}

const styles = StyleSheet.create({ banner: { margin: 8, paddingVertical: 0 } });
