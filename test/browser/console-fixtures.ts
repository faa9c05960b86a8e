import { test as baseTest } from './fixtures';

export const test = baseTest.extend({
  agent: async ({ server }, use) => {
    await server.runSql('delete from photos; delete from moderation_cases; delete from support_threads');
    await use(await server.createMember({ role: 'agent' }));
  },
  agentConsole: async ({ openDevice, server }, use) => {
    const agentConsole = await openDevice({ viewport: { width: 1280, height: 800 }, isMobile: false });
    await agentConsole.page.goto(`${server.url}/console/`);
    await use(agentConsole);
  },
});
