import {
  countLoggedSets,
  countRemainingSets,
  listTargets,
  type ActiveSession,
} from '@workout/core/model/active-session';
import { listChangedItems } from '@workout/core/model/session-changes';
import type { WorkoutItem } from '@workout/core/model/workout';
import { endActiveSession } from '../../data/active-session';
import { saveWorkout, useWorkout, type ListedWorkout } from '../../data/workouts';
import { showDialog } from '../../ui/dialog';
import { useLocale } from '../../ui/locale';
import { goBack } from '../../ui/navigation';
import { useExerciseNames } from '../exercises/exercise-row';
import { useRunAsMember } from '../sign-in/member-action';
import { useWorkoutFacts } from '../workouts/workout-facts';

export function useEndSession(session: ActiveSession): { requestFinish: () => void; requestDiscard: () => void } {
  const { formatMessage } = useLocale();
  const getExerciseName = useExerciseNames();
  const { describeItem, formatCopyTitle } = useWorkoutFacts();
  const runAsMember = useRunAsMember();
  const finishSession = (): void => runAsMember((account) => endActiveSession(account, session.id, 'finished'));
  const discardSession = (): void => runAsMember((account) => endActiveSession(account, session.id, 'discarded'));

  const workout = useWorkout(session.workoutId);
  // An update must not overwrite an edit that was made during the session.
  const needsCopy = workout?.readyMade !== undefined || workout?.updatedAt !== session.workoutUpdatedAt;

  function finishAndKeepChanges({ id, title }: ListedWorkout): void {
    const items = listChangedItems(session);
    const copyTitle = formatCopyTitle(title);
    runAsMember(async (account) => {
      await (needsCopy
        ? saveWorkout(account, { title: copyTitle, items })
        : saveWorkout(account, { title, items }, id));
      await endActiveSession(account, session.id, 'finished');
    });
  }

  function describeChanges(oldItems: readonly WorkoutItem[], newItems: readonly WorkoutItem[]): string {
    const exerciseIds = new Set([...oldItems, ...newItems].map(({ exerciseId }) => exerciseId));
    const changes = [...exerciseIds].flatMap((id) => {
      const [oldText, newText] = [oldItems, newItems].map(
        (items) =>
          items
            .filter(({ exerciseId }) => exerciseId === id)
            .map((item) => describeItem(item, items))
            .join('; ') || '–',
      );
      return oldText === newText ? [] : `${getExerciseName(id)}\n${oldText} → ${newText}`;
    });
    return changes.join('\n\n');
  }

  function offerToKeepChanges(): void {
    const changes = workout && session.hasChanges ? describeChanges(workout.items, listTargets(session)) : '';
    if (!workout || changes === '') return finishSession();
    showDialog({
      title: formatMessage('player.keepChanges', { title: workout.title }),
      message: changes,
      actions: [
        {
          label: formatMessage(needsCopy ? 'player.saveAsWorkout' : 'player.updateWorkout'),
          onPress: () => finishAndKeepChanges(workout),
        },
        { label: formatMessage('player.onlyThisTime'), onPress: finishSession },
      ],
    });
  }

  return {
    requestFinish() {
      const remainingCount = countRemainingSets(session);
      if (remainingCount === 0) return offerToKeepChanges();
      showDialog({
        title: formatMessage('player.confirmFinish'),
        message: formatMessage('player.remainingSets', { count: remainingCount }),
        actions: [
          { label: formatMessage('player.finish'), onPress: offerToKeepChanges },
          { label: formatMessage('player.keepTraining') },
        ],
      });
    },
    requestDiscard() {
      showDialog({
        title: formatMessage('player.confirmDiscard'),
        message: formatMessage('player.discardConsequence', { count: countLoggedSets(session) }),
        actions: [
          { label: formatMessage('player.keepTraining') },
          { label: formatMessage('player.continueLater'), onPress: goBack },
          { label: formatMessage('common.discard'), isDestructive: true, onPress: discardSession },
        ],
      });
    },
  };
}
