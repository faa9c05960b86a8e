import { ACCOUNT_ROUTES, type Authentication } from '@workout/core/api/accounts';
import { useState, type ReactNode } from 'react';
import { useAppData } from '../../data/app-data';
import { Button } from '../../ui/button';
import { useLocale } from '../../ui/locale';
import { FormScreen, useServerForm } from '../../ui/server-form';
import { CodeField, EmailField, PasswordField } from './account-fields';

interface ResetPasswordProps {
  initialEmail: string;
  onAuthenticated: (authentication: Authentication) => Promise<void>;
  onClose: () => void;
}

export function ResetPassword({ initialEmail, onAuthenticated, onClose }: ResetPasswordProps): ReactNode {
  const { callPublicApi } = useAppData();
  const { formatMessage } = useLocale();
  const [isCodeSent, setIsCodeSent] = useState(false);
  const passwordForm = useServerForm({
    schema: ACCOUNT_ROUTES.resetPassword.input,
    defaultValues: { email: '', code: '', password: '' },
    sendValues: (values) => callPublicApi('resetPassword', values).then(onAuthenticated),
  });
  const emailForm = useServerForm({
    schema: ACCOUNT_ROUTES.requestPasswordReset.input,
    defaultValues: { email: initialEmail },
    async sendValues({ email }) {
      await callPublicApi('requestPasswordReset', { email });
      passwordForm.methods.setValue('email', email);
      setIsCodeSent(true);
    },
  });

  const title = formatMessage('password.resetTitle');
  return isCodeSent ? (
    <FormScreen
      key="password"
      form={passwordForm}
      title={title}
      message={formatMessage('code.sentIfKnown')}
      submitLabel={formatMessage('password.save')}
      onClose={onClose}
    >
      <CodeField />
      <PasswordField isNew label={formatMessage('password.new')} onSubmitEditing={passwordForm.submitForm} />
      <Button variant="link" label={formatMessage('code.sendAgain')} onPress={() => setIsCodeSent(false)} />
    </FormScreen>
  ) : (
    <FormScreen key="email" form={emailForm} title={title} submitLabel={formatMessage('code.send')} onClose={onClose}>
      <EmailField onSubmitEditing={emailForm.submitForm} />
    </FormScreen>
  );
}
