import { expect } from '@playwright/test';
import axe from 'axe-core';
import { createShareDocument } from '../harness/documents';
import { test, visitStates } from './fixtures';
import { SCREENS } from './screens';

async function findViolations(page, options) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const violations = await page.evaluate(async (runOptions) => (await window.axe.run(runOptions)).violations, {
    resultTypes: ['violations'],
    preload: false,
    ...options,
  });
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`));
}

async function expectNoViolations(page) {
  expect.soft(await findViolations(page)).toEqual([]);
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.evaluate(() => new Promise((resolve) => requestAnimationFrame(() => requestIdleCallback(resolve))));
  expect.soft(await findViolations(page, { runOnly: ['color-contrast'] })).toEqual([]);
  await page.emulateMedia({ colorScheme: 'light' });
}

for (const [name, screen] of Object.entries(SCREENS)) {
  test(`axe finds no serious fault in ${name}`, async ({ app, openScreen }) => {
    await openScreen(screen);
    await visitStates(app, screen, 'en', () => expectNoViolations(app.page));
  });
}

test('axe finds no serious fault in the public pages', async ({ page, server, member }) => {
  const share = createShareDocument();
  await member.pushDocuments(share);
  for (const path of ['terms', 'privacy', 'contact', `s/${share.id}`, 's/unknown', 'delete-account']) {
    expect((await page.goto(`${server.url}/${path}`)).status()).toBe(200);
    await expectNoViolations(page);
  }
  await page.getByRole('textbox').fill(member.email);
  await page.getByRole('button').click();
  await expect(page.getByLabel('Code')).toBeVisible();
  await expectNoViolations(page);
});

test('axe finds no serious fault in the console', async ({ openDevice, server, member, sample }) => {
  await member.reportItem('photo', sample.photoId);
  const agentConsole = await openDevice({ viewport: { width: 1280, height: 800 }, isMobile: false });
  const { page } = agentConsole;
  await page.goto(`${server.url}/console/`);
  await expectNoViolations(page);
  await agentConsole.submitCredentials(await server.createMember({ role: 'agent' }));
  for (const name of ['Threads', /^Test member/, 'Reports', 'Remove', 'Confirm', 'Members', 'Log']) {
    await agentConsole.getByRole('button', name).first().click();
    if (name === 'Members') {
      await page.getByRole('searchbox').fill('Test');
      await agentConsole
        .getByRole('button', /^Test member/)
        .first()
        .click();
    }
    await expect(agentConsole.getText('Loading…')).toHaveCount(0);
    await expectNoViolations(page);
  }
});
