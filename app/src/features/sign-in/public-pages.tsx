import type { ReactNode } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { useDevice } from '../../data/app-data';
import { Button } from '../../ui/button';
import { useLocale } from '../../ui/locale';
import { Text } from '../../ui/text';
import { layout } from '../../ui/theme';

export function PublicPageLinks({ pages }: { pages: ('terms' | 'privacy' | 'contact')[] }): ReactNode {
  const { apiUrl } = useDevice();
  const { language, formatMessage } = useLocale();
  return (
    <View style={styles.links}>
      {pages.map((page) => (
        <Button
          key={page}
          variant="link"
          label={formatMessage(`page.${page}.title`)}
          onPress={() => void Linking.openURL(`${apiUrl}/${page}?language=${language}`)}
        />
      ))}
    </View>
  );
}

export function TermsNotice(): ReactNode {
  return (
    <View>
      <Text variant="caption" color="mutedText" style={layout.centeredText}>
        {useLocale().formatMessage('terms.notice')}
      </Text>
      <PublicPageLinks pages={['terms', 'privacy']} />
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 20 },
});
