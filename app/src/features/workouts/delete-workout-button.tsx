import type { ReactNode } from 'react';
import { deleteWorkout, truncateFuturePlans, type ListedWorkout } from '../../data/workouts';
import { IconButton } from '../../ui/button';
import { showConfirmation } from '../../ui/dialog';
import { useLocale } from '../../ui/locale';
import { useRunAsMember } from '../sign-in/member-action';

export function DeleteWorkoutButton({
  workout,
  onDeleted,
}: {
  workout: ListedWorkout;
  onDeleted: () => void;
}): ReactNode {
  const { formatMessage } = useLocale();
  const runAsMember = useRunAsMember();

  function confirmDeletion(planCount: number): void {
    showConfirmation({
      title: formatMessage('workout.confirmDelete', { title: workout.title }),
      message: formatMessage('workout.deleteConsequence', { count: planCount }),
      action: {
        label: formatMessage('common.delete'),
        onPress: () => runAsMember((account) => deleteWorkout(account, workout.id).then(onDeleted)),
      },
    });
  }

  return (
    <IconButton
      icon="delete"
      label={formatMessage('workout.delete')}
      onPress={() =>
        runAsMember((account) =>
          confirmDeletion(truncateFuturePlans(account.store.state.getState(), workout.id).length),
        )
      }
    />
  );
}
