import { readSnapshot } from '@workout/catalog/snapshot';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../test/harness/test-server';

const server = await startTestServer();
afterAll(server.close);
const { videoUrl, thumbUrl, videoBytes } = readSnapshot().exercises[0];

async function fetchMedia(path, headers) {
  const response = await fetch(server.url + path, { headers });
  return {
    status: response.status,
    byteCount: (await response.arrayBuffer()).byteLength,
    ...Object.fromEntries(response.headers),
  };
}

test('a whole video announces its length and range support', async () => {
  expect(await fetchMedia(videoUrl)).toMatchObject({
    status: 200,
    byteCount: videoBytes,
    'content-type': 'video/mp4',
    'content-length': String(videoBytes),
    'accept-ranges': 'bytes',
  });
});

test('a byte range gets 206', async () => {
  expect(await fetchMedia(videoUrl, { Range: 'bytes=0-1' })).toMatchObject({
    status: 206,
    byteCount: 2,
    'content-range': `bytes 0-1/${videoBytes}`,
  });
});

test('a range past the end gets 416 with the length', async () => {
  expect(await fetchMedia(videoUrl, { Range: `bytes=${videoBytes}-` })).toMatchObject({
    status: 416,
    'content-range': `bytes */${videoBytes}`,
  });
});

test.each([videoUrl, thumbUrl])('%s is cached for a year', async (path) => {
  expect((await fetchMedia(path))['cache-control']).toBe('public, max-age=31536000, immutable');
});
