import { PixelRatio, type StyleProp, type TextStyle } from 'react-native';

export const FONT_SCALE = PixelRatio.getFontScale();

/** A phone applies the member's text size by itself. */
export const scaleFont: (style: StyleProp<TextStyle>, maxMultiplier: number) => StyleProp<TextStyle> = (style) => style;
