import type { Authentication } from '@workout/core/api/accounts';
import { CodeSchema, DisplayNameSchema } from '@workout/core/model/user';
import type { ReactNode } from 'react';
import * as v from 'valibot';
import { useAppData } from '../../data/app-data';
import { useLocale } from '../../ui/locale';
import { FormScreen, useServerForm } from '../../ui/server-form';
import { CodeField, DisplayNameField } from './account-fields';
import { TermsNotice } from './public-pages';

const SCHEMAS = { displayName: v.object({ displayName: DisplayNameSchema }), code: v.object({ code: CodeSchema }) };

export interface GoogleRequest {
  idToken: string;
  missingField: keyof typeof SCHEMAS;
}

interface GoogleStepProps extends GoogleRequest {
  onAuthenticated: (authentication: Authentication) => Promise<void>;
  onClose: () => void;
}

/** Asks for the name of a new account, or for the mailed code that joins an existing one. */
export function GoogleStep({ idToken, missingField, onAuthenticated, onClose }: GoogleStepProps): ReactNode {
  const { callPublicApi } = useAppData();
  const { language, formatMessage } = useLocale();
  const form = useServerForm<{ displayName?: string; code?: string }>({
    schema: SCHEMAS[missingField],
    defaultValues: { [missingField]: '' },
    sendValues: (values) => callPublicApi('signInWithGoogle', { ...values, idToken, language }).then(onAuthenticated),
    failureMessageId: 'signIn.unreachable',
  });
  return (
    <FormScreen
      form={form}
      title={formatMessage(`google.${missingField}.title`)}
      message={formatMessage(`google.${missingField}.message`)}
      submitLabel={formatMessage('player.continue')}
      onClose={onClose}
    >
      {missingField === 'code' ? (
        <CodeField onSubmitEditing={form.submitForm} />
      ) : (
        <DisplayNameField onSubmitEditing={form.submitForm} />
      )}
      {missingField === 'displayName' && <TermsNotice />}
    </FormScreen>
  );
}
