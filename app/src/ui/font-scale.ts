import type { StyleProp, TextStyle } from 'react-native';

/** A phone applies the member's text size by itself. */
export const scaleFont: (style: StyleProp<TextStyle>, maxMultiplier: number) => StyleProp<TextStyle> = (style) => style;
