import { estimateWorkoutMinutes, type WorkoutItem } from '@workout/core/model/workout';
import { useCatalog } from '../../data/catalog';
import type { WorkoutContent } from '../../data/workouts';
import { useLocale } from '../../ui/locale';

interface WorkoutFacts {
  /** Such as "6 exercises · 45 min". */
  describeWorkout: (workout: WorkoutContent) => string;
  /** Such as "3 × 10 per side · rest 60 s". */
  describeItem: (item: WorkoutItem) => string;
}

export function useWorkoutFacts(): WorkoutFacts {
  const { exercisesById } = useCatalog();
  const { formatMessage } = useLocale();
  const isPerSide = (exerciseId: string): boolean => exercisesById.get(exerciseId)?.isPerSide ?? false;
  return {
    describeWorkout({ items }) {
      const minutes = estimateWorkoutMinutes(items, isPerSide);
      return `${formatMessage('workout.exerciseCount', { count: items.length })} · ${formatMessage('unit.minutes', { minutes })}`;
    },
    describeItem({ exerciseId, sets, reps, durationSec, restSec }) {
      const target = `${sets} × ${durationSec === undefined ? reps : formatMessage('unit.seconds', { seconds: durationSec })}`;
      const parts = [isPerSide(exerciseId) ? formatMessage('workout.perSide', { target }) : target];
      if (restSec > 0) parts.push(formatMessage('workout.rest', { seconds: restSec }));
      return parts.join(' · ');
    },
  };
}
