import { createHmac, randomInt } from 'node:crypto';
import { ApiError } from '@workout/core/api/errors';
import { CODE_LENGTH } from '@workout/core/model/user';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { codes, users } from '../../db/account-tables';
import { enqueueJob, type JobPayloads } from '../../jobs/queue';
import { formatMessage } from '../../localization';
import type { Services } from '../../services';
import { findUser, findUserRow, type UserRow } from './users';

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;

type CodeKey = JobPayloads['sendCode'];

/** Keyed, because a plain hash of a few digits is reversed in an instant. */
function hashCode({ tokenSecret }: Services, { userId, purpose }: CodeKey, code: string): string {
  return createHmac('sha256', tokenSecret).update(`code:${userId}:${purpose}:${code}`).digest('base64url');
}

/** Queues a code for the account with `email`. An address without an account gets no error. */
export async function requestCode(
  services: Services,
  email: string,
  purpose: CodeKey['purpose'],
  ipAddress: string,
): Promise<void> {
  await services.consumeRateLimit('codesPerIp', ipAddress);
  await services.consumeRateLimit('codesPerEmail', email);
  const user = await findUserRow(services.database, eq(users.email, email));
  if (user) await enqueueJob(services.database, 'sendCode', { userId: user.id, purpose });
}

/** The job creates the code itself, so the queue never holds one, and a retry has the full lifetime. */
export async function sendCode(services: Services, key: CodeKey): Promise<void> {
  const user = await findUser(services.database, key.userId);
  if (!user) return;

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const values = {
    codeHash: hashCode(services, key, code),
    attemptCount: 0,
    expiresAt: new Date(Date.now() + CODE_LIFETIME_MINUTES * 60_000),
  };
  await services.database
    .insert(codes)
    .values({ ...key, ...values })
    .onConflictDoUpdate({ target: [codes.userId, codes.purpose], set: values });

  const subject = formatMessage(user.language, `mail.subject.${key.purpose}`);
  const text = formatMessage(user.language, 'mail.code', { code, minutes: CODE_LIFETIME_MINUTES });
  await services.sendMail({ to: user.email, subject, text: `${subject}\n\n${text}` });
}

/** Uses up a code, and returns the account whose address it proves. */
export async function redeemCode(
  services: Services,
  email: string,
  purpose: CodeKey['purpose'],
  code: string,
): Promise<UserRow> {
  const { database } = services;
  const error = new ApiError('wrong_code', 'The code is wrong, expired or used', { code: 'Wrong, expired or used' });
  const user = await findUserRow(database, eq(users.email, email));
  if (!user) throw error;

  // Counting the attempt first, in one statement, also limits concurrent guesses.
  const isRequestedCode = and(eq(codes.userId, user.id), eq(codes.purpose, purpose));
  const [attempt] = await database
    .update(codes)
    .set({ attemptCount: sql`${codes.attemptCount} + 1` })
    .where(and(isRequestedCode, lt(codes.attemptCount, MAX_ATTEMPT_COUNT), gt(codes.expiresAt, new Date())))
    .returning();
  if (!attempt) throw error;

  const codeHash = hashCode(services, { userId: user.id, purpose }, code);
  const [redeemedCode] = await database
    .delete(codes)
    .where(and(isRequestedCode, eq(codes.codeHash, codeHash)))
    .returning();
  if (!redeemedCode) throw error;
  return user;
}
