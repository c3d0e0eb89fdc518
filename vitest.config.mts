import { defineConfig } from 'vitest/config';

const emulated = { testTimeout: 60_000, hookTimeout: 120_000 };

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'unit',
          include: ['{apps,packages,dev}/**/*.test.ts'],
          exclude: ['**/node_modules/**', '**/*.device.test.*'],
          testTimeout: 60_000,
        },
      },
      { test: { name: 'rules', include: ['test/rules/**/*.test.ts'], ...emulated } },
      { test: { name: 'functions', include: ['test/functions/**/*.test.ts'], ...emulated } },
      // Needs real servers, whose addresses .ci/run passes in.
      { test: { name: 'servers', include: ['test/servers/**/*.test.ts'], ...emulated } },
    ],
  },
});
