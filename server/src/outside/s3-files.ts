import { createNotFoundError } from '@workout/core/api/errors';
import { AwsClient } from 'aws4fetch';
import { getRelativePath, throwStoreError, type FileStore } from './files';

const REQUEST_TIMEOUT_MS = 10_000;

interface S3Options {
  /** In path style or virtual-hosted style, without a trailing slash. */
  bucketUrl: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

export function createS3FileStore({ bucketUrl, ...credentials }: S3Options): FileStore {
  const client = new AwsClient({ ...credentials, service: 's3', retries: 2 });

  /** Returns the response body, or null if the object does not exist. */
  async function sendRequest(method: string, name: string, body?: Uint8Array): Promise<Uint8Array | null> {
    const response = await client.fetch(`${bucketUrl}/${getRelativePath(name)}`, {
      method,
      body: body as Uint8Array<ArrayBuffer> | undefined,
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (response.ok) return Buffer.from(await response.arrayBuffer());
    const errorCode = /<Code>(\w+)<\/Code>/.exec(await response.text())?.[1];
    if (errorCode === 'NoSuchKey' && method !== 'PUT') return null;
    throw new Error(`S3 answered ${method} with status ${response.status} and code ${errorCode}`);
  }

  return {
    writeFile: async (name, bytes) => void (await sendRequest('PUT', name, bytes).catch(throwStoreError)),
    async readFile(name) {
      const bytes = await sendRequest('GET', name).catch(throwStoreError);
      if (!bytes) throw createNotFoundError('key');
      return bytes;
    },
    deleteFile: async (name) => void (await sendRequest('DELETE', name).catch(throwStoreError)),
  };
}
