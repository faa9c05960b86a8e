import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { scaleFont } from './font-scale';
import { createThemedStyles, type ColorName } from './theme';

const variants = StyleSheet.create({
  timer: { fontSize: 44, lineHeight: 50, fontWeight: '700', fontVariant: ['tabular-nums'] },
  largeTitle: { fontSize: 32, lineHeight: 40, fontWeight: '700', letterSpacing: -0.6 },
  title: { fontSize: 25, lineHeight: 31, fontWeight: '700', letterSpacing: -0.4 },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '700', letterSpacing: -0.2 },
  strong: { fontSize: 16, lineHeight: 21, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 23 },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  caption: { fontSize: 14, lineHeight: 19 },
  tag: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  overline: { fontSize: 12, lineHeight: 16, letterSpacing: 0.3, textTransform: 'uppercase' },
});

// In a browser, a registered style is a class, and an inline one is compiled at every render.
const useColorStyles = createThemedStyles((colors) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);

interface TextProps extends NativeTextProps {
  variant?: keyof typeof variants;
  color?: ColorName;
  maxFontSizeMultiplier?: number;
}

export function Text({
  variant = 'body',
  color = 'text',
  maxFontSizeMultiplier = 2,
  style,
  ...props
}: TextProps): ReactNode {
  const colorStyles = useColorStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      {...props}
      style={scaleFont([variants[variant], colorStyles[color], style], maxFontSizeMultiplier)}
    />
  );
}
