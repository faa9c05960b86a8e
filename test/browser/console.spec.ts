import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { expect } from '@playwright/test';
import { createImage } from '../harness/images';
import { test } from './console-fixtures';

const MARKUP = '<img src=x onerror=alert(1)>';

function runRoleCommand(server, action, { email }) {
  return promisify(execFile)(process.execPath, ['dist/agent-role.mjs', action, email], {
    env: { ...process.env, DATABASE_URL: server.databaseUrl },
  });
}

test('acceptance 12: a support thread goes from open to answered', async ({ app, member, agent, agentConsole }) => {
  await app.signIn(member);
  await app.pressButton('Support');
  await expect(app.getText('Ask our coaches anything')).toBeVisible();
  await app.pickFile('Attach a screenshot', await createImage().png().toBuffer());
  await expect(app.getByRole('img', 'Selected photo')).toBeVisible();
  await app.getField('Message').fill('How deep should I squat?');
  await app.pressButton('Send');
  await expect(app.getByRole('status')).toHaveText('Open');

  await agentConsole.submitCredentials(agent);
  await expect(agentConsole.getText('How deep should I squat?')).toBeVisible();
  await agentConsole.page.keyboard.press('Alt+ArrowDown');
  await expect(agentConsole.getByRole('img', 'Screenshot')).toHaveJSProperty('naturalWidth', 40);
  await agentConsole.page.keyboard.type('To parallel.');
  await agentConsole.page.keyboard.press('Control+Enter');

  await expect(app.getByRole('status')).toHaveText('Answered');
  await expect(app.getText('To parallel.')).toBeVisible();
});

for (const [decision, expectedCount] of [
  ['Restore', 1],
  ['Remove', 0],
]) {
  test(`acceptance 11: a third report hides a photo, and an agent chooses ${decision}`, async ({
    app,
    member,
    server,
    agent,
    agentConsole,
  }) => {
    const [author, ...reporters] = await server.createMembers(3);
    const { id } = await author.postPhoto({ caption: 'Reported' });
    await author.postPhoto({ caption: 'Harmless' });
    for (const reporter of reporters) await reporter.reportItem('photo', id);
    async function expectCountInFeed(count) {
      await app.openPath('community');
      await expect(app.getText('Harmless')).toBeVisible();
      await expect(app.getText('Reported')).toHaveCount(count);
    }

    await expectCountInFeed(1);
    await app.openAs(member, `photo/${id}`);
    await app.pressButton('More');
    await app.pressDialogButton('Report');
    await app.pressDialogButton('Nudity');
    await expect(app.getText(/^Thanks/)).toBeVisible();
    await expectCountInFeed(0);

    await agentConsole.submitCredentials(agent);
    await agentConsole.pressButton('Reports');
    await expect(agentConsole.getByRole('article')).toContainText('spam × 2nudity × 1');
    for (const name of [decision, 'Confirm']) await agentConsole.pressButton(name);
    await expect(agentConsole.getText('No open reports')).toBeVisible();
    await expectCountInFeed(expectedCount);
  });
}

test.describe('a comment that is reported for abuse', () => {
  let commenter;
  let commentId;
  test.beforeEach(async ({ server, member, agent, agentConsole }) => {
    commenter = await server.createMember({ displayName: randomUUID().slice(0, 8) });
    commentId = await commenter.postComment((await member.postPhoto()).id, 'A threat');
    await member.callApi('createReport', { targetType: 'comment', targetId: commentId, reason: 'abuse' });
    await agentConsole.submitCredentials(agent);
    await agentConsole.pressButton('Reports');
  });

  test('can be hidden, but its photo cannot', async ({ agentConsole }) => {
    await expect(agentConsole.getByRole('button', /^Hide/)).toHaveText(['Hide comment']);
  });

  test('stays readable after it is deleted', async ({ member, agentConsole }) => {
    await member.callApi('deleteComment', { id: commentId });
    await agentConsole.page.reload();
    await expect(agentConsole.getByRole('article')).toContainText(/deleted.*A threat/);
  });

  test('is counted while another section is open', async ({ member, agentConsole }) => {
    await agentConsole.pressButton('Log');
    await member.reportItem('member', commenter.id);
    await agentConsole.page.reload();
    await expect(agentConsole.getByRole('button', 'Reports')).toHaveAccessibleDescription('2');
  });

  test('is not decided without a confirmation, which Escape cancels', async ({ agentConsole, agent }) => {
    for (const [name, focusedControl] of [
      ['Remove', agentConsole.getByRole('combobox', 'Reason')],
      ['Restore', agentConsole.getByRole('button', 'Cancel')],
    ]) {
      await agentConsole.pressButton(name);
      await expect(agentConsole.getByRole('dialog')).toContainText("can't be undone");
      await expect(focusedControl).toBeFocused();
      await agentConsole.page.keyboard.press('Escape');
      await expect(agentConsole.getByRole('button', name)).toBeFocused();
    }
    expect(await agent.listAll('listCases')).toHaveLength(1);
  });

  test("links to its author's page, which has its text after the removal", async ({ agentConsole, agent }) => {
    await agentConsole.getByRole('link', commenter.displayName).click();
    await agent.callApi('removeItem', { targetType: 'comment', targetId: commentId, reason: 'abuse' });
    await expect(agentConsole.getByRole('region', 'Member')).toContainText(/Joined.*comment removed, abuseA threat/);
  });

  test('fits 320 points, as do threads and members', async ({ agentConsole }) => {
    await commenter.askSupport();
    await agentConsole.page.setViewportSize({ width: 320, height: 568 });
    for (const [role, name] of [
      ['button', 'Reports'],
      ['button', 'Threads'],
      ['button', new RegExp(`^${commenter.displayName}`)],
      ['link', commenter.displayName],
      ['button', 'Suspend member'],
    ]) {
      await agentConsole.getByRole(role, name).click();
      const rightEdge = await agentConsole.page
        .locator('body *')
        .evaluateAll((elements) => Math.max(...elements.map((element) => element.getBoundingClientRect().right)));
      expect(rightEdge).toBe(320);
    }
  });

  test("leads to a suspension for abuse on its author's page", async ({ agentConsole }) => {
    for (const name of ['Suspend member', 'Confirm', 'Members', new RegExp(`^${commenter.displayName}`)])
      await agentConsole.pressButton(name);
    await expect(agentConsole.getByRole('region', 'Member')).toContainText('suspend member, abuse');
  });
});

test('an unsent support message survives a restart', async ({ app, member }) => {
  await app.openAs(member, 'support');
  await app.getField('Message').fill('Unsent question');
  await app.setOffline(true);
  await app.pressButton('Send');
  await expect(app.getByRole('alert')).toContainText("You're offline");
  await app.setOffline(false);
  await app.page.reload();
  await expect(app.getField('Message')).toHaveValue('Unsent question');
});

test('a reply shows a badge', async ({ app, member, agent }) => {
  await agent.replyToMember(member, await member.askSupport());
  await app.signIn(member);
  await expect(app.getByRole('tab', 'New reply Profile')).toBeVisible();
});

test('markup in a name, message or caption stays text', async ({ server, agent, agentConsole }) => {
  const member = await server.createMember({ displayName: MARKUP });
  await member.askSupport(MARKUP);
  await agent.reportItem('photo', (await member.postPhoto({ caption: MARKUP })).id);
  await agentConsole.submitCredentials(agent);
  await expect(agentConsole.getText(MARKUP)).toHaveCount(2);
  await agentConsole.pressButton('Reports');
  await expect(agentConsole.getByRole('article').getByText(MARKUP)).toHaveCount(3);
});

test('the server command grants and revokes the agent role', async ({ server, member }) => {
  await runRoleCommand(server, 'grant', member);
  expect((await member.sendRequest('GET', '/agent/threads')).status).toBe(200);
  await runRoleCommand(server, 'revoke', member);
  expect((await member.sendRequest('GET', '/agent/threads')).status).toBe(403);
});
