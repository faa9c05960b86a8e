import { useQueryClient } from '@tanstack/react-query';
import type { Activity } from '@workout/core/model/activity';
import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { refetchRoutes, useCallApi, usePagedQuery } from '../../data/server-queries';
import { Icon } from '../../ui/icon';
import { ListRow, type ListRowProps } from '../../ui/list-row';
import { useLocale } from '../../ui/locale';
import { PagedList } from '../../ui/query-states';
import { StackScreen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { createThemedStyles } from '../../ui/theme';
import { Avatar } from '../images/avatar';

function getTargetPath({ kind, actor, photoId }: Activity): string {
  if (photoId) return `/photo/${photoId}`;
  if (actor) return `/member/${actor.id}`;
  return kind === 'cheer' ? '/calendar' : '/support';
}

function ActivityRow({ activity, position }: { activity: Activity } & Pick<ListRowProps, 'position'>): ReactNode {
  const styles = useStyles();
  const { formatMessage, formatTimestamp } = useLocale();
  const { kind, actor, reason } = activity;
  return (
    <ListRow
      position={position}
      title={formatMessage(`activity.${kind}`, {
        name: actor?.displayName ?? '',
        reason: reason ? formatMessage(`report.reason.${reason}`) : '',
      })}
      subtitle={`${activity.text}\n${formatTimestamp(activity.createdAt)}`.trim()}
      leading={
        actor ? (
          <Avatar member={actor} />
        ) : (
          <View style={styles.icon}>
            <Icon name={kind === 'cheer' ? 'cheer' : 'info'} color="accentText" />
          </View>
        )
      }
      trailing={
        activity.isUnread && <View role="img" aria-label={formatMessage('activity.new')} style={styles.unreadDot} />
      }
      onPress={() => router.navigate(getTargetPath(activity))}
    />
  );
}

export function ActivityScreen(): ReactNode {
  const { formatMessage } = useLocale();
  const queryClient = useQueryClient();
  const callApi = useCallApi();
  const query = usePagedQuery('listActivity', {});
  const until = query.data?.pages[0]?.items[0]?.createdAt;
  const lastActivity = query.data?.pages.at(-1)?.items.at(-1);

  useEffect(() => {
    // After a failure the badge stays, and the next visit tries again.
    if (until)
      callApi('markActivityRead', { until }).then(
        () => refetchRoutes(queryClient, 'getUnread'),
        () => undefined,
      );
  }, [callApi, queryClient, until]);

  return (
    <StackScreen title={formatMessage('activity.title')}>
      <PagedList
        query={query}
        emptyState={<EmptyState icon="activity" title={formatMessage('activity.empty')} />}
        renderItem={({ item, index }) => (
          <ActivityRow position={{ isFirst: index === 0, isLast: item === lastActivity }} activity={item} />
        )}
      />
    </StackScreen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  unreadDot: { width: 10, height: 10, borderRadius: 5, backgroundColor: colors.accent },
  icon: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 20,
    backgroundColor: colors.accentFill,
  },
}));
