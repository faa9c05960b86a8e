import { expect } from '@playwright/test';
import { test } from './console-fixtures';

let messageId;
test.beforeEach(async ({ member, agent, agentConsole }) => {
  messageId = await member.askSupport();
  await agentConsole.submitCredentials(agent);
  await agentConsole.pressButton(/^Test member/);
  await agentConsole.getField('Reply').fill('My draft');
});

test('an agent is warned when another has answered meanwhile', async ({ member, agent, agentConsole }) => {
  await agent.replyToMember(member, messageId);
  await agentConsole.page.keyboard.press('Control+Enter');
  await expect(agentConsole.getByRole('alert')).toContainText('Another agent has answered');
  expect((await member.callApi('getSupportConversation')).messages).toHaveLength(2);
});

test('a reply waits when the member has written meanwhile', async ({ member, agentConsole }) => {
  await member.askSupport('And another');
  await expect(agentConsole.getByRole('alert')).toContainText('The member has written again');
  await agentConsole.page.keyboard.press('Control+Enter');
  await expect(agentConsole.getByRole('button', 'Send')).toBeDisabled();
  await agentConsole.pressButton('Send anyway');
  await expect(agentConsole.getByRole('status')).toHaveText('answered');
});

test('a reply over the length limit cannot be sent', async ({ agentConsole }) => {
  await agentConsole.getField('Reply').fill('a'.repeat(2001));
  await expect(agentConsole.getByRole('button', 'Send')).toBeDisabled();
});

test('a thread can be closed without a reply', async ({ agentConsole }) => {
  for (const name of ['No reply needed', 'Confirm']) await agentConsole.pressButton(name);
  await expect(agentConsole.getByRole('status')).toHaveText('answered');
});

test('a thread says that its member is suspended, and then deleted', async ({ member, agent, agentConsole }) => {
  await agent.callApi('suspendMember', { id: member.id, reason: 'abuse' });
  await expect(agentConsole.getByRole('region', 'Conversation')).toContainText('suspended');
  await member.callApi('deleteAccount');
  await expect(agentConsole.getByRole('alert')).toContainText('deleted their account');
});

test('a draft outlives an ended sign-in, for its own agent only', async ({ server, agent, agentConsole }) => {
  for (const [nextAgent, expectedDraft] of [
    [await server.createMember({ role: 'agent' }), ''],
    [agent, 'My draft'],
  ]) {
    await server.runSql('delete from sign_ins');
    await expect(agentConsole.getText(/^Your sign-in has ended/)).toBeVisible();
    await agentConsole.submitCredentials(nextAgent);
    await agentConsole.pressButton(/^Test member/);
    await expect(agentConsole.getField('Reply')).toHaveValue(expectedDraft);
  }
});

test('Alt+Down scrolls the selected thread into view', async ({ server, agentConsole }) => {
  const otherCount = 14;
  for (const sender of await server.createMembers(otherCount)) await sender.askSupport();
  const rows = agentConsole.getByRole('button', /^Test member/);
  await expect(rows).toHaveCount(otherCount + 1);
  for (let count = 0; count < otherCount; count += 1) await agentConsole.page.keyboard.press('Alt+ArrowDown');
  await expect(rows.last()).toBeInViewport();
});
