import type { ReactNode } from 'react';
import { useToday } from '../../data/clock';
import { useCompletedSessions } from '../../data/sessions';
import { getRowPosition } from '../../ui/list-row';
import { useLocale } from '../../ui/locale';
import { StackScreen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { layout } from '../../ui/theme';
import { VirtualList } from '../../ui/virtual-list';
import { LogSessionButton } from '../calendar/log-session-button';
import { SessionRow } from '../calendar/session-row';
import { useOpenAsMember } from '../sign-in/member-action';

export function HistoryScreen(): ReactNode {
  const { formatMessage, formatDate } = useLocale();
  const openAsMember = useOpenAsMember();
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
              onPress: () => openAsMember('/import'),
            }}
          />
        }
        renderItem={({ item: session, index }) => (
          <SessionRow
            session={session}
            caption={formatDate(session.localDate, { day: 'numeric', month: 'short', year: 'numeric' })}
            position={getRowPosition(index, sessions)}
          />
        )}
      />
    </StackScreen>
  );
}
