import { useState, type ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { createThemedStyles, MIN_TARGET_SIZE, RADIUS, useColors, type ColorName } from './theme';
import { Touchable } from './touchable';

const CONTENT_COLORS = { primary: 'onStrong', secondary: 'text', field: 'text', link: 'accentText' } as const;
type ButtonVariant = keyof typeof CONTENT_COLORS;

const DOUBLE_TAP_MS = 400;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  maxFontSizeMultiplier?: number;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy,
  isDisabled,
  maxFontSizeMultiplier,
  style,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const color = CONTENT_COLORS[variant];
  const [isLocked, setIsLocked] = useState(false);

  // The second half of a double tap would otherwise log a second set, or save a second plan.
  function handlePress(): void {
    setIsLocked(true);
    setTimeout(() => setIsLocked(false), DOUBLE_TAP_MS);
    onPress();
  }

  return (
    <Touchable
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={handlePress}
      style={[styles.button, styles[variant], isLocked && styles.locked, style]}
    >
      {isBusy ? <ActivityIndicator color={colors[color]} /> : icon && <Icon name={icon} color={color} size={19} />}
      <Text variant="strong" color={color} maxFontSizeMultiplier={maxFontSizeMultiplier} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  color?: ColorName;
  size?: number;
  style?: StyleProp<ViewStyle>;
  isDisabled?: boolean;
}

export function IconButton({ label, icon, onPress, color, size, isDisabled, style }: IconButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={onPress} style={[useStyles().iconButton, style]}>
      <Icon name={icon} color={color} size={size} />
    </Touchable>
  );
}

const FILLED_BUTTON = { minHeight: 52, paddingHorizontal: 16, paddingVertical: 8, borderRadius: RADIUS.control + 2 };

const useStyles = createThemedStyles((colors) => ({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  primary: { ...FILLED_BUTTON, backgroundColor: colors.accent },
  secondary: { ...FILLED_BUTTON, backgroundColor: colors.strongFill },
  field: { ...FILLED_BUTTON, minHeight: MIN_TARGET_SIZE, borderRadius: RADIUS.control, backgroundColor: colors.fill },
  link: { minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE },
  locked: { pointerEvents: 'none' },
  label: { flexShrink: 1, textAlign: 'center' },
  iconButton: { width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
}));
