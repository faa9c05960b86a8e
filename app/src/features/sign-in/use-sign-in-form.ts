import { valibotResolver } from '@hookform/resolvers/valibot';
import { ACCOUNT_ROUTES } from '@workout/core/api/accounts';
import { hasErrorCode } from '@workout/core/api/errors';
import type { MessageId } from '@workout/core/messages/messages';
import { useNavigation } from 'expo-router';
import { useState } from 'react';
import { useForm, useFormState, type Control } from 'react-hook-form';
import * as v from 'valibot';
import { completeSignIn } from '../../data/accounts';
import { useAppData } from '../../data/app-data';
import { saveSetting, useWeightUnit } from '../../data/settings';
import { useLocale } from '../../ui/locale';
import { goBack } from '../../ui/navigation';
import { pendingAction } from './member-action';

export const SIGN_IN_MODES = ['signUp', 'signIn'] as const;
export type SignInMode = (typeof SIGN_IN_MODES)[number];

const FORM_SCHEMAS = {
  signUp: v.omit(ACCOUNT_ROUTES.signUp.input, ['language']),
  signIn: v.object({ ...ACCOUNT_ROUTES.signIn.input.entries, displayName: v.string() }),
};
type FormValues = v.InferInput<typeof FORM_SCHEMAS.signUp>;

interface SignInForm {
  control: Control<FormValues>;
  focusField: (name: keyof FormValues) => void;
  submitForm: () => void;
  clearErrors: () => void;
  isSubmitting: boolean;
  /** A failure that concerns no single field. */
  requestError: MessageId | undefined;
}

export function useSignInForm(mode: SignInMode, initialEmail: string): SignInForm {
  const data = useAppData();
  const navigation = useNavigation();
  const { language } = useLocale();
  const units = useWeightUnit();
  const [requestError, setRequestError] = useState<MessageId>();
  const form = useForm<FormValues>({
    defaultValues: { email: initialEmail, password: '', displayName: '' },
    resolver: valibotResolver(FORM_SCHEMAS[mode]),
  });
  const { isSubmitting } = useFormState({ control: form.control });

  async function signIn(values: FormValues): Promise<void> {
    setRequestError(undefined);
    const account = await completeSignIn(data, await data.callPublicApi(mode, { ...values, language }));
    if (mode === 'signUp') await saveSetting(data, 'units', units);
    // The member can close the screen during the request.
    if (!navigation.isFocused()) return;
    const { resume } = pendingAction.getState();
    goBack();
    resume?.(account);
  }

  function showError(error: unknown): void {
    if (hasErrorCode(error, 'email_taken')) form.setError('email', { type: 'email_taken' }, { shouldFocus: true });
    else if (hasErrorCode(error, 'common_password'))
      form.setError('password', { type: 'common_password' }, { shouldFocus: true });
    else if (hasErrorCode(error, 'wrong_credentials')) setRequestError('signIn.wrongCredentials');
    else if (hasErrorCode(error, 'rate_limited')) setRequestError('signIn.rateLimited');
    else setRequestError('signIn.unreachable');
  }

  return {
    control: form.control,
    focusField: form.setFocus,
    submitForm() {
      if (!isSubmitting) void form.handleSubmit((values) => signIn(values).catch(showError))();
    },
    clearErrors() {
      form.clearErrors();
      setRequestError(undefined);
    },
    isSubmitting,
    requestError,
  };
}
