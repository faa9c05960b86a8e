import { selectItem, startSession, type ActiveItem, type ActiveSession } from '@workout/core/model/active-session';
import { isCustomExercise } from '@workout/core/model/custom-exercise';
import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useActiveSession, useIsSessionStarting } from '../../data/active-session';
import { useAccountRecords, useAppData } from '../../data/app-data';
import { useExercise } from '../../data/catalog';
import { savePreference, usePreference } from '../../data/settings';
import { useWorkout } from '../../data/workouts';
import { Button, IconButton } from '../../ui/button';
import { useLocale } from '../../ui/locale';
import { ScrollPage, StackScreen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useRunWrite } from '../../ui/toast';
import { Touchable } from '../../ui/touchable';
import { useExerciseNames } from '../exercises/exercise-row';
import { ExerciseVideo } from '../exercises/exercise-video';
import { useWorkoutFacts } from '../workouts/workout-facts';
import { ExerciseButtons, SetButtons } from './change-buttons';
import { MainButton } from './main-button';
import { ProgressSegments, SessionTitle } from './session-progress';
import { SetTable } from './set-table';
import { TimerPanel } from './timer-panel';
import { useAlertPermission } from './use-alert-permission';
import { useEndSession } from './use-end-session';
import { useSessionUpdate } from './use-session-update';
import { useSetActions, useSetRows } from './use-set-entries';
import { VoiceToggle } from './voice-toggle';

// The start of a preview is in the future, so that its clock shows 0:00.
const NOT_STARTED_AT = Date.UTC(9999, 0);

interface PlayerProps {
  session: ActiveSession;
  item: ActiveItem;
}

function ExerciseHeading({ session, item }: PlayerProps): ReactNode {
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
          {describeItem(target)}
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

function Player({ session, item }: PlayerProps): ReactNode {
  const data = useAppData();
  const runWrite = useRunWrite();
  const { formatMessage } = useLocale();
  const exercise = useExercise(item.target.exerciseId);
  const isSoundOn = usePreference('isPlayerSoundOn') ?? false;
  const [actions, drafts] = useSetActions();
  const rows = useSetRows(session, item, drafts);
  const { requestFinish, requestDiscard } = useEndSession(session);
  const canChange = session.timer?.kind !== 'set';
  const hasOpenSet = item.sets.includes(null);
  const hasLoggedSet = item.sets.some((set) => set !== null);

  return (
    <StackScreen
      surface="card"
      title={<SessionTitle session={session} />}
      onClose={requestDiscard}
      headerAction={
        <Button
          variant="link"
          label={formatMessage('player.finish')}
          onPress={requestFinish}
          style={styles.finishButton}
        />
      }
      footer={
        <>
          {session.timer && <TimerPanel session={session} />}
          <MainButton
            session={session}
            rows={rows}
            actions={actions}
            isPerSide={exercise?.isPerSide ?? false}
            onFinish={requestFinish}
          />
        </>
      }
    >
      <ProgressSegments items={session.items} />
      <ScrollPage>
        {exercise && !isCustomExercise(exercise) && (
          <ExerciseVideo
            exercise={exercise}
            isMuted={!isSoundOn}
            onMutedChange={(isMuted) => runWrite(() => savePreference(data, 'isPlayerSoundOn', !isMuted))}
          />
        )}
        <ExerciseHeading session={session} item={item} />
        <SetTable rows={rows} weightMode={exercise?.weightMode ?? 'total'} actions={actions} />
        {canChange && <SetButtons setCount={item.sets.length} hasOpenSet={hasOpenSet} />}
        <VoiceToggle />
        {canChange && (
          <ExerciseButtons itemCount={session.items.length} hasOpenSet={hasOpenSet} hasLoggedSet={hasLoggedSet} />
        )}
      </ScrollPage>
    </StackScreen>
  );
}

/**
 * Leaves when the session ends, whether here, in another tab or by its timeout.
 * While it is prefetched, it renders the workout `workoutId` off screen, so that Start only has to reveal it.
 */
export function PlayerScreen(): ReactNode {
  const activeSession = useActiveSession();
  const upcomingWorkout = useWorkout(useLocalSearchParams<{ workoutId?: string }>().workoutId);
  const [sessionId, setSessionId] = useState('');
  if (activeSession && activeSession.id !== sessionId) setSessionId(activeSession.id);
  const hasCompleted = useAccountRecords((records) => records.session[sessionId]?.state === 'completed');
  const isActive = useIsSessionStarting() || activeSession !== undefined;
  const { keepScreenAwake } = useAppData().device;
  useFocusEffect(useCallback(() => keepScreenAwake?.(), [keepScreenAwake]));
  useAlertPermission();

  useFocusEffect(
    useCallback(() => {
      if (hasCompleted) router.replace({ pathname: `/session/${sessionId}`, params: { isNew: 'true' } });
      else if (!isActive) router.dismissTo('/workouts');
    }, [hasCompleted, isActive, sessionId]),
  );

  const previewSession =
    upcomingWorkout && sessionId === '' ? startSession('', upcomingWorkout, NOT_STARTED_AT) : undefined;
  const session = activeSession ?? previewSession;
  const item = session?.items[session.currentItemIndex];
  return session && item && <Player session={session} item={item} />;
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', marginRight: -8 },
  name: { flex: 1 },
  finishButton: { paddingHorizontal: 10 },
});
