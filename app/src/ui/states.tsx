import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from './button';
import { Icon, type IconName } from './icon';
import { useLocale } from './locale';
import { goBack } from './navigation';
import { StackScreen } from './screen';
import { Text } from './text';
import { layout, useColors } from './theme';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.state}>
      <Icon name={icon} color="mutedText" size={30} />
      <Text variant="strong" style={layout.centeredText}>
        {title}
      </Text>
      {message !== undefined && (
        <Text variant="caption" color="mutedText" style={layout.centeredText}>
          {message}
        </Text>
      )}
      {action && <Button variant="secondary" style={styles.action} {...action} />}
    </View>
  );
}

export function LoadingState(): ReactNode {
  const { formatMessage } = useLocale();
  return (
    <ActivityIndicator
      aria-label={formatMessage('common.loading')}
      color={useColors().mutedText}
      style={styles.state}
    />
  );
}

export function NotFoundScreen(): ReactNode {
  const { formatMessage } = useLocale();
  return (
    <StackScreen>
      <EmptyState
        icon="search"
        title={formatMessage('notFound.title')}
        message={formatMessage('notFound.message')}
        action={{ label: formatMessage('notFound.goBack'), onPress: goBack }}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', gap: 6, paddingHorizontal: 24, paddingVertical: 24 },
  action: { marginTop: 8, minWidth: 120 },
});
