import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { saveWorkout, useWorkout, type ListedWorkout } from '../../data/workouts';
import { Button, IconButton } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { useLocale } from '../../ui/locale';
import { ScrollPage, StackScreen } from '../../ui/screen';
import { NotFoundScreen } from '../../ui/states';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { layout } from '../../ui/theme';
import { showToast } from '../../ui/toast';
import { ExerciseRow } from '../exercises/exercise-row';
import { useOpenAsMember, useRunAsMember } from '../sign-in/member-action';
import { DeleteWorkoutButton } from './delete-workout-button';
import { GearSummary } from './gear-summary';
import { StartButton } from './start-button';
import { useWorkoutFacts } from './workout-facts';

function openEditor(id: string): void {
  router.navigate({ pathname: '/workout-editor', params: { id } });
}

export function WorkoutScreen(): ReactNode {
  const { formatMessage } = useLocale();
  const { describeWorkout, describeItem, formatCopyTitle } = useWorkoutFacts();
  const runAsMember = useRunAsMember();
  const openAsMember = useOpenAsMember();
  const workout = useWorkout(useLocalSearchParams<{ id: string }>().id);
  if (!workout) return <NotFoundScreen />;

  function copyWorkout({ title, items }: ListedWorkout): void {
    runAsMember(async (account) => {
      openEditor(await saveWorkout(account, { title: formatCopyTitle(title), items }));
      showToast(formatMessage('workout.copied'));
    });
  }

  return (
    <StackScreen
      headerAction={
        !workout.readyMade && (
          <>
            <IconButton icon="copy" label={formatMessage('workout.copy')} onPress={() => copyWorkout(workout)} />
            <DeleteWorkoutButton workout={workout} onDeleted={() => router.dismissTo('/workouts')} />
          </>
        )
      }
      footer={<StartButton workout={workout} />}
    >
      <ScrollPage>
        <Text role="heading" variant="title">
          {workout.title}
        </Text>
        <View style={layout.row}>
          {workout.readyMade && <Tag isAccented label={formatMessage(`goal.${workout.readyMade.goal}`)} />}
          <Text variant="caption" color="mutedText" style={layout.shrink}>
            {describeWorkout(workout)}
          </Text>
        </View>
        {workout.readyMade && <Text>{workout.readyMade.description}</Text>}
        <View style={layout.wrappingRow}>
          <Button
            variant="secondary"
            icon="calendar"
            label={formatMessage('plan.add')}
            style={layout.grow}
            onPress={() => openAsMember({ pathname: '/plan', params: { workoutId: workout.id } })}
          />
          {workout.readyMade ? (
            <Button
              variant="secondary"
              icon="copy"
              label={formatMessage('workout.copy')}
              style={layout.grow}
              onPress={() => copyWorkout(workout)}
            />
          ) : (
            <Button
              variant="secondary"
              icon="edit"
              label={formatMessage('common.edit')}
              style={layout.grow}
              onPress={() => openEditor(workout.id)}
            />
          )}
        </View>
        <GearSummary workout={workout} />
        <ListCard>
          {workout.items.map((item, index) => (
            <ExerciseRow key={index} exerciseId={item.exerciseId} subtitle={describeItem(item, workout.items)} />
          ))}
        </ListCard>
      </ScrollPage>
    </StackScreen>
  );
}
