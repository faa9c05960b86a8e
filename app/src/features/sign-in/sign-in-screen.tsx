import { ACCOUNT_ROUTES, type Authentication } from '@workout/core/api/accounts';
import { hasErrorCode } from '@workout/core/api/errors';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import * as v from 'valibot';
import { completeSignIn, completeSignUp } from '../../data/accounts';
import { useAppData } from '../../data/app-data';
import { useRouteQuery } from '../../data/server-queries';
import { saveSetting, useWeightUnit } from '../../data/settings';
import { useUser } from '../../data/user';
import { Button } from '../../ui/button';
import { useLocale } from '../../ui/locale';
import { goBack } from '../../ui/navigation';
import { SegmentedControl } from '../../ui/segmented-control';
import { FormScreen, useServerForm } from '../../ui/server-form';
import { Text } from '../../ui/text';
import { DisplayNameField, EmailField, PasswordField } from './account-fields';
import { GoogleStep, type GoogleRequest } from './google-step';
import { pendingAction } from './member-action';
import { TermsNotice } from './public-pages';
import { ResetPassword } from './reset-password';

const MODES = ['signUp', 'signIn'] as const;
const FORM_SCHEMAS = {
  signUp: v.omit(ACCOUNT_ROUTES.signUp.input, ['language']),
  signIn: v.object({ ...ACCOUNT_ROUTES.signIn.input.entries, displayName: v.string() }),
};

export function SignInScreen(): ReactNode {
  const data = useAppData();
  const { GoogleButton } = data.device;
  const navigation = useNavigation();
  const units = useWeightUnit();
  const { language, formatMessage } = useLocale();
  const params = useLocalSearchParams<{ mode?: string }>();
  const [mode, setMode] = useState(MODES.find((value) => value === params.mode) ?? 'signUp');
  const [isResetting, setIsResetting] = useState(false);
  const [googleRequest, setGoogleRequest] = useState<GoogleRequest>();
  const googleClientId = useRouteQuery('getSignInOptions', {}).data?.googleClientId;
  useEffect(() => () => pendingAction.setState({ resume: undefined }), []);

  async function finishSignIn(authentication: Authentication, isNewAccount = false): Promise<void> {
    const account = await (isNewAccount ? completeSignUp : completeSignIn)(data, authentication);
    if (isNewAccount) await saveSetting(data, 'units', units);
    // The member can close the screen during the request.
    if (!navigation.isFocused()) return;
    const { resume } = pendingAction.getState();
    goBack();
    resume?.(account);
  }

  const form = useServerForm({
    schema: FORM_SCHEMAS[mode],
    defaultValues: { email: useUser()?.email ?? '', password: '', displayName: '' },
    sendValues: async (values) =>
      finishSignIn(await data.callPublicApi(mode, { ...values, language }), mode === 'signUp'),
    failureMessageId: 'signIn.unreachable',
  });

  function signInWithGoogle(idToken: string): void {
    data
      .callPublicApi('signInWithGoogle', { idToken, language })
      .then(finishSignIn)
      .catch((error: unknown) => {
        if (hasErrorCode(error, 'display_name_required')) setGoogleRequest({ idToken, missingField: 'displayName' });
        else if (hasErrorCode(error, 'code_required')) setGoogleRequest({ idToken, missingField: 'code' });
        else form.showError(error);
      });
  }

  if (isResetting)
    return (
      <ResetPassword
        initialEmail={form.methods.getValues('email')}
        onAuthenticated={finishSignIn}
        onClose={() => setIsResetting(false)}
      />
    );
  if (googleRequest) {
    return (
      <GoogleStep
        {...googleRequest}
        onAuthenticated={(authentication) => finishSignIn(authentication, googleRequest.missingField === 'displayName')}
        onClose={() => setGoogleRequest(undefined)}
      />
    );
  }
  return (
    <FormScreen
      form={form}
      title={formatMessage(`signIn.title.${mode}`)}
      message={mode === 'signUp' ? formatMessage('signIn.reason') : undefined}
      submitLabel={formatMessage(`signIn.submit.${mode}`)}
      onClose={goBack}
    >
      {googleClientId && (
        <GoogleButton
          clientId={googleClientId}
          language={language}
          onIdToken={signInWithGoogle}
          onError={form.showError}
        />
      )}
      <SegmentedControl
        label={formatMessage('signIn.modeLabel')}
        values={MODES}
        getLabel={(value) => formatMessage(`signIn.mode.${value}`)}
        selectedValue={mode}
        onChange={(value) => {
          form.methods.clearErrors();
          form.showError(undefined);
          setMode(value);
        }}
      />
      <EmailField onSubmitEditing={() => form.methods.setFocus('password')} />
      <PasswordField
        label={formatMessage('signIn.password')}
        isNew={mode === 'signUp'}
        onSubmitEditing={mode === 'signUp' ? () => form.methods.setFocus('displayName') : form.submitForm}
      />
      {mode === 'signUp' ? (
        <>
          <DisplayNameField onSubmitEditing={form.submitForm} />
          <Text variant="caption" color="mutedText">
            {formatMessage('google.displayName.message')}
          </Text>
          <TermsNotice />
        </>
      ) : (
        <Button variant="link" label={formatMessage('password.forgot')} onPress={() => setIsResetting(true)} />
      )}
    </FormScreen>
  );
}
