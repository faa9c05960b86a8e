import type { ExerciseSummary } from '@workout/core/model/exercise';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useCatalog } from '../../data/catalog';
import { ListRow, type ListRowProps } from '../../ui/list-row';
import { useLocale, type Locale } from '../../ui/locale';
import { Thumbnail } from './thumbnail';

/** Returns a function that names an exercise, also one that only a newer catalog knows. */
export function useExerciseNames(): (exerciseId: string) => string {
  const { exercisesById } = useCatalog();
  const { language, formatMessage } = useLocale();
  return (exerciseId) => exercisesById.get(exerciseId)?.names[language] ?? formatMessage('exercise.unknown');
}

export function describeExercise(
  { primaryMuscle, equipment, needs }: ExerciseSummary,
  { formatMessage }: Locale,
): string {
  // A pull-up is in the category "none", and still needs a bar.
  const requiredGear = equipment === 'none' ? needs[0] : undefined;
  return `${formatMessage(`muscle.${primaryMuscle}`)} · ${formatMessage(`equipment.${requiredGear ?? equipment}`)}`;
}

interface ExerciseRowProps extends Partial<
  Pick<ListRowProps, 'subtitle' | 'selection' | 'trailing' | 'position' | 'onPress'>
> {
  exerciseId: string;
}

/** By default, pressing the row opens the exercise. */
export function ExerciseRow({ exerciseId, onPress, ...props }: ExerciseRowProps): ReactNode {
  const getExerciseName = useExerciseNames();
  return (
    <ListRow
      {...props}
      title={getExerciseName(exerciseId)}
      leading={<Thumbnail exerciseId={exerciseId} />}
      onPress={onPress ?? (() => router.navigate(`/exercise/${exerciseId}`))}
    />
  );
}
