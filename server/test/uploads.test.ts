import { randomUUID } from 'node:crypto';
import { MAX_UPLOAD_BYTES } from '@workout/core/model/image';
import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';
import {
  createCameraJpeg,
  createImage,
  describeImage,
  GPS_MARKER,
  ORIENTATIONS,
  UPRIGHT_IMAGE,
} from '../../test/harness/images';
import { startTestServer } from '../../test/harness/test-server';

const server = await startTestServer();
afterAll(server.close);
const member = await server.createMember();
const noisyJpeg = await sharp({
  create: { width: 300, height: 300, channels: 3, noise: { type: 'gaussian', mean: 128, sigma: 30 } },
})
  .jpeg()
  .toBuffer();

async function countFiles(key) {
  await server.waitForJobs();
  return (await server.listStoredFiles()).filter((path) => path.includes(key)).length;
}

test.each(ORIENTATIONS)('EXIF orientation %d is stored upright and without GPS', async (orientation) => {
  const original = await createCameraJpeg(orientation);
  expect(original.includes(GPS_MARKER)).toBe(true);
  const { url } = (await member.uploadFile(original)).body;
  expect(await describeImage((await member.sendRequest('GET', url)).body)).toEqual(UPRIGHT_IMAGE);
});

test.each([
  ['small', 480],
  ['medium', 1080],
  ['full', 1600],
])('the size %s has a long edge of %d', async (size, width) => {
  const { url } = (await member.uploadFile(await createImage(2000, 100).png().toBuffer())).body;
  expect(await describeImage((await member.sendRequest('GET', `${url}?size=${size}`)).body)).toMatchObject({ width });
});

test('a file of exactly 2 MB is accepted', async () => {
  expect((await member.uploadFile(Buffer.concat([noisyJpeg], MAX_UPLOAD_BYTES))).status).toBe(200);
});

test.each([
  ['2 MB and one byte', Buffer.concat([noisyJpeg], MAX_UPLOAD_BYTES + 1), 413, /bytes/],
  ['an SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>', 400, /Not a JPEG or PNG/],
  ['an empty file', '', 400, /Not a JPEG or PNG/],
  ['a truncated JPEG', noisyJpeg.subarray(0, noisyJpeg.length / 2), 400, /Truncated/],
  ['36 megapixels', await createImage(6000, 6000).png().toBuffer(), 400, /megapixels/],
])('%s is refused, and leaves nothing on disk', async (_, bytes, status, cause) => {
  const filesBefore = await server.listStoredFiles();
  expect(await member.uploadFile(bytes)).toMatchObject({
    status,
    body: { fields: { file: expect.stringMatching(cause) } },
  });
  expect(await server.listStoredFiles()).toEqual(filesBefore);
});

test('a request without a file names the missing part', async () => {
  expect(await member.sendRequest('POST', '/uploads', {})).toMatchObject({
    status: 400,
    body: { fields: { file: 'Required' } },
  });
});

test('a cached file is authorized again, and no shared cache may keep it', async () => {
  const photo = await member.postPhoto();
  const { headers } = await fetch(server.url + photo.url, { method: 'HEAD' });
  const revalidateFile = async () =>
    (await fetch(server.url + photo.url, { headers: { 'If-None-Match': headers.get('ETag') } })).status;
  expect([headers.get('Cache-Control'), await revalidateFile()]).toEqual(['private, no-cache', 304]);
  await member.callApi('putPhoto', { ...photo, audience: 'only_me' });
  expect(await revalidateFile()).toBe(404);
});

test('an upload is attached only once', async () => {
  const photo = await member.postPhoto();
  await expect(member.callApi('putPhoto', { ...photo, id: randomUUID() })).rejects.toMatchObject({
    fields: { mediaKey: 'Not found' },
  });
});

test('deleting a photo deletes its files', async () => {
  const photo = await member.postPhoto();
  await member.callApi('deletePhoto', photo);
  expect(await countFiles(photo.mediaKey)).toBe(0);
});

test('the sweep deletes only uploads that have been unattached for a day', async () => {
  const [oldKey, photo] = [await member.uploadImage(), await member.postPhoto()];
  await server.runSql(`update uploads set created_at = now() - interval '25 hours'`);
  const newKey = await member.uploadImage();
  await server.runSql(`select graphile_worker.add_job('sweepUploads')`);
  expect([await countFiles(oldKey), await countFiles(photo.mediaKey), await countFiles(newKey)]).toEqual([0, 3, 3]);
});
