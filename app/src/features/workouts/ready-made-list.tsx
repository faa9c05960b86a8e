import { findCoverExerciseId } from '@workout/core/model/workout';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useWorkouts } from '../../data/workouts';
import { FONT_SCALE } from '../../ui/font-scale';
import { useLocale } from '../../ui/locale';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { createThemedStyles, GUTTER, RADIUS } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { Thumbnail } from '../exercises/thumbnail';
import { useWorkoutFacts } from './workout-facts';

const THUMBNAIL_SIZE = Math.round(140 * Math.min(Math.max(FONT_SCALE, 1), 1.5));

export function ReadyMadeList(): ReactNode {
  const styles = useStyles();
  const { formatMessage } = useLocale();
  const { describeWorkout } = useWorkoutFacts();
  const workouts = useWorkouts();
  return (
    <ScrollView horizontal style={styles.list} contentContainerStyle={styles.content}>
      {workouts.map(
        (workout) =>
          workout.readyMade && (
            <Touchable key={workout.id} onPress={() => router.navigate(`/workout/${workout.id}`)} style={styles.card}>
              <Thumbnail exerciseId={findCoverExerciseId(workout.items)} size={THUMBNAIL_SIZE} />
              <Tag isAccented label={formatMessage(`goal.${workout.readyMade.goal}`)} />
              <View style={styles.texts}>
                <Text variant="label">{workout.title}</Text>
                <Text variant="caption" color="mutedText" style={styles.facts}>
                  {describeWorkout(workout)}
                </Text>
              </View>
            </Touchable>
          ),
      )}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { marginHorizontal: -GUTTER },
  content: { paddingHorizontal: GUTTER, gap: 12 },
  card: { alignItems: 'flex-start', gap: 6, padding: 10, borderRadius: RADIUS.card, backgroundColor: colors.card },
  texts: { width: THUMBNAIL_SIZE },
  facts: { fontSize: 13 },
}));
