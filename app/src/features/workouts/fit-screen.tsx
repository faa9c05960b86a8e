import { fitWorkout, listFittedItems, type ItemFit } from '@workout/core/model/workout-fit';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useCatalog } from '../../data/catalog';
import { useSetting } from '../../data/settings';
import { saveWorkout, useWorkout, type ListedWorkout } from '../../data/workouts';
import { Button } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { useLocale } from '../../ui/locale';
import { ScrollPage, StackScreen } from '../../ui/screen';
import { NotFoundScreen } from '../../ui/states';
import { Text } from '../../ui/text';
import { layout } from '../../ui/theme';
import { showToast } from '../../ui/toast';
import { ExerciseRow, useExerciseNames } from '../exercises/exercise-row';
import { describeGear, GearChecklist } from '../exercises/own-gear';
import { useRunAsMember } from '../sign-in/member-action';
import { useWorkoutFacts } from './workout-facts';

function ChangeRow({ original, fitted, missingGear }: ItemFit): ReactNode {
  const locale = useLocale();
  const getExerciseName = useExerciseNames();
  return fitted ? (
    <ExerciseRow
      exerciseId={fitted.exerciseId}
      subtitle={locale.formatMessage('fit.insteadOf', { name: getExerciseName(original.exerciseId) })}
    />
  ) : (
    <ExerciseRow
      exerciseId={original.exerciseId}
      subtitle={`${locale.formatMessage('fit.nothingFits')}\n${locale.formatMessage('fit.missing', { gear: describeGear(missingGear, locale) })}`}
      trailing={<Icon name="info" color="accentText" />}
    />
  );
}

export function FitScreen(): ReactNode {
  const { formatMessage } = useLocale();
  const { formatCopyTitle } = useWorkoutFacts();
  const runAsMember = useRunAsMember();
  const { exercisesById } = useCatalog();
  const ownGear = useSetting('gear');
  const workout = useWorkout(useLocalSearchParams<{ id: string }>().id);
  if (!workout) return <NotFoundScreen />;

  const fits = fitWorkout(workout.items, ownGear ?? [], exercisesById);
  const changes = fits.filter(({ missingGear }) => missingGear.length > 0);
  const items = listFittedItems(fits);
  const omittedCount = fits.length - items.length;

  function saveCopy({ title }: ListedWorkout): void {
    runAsMember(async (account) => {
      const id = await saveWorkout(account, { title: formatCopyTitle(title, 'fit.copyTitle'), items });
      router.dismissTo('/workouts');
      router.push(`/workout/${id}`);
      showToast(formatMessage('workout.copied'));
    });
  }

  return (
    <StackScreen
      title={formatMessage('fit.title')}
      footer={
        <>
          <Text role="status" variant="caption" color="mutedText" style={layout.centeredText}>
            {changes.length === 0
              ? formatMessage('fit.complete')
              : formatMessage('fit.summary', { swapped: changes.length - omittedCount, omitted: omittedCount })}
          </Text>
          <Button
            label={formatMessage('player.saveAsWorkout')}
            isDisabled={changes.length === 0 || items.length === 0}
            onPress={() => saveCopy(workout)}
          />
        </>
      }
    >
      <ScrollPage>
        <GearChecklist />
        <ListCard>
          {changes.map((change, index) => (
            <ChangeRow key={index} {...change} />
          ))}
        </ListCard>
      </ScrollPage>
    </StackScreen>
  );
}
