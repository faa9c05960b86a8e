import { listTargets, selectItem, type ActiveItem, type ActiveSession } from '@workout/core/model/active-session';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../ui/button';
import { useLocale } from '../../ui/locale';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { useExerciseNames } from '../exercises/exercise-row';
import { useWorkoutFacts } from '../workouts/workout-facts';
import { useSessionUpdate } from './use-session-update';

export function ExerciseHeading({ session, item }: { session: ActiveSession; item: ActiveItem }): ReactNode {
  const { formatMessage } = useLocale();
  const { describeItem } = useWorkoutFacts();
  const getExerciseName = useExerciseNames();
  const updateSession = useSessionUpdate();
  const itemIndex = session.currentItemIndex;
  const { target } = item;
  return (
    <View style={styles.heading}>
      <Touchable role="link" onPress={() => router.navigate(`/exercise/${target.exerciseId}`)} style={styles.name}>
        <Text role="heading" variant="heading">
          {getExerciseName(target.exerciseId)}
        </Text>
        <Text variant="caption" color="mutedText">
          {describeItem(target, listTargets(session))}
        </Text>
      </Touchable>
      <IconButton
        icon="back"
        label={formatMessage('player.previousExercise')}
        isDisabled={itemIndex === 0}
        onPress={() => updateSession((current) => selectItem(current, itemIndex - 1))}
      />
      <IconButton
        icon="forward"
        label={formatMessage('player.nextExercise')}
        isDisabled={itemIndex === session.items.length - 1}
        onPress={() => updateSession((current) => selectItem(current, itemIndex + 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', marginRight: -8 },
  name: { flex: 1 },
});
