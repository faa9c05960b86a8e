import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'rules', include: ['{core,catalog}/test/**/*.test.ts'] } },
      { test: { name: 'animator', include: ['animator/test/**/*.test.ts'], testTimeout: 60_000 } },
    ],
  },
});
