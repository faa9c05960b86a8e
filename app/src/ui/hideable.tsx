import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Keeps hidden children mounted, so that showing them is quick. */
export function Hideable({ isHidden, children }: { isHidden: boolean; children: ReactNode }): ReactNode {
  return <View style={isHidden ? styles.hidden : styles.shown}>{children}</View>;
}

const styles = StyleSheet.create({ shown: { flexGrow: 1 }, hidden: { display: 'none' } });
