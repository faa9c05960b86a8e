import type { Plan } from '@workout/core/model/plan';
import type { PlanSelection } from '@workout/core/model/plan-changes';
import { findCoverExerciseId } from '@workout/core/model/workout';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useToday } from '../../data/clock';
import { changePlans } from '../../data/plans';
import type { WithId } from '../../data/records';
import { useWorkout } from '../../data/workouts';
import { showDialog } from '../../ui/dialog';
import { ListRow } from '../../ui/list-row';
import { useLocale } from '../../ui/locale';
import { Thumbnail } from '../exercises/thumbnail';
import { useRunAsMember } from '../sign-in/member-action';
import { useStartWorkout } from '../workouts/start-button';

export function PlanRow({ plan, isMissed }: { plan: WithId<Plan>; isMissed: boolean }): ReactNode {
  const { formatMessage, formatTime } = useLocale();
  const runAsMember = useRunAsMember();
  const today = useToday();
  const startWorkout = useStartWorkout();
  const workout = useWorkout(plan.workoutId);
  // A future plan follows a rename of its workout; a past one is history.
  const title = isMissed ? plan.workoutTitle : (workout?.title ?? plan.workoutTitle);
  const subtitle = [
    formatMessage(isMissed ? 'plan.state.missed' : 'plan.state.planned'),
    plan.time && formatTime(plan.time),
    plan.repeat && formatMessage('plan.weekly'),
  ]
    .filter(Boolean)
    .join(' · ');
  const isOngoingSeries = plan.repeat !== undefined && (plan.repeat.lastDate ?? today) >= today;

  const editDays = (scope: PlanSelection['scope']): void =>
    router.navigate({ pathname: '/plan', params: { id: plan.id, date: plan.date, scope } });
  const removeDays = (scope: PlanSelection['scope']): void =>
    runAsMember((account) => changePlans(account, { removedDays: { id: plan.id, date: plan.date, scope } }));

  function showActions(): void {
    const seriesActions = [
      { label: formatMessage('plan.editSeries'), onPress: () => editDays('series') },
      { label: formatMessage('plan.endSeries'), onPress: () => removeDays('series') },
    ];
    showDialog({
      title,
      message: subtitle,
      actions: [
        ...(workout ? [{ label: formatMessage('workout.start'), onPress: () => startWorkout(workout) }] : []),
        { label: formatMessage('plan.move'), onPress: () => editDays('day') },
        { label: formatMessage(plan.repeat ? 'plan.removeDay' : 'plan.remove'), onPress: () => removeDays('day') },
        ...(isOngoingSeries ? seriesActions : []),
      ],
    });
  }

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      leading={<Thumbnail exerciseId={workout && findCoverExerciseId(workout.items)} />}
      onPress={showActions}
    />
  );
}
