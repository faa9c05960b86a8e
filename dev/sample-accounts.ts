import { randomUUID } from 'node:crypto';
import { createApiClient, parseResponse, type CallApi } from '@workout/core/api/client';
import { SYNC_LIMITS } from '@workout/core/api/sync';
import type { MemberDocument } from '@workout/core/model/document';
import type { Language } from '@workout/core/model/language';
import { createSampleTraining } from './sample-training';

export const SAMPLE_PASSWORD = 'one-more-rep';

export interface SampleAccount {
  id: string;
  callApi: CallApi;
  /** Returns the key of the upload. */
  uploadImage: (bytes: Uint8Array) => Promise<string>;
}

interface SampleAccountOptions {
  email: string;
  displayName: string;
  language?: Language;
  sessionCount?: number;
}

export async function pushDocuments(callApi: CallApi, documents: readonly MemberDocument[]): Promise<void> {
  const changes = documents.map((document) => ({ document, editIds: [randomUUID()] }));
  while (changes.length > 0) await callApi('pushChanges', { changes: changes.splice(0, SYNC_LIMITS.maxPushCount) });
}

export async function createSampleAccount(
  apiUrl: string,
  { sessionCount = 0, ...profile }: SampleAccountOptions,
): Promise<SampleAccount> {
  const callApi: CallApi = createApiClient({ apiUrl, fetch, readToken: () => Promise.resolve(token) });
  const { token, user } = await callApi('signUp', { ...profile, password: SAMPLE_PASSWORD });

  if (sessionCount > 0) await pushDocuments(callApi, createSampleTraining(sessionCount));

  async function uploadImage(bytes: Uint8Array): Promise<string> {
    const body = new FormData();
    body.append('file', new Blob([new Uint8Array(bytes)]));
    const response = await fetch(`${apiUrl}/uploads`, {
      method: 'POST',
      headers: { Authorization: `Bearer ${token}` },
      body,
    });
    return parseResponse<'uploadImage'>(response.status, await response.text()).key;
  }
  return { id: user.id, callApi, uploadImage };
}
