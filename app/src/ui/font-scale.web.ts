import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';

const DEFAULT_FONT_SIZE = 16;
export const FONT_SCALE = parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_SIZE;

/** Applies the browser's font size setting, which react-native-web ignores. */
export function scaleFont(style: StyleProp<TextStyle>, maxMultiplier: number): StyleProp<TextStyle> {
  if (FONT_SCALE <= 1) return style;
  const multiplier = Math.min(FONT_SCALE, maxMultiplier);
  const { fontSize = DEFAULT_FONT_SIZE, lineHeight } = StyleSheet.flatten(style);
  return [style, { fontSize: fontSize * multiplier, lineHeight: lineHeight && lineHeight * multiplier }];
}
