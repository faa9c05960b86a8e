import { buildPath } from '@workout/core/api/client';
import { ROUTES } from '@workout/core/api/contract';
import { createSessionDocument, createShareDocument } from '../../test/harness/documents';
import { createImage } from '../../test/harness/images';

export const OWNER_CELL = 'u33db';
export const PRIVATE_TEXT = 'private-text';
export const SUPPORT_TEXT = 'support-text';

export async function createFixture(server) {
  const owner = await server.createMember({ geohash5: OWNER_CELL });
  const agent = await server.createMember({ role: 'agent' });
  const [stranger, blocked] = await server.createMembers(2);
  const [photo, reportedPhoto, privatePhoto] = await Promise.all([
    owner.postPhoto(),
    owner.postPhoto(),
    owner.postPhoto({ audience: 'only_me', caption: PRIVATE_TEXT }),
  ]);
  const share = createShareDocument();

  await owner.pushDocuments(share, createSessionDocument({ workoutTitle: PRIVATE_TEXT }));
  for (const follower of [stranger, blocked]) await follower.callApi('followMember', { id: owner.id });
  await owner.callApi('blockMember', { id: blocked.id });
  await stranger.reportItem('photo', reportedPhoto.id);
  await owner.callApi('putPhoto', { ...reportedPhoto, audience: 'only_me' });
  const [commentId, messageId, uploadKey] = await Promise.all([
    owner.postComment(photo.id),
    owner.askSupport(SUPPORT_TEXT),
    owner.uploadImage(),
  ]);
  return {
    guest: server.guest,
    stranger,
    blocked,
    owner,
    agent,
    photo,
    reportedPhoto,
    privatePhoto,
    commentId,
    messageId,
    uploadKey,
    shareId: share.id,
  };
}

export async function callRoute(client, name, input) {
  if (name === 'uploadImage') return client.uploadFile(await createImage().png().toBuffer());
  const { method } = ROUTES[name];
  return client.sendRequest(method, buildPath(name, input), method === 'GET' ? undefined : input);
}
