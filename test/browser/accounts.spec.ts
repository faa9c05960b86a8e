import { expect } from '@playwright/test';
import { createImage } from '../harness/images';
import { createEmail } from '../harness/test-server';
import { test } from './fixtures';

const NEW_PASSWORD = 'plates-and-bars';

/** Runs in the page in place of Google's script. */
function installGoogleScript(credential) {
  let handleCredential;
  const id = {
    initialize: ({ callback }) => (handleCredential = callback),
    renderButton: (parent) =>
      parent.append(
        Object.assign(document.createElement('button'), {
          textContent: 'Google',
          onclick: () => handleCredential({ credential }),
        }),
      ),
  };
  window.google = { accounts: { id } };
}

test('a new Google identity chooses a name, and the action continues', async ({ app, server, page }) => {
  const idToken = await server.googleIssuer.signIdToken({ email: createEmail('gmail.com') });
  await page.route('https://accounts.google.com/gsi/client', (route) =>
    route.fulfill({ contentType: 'text/javascript', body: `(${installGoogleScript})('${idToken}')` }),
  );
  await app.openPath('workouts');
  await app.pressButton('New workout');
  await app.pressButton('Google');
  await expect(app.getByRole('heading', 'Choose your name')).toBeVisible();
  await app.getField('Display name').fill('Googler');
  await app.pressButton('Continue');
  await expect(app.getByRole('heading', 'New workout')).toBeVisible();
});

test('a forgotten password is reset with the mailed code', async ({ app, server, member }) => {
  await app.openPath('profile');
  await app.pressButton('Sign in');
  await app.getField('E-mail').fill(member.email);
  await app.pressButton('Forgot your password?');
  await app.pressButton('Send code');
  await app.getField('New password').fill(NEW_PASSWORD);
  await app.getField('Code').fill(await server.readMailedCode(member.email));
  await app.pressButton('Save password');
  await expect(app.getByRole('heading', 'Test member')).toBeVisible();
});

test('the address is confirmed with the code from sign-up', async ({ app, server }) => {
  await app.openPath('profile');
  await app.pressButton('Sign up');
  const { email } = await app.signUp();
  await app.pressButton(/^Confirm your e-mail/);
  await app.getField('Code').fill(await server.readMailedCode(email));
  await app.pressButton('Confirm');
  await expect(app.getText('Your e-mail is confirmed')).toBeVisible();
  await expect(app.getByRole('button', /^Confirm your e-mail/)).toBeHidden();
});

test('a password change explains a refusal beside its field', async ({ app, member }) => {
  await app.signIn(member);
  await app.pressButton('Change password');
  await app.getField('Current password').fill(member.password);
  await app.getField('New password').fill('password1');
  await app.pressButton('Save password');
  await expect(app.getByRole('alert')).toContainText('too easy to guess');
  await expect(app.getField('New password')).toBeFocused();
});

test('the profile is edited with an avatar', async ({ app, member }) => {
  await app.signIn(member);
  await app.pressButton('Edit');
  await app.pickFile('Choose photo', await createImage().jpeg().toBuffer());
  await expect(app.getByRole('button', 'Remove')).toBeVisible();
  await app.getField('Display name').fill('Renamed');
  await app.getField('Bio').fill('Lifts things');
  await app.pressButton('Save');
  await expect(app.getByRole('heading', 'Renamed')).toBeVisible();
  expect(await member.callApi('getCurrentUser')).toMatchObject({
    bio: 'Lifts things',
    avatarUrl: expect.stringMatching(/^\/files\//),
  });
});

test('deleting the account signs out at once', async ({ app, member }) => {
  await app.signIn(member);
  await app.pressButton('Delete account');
  await app.pressDialogButton('Delete my account');
  await expect(app.getByRole('button', 'Sign up')).toBeVisible();
  expect((await member.sendRequest('GET', '/me')).status).toBe(401);
});
