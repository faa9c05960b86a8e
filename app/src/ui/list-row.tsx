import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FONT_SCALE } from './font-scale';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { createThemedStyles, GUTTER, LARGE_FONT_SCALE, layout, RADIUS } from './theme';
import { Touchable } from './touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Shown before the chevron or the check mark. */
  trailing?: ReactNode;
  /** Replaces the chevron. */
  actionIcon?: IconName;
  /** Makes the row an option, with a check mark in place of the chevron. */
  selection?: { role: 'radio' | 'checkbox'; isSelected: boolean };
  isDisabled?: boolean;
  /** Draws the row as part of a card, in a virtualized list. */
  position?: { isFirst: boolean; isLast: boolean };
  onPress: () => void;
}

export function getRowPosition(index: number, rows: readonly unknown[]): ListRowProps['position'] {
  return { isFirst: index === 0, isLast: index === rows.length - 1 };
}

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  actionIcon = 'forward',
  selection,
  isDisabled,
  position,
  onPress,
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const cardStyle = position && [
    position.isFirst ? styles.firstRow : styles.laterRow,
    position.isLast && styles.lastRow,
  ];
  const isCrowded = FONT_SCALE > LARGE_FONT_SCALE && leading !== undefined && actionIcon === 'forward';
  return (
    <Touchable
      role={selection?.role}
      aria-checked={selection?.isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.row, leading !== undefined && styles.withLeading, cardStyle]}
    >
      {leading}
      <Text variant="strong" style={layout.fill}>
        {title}
        {subtitle !== undefined && (
          <Text variant="caption" color="mutedText" style={styles.subtitle}>{`\n${subtitle}`}</Text>
        )}
      </Text>
      {trailing}
      {!selection && !isCrowded && <Icon name={actionIcon} color="mutedText" size={18} />}
      {selection?.isSelected && <Icon name="check" color="accentText" />}
      {selection?.role === 'checkbox' && !selection.isSelected && <Icon name="add" color="mutedText" />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 52,
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
  },
  subtitle: { fontWeight: '400' },
  withLeading: { paddingLeft: 10, paddingRight: 10, gap: 9 },
  firstRow: { backgroundColor: colors.card, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  laterRow: { backgroundColor: colors.card, borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.border },
  lastRow: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
}));
