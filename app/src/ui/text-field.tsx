import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { scaleFont } from './font-scale';
import { Text } from './text';
import { createThemedStyles, MIN_TARGET_SIZE, RADIUS, useColors } from './theme';

interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  isInvalid?: boolean;
  maxFontSizeMultiplier?: number;
}

/** An input whose label only a screen reader announces. */
export function Input({
  label,
  isInvalid,
  maxFontSizeMultiplier = 1.5,
  style,
  onBlur,
  ...props
}: InputProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.mutedText}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      // iOS scrolls a page to its focused multiline input only if the input does not scroll itself.
      scrollEnabled={!props.multiline}
      {...props}
      onFocus={() => setIsFocused(true)}
      onBlur={(event) => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      style={scaleFont(
        [styles.input, style, isFocused && styles.focused, isInvalid && styles.invalid],
        maxFontSizeMultiplier,
      )}
    />
  );
}

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  return (
    message !== undefined && (
      <Text role="alert" variant="caption" color="accentText">
        {message}
      </Text>
    )
  );
}

export interface TextFieldProps extends Omit<InputProps, 'isInvalid'> {
  error: string | undefined;
  /** An icon button inside the end of the input. */
  trailing?: ReactNode;
}

export function TextField({ label, error, trailing, style, ...props }: TextFieldProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="label" color="mutedText" numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
      <View style={styles.inputRow}>
        <Input
          label={label}
          isInvalid={error !== undefined}
          style={[trailing !== undefined && styles.withTrailing, style]}
          {...props}
        />
        {trailing !== undefined && <View style={styles.trailing}>{trailing}</View>}
      </View>
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: 4 },
  inputRow: { justifyContent: 'center' },
  withTrailing: { paddingRight: MIN_TARGET_SIZE },
  trailing: { position: 'absolute', right: 0 },
  input: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: 0,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADIUS.control,
    borderWidth: 2,
    borderColor: 'transparent',
    // The border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
    backgroundColor: colors.fill,
    color: colors.text,
    fontSize: 17,
  },
  focused: { borderColor: colors.text },
  invalid: { borderColor: colors.accentText },
}));
