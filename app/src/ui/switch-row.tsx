import type { ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, Switch, View } from 'react-native';
import { Text } from './text';
import { layout, MIN_TARGET_SIZE, useColors } from './theme';

interface SwitchRowProps {
  label: string;
  hint?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ label, hint, isOn, onChange }: SwitchRowProps): ReactNode {
  const colors = useColors();
  const browserProps = Platform.select({ web: { activeThumbColor: colors.onStrong, style: styles.browserSwitch } });
  return (
    <View style={[layout.row, styles.row]}>
      <Pressable accessible={false} tabIndex={-1} onPress={() => onChange(!isOn)} style={layout.fill}>
        <Text aria-hidden variant="strong">
          {label}
        </Text>
        {hint !== undefined && (
          <Text variant="caption" color="mutedText">
            {hint}
          </Text>
        )}
      </Pressable>
      <Switch
        {...browserProps}
        aria-label={label}
        value={isOn}
        onValueChange={onChange}
        thumbColor={colors.onStrong}
        trackColor={{ true: colors.accent, false: colors.mutedText }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { minHeight: MIN_TARGET_SIZE, gap: 12 }, browserSwitch: { height: 26 } });
