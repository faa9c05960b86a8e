import { createHmac } from 'node:crypto';
import { ApiError } from '@workout/core/api/errors';
import { dictionary } from '@zxcvbn-ts/language-common';
import bcrypt from 'bcrypt';
import { createCpuLimit } from '../../cpu-limits';

const BCRYPT_COST = 12;
const COMMON_PASSWORDS = new Set(dictionary['passwords-common']);

const limitConcurrency = createCpuLimit(2);

/** bcrypt ignores input after 72 bytes, so it receives a digest. Keyboards differ in how they encode accents. */
function digestPassword(password: string): string {
  return createHmac('sha256', 'workout-exercise').update(password.normalize('NFKC')).digest('base64');
}

function isCommonPassword(password: string): boolean {
  return COMMON_PASSWORDS.has(password.toLowerCase()) || new Set(password).size === 1;
}

function hashPassword(password: string): Promise<string> {
  return limitConcurrency(() => bcrypt.hash(digestPassword(password), BCRYPT_COST));
}

export function hashNewPassword(password: string): Promise<string> {
  if (isCommonPassword(password))
    throw new ApiError('common_password', 'The password is too common', { password: 'Too common' });
  return hashPassword(password);
}

/** Takes equally long if `passwordHash` is missing, so that timing does not reveal whether an account exists. */
export async function verifyPassword(password: string, passwordHash: string | null | undefined): Promise<boolean> {
  if (!passwordHash) {
    await hashPassword(password);
    return false;
  }
  return limitConcurrency(() => bcrypt.compare(digestPassword(password), passwordHash));
}
