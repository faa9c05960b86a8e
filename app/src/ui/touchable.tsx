import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

interface TouchableProps extends PressableProps {
  style?: StyleProp<ViewStyle>;
}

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

const styles = StyleSheet.create({ pressed: { opacity: 0.6 }, disabled: { opacity: 0.35 } });
