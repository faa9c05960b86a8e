import { router } from 'expo-router';
import { use, type ReactNode } from 'react';
import { View } from 'react-native';
import { AreSessionsLoadedContext } from '../../data/app-data';
import { useHasTrained } from '../../data/sessions';
import { useWorkouts } from '../../data/workouts';
import { ListCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { useLocale } from '../../ui/locale';
import { layout } from '../../ui/theme';

/** Leads to the beginner's workout until a session has been completed. */
export function FirstWorkoutHint(): ReactNode {
  const { formatMessage } = useLocale();
  const areSessionsLoaded = use(AreSessionsLoadedContext);
  const hasTrained = useHasTrained();
  const workout = useWorkouts().find(({ readyMade }) => readyMade?.goal === 'beginner');
  if (!areSessionsLoaded || hasTrained || !workout) return null;
  return (
    <View style={layout.listHeader}>
      <ListCard>
        <ListRow
          title={formatMessage('exercises.startHere')}
          subtitle={formatMessage('exercises.startHereHint')}
          onPress={() => router.navigate(`/workout/${workout.id}`)}
        />
      </ListCard>
    </View>
  );
}
