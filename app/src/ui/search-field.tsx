import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from './button';
import { Icon } from './icon';
import { useLocale } from './locale';
import { Input } from './text-field';
import { createThemedStyles, GUTTER, MIN_TARGET_SIZE } from './theme';

interface SearchFieldProps {
  label: string;
  value: string;
  autoFocus?: boolean;
  onChange: (value: string) => void;
}

export function SearchField({ label, value, autoFocus, onChange }: SearchFieldProps): ReactNode {
  const styles = useStyles();
  const { formatMessage } = useLocale();
  return (
    <View style={styles.container}>
      <Input
        role="searchbox"
        label={label}
        placeholder={label}
        value={value}
        autoFocus={autoFocus}
        onChangeText={onChange}
        maxLength={200}
        // A placeholder neither wraps nor scrolls.
        maxFontSizeMultiplier={value === '' ? 1.1 : undefined}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, value !== '' && styles.filledInput]}
      />
      <View style={styles.icon}>
        <Icon name="search" color="mutedText" size={19} />
      </View>
      {value !== '' && (
        <View style={styles.clearButton}>
          <IconButton
            icon="close"
            color="mutedText"
            label={formatMessage('common.clearSearch')}
            onPress={() => onChange('')}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { justifyContent: 'center', marginHorizontal: GUTTER, marginVertical: 4 },
  input: { paddingLeft: 38, fontSize: 16, backgroundColor: colors.strongFill },
  filledInput: { paddingRight: MIN_TARGET_SIZE },
  icon: { position: 'absolute', left: 12, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 0 },
}));
