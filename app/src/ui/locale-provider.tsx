import en from '@workout/core/messages/en.json';
import type { Language } from '@workout/core/model/language';
import { useEffect, useState, type ReactNode } from 'react';
import type { DeviceLocale } from '../device/device';
import { createLocale, LocaleContext } from './locale';

const MESSAGE_IMPORTS: Record<Language, () => Promise<{ default: typeof en }>> = {
  en: () => Promise.resolve({ default: en }),
  fr: () => import('@workout/core/messages/fr.json'),
  de: () => import('@workout/core/messages/de.json'),
  it: () => import('@workout/core/messages/it.json'),
  ru: () => import('@workout/core/messages/ru.json'),
  'zh-Hans': () => import('@workout/core/messages/zh-Hans.json'),
  es: () => import('@workout/core/messages/es.json'),
};
const ENGLISH = { language: 'en' as Language, messages: en };

interface LocaleProviderProps {
  language: Language;
  deviceLocale: DeviceLocale;
  children: ReactNode;
}

/** Loads the messages of `language`. While it does, or if it cannot, the previous language stays. */
export function LocaleProvider({ language, deviceLocale, children }: LocaleProviderProps): ReactNode {
  const [loaded, setLoaded] = useState(language === 'en' ? ENGLISH : undefined);
  useEffect(() => {
    let isCurrent = true;
    MESSAGE_IMPORTS[language]().then(
      ({ default: messages }) =>
        isCurrent && setLoaded((previous) => (previous?.language === language ? previous : { language, messages })),
      () => setLoaded((previous) => previous ?? ENGLISH),
    );
    return () => {
      isCurrent = false;
    };
  }, [language]);
  const locale = loaded && createLocale(loaded.language, loaded.messages, deviceLocale);
  return locale && <LocaleContext value={locale}>{children}</LocaleContext>;
}
