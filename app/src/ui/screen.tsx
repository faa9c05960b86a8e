import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { useLocale } from './locale';
import { goBack } from './navigation';
import { Text } from './text';
import { createThemedStyles, GUTTER, layout, MAX_COLUMN_WIDTH, MIN_TARGET_SIZE } from './theme';

interface TabScreenProps {
  title: string;
  headerAction?: ReactNode;
  children: ReactNode;
}

/** The root of a tab. The tab bar covers the bottom inset. */
export function TabScreen({ title, headerAction, children }: TabScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.background, { paddingTop: insets.top }]}>
      <View style={styles.column}>
        <View style={styles.tabHeader}>
          <Text role="heading" variant="largeTitle" maxFontSizeMultiplier={1} style={layout.fill}>
            {title}
          </Text>
          {headerAction}
        </View>
        {children}
      </View>
    </View>
  );
}

interface StackScreenProps {
  children: ReactNode;
  /** A string is shown as the heading. */
  title?: ReactNode;
  /** Replaces the back button with a close button. */
  onClose?: () => void;
  headerAction?: ReactNode;
  /** Stays under the thumb, and above the keyboard. */
  footer?: ReactNode;
  surface?: 'background' | 'card';
}

export function StackScreen({
  children,
  title,
  onClose,
  headerAction,
  footer,
  surface = 'background',
}: StackScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { formatMessage } = useLocale();
  return (
    // Android draws edge to edge, so it does not resize the window for the keyboard either.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles[surface]}>
      <View style={[styles.column, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <View style={styles.header}>
          {onClose ? (
            <IconButton icon="close" label={formatMessage('common.close')} onPress={onClose} />
          ) : (
            <IconButton icon="back" label={formatMessage('common.back')} onPress={goBack} />
          )}
          <View style={layout.fill}>
            {typeof title === 'string' ? (
              <Text
                role="heading"
                variant="strong"
                numberOfLines={2}
                maxFontSizeMultiplier={1.2}
                style={layout.centeredText}
              >
                {title}
              </Text>
            ) : (
              title
            )}
          </View>
          <View style={styles.headerAction}>{headerAction}</View>
        </View>
        <View style={layout.fill}>{children}</View>
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

export function ScrollPage({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={layout.page}>
      {children}
    </ScrollView>
  );
}

export function SectionHeader({ title, action }: { title: string; action?: ReactNode }): ReactNode {
  return (
    <View style={useStyles().sectionHeader}>
      <Text role="heading" variant="heading" style={layout.shrink}>
        {title}
      </Text>
      {action}
    </View>
  );
}

/** A full screen above the current route. It is open while it is mounted. */
export function ModalScreen(props: StackScreenProps & { title: string; onClose: () => void }): ReactNode {
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="slide"
      aria-label={props.title}
      onRequestClose={props.onClose}
    >
      <StackScreen {...props} />
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  background: { flex: 1, backgroundColor: colors.background },
  card: { flex: 1, backgroundColor: colors.card },
  column: { flex: 1, width: '100%', maxWidth: MAX_COLUMN_WIDTH, alignSelf: 'center' },
  tabHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 68,
    paddingLeft: GUTTER,
    paddingRight: 6,
    paddingTop: 12,
  },
  header: { flexDirection: 'row', alignItems: 'center', minHeight: 56, paddingHorizontal: 6 },
  headerAction: { flexDirection: 'row', minWidth: MIN_TARGET_SIZE },
  footer: { paddingHorizontal: GUTTER, paddingTop: 8, paddingBottom: GUTTER, gap: 10 },
  sectionHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
    minHeight: MIN_TARGET_SIZE,
    marginBottom: -6,
  },
}));
