import { randomUUID } from 'node:crypto';
import { createApiClient } from '@workout/core/api/client';
import { hasErrorCode } from '@workout/core/api/errors';
import { SYNC_LIMITS } from '@workout/core/api/sync';
import { createSampleTraining } from './sample-training';

export const SAMPLE_PASSWORD = 'one-more-rep';

interface SampleAccount {
  email: string;
  displayName: string;
  sessionCount: number;
}

export const SAMPLE_ACCOUNTS: SampleAccount[] = [
  { email: 'mia@example.com', displayName: 'Mia', sessionCount: 24 },
  { email: 'leo@example.com', displayName: 'Leo', sessionCount: 0 },
];

/** Creates the account through the API, unless it exists. */
export async function createSampleAccount(
  apiUrl: string,
  { email, displayName, sessionCount }: SampleAccount,
): Promise<void> {
  let token: string | null = null;
  const callApi = createApiClient({ apiUrl, fetch, readToken: () => Promise.resolve(token) });
  try {
    ({ token } = await callApi('signUp', { email, displayName, password: SAMPLE_PASSWORD }));
  } catch (error) {
    if (hasErrorCode(error, 'email_taken')) return;
    throw error;
  }

  const documents = sessionCount > 0 ? createSampleTraining(sessionCount) : [];
  const changes = documents.map((document) => ({ document, editIds: [randomUUID()] }));
  while (changes.length > 0) await callApi('pushChanges', { changes: changes.splice(0, SYNC_LIMITS.maxPushCount) });
}
