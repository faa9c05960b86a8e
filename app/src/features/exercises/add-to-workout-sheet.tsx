import type { ExerciseSummary } from '@workout/core/model/exercise';
import { createDefaultItem, findCoverExerciseId } from '@workout/core/model/workout';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { addWorkoutItem, isWorkoutFull, useWorkouts, type ListedWorkout } from '../../data/workouts';
import { Button } from '../../ui/button';
import { ListRow } from '../../ui/list-row';
import { useLocale } from '../../ui/locale';
import { Sheet } from '../../ui/sheet';
import { EmptyState } from '../../ui/states';
import { layout } from '../../ui/theme';
import { showToast } from '../../ui/toast';
import { useRunAsMember } from '../sign-in/member-action';
import { Thumbnail } from './thumbnail';

export function AddToWorkoutSheet({
  exercise,
  onClose,
}: {
  exercise: ExerciseSummary;
  onClose: () => void;
}): ReactNode {
  const { formatMessage } = useLocale();
  const runAsMember = useRunAsMember();
  const ownWorkouts = useWorkouts().filter((workout) => !workout.readyMade);

  function addToWorkout(workout: ListedWorkout): void {
    onClose();
    runAsMember(async (account) => {
      await addWorkoutItem(account, workout.id, createDefaultItem(exercise));
      showToast(formatMessage('exercise.addedTo', { title: workout.title }));
    });
  }

  function createWorkout(): void {
    onClose();
    router.navigate({ pathname: '/workout-editor', params: { exerciseId: exercise.id } });
  }

  return (
    <Sheet title={formatMessage('exercise.addToWorkout')} onClose={onClose}>
      {ownWorkouts.length === 0 && <EmptyState icon="workouts" title={formatMessage('workouts.empty')} />}
      {ownWorkouts.map((workout) => (
        <ListRow
          key={workout.id}
          title={workout.title}
          subtitle={formatMessage(isWorkoutFull(workout) ? 'workout.full' : 'workout.exerciseCount', {
            count: workout.items.length,
          })}
          leading={<Thumbnail exerciseId={findCoverExerciseId(workout.items)} />}
          isDisabled={isWorkoutFull(workout)}
          onPress={() => addToWorkout(workout)}
        />
      ))}
      <View style={layout.page}>
        <Button
          variant={ownWorkouts.length === 0 ? 'primary' : 'secondary'}
          icon="add"
          label={formatMessage('workouts.new')}
          onPress={createWorkout}
        />
      </View>
    </Sheet>
  );
}
