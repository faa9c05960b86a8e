import { defineConfig } from 'vitest/config';

const setupFiles = ['test/harness/seed-properties.ts'];

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'rules', include: ['{core,catalog,app}/test/*.test.ts'], setupFiles, testTimeout: 30_000 } },
      { test: { name: 'animator', include: ['animator/test/**/*.test.ts'], testTimeout: 60_000 } },
      {
        test: {
          name: 'api',
          include: ['server/test/*.test.ts', 'test/sync/*.test.ts'],
          globalSetup: 'test/harness/test-databases.ts',
          setupFiles,
          testTimeout: 60_000,
          hookTimeout: 60_000,
        },
      },
    ],
  },
});
