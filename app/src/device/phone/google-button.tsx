// Expo Go crashes on this import, so only the production entry point reaches this file.
import { GoogleSignin, GoogleSigninButton } from '@react-native-google-signin/google-signin';
import type { ReactNode } from 'react';
import type { GoogleButtonProps } from '../device';

export function PhoneGoogleButton({ clientId, onIdToken, onError }: GoogleButtonProps): ReactNode {
  const iosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;
  if (process.env.EXPO_OS === 'ios' && !iosClientId) return null;

  async function signIn(): Promise<void> {
    GoogleSignin.configure({ webClientId: clientId, iosClientId });
    await GoogleSignin.hasPlayServices();
    const { data } = await GoogleSignin.signIn();
    // The app has its own token from here on; signing out lets the member choose an account next time.
    await GoogleSignin.signOut();
    if (data?.idToken) onIdToken(data.idToken);
  }
  return (
    <GoogleSigninButton
      size={GoogleSigninButton.Size.Wide}
      style={{ alignSelf: 'center' }}
      onPress={() => void signIn().catch(onError)}
    />
  );
}
