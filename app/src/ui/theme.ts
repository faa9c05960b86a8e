import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

const LIGHT_COLORS = {
  background: '#F4F5F7',
  card: '#FFFFFF',
  /** A control or tag on a card. */
  fill: '#F1F2F5',
  /** A control on the background. */
  strongFill: '#E7E9ED',
  /** The selected segment of a control. */
  raised: '#FFFFFF',
  border: '#E3E5E9',
  text: '#15171A',
  mutedText: '#636973',
  accent: '#D92D20',
  /** The accent as text: darker, for a contrast of 4.5 on the background. */
  accentText: '#C9271B',
  accentFill: '#FDECEA',
  success: '#15803D',
  successFill: '#E6F5EB',
  /** The panel of today's workout and of the timer, which is dark in both schemes. */
  panel: '#15171A',
  panelFill: '#2E3238',
  onPanelMuted: '#B4B9C2',
  /** Text on the accent, the success colour and the panel. */
  onStrong: '#FFFFFF',
  /** Videos and thumbnails are rendered on white. */
  media: '#FFFFFF',
  mediaOverlay: '#F1F2F5',
  onMedia: '#15171A',
  backdrop: 'rgba(0, 0, 0, 0.45)',
};
type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: '#0C0D0F',
  card: '#1A1C20',
  fill: '#292C32',
  strongFill: '#2A2D33',
  raised: '#41464F',
  border: '#30343A',
  text: '#F4F5F7',
  mutedText: '#A3A9B3',
  accentText: '#FF7A6E',
  accentFill: '#40201D',
  successFill: '#14301F',
  panel: '#292C32',
  panelFill: '#41464F',
  backdrop: 'rgba(0, 0, 0, 0.65)',
};

const COLORS_BY_SCHEME = { light: LIGHT_COLORS, dark: DARK_COLORS };

export const RADIUS = { card: 16, control: 12, tag: 8 };
export const GUTTER = 16;
export const MIN_TARGET_SIZE = 44;
export const MAX_COLUMN_WIDTH = 600;
export const LARGE_FONT_SCALE = 1.25;

export const ColorSchemeContext = createContext<keyof typeof COLORS_BY_SCHEME>('light');

export function useColors(): Colors {
  return COLORS_BY_SCHEME[use(ColorSchemeContext)];
}

/** Builds a style sheet for each scheme once, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(defineStyles(LIGHT_COLORS)),
    dark: StyleSheet.create(defineStyles(DARK_COLORS)),
  };
  return function useStyles() {
    return stylesByScheme[use(ColorSchemeContext)];
  };
}

export const layout = StyleSheet.create({
  // Without minWidth, a browser lets a long word widen its row.
  fill: { flex: 1, minWidth: 0 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  stack: { gap: 12 },
  page: { padding: GUTTER, paddingTop: 4, gap: 12 },
  list: { paddingHorizontal: GUTTER, paddingBottom: GUTTER },
  listHeader: { gap: 12, marginBottom: 12 },
  textArea: { height: 96, verticalAlign: 'top' },
  centeredText: { textAlign: 'center' },
});

export function createTileStyle(size: number): {
  width: number;
  height: number;
  borderRadius: number;
  backgroundColor: string;
} {
  return { width: size, height: size, borderRadius: RADIUS.control, backgroundColor: LIGHT_COLORS.media };
}
