import { listRecentRoutines, toWorkoutItems } from '@workout/core/model/session-to-workout';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import type { Account } from '../../data/app-data';
import { undoImport, type PastImport } from '../../data/import/imports';
import { useCompletedSessions } from '../../data/sessions';
import { saveWorkout, useWorkouts } from '../../data/workouts';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { ChipGroup, toggleValue } from '../../ui/chip-row';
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
  const [omittedTitles, setOmittedTitles] = useState<string[]>([]);
  if (routines.length === 0) return null;
  const titles = routines.map(({ workoutTitle }) => workoutTitle);
  const selection = titles.filter((title) => !omittedTitles.includes(title));

  async function saveRoutines(account: Account): Promise<void> {
    for (const session of routines.filter(({ workoutTitle }) => selection.includes(workoutTitle)))
      await saveWorkout(account, { title: session.workoutTitle, items: toWorkoutItems(session) });
    router.dismissTo('/workouts');
  }

  return (
    <>
      <ChipGroup
        role="checkbox"
        label={formatMessage('import.routines')}
        values={titles}
        getLabel={(title) => title}
        selection={selection}
        onPress={(title) => setOmittedTitles(toggleValue(omittedTitles, title))}
      />
      <Button
        label={formatMessage('import.saveRoutines')}
        isDisabled={selection.length === 0}
        onPress={() => runAsMember(saveRoutines)}
      />
    </>
  );
}

export function LatestImportCard({ pastImport }: { pastImport: PastImport }): ReactNode {
  const { formatMessage, formatTimestamp } = useLocale();
  const runAsMember = useRunAsMember();
  const count = pastImport.sessionIds.length;
  const action = {
    label: formatMessage('common.delete'),
    onPress: () => runAsMember((account) => undoImport(account, pastImport)),
  };
  return (
    <Card>
      <Text variant="strong">{formatMessage('import.latest', { count })}</Text>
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
        onPress={() =>
          showConfirmation({
            title: formatMessage('import.undo'),
            message: formatMessage('import.undoConsequence', { count }),
            action,
          })
        }
      />
    </Card>
  );
}
