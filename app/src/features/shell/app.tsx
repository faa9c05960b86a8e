import { resolveLanguage } from '@workout/core/model/language';
import { ExpoRoot } from 'expo-router';
import { useEffect, useState, type ComponentProps, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { AppDataContext, type AppData } from '../../data/app-data';
import { openAppData } from '../../data/open-app-data';
import type { Device } from '../../device/device';
import { createLocale, LocaleContext } from '../../ui/locale';
import { ColorSchemeContext } from '../../ui/theme';
import { ErrorScreen } from './error-screen';

interface AppProps {
  device: Device;
  routes: ComponentProps<typeof ExpoRoot>['context'];
}

/** Opens the local data and then shows the routes. Until then, texts are in the language of the device. */
export function App({ device, routes }: AppProps): ReactNode {
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [data, setData] = useState<AppData | 'failed'>();
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    const opening = openAppData(device).catch((error: unknown) => console.error(error));
    void opening.then((openedData) => setData(openedData ?? 'failed'));
    return () => void opening.then((openedData) => openedData?.close());
  }, [device, attemptCount]);

  return (
    <ColorSchemeContext value={colorScheme}>
      <LocaleContext value={createLocale(resolveLanguage(device.locale.languageTags), device.locale)}>
        {data === 'failed' && <ErrorScreen retry={() => setAttemptCount(attemptCount + 1)} />}
        {typeof data === 'object' && (
          <AppDataContext value={data}>
            <ExpoRoot context={routes} />
          </AppDataContext>
        )}
      </LocaleContext>
    </ColorSchemeContext>
  );
}
