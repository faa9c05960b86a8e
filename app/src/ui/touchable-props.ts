import type { ViewProps } from 'react-native';

export interface TouchableProps extends Pick<
  ViewProps,
  'children' | 'style' | 'role' | 'aria-label' | 'aria-checked' | 'aria-selected' | 'aria-busy'
> {
  disabled?: boolean;
  onPress: () => void;
}

export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.35;
