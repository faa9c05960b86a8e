import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { GUTTER, layout } from './theme';
import { Touchable } from './touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Shown before the chevron or the check mark. */
  trailing?: ReactNode;
  /** Makes the row an option, with a check mark in place of the chevron. */
  selection?: { role: 'radio' | 'checkbox'; isSelected: boolean };
  isDisabled?: boolean;
  onPress: () => void;
}

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  selection,
  isDisabled,
  onPress,
}: ListRowProps): ReactNode {
  return (
    <Touchable
      role={selection?.role}
      aria-checked={selection?.isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.row, leading !== undefined && styles.withLeading]}
    >
      {leading}
      <View style={layout.fill}>
        <Text variant="strong">{title}</Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="mutedText">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
      {!selection && <Icon name="forward" color="mutedText" size={18} />}
      {selection?.isSelected && <Icon name="check" color="accentText" />}
      {selection?.role === 'checkbox' && !selection.isSelected && <Icon name="add" color="mutedText" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 52,
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
  },
  withLeading: { paddingLeft: 10 },
});
