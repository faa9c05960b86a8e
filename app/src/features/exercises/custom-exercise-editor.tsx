import {
  CUSTOM_NAME_RANGE,
  CustomExerciseSchema,
  EMPTY_CUSTOM_EXERCISE,
  type CustomExercise,
} from '@workout/core/model/custom-exercise';
import { EQUIPMENT, MUSCLES } from '@workout/core/model/exercise';
import { useState, type ReactNode } from 'react';
import * as v from 'valibot';
import { useAccountRecords, useDevice } from '../../data/app-data';
import { saveDocument } from '../../data/documents';
import { Button, IconButton } from '../../ui/button';
import { ChipGroup } from '../../ui/chip-row';
import { useLocale } from '../../ui/locale';
import { ScrollPage, ModalScreen } from '../../ui/screen';
import { SegmentedControl } from '../../ui/segmented-control';
import { FieldError, TextField } from '../../ui/text-field';
import { useRunAsMember } from '../sign-in/member-action';

interface CustomExerciseProps {
  /** Undefined creates an exercise. */
  exerciseId?: string;
  onSaved?: (exerciseId: string) => void;
}

function CustomExerciseEditor({
  exerciseId,
  onSaved,
  onClose,
}: CustomExerciseProps & { onClose: () => void }): ReactNode {
  const { formatMessage } = useLocale();
  const runAsMember = useRunAsMember();
  const { createUuid } = useDevice();
  const [id] = useState(() => exerciseId ?? createUuid());
  const storedExercise = useAccountRecords((records) => records.customExercise[id]);
  const [exercise, setExercise] = useState(storedExercise ?? EMPTY_CUSTOM_EXERCISE);
  const [isConfirming, setIsConfirming] = useState(false);
  const hasChanges = exercise !== (storedExercise ?? EMPTY_CUSTOM_EXERCISE);
  const [nameError, setNameError] = useState<string>();

  function saveExercise(values: CustomExercise): void {
    const result = v.safeParse(CustomExerciseSchema, values);
    if (!result.success) return setNameError(formatMessage('common.lengthRange', CUSTOM_NAME_RANGE));
    runAsMember((account) =>
      saveDocument(account, { kind: 'customExercise', id, body: result.output }).then(
        () => {
          onClose();
          onSaved?.(id);
        },
        // A toast would appear behind the modal.
        () => setNameError(formatMessage('common.saveFailed')),
      ),
    );
  }

  return (
    <ModalScreen
      surface="card"
      title={formatMessage(storedExercise ? 'common.edit' : 'customExercise.new')}
      onClose={hasChanges ? () => setIsConfirming(true) : onClose}
      footer={
        isConfirming ? (
          // Not a dialog, because iOS cannot close two modals at once.
          <>
            <FieldError message={formatMessage('editor.confirmLeave')} />
            <Button label={formatMessage('common.discard')} onPress={onClose} />
            <Button
              variant="secondary"
              label={formatMessage('editor.keepEditing')}
              onPress={() => setIsConfirming(false)}
            />
          </>
        ) : (
          <Button
            label={formatMessage('common.save')}
            onPress={() => saveExercise({ ...exercise, isRetired: false })}
          />
        )
      }
    >
      <ScrollPage>
        <TextField
          label={formatMessage('editor.name')}
          value={exercise.name}
          error={nameError}
          onChangeText={(name) => setExercise({ ...exercise, name })}
        />
        <SegmentedControl
          label={formatMessage('editor.measure')}
          values={CustomExerciseSchema.entries.measure.options}
          getLabel={(measure) =>
            formatMessage(measure === 'reps' ? 'editor.measure.reps' : 'editor.measure.durationSec')
          }
          selectedValue={exercise.measure}
          onChange={(measure) => setExercise({ ...exercise, measure })}
        />
        <ChipGroup
          label={formatMessage('customExercise.muscle')}
          values={MUSCLES}
          getLabel={(muscle) => formatMessage(`muscle.${muscle}`)}
          selection={[exercise.primaryMuscle]}
          onPress={(primaryMuscle) => setExercise({ ...exercise, primaryMuscle })}
        />
        <ChipGroup
          label={formatMessage('customExercise.equipment')}
          values={EQUIPMENT}
          getLabel={(kind) => formatMessage(`equipment.${kind}`)}
          selection={[exercise.equipment]}
          onPress={(equipment) => setExercise({ ...exercise, equipment })}
        />
        {storedExercise?.isRetired === false && (
          <Button
            variant="link"
            label={formatMessage('customExercise.retire')}
            onPress={() => saveExercise({ ...storedExercise, isRetired: true })}
          />
        )}
      </ScrollPage>
    </ModalScreen>
  );
}

export function CustomExerciseButton(props: CustomExerciseProps): ReactNode {
  const { formatMessage } = useLocale();
  const runAsMember = useRunAsMember();
  const [isOpen, setIsOpen] = useState(false);
  const openEditor = (): void => runAsMember(() => setIsOpen(true));
  return (
    <>
      {props.exerciseId ? (
        <IconButton icon="more" label={formatMessage('common.edit')} onPress={openEditor} />
      ) : (
        <IconButton icon="add" label={formatMessage('customExercise.new')} onPress={openEditor} />
      )}
      {isOpen && <CustomExerciseEditor {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
