import type { StyleProp, TextStyle } from 'react-native';

/** A phone applies the member's text size by itself. */
export function scaleFont(style: StyleProp<TextStyle>, _maxMultiplier: number): StyleProp<TextStyle> {
  return style;
}
