import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Each test has its own server and database, so the files can share their imported modules.
    isolate: false,
    maxWorkers: '100%',
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 15_000 } },
  },
});
