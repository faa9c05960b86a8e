import { isCustomExercise } from '@workout/core/model/custom-exercise';
import type { ExerciseSummary } from '@workout/core/model/exercise';
import { hasExerciseSets } from '@workout/core/model/exercise-history';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useExercise, useExerciseGuide } from '../../data/catalog';
import { useCompletedSessions } from '../../data/sessions';
import { usePreference } from '../../data/settings';
import { useHasPainted } from '../../ui/after-paint';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { useLocale } from '../../ui/locale';
import { ScrollPage, StackScreen } from '../../ui/screen';
import { LoadingState, NotFoundScreen } from '../../ui/states';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { createThemedStyles, layout, RADIUS } from '../../ui/theme';
import { useSavePreference } from '../choices/use-save-choice';
import { useRunAsMember } from '../sign-in/member-action';
import { AddToWorkoutSheet } from './add-to-workout-sheet';
import { CustomExerciseButton } from './custom-exercise-editor';
import { DownloadButton } from './download-button';
import { ExerciseSteps } from './exercise-steps';
import { ExerciseVideo } from './exercise-video';

function ExerciseTags({ exercise }: { exercise: ExerciseSummary }): ReactNode {
  const { formatMessage } = useLocale();
  const gear = exercise.needs.length > 0 ? exercise.needs : [exercise.equipment];
  return (
    <View style={layout.wrappingRow}>
      <Tag isAccented label={formatMessage(`muscle.${exercise.primaryMuscle}`)} />
      {exercise.secondaryMuscles.map((muscle) => (
        <Tag key={muscle} label={formatMessage(`muscle.${muscle}`)} />
      ))}
      {gear.map((kind) => (
        <Tag key={kind} label={formatMessage(`equipment.${kind}`)} />
      ))}
      <Tag
        label={formatMessage(isCustomExercise(exercise) ? 'customExercise.tag' : `difficulty.${exercise.difficulty}`)}
      />
    </View>
  );
}

function HistoryButton({ exerciseId }: { exerciseId: string }): ReactNode {
  const { formatMessage } = useLocale();
  const hasHistory = useCompletedSessions().some((session) => hasExerciseSets(session, exerciseId));
  return (
    hasHistory && (
      <Button
        variant="secondary"
        label={formatMessage('record.open')}
        onPress={() => router.navigate(`/exercise-history/${exerciseId}`)}
      />
    )
  );
}

function ExerciseGuide({ exerciseId }: { exerciseId: string }): ReactNode {
  const styles = useStyles();
  const { language, formatMessage } = useLocale();
  const guide = useExerciseGuide(exerciseId);
  if (!guide) return <LoadingState />;
  return (
    <>
      <ExerciseSteps steps={guide.instructions[language]} />
      <View style={styles.mistake}>
        <View style={layout.row}>
          <Icon name="info" color="accentText" size={18} />
          <Text role="heading" variant="strong">
            {formatMessage('exercise.commonMistake')}
          </Text>
        </View>
        <Text>{guide.commonMistake[language]}</Text>
      </View>
    </>
  );
}

export function ExerciseScreen(): ReactNode {
  const savePreference = useSavePreference();
  const runAsMember = useRunAsMember();
  const { language, formatMessage } = useLocale();
  const exercise = useExercise(useLocalSearchParams<{ id: string }>().id);
  const isMuted = usePreference('isDetailMuted') ?? false;
  const [isAdding, setIsAdding] = useState(false);
  // Deferred, so that the screen paints before the guides are loaded.
  const hasPainted = useHasPainted();
  if (!exercise) return <NotFoundScreen />;
  const isCustom = isCustomExercise(exercise);

  return (
    <StackScreen
      surface="card"
      headerAction={
        isCustom ? <CustomExerciseButton exerciseId={exercise.id} /> : <DownloadButton exercise={exercise} />
      }
      footer={
        !exercise.isRetired && (
          <Button label={formatMessage('exercise.addToWorkout')} onPress={() => runAsMember(() => setIsAdding(true))} />
        )
      }
    >
      <ScrollPage>
        {!isCustom && (
          <ExerciseVideo
            exercise={exercise}
            isMuted={isMuted}
            onMutedChange={(value) => savePreference('isDetailMuted', value)}
          />
        )}
        <Text role="heading" variant="title">
          {exercise.names[language]}
        </Text>
        <ExerciseTags exercise={exercise} />
        {hasPainted && <HistoryButton exerciseId={exercise.id} />}
        {hasPainted && !isCustom && <ExerciseGuide exerciseId={exercise.id} />}
      </ScrollPage>
      {isAdding && <AddToWorkoutSheet exercise={exercise} onClose={() => setIsAdding(false)} />}
    </StackScreen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  mistake: { gap: 4, padding: 14, borderRadius: RADIUS.control + 2, borderWidth: 1, borderColor: colors.border },
}));
