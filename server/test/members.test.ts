import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { startTestServer } from '../../test/harness/test-server';

const server = await startTestServer();
afterAll(server.close);

let member;
let other;
beforeEach(async () => {
  await server.runSql('delete from users');
  [member, other] = await server.createMembers(2);
});

test.each([
  ['Zoë Müller', 'MULL zoe'],
  ['Иван Петров', 'петр'],
  ['王小明', '小明'],
  ["D'Arcy", "d'arc"],
])('%s is found by "%s"', async (displayName, query) => {
  await other.callApi('updateProfile', { displayName });
  expect(await member.listIds('searchMembers', { query })).toEqual([other.id]);
});

describe('Nearby', () => {
  test('lists sharing members by band, across pages', async () => {
    for (const geohash5 of ['wtw3s', 'u10hb', 'gcpuz']) await server.createMembers(15, { geohash5 });
    const members = await member.listAll('listNearbyMembers', { geohash: 'gcpuz' });
    expect(members.map(({ band }) => band)).toEqual(
      ['same_cell', 'neighbouring', 'farther'].flatMap((band) => Array(15).fill(band)),
    );
    expect(new Set(members.map(({ id }) => id)).size).toBe(45);
  });

  test('does not store the cell of a member who only looks', async () => {
    await member.callApi('listNearbyMembers', { geohash: 'u33db' });
    expect(await other.listIds('listWorldMembers')).toEqual([]);
  });

  test('erases the cell when sharing is turned off', async () => {
    await member.callApi('shareLocation', { geohash: 'u33db' });
    expect(await other.listIds('listWorldMembers')).toEqual([member.id]);
    await member.callApi('stopSharingLocation');
    expect(await server.runSql('select id from users where geohash5 is not null')).toEqual([]);
  });
});

test('a block hides two members from each other in every list', async () => {
  const thirdMember = await server.createMember();
  const photo = await thirdMember.postPhoto();
  for (const [client, counterpart] of [
    [member, other],
    [other, member],
  ]) {
    await counterpart.callApi('likePhoto', await client.postPhoto());
    await client.postComment(photo.id);
    await client.callApi('shareLocation', { geohash: 'u33db' });
    for (const { id } of [counterpart, thirdMember]) await client.callApi('followMember', { id });
  }
  const lists = {
    listTopPhotos: {},
    listFollowingPhotos: {},
    listComments: { id: photo.id },
    searchMembers: { query: 'test' },
    listFollowers: { id: thirdMember.id },
    listNearbyMembers: { geohash: 'u33db' },
    listWorldMembers: {},
    listActivity: {},
  };
  async function findListsWith(client, { id }) {
    const names = [];
    for (const [name, input] of Object.entries(lists))
      if (JSON.stringify(await client.listAll(name, input)).includes(id)) names.push(name);
    return names;
  }

  expect(await findListsWith(member, other)).toEqual(Object.keys(lists));
  await member.callApi('blockMember', { id: other.id });
  expect([await findListsWith(member, other), await findListsWith(other, member)]).toEqual([[], []]);
});

describe('a blocked agent', () => {
  let agent;
  beforeEach(async () => {
    agent = await server.createMember({ role: 'agent' });
    await member.callApi('blockMember', { id: agent.id });
  });

  test('does not see the member in Nearby', async () => {
    await member.callApi('shareLocation', { geohash: 'u33db' });
    expect(await agent.listAll('listNearbyMembers', { geohash: 'u33db' })).toEqual([]);
  });

  test.each([
    ['follow', () => agent.callApi('followMember', { id: member.id })],
    ['like', async () => agent.callApi('likePhoto', await member.postPhoto())],
    ['comment', async () => agent.postComment((await member.postPhoto()).id)],
  ])('cannot %s', async (_, sendRequest) => {
    await expect(sendRequest()).rejects.toMatchObject({ code: 'not_found' });
  });
});

test('only the member who blocked can unblock', async () => {
  await member.callApi('blockMember', { id: other.id });
  await other.callApi('unblockMember', { id: member.id });
  expect(await member.listIds('listBlockedMembers')).toEqual([other.id]);
  await member.callApi('unblockMember', { id: other.id });
  expect(await other.callApi('getMember', { id: member.id })).toMatchObject({ id: member.id });
});

describe('activity', () => {
  let photo;
  beforeEach(async () => {
    photo = await member.postPhoto();
    await other.callApi('likePhoto', photo);
    await other.postComment(photo.id, 'Strong');
    await other.callApi('followMember', { id: member.id });
    await member.postComment(photo.id, 'Thanks');
  });

  test('lists what others did, newest first', async () => {
    expect(await member.listAll('listActivity')).toMatchObject([
      { kind: 'follow', actor: { id: other.id } },
      { kind: 'comment', text: 'Strong' },
      { kind: 'like', photoId: photo.id },
    ]);
  });

  test('continues after a page that ends with a like', async () => {
    const likers = await server.createMembers(41);
    await Promise.all(likers.map((liker) => liker.callApi('likePhoto', photo)));
    expect(new Set(await member.listIds('listActivity')).size).toBe(44);
  });

  test('stays unread after the time that was marked', async () => {
    const [, comment] = await member.listAll('listActivity');
    await member.callApi('markActivityRead', { until: comment.createdAt });
    expect(await member.callApi('getUnread')).toMatchObject({ activityCount: 1 });
  });
});

test("a blocked member's comment on the blocker's photo is hidden from everyone", async () => {
  const { id } = await member.postPhoto();
  await other.postComment(id);
  await member.callApi('blockMember', { id: other.id });
  expect(await server.guest.listIds('listComments', { id })).toEqual([]);
});

test('the comment count leaves out a blocked member until the block ends', async () => {
  const { id } = await member.postPhoto();
  await other.postComment(id);
  await member.postComment(id);
  const counts = [];
  for (const routeName of ['blockMember', 'unblockMember']) {
    await member.callApi(routeName, { id: other.id });
    counts.push((await server.guest.callApi('getPhoto', { id })).commentCount);
  }
  expect(counts).toEqual([1, 2]);
});

test("a block removes the pair's likes of each other's photos, and no others", async () => {
  const photos = [await member.postPhoto(), await other.postPhoto()];
  for (const liker of [member, other]) for (const photo of photos) await liker.callApi('likePhoto', photo);
  await member.callApi('blockMember', { id: other.id });
  for (const [index, author] of [member, other].entries())
    expect(await author.callApi('getPhoto', { id: photos[index].id })).toMatchObject({ likeCount: 1, isLiked: true });
});
