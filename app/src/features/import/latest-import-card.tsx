import { listRecentRoutines, toWorkoutItems } from '@workout/core/model/session-to-workout';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { Account } from '../../data/app-data';
import { undoImport, type PastImport } from '../../data/import/imports';
import { useCompletedSessions } from '../../data/sessions';
import { saveWorkout, useWorkouts } from '../../data/workouts';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { showConfirmation } from '../../ui/dialog';
import { useLocale } from '../../ui/locale';
import { Text } from '../../ui/text';
import { useRunAsMember } from '../sign-in/member-action';

/** A history file has no routines, so its recent sessions are offered as workouts. */
function RoutineOffer({ importedAt }: { importedAt: string }): ReactNode {
  const { formatMessage } = useLocale();
  const runAsMember = useRunAsMember();
  const workoutTitles = useWorkouts().map(({ title }) => title);
  const sessions = useCompletedSessions().filter((session) => session.importedAt === importedAt);
  const routines = listRecentRoutines(sessions).filter(({ workoutTitle }) => !workoutTitles.includes(workoutTitle));
  if (routines.length === 0) return null;

  async function saveRoutines(account: Account): Promise<void> {
    for (const session of routines)
      await saveWorkout(account, { title: session.workoutTitle, items: toWorkoutItems(session) });
    router.dismissTo('/workouts');
  }

  const titles = routines.map(({ workoutTitle }) => workoutTitle).join(formatMessage('common.listSeparator'));
  return (
    <>
      <Text>{formatMessage('import.routines', { titles })}</Text>
      <Button label={formatMessage('import.saveRoutines')} onPress={() => runAsMember(saveRoutines)} />
    </>
  );
}

export function LatestImportCard({ pastImport }: { pastImport: PastImport }): ReactNode {
  const { formatMessage, formatTimestamp } = useLocale();
  const runAsMember = useRunAsMember();
  const summary = formatMessage('import.latest', { count: pastImport.sessionIds.length });
  const action = {
    label: formatMessage('common.delete'),
    onPress: () => runAsMember((account) => undoImport(account, pastImport)),
  };
  return (
    <Card>
      <Text variant="strong">{summary}</Text>
      <Text variant="caption" color="mutedText">
        {formatTimestamp(pastImport.importedAt)}
      </Text>
      <RoutineOffer importedAt={pastImport.importedAt} />
      <Button
        variant="secondary"
        icon="history"
        label={formatMessage('history.title')}
        onPress={() => router.navigate('/history')}
      />
      <Button
        variant="link"
        label={formatMessage('import.undo')}
        onPress={() => showConfirmation({ title: formatMessage('import.undo'), message: summary, action })}
      />
    </Card>
  );
}
