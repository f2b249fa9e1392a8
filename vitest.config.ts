import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // A worker spends much of its time waiting for PostgreSQL, so two cores can carry two.
    maxWorkers: Math.max(2, availableParallelism() - 1),
    testTimeout: 60_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 30_000 } },
    projects: [
      { extends: true, test: { name: 'unit', include: ['{packages/*/src,apps/app/src,scripts,bench}/**/*.test.ts'] } },
      {
        extends: true,
        test: {
          name: 'server',
          include: ['{apps/server/src,apps/cli/src,e2e}/**/*.test.ts'],
          // Each file has its own server and database. Loading the server's code anew for each would double the run.
          isolate: false,
          globalSetup: 'apps/server/src/testing/global-setup.ts',
        },
      },
    ],
  },
});
