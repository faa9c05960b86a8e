import { test as baseTest, expect } from '@playwright/test';
import { startTestServer } from '../harness/test-server';
import { AppPage } from './app-page';

export const test = baseTest.extend({
  server: [
    async ({ browser }, use) => {
      const server = await startTestServer();
      await use(server);
      await Promise.all(browser.contexts().map((context) => context.close()));
      await server.close();
    },
    { scope: 'worker' },
  ],

  member: async ({ server }, use) => use(await server.createMember()),

  /** Returns a function that wraps a page. An uncaught error or a policy violation in any wrapped page fails the test. */
  wrapPage: async ({ server }, use) => {
    const pageErrors = [];
    await use((page) => {
      page.on('pageerror', (error) => pageErrors.push(error));
      page.on(
        'console',
        (message) => /Content.Security.Policy/.test(message.text()) && pageErrors.push(message.text()),
      );
      // No test may reach an outside host, such as the one that serves Google's sign-in script.
      void page.route(/^https:/, (route) => route.abort());
      return new AppPage(page, server.url);
    });
    expect(pageErrors).toEqual([]);
  },

  app: ({ page, wrapPage }, use) => use(wrapPage(page)),

  /** Returns a function that opens the app in a browser context with its own storage. */
  openDevice: async ({ browser, wrapPage }, use) => {
    const pages = [];
    await use(async (contextOptions) => {
      pages.push(await browser.newPage(contextOptions));
      return wrapPage(pages.at(-1));
    });
    await Promise.all(pages.map((page) => page.close()));
  },
});

/** Returns the bodies of the member's documents of one kind, as the server has them. */
export async function pullBodies(member, kind) {
  return (await member.pullPage()).documents.filter((document) => document.kind === kind).map(({ body }) => body);
}
