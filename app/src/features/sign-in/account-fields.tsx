import { USER_LIMITS } from '@workout/core/model/user';
import { useState, type ReactNode } from 'react';
import { IconButton } from '../../ui/button';
import { FormField } from '../../ui/form-field';
import { useLocale } from '../../ui/locale';

interface FieldProps {
  onSubmitEditing?: () => void;
}

export function EmailField(props: FieldProps): ReactNode {
  const { formatMessage } = useLocale();
  return (
    <FormField
      {...props}
      name="email"
      label={formatMessage('signIn.email')}
      invalidText={formatMessage('signIn.emailInvalid')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}

interface PasswordFieldProps extends FieldProps {
  name?: 'password' | 'currentPassword';
  label: string;
  isNew: boolean;
}

export function PasswordField({ name = 'password', isNew, ...props }: PasswordFieldProps): ReactNode {
  const { formatMessage } = useLocale();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormField
      {...props}
      name={name}
      invalidText={formatMessage('common.lengthRange', USER_LIMITS.password)}
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isVisible ? 'hide' : 'show'}
          color="mutedText"
          label={formatMessage(isVisible ? 'signIn.hideCharacters' : 'signIn.showCharacters')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}

export function DisplayNameField(props: FieldProps): ReactNode {
  const { formatMessage } = useLocale();
  return (
    <FormField
      {...props}
      name="displayName"
      label={formatMessage('signIn.displayName')}
      invalidText={formatMessage('common.lengthRange', USER_LIMITS.displayName)}
      autoComplete="nickname"
    />
  );
}

export function CodeField(props: FieldProps): ReactNode {
  const { formatMessage } = useLocale();
  return (
    <FormField
      {...props}
      name="code"
      label={formatMessage('code.label')}
      invalidText={formatMessage('code.invalid')}
      inputMode="numeric"
      autoComplete="one-time-code"
    />
  );
}
