import {
  countCompletedItems,
  countSets,
  getDurationMinutes,
  hasDuration,
  type Session,
} from '@workout/core/model/session';
import { toWorkoutItems } from '@workout/core/model/session-to-workout';
import { countStreakDays } from '@workout/core/model/streak';
import { sumVolume } from '@workout/core/model/training-volume';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useCatalog } from '../../data/catalog';
import { deleteSessions, useCompletedSessions } from '../../data/sessions';
import { useWeightUnit } from '../../data/settings';
import { saveWorkout, useWorkout } from '../../data/workouts';
import { useHasPainted } from '../../ui/after-paint';
import { Button, IconButton } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { showConfirmation } from '../../ui/dialog';
import { capitalize, useLocale } from '../../ui/locale';
import { goBack } from '../../ui/navigation';
import { ScrollPage, StackScreen } from '../../ui/screen';
import { describeSets } from '../../ui/set-format';
import { StatCards } from '../../ui/stat-cards';
import { NotFoundScreen } from '../../ui/states';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast';
import { ExerciseRow } from '../exercises/exercise-row';
import { NewRecords } from '../progress/new-records';
import { SessionSharing } from '../sharing/session-sharing';
import { useRunAsMember } from '../sign-in/member-action';
import { describeSuperset } from '../workouts/workout-facts';

function openCalendar(): void {
  router.dismissTo('/calendar');
}

function DeleteSessionButton({ sessionId, onDeleted }: { sessionId: string; onDeleted: () => void }): ReactNode {
  const { formatMessage } = useLocale();
  const runAsMember = useRunAsMember();
  const action = {
    label: formatMessage('common.delete'),
    onPress: () => runAsMember((account) => deleteSessions(account, [sessionId]).then(onDeleted)),
  };
  return (
    <IconButton
      icon="delete"
      label={formatMessage('common.delete')}
      onPress={() => showConfirmation({ title: formatMessage('summary.confirmDelete'), action })}
    />
  );
}

/** Lets a free or imported session be repeated. */
function SaveAsWorkoutButton({ session }: { session: Session }): ReactNode {
  const { formatMessage } = useLocale();
  const runAsMember = useRunAsMember();
  const items = toWorkoutItems(session);
  if (useWorkout(session.workoutId) || items.length === 0) return null;

  function saveAsWorkout(): void {
    runAsMember(async (account) => {
      router.push(`/workout/${await saveWorkout(account, { title: session.workoutTitle, items })}`);
      showToast(formatMessage('workout.copied'));
    });
  }
  return (
    <Button variant="secondary" icon="copy" label={formatMessage('summary.saveAsWorkout')} onPress={saveAsWorkout} />
  );
}

export function SummaryScreen(): ReactNode {
  const locale = useLocale();
  const { formatMessage, formatDate } = locale;
  const params = useLocalSearchParams<{ id: string; isNew?: 'true' }>();
  const sessions = useCompletedSessions();
  const unit = useWeightUnit();
  const { exercisesById } = useCatalog();
  const session = sessions.find(({ id }) => id === params.id);
  // Deferred, so that the figures paint first.
  const hasPainted = useHasPainted();
  if (!session) return <NotFoundScreen />;
  const items = hasPainted ? session.items : [];
  const streakDays = countStreakDays(sessions, session.localDate);
  const volume = sumVolume([session], exercisesById, unit);

  return (
    <StackScreen
      title={formatMessage('summary.title')}
      headerAction={
        <>
          <IconButton
            icon="edit"
            label={formatMessage('common.edit')}
            onPress={() => router.navigate({ pathname: '/session-editor', params: { id: session.id } })}
          />
          <DeleteSessionButton sessionId={session.id} onDeleted={params.isNew ? openCalendar : goBack} />
        </>
      }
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
            {capitalize(
              formatDate(session.localDate, { weekday: 'long', year: 'numeric', month: 'long', day: 'numeric' }),
            )}
          </Text>
        </View>
        {Boolean(session.notes) && <Text>{session.notes}</Text>}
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
            {
              label: formatMessage('summary.sets', { count: countSets(session) }),
              value: String(countSets(session)),
              note:
                volume > 0
                  ? formatMessage('summary.volume', {
                      volume: `${locale.formatGroupedNumber(volume)} ${formatMessage(`unit.${unit}`)}`,
                    })
                  : undefined,
            },
            {
              label: formatMessage('summary.streak'),
              icon: 'streak',
              value: formatMessage('unit.days', { count: streakDays }),
            },
          ]}
        />
        <SessionSharing session={session} streakDays={streakDays} isNew={params.isNew !== undefined} />
        {hasPainted && <NewRecords session={session} />}
        <ListCard>
          {items.map((item, index) => (
            <ExerciseRow
              key={index}
              exerciseId={item.exerciseId}
              subtitle={[
                describeSuperset(item, items, locale),
                describeSets(item.sets, locale) || formatMessage('summary.skipped'),
                item.notes,
              ]
                .filter(Boolean)
                .join('\n')}
              onPress={() =>
                router.push(
                  item.sets.length > 0 ? `/exercise-history/${item.exerciseId}` : `/exercise/${item.exerciseId}`,
                )
              }
            />
          ))}
        </ListCard>
        <SaveAsWorkoutButton session={session} />
      </ScrollPage>
    </StackScreen>
  );
}
