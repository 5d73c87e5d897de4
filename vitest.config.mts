import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': import.meta.dirname } },
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // Each file's server holds a dozen of PostgreSQL's usual 100 connections.
    maxWorkers: 3,
    projects: [
      {
        extends: true,
        test: {
          name: 'server',
          isolate: false,
          include: [
            'test/server/**/*.test.ts',
            '{api,components,domain,locales,store,utils,server/features,server/platform}/**/*.test.ts',
          ],
        },
      },
      {
        extends: true,
        test: {
          name: 'release',
          include: ['test/release/**/*.test.ts'],
          globalSetup: 'test/release/support/build.ts',
        },
      },
    ],
  },
});
