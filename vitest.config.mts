import { defineConfig } from 'vitest/config';

const longTimeouts = { testTimeout: 60_000, hookTimeout: 120_000 };

export default defineConfig({
  test: {
    // The default is one worker on two cores, and on many cores it overloads the shared emulators.
    maxWorkers: 2,
    projects: [
      {
        test: {
          name: 'unit',
          include: ['{apps,packages,dev}/**/*.test.ts'],
          exclude: ['**/node_modules/**', '**/*.device.test.*'],
          testTimeout: 60_000,
        },
      },
      { test: { name: 'rules', include: ['test/rules/**/*.test.ts'], ...longTimeouts } },
      { test: { name: 'functions', include: ['test/functions/**/*.test.ts'], ...longTimeouts } },
      // The last two run only in .ci/run, which builds the release bundles and starts the real servers.
      { test: { name: 'release', include: ['test/release/**/*.test.ts'], ...longTimeouts } },
      { test: { name: 'servers', include: ['test/servers/**/*.test.ts'], ...longTimeouts } },
    ],
  },
});
