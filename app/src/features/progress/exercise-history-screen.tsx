import type { WeightMode } from '@workout/core/model/exercise';
import { listExerciseSets } from '@workout/core/model/exercise-history';
import { findBestValue, listRecords } from '@workout/core/model/personal-records';
import type { LoggedSet, Session } from '@workout/core/model/session';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useExercise } from '../../data/catalog';
import { useCompletedSessions } from '../../data/sessions';
import { useWeightUnit } from '../../data/settings';
import { ListRow } from '../../ui/list-row';
import { useLocale } from '../../ui/locale';
import { StackScreen } from '../../ui/screen';
import { StatCards } from '../../ui/stat-cards';
import { EmptyState, NotFoundScreen } from '../../ui/states';
import { layout } from '../../ui/theme';
import { VirtualList } from '../../ui/virtual-list';
import { formatClock, formatSet } from '../../ui/set-format';
import { BarChart } from './bar-chart';
import { describeRecord } from './record-format';

const BAR_COUNT = 6;

interface HistoryEntry {
  session: Session;
  sets: LoggedSet[];
}

function Progress({ entries, weightMode }: { entries: HistoryEntry[]; weightMode: WeightMode }): ReactNode {
  const locale = useLocale();
  const unit = useWeightUnit();
  const records = listRecords(
    entries.flatMap(({ sets }) => sets),
    weightMode,
    unit,
  );
  const chartKind = records[0]?.kind;
  if (!chartKind) return null;

  const bars = entries
    .slice(0, BAR_COUNT)
    .reverse()
    .map(({ session, sets }) => {
      const value = findBestValue(sets, chartKind, unit);
      return {
        label: locale.formatDate(session.localDate, { day: 'numeric', month: 'numeric' }),
        value,
        valueText: chartKind === 'durationSec' ? formatClock(value) : locale.formatNumber(value),
      };
    });
  return (
    <View style={styles.progress}>
      <StatCards stats={records.map((record) => describeRecord(record, unit, locale))} />
      {bars.length > 1 && <BarChart title={locale.formatMessage(`record.${chartKind}`)} bars={bars} />}
    </View>
  );
}

export function ExerciseHistoryScreen(): ReactNode {
  const locale = useLocale();
  const { id } = useLocalSearchParams<{ id: string }>();
  const exercise = useExercise(id);
  const entries = useCompletedSessions()
    .map((session) => ({ session, sets: listExerciseSets(session, id) }))
    .filter(({ sets }) => sets.length > 0);
  if (!exercise) return <NotFoundScreen />;

  return (
    <StackScreen title={exercise.names[locale.language]}>
      <VirtualList
        data={entries}
        keyExtractor={({ session }) => session.id}
        contentContainerStyle={layout.list}
        ListHeaderComponent={<Progress entries={entries} weightMode={exercise.weightMode} />}
        ListEmptyComponent={<EmptyState icon="exercises" title={locale.formatMessage('record.empty')} />}
        renderItem={({ item: { session, sets }, index }) => (
          <ListRow
            position={{ isFirst: index === 0, isLast: index === entries.length - 1 }}
            title={locale.formatDate(session.localDate, { dateStyle: 'long' })}
            subtitle={sets.map((set) => formatSet(set, locale)).join('\n')}
            onPress={() => router.push(`/session/${session.id}`)}
          />
        )}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  progress: { gap: 12, marginBottom: 12 },
});
