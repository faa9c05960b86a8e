import { randomUUID } from 'node:crypto';
import { createApiClient } from '@workout/core/api/client';
import { createImage } from './images';

/** Calls the API as the owner of `token`, or as a guest without one. */
export function createTestClient(server, token) {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  const client = {
    callApi: (name, input = {}) =>
      createApiClient({ apiUrl: server.url, fetch, readToken: async () => token })(name, input),

    /** A `body` that is not a form is sent as JSON. */
    async sendRequest(method, path, body) {
      const isJson = body !== undefined && !(body instanceof FormData || body instanceof URLSearchParams);
      const response = await fetch(server.url + path, {
        method,
        headers: isJson ? { ...headers, 'Content-Type': 'application/json' } : headers,
        body: isJson ? JSON.stringify(body) : body,
      });
      const bytes = Buffer.from(await response.arrayBuffer());
      const contentType = response.headers.get('Content-Type');
      if (contentType.includes('json')) return { status: response.status, body: JSON.parse(bytes) };
      return { status: response.status, body: contentType.includes('html') ? String(bytes) : bytes };
    },

    /** Returns the items of all pages. */
    async listAll(name, input = {}) {
      const { items, next } = await client.callApi(name, input);
      return next ? [...items, ...(await client.listAll(name, { ...input, cursor: next }))] : items;
    },
    listIds: async (name, input) => (await client.listAll(name, input)).map(({ id }) => id),

    pushChanges: (...changes) => client.sendRequest('POST', '/sync', { changes }),
    pushDocuments: (...documents) =>
      client.pushChanges(...documents.map((document) => ({ document, editIds: [randomUUID()] }))),
    pullPage: (since = 0) => client.callApi('pullDocuments', { since }),

    uploadFile(bytes) {
      const form = new FormData();
      form.append('file', new Blob([bytes]));
      return client.sendRequest('POST', '/uploads', form);
    },
    uploadImage: async () => (await client.uploadFile(await createImage().jpeg().toBuffer())).body.key,
    postPhoto: async (overrides) =>
      client.callApi('putPhoto', {
        id: randomUUID(),
        mediaKey: await client.uploadImage(),
        audience: 'everyone',
        ...overrides,
      }),
    async postComment(photoId, text = 'Nice') {
      const id = randomUUID();
      await client.callApi('putComment', { id, photoId, text });
      return id;
    },
    reportItem: (targetType, targetId) => client.callApi('createReport', { targetType, targetId, reason: 'spam' }),
    async askSupport(text = 'A question', attachmentKey) {
      const id = randomUUID();
      await client.callApi('putSupportMessage', { id, text, attachmentKey });
      return id;
    },
    replyToMember: (member, lastSeenMessageId, text = 'An answer') =>
      client.callApi('putReply', { id: randomUUID(), threadId: member.id, lastSeenMessageId, text }),
  };
  return client;
}
