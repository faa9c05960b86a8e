import { expect, test } from 'vitest';
import { startMailbox } from '../../dev/stand-ins/mailbox';
import { createTestClient } from '../harness/test-client';
import { createEmail, PASSWORD } from '../harness/test-server';
import { startDeployment } from './deployment';

test('a member who signs up while the mail server is down gets a valid code when it is back', async () => {
  const { deployment, serverProcess } = await startDeployment();
  const email = createEmail();

  await deployment.mailbox.close();
  const { token } = await deployment.guest.callApi('signUp', { email, password: PASSWORD, displayName: 'Test member' });
  await expect.poll(serverProcess.readLogEntries).toContainEqual(expect.objectContaining({ source: 'sendCode' }));
  deployment.mailbox = await startMailbox(Number(new URL(deployment.settings.SMTP_URL).port));

  const code = await deployment.readMailedCode(email);
  const user = await createTestClient(deployment, token).callApi('confirmEmail', { code });
  expect(user.isEmailConfirmed).toBe(true);
});
