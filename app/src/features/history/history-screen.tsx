import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useToday } from '../../data/clock';
import { useCompletedSessions } from '../../data/sessions';
import { useLocale } from '../../ui/locale';
import { StackScreen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { layout } from '../../ui/theme';
import { VirtualList } from '../../ui/virtual-list';
import { LogSessionButton } from '../calendar/log-session-button';
import { SessionRow } from '../calendar/session-row';
import { useRunAsMember } from '../sign-in/member-action';

export function HistoryScreen(): ReactNode {
  const { formatMessage, formatDate } = useLocale();
  const runAsMember = useRunAsMember();
  const sessions = useCompletedSessions();
  const today = useToday();
  return (
    <StackScreen title={formatMessage('history.title')} footer={<LogSessionButton date={today} />}>
      <VirtualList
        data={sessions}
        keyExtractor={({ id }) => id}
        contentContainerStyle={layout.list}
        ListEmptyComponent={
          <EmptyState
            icon="history"
            title={formatMessage('history.empty')}
            action={{
              label: formatMessage('import.title'),
              onPress: () => runAsMember(() => router.navigate('/import')),
            }}
          />
        }
        renderItem={({ item: session, index }) => (
          <SessionRow
            session={session}
            caption={formatDate(session.localDate, { day: 'numeric', month: 'short', year: 'numeric' })}
            position={{ isFirst: index === 0, isLast: index === sessions.length - 1 }}
          />
        )}
      />
    </StackScreen>
  );
}
