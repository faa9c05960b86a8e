import type { ActiveItem, ActiveSession } from '@workout/core/model/active-session';
import { isCustomExercise } from '@workout/core/model/custom-exercise';
import { indexExerciseNotes } from '@workout/core/model/exercise-history';
import { suggestNextStep } from '@workout/core/model/progression';
import memoizeOne from 'memoize-one';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, type View } from 'react-native';
import { useExercise } from '../../data/catalog';
import { useCompletedSessions } from '../../data/sessions';
import { usePreference, useWeightUnit } from '../../data/settings';
import { Button } from '../../ui/button';
import { useLocale } from '../../ui/locale';
import { StackScreen } from '../../ui/screen';
import { SwitchRow } from '../../ui/switch-row';
import { useSavePreference } from '../choices/use-save-choice';
import { ExerciseVideo } from '../exercises/exercise-video';
import { ExerciseButtons, PlatesButton, SetButtons } from './change-buttons';
import { ExerciseHeading } from './exercise-heading';
import { ExerciseNotes } from './exercise-notes';
import { MainButton } from './main-button';
import { PlayerPage } from './player-page';
import { RestButton } from './rest-button';
import { ProgressSegments, SessionTitle } from './session-progress';
import { SetTable } from './set-table';
import { SuggestionRow } from './suggestion-row';
import { TimerPanel } from './timer-panel';
import { useEndSession } from './use-end-session';
import { useRecentAttempts, useSetActions, useSetRows } from './use-set-entries';
import { VoiceToggle } from './voice-toggle';

const getNotesIndex = memoizeOne(indexExerciseNotes);

export function Player({ session, item }: { session: ActiveSession; item: ActiveItem }): ReactNode {
  const savePreference = useSavePreference();
  const { formatMessage } = useLocale();
  const exercise = useExercise(item.target.exerciseId);
  const isSoundOn = usePreference('isPlayerSoundOn') ?? false;
  const isVideoOn = usePreference('isPlayerVideoOn') ?? true;
  const [actions, drafts] = useSetActions();
  const unit = useWeightUnit();
  const itemIndex = session.currentItemIndex;
  const exerciseKey = `${itemIndex}/${item.target.exerciseId}`;
  const currentRowRef = useRef<View>(null);
  const recentAttempts = useRecentAttempts(session, item);
  const rows = useSetRows(item, itemIndex, recentAttempts[0] ?? [], drafts);
  const currentRow = rows.find((row) => row.isCurrent);
  const suggestion = exercise && suggestNextStep(item.target, exercise, recentAttempts, unit);
  const earlierNotes = getNotesIndex(useCompletedSessions()).get(item.target.exerciseId) ?? '';
  const notes = <ExerciseNotes key={exerciseKey} itemIndex={itemIndex} storedText={item.notes ?? earlierNotes} />;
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
          maxFontSizeMultiplier={1}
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
      <PlayerPage
        currentRowRef={currentRowRef}
        exerciseKey={exerciseKey}
        rowKey={`${currentRow?.setIndex}/${session.timer?.kind}`}
      >
        {isVideoOn && exercise && !isCustomExercise(exercise) && (
          <ExerciseVideo
            exercise={exercise}
            isMuted={!isSoundOn}
            onMutedChange={(isMuted) => savePreference('isPlayerSoundOn', !isMuted)}
          />
        )}
        <ExerciseHeading session={session} item={item} />
        {earlierNotes !== '' && notes}
        {suggestion && <SuggestionRow suggestion={suggestion} rows={rows} actions={actions} />}
        <SetTable
          rows={rows}
          weightMode={exercise?.weightMode ?? 'total'}
          actions={actions}
          currentRowRef={currentRowRef}
        />
        {canChange && (
          <SetButtons setCount={item.sets.length} hasOpenSet={hasOpenSet}>
            {currentRow && exercise?.equipment === 'barbell' && exercise.weightMode === 'total' && (
              <PlatesButton row={currentRow} actions={actions} />
            )}
          </SetButtons>
        )}
        {earlierNotes === '' && notes}
        {canChange && <RestButton restSec={item.target.restSec} />}
        {canChange && (
          <ExerciseButtons
            exerciseId={item.target.exerciseId}
            itemCount={session.items.length}
            hasOpenSet={hasOpenSet}
            hasLoggedSet={hasLoggedSet}
            isLast={itemIndex === session.items.length - 1}
            isSupersetWithNext={item.target.isSupersetWithNext ?? false}
          />
        )}
        <SwitchRow
          label={formatMessage('player.showVideo')}
          isOn={isVideoOn}
          onChange={(isOn) => savePreference('isPlayerVideoOn', isOn)}
        />
        <VoiceToggle />
      </PlayerPage>
    </StackScreen>
  );
}

const styles = StyleSheet.create({ finishButton: { paddingHorizontal: 10 } });
