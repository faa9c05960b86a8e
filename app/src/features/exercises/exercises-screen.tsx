import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useLocale } from '../../ui/locale';
import { TabScreen } from '../../ui/screen';
import { CustomExerciseButton } from './custom-exercise-editor';
import { ExerciseBrowser } from './exercise-browser';

export function ExercisesScreen(): ReactNode {
  return (
    <TabScreen
      title={useLocale().formatMessage('exercises.title')}
      headerAction={<CustomExerciseButton onSaved={(id) => router.navigate(`/exercise/${id}`)} />}
    >
      <ExerciseBrowser />
    </TabScreen>
  );
}
