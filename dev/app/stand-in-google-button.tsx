import { useDevice } from '@workout/app/src/data/app-data';
import type { GoogleButtonProps } from '@workout/app/src/device/device';
import { Button } from '@workout/app/src/ui/button';
import { showDialog } from '@workout/app/src/ui/dialog';
import type { ReactNode } from 'react';

// The first address is proved by Google itself; joining the sample account with the second needs a mailed code.
const EMAILS = ['sample.member@gmail.com', 'leo@example.com'];

export function StandInGoogleButton({ onIdToken, onError }: GoogleButtonProps): ReactNode {
  const { apiUrl } = useDevice();
  function fetchIdToken(email: string): void {
    fetch(`${apiUrl}/dev/google-token?email=${email}`)
      .then((response) => response.text())
      .then(onIdToken, onError);
  }
  const actions = EMAILS.map((email) => ({ label: email, onPress: () => fetchIdToken(email) }));
  return (
    <Button
      variant="secondary"
      label="Google"
      onPress={() => showDialog({ title: 'Google stand-in', isMenu: true, actions })}
    />
  );
}
