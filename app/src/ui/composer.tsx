import { countCodePoints, type Range } from '@workout/core/model/fields';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { IconButton } from './button';
import { FONT_SCALE } from './font-scale';
import { useLocale } from './locale';
import { FieldError, Input } from './text-field';
import { createThemedStyles, MIN_TARGET_SIZE } from './theme';

interface ComposerProps {
  label: string;
  text: string;
  lengthRange: Range;
  isSending: boolean;
  leading?: ReactNode;
  onChange: (text: string) => void;
  onSend: () => void;
}

/** The input of a comment or a message, with its Send button. */
export function Composer({ label, text, lengthRange, isSending, leading, onChange, onSend }: ComposerProps): ReactNode {
  const styles = useStyles();
  const { formatMessage } = useLocale();
  const length = countCodePoints(text.trim());
  const isTooLong = length > lengthRange.max;
  // A browser's text area does not grow with its text.
  const isLong = length * FONT_SCALE > 28 || text.includes('\n');
  return (
    <>
      {isTooLong && <FieldError message={formatMessage('common.tooLong', { length, max: lengthRange.max })} />}
      <View style={styles.row}>
        {leading}
        <Input
          multiline
          scrollEnabled
          label={label}
          placeholder={label}
          value={text}
          isInvalid={isTooLong}
          onChangeText={(newText) => isSending || onChange(newText)}
          style={[styles.input, isLong && styles.longInput]}
        />
        {isSending ? (
          <ActivityIndicator style={styles.spinner} />
        ) : (
          <IconButton
            icon="send"
            color="accentText"
            label={formatMessage('common.send')}
            isDisabled={length === 0 || isTooLong}
            onPress={onSend}
          />
        )}
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 2, marginRight: -8 },
  input: {
    flex: 1,
    height: MIN_TARGET_SIZE + (FONT_SCALE > 1 ? 10 : 0),
    paddingTop: 10,
    fontSize: 16,
    verticalAlign: 'top',
    backgroundColor: colors.strongFill,
  },
  longInput: { height: 104 },
  spinner: { width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE },
}));
