import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { RADIUS, useColors } from './theme';

export function Tag({ label, isAccented }: { label: string; isAccented?: boolean }): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.tag, { backgroundColor: isAccented ? colors.accentFill : colors.fill }]}>
      <Text variant="tag" color={isAccented ? 'accentText' : 'mutedText'}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ tag: { paddingHorizontal: 10, paddingVertical: 5, borderRadius: RADIUS.tag } });
