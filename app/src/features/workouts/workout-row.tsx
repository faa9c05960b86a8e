import { findCoverExerciseId } from '@workout/core/model/workout';
import type { ReactNode } from 'react';
import type { ListedWorkout } from '../../data/workouts';
import { ListRow, type ListRowProps } from '../../ui/list-row';
import { Thumbnail } from '../exercises/thumbnail';
import { useWorkoutFacts } from './workout-facts';

interface WorkoutRowProps extends Pick<ListRowProps, 'selection' | 'onPress'> {
  workout: ListedWorkout;
}

export function WorkoutRow({ workout, ...props }: WorkoutRowProps): ReactNode {
  const { describeWorkout } = useWorkoutFacts();
  return (
    <ListRow
      {...props}
      title={workout.title}
      subtitle={describeWorkout(workout)}
      leading={<Thumbnail exerciseId={findCoverExerciseId(workout.items)} />}
    />
  );
}
