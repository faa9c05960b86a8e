import type { ReactNode } from 'react';
import { useLocale } from '../../ui/locale';
import { TabScreen } from '../../ui/screen';
import { ExerciseBrowser } from './exercise-browser';

export function ExercisesScreen(): ReactNode {
  return (
    <TabScreen title={useLocale().formatMessage('exercises.title')}>
      <ExerciseBrowser />
    </TabScreen>
  );
}
