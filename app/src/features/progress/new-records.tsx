import { listExerciseEntries, listExerciseSets } from '@workout/core/model/exercise-history';
import { listNewRecords } from '@workout/core/model/personal-records';
import type { Session } from '@workout/core/model/session';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useCatalog } from '../../data/catalog';
import { useCompletedSessions } from '../../data/sessions';
import { useWeightUnit } from '../../data/settings';
import { ListCard } from '../../ui/card';
import { useLocale } from '../../ui/locale';
import { Text } from '../../ui/text';
import { ExerciseRow } from '../exercises/exercise-row';
import { describeRecord } from './record-format';

export function NewRecords({ session }: { session: Session }): ReactNode {
  const locale = useLocale();
  const unit = useWeightUnit();
  const { exercisesById } = useCatalog();
  const earlierSessions = useCompletedSessions().filter(({ endedAt }) => endedAt < session.endedAt);
  const exerciseIds = new Set(session.items.filter(({ sets }) => sets.length > 0).map(({ exerciseId }) => exerciseId));

  const rows = [...exerciseIds].flatMap((exerciseId) => {
    const weightMode = exercisesById.get(exerciseId)?.weightMode ?? 'total';
    const lines = listNewRecords(
      listExerciseSets(session, exerciseId),
      listExerciseEntries(earlierSessions, exerciseId).map(({ sets }) => sets),
      weightMode,
      unit,
    )
      .map((record) => describeRecord(record, unit, locale))
      .map(({ label, value }) => `${label} · ${value}`);
    return lines.length > 0 ? { exerciseId, subtitle: lines.join('\n') } : [];
  });
  if (rows.length === 0) return null;

  return (
    <>
      <Text role="heading" variant="heading" color="accentText">
        {locale.formatMessage(rows.length > 1 ? 'record.newMany' : 'record.new')}
      </Text>
      <ListCard>
        {rows.map((row) => (
          <ExerciseRow
            key={row.exerciseId}
            {...row}
            onPress={() => router.navigate(`/exercise-history/${row.exerciseId}`)}
          />
        ))}
      </ListCard>
    </>
  );
}
