import { countCompletedItems, countSets, getDurationMinutes, hasDuration } from '@workout/core/model/session';
import { countStreakDays } from '@workout/core/model/streak';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { deleteSessions, useCompletedSessions } from '../../data/sessions';
import { Button, IconButton } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { showDialog } from '../../ui/dialog';
import { useLocale } from '../../ui/locale';
import { ScrollPage, StackScreen } from '../../ui/screen';
import { StatCards } from '../../ui/stat-cards';
import { NotFoundScreen } from '../../ui/states';
import { Text } from '../../ui/text';
import { ExerciseRow } from '../exercises/exercise-row';
import { NewRecords } from '../progress/new-records';
import { SessionSharing } from '../sharing/session-sharing';
import { useRunAsMember } from '../sign-in/member-action';
import { formatSet } from '../../ui/set-format';

function openCalendar(): void {
  router.dismissTo('/calendar');
}

function DeleteSessionButton({ sessionId }: { sessionId: string }): ReactNode {
  const { formatMessage } = useLocale();
  const runAsMember = useRunAsMember();
  const actions = [
    {
      label: formatMessage('common.delete'),
      onPress: () => runAsMember((account) => deleteSessions(account, [sessionId]).then(openCalendar)),
    },
    { label: formatMessage('common.cancel') },
  ];
  return (
    <IconButton
      icon="delete"
      label={formatMessage('common.delete')}
      onPress={() => showDialog({ title: formatMessage('summary.confirmDelete'), actions })}
    />
  );
}

export function SummaryScreen(): ReactNode {
  const locale = useLocale();
  const { formatMessage, formatDate } = locale;
  const params = useLocalSearchParams<{ id: string; isNew?: 'true' }>();
  const sessions = useCompletedSessions();
  const session = sessions.find(({ id }) => id === params.id);
  if (!session) return <NotFoundScreen />;
  const streakDays = countStreakDays(sessions, session.localDate);

  return (
    <StackScreen
      title={formatMessage('summary.title')}
      headerAction={<DeleteSessionButton sessionId={session.id} />}
      onClose={params.isNew && openCalendar}
      footer={params.isNew && <Button label={formatMessage('common.done')} onPress={openCalendar} />}
    >
      <ScrollPage>
        <View>
          {params.isNew && (
            <Text variant="strong" color="accentText">
              {formatMessage('summary.praise')}
            </Text>
          )}
          <Text role="heading" variant="largeTitle">
            {session.workoutTitle}
          </Text>
          <Text color="mutedText">
            {formatDate(session.localDate, { weekday: 'long', year: 'numeric', month: 'long', day: 'numeric' })}
          </Text>
        </View>
        <StatCards
          stats={[
            {
              label: formatMessage('summary.duration'),
              value: hasDuration(session)
                ? formatMessage('unit.minutes', { minutes: getDurationMinutes(session) })
                : '–',
            },
            {
              label: formatMessage('summary.exercisesDone'),
              value: formatMessage('common.fraction', {
                number: countCompletedItems(session),
                count: session.items.length,
              }),
            },
            { label: formatMessage('summary.sets'), value: String(countSets(session)) },
            {
              label: formatMessage('summary.streak'),
              icon: 'streak',
              value: formatMessage('unit.days', { count: streakDays }),
            },
          ]}
        />
        <NewRecords session={session} />
        {hasDuration(session) && (
          <SessionSharing session={session} streakDays={streakDays} isNew={params.isNew !== undefined} />
        )}
        <ListCard>
          {session.items.map((item, index) => (
            <ExerciseRow
              key={index}
              exerciseId={item.exerciseId}
              subtitle={
                item.sets.length === 0
                  ? formatMessage('summary.skipped')
                  : item.sets.map((set) => formatSet(set, locale)).join('\n')
              }
            />
          ))}
        </ListCard>
      </ScrollPage>
    </StackScreen>
  );
}
