import { getPlanState, listOccurrences } from '@workout/core/model/plan';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useToday } from '../../data/clock';
import { usePlans } from '../../data/plans';
import { useCompletedSessions } from '../../data/sessions';
import { useWorkout } from '../../data/workouts';
import { Card } from '../../ui/card';
import { useLocale } from '../../ui/locale';
import { Text } from '../../ui/text';
import { StartButton } from './start-button';
import { useWorkoutFacts } from './workout-facts';

/** Shows the next workout that is planned for today, if there is one. */
export function TodayCard(): ReactNode {
  const { formatMessage, formatTime } = useLocale();
  const { describeWorkout } = useWorkoutFacts();
  const today = useToday();
  const sessions = useCompletedSessions();
  const plan = listOccurrences(usePlans(), { firstDate: today, lastDate: today }).find(
    (candidate) => getPlanState(candidate, sessions, today) === 'planned',
  );
  const workout = useWorkout(plan?.workoutId);
  if (!plan || !workout) return null;

  return (
    <Card variant="panel">
      <View>
        <Text variant="overline" color="onPanelMuted">
          {formatMessage('calendar.today')}
          {plan.time && ` · ${formatTime(plan.time)}`}
        </Text>
        <Text variant="title" color="onStrong">
          {workout.title}
        </Text>
        <Text variant="caption" color="onPanelMuted">
          {describeWorkout(workout)}
        </Text>
      </View>
      <StartButton workout={workout} />
    </Card>
  );
}
