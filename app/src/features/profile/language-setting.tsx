import { LANGUAGES, type Language } from '@workout/core/model/language';
import { useState, type ReactNode } from 'react';
import { useSetting } from '../../data/settings';
import { ListRow } from '../../ui/list-row';
import { useLocale } from '../../ui/locale';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { useSaveSetting } from '../choices/use-save-choice';

/** Each language is named in itself, so that its speakers find it whatever language is shown. */
const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  fr: 'Français',
  de: 'Deutsch',
  it: 'Italiano',
  ru: 'Русский',
  'zh-Hans': '简体中文',
  es: 'Español',
};

export function LanguageSetting(): ReactNode {
  const saveSetting = useSaveSetting();
  const { language, formatMessage } = useLocale();
  const selectedLanguage = useSetting('language') ?? null;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        title={formatMessage('settings.language')}
        trailing={<Text color="mutedText">{LANGUAGE_NAMES[language]}</Text>}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={formatMessage('settings.language')} onClose={() => setIsOpen(false)}>
          {[null, ...LANGUAGES].map((option) => (
            <ListRow
              key={option ?? 'device'}
              title={option ? LANGUAGE_NAMES[option] : formatMessage('settings.deviceLanguage')}
              selection={{ role: 'radio', isSelected: option === selectedLanguage }}
              onPress={() => {
                setIsOpen(false);
                saveSetting('language', option);
              }}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
