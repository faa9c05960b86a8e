import { USER_LIMITS } from '@workout/core/model/user';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAccount } from '../../data/app-data';
import { Button, IconButton } from '../../ui/button';
import { FormField } from '../../ui/form-field';
import { useLocale } from '../../ui/locale';
import { goBack } from '../../ui/navigation';
import { ScrollPage, StackScreen } from '../../ui/screen';
import { SegmentedControl } from '../../ui/segmented-control';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { FieldError } from '../../ui/text-field';
import { layout } from '../../ui/theme';
import { pendingAction } from './member-action';
import { SIGN_IN_MODES, useSignInForm, type SignInMode } from './use-sign-in-form';

function TermsNotice(): ReactNode {
  const { formatMessage } = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View>
      <Text variant="caption" color="mutedText" style={layout.centeredText}>
        {formatMessage('terms.notice')}
      </Text>
      <Button variant="link" label={formatMessage('terms.title')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={formatMessage('terms.title')} onClose={() => setIsOpen(false)}>
          <Text style={layout.page}>{formatMessage('terms.text')}</Text>
        </Sheet>
      )}
    </View>
  );
}

export function SignInScreen(): ReactNode {
  const { formatMessage } = useLocale();
  const params = useLocalSearchParams<{ mode?: SignInMode }>();
  const [mode, setMode] = useState<SignInMode>(params.mode === 'signIn' ? 'signIn' : 'signUp');
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const { control, focusField, submitForm, clearErrors, isSubmitting, requestError } = useSignInForm(
    mode,
    useAccount()?.user.email ?? '',
  );
  useEffect(() => () => pendingAction.setState({ resume: undefined }), []);

  return (
    <StackScreen
      surface="card"
      onClose={goBack}
      footer={
        <>
          <FieldError message={requestError && formatMessage(requestError)} />
          <Button label={formatMessage(`signIn.submit.${mode}`)} isBusy={isSubmitting} onPress={submitForm} />
        </>
      }
    >
      <ScrollPage>
        <Text role="heading" variant="title">
          {formatMessage(`signIn.title.${mode}`)}
        </Text>
        <Text color="mutedText">{formatMessage('signIn.reason')}</Text>
        <SegmentedControl
          label={formatMessage('signIn.modeLabel')}
          values={SIGN_IN_MODES}
          getLabel={(value) => formatMessage(`signIn.mode.${value}`)}
          selectedValue={mode}
          onChange={(value) => {
            clearErrors();
            setMode(value);
          }}
        />
        <FormField
          control={control}
          name="email"
          label={formatMessage('signIn.email')}
          formatError={({ type }) =>
            formatMessage(type === 'email_taken' ? 'signIn.emailTaken' : 'signIn.emailInvalid')
          }
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="next"
          onSubmitEditing={() => focusField('password')}
        />
        <FormField
          control={control}
          name="password"
          label={formatMessage('signIn.password')}
          formatError={({ type }) =>
            type === 'common_password'
              ? formatMessage('signIn.passwordCommon')
              : formatMessage('common.lengthRange', USER_LIMITS.password)
          }
          secureTextEntry={!isPasswordVisible}
          autoComplete={mode === 'signUp' ? 'new-password' : 'current-password'}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint={mode === 'signUp' ? 'next' : 'done'}
          onSubmitEditing={mode === 'signUp' ? () => focusField('displayName') : submitForm}
          trailing={
            <IconButton
              icon={isPasswordVisible ? 'hide' : 'show'}
              color="mutedText"
              label={formatMessage(isPasswordVisible ? 'signIn.hideCharacters' : 'signIn.showCharacters')}
              onPress={() => setIsPasswordVisible(!isPasswordVisible)}
            />
          }
        />
        {mode === 'signUp' && (
          <>
            <FormField
              control={control}
              name="displayName"
              label={formatMessage('signIn.displayName')}
              formatError={() => formatMessage('common.lengthRange', USER_LIMITS.displayName)}
              autoComplete="nickname"
              enterKeyHint="done"
              onSubmitEditing={submitForm}
            />
            <TermsNotice />
          </>
        )}
      </ScrollPage>
    </StackScreen>
  );
}
