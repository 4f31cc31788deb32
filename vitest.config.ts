import { defineConfig } from 'vitest/config';

/** Tests wait on events, never on time. This only has to outlast a busy machine. */
const TIMEOUT_MS = 60_000;

export default defineConfig({
  test: {
    testTimeout: TIMEOUT_MS,
    hookTimeout: TIMEOUT_MS,
    expect: { poll: { timeout: TIMEOUT_MS / 2 } },
    // No test mocks a module, so files can share what they have loaded.
    isolate: false,
    // Jest runs beside it, and each worker has to load everything again.
    maxWorkers: '50%',
    restoreMocks: true,
    unstubEnvs: true,
    setupFiles: 'test/support/startFileClean.ts',
    projects: [
      { extends: true, test: { name: 'domain', include: ['domain/**/*.test.ts'] } },
      {
        extends: true,
        test: {
          name: 'app',
          include: ['app/**/*.test.ts', 'test/released/*.test.ts'],
          globalSetup: 'test/support/globalSetup.ts',
        },
      },
      {
        extends: true,
        test: {
          name: 'server',
          include: [
            'server/**/*.test.ts',
            'dev/{,fakes/}*.test.ts',
            'scripts/**/*.test.ts',
            'test/server/*.test.ts',
          ],
          globalSetup: 'test/server/globalSetup.ts',
        },
      },
      {
        extends: true,
        test: {
          name: 'sync',
          include: ['test/sync/*.test.ts'],
          globalSetup: 'test/server/globalSetup.ts',
        },
      },
    ],
  },
});
