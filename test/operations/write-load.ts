import { setTimeout as sleep } from 'node:timers/promises';
import { ApiError } from '@workout/core/api/errors';
import { IMAGE_SIZE_NAMES } from '@workout/core/model/image';
import { vi } from 'vitest';
import { createSessionDocument } from '../harness/documents';
import { createImage } from '../harness/images';

const CLIENT_COUNT = 6;
const MEMBER_COUNT = 40;
/** Keeps each member below the hourly limits. */
const MAX_ROUND_COUNT = MEMBER_COUNT * 50;
const WRITE_INTERVAL_MS = 20;

const imageBytes = await createImage().jpeg().toBuffer();

function unwrapResponse({ status, body }) {
  if (status !== 200) throw new ApiError(body.code, body.message);
  return body;
}

async function areFilesStored(member, key) {
  const responses = await Promise.all(
    IMAGE_SIZE_NAMES.map((size) => member.sendRequest('GET', `/files/${key}?size=${size}`)),
  );
  // FFD9 ends a complete JPEG.
  return responses.every(({ status, body }) => status === 200 && body.toString('hex').endsWith('ffd9'));
}

/** Each write returns a function that checks through the API that it is stored. */
const WRITES = {
  async session(member) {
    const document = createSessionDocument();
    unwrapResponse(await member.pushDocuments(document));
    return async () => (await member.pullPage()).documents.some(({ id }) => id === document.id);
  },
  async upload(member) {
    const { key } = unwrapResponse(await member.uploadFile(imageBytes));
    return () => areFilesStored(member, key);
  },
  async supportMessage(member) {
    const messageId = await member.askSupport();
    return async () => (await member.callApi('getSupportConversation')).messages.some(({ id }) => id === messageId);
  },
};

/** Sends writes from concurrent clients until it is stopped, or for at most MAX_ROUND_COUNT rounds. */
export async function startWriteLoad(deployment) {
  const members = await deployment.createMembers(MEMBER_COUNT);
  const acknowledgedWrites = [];
  const failureCodes = new Set();
  let remainingRoundCount = MAX_ROUND_COUNT;

  async function runClient() {
    while (remainingRoundCount > 0) {
      remainingRoundCount -= 1;
      const member = members[remainingRoundCount % MEMBER_COUNT];
      for (const [name, sendWrite] of Object.entries(WRITES)) {
        try {
          acknowledgedWrites.push({ name, isStored: await sendWrite(member) });
        } catch (error) {
          failureCodes.add(error instanceof ApiError ? error.code : 'no_response');
        }
        await sleep(WRITE_INTERVAL_MS);
      }
    }
  }
  const clients = Array.from({ length: CLIENT_COUNT }, runClient);

  return {
    listFailureCodes: () => [...failureCodes],
    /** Waits until `count` further writes are acknowledged. */
    waitForWrites(count) {
      const expectedCount = acknowledgedWrites.length + count;
      return vi.waitUntil(() => acknowledgedWrites.length >= expectedCount, { timeout: 30_000, interval: 5 });
    },
    async stop() {
      remainingRoundCount = 0;
      await Promise.all(clients);
    },
    async listLostWrites() {
      const lostWrites = [];
      for (const { name, isStored } of acknowledgedWrites) if (!(await isStored())) lostWrites.push(name);
      return lostWrites;
    },
  };
}
