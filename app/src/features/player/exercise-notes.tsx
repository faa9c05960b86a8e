import { setItemNotes } from '@workout/core/model/active-session';
import { LOG_LIMITS, NotesTextSchema } from '@workout/core/model/session';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import * as v from 'valibot';
import { useLocale } from '../../ui/locale';
import { FieldError, Input } from '../../ui/text-field';
import { useSessionUpdate } from './use-session-update';

/** Stores every keystroke. The input has its own copy of the text, because waiting for storage would move the caret. */
export function ExerciseNotes({ itemIndex, storedText }: { itemIndex: number; storedText: string }): ReactNode {
  const { formatMessage } = useLocale();
  const updateSession = useSessionUpdate();
  const [typedText, setTypedText] = useState<string>();
  const isInvalid = typedText !== undefined && !v.is(NotesTextSchema, typedText);

  function changeText(text: string): void {
    setTypedText(text);
    const result = v.safeParse(NotesTextSchema, text);
    if (result.success) updateSession((session) => setItemNotes(session, itemIndex, result.output));
  }

  return (
    <>
      <Input
        multiline
        label={formatMessage('notes.label')}
        placeholder={formatMessage('notes.placeholder')}
        value={typedText ?? storedText}
        isInvalid={isInvalid}
        onChangeText={changeText}
        style={styles.input}
      />
      {isInvalid && <FieldError message={formatMessage('common.lengthRange', LOG_LIMITS.notes)} />}
    </>
  );
}

const styles = StyleSheet.create({ input: { paddingVertical: 10, fontSize: 16 } });
