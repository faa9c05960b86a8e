import { randomUUID } from 'node:crypto';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { startTestServer } from '../../test/harness/test-server';
import { deletePhoto } from '../src/features/photos/write-photos';
import { findWrongCounters } from './counters';

const server = await startTestServer();
afterAll(server.close);

let author;
let reader;
let photo;
beforeEach(async () => {
  [author, reader] = await server.createMembers(2);
  photo = await author.postPhoto();
});

describe("repeating a photo's PUT", () => {
  test('keeps its image and date', async () => {
    expect(await author.postPhoto({ id: photo.id, caption: 'Changed' })).toEqual({ ...photo, caption: 'Changed' });
  });

  test('at the same time creates one photo', async () => {
    const input = { id: randomUUID(), mediaKey: await author.uploadImage(), audience: 'everyone' };
    await Promise.all([author.callApi('putPhoto', input), author.callApi('putPhoto', input)]);
    expect(await reader.listIds('listMemberPhotos', { id: author.id })).toEqual([input.id, photo.id]);
  });

  test('does not bring back a deleted photo', async () => {
    await author.callApi('deletePhoto', photo);
    await expect(author.postPhoto({ id: photo.id })).rejects.toMatchObject({ code: 'not_found' });
  });

  test('does not show a hidden photo', async () => {
    for (const reporter of await server.createMembers(3)) await reporter.reportItem('photo', photo.id);
    expect(await author.callApi('putPhoto', photo)).toMatchObject({ hidden: true });
  });
});

test('a repeated like counts once', async () => {
  await reader.callApi('likePhoto', photo);
  expect(await reader.callApi('likePhoto', photo)).toEqual({ isLiked: true, likeCount: 1 });
});

test('comments are listed oldest first across pages', async () => {
  const commentIds = [];
  for (let count = 0; count < 55; count += 1) commentIds.push(await reader.postComment(photo.id));
  expect(await server.guest.listIds('listComments', { id: photo.id })).toEqual(commentIds);
});

test("a comment that the photo's author deleted is not revived by a retry", async () => {
  const id = await reader.postComment(photo.id);
  await author.callApi('deleteComment', { id });
  await reader.callApi('putComment', { id, photoId: photo.id, text: 'Nice' });
  expect(await reader.listIds('listComments', { id: photo.id })).toEqual([]);
});

test('after 64 clients like, unlike, follow and comment at once, every counter equals its rows', async () => {
  const clients = await server.createMembers(64);
  await Promise.all(
    clients.flatMap((client, index) => [
      client.callApi('likePhoto', photo).then(() => index % 2 && client.callApi('unlikePhoto', photo)),
      client.postComment(photo.id).then((id) => index % 4 === 0 && client.callApi('deleteComment', { id })),
      client.callApi('followMember', { id: author.id }),
      author.callApi('followMember', { id: client.id }),
      client.callApi('followMember', { id: clients[63 - index].id }),
      client.callApi('unfollowMember', { id: clients[63 - index].id }),
    ]),
  );
  expect(await author.callApi('getPhoto', { id: photo.id })).toMatchObject({ likeCount: 32, commentCount: 48 });
  expect(await findWrongCounters(server)).toEqual([]);
});

test('a comment that arrives while its photo is being deleted is refused', async () => {
  const commenter = await server.createMember();
  const { id } = await commenter.postPhoto();
  let response;
  await server.database.transaction(async (transaction) => {
    await deletePhoto(transaction, commenter.id, id);
    response = commenter.postComment(id).catch((error) => error);
    await expect.poll(server.listLockWaits, { timeout: 5000 }).toHaveLength(1);
  });
  expect(await response).toMatchObject({ code: 'not_found' });
});

describe('a photo with a date and with comments off', () => {
  const OPTIONS = { takenOn: '2020-02-29', areCommentsOff: true };
  let commentId;
  beforeEach(async () => {
    commentId = await reader.postComment(photo.id);
    await author.callApi('putPhoto', { ...photo, ...OPTIONS });
  });

  test('keeps both when a PUT omits them', async () => {
    expect(await author.postPhoto({ id: photo.id })).toMatchObject({ ...OPTIONS, createdAt: photo.createdAt });
  });

  test('shows its date only to its author, also in simultaneous reads of Top', async () => {
    const viewers = Array.from({ length: 5 }, () => [server.guest, reader, author]).flat();
    const pages = await Promise.all(viewers.map((viewer) => viewer.callApi('listTopPhotos')));
    expect(pages.map(({ items }) => items.find(({ id }) => id === photo.id).takenOn)).toEqual(
      viewers.map((viewer) => (viewer === author ? OPTIONS.takenOn : null)),
    );
  });

  test("accepts only its author's comments, and a retry of a stored one", async () => {
    await expect(reader.postComment(photo.id)).rejects.toMatchObject({ code: 'comments_off' });
    await reader.callApi('putComment', { id: commentId, photoId: photo.id, text: 'Nice' });
    const answerId = await author.postComment(photo.id);
    expect(await reader.listIds('listComments', { id: photo.id })).toEqual([commentId, answerId]);
  });
});
