import { valibotResolver } from '@hookform/resolvers/valibot';
import { parseCalendarDate } from '@workout/core/model/local-date';
import { isCompleted, type Session } from '@workout/core/model/session';
import { rescheduleSession } from '@workout/core/model/session-schedule';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useFieldArray, useForm, useFormState } from 'react-hook-form';
import { useAccountRecords } from '../../../data/app-data';
import { useToday } from '../../../data/clock';
import { saveSession, useCompletedSessions } from '../../../data/sessions';
import { useWeightUnit } from '../../../data/settings';
import { useWorkout } from '../../../data/workouts';
import { Button } from '../../../ui/button';
import { useLocale } from '../../../ui/locale';
import { goBack } from '../../../ui/navigation';
import { ScrollPage, StackScreen } from '../../../ui/screen';
import { NotFoundScreen } from '../../../ui/states';
import { FieldError } from '../../../ui/text-field';
import { useFormExit } from '../../drafts/use-leave-guard';
import { ExercisePicker } from '../../exercises/exercise-picker';
import { useRunAsMember } from '../../sign-in/member-action';
import { DetailsCard } from './details-card';
import { ItemCard } from './item-card';
import { createPastSession, createPrefilledItem } from './past-session';
import {
  ITEM_COUNT_RANGE,
  SessionFormSchema,
  toItemFormValues,
  toSessionFormValues,
  type SessionFormOutput,
} from './session-form';

function SessionEditor({ session, sessionId }: { session: Session; sessionId: string | undefined }): ReactNode {
  const { formatMessage, formatNumber } = useLocale();
  const numberStyle = { unit: useWeightUnit(), formatNumber };
  const runAsMember = useRunAsMember();
  const sessions = useCompletedSessions();
  const [isPicking, setIsPicking] = useState(false);

  const { control, handleSubmit, getValues, setValue } = useForm({
    defaultValues: toSessionFormValues(session, numberStyle),
    resolver: valibotResolver(SessionFormSchema),
  });
  const { fields, append, remove } = useFieldArray({ control, name: 'items' });
  const { isDirty, errors } = useFormState({ control });

  const { isFinished, finishForm } = useFormExit(isDirty, goBack);

  function removeItem(index: number): void {
    const endsSuperset = index > 0 && !getValues(`items.${index}.stored.isSupersetWithNext`);
    if (endsSuperset) setValue(`items.${index - 1}.stored.isSupersetWithNext`, undefined);
    remove(index);
  }

  function saveValues({ schedule, notes, ...content }: SessionFormOutput): void {
    const editedSession = { ...rescheduleSession(session, schedule), ...content, notes: notes || undefined };
    runAsMember((account) => saveSession(account, editedSession, sessionId).then(finishForm));
  }

  return (
    <StackScreen
      title={formatMessage(sessionId ? 'history.edit' : 'history.log')}
      footer={
        <>
          {(errors.items ?? errors.schedule) && (
            <FieldError message={formatMessage(fields.length === 0 ? 'history.needsExercise' : 'editor.fixErrors')} />
          )}
          <Button
            label={formatMessage('common.save')}
            isDisabled={isFinished}
            onPress={() => void handleSubmit(saveValues)()}
          />
        </>
      }
    >
      <ScrollPage>
        <DetailsCard control={control} />
        {fields.map(({ id, stored }, itemIndex) => (
          <ItemCard
            key={id}
            control={control}
            item={stored}
            itemIndex={itemIndex}
            numberStyle={numberStyle}
            onRemove={() => removeItem(itemIndex)}
          />
        ))}
        <Button
          variant="secondary"
          icon="add"
          label={formatMessage('editor.addExercises')}
          onPress={() => setIsPicking(true)}
        />
      </ScrollPage>
      {isPicking && (
        <ExercisePicker
          maxCount={ITEM_COUNT_RANGE.max - fields.length}
          onClose={() => setIsPicking(false)}
          onPick={(targets) =>
            append(
              targets.map((target) => toItemFormValues(createPrefilledItem(target, null, sessions), numberStyle)),
              { shouldFocus: false },
            )
          }
        />
      )}
    </StackScreen>
  );
}

/** Edits the session `id`, or logs a session of the workout `workoutId`, if any, on `date`. */
export function SessionEditorScreen(): ReactNode {
  const params = useLocalSearchParams<{ id?: string; date?: string; workoutId?: string }>();
  const { formatMessage } = useLocale();
  const today = useToday();
  const sessions = useCompletedSessions();
  const storedSession = useAccountRecords((records) => records.session[params.id ?? '']);
  const workout = useWorkout(params.workoutId) ?? { id: null, title: formatMessage('workouts.freeSession'), items: [] };
  const date = parseCalendarDate(params.date, today);
  // A snapshot, so that a change from another device does not close or reset the form.
  const [session] = useState(() =>
    params.id ? storedSession : createPastSession(workout, date < today ? date : today, sessions),
  );
  return session && isCompleted(session) ? (
    <SessionEditor session={session} sessionId={params.id} />
  ) : (
    <NotFoundScreen />
  );
}
