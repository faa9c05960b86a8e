import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAccount } from '../../data/app-data';
import { useUnread } from '../../data/unread';
import { Badge } from '../../ui/badge';
import { Icon } from '../../ui/icon';
import { useLocale } from '../../ui/locale';
import { Text } from '../../ui/text';
import { createThemedStyles, MAX_COLUMN_WIDTH } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { SessionBanner } from '../player/session-banner';
import { SyncProblemBadge } from '../profile/sync-status';
import { ReleaseBanner } from './release-banner';

const TABS = [
  { routeName: 'index', section: 'exercises' },
  { routeName: 'workouts', section: 'workouts' },
  { routeName: 'calendar', section: 'calendar' },
  { routeName: 'community', section: 'community' },
  { routeName: 'profile', section: 'profile' },
] as const;

interface TabBarProps {
  selectedRouteName: string | undefined;
  navigation: { navigate: (routeName: string) => void };
}

export function TabBar({ selectedRouteName, navigation }: TabBarProps): ReactNode {
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const { formatMessage } = useLocale();
  const account = useAccount();
  const { activityCount, hasSupportReply } = useUnread();
  return (
    <View style={styles.container}>
      <View style={styles.column}>
        <ReleaseBanner />
        <SessionBanner />
      </View>
      <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
        <View role="tablist" style={[styles.column, styles.tabs]}>
          {TABS.map(({ routeName, section }) => {
            const isSelected = selectedRouteName === routeName;
            const color = isSelected ? 'accentText' : 'mutedText';
            return (
              <Touchable
                key={routeName}
                role="tab"
                aria-selected={isSelected}
                onPress={() => navigation.navigate(routeName)}
                style={styles.tab}
              >
                <View>
                  <Icon name={section} color={color} size={23} />
                  {section === 'community' && activityCount > 0 && (
                    <Badge label={formatMessage('activity.unread', { count: activityCount })} />
                  )}
                  {section === 'profile' && hasSupportReply && <Badge label={formatMessage('support.newReply')} />}
                  {section === 'profile' && account && <SyncProblemBadge account={account} />}
                </View>
                <Text variant="tag" color={color} numberOfLines={1} maxFontSizeMultiplier={1} style={styles.label}>
                  {formatMessage(`${section}.title`)}
                </Text>
              </Touchable>
            );
          })}
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { backgroundColor: colors.background },
  column: { width: '100%', maxWidth: MAX_COLUMN_WIDTH, alignSelf: 'center' },
  bar: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  tabs: { flexDirection: 'row' },
  // A tab with a long label takes width from the others.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: 1,
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  label: { fontSize: 11, fontWeight: '500', letterSpacing: -0.2 },
}));
