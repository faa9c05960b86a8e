import { afterAll, expect, test } from 'vitest';
import { STAND_IN_CLIENT_ID, startGoogleIssuer } from '../../dev/stand-ins/google-issuer';
import { createEmail, PASSWORD, startTestServer } from '../../test/harness/test-server';
import { createGoogleVerifier } from '../src/outside/google';

const server = await startTestServer();
afterAll(server.close);
const { guest, googleIssuer } = server;

const signIn = async (claims, input) =>
  guest.callApi('signInWithGoogle', { idToken: await googleIssuer.signIdToken(claims), ...input });
const expectError = (request, code) => expect(request).rejects.toMatchObject({ code });

test('a new identity is asked for a display name, and then gets an account', async () => {
  const email = createEmail('gmail.com');
  await expectError(signIn({ email }), 'display_name_required');
  expect((await signIn({ email }, { displayName: 'New member' })).user).toMatchObject({
    email,
    isEmailConfirmed: true,
    hasPassword: false,
  });
});

test('an identity keeps its account when its address changes', async () => {
  const sub = '109876543210987654321';
  const { user } = await signIn({ sub, email: createEmail() }, { displayName: 'New member' });
  expect((await signIn({ sub, email: createEmail(), iss: 'accounts.google.com' })).user.id).toBe(user.id);
});

test.each([
  ['gmail.com', {}],
  ['example.com', { hd: 'example.com' }],
])('a proved address at %s joins a confirmed account, which keeps its password', async (domain, claims) => {
  const member = await server.createMember({ email: createEmail(domain), emailConfirmedAt: new Date() });
  expect((await signIn({ ...claims, email: member.email })).user).toMatchObject({ id: member.id, hasPassword: true });
});

test('joining an unconfirmed account drops its password and tokens', async () => {
  const member = await server.createMember({ email: createEmail('gmail.com') });
  await signIn({ email: member.email });
  await expectError(member.callApi('getCurrentUser'), 'unauthenticated');
  await expectError(guest.callApi('signIn', member), 'wrong_credentials');
});

test.each([
  ['example.com', {}],
  ['gmail.com', { email_verified: false }],
])('an unproved address at %s joins only with a mailed code', async (domain, claims) => {
  const { id, email } = await server.createMember({ email: createEmail(domain) });
  await expectError(signIn({ ...claims, email }), 'code_required');
  expect((await signIn({ ...claims, email }, { code: await server.readMailedCode(email) })).user.id).toBe(id);
});

test('the owner of an address removes an unproved identity by resetting the password', async () => {
  const email = createEmail();
  await signIn({ email }, { displayName: 'Squatter' });
  await guest.callApi('requestPasswordReset', { email });
  await guest.callApi('resetPassword', { email, code: await server.readMailedCode(email), password: PASSWORD });
  await expectError(signIn({ email }), 'code_required');
});

test.each([{ aud: 'another-client' }, { iss: 'https://issuer.example' }, { exp: 1 }])(
  'a token with %j is refused',
  async (claims) => {
    await expectError(signIn({ ...claims, email: createEmail() }), 'wrong_credentials');
  },
);

test('a token with another signing key is refused', async () => {
  const otherIssuer = await startGoogleIssuer();
  otherIssuer.close();
  await expectError(
    guest.callApi('signInWithGoogle', { idToken: await otherIssuer.signIdToken({ email: createEmail() }) }),
    'wrong_credentials',
  );
});

test('without client ids, every token is refused', async () => {
  const idToken = await googleIssuer.signIdToken({ email: createEmail() });
  await expectError(createGoogleVerifier(googleIssuer.jwksUrl, []).verifyIdToken(idToken), 'wrong_credentials');
});

test('a failure to fetch the keys is not a refusal', async () => {
  const idToken = await googleIssuer.signIdToken({ email: createEmail() });
  await expectError(
    createGoogleVerifier(`${server.url}/missing`, [STAND_IN_CLIENT_ID]).verifyIdToken(idToken),
    'unavailable',
  );
});
