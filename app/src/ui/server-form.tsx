import { valibotResolver } from '@hookform/resolvers/valibot';
import { ApiError } from '@workout/core/api/errors';
import type { MessageId } from '@workout/core/messages/messages';
import { useState, type ReactNode } from 'react';
import {
  FormProvider,
  useForm,
  useFormState,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type * as v from 'valibot';
import { Button } from './button';
import { useLocale } from './locale';
import { findErrorExplanation, getRequestErrorId } from './request-errors';
import { ScrollPage, StackScreen } from './screen';
import { Text } from './text';
import { FieldError } from './text-field';

interface ServerFormOptions<Values> {
  schema: v.GenericSchema<Values>;
  defaultValues: DefaultValues<Values>;
  sendValues: (values: Values) => Promise<void>;
  /** Replaces the general message for a failure that has no explanation. */
  failureMessageId?: MessageId;
}

interface ServerForm<Values extends FieldValues> {
  methods: UseFormReturn<Values>;
  submitForm: () => void;
  /** Shows `error` beside the field that it names, or else above the button. Undefined clears the latter. */
  showError: (error: unknown) => void;
  isSubmitting: boolean;
  requestError: string | undefined;
}

export function useServerForm<Values extends FieldValues>({
  schema,
  defaultValues,
  sendValues,
  failureMessageId,
}: ServerFormOptions<Values>): ServerForm<Values> {
  const { formatMessage } = useLocale();
  const methods = useForm<Values>({ defaultValues, resolver: valibotResolver(schema) });
  const { isSubmitting } = useFormState({ control: methods.control });
  const [requestError, setRequestError] = useState<string>();

  function showError(error: unknown): void {
    if (error === undefined) return setRequestError(undefined);
    const message = formatMessage(findErrorExplanation(error) ?? failureMessageId ?? getRequestErrorId(error));
    const field = Object.keys(defaultValues).find((name) => error instanceof ApiError && error.fields?.[name]);
    if (field) methods.setError(field as Path<Values>, { type: 'server', message }, { shouldFocus: true });
    else setRequestError(message);
  }

  function submitForm(): void {
    setRequestError(undefined);
    if (!isSubmitting) void methods.handleSubmit((values) => sendValues(values).catch(showError))();
  }

  return { methods, submitForm, showError, isSubmitting, requestError };
}

interface FormScreenProps<Values extends FieldValues> {
  form: ServerForm<Values>;
  title: string;
  message?: string;
  submitLabel: string;
  onClose?: () => void;
  children: ReactNode;
}

export function FormScreen<Values extends FieldValues>({
  form,
  title,
  message,
  submitLabel,
  onClose,
  children,
}: FormScreenProps<Values>): ReactNode {
  return (
    <StackScreen
      surface="card"
      onClose={onClose}
      footer={
        <>
          <FieldError message={form.requestError} />
          <Button label={submitLabel} isBusy={form.isSubmitting} onPress={form.submitForm} />
        </>
      }
    >
      <ScrollPage>
        <Text role="heading" variant="title">
          {title}
        </Text>
        {message !== undefined && <Text color="mutedText">{message}</Text>}
        <FormProvider {...form.methods}>{children}</FormProvider>
      </ScrollPage>
    </StackScreen>
  );
}
