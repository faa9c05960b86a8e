import { afterAll, beforeEach, expect, test } from 'vitest';
import { startTestServer } from '../../test/harness/test-server';

const server = await startTestServer();
afterAll(server.close);

let agent;
let member;
beforeEach(async () => {
  await server.runSql('delete from agent_actions; delete from users');
  agent = await server.createMember({ role: 'agent' });
  member = await server.createMember({ displayName: '<b>Zoë</b>', deviceLanguage: 'fr', emailConfirmedAt: new Date() });
});

const readStatus = async () => (await member.callApi('getSupportConversation')).status;

test('a thread is open after a question, and answered after a reply', async () => {
  const messageId = await member.askSupport();
  expect(await readStatus()).toBe('open');
  await agent.replyToMember(member, messageId);
  expect(await readStatus()).toBe('answered');
});

test('a repeated message with a screenshot is stored once', async () => {
  const attachmentKey = await member.uploadImage();
  const id = await member.askSupport('Look', attachmentKey);
  await member.callApi('putSupportMessage', { id, text: 'Look', attachmentKey });
  expect((await member.callApi('getSupportConversation')).messages).toMatchObject([
    { attachmentUrl: `/files/${attachmentKey}` },
  ]);
});

test('a reply is unread until the member opens the thread', async () => {
  await agent.replyToMember(member, await member.askSupport());
  expect((await member.callApi('getUnread')).hasSupportReply).toBe(true);
  await readStatus();
  expect((await member.callApi('getUnread')).hasSupportReply).toBe(false);
});

test('a reply is mailed as plain text', async () => {
  await agent.replyToMember(member, await member.askSupport(), '<a href="x">Oui</a>');
  const [mail] = await server.listMails(member.email);
  expect(mail.text).toMatch(/^Bonjour <b>Zoë<\/b>,\s+<a href="x">Oui<\/a>/);
  expect(mail.html).toBeUndefined();
});

test('a reply is not mailed to an unconfirmed address', async () => {
  const unconfirmedMember = await server.createMember();
  await agent.replyToMember(unconfirmedMember, await unconfirmedMember.askSupport());
  expect(await server.listMails(unconfirmedMember.email)).toEqual([]);
});

test('of two simultaneous replies, one is refused', async () => {
  const messageId = await member.askSupport();
  const results = await Promise.allSettled([
    agent.replyToMember(member, messageId),
    agent.replyToMember(member, messageId),
  ]);
  expect(results.map((result) => result.reason?.code).sort()).toEqual(['already_answered', undefined]);
});

test('a question that the agent has not seen keeps the thread open', async () => {
  const messageId = await member.askSupport();
  await member.askSupport('And another');
  await agent.replyToMember(member, messageId);
  expect(await readStatus()).toBe('open');
});

test('a second message keeps the position of a thread in the queue', async () => {
  const members = [member, ...(await server.createMembers(22))];
  for (const sender of [...members, member]) await sender.askSupport();
  expect(await agent.listIds('listThreads')).toEqual(members.map(({ id }) => id));
});

test.each([{ language: 'fr' }, { query: 'EPAUL' }, { query: 'zoe' }])(
  'the filter %j finds a thread',
  async (filter) => {
    await member.askSupport('Mal à l’épaule');
    await member.askSupport('Merci');
    await agent.askSupport();
    expect(await agent.listIds('listThreads', filter)).toEqual([member.id]);
  },
);

test('the count of open threads ignores the filter', async () => {
  await agent.replyToMember(member, await member.askSupport());
  for (const sender of await server.createMembers(2)) await sender.askSupport();
  expect(await agent.callApi('listThreads', { status: 'answered' })).toMatchObject({ openCount: 2 });
});

test('closing a thread is logged, and sends the member nothing', async () => {
  await agent.callApi('closeThread', { id: member.id, lastSeenMessageId: await member.askSupport('Merci') });
  expect((await member.callApi('getUnread')).hasSupportReply).toBe(false);
  expect(await member.callApi('getSupportConversation')).toMatchObject({
    status: 'answered',
    messages: [{ text: 'Merci' }],
  });
  expect(await server.listMails(member.email)).toEqual([]);
  expect(await agent.listAll('listAgentActions')).toMatchObject([{ action: 'close thread' }]);
});

test('a thread with an unseen message cannot be closed', async () => {
  const input = { id: member.id, lastSeenMessageId: await member.askSupport('Merci') };
  await member.askSupport('And another');
  await expect(agent.callApi('closeThread', input)).rejects.toMatchObject({ code: 'already_answered' });
});
