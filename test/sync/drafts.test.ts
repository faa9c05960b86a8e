import { MAX_UPLOAD_BYTES } from '@workout/core/model/image';
import { bypass, http, HttpResponse } from 'msw';
import { setupServer } from 'msw/node';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { discardPostDraft, sendDraft, setDraftImage, setDraftText } from '../../app/src/data/drafts';
import { createImage } from '../harness/images';
import { openSignedInDevice } from '../harness/test-device';
import { startTestServer } from '../harness/test-server';

const server = await startTestServer();
const faults = setupServer();
faults.listen({ onUnhandledRequest: 'bypass' });
afterAll(() => server.close().then(() => faults.close()));

const jpeg = await createImage().jpeg().toBuffer();
let member;
let device;
beforeEach(async () => {
  member = await server.createMember();
  device = await openSignedInDevice(server, member);
  await setDraftImage(device.account, 'post', { base64: jpeg.toString('base64') });
  await setDraftText(device.account, 'post', 'Day one');
});

const sendPost = () => sendDraft(device.platform, device.account, 'post');
const listCaptions = async () =>
  (await member.listAll('listMemberPhotos', { id: member.id })).map(({ caption }) => caption);
const respondWithServerError = () => HttpResponse.json({ code: 'internal_error', message: 'Failed' }, { status: 500 });
const loseResponse = ({ request }) => fetch(bypass(request)).then(() => HttpResponse.error());

test.each([
  ['the connection fails during the upload', '/uploads', () => HttpResponse.error()],
  ['the upload gets status 500', '/uploads', respondWithServerError],
  ['the response to the upload is lost', '/uploads', loseResponse],
  ['the server fails after the upload', '/photos/:id', respondWithServerError],
  ['the response to the post is lost', '/photos/:id', loseResponse],
])('when %s, the draft survives a restart and Retry posts once', async (_, path, respond) => {
  faults.use(http.all(server.url + path, respond, { once: true }));
  await expect(sendPost()).rejects.toThrow();
  await device.restartApp();
  await sendPost();
  expect([await listCaptions(), device.records.draft]).toEqual([['Day one'], {}]);
});

test('a draft that is discarded during its upload is not published', async () => {
  faults.use(http.post(`${server.url}/uploads`, () => discardPostDraft(device.account), { once: true }));
  await sendPost();
  expect([await listCaptions(), device.records.draft]).toEqual([[], {}]);
});

test.each([
  ['discarded', () => discardPostDraft(device.account)],
  ['given another image', () => setDraftImage(device.account, 'post', { base64: jpeg.toString('base64') })],
])('a post whose response was lost is deleted if its draft is %s offline', async (_, changeDraft) => {
  faults.use(http.put(`${server.url}/photos/:id`, loseResponse, { once: true }));
  await expect(sendPost()).rejects.toThrow();
  device.goOffline();
  await changeDraft();
  await device.restartApp();
  device.goOnline();
  await device.runSync();
  expect(await listCaptions()).toEqual([]);
});

test('Retry does not republish a post that was deleted after its response was lost', async () => {
  faults.use(http.put(`${server.url}/photos/:id`, loseResponse, { once: true }));
  await expect(sendPost()).rejects.toThrow();
  await member.callApi('deletePhoto', { id: device.records.draft.post.id });
  await expect(sendPost()).rejects.toMatchObject({ code: 'not_found' });
  expect([await listCaptions(), device.records.draft]).toEqual([[], {}]);
});

test('an image of 2 MB and one byte is refused, and the draft stays', async () => {
  await setDraftImage(device.account, 'post', {
    base64: Buffer.concat([jpeg], MAX_UPLOAD_BYTES + 1).toString('base64'),
  });
  await expect(sendPost()).rejects.toMatchObject({ code: 'payload_too_large' });
  expect(device.records.draft.post.text).toBe('Day one');
});

test('a draft whose upload has expired is uploaded again', async () => {
  faults.use(http.put(`${server.url}/photos/:id`, respondWithServerError, { once: true }));
  await expect(sendPost()).rejects.toThrow();
  await server.runSql('delete from uploads where owner_id = $1', [member.id]);
  await expect(sendPost()).rejects.toMatchObject({ code: 'not_found' });
  await sendPost();
  expect(await listCaptions()).toEqual(['Day one']);
});

test('a failed upload is reported with the user id', async () => {
  faults.use(http.post(`${server.url}/uploads`, respondWithServerError, { once: true }));
  await expect(sendPost()).rejects.toThrow();
  expect(device.platform.monitor.setUserId).toHaveBeenLastCalledWith(member.id);
  expect(device.platform.monitor.reportError).toHaveBeenCalledWith(expect.any(Error), 'upload');
});
