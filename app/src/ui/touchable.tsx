import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { DISABLED_OPACITY, PRESSED_OPACITY, type TouchableProps } from './touchable-props';

/** The base of every control: it shows the pressed and disabled states. */
export function Touchable({ style, role = 'button', ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      role={role}
      {...props}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: PRESSED_OPACITY }, disabled: { opacity: DISABLED_OPACITY } });
