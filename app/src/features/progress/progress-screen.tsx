import type { LocalDate } from '@workout/core/model/local-date';
import type { Session } from '@workout/core/model/session';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useBodyWeights } from '../../data/body-weights';
import { useCompletedSessions } from '../../data/sessions';
import { useHasPainted } from '../../ui/after-paint';
import { ListCard } from '../../ui/card';
import { getRowPosition, ListRow } from '../../ui/list-row';
import { useLocale } from '../../ui/locale';
import { usePrefetch } from '../../ui/navigation';
import { SectionHeader, StackScreen } from '../../ui/screen';
import { formatWeight } from '../../ui/set-format';
import { EmptyState } from '../../ui/states';
import { Text } from '../../ui/text';
import { layout } from '../../ui/theme';
import { VirtualList } from '../../ui/virtual-list';
import { ExerciseRow } from '../exercises/exercise-row';
import { WeeklyProgress } from './weekly-progress';

/** Returns each exercise id with the date on which it was last done, newest first. */
function listLastDates(sessions: readonly Session[]): [string, LocalDate][] {
  const datesById = new Map<string, LocalDate>();
  for (const { items, localDate } of sessions) {
    for (const { exerciseId, sets } of items)
      if (sets.length > 0 && !datesById.has(exerciseId)) datesById.set(exerciseId, localDate);
  }
  return [...datesById];
}

function LatestBodyWeight(): ReactNode {
  const locale = useLocale();
  const [entry] = useBodyWeights();
  return entry && <Text color="mutedText">{formatWeight(entry.weight, locale)}</Text>;
}

export function ProgressScreen(): ReactNode {
  const { formatMessage, formatDate } = useLocale();
  const sessions = useCompletedSessions();
  usePrefetch('/body-weight');
  // Deferred, so that the chart paints first.
  const hasPainted = useHasPainted();
  const rows = hasPainted ? listLastDates(sessions) : [];
  return (
    <StackScreen title={formatMessage('progress.title')}>
      <VirtualList
        data={rows}
        contentContainerStyle={layout.list}
        ListHeaderComponent={
          <View style={layout.listHeader}>
            <WeeklyProgress />
            <ListCard>
              <ListRow
                title={formatMessage('bodyWeight.title')}
                trailing={hasPainted && <LatestBodyWeight />}
                onPress={() => router.navigate('/body-weight')}
              />
            </ListCard>
            <SectionHeader title={formatMessage('progress.records')} />
            {sessions.length === 0 && <EmptyState icon="chart" title={formatMessage('record.empty')} />}
          </View>
        }
        renderItem={({ item: [exerciseId, lastDate], index }) => (
          <ExerciseRow
            position={getRowPosition(index, rows)}
            exerciseId={exerciseId}
            subtitle={formatDate(lastDate, { dateStyle: 'long' })}
            onPress={() => router.navigate(`/exercise-history/${exerciseId}`)}
          />
        )}
      />
    </StackScreen>
  );
}
