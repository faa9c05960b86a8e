import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

const setupFiles = ['test/harness/seed-properties.ts'];

export default defineConfig({
  test: {
    // Uses both cores of a small machine, and stays within PostgreSQL's connection limit on a large one.
    maxWorkers: Math.min(4, availableParallelism()),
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
