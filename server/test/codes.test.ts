import { afterAll, describe, expect, test } from 'vitest';
import { createEmail, PASSWORD, startTestServer } from '../../test/harness/test-server';

const server = await startTestServer({ logLevel: 'silent' });
afterAll(server.close);
const { guest } = server;
const NEW_PASSWORD = 'plates-and-bars';

async function requestResetCode({ email }) {
  await guest.callApi('requestPasswordReset', { email });
  return server.readMailedCode(email);
}

const resetPassword = ({ email }, code) => guest.callApi('resetPassword', { email, code, password: NEW_PASSWORD });
const expectError = (request, code) => expect(request).rejects.toMatchObject({ code });

test("sign-up mails a code in the member's language, which confirms the address", async () => {
  const email = createEmail();
  const { token } = await guest.callApi('signUp', { email, password: PASSWORD, displayName: 'Иван', language: 'ru' });
  expect((await server.listMails(email))[0].subject).toMatch(/^Подтвердите/);
  const response = await server.sendRequest('POST', '/auth/confirm-email', {
    token,
    body: { code: await server.readMailedCode(email) },
  });
  expect(response.body.isEmailConfirmed).toBe(true);
});

test('a mail that the server refuses is sent again', async () => {
  server.mailbox.pendingFailureCount = 1;
  const member = await server.createMember();
  await expect(resetPassword(member, await requestResetCode(member))).resolves.toHaveProperty('token');
  expect(server.mailbox.pendingFailureCount).toBe(0);
});

test('mail to an address that does not exist is not retried', async () => {
  const { email } = await server.createMember({ email: 'typo@example.invalid' });
  await guest.callApi('requestPasswordReset', { email });
  expect(await server.listMails(email)).toEqual([]);
});

describe('a password reset', () => {
  test('replaces the password and revokes all tokens', async () => {
    const member = await server.createMember({ emailConfirmedAt: new Date() });
    await resetPassword(member, await requestResetCode(member));
    await expectError(member.callApi('getCurrentUser'), 'unauthenticated');
    await expect(guest.callApi('signIn', { email: member.email, password: NEW_PASSWORD })).resolves.toHaveProperty(
      'token',
    );
  });

  test('answers an unknown address without sending mail', async () => {
    const email = createEmail();
    expect(await guest.callApi('requestPasswordReset', { email })).toEqual({});
    expect(await server.listMails(email)).toEqual([]);
  });
});

describe('a code', () => {
  test('is not stored', async () => {
    const member = await server.createMember();
    const code = await requestResetCode(member);
    expect(await server.runSql('select code_hash from codes where user_id = $1', [member.id])).toEqual([
      { code_hash: expect.not.stringContaining(code) },
    ]);
  });

  test('works once', async () => {
    const member = await server.createMember();
    const code = await requestResetCode(member);
    await resetPassword(member, code);
    await expectError(resetPassword(member, code), 'wrong_code');
  });

  test('expires after ten minutes', async () => {
    const member = await server.createMember();
    const code = await requestResetCode(member);
    await server.runSql(`update codes set expires_at = expires_at - interval '10 minutes' where user_id = $1`, [
      member.id,
    ]);
    await expectError(resetPassword(member, code), 'wrong_code');
  });

  test('is void after five wrong attempts', async () => {
    const member = await server.createMember();
    await member.callApi('requestEmailConfirmation');
    const code = await server.readMailedCode(member.email);
    await Promise.allSettled(
      Array.from({ length: 5 }, () =>
        member.callApi('confirmEmail', { code: code === '00000000' ? '11111111' : '00000000' }),
      ),
    );
    await expectError(member.callApi('confirmEmail', { code }), 'wrong_code');
  });

  test('serves only its own purpose', async () => {
    const member = await server.createMember();
    await member.callApi('requestEmailConfirmation');
    await expectError(resetPassword(member, await server.readMailedCode(member.email)), 'wrong_code');
  });
});

describe('a password change', () => {
  test('needs the current password', async () => {
    const member = await server.createMember();
    await expectError(
      member.callApi('changePassword', { currentPassword: 'wrong', password: NEW_PASSWORD }),
      'wrong_password',
    );
  });

  test('signs out only the other devices', async () => {
    const member = await server.createMember();
    const otherDevice = await guest.callApi('signIn', member);
    await member.callApi('changePassword', { currentPassword: PASSWORD, password: NEW_PASSWORD });
    expect((await server.sendRequest('GET', '/me', otherDevice)).status).toBe(401);
    expect((await server.sendRequest('GET', '/me', member)).status).toBe(200);
  });
});
