import { sharePageReads } from '@workout/server/features/photos/shared-page';
import fc from 'fast-check';
import { afterAll, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { startTestServer } from '../../test/harness/test-server';

const server = await startTestServer();
afterAll(server.close);
const [reader, unfollowedAuthor, ...followedAuthors] = await server.createMembers(27);
const authors = [unfollowedAuthor, ...followedAuthors];
for (const { id } of followedAuthors) await reader.callApi('followMember', { id });

async function replacePhotos(photos) {
  await server.runSql('delete from photos');
  await server.runSql(
    `insert into photos (id, media_key, author_id, like_count, created_at, audience, caption, width, height, placeholder_color)
     select gen_random_uuid(), gen_random_uuid(), "authorId", "likeCount", now() - ("ageHours" + 0.5) * interval '1 hour', audience, '', 1, 1, '#000000'
     from jsonb_to_recordset($1) as photo("authorId" uuid, "likeCount" integer, "ageHours" integer, audience text)`,
    [JSON.stringify(photos)],
  );
}

function generatePhotos(maxLikeCount) {
  const photo = fc.record({
    authorId: fc.constantFrom(...authors.map(({ id }) => id)),
    likeCount: fc.oneof(fc.nat(Math.min(3, maxLikeCount)), fc.nat(maxLikeCount)),
    ageHours: fc.oneof(fc.nat(10), fc.nat(800)),
    audience: fc.constantFrom('everyone', 'everyone', 'everyone', 'only_me'),
  });
  return fc.array(photo, { maxLength: 150, size: 'max' });
}

const selectIds = async (clauses, values) =>
  (await server.runSql(`select id from photos where audience = 'everyone' and ${clauses}`, values)).map(({ id }) => id);

beforeEach(() =>
  replacePhotos(
    Array.from({ length: 50 }, (_, index) => ({
      authorId: followedAuthors[index % 5].id,
      likeCount: 3,
      ageHours: index,
      audience: 'everyone',
    })),
  ),
);

test.each([0, 5000])('with up to %d likes per photo, Top equals the plain formula', async (maxLikeCount) => {
  await fc.assert(
    fc.asyncProperty(generatePhotos(maxLikeCount), async (photos) => {
      await replacePhotos(photos);
      const firstPage = await reader.callApi('listTopPhotos');
      const laterIds = firstPage.next ? await reader.listIds('listTopPhotos', { cursor: firstPage.next }) : [];
      const rankedAt = new Date(firstPage.next ? parseInt(firstPage.next) : Date.now());
      const expectedIds = await selectIds(
        `created_at >= $1::timestamptz - interval '720 hours'
         order by like_count / (date_part('epoch', $1 - created_at) / 3600 + 2) ^ 1.5 desc, created_at desc, id desc`,
        [rankedAt],
      );
      expect([...firstPage.items.map(({ id }) => id), ...laterIds]).toEqual(expectedIds);
    }),
    { numRuns: 15 },
  );
});

test('Following lists the public photos of followed members, newest first', async () => {
  await fc.assert(
    fc.asyncProperty(generatePhotos(0), async (photos) => {
      await replacePhotos(photos);
      expect(await reader.listIds('listFollowingPhotos')).toEqual(
        await selectIds('author_id <> $1 order by created_at desc, id desc', [unfollowedAuthor.id]),
      );
    }),
    { numRuns: 15 },
  );
});

test.each(['listTopPhotos', 'listFollowingPhotos'])(
  '%s has no repeat and no gap when a post and likes arrive between pages',
  async (name) => {
    const idsBefore = await reader.listIds(name);
    const firstPage = await reader.callApi(name);
    await reader.callApi('likePhoto', await followedAuthors[0].postPhoto());
    await server.runSql('update photos set like_count = 9000 where id = any($1)', [idsBefore.slice(-3)]);
    await server.runSql('update photos set like_count = 0 where id = $1', [idsBefore[0]]);

    const laterIds = await reader.listIds(name, { cursor: firstPage.next });
    expect([...firstPage.items.map(({ id }) => id), ...laterIds].sort()).toEqual(idsBefore.sort());
  },
);

test('Top ends after 300 photos', async () => {
  await replacePhotos(Array(330).fill({ authorId: reader.id, likeCount: 1, ageHours: 1, audience: 'everyone' }));
  expect(new Set(await reader.listIds('listTopPhotos')).size).toBe(300);
});

test.each([
  ['listTopPhotos', 0],
  ['listTopPhotos', 40],
  ['listFollowingPhotos', 0],
])('%s continues past more than a page of suspended authors, with %d likes per photo', async (name, likeCount) => {
  await replacePhotos(
    followedAuthors.map(({ id }, index) => ({ authorId: id, likeCount, ageHours: index, audience: 'everyone' })),
  );
  const authorIds = followedAuthors.map(({ id }) => id);
  await server.runSql('update users set suspended_at = now() where id = any($1)', [authorIds.slice(0, 22)]);
  onTestFinished(() => server.runSql('update users set suspended_at = null'));

  expect((await reader.listAll(name)).map(({ authorId }) => authorId)).toEqual(authorIds.slice(22));
});

test('members who request Top at once each get the page that they get alone', async () => {
  await server.runSql('delete from photos');
  const [author, suspended, blocker, blocked, liker] = await server.createMembers(5);
  await liker.callApi('likePhoto', { id: (await author.postPhoto()).id });
  await suspended.postPhoto();
  await server.runSql('update users set suspended_at = now() where id = $1', [suspended.id]);
  await blocker.callApi('blockMember', { id: author.id });
  await author.callApi('blockMember', { id: blocked.id });

  const readPage = async (viewer) =>
    (await viewer.callApi('listTopPhotos')).items.map(({ id, isLiked }) => [id, isLiked]);
  const viewers = Array(5).fill([author, suspended, blocker, blocked, liker]).flat();
  const expectedPages = [];
  for (const viewer of viewers) expectedPages.push(await readPage(viewer));
  expect(await Promise.all(viewers.map(readPage))).toEqual(expectedPages);
});

test('a guest and two members share one read of a page, and a blocker reads their own', async () => {
  const [author, liker, blocker] = await server.createMembers(3);
  const { id } = await author.postPhoto();
  await liker.callApi('likePhoto', { id });
  await blocker.callApi('blockMember', { id: author.id });
  const photo = await server.guest.callApi('getPhoto', { id });
  const readPage = vi.fn(async (viewer) => ({ items: viewer ? [] : [photo], next: null }));

  const callers = [undefined, ...[author, liker, blocker].map((member) => ({ userId: member.id }))];
  const pages = await Promise.all(callers.map(sharePageReads(server.database, readPage)));
  expect(pages.map(({ items }) => items[0]?.isLiked)).toEqual([false, false, true, undefined]);
  expect(readPage).toHaveBeenCalledTimes(2);
});
