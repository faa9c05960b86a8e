import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useDevice } from '../../data/app-data';
import { useLocale } from '../../ui/locale';
import { EmptyState } from '../../ui/states';
import { createThemedStyles } from '../../ui/theme';
import { useHideSplashScreen } from './splash-screen';

export function ErrorScreen({ retry }: { retry: () => unknown }): ReactNode {
  const { formatMessage } = useLocale();
  useHideSplashScreen();
  return (
    <View style={useStyles().screen}>
      <EmptyState
        icon="info"
        title={formatMessage('error.title')}
        message={formatMessage('error.message')}
        action={{ label: formatMessage('common.retry'), onPress: retry }}
      />
    </View>
  );
}

export function RouteErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { monitor } = useDevice();
  useEffect(() => monitor?.reportError(error, 'render'), [monitor, error]);
  return <ErrorScreen retry={retry} />;
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, justifyContent: 'center', backgroundColor: colors.background },
}));
