import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles, GUTTER, RADIUS } from './theme';

interface CardProps {
  children: ReactNode;
  /** A panel is the dark card that holds the most urgent item of a screen. */
  variant?: 'plain' | 'panel';
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, variant = 'plain', style }: CardProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles[variant], styles.padded, style]}>{children}</View>;
}

export function Separator(): ReactNode {
  return <View style={useStyles().separator} />;
}

/** A card of rows with separators between them. */
export function ListCard({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.plain}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Separator />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  plain: { backgroundColor: colors.card, borderRadius: RADIUS.card },
  panel: { backgroundColor: colors.panel, borderRadius: RADIUS.card },
  padded: { padding: GUTTER, gap: 12 },
  separator: { height: StyleSheet.hairlineWidth, backgroundColor: colors.border },
}));
