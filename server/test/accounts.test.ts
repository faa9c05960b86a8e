import { createDecoder, createSigner } from 'fast-jwt';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { DEV_TOKEN_SECRET } from '../../dev/start-server';
import { createEmail, PASSWORD, startTestServer } from '../../test/harness/test-server';
import { HOURLY_LIMITS } from '../src/http/rate-limit';

const server = await startTestServer();
afterAll(server.close);

const signUp = (overrides) =>
  server.sendRequest('POST', '/auth/sign-up', {
    body: { email: createEmail(), password: PASSWORD, displayName: 'Test member', ...overrides },
  });
const signIn = (email, password) => server.sendRequest('POST', '/auth/sign-in', { body: { email, password } });
const getCurrentUser = (token) => server.sendRequest('GET', '/me', { token });

describe('sign-up', () => {
  test('signs in at once', async () => {
    const { body } = await signUp({ displayName: ' 力量 ' });
    expect(await getCurrentUser(body.token)).toEqual({ status: 200, body: { ...body.user, displayName: '力量' } });
  });

  test('refuses an address that is taken, in any letter case', async () => {
    const { email } = await server.createMember();
    expect(await signUp({ email: email.toUpperCase() })).toMatchObject({ status: 409, body: { code: 'email_taken' } });
  });

  test('creates one account from two simultaneous requests', async () => {
    const email = createEmail();
    const responses = await Promise.all([signUp({ email }), signUp({ email })]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  test.each(['password', 'Password1', '12345678', 'qwertyuiop', 'яяяяяяяя'])(
    'refuses the common password %s',
    async (password) => {
      expect(await signUp({ password })).toMatchObject({
        status: 400,
        body: { code: 'common_password', fields: { password: 'Too common' } },
      });
    },
  );

  test('stores a bcrypt hash of cost 12', async () => {
    const { id } = (await signUp()).body.user;
    expect(await server.runSql('select password_hash from users where id = $1', [id])).toEqual([
      { password_hash: expect.stringMatching(/^\$2b\$12\$/) },
    ]);
  });
});

describe('sign-in', () => {
  test('ignores the letter case of the address and spaces around it', async () => {
    const { email, id } = await server.createMember();
    expect((await signIn(` ${email.toUpperCase()} `, PASSWORD)).body.user.id).toBe(id);
  });

  test('answers a wrong password like an unknown address', async () => {
    const { email } = await server.createMember();
    const response = await signIn(email, 'not-the-password');
    expect(response.status).toBe(401);
    expect(await signIn(createEmail(), PASSWORD)).toEqual(response);
  });

  test('distinguishes passwords that differ after 72 bytes', async () => {
    const prefix = 'длинный'.repeat(10);
    const { email } = (await signUp({ password: `${prefix}1` })).body.user;
    expect((await signIn(email, `${prefix}2`)).status).toBe(401);
    expect((await signIn(email, `${prefix}1`)).status).toBe(200);
  });

  test('is limited per address', async () => {
    const limitedServer = await startTestServer({ hourlyLimits: { ...HOURLY_LIMITS, signInsPerEmail: 1 } });
    onTestFinished(limitedServer.close);
    const attemptSignIn = async (email) =>
      (await limitedServer.sendRequest('POST', '/auth/sign-in', { body: { email, password: PASSWORD } })).status;
    expect([
      await attemptSignIn('a@example.com'),
      await attemptSignIn('a@example.com'),
      await attemptSignIn('b@example.com'),
    ]).toEqual([401, 429, 401]);
  });
});

describe('a token', () => {
  test('ends at sign-out, while those of other devices stay valid', async () => {
    const { email, token } = await server.createMember();
    const otherToken = (await signIn(email, PASSWORD)).body.token;
    await server.sendRequest('POST', '/auth/sign-out', { token });
    expect((await getCurrentUser(token)).status).toBe(401);
    expect((await getCurrentUser(otherToken)).status).toBe(200);
  });

  test.each([
    ['is accepted when signed again unchanged', DEV_TOKEN_SECRET, {}, 200],
    ['is refused after it expires', DEV_TOKEN_SECRET, { exp: 1 }, 401],
    ['is refused with another signature', 'another-secret', {}, 401],
  ])('%s', async (_, key, changedClaims, expectedStatus) => {
    const { token } = await server.createMember();
    const changedToken = createSigner({ key })({ ...createDecoder()(token), ...changedClaims });
    expect((await getCurrentUser(changedToken)).status).toBe(expectedStatus);
  });
});

test('a sign-in removes the expired ones of its member', async () => {
  const { id, email, password } = await server.createMember();
  await server.runSql(
    `insert into sign_ins select gen_random_uuid(), $1, now() - days * interval '1 day' from unnest('{179, 181}'::int[]) as days`,
    [id],
  );
  await signIn(email, password);
  expect(
    await server.runSql(
      `select date_part('day', now() - created_at) as days from sign_ins where user_id = $1 order by 1`,
      [id],
    ),
  ).toEqual([{ days: 0 }, { days: 0 }, { days: 179 }]);
});

test('the current user reflects synced settings', async () => {
  const member = await server.createMember({ deviceLanguage: 'fr' });
  await member.pushDocuments({ kind: 'setting', id: 'units', body: { units: 'lb' } });
  expect((await getCurrentUser(member.token)).body).toMatchObject({ language: 'fr', units: 'lb' });
});

test('each of many simultaneous requests is authenticated by its own token', async () => {
  const [signedOutMember, ...members] = await server.createMembers(30);
  await signedOutMember.callApi('signOut');
  const responses = await Promise.all([...members, signedOutMember].map((member) => member.sendRequest('GET', '/me')));
  expect(responses.map(({ body }) => body.id ?? body.code)).toEqual([
    ...members.map(({ id }) => id),
    'unauthenticated',
  ]);
});
