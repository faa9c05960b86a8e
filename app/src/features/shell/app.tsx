import { resolveLanguage } from '@workout/core/model/language';
import { ExpoRoot } from 'expo-router';
import { memo, useEffect, useState, type ComponentProps, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { AppDataContext, AreSessionsLoadedContext, type AppData } from '../../data/app-data';
import { openAppData } from '../../data/open-app-data';
import { useSelectedLanguage } from '../../data/settings';
import type { Device } from '../../device/device';
import { LocaleProvider } from '../../ui/locale-provider';
import { ColorSchemeContext } from '../../ui/theme';
import { ErrorScreen } from './error-screen';

interface AppProps {
  device: Device;
  routes: ComponentProps<typeof ExpoRoot>['context'];
}

// Each render of ExpoRoot rebuilds the routes, which remounts every screen.
const MemoizedExpoRoot = memo(ExpoRoot);

function LocalizedRoutes({ device, routes }: AppProps): ReactNode {
  return (
    <LocaleProvider language={useSelectedLanguage()} deviceLocale={device.locale}>
      <MemoizedExpoRoot context={routes} />
    </LocaleProvider>
  );
}

/** Opens the local data and then shows the routes. */
export function App({ device, routes }: AppProps): ReactNode {
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [data, setData] = useState<AppData | 'failed'>();
  const [areSessionsLoaded, setAreSessionsLoaded] = useState(false);
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    const opening = openAppData(device, setData).catch((error: unknown) => console.error(error));
    void opening.then((openedData) => (openedData ? setAreSessionsLoaded(true) : setData('failed')));
    return () => void opening.then((openedData) => openedData?.close());
  }, [device, attemptCount]);

  return (
    <ColorSchemeContext value={colorScheme}>
      {data === 'failed' && (
        <LocaleProvider language={resolveLanguage(device.locale.languageTags)} deviceLocale={device.locale}>
          <ErrorScreen retry={() => setAttemptCount(attemptCount + 1)} />
        </LocaleProvider>
      )}
      {typeof data === 'object' && (
        <AppDataContext value={data}>
          <AreSessionsLoadedContext value={areSessionsLoaded}>
            <LocalizedRoutes device={device} routes={routes} />
          </AreSessionsLoadedContext>
        </AppDataContext>
      )}
    </ColorSchemeContext>
  );
}
