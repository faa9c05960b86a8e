import { readSnapshot } from '@workout/catalog/snapshot';
import { MAX_OPEN_COUNT } from '@workout/core/api/agent-queue';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { createSessionDocument } from '../../test/harness/documents';
import { startTestServer } from '../../test/harness/test-server';
import { containsSlur } from '../src/features/moderation/text-filter';
import { partitionTables } from './traces';

const server = await startTestServer();
afterAll(server.close);
const { guest } = server;

let agent;
let author;
let reporters;
let photo;
beforeEach(async () => {
  await server.runSql('delete from agent_actions; delete from users');
  agent = await server.createMember({ role: 'agent', displayName: 'Agent' });
  [author, ...reporters] = await server.createMembers(4);
  photo = await author.postPhoto({ caption: 'Buy now' });
});

describe.each(['photo', 'comment'])('a reported %s', (targetType) => {
  let target;
  beforeEach(
    async () =>
      void (target = {
        targetType,
        targetId: targetType === 'photo' ? photo.id : await author.postComment(photo.id, 'Buy now'),
      }),
  );
  const reportBy = (members) => Promise.all(members.map((member) => member.reportItem(targetType, target.targetId)));
  const isListed = async () =>
    (await guest.listIds(targetType === 'photo' ? 'listTopPhotos' : 'listComments', { id: photo.id })).includes(
      target.targetId,
    );

  test('stays after three reports by two members', async () => {
    await reportBy([reporters[0], reporters[1], reporters[1]]);
    expect(await isListed()).toBe(true);
  });

  test('is hidden by three simultaneous reports, and is one case', async () => {
    await reportBy(reporters);
    expect(await isListed()).toBe(false);
    expect(await agent.listAll('listCases')).toMatchObject([
      { ...target, state: 'hidden', reasons: [{ reason: 'spam', count: 3 }], photo: { id: photo.id } },
    ]);
  });

  test('cannot be hidden again by the same members after Restore', async () => {
    await reportBy(reporters);
    await agent.callApi('restoreItem', target);
    await reportBy(reporters);
    expect([await isListed(), await agent.listAll('listCases')]).toEqual([true, []]);
  });

  test('is deleted by Remove, and its author is told what and why', async () => {
    await reportBy([reporters[0]]);
    await agent.callApi('removeItem', { ...target, reason: 'abuse' });
    expect(await isListed()).toBe(false);
    expect(await author.listAll('listActivity')).toMatchObject([
      { kind: `${targetType}_removed`, text: 'Buy now', reason: 'abuse' },
    ]);
  });

  test('cannot be decided twice', async () => {
    await reportBy([reporters[0]]);
    await agent.callApi('restoreItem', target);
    await expect(agent.callApi('removeItem', { ...target, reason: 'spam' })).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  test('keeps its case and text, but not the image, if the photo is deleted', async () => {
    await reportBy(reporters);
    await author.callApi('deletePhoto', photo);
    expect(await agent.listAll('listCases')).toMatchObject([
      { ...target, state: 'deleted', reportedText: 'Buy now', photo: null },
    ]);
    expect((await agent.sendRequest('GET', photo.url)).status).toBe(404);
  });

  test.each(['removeItem', 'restoreItem'])('can be closed by %s after the photo is deleted', async (routeName) => {
    await reportBy([reporters[0]]);
    await author.callApi('deletePhoto', photo);
    await agent.callApi(routeName, { ...target, reason: 'spam' });
    expect([await agent.listAll('listCases'), await guest.listAll('listTopPhotos')]).toEqual([[], []]);
  });

  test('can be hidden by an agent alone', async () => {
    await agent.callApi('hideItem', target);
    expect(await isListed()).toBe(false);
  });
});

describe('a reported comment that is then deleted', () => {
  const THREAT = 'I know where you train';
  let commenter;
  let target;
  beforeEach(async () => {
    [commenter] = reporters;
    target = { targetType: 'comment', targetId: await commenter.postComment(photo.id, THREAT), reason: 'abuse' };
    await author.callApi('createReport', target);
    await author.callApi('deleteComment', { id: target.targetId });
  });
  const listTablesWithText = async () => (await partitionTables(server, [THREAT])).withTrace;

  test('is shown to agents', async () => {
    expect(await agent.listAll('listCases')).toMatchObject([
      { state: 'deleted', reportedText: THREAT, author: { id: commenter.id }, reasons: [{ reason: 'abuse' }] },
    ]);
  });

  test('is stored only in its case', async () => {
    expect(await listTablesWithText()).toEqual(['moderation_cases']);
  });

  test.each(['removeItem', 'restoreItem'])('is erased by %s', async (routeName) => {
    await agent.callApi(routeName, target);
    expect([await listTablesWithText(), await guest.listAll('listComments', { id: photo.id })]).toEqual([[], []]);
  });

  test('is erased with the account of its author', async () => {
    await commenter.callApi('deleteAccount');
    await server.waitForJobs();
    expect(await listTablesWithText()).toEqual([]);
  });
});

test.each([
  ['comment', 'removeItem'],
  ['comment', 'restoreItem'],
  ['member', 'removeItem'],
])('the case about a %s outlives the account of its reporter, until %s', async (targetType, routeName) => {
  const offender = await server.createMember({ displayName: 'A threat' });
  const targetId = targetType === 'member' ? offender.id : await offender.postComment(photo.id, 'A threat');
  await author.callApi('createReport', { targetType, targetId, reason: 'abuse' });
  await author.callApi('deleteAccount');
  await server.waitForJobs();

  const [openCase] = await agent.listAll('listCases');
  expect(openCase).toMatchObject({ reportedText: 'A threat', reasons: [{ reason: 'abuse', count: 1 }] });
  await agent.callApi(routeName, { ...openCase, reason: 'abuse' });
  expect(await agent.listAll('listCases')).toEqual([]);
});

test.each(['hideItem', 'removeItem', 'restoreItem', 'suspendMember', 'reinstateMember'])(
  'an agent cannot use %s on themselves',
  async (routeName) => {
    const { id: targetId } = await agent.postPhoto();
    await author.reportItem('photo', targetId);
    const input = { targetType: 'photo', targetId, id: agent.id, reason: 'spam' };
    await expect(agent.callApi(routeName, input)).rejects.toMatchObject({ code: 'forbidden' });
    expect(await agent.listAll('listCases')).toMatchObject([{ state: 'visible' }]);
  },
);

test("a photo's comment count equals its list through a suspension and a block", async () => {
  const [{ id, postComment }] = reporters;
  await postComment(photo.id);
  for (const [actor, routeName, expectedCount] of [
    [agent, 'suspendMember', 0],
    [author, 'blockMember', 0],
    [author, 'unblockMember', 0],
    [agent, 'reinstateMember', 1],
  ]) {
    await actor.callApi(routeName, { id, reason: 'abuse' });
    expect(await guest.callApi('getPhoto', { id: photo.id })).toMatchObject({ commentCount: expectedCount });
    expect(await guest.listAll('listComments', { id: photo.id })).toHaveLength(expectedCount);
  }
});

test('a case keeps a profile as it was reported', async () => {
  await author.callApi('updateProfile', { bio: 'Buy now' });
  await reporters[0].reportItem('member', author.id);
  await author.callApi('updateProfile', { bio: 'Harmless' });
  expect(await agent.listAll('listCases')).toMatchObject([{ reportedText: 'Test member · Buy now' }]);
});

test('simultaneous suspensions send one notice', async () => {
  await Promise.all(
    Array.from({ length: 5 }, () => agent.callApi('suspendMember', { id: author.id, reason: 'abuse' })),
  );
  expect(await author.listAll('listActivity')).toMatchObject([{ kind: 'suspended' }]);
});

test('an agent cannot open a private photo by hiding it', async () => {
  const { id } = await author.postPhoto({ audience: 'only_me' });
  await expect(agent.callApi('hideItem', { targetType: 'photo', targetId: id })).rejects.toMatchObject({
    code: 'not_found',
  });
});

test('a reported photo that became private is closed to agents after Restore', async () => {
  await reporters[0].reportItem('photo', photo.id);
  await author.callApi('putPhoto', { ...photo, audience: 'only_me' });
  await agent.callApi('restoreItem', { targetType: 'photo', targetId: photo.id });
  expect((await agent.sendRequest('GET', photo.url)).status).toBe(404);
});

test("removing a reported member's profile resets it", async () => {
  await author.callApi('updateProfile', { bio: 'Buy now', avatarKey: await author.uploadImage() });
  await reporters[0].reportItem('member', author.id);
  await agent.callApi('removeItem', { targetType: 'member', targetId: author.id, reason: 'spam' });
  expect(await guest.callApi('getMember', { id: author.id })).toMatchObject({
    displayName: 'Member',
    bio: '',
    avatarUrl: null,
  });
});

describe('a suspended member', () => {
  beforeEach(() => agent.callApi('suspendMember', { id: author.id, reason: 'abuse' }));

  test('is hidden until the suspension ends', async () => {
    expect(await guest.listIds('listTopPhotos')).toEqual([]);
    await agent.callApi('reinstateMember', { id: author.id });
    expect(await guest.listIds('listTopPhotos')).toEqual([photo.id]);
  });

  test('is told when the suspension ends', async () => {
    await agent.callApi('reinstateMember', { id: author.id });
    expect(await author.listAll('listActivity')).toMatchObject([{ kind: 'reinstated' }, { kind: 'suspended' }]);
  });

  test('has published photos that an agent can see and hide, and private ones that stay closed', async () => {
    const privatePhoto = await author.postPhoto({ audience: 'only_me' });
    expect(await agent.listIds('listMemberPhotos', { id: author.id })).toEqual([photo.id]);
    expect((await agent.sendRequest('GET', photo.url)).status).toBe(200);
    expect((await agent.sendRequest('GET', privatePhoto.url)).status).toBe(404);
    expect((await reporters[0].sendRequest('GET', photo.url)).status).toBe(404);
    await agent.callApi('hideItem', { targetType: 'photo', targetId: photo.id });
    await agent.callApi('reinstateMember', { id: author.id });
    expect(await guest.listIds('listTopPhotos')).toEqual([]);
  });

  test('cannot post or comment', async () => {
    await expect(author.postPhoto()).rejects.toMatchObject({ code: 'suspended' });
    await expect(author.postComment(photo.id)).rejects.toMatchObject({ code: 'suspended' });
  });

  test('keeps the training log', async () => {
    const session = createSessionDocument();
    await author.pushDocuments(session);
    expect((await author.pullPage()).documents).toEqual([session]);
  });
});

test("a member's record has removed texts and public comments, but no comment on a private photo", async () => {
  await author.postComment((await reporters[0].postPhoto()).id, 'Public');
  await author.postComment((await author.postPhoto({ audience: 'only_me' })).id, 'Private');
  await reporters[0].reportItem('photo', photo.id);
  await agent.callApi('removeItem', { targetType: 'photo', targetId: photo.id, reason: 'spam' });
  await agent.callApi('suspendMember', { id: author.id, reason: 'spam' });
  expect(await agent.callApi('getModeratedMember', { id: author.id })).toMatchObject({
    removals: [{ kind: 'photo_removed', text: 'Buy now', reason: 'spam' }],
    comments: [{ text: 'Public' }],
  });
});

test('every agent action is logged', async () => {
  const target = { targetType: 'photo', targetId: photo.id, id: author.id, reason: 'spam' };
  await agent.replyToMember(author, await author.askSupport());
  for (const name of ['hideItem', 'restoreItem', 'hideItem', 'removeItem', 'suspendMember', 'reinstateMember'])
    await agent.callApi(name, target);
  const expectedActions = [
    'reply',
    'hide photo',
    'restore photo',
    'hide photo',
    'remove photo',
    'suspend member',
    'reinstate member',
  ];
  expect((await agent.listAll('listAgentActions')).reverse()).toMatchObject(
    expectedActions.map((action) => ({ action, agentName: 'Agent', memberName: 'Test member' })),
  );
});

test("a member's decisions include neither replies nor decisions about others", async () => {
  await agent.replyToMember(author, await author.askSupport());
  await agent.callApi('suspendMember', { id: author.id, reason: 'abuse' });
  await agent.callApi('suspendMember', { id: reporters[0].id, reason: 'spam' });
  expect(await agent.listAll('listAgentActions', { memberId: author.id })).toMatchObject([
    { action: 'suspend member', reason: 'abuse' },
  ]);
});

test.each([
  [25, 25],
  [MAX_OPEN_COUNT + 1, MAX_OPEN_COUNT],
])('%i cases are counted as %i', async (caseCount, expectedCount) => {
  await server.runSql(
    `insert into moderation_cases (target_type, target_id, author_id)
     select 'photo', gen_random_uuid(), $1 from generate_series(1, $2)`,
    [author.id, caseCount],
  );
  expect((await agent.callApi('listCases')).openCount).toBe(expectedCount);
});

describe('the slur filter', () => {
  const OBFUSCATED_SLUR = 'you n1gg3r';

  test.each([
    ['caption', () => author.postPhoto({ caption: OBFUSCATED_SLUR })],
    ['text', () => author.postComment(photo.id, OBFUSCATED_SLUR)],
    ['displayName', () => author.callApi('updateProfile', { displayName: OBFUSCATED_SLUR })],
    ['bio', () => author.callApi('updateProfile', { bio: OBFUSCATED_SLUR })],
  ])('refuses a slur in %s', async (field, sendRequest) => {
    await expect(sendRequest()).rejects.toMatchObject({
      code: 'objectionable_text',
      fields: { [field]: 'Contains a slur' },
    });
  });

  test.each([
    'Snatch, then clean and jerk',
    'Ass to grass',
    'Pasta e fagioli',
    'Cinturón negro',
    'En retard',
    'Schinken',
    'Soy Kike',
    'Weniger ist mehr',
    'Greetings from Nigeria and Niger',
  ])('accepts "%s"', (text) => {
    expect(containsSlur(text)).toBe(false);
  });

  test('accepts the name of every exercise in every language', () => {
    expect(
      readSnapshot()
        .exercises.flatMap(({ names, aliases }) => [...Object.values(names), ...aliases])
        .filter(containsSlur),
    ).toEqual([]);
  });
});

test('a member whose profile was reset can be reported again', async () => {
  const report = { targetType: 'member', targetId: author.id, reason: 'abuse' };
  await reporters[0].callApi('createReport', report);
  await agent.callApi('removeItem', report);
  await reporters[0].callApi('createReport', report);
  expect(await agent.listAll('listCases')).toHaveLength(1);
});

test('the reporters of a restored photo can report its new caption, without hiding it', async () => {
  const report = { targetType: 'photo', targetId: photo.id, reason: 'abuse' };
  for (const reporter of reporters) await reporter.callApi('createReport', report);
  await agent.callApi('restoreItem', report);
  await author.callApi('putPhoto', { ...photo, caption: 'Buy more' });
  for (const reporter of reporters) await reporter.callApi('createReport', report);
  expect(await agent.listAll('listCases')).toMatchObject([{ state: 'visible' }]);
});
