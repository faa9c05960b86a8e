import type { WeightMode } from '@workout/core/model/exercise';
import { hasExerciseSets, listExerciseEntries, type ExerciseEntry } from '@workout/core/model/exercise-history';
import { addLocalMonths } from '@workout/core/model/local-date';
import {
  findBestValues,
  listRecords,
  type PersonalRecord,
  type RecordKind,
} from '@workout/core/model/personal-records';
import type { Session } from '@workout/core/model/session';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useExercise } from '../../data/catalog';
import { useCompletedSessions } from '../../data/sessions';
import { useWeightUnit } from '../../data/settings';
import { useHasPainted } from '../../ui/after-paint';
import { IconButton } from '../../ui/button';
import { ChipGroup } from '../../ui/chip-row';
import { getRowPosition, ListRow } from '../../ui/list-row';
import { useLocale } from '../../ui/locale';
import { StackScreen } from '../../ui/screen';
import { describeSets } from '../../ui/set-format';
import { StatCards } from '../../ui/stat-cards';
import { EmptyState, NotFoundScreen } from '../../ui/states';
import { layout } from '../../ui/theme';
import { VirtualList } from '../../ui/virtual-list';
import { LineChart } from './line-chart';
import { describeRecord } from './record-format';

/** Returns the sessions of the chart's initial period: the year up to the last time that the exercise was done. */
function selectLastYear<Source extends Session>(sessions: Source[], exerciseId: string): Source[] {
  const lastDate = sessions.find((session) => hasExerciseSets(session, exerciseId))?.localDate;
  const firstDate = lastDate ? addLocalMonths(lastDate, -12) : '';
  const count = sessions.findIndex(({ localDate }) => localDate < firstDate);
  return count === -1 ? sessions : sessions.slice(0, count);
}

interface ChartAndRecordsProps {
  entries: ExerciseEntry[];
  hasAllEntries: boolean;
  weightMode: WeightMode;
}

function ChartAndRecords({ entries, hasAllEntries, weightMode }: ChartAndRecordsProps): ReactNode {
  const locale = useLocale();
  const { formatMessage } = locale;
  const unit = useWeightUnit();
  const sessionBests = entries.map(({ sets }) => findBestValues(sets, unit));
  const records = listRecords(sessionBests, weightMode);
  const kinds = records.map(({ kind }) => kind);
  const [selectedKind, setSelectedKind] = useState<RecordKind>();
  const kind = kinds.find((candidate) => candidate === selectedKind) ?? kinds[0];
  if (!kind) return <EmptyState icon="exercises" title={formatMessage('record.empty')} />;

  function formatRecordDate(record: PersonalRecord): string | undefined {
    const firstEntry = entries[sessionBests.findLastIndex((best) => best[record.kind] === record.value)];
    return firstEntry && locale.formatDate(firstEntry.session.localDate, { dateStyle: 'medium' });
  }

  const points = entries
    .map(({ session }, index) => ({ date: session.localDate, value: sessionBests[index]?.[kind] ?? 0 }))
    .filter(({ value }) => value > 0)
    .reverse();
  return (
    <View style={layout.listHeader}>
      {entries.length > 1 && (
        <LineChart
          title={formatMessage(`record.${kind}`)}
          points={points}
          formatValue={(value) => describeRecord({ kind, value }, unit, locale).value}
          header={
            <ChipGroup
              label={formatMessage('chart.bestPerSession')}
              values={kinds}
              getLabel={(value) => formatMessage(`chart.kind.${value}`)}
              selection={[kind]}
              onPress={setSelectedKind}
            />
          }
        />
      )}
      {hasAllEntries && (
        <StatCards
          stats={records.map((record) => ({ ...describeRecord(record, unit, locale), note: formatRecordDate(record) }))}
        />
      )}
    </View>
  );
}

export function ExerciseHistoryScreen(): ReactNode {
  const locale = useLocale();
  const { id } = useLocalSearchParams<{ id: string }>();
  const exercise = useExercise(id);
  const sessions = useCompletedSessions();
  // Deferred, so that the chart paints before the whole log is searched for records.
  const hasAllEntries = useHasPainted();
  const entries = listExerciseEntries(hasAllEntries ? sessions : selectLastYear(sessions, id), id);
  const rows = hasAllEntries ? entries : [];
  if (!exercise) return <NotFoundScreen />;

  return (
    <StackScreen
      title={exercise.names[locale.language]}
      headerAction={
        <IconButton
          icon="info"
          label={locale.formatMessage('record.aboutExercise')}
          onPress={() => router.navigate(`/exercise/${id}`)}
        />
      }
    >
      <VirtualList
        data={rows}
        keyExtractor={({ session }) => session.id}
        contentContainerStyle={layout.list}
        ListHeaderComponent={
          <ChartAndRecords entries={entries} hasAllEntries={hasAllEntries} weightMode={exercise.weightMode} />
        }
        renderItem={({ item: { session, sets }, index }) => (
          <ListRow
            position={getRowPosition(index, rows)}
            title={locale.formatDate(session.localDate, { dateStyle: 'long' })}
            subtitle={describeSets(sets, locale)}
            onPress={() => router.push(`/session/${session.id}`)}
          />
        )}
      />
    </StackScreen>
  );
}
