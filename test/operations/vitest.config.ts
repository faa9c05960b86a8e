import { defineConfig } from 'vitest/config';

// These tests need a build, and SeaweedFS's and PostgreSQL's programs on PATH.
export default defineConfig({
  test: {
    include: ['test/operations/*.test.ts'],
    globalSetup: 'test/operations/install-release.ts',
    maxWorkers: 2,
    testTimeout: 120_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 60_000, interval: 100 } },
  },
});
