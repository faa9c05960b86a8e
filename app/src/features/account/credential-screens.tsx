import { ACCOUNT_ROUTES } from '@workout/core/api/accounts';
import type { ReactNode } from 'react';
import { useAppData } from '../../data/app-data';
import { useCallApi } from '../../data/server-queries';
import { saveUser, useUser } from '../../data/user';
import { Button } from '../../ui/button';
import { useLocale } from '../../ui/locale';
import { goBack } from '../../ui/navigation';
import { FormScreen, useServerForm } from '../../ui/server-form';
import { showToast } from '../../ui/toast';
import { CodeField, PasswordField } from '../sign-in/account-fields';

export function ConfirmEmailScreen(): ReactNode {
  const data = useAppData();
  const callApi = useCallApi();
  const email = useUser()?.email ?? '';
  const { formatMessage } = useLocale();
  const form = useServerForm({
    schema: ACCOUNT_ROUTES.confirmEmail.input,
    defaultValues: { code: '' },
    async sendValues(values) {
      await saveUser(data, await callApi('confirmEmail', values));
      showToast(formatMessage('email.confirmed'));
      goBack();
    },
  });
  const message = formatMessage('code.sentTo', { email });
  const requestCode = (): void =>
    void callApi('requestEmailConfirmation', {}).then(() => showToast(message), form.showError);

  return (
    <FormScreen
      form={form}
      title={formatMessage('email.confirmTitle')}
      message={message}
      submitLabel={formatMessage('email.confirm')}
    >
      <CodeField onSubmitEditing={form.submitForm} />
      <Button variant="link" label={formatMessage('code.sendAgain')} onPress={requestCode} />
    </FormScreen>
  );
}

export function ChangePasswordScreen(): ReactNode {
  const callApi = useCallApi();
  const { formatMessage } = useLocale();
  const form = useServerForm({
    schema: ACCOUNT_ROUTES.changePassword.input,
    defaultValues: { currentPassword: '', password: '' },
    async sendValues(values) {
      await callApi('changePassword', values);
      showToast(formatMessage('password.changed'));
      goBack();
    },
  });
  return (
    <FormScreen form={form} title={formatMessage('password.changeTitle')} submitLabel={formatMessage('password.save')}>
      <PasswordField name="currentPassword" isNew={false} label={formatMessage('password.current')} />
      <PasswordField isNew label={formatMessage('password.new')} onSubmitEditing={form.submitForm} />
    </FormScreen>
  );
}
