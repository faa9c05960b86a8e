import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { useLocale } from './locale';
import { Text } from './text';
import { createThemedStyles, GUTTER, layout, MAX_COLUMN_WIDTH } from './theme';

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A modal panel at the bottom of the screen. It is open while it is mounted. */
export function Sheet({ title, onClose, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { formatMessage } = useLocale();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <View style={styles.backdrop}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View style={styles.sheet}>
          <View style={styles.header}>
            <Text role="heading" variant="heading" style={layout.fill}>
              {title}
            </Text>
            <IconButton icon="close" color="mutedText" label={formatMessage('common.close')} onPress={onClose} />
          </View>
          <ScrollView contentContainerStyle={{ paddingBottom: insets.bottom + 8 }}>{children}</ScrollView>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', backgroundColor: colors.backdrop },
  sheet: {
    width: '100%',
    maxWidth: MAX_COLUMN_WIDTH,
    maxHeight: '85%',
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    backgroundColor: colors.card,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: GUTTER,
    paddingRight: 6,
    paddingTop: 12,
    paddingBottom: 4,
  },
}));
